package app

import (
	"errors"
	"io"
	"log/slog"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// NewLogger returns a logger that writes one JSON object a line to output.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactDatabaseError}))
}

// redactDatabaseError removes the text of a PostgreSQL error, which can quote a value, and keeps its SQLSTATE.
func redactDatabaseError(_ []string, attribute slog.Attr) slog.Attr {
	err, ok := attribute.Value.Any().(error)
	if !ok {
		return attribute
	}
	databaseError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return attribute
	}
	summary := strings.TrimSpace("[redacted] " + databaseError.TableName + " " + databaseError.ConstraintName)
	return slog.String(attribute.Key, strings.ReplaceAll(err.Error(), databaseError.Message, summary))
}
