// Package live tells connected phones about changes to seats, events and the release.
//
// Each replica watches PostgreSQL and the data directory itself. So no replica has to tell another,
// and a change made during an outage or by a command is announced like any other.
package live

import (
	"sync"

	"sassafras/internal/contract"
)

const (
	maxSubscriberCount = 10_000
	bufferSize         = 64
)

// Hub passes messages to the subscribers of one replica.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[chan contract.LiveMessage]struct{}
	isClosed    bool
}

// NewHub returns a hub with no subscribers.
func NewHub() *Hub {
	return &Hub{subscribers: map[chan contract.LiveMessage]struct{}{}}
}

// Subscribe returns a channel of messages and a function that ends the subscription. The channel is
// closed when the hub is full or closed, or when the subscriber falls bufferSize messages behind.
func (h *Hub) Subscribe() (messages <-chan contract.LiveMessage, unsubscribe func()) {
	subscriber := make(chan contract.LiveMessage, bufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || len(h.subscribers) >= maxSubscriberCount {
		close(subscriber)
	} else {
		h.subscribers[subscriber] = struct{}{}
	}
	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeSubscriber(subscriber)
	}
}

// Broadcast never blocks.
func (h *Hub) Broadcast(message contract.LiveMessage) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers {
		select {
		case subscriber <- message:
		default:
			h.removeSubscriber(subscriber)
		}
	}
}

// CountSubscribers returns the number of open subscriptions.
func (h *Hub) CountSubscribers() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.subscribers)
}

// Close ends every current and future subscription.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	for subscriber := range h.subscribers {
		h.removeSubscriber(subscriber)
	}
}

func (h *Hub) removeSubscriber(subscriber chan contract.LiveMessage) {
	if _, ok := h.subscribers[subscriber]; ok {
		delete(h.subscribers, subscriber)
		close(subscriber)
	}
}
