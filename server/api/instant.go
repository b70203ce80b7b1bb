package api

import (
	"encoding/json"
	"time"
)

const instantLayout = "2006-01-02T15:04:05.000Z"

// Instant is a time that encodes as RFC 3339 in UTC with milliseconds. The fixed width makes it sort as text.
type Instant struct {
	time.Time
}

// NewInstant wraps value.
func NewInstant(value time.Time) Instant {
	return Instant{Time: value}
}

// NewOptionalInstant wraps value, and keeps nil.
func NewOptionalInstant(value *time.Time) *Instant {
	if value == nil {
		return nil
	}
	return &Instant{Time: *value}
}

// MarshalJSON implements json.Marshaler.
func (i Instant) MarshalJSON() ([]byte, error) {
	return json.Marshal(i.UTC().Format(instantLayout))
}
