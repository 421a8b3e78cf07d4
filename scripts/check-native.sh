#!/bin/sh
# Checks what can be checked of the phone builds without their SDKs.
set -eu
cd "$(dirname "$0")/.."
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_PUBLIC_API_URL=https://api.example.org

output_directory=build/native
rm -rf "$output_directory"
case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

node --test --test-reporter=spec scripts/manifests.test.mjs
expo-modules-autolinking verify

for platform in android ios; do
  bundle=$output_directory/$platform/index.js
  mkdir -p "$output_directory/$platform"
  node node_modules/react-native/scripts/generate-codegen-artifacts.js \
    -p . -t "$platform" -o "$output_directory/$platform/codegen" >"$output_directory/$platform/codegen.log"
  expo export:embed --platform "$platform" --dev false --minify false --entry-file index.ts \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"
  "$hermesc" -emit-binary -w -out "$bundle.hbc" "$bundle"
  node scripts/check-bundle.mjs "$bundle.map"
done
