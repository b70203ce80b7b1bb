package api

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"time"
)

const instantLayout = "2006-01-02T15:04:05.000Z"

// Instant is a time that encodes as RFC 3339 in UTC with milliseconds. The fixed width makes it sort as text.
type Instant struct {
	time.Time
}

// NewInstant returns value in UTC, truncated to the encoded precision.
func NewInstant(value time.Time) Instant {
	return Instant{Time: value.UTC().Truncate(time.Millisecond)}
}

// NewOptionalInstant is NewInstant for a value that may be nil.
func NewOptionalInstant(value *time.Time) *Instant {
	if value == nil {
		return nil
	}
	return new(NewInstant(*value))
}

// MarshalJSON implements json.Marshaler.
func (i Instant) MarshalJSON() ([]byte, error) {
	return json.Marshal(i.UTC().Format(instantLayout))
}

// UnmarshalJSON implements json.Unmarshaler.
func (i *Instant) UnmarshalJSON(data []byte) error {
	var value time.Time
	if err := value.UnmarshalJSON(data); err != nil {
		return err
	}
	*i = NewInstant(value)
	return nil
}

// Scan implements sql.Scanner.
func (i *Instant) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan instant: source has type %T, expected time.Time", source)
	}
	*i = NewInstant(value)
	return nil
}

// Value implements driver.Valuer.
func (i Instant) Value() (driver.Value, error) {
	return i.Time, nil
}
