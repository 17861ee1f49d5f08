package events_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

func TestListCacheChangesOnlyWithTheEvents(t *testing.T) {
	f := newFixture(t, 3)
	cache := events.NewListCache(f.store)
	getList := func() *events.List {
		list, err := cache.GetList(t.Context())
		require.NoError(t, err)
		return list
	}
	assert.Same(t, getList(), getList())

	f.register(1)
	assert.Equal(t, 2, getList().Events[0].SeatsLeft)

	f.event.Title = "Owl walk"
	f.publish(f.event)
	assert.Equal(t, "Owl walk", getList().Events[0].Title)

	f.clock.Advance(f.event.EndsAt.Sub(f.clock.Now()))
	assert.Empty(t, getList().Events)
	assert.Same(t, getList(), getList())
}

func TestListCarriesEasternOffsetsAcrossDaylightSaving(t *testing.T) {
	f := newFixture(t, 3)
	f.publish(
		servicetest.DefineEvent("after", time.Date(2027, time.March, 14, 11, 0, 0, 0, time.UTC), 3),
		servicetest.DefineEvent("before", time.Date(2027, time.March, 13, 12, 0, 0, 0, time.UTC), 3),
	)

	list := f.listEvents()

	assert.Equal(t, "2027-03-13T07:00:00-05:00", list[0].StartsAt.Format(time.RFC3339))
	assert.Equal(t, "2027-03-14T07:00:00-04:00", list[1].StartsAt.Format(time.RFC3339))
}
