#!/bin/sh
# Fails when the OpenAPI file or the app's API client differs from what the server generates.
set -e
print_checksum() { cat server/openapi.yaml src/data/api/generated/* | cksum; }
checksum=$(print_checksum)
sh dev/scripts/generate-api.sh
if [ "$checksum" != "$(print_checksum)" ]; then
  echo 'server/openapi.yaml or src/data/api/generated was stale; commit the regenerated files.' >&2
  exit 1
fi
