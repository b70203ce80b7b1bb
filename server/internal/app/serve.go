package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"trimline/server/internal/config"
)

const (
	shutdownTimeout      = 20 * time.Second
	metricsHeaderTimeout = 10 * time.Second
)

// Run builds a server, listens on the configured addresses, and serves until ctx ends.
func Run(ctx context.Context, settings config.Config, adapters Adapters) (err error) {
	app, err := New(ctx, settings, adapters)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, app.Close()) }()

	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen for metrics: %w", err)
	}
	apiListener, err := net.Listen("tcp", settings.APIAddress)
	if err != nil {
		return errors.Join(fmt.Errorf("listen for the API: %w", err), metricsListener.Close())
	}
	return app.Serve(ctx, apiListener, metricsListener)
}

// Serve runs the API, the metrics listener and the background work until ctx ends.
// It then ends the event streams, and lets the running requests and jobs finish.
func (a *App) Serve(ctx context.Context, apiListener, metricsListener net.Listener) error {
	a.base.Logger.Info("listening", "api", apiListener.Addr().String(), "metrics", metricsListener.Addr().String())
	metricsRoutes := http.NewServeMux()
	metricsRoutes.Handle("GET /metrics", a.Metrics.Handler)
	metricsServer := &http.Server{Handler: metricsRoutes, ReadHeaderTimeout: metricsHeaderTimeout}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.API.Serve(apiListener) })
	group.Go(func() error {
		if err := metricsServer.Serve(metricsListener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve metrics: %w", err)
		}
		return nil
	})
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error {
		a.base.Feed.Run(ctx)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		a.base.Logger.Info("shutting down")
		a.stopStreams()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		err := errors.Join(a.API.Stop(shutdownContext), metricsServer.Shutdown(shutdownContext))
		// Stop does not know a listener that API.Serve has yet to start on. Otherwise this one is already closed.
		_ = apiListener.Close()
		return err
	})
	return group.Wait()
}
