#!/bin/sh
# An Xcode build phase. React Native's with-environment.sh sets NODE_BINARY and runs this script.
set -eu

if [ "$CONFIGURATION" = "Release" ]; then
  "$NODE_BINARY" "$SRCROOT/../scripts/verify-release-config.js" ios
fi
