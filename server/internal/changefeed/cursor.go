package changefeed

import (
	"encoding/base64"
	"encoding/binary"

	"github.com/google/uuid"
)

// cursor is a position in one clinic's feed. Clients treat its encoding as opaque.
type cursor struct {
	ClinicID uuid.UUID
	Epoch    uuid.UUID
	Sequence int64
	// RemainingCount carries the row count from page to page, so that a long pull counts the feed once.
	RemainingCount int64
}

func encodeCursor(position cursor) string {
	// Append fails only for a type without a fixed size.
	data, _ := binary.Append(nil, binary.BigEndian, position)
	return base64.RawURLEncoding.EncodeToString(data)
}

func parseCursor(text string) (position cursor, isValid bool) {
	data, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return cursor{}, false
	}
	byteCount, err := binary.Decode(data, binary.BigEndian, &position)
	if err != nil || byteCount != len(data) || position.Sequence < 0 || position.RemainingCount < 0 {
		return cursor{}, false
	}
	return position, true
}
