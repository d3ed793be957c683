#!/usr/bin/env bash
# Runs the steps of a native build that need neither Xcode nor the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

case "$(uname -sm)" in
  Darwin*) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  'Linux x86_64') hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
  *) hermesc= ;;
esac

# Prints the description, and the command's output only if the command fails.
run_step() {
  local description=$1
  shift
  echo "$description"
  if ! "$@" >"$output_directory/step.log" 2>&1; then
    cat "$output_directory/step.log" >&2
    exit 1
  fi
}

build_bundle() {
  local platform=$1 entry_file=$2 is_dev=$3 bundle_file=$4
  npx react-native bundle --platform "$platform" --entry-file "$entry_file" \
    --dev "$is_dev" --minify false --bundle-output "$bundle_file" \
    --sourcemap-output "$bundle_file.map"
}

run_step 'Autolinking' node scripts/check-autolinking.js

for platform in android ios; do
  release_bundle="$output_directory/$platform-release.js"

  # `react-native codegen` lacks --forceOutputPath, and writes into node_modules.
  run_step "$platform: codegen" \
    node node_modules/react-native/scripts/generate-codegen-artifacts.js \
    --path "$PWD" --targetPlatform "$platform" --forceOutputPath \
    --outputPath "$output_directory/$platform-codegen"
  run_step "$platform: release bundle" \
    build_bundle "$platform" index.js false "$release_bundle"
  run_step "$platform: release bundle has nothing from dev/ or test/" \
    node scripts/check-release-bundle.js "$release_bundle.map"
  if [[ -n "$hermesc" ]]; then
    run_step "$platform: Hermes bytecode" \
      "$hermesc" -emit-binary -O -w -out "$release_bundle.hbc" "$release_bundle"
  else
    echo "$platform: Hermes bytecode SKIPPED, no hermesc binary for $(uname -sm)"
  fi
  run_step "$platform: debug bundle" \
    build_bundle "$platform" dev/phone/index.js true "$output_directory/$platform-debug.js"
done
