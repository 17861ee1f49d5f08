package events

import (
	"errors"
	"fmt"
)

// The reasons for refusing a registration, a cancellation or a publish.
var (
	ErrUserNotFound          = errors.New("user not found")
	ErrDisplayNameRequired   = errors.New("user has no display name")
	ErrEventNotFound         = errors.New("event not found")
	ErrEventCancelled        = errors.New("event is cancelled")
	ErrEventStarted          = errors.New("event has started")
	ErrAlreadyRegistered     = errors.New("user has an active registration for the event")
	ErrRegistrationCancelled = errors.New("registration id was cancelled before it arrived")
	ErrEventHasRegistrations = errors.New("an upcoming event with registrations cannot be removed")
	ErrEventMovedToPast      = errors.New("an upcoming event with registrations would move months into the past; check the year")
)

// NotEnoughSeatsError refuses a party that is larger than SeatsLeft.
type NotEnoughSeatsError struct {
	SeatsLeft int
}

func (e *NotEnoughSeatsError) Error() string {
	return fmt.Sprintf("party size exceeds seatsLeft %d", e.SeatsLeft)
}
