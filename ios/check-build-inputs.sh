#!/bin/sh
# An Xcode build phase: stops a build that would ship without its pages or with the wrong settings.
set -eu
cd "$(dirname "$0")/.."

if [ ! -f .env.app ]; then
  echo "error: .env.app is missing, so react-native-config would embed the server's .env. Restore it." >&2
  exit 1
fi

for page in webview/*/index.html; do
  if [ ! -f "generated/$page" ]; then
    echo "error: generated/$page is missing. Run \`npm run generate\` first." >&2
    exit 1
  fi
done
