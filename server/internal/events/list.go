package events

import (
	"context"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"

	"sassafras/internal/contract"
)

const (
	listQueryTimeout = 3 * time.Second
	// fingerprintExpression is the empty string for an empty list.
	fingerprintExpression = `coalesce(md5(string_agg(concat_ws(' ', id, revision, seats_taken), ',' ORDER BY id COLLATE "C")), '')`
)

// List is an immutable snapshot of the events that have not ended, by start time.
type List struct {
	Events []contract.Event
	// fingerprint changes whenever Events would.
	fingerprint string
}

// ListCache serves the event list without ever returning a stale one. Each call waits for a
// fingerprint query that started after the call did, and concurrent calls share that query.
type ListCache struct {
	store *Store

	mutex     sync.Mutex
	checkedAt time.Time
	list      *List
	err       error
}

// NewListCache returns an empty cache of the events in store.
func NewListCache(store *Store) *ListCache {
	return &ListCache{store: store}
}

// GetList returns the same pointer for as long as the events do not change.
func (c *ListCache) GetList(ctx context.Context) (*List, error) {
	requestedAt := time.Now()
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !c.checkedAt.After(requestedAt) {
		c.checkedAt = time.Now()
		// Other callers share the result, so this caller's cancellation must not affect it.
		queryContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), listQueryTimeout)
		defer cancel()
		c.err = c.refreshList(queryContext)
	}
	if c.err != nil {
		return nil, fmt.Errorf("list events: %w", c.err)
	}
	return c.list, nil
}

func (c *ListCache) refreshList(ctx context.Context) error {
	listed := c.store.db.Model(&Event{}).
		Where("NOT is_removed AND ends_at > ?", c.store.now()).
		Session(&gorm.Session{Context: ctx})

	if c.list != nil {
		var fingerprint string
		err := listed.Select(fingerprintExpression).Scan(&fingerprint).Error
		if err != nil || fingerprint == c.list.fingerprint {
			return err
		}
	}

	// One statement reads the rows and their fingerprint, so that both describe the same moment.
	var rows []struct {
		Event
		Fingerprint string
	}
	if err := listed.Select("*, (?) AS fingerprint", listed.Select(fingerprintExpression)).Order("starts_at, id").Scan(&rows).Error; err != nil {
		return err
	}
	list := &List{Events: make([]contract.Event, len(rows))}
	for index, row := range rows {
		list.Events[index] = row.toContract()
		list.fingerprint = row.Fingerprint
	}
	c.list = list
	return nil
}

func (e Event) toContract() contract.Event {
	return contract.Event{
		ID:          e.ID,
		PreserveID:  e.PreserveID,
		Title:       e.Title,
		Description: e.Description,
		StartsAt:    e.StartsAt.In(timeZone),
		EndsAt:      e.EndsAt.In(timeZone),
		Capacity:    e.Capacity,
		SeatsLeft:   e.SeatsLeft(),
		Status:      e.Status,
	}
}
