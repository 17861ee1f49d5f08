package events_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sassafras/internal/contract"
	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

const (
	eventID        = "walk"
	timeUntilStart = 72 * time.Hour

	confirmed  = contract.RegistrationStateConfirmed
	waitlisted = contract.RegistrationStateWaitlisted
	cancelled  = contract.RegistrationStateCancelled
)

// fixture is a store with one published event.
type fixture struct {
	t     *testing.T
	db    *gorm.DB
	clock *servicetest.Clock
	store *events.Store
	event events.Definition
}

func newFixture(t *testing.T, capacity int) *fixture {
	t.Helper()
	f := &fixture{t: t, db: servicetest.OpenDatabase(t), clock: servicetest.NewClock()}
	f.store = events.NewStore(f.db, f.clock.Now)
	f.event = servicetest.DefineEvent(eventID, f.clock.Now().Add(timeUntilStart), capacity)
	f.publish(f.event)
	return f
}

func (f *fixture) publish(definitions ...events.Definition) events.PublishReport {
	f.t.Helper()
	report, err := f.store.Publish(f.t.Context(), definitions, false)
	require.NoError(f.t, err)
	return report
}

func (f *fixture) createUser() uuid.UUID {
	f.t.Helper()
	return servicetest.CreateUser(f.t, f.db, uuid.NewString()+"@example.org")
}

func createRequest(partySize int) events.RegistrationRequest {
	return events.RegistrationRequest{ID: uuid.New(), EventID: eventID, PartySize: partySize}
}

// register books or waitlists a new user's party.
func (f *fixture) register(partySize int) events.Registration {
	f.t.Helper()
	request := createRequest(partySize)
	request.JoinWaitlist = true
	request.Phone, request.Notes = new("610-555-0100"), "One stroller"
	registration, err := f.store.Register(f.t.Context(), f.createUser(), request)
	require.NoError(f.t, err)
	return registration
}

func (f *fixture) cancel(registration events.Registration) {
	f.t.Helper()
	require.NoError(f.t, f.store.CancelRegistration(f.t.Context(), registration.UserID, registration.ID))
}

func (f *fixture) reload(registration events.Registration) events.Registration {
	f.t.Helper()
	var stored events.Registration
	require.NoError(f.t, f.db.Take(&stored, registration.Number).Error)
	return stored
}

func (f *fixture) listEvents() []contract.Event {
	f.t.Helper()
	list, err := events.NewListCache(f.store).GetList(f.t.Context())
	require.NoError(f.t, err)
	return list.Events
}

func (f *fixture) getSeatsLeft() int {
	f.t.Helper()
	return f.listEvents()[0].SeatsLeft
}

func (f *fixture) leaseEmails() []int64 {
	f.t.Helper()
	ids, err := f.store.LeaseDueEmails(f.t.Context(), 100)
	require.NoError(f.t, err)
	return ids
}

// deliverEmails sends the due emails and returns their kinds.
func (f *fixture) deliverEmails() []events.EmailKind {
	f.t.Helper()
	var kinds []events.EmailKind
	for _, id := range f.leaseEmails() {
		require.NoError(f.t, f.store.DeliverEmail(f.t.Context(), id, func(email events.Email) error {
			kinds = append(kinds, email.Kind)
			return nil
		}))
	}
	return kinds
}
