#!/bin/sh
# Xcode build phase: fails a release build that could not track or reach its server.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if [ -z "${MUSTER_TRACKER_LICENSE:-}" ]; then
  echo "error: MUSTER_TRACKER_LICENSE is not set. See docs/phone-builds.md." >&2
  exit 1
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env.production}"
if ! grep -Eqs "^SERVER_URL *= *[\"']?https://" "$env_file"; then
  echo "error: SERVER_URL in $env_file must use HTTPS in a release build. See docs/phone-builds.md." >&2
  exit 1
fi
