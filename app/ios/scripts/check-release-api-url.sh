#!/bin/sh
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# react-native-config resolves ENVFILE from this directory, and the last assignment wins.
cd "$SRCROOT/.."
api_url=$(sed -n 's/^API_URL=//p' "${ENVFILE:-.env}" | tail -n 1 | tr -d "\"'")

case "$api_url" in
  https://*) ;;
  *)
    echo "error: API_URL must start with https:// in a release build, received '$api_url'" >&2
    exit 1
    ;;
esac
