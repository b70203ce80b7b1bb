// Command trimline runs the Trimline server and its maintenance commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"trimline/server/internal/app"
	"trimline/server/internal/apple"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/config"
	"trimline/server/internal/database"
	"trimline/server/internal/mail"
	"trimline/server/internal/terminology"
)

const usage = `usage: trimline COMMAND

  serve              apply pending migrations, then run the API and the background jobs
  migrate            apply pending migrations
  import-codes FILE  replace the diagnosis codes with a CDC ICD-10-CM release (zip or text)
  rotate-epoch       make every device pull again from zero; run it after a restore`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serve(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return runWithDatabase(ctx, func(*gorm.DB) error { return nil })
	case len(arguments) == 1 && arguments[0] == "rotate-epoch":
		return runWithDatabase(ctx, func(db *gorm.DB) error { return changefeed.RotateEpoch(ctx, db) })
	case len(arguments) == 2 && arguments[0] == "import-codes":
		return importCodes(ctx, arguments[1])
	default:
		return errors.New(usage)
	}
}

func serve(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	adapters := app.Adapters{Logger: app.NewLogger(os.Stdout, settings.LogLevel), Now: time.Now}
	redis.SetLogger(redisLogger{adapters.Logger})
	if adapters.Mailer, err = mail.NewSMTPSender(settings.SMTP); err != nil {
		return err
	}
	if settings.Apple.ClientID != "" {
		adapters.Apple, err = apple.NewClient(apple.Settings{
			BaseURL:       apple.Issuer,
			ClientID:      settings.Apple.ClientID,
			TeamID:        settings.Apple.TeamID,
			KeyID:         settings.Apple.KeyID,
			PrivateKeyPEM: settings.Apple.PrivateKey,
		})
		if err != nil {
			return err
		}
	}
	return app.Run(ctx, settings, adapters)
}

// redisLogger sends go-redis's messages, which are plain text on standard error by default, to the structured log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}

func importCodes(ctx context.Context, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	codes, err := terminology.ParseRelease(content)
	if err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		store := terminology.Store{DB: db}
		version, err := store.ReplaceCodes(ctx, codes)
		if err != nil {
			return err
		}
		fmt.Printf("imported %d codes as version %s\n", len(codes), version)
		return nil
	})
}

// runWithDatabase applies the pending migrations, and then runs command.
func runWithDatabase(ctx context.Context, command func(db *gorm.DB) error) (err error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize, time.Now)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	return command(db)
}
