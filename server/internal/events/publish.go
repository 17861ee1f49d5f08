package events

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sassafras/internal/contract"
)

// errDryRun rolls back a transaction that has succeeded.
var errDryRun = errors.New("dry run")

// PublishReport lists the ids of the events that a publish affects, and warnings for the publisher.
type PublishReport struct {
	Added    []string
	Changed  []string
	Removed  []string
	Warnings []string
	// Announcements is in the order of the definitions.
	Announcements []Announcement
}

// Announcement is a change of plans, which is emailed to each of an event's active registrations.
type Announcement struct {
	EventID    string
	Kind       EmailKind
	EmailCount int
}

// publisher holds the state of one Publish transaction.
type publisher struct {
	tx     *gorm.DB
	now    time.Time
	report PublishReport
}

// Publish makes definitions, whose ids are unique, the complete list of events, in one transaction.
// It keeps registrations, and returns ErrEventHasRegistrations when definitions omits an upcoming,
// scheduled event that has some. With dryRun it returns the same result and changes nothing.
func (s *Store) Publish(ctx context.Context, definitions []Definition, dryRun bool) (PublishReport, error) {
	var report PublishReport
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		p := publisher{tx: tx, now: s.now()}
		if err := p.applyDefinitions(definitions); err != nil {
			return err
		}
		report = p.report
		if dryRun {
			return errDryRun
		}
		return nil
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return PublishReport{}, fmt.Errorf("publish events: %w", err)
	}
	return report, nil
}

func (p *publisher) applyDefinitions(definitions []Definition) error {
	// Row locks alone would let two publishes insert the same new event.
	if err := p.tx.Exec("SELECT pg_advisory_xact_lock(hashtext('publish events'))").Error; err != nil {
		return err
	}
	var storedEvents []Event
	if err := p.tx.Clauses(rowLock).Order("id").Find(&storedEvents).Error; err != nil {
		return err
	}
	omittedByID := make(map[string]Event, len(storedEvents))
	for _, event := range storedEvents {
		omittedByID[event.ID] = event
	}

	for _, definition := range definitions {
		stored, exists := omittedByID[definition.ID]
		delete(omittedByID, definition.ID)
		var err error
		switch {
		case !exists:
			err = p.addEvent(definition)
		case stored.IsRemoved:
			err = p.restoreEvent(stored, definition)
		case !stored.equals(definition):
			p.report.Changed = append(p.report.Changed, definition.ID)
			err = p.updateEvent(stored, definition)
		}
		if err != nil {
			return fmt.Errorf("event %q: %w", definition.ID, err)
		}
	}

	var removalErrors []error
	for _, event := range storedEvents {
		if _, isOmitted := omittedByID[event.ID]; isOmitted && !event.IsRemoved {
			removalErrors = append(removalErrors, p.removeEvent(event))
		}
	}
	return errors.Join(removalErrors...)
}

func (p *publisher) addEvent(definition Definition) error {
	p.report.Added = append(p.report.Added, definition.ID)
	if p.now.After(definition.EndsAt) {
		p.warnOfEndedEvent(definition.ID)
	}
	return p.tx.Create(&Event{Definition: definition}).Error
}

// restoreEvent publishes a removed id again. With the same start time it undoes the removal. With
// another it is a new event, which must not inherit the registrations of the old one.
func (p *publisher) restoreEvent(stored Event, definition Definition) error {
	p.report.Added = append(p.report.Added, definition.ID)
	if !stored.StartsAt.Equal(definition.StartsAt) {
		err := selectActiveRegistrations(p.tx, stored.ID).Update("state", contract.RegistrationStateCancelled).Error
		if err != nil {
			return err
		}
		stored.SeatsTaken = 0
	}
	return p.updateEvent(stored, definition)
}

func (p *publisher) updateEvent(stored Event, definition Definition) error {
	event := Event{Definition: definition, SeatsTaken: stored.SeatsTaken, Revision: stored.Revision + 1}
	if err := p.tx.Save(&event).Error; err != nil {
		return err
	}
	if p.now.After(event.EndsAt) {
		return p.checkMoveToPast(stored, event)
	}
	if event.SeatsTaken > event.Capacity && !event.isCancelled() {
		p.addWarning("event %q: capacity %d is below the %d seats already booked; all registrations are kept",
			event.ID, event.Capacity, event.SeatsTaken)
	}
	if event.SeatsTaken > 0 && p.now.After(stored.EndsAt) {
		p.addWarning("event %q had ended, and its %d booked seats move to the new date; a repeat needs a new id",
			event.ID, event.SeatsTaken)
	}
	if kind, ok := selectEmailKind(stored, event); ok {
		emailCount, err := insertEmailsForEvent(p.tx, kind, event.ID)
		if err != nil {
			return err
		}
		p.report.Announcements = append(p.report.Announcements, Announcement{EventID: event.ID, Kind: kind, EmailCount: emailCount})
	}
	return promoteWaitlist(p.tx, &event, p.now)
}

// checkMoveToPast flags a likely wrong date. It refuses one so old that the next clean-up would erase
// the registrants' phone numbers and notes.
func (p *publisher) checkMoveToPast(stored, ended Event) error {
	if stored.hasStarted(p.now) {
		return nil
	}
	if ended.SeatsTaken > 0 && p.now.Sub(ended.EndsAt) >= retentionPeriod {
		return ErrEventMovedToPast
	}
	p.warnOfEndedEvent(ended.ID)
	return nil
}

func (p *publisher) warnOfEndedEvent(eventID string) {
	p.addWarning("event %q has already ended, so visitors will not see it; check its dates", eventID)
}

func (p *publisher) removeEvent(event Event) error {
	if !event.isCancelled() && !event.hasStarted(p.now) {
		var registrationCount int64
		if err := selectActiveRegistrations(p.tx, event.ID).Count(&registrationCount).Error; err != nil {
			return err
		}
		if registrationCount > 0 {
			return fmt.Errorf("%w: %q (%s) has %d; keep its row and set its status to cancelled",
				ErrEventHasRegistrations, event.ID, event.Title, registrationCount)
		}
	}
	p.report.Removed = append(p.report.Removed, event.ID)
	return p.tx.Model(&event).Update("is_removed", true).Error
}

func (p *publisher) addWarning(format string, arguments ...any) {
	p.report.Warnings = append(p.report.Warnings, fmt.Sprintf(format, arguments...))
}

// selectEmailKind returns the email that registrants get when previous becomes current, if any.
func selectEmailKind(previous, current Event) (EmailKind, bool) {
	switch {
	case current.isCancelled():
		return EmailCancellation, !previous.isCancelled()
	case previous.isCancelled():
		return EmailReinstatement, true
	default:
		return EmailChange, !previous.hasSameTimes(current.Definition) || previous.PreserveID != current.PreserveID
	}
}

func (d Definition) hasSameTimes(other Definition) bool {
	return d.StartsAt.Equal(other.StartsAt) && d.EndsAt.Equal(other.EndsAt)
}

func (d Definition) equals(other Definition) bool {
	if !d.hasSameTimes(other) {
		return false
	}
	// The == operator would also compare the locations of the times.
	d.StartsAt, d.EndsAt = other.StartsAt, other.EndsAt
	return d == other
}
