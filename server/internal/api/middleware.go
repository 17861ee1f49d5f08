package api

import (
	"context"
	"log/slog"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/gofiber/fiber/v3/middleware/limiter"
	"github.com/gofiber/fiber/v3/middleware/recover"
)

const (
	// operationTimeout is below the app's 15 seconds, so that the app gets a reply.
	operationTimeout = 12 * time.Second
	// ipv6ClientPrefixBits is the size of the network that one subscriber controls.
	ipv6ClientPrefixBits = 64
	preflightMaxAge      = 2 * time.Hour
)

// rateLimitedPrefixes omit the files, events and weather, which are served from caches.
var rateLimitedPrefixes = []string{"/auth", "/account", "/registrations", "/route", "/live"}

func (s *Server) registerMiddleware() {
	settings := s.options.Settings
	s.app.Use(s.observeRequest, recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: logPanic}))
	if len(settings.AllowedOrigins) > 0 {
		s.app.Use(cors.New(cors.Config{
			AllowOrigins: settings.AllowedOrigins,
			AllowHeaders: []string{
				fiber.HeaderAuthorization, fiber.HeaderCacheControl, fiber.HeaderContentType,
				fiber.HeaderIfNoneMatch, fiber.HeaderRange,
			},
			ExposeHeaders: []string{fiber.HeaderETag, fiber.HeaderRetryAfter},
			MaxAge:        int(preflightMaxAge.Seconds()),
		}))
	}
	if settings.RequestsPerMinute > 0 {
		s.app.Use(rateLimitedPrefixes, limiter.New(limiter.Config{
			Max:          settings.RequestsPerMinute,
			Expiration:   time.Minute,
			KeyGenerator: getClientKey,
			LimitReached: func(fiber.Ctx) error { return fiber.ErrTooManyRequests },
		}))
	}
}

// observeRequest logs and measures each request by its route pattern. Paths and queries are left
// out, because a route's query and a tile's path both tell where a visitor is.
func (s *Server) observeRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	requestErr := c.Next()
	if requestErr != nil {
		if err := writeError(c, requestErr); err != nil {
			return err
		}
	}

	duration := time.Since(startedAt)
	method, route, status := c.Method(), c.Route().Path, c.Response().StatusCode()
	if s.options.Metrics != nil {
		s.options.Metrics.ObserveRequest(method, route, status, duration)
	}
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", method), slog.String("route", route), slog.Int("status", status),
		slog.Int64("microseconds", duration.Microseconds()),
	}
	// Only the server's own failures are logged in full. A refusal's error may quote the request.
	if status >= fiber.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", requestErr))
	}
	slog.LogAttrs(context.Background(), level, "request", attributes...)
	return nil
}

func logPanic(_ fiber.Ctx, _ any) {
	slog.Error("request handler panicked", "stack", string(debug.Stack()))
}

// prepareOperation gives each generated operation a deadline, the client key and no-store.
func prepareOperation(c fiber.Ctx, next fiber.Handler) error {
	ctx, cancel := context.WithTimeout(c.Context(), operationTimeout)
	defer cancel()
	c.SetContext(context.WithValue(ctx, clientContextKey{}, getClientKey(c)))
	c.Set(fiber.HeaderCacheControl, "no-store")
	return next(c)
}

type clientContextKey struct{}

// getClient returns the result of getClientKey for the current request.
func getClient(ctx context.Context) string {
	client, _ := ctx.Value(clientContextKey{}).(string)
	return client
}

// getClientKey identifies the caller for rate limiting: an IPv4 address or an IPv6 network.
func getClientKey(c fiber.Ctx) string {
	ip := c.IP()
	address, err := netip.ParseAddr(ip)
	if err != nil || address.Unmap().Is4() {
		return ip
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
