// Package httpapi serves the routes of api/openapi.yaml. It is the only package that imports Fiber.
package httpapi

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/helmet"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/valyala/fasthttp"

	"trimline/server/internal/audit"
	"trimline/server/internal/auth"
	"trimline/server/internal/clinic"
	"trimline/server/internal/metrics"
	"trimline/server/internal/notification"
	"trimline/server/internal/terminology"
)

const (
	readTimeout       = time.Minute
	uploadReadTimeout = 30 * time.Minute
	idleTimeout       = 2 * time.Minute
	// bufferedBodyByteCount is how much of a body is read before its handler runs. The rest is streamed.
	bufferedBodyByteCount = 64 << 10
	maxHeaderByteCount    = 8 << 10
	hstsMaxAge            = 365 * 24 * time.Hour
)

// Dependencies holds what the handlers call.
type Dependencies struct {
	Logger        *slog.Logger
	Metrics       *metrics.Metrics
	Now           func() time.Time
	Auth          *auth.Service
	Clinics       *clinic.Service
	Notifications *notification.Service
	AuditLog      *audit.Log
	Terminology   *terminology.Store
	Records       RecordServices
	// CheckDatabase returns an error while PostgreSQL does not answer.
	CheckDatabase func(ctx context.Context) error
	// Shutdown ends when the server starts to shut down. Event streams end with it.
	Shutdown context.Context
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// ExtraHandlers serves GET requests, by path, in addition to the contract's routes.
	ExtraHandlers map[string]http.Handler
}

type server struct {
	Dependencies
}

// Server is the HTTP API.
type Server struct {
	app *fiber.App
}

// NewServer builds the API.
func NewServer(dependencies Dependencies) *Server {
	s := &server{Dependencies: dependencies}
	app := fiber.New(fiber.Config{
		ErrorHandler:                 s.writeError,
		Immutable:                    true,
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		DisableHeadAutoRegister:      true,
		BodyLimit:                    bufferedBodyByteCount,
		ReadBufferSize:               maxHeaderByteCount,
		ReadTimeout:                  readTimeout,
		IdleTimeout:                  idleTimeout,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: dependencies.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
	})
	app.Server().HeaderReceived = configureRequest
	app.Use(s.observeRequest, recover.New(recover.Config{PanicHandler: convertPanic}), setRequestTimeout, disableCaching)
	app.Use(helmet.New(helmet.Config{
		ContentSecurityPolicy: "default-src 'none'; frame-ancestors 'none'",
		XFrameOptions:         "DENY",
		HSTSMaxAge:            int(hstsMaxAge.Seconds()),
	}))
	s.registerAccountRoutes(app)
	s.registerRecordRoutes(app)
	for path, handler := range dependencies.ExtraHandlers {
		app.Get(path, handler)
	}
	return &Server{app: app}
}

// configureRequest gives a file upload time to arrive over a slow network.
func configureRequest(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if strings.HasPrefix(string(header.ContentType()), fiber.MIMEMultipartForm) {
		return fasthttp.RequestConfig{ReadTimeout: uploadReadTimeout}
	}
	return fasthttp.RequestConfig{}
}

// Serve accepts connections on listener until Stop is called.
func (s *Server) Serve(listener net.Listener) error {
	return s.app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true})
}

// Stop closes the listener, and waits for the running requests until ctx ends.
func (s *Server) Stop(ctx context.Context) error {
	return s.app.ShutdownWithContext(ctx)
}

// ListRoutes returns each route as "METHOD /path/:parameter".
func (s *Server) ListRoutes() []string {
	var routes []string
	for _, route := range s.app.GetRoutes(true) {
		routes = append(routes, route.Method+" "+route.Path)
	}
	return routes
}
