// Package servicetest is the support code of tests. It gives each test its own PostgreSQL database,
// Redis namespace and SMTP server, so concurrent runs may share the services. DATABASE_URL and
// REDIS_URL override the default local ports.
package servicetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sassafras/internal/config"
	"sassafras/internal/database"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"
	maxConnections     = 4
	// connectTimeoutSeconds replaces the server's default, which a machine that is busy compiling can exceed.
	connectTimeoutSeconds = "60"
)

// CreateDatabase creates a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) config.Database {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
	name := generateName()
	executeStatement(t, serverURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, serverURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	databaseURL.Path = name
	query := databaseURL.Query()
	query.Set("connect_timeout", connectTimeoutSeconds)
	databaseURL.RawQuery = query.Encode()
	settings := config.Database{URL: databaseURL.String(), MaxConnections: maxConnections}

	db, err := database.Open(settings)
	require.NoError(t, err)
	defer database.Close(db)
	_, err = database.Migrate(t.Context(), db)
	require.NoError(t, err)
	return settings
}

// ConnectDatabase opens a pool that is closed when the test ends.
func ConnectDatabase(t testing.TB, settings config.Database) *gorm.DB {
	t.Helper()
	db, err := database.Open(settings)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// OpenDatabase creates a migrated database and connects to it.
func OpenDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	return ConnectDatabase(t, CreateDatabase(t))
}

func generateName() string {
	return "sassafras_test_" + strings.ToLower(rand.Text())
}

func executeStatement(t testing.TB, serverURL, statement string) {
	t.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, serverURL)
	require.NoError(t, err, "start PostgreSQL or set DATABASE_URL")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
