// Package payload holds the types generated from mutations.yaml.
package payload

import (
	"database/sql/driver"
	"fmt"
	"time"
)

//go:generate go tool oapi-codegen -config codegen.yaml ../mutations.yaml

// Date is a calendar date as YYYY-MM-DD. It has no time zone, so it never shifts.
type Date string

// Scan implements sql.Scanner for a PostgreSQL date column.
func (date *Date) Scan(source any) error {
	value, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("scan date: source has type %T, expected time.Time", source)
	}
	*date = Date(value.Format(time.DateOnly))
	return nil
}

// Value implements driver.Valuer.
func (date Date) Value() (driver.Value, error) {
	return string(date), nil
}
