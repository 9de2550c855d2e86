#!/bin/sh
# Xcode build phase: fails a release build that lacks a required setting.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if [ -z "${MUSTER_TRACKER_LICENSE:-}" ]; then
  echo "error: MUSTER_TRACKER_LICENSE is not set. See docs/phone-builds.md." >&2
  exit 1
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env.production}"
for name in SERVER_URL PRIVACY_POLICY_URL; do
  if ! grep -Eqs "^$name *= *[\"']?https://" "$env_file"; then
    echo "error: $name in $env_file must use HTTPS in a release build. See docs/phone-builds.md." >&2
    exit 1
  fi
done
