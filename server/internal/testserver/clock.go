package testserver

import (
	"sync"
	"time"
)

// Clock is a test's clock. It moves only when the test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// NowOrNil implements rivertype.TimeGenerator.
func (c *Clock) NowOrNil() *time.Time {
	return new(c.Now())
}
