#!/bin/sh
# An Xcode build phase. It lets a debug build use cleartext on the local network, and fails any
# other build unless its API address is https and its app links have that host.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

cd "$(dirname "$0")/.."
. ios/.xcode.env
if [ -f ios/.xcode.env.local ]; then
  . ios/.xcode.env.local
fi
api_host=$("$NODE_BINARY" scripts/get-release-host.mjs)
if [ "$HUDUR_LINK_HOST" != "$api_host" ]; then
  echo "error: HUDUR_LINK_HOST is \"$HUDUR_LINK_HOST\", expected \"$api_host\"" >&2
  exit 1
fi
