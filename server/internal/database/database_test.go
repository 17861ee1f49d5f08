package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/database"
	"sassafras/internal/servicetest"
)

func TestMigrateIsIdempotent(t *testing.T) {
	migrationCount, err := database.Migrate(t.Context(), servicetest.OpenDatabase(t))

	require.NoError(t, err)
	assert.Zero(t, migrationCount)
}

func TestMissingTableMeansNotMigratedRatherThanUnavailable(t *testing.T) {
	err := servicetest.OpenDatabase(t).Exec("SELECT FROM missing").Error

	assert.True(t, database.IsNotMigrated(err))
	assert.False(t, database.IsUnavailable(err))
}

func TestSlowQueryMeansUnavailable(t *testing.T) {
	db := servicetest.OpenDatabase(t)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.True(t, database.IsUnavailable(db.WithContext(ctx).Exec("SELECT pg_sleep(60)").Error))
}

func TestPoolRecoversFromTerminatedConnection(t *testing.T) {
	db := servicetest.OpenDatabase(t)

	err := db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, database.IsUnavailable(err))
	assert.NoError(t, database.CheckHealth(t.Context(), db))
}

func TestReadOnlyDatabaseMeansUnavailable(t *testing.T) {
	err := servicetest.OpenDatabase(t).Exec("SET TRANSACTION READ ONLY; DELETE FROM users").Error

	assert.True(t, database.IsUnavailable(err), err)
}
