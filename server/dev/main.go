// Command dev runs the server for development. It creates its database, and needs no secrets, SMTP or Apple account.
// GET /dev/mail?to=ADDRESS shows the mail that it would have sent.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"trimline/server/dev/fake"
	"trimline/server/dev/local"
	"trimline/server/internal/app"
)

// databasePoolSize equals the default of `trimline serve`, so that benchmarks measure the same pool.
const databasePoolSize = 16

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	databaseURL := local.GetDatabaseURL()
	if err := local.CreateDatabase(ctx, databaseURL); err != nil {
		return err
	}
	fileDirectory, err := getFileDirectory(databaseURL)
	if err != nil {
		return err
	}
	var logLevel slog.Level
	if err := logLevel.UnmarshalText([]byte(cmp.Or(os.Getenv("LOG_LEVEL"), "warn"))); err != nil {
		return fmt.Errorf("parse LOG_LEVEL: %w", err)
	}

	settings := local.NewConfig(databaseURL, fileDirectory)
	settings.DatabasePoolSize = databasePoolSize
	settings.APIAddress = "127.0.0.1:" + cmp.Or(os.Getenv("API_PORT"), "8080")
	settings.MetricsAddress = "127.0.0.1:" + cmp.Or(os.Getenv("METRICS_PORT"), "0")
	mailer := &fake.Mailer{}
	return app.Run(ctx, settings, app.Adapters{
		Logger:        app.NewLogger(os.Stdout, logLevel),
		Now:           time.Now,
		Mailer:        mailer,
		Apple:         &fake.AppleClient{},
		ExtraHandlers: map[string]http.Handler{"/dev/mail": mailer},
	})
}

// getFileDirectory returns FILE_DIRECTORY, or a directory for this database in the user's cache.
func getFileDirectory(databaseURL string) (string, error) {
	if directory := os.Getenv("FILE_DIRECTORY"); directory != "" {
		return directory, nil
	}
	name, err := local.GetDatabaseName(databaseURL)
	if err != nil {
		return "", err
	}
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return "", fmt.Errorf("find a directory for uploaded files: %w", err)
	}
	return filepath.Join(cacheDirectory, "trimline", name), nil
}
