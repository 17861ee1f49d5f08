package systemtest

import (
	"encoding/json"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/config"
	"sassafras/internal/contract"
	"sassafras/internal/servicetest"
)

func TestServeWithoutServices(t *testing.T) {
	installation := createInstallation(t,
		config.Database{URL: "postgres://postgres@" + servicetest.FindFreeAddress(t)},
		config.Redis{URL: "redis://" + servicetest.FindFreeAddress(t), Namespace: "unreachable"})

	t.Run("names every missing variable", func(t *testing.T) {
		command := exec.Command(installation.binaryPath, "serve")
		command.Env = []string{}

		output, err := command.CombinedOutput()

		require.Error(t, err)
		for _, name := range []string{"DATABASE_URL", "REDIS_URL", "DATA_DIRECTORY", "JWT_SECRET", "SMTP_URL", "MAIL_FROM"} {
			assert.Contains(t, string(output), name)
		}
	})

	t.Run("starts, logs JSON and exits cleanly on SIGTERM", func(t *testing.T) {
		server := installation.startReplica(servicetest.FindFreeAddress(t))
		health := servicetest.DecodeReply[contract.Health](t, server.Get(t, "/health"))

		server.stop(t, syscall.SIGTERM)

		assert.Equal(t, contract.DependencyStatusUnavailable, health.Postgres)
		assert.Equal(t, contract.DependencyStatusUnavailable, health.Redis)
		assert.Zero(t, server.command.ProcessState.ExitCode())
		for line := range strings.Lines(server.readLog(t)) {
			assert.True(t, json.Valid([]byte(line)), line)
		}
	})
}
