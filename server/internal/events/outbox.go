package events

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sassafras/internal/contract"
)

// EmailKind is the reason for an email to a registrant.
type EmailKind string

// The values of outbox_emails.kind.
const (
	EmailConfirmation  EmailKind = "confirmation"
	EmailPromotion     EmailKind = "promotion"
	EmailReminder      EmailKind = "reminder"
	EmailCancellation  EmailKind = "cancellation"
	EmailChange        EmailKind = "change"
	EmailReinstatement EmailKind = "reinstatement"
)

const (
	// emailLease is how long a queued or running delivery may take before the email is queued again.
	// It exceeds the SMTP timeout.
	emailLease       = 30 * time.Second
	maxEmailBackoff  = 10 * time.Minute
	reminderLeadTime = 24 * time.Hour
)

// Email is an outbox row with the current state of everything that its text needs.
type Email struct {
	ID           int64
	Kind         EmailKind
	Address      string
	DisplayName  string
	Registration Registration
	// Event carries its times in the preserves' time zone.
	Event Event
}

type outboxEmail struct {
	ID                 int64
	Kind               EmailKind
	RegistrationNumber int64
	AttemptCount       int
}

func insertEmail(tx *gorm.DB, kind EmailKind, registrationNumber int64) error {
	return tx.Exec("INSERT INTO outbox_emails (kind, registration_number) VALUES (?, ?)", kind, registrationNumber).Error
}

func insertEmailsForEvent(tx *gorm.DB, kind EmailKind, eventID string) (emailCount int, err error) {
	result := tx.Exec(`
		INSERT INTO outbox_emails (kind, registration_number)
		SELECT ?, number FROM registrations WHERE event_id = ? AND state <> 'cancelled'`, kind, eventID)
	return int(result.RowsAffected), result.Error
}

// InsertReminders adds one reminder for each confirmed registration whose event starts within a
// day, except those made within that day, which have just had their confirmation. It is idempotent.
func (s *Store) InsertReminders(ctx context.Context) error {
	now := s.now()
	err := s.db.WithContext(ctx).Exec(`
		WITH due AS (
			SELECT r.number, e.starts_at FROM registrations r JOIN events e ON e.id = r.event_id
			WHERE r.state = 'confirmed' AND e.status = 'scheduled' AND e.starts_at BETWEEN ? AND ?
				AND r.created_at < e.starts_at - make_interval(secs => ?)
				AND r.reminded_for IS DISTINCT FROM e.starts_at
			FOR NO KEY UPDATE OF r SKIP LOCKED
		), marked AS (
			UPDATE registrations r SET reminded_for = due.starts_at FROM due WHERE r.number = due.number
		)
		INSERT INTO outbox_emails (kind, registration_number) SELECT ?, number FROM due`,
		now, now.Add(reminderLeadTime), reminderLeadTime.Seconds(), EmailReminder).Error
	if err != nil {
		return fmt.Errorf("insert reminders: %w", err)
	}
	return nil
}

// LeaseDueEmails returns the ids of up to limit emails to queue. An id is returned again after its
// lease expires unless the email was sent, so a job that the queue loses only delays the email.
func (s *Store) LeaseDueEmails(ctx context.Context, limit int) ([]int64, error) {
	now := s.now()
	var ids []int64
	err := s.db.WithContext(ctx).Raw(`
		WITH due AS (
			SELECT id FROM outbox_emails WHERE enqueue_after <= ? ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED
		)
		UPDATE outbox_emails SET enqueue_after = ? WHERE id IN (SELECT id FROM due) RETURNING id`,
		now, limit, now.Add(emailLease)).Scan(&ids).Error
	if err != nil {
		return nil, fmt.Errorf("lease due emails: %w", err)
	}
	return ids, nil
}

// DeliverEmail passes the email with the given id to send and then deletes it. It does nothing when
// another job has sent or is sending that email. After a failure the email is due again, with backoff.
func (s *Store) DeliverEmail(ctx context.Context, id int64, send func(Email) error) error {
	db := s.db.WithContext(ctx)
	now := s.now()
	var row outboxEmail
	claim := db.Raw(`
		UPDATE outbox_emails SET send_after = @until, enqueue_after = @until, attempt_count = attempt_count + 1
		WHERE id = @id AND send_after <= @now RETURNING *`,
		map[string]any{"id": id, "now": now, "until": now.Add(emailLease)}).Scan(&row)
	if claim.Error != nil {
		return fmt.Errorf("claim email %d: %w", id, claim.Error)
	}
	if claim.RowsAffected == 0 {
		return nil
	}
	email, err := loadEmail(db, row)
	if err != nil {
		return fmt.Errorf("load email %d: %w", id, err)
	}
	if email.isRelevant(now) {
		if err := send(email); err != nil {
			return fmt.Errorf("send email %d: %w", id, errors.Join(err, postponeEmail(db, row, s.now())))
		}
	}
	if err := db.Delete(&row).Error; err != nil {
		return fmt.Errorf("delete email %d: %w", id, err)
	}
	return nil
}

// CountOutboxEmails returns the number of emails that are not yet sent.
func (s *Store) CountOutboxEmails(ctx context.Context) (int64, error) {
	var count int64
	if err := s.db.WithContext(ctx).Model(&outboxEmail{}).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count outbox emails: %w", err)
	}
	return count, nil
}

func loadEmail(db *gorm.DB, row outboxEmail) (Email, error) {
	var attendee attendeeRow
	if err := selectAttendees(db).Where("number = ?", row.RegistrationNumber).Take(&attendee).Error; err != nil {
		return Email{}, err
	}
	var event Event
	if err := db.Take(&event, "id = ?", attendee.EventID).Error; err != nil {
		return Email{}, err
	}
	event.StartsAt, event.EndsAt = event.StartsAt.In(timeZone), event.EndsAt.In(timeZone)
	return Email{
		ID:           row.ID,
		Kind:         row.Kind,
		Address:      attendee.Email,
		DisplayName:  attendee.DisplayName,
		Registration: attendee.Registration,
		Event:        event,
	}, nil
}

// isRelevant keeps a delayed email from contradicting what has happened since it was written.
func (e Email) isRelevant(now time.Time) bool {
	if e.Address == "" || e.Registration.State == contract.RegistrationStateCancelled || now.After(e.Event.EndsAt) {
		return false
	}
	return e.Event.isCancelled() == (e.Kind == EmailCancellation)
}

func postponeEmail(db *gorm.DB, row outboxEmail, now time.Time) error {
	backoff := min(time.Second<<min(row.AttemptCount, 10), maxEmailBackoff)
	retryAt := now.Add(backoff)
	return db.Exec("UPDATE outbox_emails SET send_after = ?, enqueue_after = ? WHERE id = ?", retryAt, retryAt, row.ID).Error
}
