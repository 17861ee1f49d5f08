//go:build faults && unix

package systemtest

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/config"
	"sassafras/internal/contract"
	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

// faultRun is two replicas under load, on a PostgreSQL and a Redis of their own.
type faultRun struct {
	*installation
	t            *testing.T
	postgres     *postgresServer
	redisPort    string
	redisProcess *process
	replicas     []*replica
	load         *load
}

func TestFaultsUnderLoad(t *testing.T) {
	run := startFaultRun(t)
	for _, injectFault := range []func(){run.killReplica, run.restartPostgres, run.stopRedis, run.publishRepeatedly} {
		run.load.waitForProgress()
		injectFault()
	}
	run.load.waitForProgress()
	run.load.stop()
	t.Logf("%d registration requests answered after %d retries; %d consistent feed reads",
		run.load.answerCount.Load(), run.load.retryCount.Load(), run.load.feedReadCount.Load())

	run.verifyRegistrations()
	run.verifyEmails()
	run.verifyRestoredBackup()
	for _, server := range run.replicas {
		server.stop(t, syscall.SIGTERM)
		assert.Zero(t, server.command.ProcessState.ExitCode())
		assert.False(t, strings.Contains(server.readLog(t), "@example.org"), "a log holds an email address")
	}
}

func startFaultRun(t *testing.T) *faultRun {
	r := &faultRun{t: t, postgres: startPostgres(t), redisPort: findFreePort(t)}
	r.redisProcess = startRedis(t, r.redisPort)
	r.installation = createInstallation(t, r.postgres.createDatabase("live"),
		config.Redis{URL: "redis://127.0.0.1:" + r.redisPort, Namespace: "live"})
	runCommand(t, r.createCommand("migrate"))
	r.publishEdition(1)
	r.replicas = []*replica{r.startReplica(servicetest.FindFreeAddress(t)), r.startReplica(servicetest.FindFreeAddress(t))}
	tokens := createTokens(t, servicetest.ConnectDatabase(t, r.database), userCount)
	r.load = startLoad(t, []string{r.replicas[0].BaseURL, r.replicas[1].BaseURL}, tokens)
	return r
}

func (r *faultRun) killReplica() {
	r.t.Log("killing one replica with SIGKILL")
	r.replicas[0].stop(r.t, os.Kill)
	r.load.waitForProgress()
	r.replicas[0] = r.startReplica(r.replicas[0].address)
}

func (r *faultRun) restartPostgres() {
	r.t.Log("crashing and restarting PostgreSQL")
	r.postgres.crash()
	for _, server := range r.replicas {
		assert.Equal(r.t, contract.DependencyStatusUnavailable, r.getHealth(server).Postgres)
		assert.Equal(r.t, http.StatusServiceUnavailable, server.Get(r.t, "/feed/events.json").Status)
		assert.Equal(r.t, http.StatusOK, server.Get(r.t, "/feed/index.json").Status)
	}
	r.postgres.start()
}

func (r *faultRun) stopRedis() {
	r.t.Log("killing Redis, which loses its data, and starting it again")
	r.redisProcess.stop(r.t, os.Kill)
	r.load.waitForProgress()
	for _, server := range r.replicas {
		assert.Equal(r.t, contract.DependencyStatusUnavailable, r.getHealth(server).Redis)
	}
	r.redisProcess = startRedis(r.t, r.redisPort)
}

func (r *faultRun) publishRepeatedly() {
	r.t.Log("publishing 10 releases")
	for edition := 2; edition <= 11; edition++ {
		r.publishEdition(edition)
	}
}

func (r *faultRun) getHealth(server *replica) contract.Health {
	return servicetest.DecodeReply[contract.Health](r.t, server.Get(r.t, "/health"))
}

// verifyRegistrations checks that the server holds exactly what it confirmed, and counts each seat once.
func (r *faultRun) verifyRegistrations() {
	seatsTakenByEventID := map[string]int{}
	for userIndex, token := range r.load.tokens {
		var storedIDs []uuid.UUID
		list := servicetest.DecodeReply[contract.RegistrationList](r.t, r.load.selectClient(token).Get(r.t, "/registrations"))
		for _, registration := range list.Registrations {
			assert.Equal(r.t, contract.RegistrationStateConfirmed, registration.State)
			storedIDs = append(storedIDs, registration.ID)
			seatsTakenByEventID[registration.EventID] += registration.PartySize
		}
		assert.ElementsMatch(r.t, r.load.confirmedIDs[userIndex], storedIDs)
	}
	for _, server := range r.replicas {
		list := servicetest.DecodeReply[contract.EventList](r.t, server.Get(r.t, "/feed/events.json"))
		require.Len(r.t, list.Events, eventCount)
		for _, event := range list.Events {
			assert.Equal(r.t, eventCapacity-seatsTakenByEventID[event.ID], event.SeatsLeft, event.ID)
		}
	}
}

func (r *faultRun) verifyEmails() {
	store := events.NewStore(servicetest.ConnectDatabase(r.t, r.database), time.Now)
	require.Eventually(r.t, func() bool {
		count, err := store.CountOutboxEmails(r.t.Context())
		return err == nil && count == 0
	}, waitTimeout, waitInterval, "the outbox did not empty")

	confirmedCount, messageCount := 0, 0
	for userIndex, ids := range r.load.confirmedIDs {
		messages := r.smtp.GetMessages(formatEmail(userIndex))
		for _, id := range ids {
			assert.True(r.t, strings.Contains(strings.Join(messages, ""), "<"+id.String()), "no email for registration %s", id)
		}
		confirmedCount += len(ids)
		messageCount += len(messages)
	}
	r.t.Logf("%d registrations confirmed, %d emails received", confirmedCount, messageCount)
}

// verifyRestoredBackup takes the steps of docs/hosting.md, and compares the copy with the original.
func (r *faultRun) verifyRestoredBackup() {
	backupDirectory := r.t.TempDir()
	dumpPath, archivePath := filepath.Join(backupDirectory, "database.dump"), filepath.Join(backupDirectory, "data.tar.gz")
	runCommand(r.t, r.postgres.createCommand("pg_dump", "--format", "custom", "--file", dumpPath, r.database.URL))
	runCommand(r.t, exec.Command("tar", "-czf", archivePath, "-C", r.dataDirectory, "--exclude", "./weather", "."))

	restored := *r.installation
	restored.database, restored.dataDirectory, restored.redis.Namespace = r.postgres.createDatabase("restored"), r.t.TempDir(), "restored"
	runCommand(r.t, r.postgres.createCommand("pg_restore", "--clean", "--if-exists", "--single-transaction", "--dbname", restored.database.URL, dumpPath))
	runCommand(r.t, exec.Command("tar", "-xzf", archivePath, "-C", restored.dataDirectory))
	original, restoredServer := r.replicas[0], restored.startReplica(servicetest.FindFreeAddress(r.t))

	manifest := servicetest.DecodeReply[contract.PackManifest](r.t, original.Get(r.t, "/feed/packs/example-preserve.json"))
	original.Token, restoredServer.Token = r.load.tokens[0], r.load.tokens[0]
	for _, path := range []string{
		"/feed/index.json", "/feed/organization.json", "/feed/notices.json", "/feed/events.json",
		"/feed/preserves/example-preserve.json", manifest.Parts[0].URL, "/account", "/registrations",
	} {
		assert.Equal(r.t, servicetest.DecodeReply[any](r.t, original.Get(r.t, path)),
			servicetest.DecodeReply[any](r.t, restoredServer.Get(r.t, path)), path)
	}
	export := []string{"events", "export-attendees", formatEventID(0)}
	assert.Equal(r.t, runCommand(r.t, r.createCommand(export...)), runCommand(r.t, restored.createCommand(export...)))
}
