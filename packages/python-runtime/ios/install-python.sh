#!/bin/bash
# An Xcode build phase. It puts Python's library and the runner in the app, and makes each extension
# module a signed framework, as the App Store requires. $1 is this package, relative to the project.
set -e

package="$PROJECT_DIR/$1"
framework="$1/build/ios/Python.xcframework"

# `install_python` copies one architecture's extensions, and a Release simulator build lists two.
if [[ "$ARCHS" == *" "* ]]; then
  ARCHS="$(uname -m)"
fi

# shellcheck source=/dev/null
source "$PROJECT_DIR/$framework/build/utils.sh"
install_python "$framework"

runner="$CODESIGNING_FOLDER_PATH/python/runner"
rm -rf "$runner"
rsync -a --exclude __pycache__ --exclude '*.pyi' "$package/python/" "$runner"
rsync -a "$package/build/ios/packages/" "$runner"
"$package/build/ios/python3.12" -m compileall -q --invalidation-mode unchecked-hash "$runner"
