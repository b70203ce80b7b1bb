// Package app wires the server's parts together, runs them, and shuts them down.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"trimline/server/api"
	"trimline/server/internal/audit"
	"trimline/server/internal/auth"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/clinic"
	"trimline/server/internal/config"
	"trimline/server/internal/database"
	"trimline/server/internal/httpapi"
	"trimline/server/internal/jobs"
	"trimline/server/internal/mail"
	"trimline/server/internal/metrics"
	"trimline/server/internal/notification"
	"trimline/server/internal/patientmail"
	"trimline/server/internal/terminology"
	"trimline/server/internal/throttle"
)

// Adapters are the server's connections to the outside, which each entry point chooses.
type Adapters struct {
	Logger *slog.Logger
	Now    func() time.Time
	Mailer mail.Sender
	// Apple is nil when Apple sign-in is off.
	Apple auth.AppleClient
	// ExtraHandlers serves GET requests, by path, in addition to the contract's routes.
	ExtraHandlers map[string]http.Handler
}

// baseComponents are the parts that all subjects share.
type baseComponents struct {
	Config        config.Config
	DB            *gorm.DB
	Redis         *redis.Client
	Feed          *changefeed.Feed
	Logger        *slog.Logger
	Now           func() time.Time
	Notifications *notification.Service
}

// App is one server instance.
type App struct {
	DB      *gorm.DB
	API     *httpapi.Server
	Jobs    *jobs.Runner
	Metrics *metrics.Metrics

	base        baseComponents
	stopStreams context.CancelFunc
}

// New connects to PostgreSQL, applies the pending migrations and builds the server. The caller must call Close.
func New(ctx context.Context, settings config.Config, adapters Adapters) (*App, error) {
	if _, err := api.GetDocument(api.RootFileName); err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize, adapters.Now)
	if err != nil {
		return nil, err
	}
	redisClient := redis.NewClient(redisOptions)
	app := &App{DB: db, base: baseComponents{
		Config:        settings,
		DB:            db,
		Redis:         redisClient,
		Feed:          changefeed.New(db, redisClient, adapters.Logger),
		Logger:        adapters.Logger,
		Now:           adapters.Now,
		Notifications: &notification.Service{DB: db, Now: adapters.Now},
	}}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wire(ctx, adapters); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *App) wire(ctx context.Context, adapters Adapters) error {
	base, settings := a.base, a.base.Config
	pool, err := base.DB.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	hasher, err := auth.NewPasswordHasher(ctx, settings.PasswordHashCost)
	if err != nil {
		return err
	}
	records, err := newRecordComponents(base)
	if err != nil {
		return err
	}

	limiter := &throttle.Limiter{
		DB:           base.DB,
		Now:          base.Now,
		SubjectLimit: settings.ThrottleSubjectLimit,
		AddressLimit: settings.ThrottleAddressLimit,
	}
	authService := &auth.Service{
		DB:          base.DB,
		Now:         base.Now,
		Limiter:     limiter,
		Hasher:      hasher,
		TokenSecret: []byte(settings.TokenSecret),
		Apple:       adapters.Apple,
	}
	clinics := &clinic.Service{
		DB:                base.DB,
		Feed:              base.Feed,
		Now:               base.Now,
		Limiter:           limiter,
		OnPracticeCreated: records.OnPracticeCreated,
		OnPracticeUpdated: records.OnPracticeUpdated,
	}
	patientMail := &patientmail.Service{
		DB:            base.DB,
		Now:           base.Now,
		Mailer:        adapters.Mailer,
		RecordMessage: records.RecordDeliveryMessage,
	}
	a.Metrics = metrics.New(pool)
	a.Jobs = &jobs.Runner{
		DB:      base.DB,
		Redis:   base.Redis,
		Logger:  base.Logger,
		Metrics: a.Metrics,
		Now:     base.Now,
		Queue:   base.DB.Migrator().CurrentDatabase(),
		Handlers: jobs.NewHandlers(jobs.Subjects{
			Mailer:              adapters.Mailer,
			Auth:                authService,
			Clinics:             clinics,
			Notifications:       base.Notifications,
			Limiter:             limiter,
			PatientMail:         patientMail,
			PurgePatients:       records.PurgePatients,
			RemoveOrphanedFiles: records.RemoveOrphanedFiles,
		}),
	}
	var shutdown context.Context
	shutdown, a.stopStreams = context.WithCancel(context.Background())
	a.API = httpapi.NewServer(httpapi.Dependencies{
		Logger:         base.Logger,
		Metrics:        a.Metrics,
		Now:            base.Now,
		Auth:           authService,
		Clinics:        clinics,
		Notifications:  base.Notifications,
		AuditLog:       &audit.Log{DB: base.DB},
		Terminology:    &terminology.Store{DB: base.DB},
		Records:        records.Services,
		CheckDatabase:  pool.PingContext,
		Shutdown:       shutdown,
		TrustedProxies: settings.TrustedProxies,
		ExtraHandlers:  adapters.ExtraHandlers,
	})
	return nil
}

// Close closes the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(database.Close(a.DB), a.base.Redis.Close())
}
