#!/bin/sh
# The "Bundle React Native code and images" build phase.
set -e

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" "$SRCROOT/../scripts/validateReleaseConfig.mjs" ios
fi
exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
