#!/bin/sh
# Joins the OpenAPI sources into api/openapi.yaml, then generates the handler interface and the queries.
set -eu
cd "$(dirname "$0")"

go tool -modfile=tools/go.mod yq eval-all --prettyPrint \
  '(. as $source ireduce ({}; . * $source)) | . head_comment = "Generated from base.yaml and features/ by generate.sh. DO NOT EDIT."' \
  api/base.yaml api/features/*.yaml >api/openapi.yaml
go tool -modfile=tools/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
rm -rf internal/database/query
go tool -modfile=tools/go.mod sqlc generate
