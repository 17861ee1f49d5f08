// Package config reads settings from the environment. Each struct is one group of variables, so
// that a command requires only the groups that it uses.
package config

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"sassafras/internal/datadir"
)

// Database locates PostgreSQL.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"8"`
}

// Data locates the data directory.
type Data struct {
	Directory datadir.Directory `env:"DATA_DIRECTORY,notEmpty"`
}

// Redis locates the job queue.
type Redis struct {
	URL string `env:"REDIS_URL,notEmpty"`
	// Namespace separates installations that share one Redis. Replicas use the same value.
	Namespace string `env:"REDIS_NAMESPACE" envDefault:"sassafras"`
}

// HTTP configures the public listener.
type HTTP struct {
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// RequestsPerMinute limits each client address on each replica. 0 disables the limit.
	RequestsPerMinute int `env:"REQUESTS_PER_MINUTE" envDefault:"6000"`
}

// Auth configures sign-in.
type Auth struct {
	JWTSecret string `env:"JWT_SECRET,notEmpty"`
	// RequestsPerHour limits each client address across replicas. 0 disables the limit.
	RequestsPerHour int `env:"SIGN_IN_REQUESTS_PER_HOUR" envDefault:"600"`
}

// Mail locates the SMTP server.
type Mail struct {
	SMTPURL string `env:"SMTP_URL,notEmpty"`
	From    string `env:"MAIL_FROM,notEmpty"`
}

// Serve holds every setting of the serve command.
type Serve struct {
	Database Database
	Data     Data
	Redis    Redis
	HTTP     HTTP
	Auth     Auth
	Mail     Mail

	NWSBaseURL     string     `env:"NWS_BASE_URL" envDefault:"https://api.weather.gov"`
	MetricsAddress string     `env:"METRICS_ADDRESS"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Parse reads the variables that T declares, and reports all missing and malformed ones together.
func Parse[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	if err != nil {
		return settings, fmt.Errorf("read configuration: %w", err)
	}
	return settings, nil
}
