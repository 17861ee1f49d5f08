// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"sassafras/internal/config"
	"sassafras/migrations"
)

const (
	connectTimeout = 3 * time.Second
	maxIdleTime    = time.Minute
)

// SQLSTATE codes.
const (
	undefinedTableCode      = "42P01"
	readOnlyTransactionCode = "25006"
)

// unavailableClasses are the SQLSTATE classes for connection exceptions, insufficient resources
// and operator intervention.
var unavailableClasses = []string{"08", "53", "57"}

// Open returns a pool that connects on first use, so that the server starts without PostgreSQL.
func Open(settings config.Database) (*gorm.DB, error) {
	if settings.MaxConnections < 1 {
		return nil, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected 1 or more", settings.MaxConnections)
	}
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		// GORM's logger prints statements with their values, which include phone numbers.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	return db, nil
}

// Close closes the connections of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("close database: %w", err)
	}
	return pool.Close()
}

// Migrate applies the pending migrations and returns their count. Concurrent calls are serialized.
func Migrate(ctx context.Context, db *gorm.DB) (int, error) {
	pool, err := db.DB()
	if err != nil {
		return 0, fmt.Errorf("migrate: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return 0, fmt.Errorf("migrate: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("migrate: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("migrate: %w", err)
	}
	return len(results), nil
}

// CheckHealth returns an error when the database is unreachable or was never migrated.
func CheckHealth(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT FROM " + goose.DefaultTablename + " LIMIT 1").Error
}

// IsNotMigrated reports whether err means that a table does not exist yet.
func IsNotMigrated(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == undefinedTableCode
}

// IsUnavailable reports whether err means that PostgreSQL is down, overloaded, too slow or read-only.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code == readOnlyTransactionCode || slices.Contains(unavailableClasses, postgresError.Code[:2])
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	connectionErrors := []error{driver.ErrBadConn, sql.ErrTxDone, pgconn.ErrConnClosed, io.EOF, io.ErrUnexpectedEOF}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
