// Package migrations embeds the numbered SQL migrations that goose applies.
package migrations

import "embed"

// Files holds the migration files.
//
//go:embed *.sql
var Files embed.FS
