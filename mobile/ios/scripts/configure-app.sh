#!/bin/bash
# Xcode build phase: applies what differs between debug and release builds to the built app.
set -euo pipefail

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
firebase_configuration="$PROJECT_DIR/GoogleService-Info.plist"
environment_file="$PROJECT_DIR/../${ENVFILE:-.env}"

fail_build() {
  echo "error: $1" >&2
  exit 1
}

configure_debug_build() {
  plutil -replace DebugEntryPoint -string "${DEBUG_ENTRY_POINT:-dev/index}" "$info_plist"
  # Metro and the dev API use cleartext HTTP on the local network.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
}

configure_release_build() {
  grep -Eqs "^API_URL=[\"']?https://" "$environment_file" ||
    fail_build "A release build requires an https API_URL in $environment_file"
  [[ -f "$firebase_configuration" ]] ||
    fail_build "A release build requires $firebase_configuration"
  # Uploads the dSYM files.
  "$PODS_ROOT/FirebaseCrashlytics/run"
}

# Copied here because a resource of the Xcode project cannot be optional.
if [[ -f "$firebase_configuration" ]]; then
  cp "$firebase_configuration" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

if [[ "$CONFIGURATION" == Debug ]]; then
  configure_debug_build
else
  configure_release_build
fi
