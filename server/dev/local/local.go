// Package local holds the settings and the database set-up that the dev entry and the tests share.
package local

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"trimline/server/internal/config"
)

// These secrets are public, and protect development data only.
const (
	TokenSecret = "development-token-secret-0123456789abcdef"
	FileKey     = "AGE-SECRET-KEY-17N4WSZYV4Q9CZRFDCWPW3FN04QA8M9EMK4JDA6922GZ8JSSG5W0S78WUKN"
)

// GetDatabaseURL returns DATABASE_URL, or the local default.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432/trimline_dev?sslmode=disable")
}

// GetRedisURL returns REDIS_URL, or the local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// NewConfig returns settings with fast password hashing, and an address limit that one test machine does not reach.
func NewConfig(databaseURL, fileDirectory string) config.Config {
	return config.Config{
		Database:             config.Database{DatabaseURL: databaseURL, DatabasePoolSize: 6},
		RedisURL:             GetRedisURL(),
		TokenSecret:          TokenSecret,
		FileDirectory:        fileDirectory,
		FileKeys:             []string{FileKey},
		PasswordHashCost:     bcrypt.MinCost,
		ThrottleSubjectLimit: 10,
		ThrottleAddressLimit: 1_000_000,
	}
}

// GetDatabaseName returns the name of the database in databaseURL.
func GetDatabaseName(databaseURL string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || len(parsed.Path) < 2 {
		return "", fmt.Errorf("DATABASE_URL must have the form postgres://HOST/DATABASE")
	}
	return strings.TrimPrefix(parsed.Path, "/"), nil
}

// ReplaceDatabaseName returns the URL of the database name on the server of databaseURL.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// CreateDatabase creates the database of databaseURL, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	return administerDatabase(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var isPresent bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&isPresent)
		if err != nil || isPresent {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
		return err
	})
}

// DropDatabase drops the database of databaseURL.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return administerDatabase(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// administerDatabase runs operation on a connection to the server's maintenance database.
func administerDatabase(ctx context.Context, databaseURL string, operation func(*pgx.Conn, string) error) error {
	name, err := GetDatabaseName(databaseURL)
	if err != nil {
		return err
	}
	maintenanceURL, err := ReplaceDatabaseName(databaseURL, "postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return fmt.Errorf("cannot reach PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	if err := operation(connection, name); err != nil {
		return fmt.Errorf("administer database %s: %w", name, err)
	}
	return nil
}
