package events_test

import (
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

func TestUnsentEmailIsLeasedAgainAfterItsLease(t *testing.T) {
	f := newFixture(t, 3)
	f.register(1)
	require.Len(t, f.leaseEmails(), 1)

	assert.Empty(t, f.leaseEmails())
	f.clock.Advance(time.Minute)
	assert.Len(t, f.leaseEmails(), 1)
}

func TestFailedEmailIsRetriedAfterBackoff(t *testing.T) {
	f := newFixture(t, 3)
	f.register(1)
	errRefused := errors.New("refused")

	err := f.store.DeliverEmail(t.Context(), f.leaseEmails()[0], func(events.Email) error { return errRefused })

	require.ErrorIs(t, err, errRefused)
	assert.Empty(t, f.deliverEmails())
	f.clock.Advance(2 * time.Second)
	assert.Equal(t, []events.EmailKind{events.EmailConfirmation}, f.deliverEmails())
}

func TestDuplicateJobsSendOneEmail(t *testing.T) {
	f := newFixture(t, 3)
	f.register(1)
	id := f.leaseEmails()[0]
	var sendCount atomic.Int32

	results := servicetest.RunConcurrently(8, func(int) error {
		return f.store.DeliverEmail(t.Context(), id, func(events.Email) error {
			sendCount.Add(1)
			return nil
		})
	})

	assert.Equal(t, make([]error, 8), results)
	assert.EqualValues(t, 1, sendCount.Load())
}

func TestDelayedConfirmationIsDroppedAfterCancellation(t *testing.T) {
	f := newFixture(t, 3)
	f.cancel(f.register(1))

	assert.Empty(t, f.deliverEmails())
	count, err := f.store.CountOutboxEmails(t.Context())
	require.NoError(t, err)
	assert.Zero(t, count)
}

func TestConfirmedPartyGetsOneReminderTheDayBefore(t *testing.T) {
	f := newFixture(t, 1)
	f.register(1)
	require.Equal(t, waitlisted, f.register(1).State)
	f.deliverEmails()

	f.clock.Advance(timeUntilStart - 25*time.Hour)
	require.NoError(t, f.store.InsertReminders(t.Context()))
	assert.Empty(t, f.deliverEmails())

	f.clock.Advance(time.Hour)
	results := servicetest.RunConcurrently(4, func(int) error { return f.store.InsertReminders(t.Context()) })
	assert.Equal(t, make([]error, 4), results)
	assert.Equal(t, []events.EmailKind{events.EmailReminder}, f.deliverEmails())
}

func TestLastDayRegistrationGetsNoReminder(t *testing.T) {
	f := newFixture(t, 1)
	f.clock.Advance(timeUntilStart - time.Hour)
	f.register(1)

	require.NoError(t, f.store.InsertReminders(t.Context()))

	assert.Equal(t, []events.EmailKind{events.EmailConfirmation}, f.deliverEmails())
}
