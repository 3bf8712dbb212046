#!/bin/bash
# An Xcode build phase. Metro serves plain HTTP, which only a debug build may use.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
