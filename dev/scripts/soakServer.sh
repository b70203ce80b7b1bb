#!/usr/bin/env bash
# `npm run test:soak:server`: the server's tests under the race detector, then longer property and fuzz runs.
set -euo pipefail
cd "$(dirname "$0")/../../server"

go test -race ./...
go test ./integration/records -run RandomCommand -rapid.checks 1000 -rapid.seed 7

# go test fuzzes one target at a time.
grep -rEo --include='*_test.go' '^func Fuzz\w+' . | sort | while IFS=: read -r file declaration; do
  go test "$(dirname "$file")" -run '^$' -fuzz "^${declaration#func }\$" -fuzztime 30s </dev/null
done
