// Package api is the HTTP interface. It is the only package that imports Fiber.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"context"
	"errors"
	"fmt"
	"net"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v3"

	"sassafras/internal/auth"
	"sassafras/internal/config"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
	"sassafras/internal/live"
	"sassafras/internal/metrics"
	"sassafras/internal/routing"
	"sassafras/internal/weather"
)

const (
	maxBodyBytes   = 16 * 1024
	maxHeaderBytes = 8 * 1024
	readTimeout    = 15 * time.Second
	// writeTimeout covers a whole reply, and a large pack part can take this long on a weak signal.
	writeTimeout    = 30 * time.Minute
	idleTimeout     = 3 * time.Minute
	shutdownTimeout = 10 * time.Second
)

// Options are the dependencies of a Server. A test may omit those that its requests do not reach.
type Options struct {
	Settings      config.HTTP
	Directory     datadir.Directory
	Auth          *auth.Service
	Events        *events.Store
	EventList     *events.ListCache
	Router        *routing.Service
	Weather       *weather.Service
	Live          *live.Hub
	Metrics       *metrics.Metrics // Nil turns metrics off.
	CheckPostgres func(context.Context) error
	CheckRedis    func(context.Context) error
}

// Server implements StrictServerInterface and serves the static files.
type Server struct {
	options       Options
	app           *fiber.App
	encodedEvents atomic.Pointer[encodedEventList]
}

// NewServer builds the routes without listening.
func NewServer(options Options) (*Server, error) {
	if err := validateSettings(options.Settings); err != nil {
		return nil, err
	}
	s := &Server{options: options}
	s.app = fiber.New(fiber.Config{
		CaseSensitive:  true,
		StrictRouting:  true,
		Immutable:      true,
		BodyLimit:      maxBodyBytes,
		ReadBufferSize: maxHeaderBytes,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		ErrorHandler:   writeError,

		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.Settings.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	// Fasthttp's own errors would quote the request, with its query string and token.
	s.app.Server().SecureErrorLogMessage = true

	validateRequest, err := s.createValidator()
	if err != nil {
		return nil, err
	}
	s.registerMiddleware()
	s.app.Get("/live", s.checkLiveOrigin, s.createLiveHandler())
	RegisterHandlersWithOptions(s.app, NewStrictHandler(s, nil), FiberServerOptions{
		HandlerMiddlewares: []HandlerMiddlewareFunc{prepareOperation, validateRequest},
	})
	s.registerStaticRoutes()
	return s, nil
}

// Serve accepts connections from listener until ctx ends, then lets running requests finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	result := make(chan error, 1)
	go func() { result <- s.app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-result:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	if s.options.Live != nil {
		s.options.Live.Close()
	}
	err := s.app.ShutdownWithTimeout(shutdownTimeout)
	// Shutdown does not know listener when ctx ends before Fiber has started on it.
	listener.Close()
	// A download that outlasts shutdownTimeout is cut off, and the phone repeats it.
	if err != nil && !errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("shut down HTTP: %w", err)
	}
	return nil
}
