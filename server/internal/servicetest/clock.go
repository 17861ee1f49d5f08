package servicetest

import (
	"sync"
	"time"
)

// Clock is a time source that moves only when a test advances it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a clock that reads noon UTC on 1 March 2027.
func NewClock() *Clock {
	return &Clock{now: time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance adds duration to the clock's time.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
