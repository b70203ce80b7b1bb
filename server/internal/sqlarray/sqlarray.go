// Package sqlarray passes a slice as one PostgreSQL array parameter. GORM would expand a bare slice into one parameter
// per element, which makes a new statement for each length.
package sqlarray

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

// Of returns elements as a one-dimensional array.
func Of[Element any](elements []Element) pgtype.Array[Element] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}}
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

// SelectByIDs runs query, which names a table, once for each distinct id, in one statement.
//
// This form is always an index lookup. For `id = ANY(...)` PostgreSQL can cache a sequential scan while a table is
// small, and then compares every row with every id until the table is analyzed.
func SelectByIDs(query *gorm.DB, ids []uuid.UUID) *gorm.DB {
	return query.Session(&gorm.Session{NewDB: true}).Raw(
		"SELECT found.* FROM (SELECT DISTINCT unnest(?::uuid[])) AS ids (requested_id), LATERAL (? LIMIT 1) AS found",
		OfIDs(ids), query.Where("id = requested_id"),
	)
}
