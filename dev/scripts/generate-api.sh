#!/bin/sh
# Writes server/openapi.yaml, then the app's types, endpoints and input limits from it.
set -e
npm run --silent manage -- spectacular --urlconf config.urls --validate --fail-on-warn --file openapi.yaml
node dev/scripts/generateApiClient.mjs
