package events

import (
	"context"
	"fmt"
	"time"
)

const retentionPeriod = 90 * 24 * time.Hour

// EraseExpiredData erases phone numbers and notes 90 days after their event's end. It also deletes
// removed events and tombstones of that age.
func (s *Store) EraseExpiredData(ctx context.Context) error {
	cutoff := s.now().Add(-retentionPeriod)
	statements := []string{
		`UPDATE registrations SET phone = NULL, notes = ''
		WHERE (phone IS NOT NULL OR notes <> '') AND event_id IN (SELECT id FROM events WHERE ends_at <= ?)`,
		"DELETE FROM events WHERE is_removed AND ends_at <= ?",
		"DELETE FROM registration_tombstones WHERE created_at <= ?",
	}
	for _, statement := range statements {
		if err := s.db.WithContext(ctx).Exec(statement, cutoff).Error; err != nil {
			return fmt.Errorf("erase expired event data: %w", err)
		}
	}
	return nil
}
