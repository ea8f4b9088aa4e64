#!/bin/sh
# Metro and the development server use plain HTTP. These keys are not in Info.plist, so a release build lacks them.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$built_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'This debug build connects to the development server on your computer.' "$built_plist"
fi
