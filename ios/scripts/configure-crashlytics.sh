#!/bin/sh
# An Xcode build phase. Without GoogleService-Info.plist the app builds and reports no crash.
set -eu

config_path="$SRCROOT/GoogleService-Info.plist"
bundled_config_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$config_path" ]; then
  cp "$config_path" "$bundled_config_path"
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$config_path"
else
  rm -f "$bundled_config_path"
  echo "note: $config_path does not exist, so Crashlytics is off."
fi
