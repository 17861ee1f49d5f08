package events

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sassafras/internal/contract"
)

// RegistrationRequest asks for seats at an event.
type RegistrationRequest struct {
	ID           uuid.UUID
	EventID      string
	PartySize    int
	Phone        *string
	Notes        string
	JoinWaitlist bool
}

// Register books or waitlists request for userID. A repeated request.ID returns the stored registration.
func (s *Store) Register(ctx context.Context, userID uuid.UUID, request RegistrationRequest) (Registration, error) {
	var registration Registration
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		displayName, err := lockUser(tx, userID)
		if err != nil {
			return err
		}
		history, err := readRequestHistory(tx, userID, request)
		switch {
		case err != nil:
			return err
		case history.IsStored:
			return tx.Take(&registration, "user_id = ? AND id = ?", userID, request.ID).Error
		case history.HasTombstone:
			return ErrRegistrationCancelled
		case history.HasActiveRegistration:
			return ErrAlreadyRegistered
		case displayName == "":
			return ErrDisplayNameRequired
		}
		registration, err = s.insertRegistration(tx, userID, request)
		return err
	})
	if err != nil {
		return Registration{}, fmt.Errorf("register %s: %w", request.ID, err)
	}
	return registration, nil
}

// ListRegistrations returns userID's registrations for published events, oldest first.
func (s *Store) ListRegistrations(ctx context.Context, userID uuid.UUID) ([]Registration, error) {
	var registrations []Registration
	err := s.db.WithContext(ctx).
		Where("user_id = ? AND event_id IN (SELECT id FROM events WHERE NOT is_removed)", userID).
		Order("number").Find(&registrations).Error
	if err != nil {
		return nil, fmt.Errorf("list registrations: %w", err)
	}
	return registrations, nil
}

// lockUser serializes the registrations, cancellations and deletion of one user.
func lockUser(tx *gorm.DB, userID uuid.UUID) (displayName string, err error) {
	result := tx.Raw("SELECT display_name FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Scan(&displayName)
	if result.Error == nil && result.RowsAffected == 0 {
		return "", ErrUserNotFound
	}
	return displayName, result.Error
}

func lockEvent(tx *gorm.DB, eventID string) (Event, error) {
	var event Event
	err := tx.Clauses(rowLock).Take(&event, "id = ?", eventID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Event{}, ErrEventNotFound
	}
	return event, err
}

type requestHistory struct {
	IsStored              bool
	HasTombstone          bool
	HasActiveRegistration bool
}

func readRequestHistory(tx *gorm.DB, userID uuid.UUID, request RegistrationRequest) (requestHistory, error) {
	var history requestHistory
	err := tx.Raw(`
		SELECT
			EXISTS (SELECT FROM registrations WHERE user_id = @user AND id = @id) AS is_stored,
			EXISTS (SELECT FROM registration_tombstones WHERE user_id = @user AND id = @id) AS has_tombstone,
			EXISTS (
				SELECT FROM registrations WHERE user_id = @user AND event_id = @event AND state <> 'cancelled'
			) AS has_active_registration`,
		map[string]any{"user": userID, "id": request.ID, "event": request.EventID}).Scan(&history).Error
	return history, err
}

func (s *Store) insertRegistration(tx *gorm.DB, userID uuid.UUID, request RegistrationRequest) (Registration, error) {
	event, err := lockEvent(tx, request.EventID)
	if err != nil {
		return Registration{}, err
	}
	// PostgreSQL stores microseconds, and a repeated request must get an identical reply.
	now := s.now().Truncate(time.Microsecond)
	state, err := selectInitialState(event, request, now)
	if err != nil {
		return Registration{}, err
	}
	registration := Registration{
		ID:        request.ID,
		UserID:    userID,
		EventID:   event.ID,
		PartySize: request.PartySize,
		Phone:     request.Phone,
		Notes:     request.Notes,
		State:     state,
		CreatedAt: now,
	}
	if state == contract.RegistrationStateWaitlisted {
		err = tx.Create(&registration).Error
	} else {
		registration.Number, err = insertConfirmedRegistration(tx, registration)
	}
	return registration, err
}

// insertConfirmedRegistration also takes the seats and adds the email, and returns the new number.
// It is one statement, because each round trip under the event's lock delays every other registrant.
func insertConfirmedRegistration(tx *gorm.DB, registration Registration) (number int64, err error) {
	err = tx.Raw(`
		WITH registration AS (
			INSERT INTO registrations (id, user_id, event_id, party_size, phone, notes, state, created_at)
			VALUES (?, ?, ?, ?, ?, ?, ?, ?) RETURNING number, event_id, party_size
		), seats AS (
			UPDATE events SET seats_taken = seats_taken + party_size FROM registration WHERE id = event_id
		)
		INSERT INTO outbox_emails (kind, registration_number) SELECT ?, number FROM registration
		RETURNING registration_number`,
		registration.ID, registration.UserID, registration.EventID, registration.PartySize, registration.Phone,
		registration.Notes, registration.State, registration.CreatedAt, EmailConfirmation).Scan(&number).Error
	return number, err
}

func selectInitialState(event Event, request RegistrationRequest, now time.Time) (contract.RegistrationState, error) {
	switch {
	case event.IsRemoved:
		return "", ErrEventNotFound
	case event.isCancelled():
		return "", ErrEventCancelled
	case event.hasStarted(now):
		return "", ErrEventStarted
	case request.PartySize <= event.SeatsLeft():
		return contract.RegistrationStateConfirmed, nil
	case request.JoinWaitlist:
		return contract.RegistrationStateWaitlisted, nil
	default:
		return "", &NotEnoughSeatsError{SeatsLeft: event.SeatsLeft()}
	}
}
