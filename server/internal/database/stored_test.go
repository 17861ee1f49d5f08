package database_test

import (
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/auth"
	"sassafras/internal/config"
	"sassafras/internal/contract"
	"sassafras/internal/database"
	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

// The files in testdata were written by release 1.0.0 and are never edited: see docs/stored-data.md.
const (
	dumpPath = "testdata/release-1.0.0.sql"
	// tokenPath holds the session token of first@example.org, signed with servicetest.JWTSecret.
	tokenPath = "testdata/release-1.0.0.token"
	// storedSignInCode is the unused code of second@example.org.
	storedSignInCode = "562531"
)

var (
	firstUserID             = uuid.MustParse("3754a787-fccf-4208-930c-81853b7931cf")
	secondUserID            = uuid.MustParse("23dbe251-aa93-4d7c-bd31-0a0465775528")
	confirmedRegistrationID = uuid.MustParse("00000000-0000-4000-8000-000000000001")
	tombstoneID             = uuid.MustParse("00000000-0000-4000-8000-000000000004")
)

func readFile(t *testing.T, path string) string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

// restoreDump restores the dump into an empty schema and applies the later migrations.
func restoreDump(t *testing.T) (*auth.Service, *events.Store) {
	t.Helper()
	db := servicetest.OpenDatabase(t)
	pool, err := db.DB()
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public;"+readFile(t, dumpPath))
	require.NoError(t, err)
	_, err = database.Migrate(t.Context(), db)
	require.NoError(t, err)

	clock := servicetest.NewClock()
	service, err := auth.NewService(auth.Options{DB: db, Settings: config.Auth{JWTSecret: servicetest.JWTSecret}, Now: clock.Now})
	require.NoError(t, err)
	return service, events.NewStore(db, clock.Now)
}

func TestAccountsOfRelease100SurviveMigration(t *testing.T) {
	service, _ := restoreDump(t)

	t.Run("a session token still names its user", func(t *testing.T) {
		identity, err := service.Authenticate(t.Context(), readFile(t, tokenPath))
		require.NoError(t, err)
		user, err := service.GetUser(t.Context(), identity.UserID)

		require.NoError(t, err)
		assert.Equal(t, "first@example.org", user.Email)
		assert.Equal(t, "First Visitor", user.DisplayName)
	})

	t.Run("an emailed code still signs in to the same account", func(t *testing.T) {
		session, err := service.SignIn(t.Context(), "192.0.2.1", "second@example.org", storedSignInCode)

		require.NoError(t, err)
		assert.Equal(t, secondUserID, session.User.ID)
	})
}

func TestEventsOfRelease100SurviveMigration(t *testing.T) {
	_, store := restoreDump(t)

	t.Run("the list keeps seats and statuses, and omits the removed event", func(t *testing.T) {
		list, err := events.NewListCache(store).GetList(t.Context())

		require.NoError(t, err)
		require.Len(t, list.Events, 2)
		assert.Equal(t, 1, list.Events[0].SeatsLeft)
		assert.Equal(t, contract.EventStatusCancelled, list.Events[1].Status)
	})

	t.Run("the attendee list keeps every registration", func(t *testing.T) {
		var output strings.Builder

		require.NoError(t, store.ExportAttendees(t.Context(), "walk", &output))

		assert.Equal(t, `name,email,phone,partySize,notes,state
First Visitor,first@example.org,610-555-0100,2,One stroller 🐦,confirmed
Second Visitor,second@example.org,,3,,waitlisted
(deleted account),,,1,,cancelled
`, output.String())
	})

	t.Run("a request that was cancelled before it arrived stays cancelled", func(t *testing.T) {
		_, err := store.Register(t.Context(), firstUserID, events.RegistrationRequest{ID: tombstoneID, EventID: "walk", PartySize: 1})

		assert.ErrorIs(t, err, events.ErrRegistrationCancelled)
	})

	t.Run("an unsent email is delivered", func(t *testing.T) {
		emailIDs, err := store.LeaseDueEmails(t.Context(), 10)
		require.NoError(t, err)
		var addresses []string

		for _, id := range emailIDs {
			require.NoError(t, store.DeliverEmail(t.Context(), id, func(email events.Email) error {
				addresses = append(addresses, email.Address)
				return nil
			}))
		}

		assert.Equal(t, []string{"first@example.org"}, addresses)
	})
}

func TestWaitlistOfRelease100IsPromotedAfterMigration(t *testing.T) {
	_, store := restoreDump(t)

	require.NoError(t, store.CancelRegistration(t.Context(), firstUserID, confirmedRegistrationID))

	registrations, err := store.ListRegistrations(t.Context(), secondUserID)
	require.NoError(t, err)
	require.Len(t, registrations, 1)
	assert.Equal(t, contract.RegistrationStateConfirmed, registrations[0].State)
}
