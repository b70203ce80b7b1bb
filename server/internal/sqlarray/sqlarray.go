// Package sqlarray passes a slice as one PostgreSQL array parameter. GORM would expand a bare slice into one parameter
// per element, which makes a new statement for each length.
package sqlarray

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// Of returns elements as a one-dimensional array.
func Of[Element any](elements []Element) pgtype.Array[Element] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}} //nolint:gosec // Far below 2^31.
	return pgtype.Array[Element]{Elements: elements, Dims: dimensions, Valid: true}
}

// OfIDs returns ids as a uuid[] that pgx encodes in binary, without formatting each id as text.
func OfIDs(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	elements := make([]pgtype.UUID, len(ids))
	for index, id := range ids {
		elements[index] = pgtype.UUID{Bytes: id, Valid: true}
	}
	return Of(elements)
}
