package events_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sassafras/internal/contract"
	"sassafras/internal/events"
)

// seatModel is an independent, in-memory statement of the booking rules.
type seatModel struct {
	capacity      int
	isCancelled   bool
	registrations []events.Registration
}

func (m *seatModel) getSeatsLeft() int {
	seatsLeft := m.capacity
	for _, registration := range m.registrations {
		if registration.State == confirmed {
			seatsLeft -= registration.PartySize
		}
	}
	return max(0, seatsLeft)
}

func (m *seatModel) register(userID uuid.UUID, request events.RegistrationRequest) (isAccepted bool) {
	hasActive := slices.ContainsFunc(m.registrations, func(registration events.Registration) bool {
		return registration.UserID == userID && registration.State != cancelled
	})
	if m.isCancelled || hasActive || (request.PartySize > m.getSeatsLeft() && !request.JoinWaitlist) {
		return false
	}
	m.registrations = append(m.registrations, events.Registration{
		ID: request.ID, UserID: userID, PartySize: request.PartySize, State: waitlisted,
	})
	return true
}

func (m *seatModel) allocateSeats() {
	for index, registration := range m.registrations {
		if !m.isCancelled && registration.State == waitlisted && registration.PartySize <= m.getSeatsLeft() {
			m.registrations[index].State = confirmed
		}
	}
}

func TestRandomOperationsKeepTheSeatCountExact(t *testing.T) {
	for seed := range uint64(5) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, 0))
			f := newFixture(t, 10)
			model := &seatModel{capacity: 10}
			userIDs := make([]uuid.UUID, 12)
			for index := range userIDs {
				userIDs[index] = f.createUser()
			}

			for step := range 200 {
				applyRandomOperation(f, model, random, userIDs[random.IntN(len(userIDs))])
				model.allocateSeats()

				var stored []events.Registration
				require.NoError(t, f.db.Select("id, user_id, party_size, state").Order("number").Find(&stored).Error)
				require.True(t, slices.Equal(model.registrations, stored), "step %d: %v, expected %v", step, stored, model.registrations)
				require.Equal(t, model.getSeatsLeft(), f.getSeatsLeft(), "step %d", step)
			}
		})
	}
}

func applyRandomOperation(f *fixture, model *seatModel, random *rand.Rand, userID uuid.UUID) {
	switch operation := random.IntN(10); {
	case operation < 5:
		request := createRequest(1 + random.IntN(5))
		request.JoinWaitlist = random.IntN(3) > 0
		_, err := f.store.Register(f.t.Context(), userID, request)
		require.Equal(f.t, model.register(userID, request), err == nil, "error: %v", err)
	case operation < 9:
		for index, registration := range slices.Backward(model.registrations) {
			if registration.UserID == userID {
				f.cancel(registration)
				model.registrations[index].State = cancelled
				return
			}
		}
	default:
		model.capacity, model.isCancelled = random.IntN(20), random.IntN(6) == 0
		f.event.Capacity, f.event.Status = model.capacity, contract.EventStatusScheduled
		if model.isCancelled {
			f.event.Status = contract.EventStatusCancelled
		}
		f.publish(f.event)
	}
}
