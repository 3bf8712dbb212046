#!/bin/bash
# An Xcode build phase: builds the editor and preview pages, and copies them and the fonts into the app.
set -eo pipefail

source "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then source "$SRCROOT/.xcode.env.local"; fi
export PATH="$(dirname "$NODE_BINARY"):$PATH"

repository="$SRCROOT/../../.."
app="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

(cd "$repository" && npm run -s generate)

mkdir -p "$app/pages"
rsync -a --delete "$repository/packages/editor-page/generated/editor" "$app/pages/"
rsync -a --delete "$repository/packages/preview-page/generated/preview" "$app/pages/"
cp "$SRCROOT"/../assets/fonts/*.ttf "$app/"
