package servicetest

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sassafras/internal/auth"
	"sassafras/internal/contract"
	"sassafras/internal/events"
)

// JWTSecret signs the tokens of tests.
const JWTSecret = "a-secret-that-only-tests-ever-use"

// DefineEvent returns a scheduled event of two hours.
func DefineEvent(id string, startsAt time.Time, capacity int) events.Definition {
	return events.Definition{
		ID:           id,
		PreserveID:   "creek",
		PreserveName: "Creek Preserve",
		Title:        "Bird walk",
		Description:  "Meet at the main lot.",
		StartsAt:     startsAt,
		EndsAt:       startsAt.Add(2 * time.Hour),
		Capacity:     capacity,
		Status:       contract.EventStatusScheduled,
	}
}

// CreateUser inserts a user with a display name, and returns its id.
func CreateUser(t testing.TB, db *gorm.DB, email string) uuid.UUID {
	t.Helper()
	id := uuid.New()
	err := db.Exec("INSERT INTO users (id, email, display_name, created_at) VALUES (?, ?, 'Visitor', now())", id, email).Error
	require.NoError(t, err)
	return id
}

// CreateSessionToken signs in email without a code, and gives its user a display name.
func CreateSessionToken(t testing.TB, service *auth.Service, email string) string {
	t.Helper()
	session, err := service.StartSession(t.Context(), email)
	require.NoError(t, err)
	_, err = service.UpdateDisplayName(t.Context(), session.User.ID, "Visitor")
	require.NoError(t, err)
	return session.Token
}

// RunConcurrently calls action with each index below count, all at once, and returns the results.
func RunConcurrently[T any](count int, action func(index int) T) []T {
	results := make([]T, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = action(index) })
	}
	group.Wait()
	return results
}
