#!/bin/bash
# Xcode's "Bundle React Native code and images" phase. It runs after .xcode.env and .xcode.env.local are loaded.
set -e

if [[ "$CONFIGURATION" == Release && "$API_BASE_URL" != https://* ]]; then
  echo "error: API_BASE_URL must be an https:// URL in a release build; it is \"$API_BASE_URL\"." >&2
  exit 1
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
