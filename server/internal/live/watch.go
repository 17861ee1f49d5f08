package live

import (
	"context"
	"errors"
	"time"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
	"sassafras/internal/poll"
)

// watchInterval also merges a burst of registrations into one message.
const watchInterval = 300 * time.Millisecond

// WatchEvents broadcasts the changes to the event list until ctx ends.
func (h *Hub) WatchEvents(ctx context.Context, cache *events.ListCache) {
	var previous *events.List
	poll.Run(ctx, "watch events", watchInterval, func(ctx context.Context) error {
		current, err := cache.GetList(ctx)
		if err != nil || current == previous {
			return err
		}
		if previous == nil {
			// Phones that connected before PostgreSQL was reachable have no list yet.
			previous = &events.List{}
		}
		for _, message := range compareEvents(previous.Events, current.Events) {
			h.Broadcast(message)
		}
		previous = current
		return nil
	})
}

// WatchReleases broadcasts each switch of the current release until ctx ends.
func (h *Hub) WatchReleases(ctx context.Context, releases datadir.Versions) {
	previousID := ""
	poll.Run(ctx, "watch releases", watchInterval, func(context.Context) error {
		currentID, err := releases.ReadCurrentID()
		if errors.Is(err, datadir.ErrNoCurrentVersion) {
			return nil
		}
		if err != nil || currentID == previousID {
			return err
		}
		h.Broadcast(contract.LiveMessage{Type: contract.LiveMessageTypeRelease})
		previousID = currentID
		return nil
	})
}

// compareEvents returns a seats message for each event whose seats alone differ, or one events
// message when anything else differs.
func compareEvents(previous, current []contract.Event) []contract.LiveMessage {
	listChanged := []contract.LiveMessage{{Type: contract.LiveMessageTypeEvents}}
	if len(previous) != len(current) {
		return listChanged
	}
	var messages []contract.LiveMessage
	for index, event := range current {
		previousEvent := previous[index]
		if previousEvent.SeatsLeft != event.SeatsLeft {
			messages = append(messages, contract.LiveMessage{
				Type: contract.LiveMessageTypeSeats, EventID: &event.ID, SeatsLeft: &event.SeatsLeft,
			})
		}
		previousEvent.SeatsLeft = event.SeatsLeft
		if previousEvent != event {
			return listChanged
		}
	}
	return messages
}
