// Package events stores events, registrations, the waitlist and the emails that they cause.
//
// Transactions lock the user's row first and then event rows in id order, which rules out
// deadlocks. An event's row lock guards its seat count and the state of its registrations.
package events

import (
	"time"
	_ "time/tzdata" // Hosts and containers may have no time zone database.

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sassafras/internal/contract"
)

// rowLock is weaker than FOR UPDATE, so that it does not block foreign key checks.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// timeZone is the zone in which every event time is shown.
var timeZone = mustLoadLocation("America/New_York")

// Store reads and writes events and registrations.
type Store struct {
	db  *gorm.DB
	now func() time.Time
}

// NewStore returns a Store that reads the current time from now.
func NewStore(db *gorm.DB, now func() time.Time) *Store {
	return &Store{db: db, now: now}
}

// Definition is an event as the publisher describes it.
type Definition struct {
	ID           string
	PreserveID   string
	PreserveName string
	Title        string
	Description  string
	StartsAt     time.Time
	EndsAt       time.Time
	Capacity     int
	Status       contract.EventStatus
}

// Event is a row of the events table.
type Event struct {
	Definition
	SeatsTaken int
	Revision   int
	IsRemoved  bool
}

// SeatsLeft is never negative, even when the capacity was lowered below the bookings.
func (e Event) SeatsLeft() int {
	return max(0, e.Capacity-e.SeatsTaken)
}

func (e Event) hasStarted(now time.Time) bool {
	return now.After(e.StartsAt)
}

func (e Event) isCancelled() bool {
	return e.Status == contract.EventStatusCancelled
}

// Registration is a row of the registrations table.
type Registration struct {
	Number int64 `gorm:"primaryKey"`
	ID     uuid.UUID
	// UserID is uuid.Nil after the account is deleted.
	UserID    uuid.UUID
	EventID   string
	PartySize int
	Phone     *string
	Notes     string
	State     contract.RegistrationState
	CreatedAt time.Time
}

// selectActiveRegistrations selects the confirmed and waitlisted registrations of eventID.
func selectActiveRegistrations(tx *gorm.DB, eventID string) *gorm.DB {
	return tx.Model(&Registration{}).Where("event_id = ? AND state <> 'cancelled'", eventID)
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
