#!/usr/bin/env bash
# Renders the launcher, splash and notification images from assets/logo.svg.
# Requires rsvg-convert and ImageMagick. The results are committed.
set -euo pipefail
cd "$(dirname "$0")/.."

logo_path=assets/logo.svg
android_resources=android/app/src/main/res
ios_assets=ios/Dayrounds/Images.xcassets

# The logo's only <rect> is its rounded green background.
print_logo() { cat "$logo_path"; }
print_square_logo() { sed 's/ rx="[0-9]*"//' "$logo_path"; }
print_glyph() { sed '/<rect/d' "$logo_path"; }
print_white_glyph() { print_glyph | sed 's/#000/#FFF/g'; }

# Centres the SVG on stdin, drawn image_px wide, on a transparent canvas of canvas_px.
render_png() {
  local image_px=$1 canvas_px=$2 output_path=$3
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert --width "$image_px" --height "$image_px" |
    convert - -background none -gravity center -extent "${canvas_px}x${canvas_px}" -strip "PNG32:$output_path"
}

render_android_density() {
  local density=$1 dpi=$2
  local mipmaps=$android_resources/mipmap-$density drawables=$android_resources/drawable-$density
  get_px() { echo $(($1 * dpi / 160)); }

  print_logo | render_png "$(get_px 44)" "$(get_px 48)" "$mipmaps/ic_launcher.png"
  print_glyph | render_png "$(get_px 64)" "$(get_px 108)" "$mipmaps/ic_launcher_foreground.png"
  print_white_glyph | render_png "$(get_px 32)" "$(get_px 24)" "$drawables/ic_notification.png"
  print_logo | render_png "$(get_px 96)" "$(get_px 288)" "$drawables/splash_logo.png"
}

render_android_density mdpi 160
render_android_density hdpi 240
render_android_density xhdpi 320
render_android_density xxhdpi 480
render_android_density xxxhdpi 640

# The App Store refuses an icon with an alpha channel.
print_square_logo | rsvg-convert --width 1024 --height 1024 |
  convert - -alpha off -strip "PNG24:$ios_assets/AppIcon.appiconset/app-icon.png"
print_logo | render_png 192 192 "$ios_assets/SplashLogo.imageset/splash-logo@2x.png"
print_logo | render_png 288 288 "$ios_assets/SplashLogo.imageset/splash-logo@3x.png"
