package events

import (
	"time"

	"gorm.io/gorm"

	"sassafras/internal/contract"
)

// promoteWaitlist gives the free seats of event, which tx has locked, to the earliest parties that fit.
func promoteWaitlist(tx *gorm.DB, event *Event, now time.Time) error {
	if event.isCancelled() || event.hasStarted(now) || event.SeatsLeft() == 0 {
		return nil
	}
	var candidates []Registration
	err := tx.Where("event_id = ? AND state = 'waitlisted' AND party_size <= ?", event.ID, event.SeatsLeft()).
		Order("number").Find(&candidates).Error
	if err != nil {
		return err
	}
	for _, candidate := range candidates {
		if candidate.PartySize > event.SeatsLeft() {
			continue
		}
		if err := tx.Model(&candidate).Update("state", contract.RegistrationStateConfirmed).Error; err != nil {
			return err
		}
		if err := addSeatsTaken(tx, event, candidate.PartySize); err != nil {
			return err
		}
		if err := insertEmail(tx, EmailPromotion, candidate.Number); err != nil {
			return err
		}
	}
	return nil
}

// addSeatsTaken adds seatCount, which may be negative, to event and to its row.
func addSeatsTaken(tx *gorm.DB, event *Event, seatCount int) error {
	event.SeatsTaken += seatCount
	return tx.Exec("UPDATE events SET seats_taken = ? WHERE id = ?", event.SeatsTaken, event.ID).Error
}
