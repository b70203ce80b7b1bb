// Package apptest runs the real server for tests, on a temporary PostgreSQL database,
// and validates every response against the OpenAPI file.
package apptest

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"trimline/server/dev/fake"
	"trimline/server/dev/local"
	"trimline/server/internal/app"
	"trimline/server/internal/config"
	"trimline/server/internal/mail"
	"trimline/server/internal/model"
)

const (
	// WaitTimeout bounds a wait for a condition. It is long, so that a busy machine fails no test.
	WaitTimeout = 30 * time.Second
	// PollInterval is the time between two checks of a condition.
	PollInterval = 20 * time.Millisecond
)

// Server is a running server. For one in another process, only URL is set.
type Server struct {
	URL        string
	MetricsURL string
	Config     config.Config
	App        *app.App
	DB         *gorm.DB
	Mailer     *fake.Mailer
	Apple      *fake.AppleClient
	Clock      *Clock
	Log        *LogBuffer

	stop func() error
}

// Option changes the settings or the adapters of a server before it starts.
type Option func(*config.Config, *app.Adapters)

var (
	sharedServer     *Server
	sharedServerErr  error
	sharedServerOnce sync.Once
)

// Main runs a package's tests, and then stops the server that GetServer started.
func Main(m *testing.M) {
	exitCode := m.Run()
	if sharedServer != nil {
		if exitCode != 0 {
			fmt.Fprint(os.Stderr, sharedServer.Log.GetErrorLines())
		}
		if err := sharedServer.stop(); err != nil {
			fmt.Fprintln(os.Stderr, err)
			exitCode = 1
		}
	}
	os.Exit(exitCode)
}

// GetServer returns the server that the package's tests share. They must not advance its clock.
func GetServer(t testing.TB) *Server {
	t.Helper()
	sharedServerOnce.Do(func() { sharedServer, sharedServerErr = startServer(nil) })
	require.NoError(t, sharedServerErr)
	return sharedServer
}

// StartServer starts a server with its own database and clock, which stops when the test ends.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	server, err := startServer(options)
	require.NoError(t, err)
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(server.Log.GetErrorLines())
		}
		require.NoError(t, server.stop())
	})
	return server
}

func startServer(options []Option) (*Server, error) {
	name := "trimline_test_" + strings.ToLower(rand.Text())
	databaseURL, err := local.ReplaceDatabaseName(local.GetDatabaseURL(), name)
	if err != nil {
		return nil, err
	}
	if err := local.CreateDatabase(context.Background(), databaseURL); err != nil {
		return nil, err
	}
	fileDirectory, err := os.MkdirTemp("", name)
	if err != nil {
		return nil, err
	}
	removeData := func() error {
		return errors.Join(local.DropDatabase(context.Background(), databaseURL), os.RemoveAll(fileDirectory))
	}

	server := &Server{
		Config: local.NewConfig(databaseURL, fileDirectory),
		Mailer: &fake.Mailer{},
		Apple:  &fake.AppleClient{},
		Clock:  &Clock{},
		Log:    &LogBuffer{},
	}
	adapters := app.Adapters{
		Logger: app.NewLogger(server.Log, slog.LevelDebug),
		Now:    server.Clock.Now,
		Mailer: server.Mailer,
		Apple:  server.Apple,
	}
	for _, option := range options {
		option(&server.Config, &adapters)
	}
	stopApp, err := server.startApp(adapters)
	if err != nil {
		return nil, errors.Join(err, removeData())
	}
	server.stop = func() error { return errors.Join(stopApp(), removeData()) }
	return server, nil
}

func (s *Server) startApp(adapters app.Adapters) (stop func() error, err error) {
	apiListener, apiErr := net.Listen("tcp", "127.0.0.1:0")
	metricsListener, metricsErr := net.Listen("tcp", "127.0.0.1:0")
	if err := errors.Join(apiErr, metricsErr); err != nil {
		return nil, err
	}
	if s.App, err = app.New(context.Background(), s.Config, adapters); err != nil {
		return nil, err
	}
	s.DB = s.App.DB
	s.URL = "http://" + apiListener.Addr().String()
	s.MetricsURL = "http://" + metricsListener.Addr().String() + "/metrics"

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- s.App.Serve(ctx, apiListener, metricsListener) }()
	return func() error {
		cancel()
		serveErr := <-serveResult
		// The queue does not exist unless the test caused a job.
		_ = asynq.NewInspectorFromRedisClient(s.App.Jobs.Redis).DeleteQueue(s.App.Jobs.Queue, true)
		return errors.Join(serveErr, s.App.Close())
	}, nil
}

// WaitForMail waits until the address to has messageCount messages, and returns the last of them.
func (s *Server) WaitForMail(t testing.TB, to string, messageCount int) mail.Message {
	t.Helper()
	require.Eventually(t, func() bool { return len(s.Mailer.ListMessages(to)) >= messageCount },
		WaitTimeout, PollInterval, "expected %d messages to %s", messageCount, to)
	return s.Mailer.ListMessages(to)[messageCount-1]
}

// WaitForDueJobs waits until every job that is due has ended.
func (s *Server) WaitForDueJobs(t testing.TB) {
	t.Helper()
	now := s.Clock.Now()
	require.Eventually(t, func() bool {
		var dueCount int64
		return s.DB.Model(&model.Job{}).Where("run_at <= ?", now).Count(&dueCount).Error == nil && dueCount == 0
	}, WaitTimeout, PollInterval, "expected no due jobs")
}

// RunMaintenance runs the scheduled job kind now, and waits for it.
func (s *Server) RunMaintenance(t testing.TB, kind model.JobKind) {
	t.Helper()
	require.NoError(t, s.App.Jobs.EnqueueMaintenance(t.Context(), kind))
	s.WaitForDueJobs(t)
}
