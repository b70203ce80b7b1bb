package apptest

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current time of the clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward. After 15 minutes a client needs SignIn again.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
