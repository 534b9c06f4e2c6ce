#!/bin/bash
# Xcode's bundling phase. It runs after .xcode.env and .xcode.env.local are sourced.
set -e

if [[ $CONFIGURATION == Release && $TEZGAH_API_URL != https://* ]]; then
  echo "error: TEZGAH_API_URL must start with https:// in a release build, got \"$TEZGAH_API_URL\"" >&2
  exit 1
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
