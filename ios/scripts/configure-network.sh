#!/bin/sh
# Xcode build phase: allows cleartext to local hosts in Debug, and requires https otherwise.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exec /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true" \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

case "${STERNA_API_URL:-}" in
  https://[!/]*) ;;
  *)
    echo "error: STERNA_API_URL must be an https URL in a release build, but is '${STERNA_API_URL:-}'" >&2
    exit 1
    ;;
esac
