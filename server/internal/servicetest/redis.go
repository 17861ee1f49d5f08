package servicetest

import (
	"cmp"
	"context"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"sassafras/internal/config"
)

const defaultRedisURL = "redis://127.0.0.1:6379"

// CreateRedisNamespace returns a unique namespace whose keys are deleted when the test ends.
func CreateRedisNamespace(t testing.TB) config.Redis {
	t.Helper()
	settings := config.Redis{URL: cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL), Namespace: generateName()}
	t.Cleanup(func() { DeleteRedisKeys(t, settings) })
	return settings
}

// DeleteRedisKeys deletes every key of settings.Namespace and no other.
func DeleteRedisKeys(t testing.TB, settings config.Redis) {
	t.Helper()
	ctx := context.Background()
	options, err := redis.ParseURL(settings.URL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()

	keys := client.Scan(ctx, 0, "*"+settings.Namespace+"*", 1000).Iterator()
	for keys.Next(ctx) {
		require.NoError(t, client.Del(ctx, keys.Val()).Err())
	}
	require.NoError(t, keys.Err(), "start Redis or set REDIS_URL")
	require.NoError(t, client.SRem(ctx, "asynq:queues", settings.Namespace).Err())
}
