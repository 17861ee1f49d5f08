package jobs

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/events"
	"sassafras/internal/mail"
	"sassafras/internal/servicetest"
)

const (
	recipient    = "visitor@example.org"
	waitTimeout  = 20 * time.Second
	waitInterval = 20 * time.Millisecond
)

// fixture is a stopped runner whose outbox holds one confirmation.
type fixture struct {
	t      *testing.T
	clock  *servicetest.Clock
	smtp   *servicetest.SMTPServer
	runner *Runner
}

func newFixture(t *testing.T, periodicJobs ...PeriodicJob) *fixture {
	t.Helper()
	f := &fixture{t: t, clock: servicetest.NewClock(), smtp: servicetest.StartSMTPServer(t)}
	db := servicetest.OpenDatabase(t)
	store := events.NewStore(db, f.clock.Now)
	_, err := store.Publish(t.Context(), []events.Definition{servicetest.DefineEvent("walk", f.clock.Now().AddDate(1, 0, 0), 3)}, false)
	require.NoError(t, err)
	request := events.RegistrationRequest{ID: uuid.New(), EventID: "walk", PartySize: 1}
	_, err = store.Register(t.Context(), servicetest.CreateUser(t, db, recipient), request)
	require.NoError(t, err)

	sender, err := mail.NewSender(f.smtp.Settings)
	require.NoError(t, err)
	f.runner, err = NewRunner(Options{
		Settings: servicetest.CreateRedisNamespace(t), Events: store, EmailSender: sender, PeriodicJobs: periodicJobs,
	})
	require.NoError(t, err)
	return f
}

func (f *fixture) startRunner() {
	result := make(chan error)
	go func() { result <- f.runner.Run(f.t.Context()) }()
	f.t.Cleanup(func() { assert.NoError(f.t, <-result) })
}

func (f *fixture) waitForOneEmail() {
	f.t.Helper()
	require.Eventually(f.t, func() bool {
		count, err := f.runner.options.Events.CountOutboxEmails(f.t.Context())
		return err == nil && count == 0
	}, waitTimeout, waitInterval)
	assert.Len(f.t, f.smtp.GetMessages(recipient), 1)
}

func TestOutboxEmailIsSent(t *testing.T) {
	f := newFixture(t)

	f.startRunner()

	f.waitForOneEmail()
}

func TestEmailSurvivesLossOfRedisData(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.runner.enqueueDueEmails(t.Context()))
	servicetest.DeleteRedisKeys(t, f.runner.options.Settings)

	f.startRunner()
	f.clock.Advance(time.Minute)

	f.waitForOneEmail()
}

func TestEmailSurvivesSMTPOutage(t *testing.T) {
	f := newFixture(t)
	f.smtp.IsRefusing.Store(true)
	f.startRunner()
	require.Eventually(t, func() bool {
		key := "asynq:{" + f.runner.options.Settings.Namespace + "}:failed"
		return f.runner.redis.Exists(t.Context(), key).Val() == 1
	}, waitTimeout, waitInterval)

	f.smtp.IsRefusing.Store(false)
	f.clock.Advance(time.Minute)

	f.waitForOneEmail()
}

func TestPeriodicJobRunsAtStart(t *testing.T) {
	var hasRun atomic.Bool
	f := newFixture(t, PeriodicJob{Name: "job", Interval: time.Hour, Run: func(context.Context) error {
		hasRun.Store(true)
		return nil
	}})

	f.startRunner()

	assert.Eventually(t, hasRun.Load, waitTimeout, waitInterval)
}
