package mutation

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/api/payload"
	"trimline/server/internal/sqlarray"
)

// mutationResult is the permanent answer to one mutation id. Rejection is nil if the mutation was applied.
type mutationResult struct {
	ID        uuid.UUID
	ClinicID  uuid.UUID
	Rejection *payload.Rejection `gorm:"serializer:json"`
}

func loadResults(db *gorm.DB, batch []decodedMutation) (map[uuid.UUID]mutationResult, error) {
	ids := make([]uuid.UUID, len(batch))
	for index, item := range batch {
		ids[index] = item.ID
	}
	var rows []mutationResult
	if err := sqlarray.SelectByIDs(db.Model(&mutationResult{}), ids).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read results of %d mutations: %w", len(ids), err)
	}
	results := make(map[uuid.UUID]mutationResult, len(batch))
	for _, row := range rows {
		results[row.ID] = row
	}
	return results, nil
}

// storeResults fails if a concurrent request has stored one of the ids, which rolls back the duplicate's effects.
func storeResults(db *gorm.DB, clinicID uuid.UUID, results []mutationResult) error {
	if len(results) == 0 {
		return nil
	}
	ids := make([]uuid.UUID, len(results))
	rejections := make([]string, len(results))
	for index, result := range results {
		rejection, err := json.Marshal(result.Rejection)
		if err != nil {
			return fmt.Errorf("encode rejection of mutation %s: %w", result.ID, err)
		}
		ids[index], rejections[index] = result.ID, string(rejection)
	}
	err := db.Exec(`
		INSERT INTO mutation_results (id, clinic_id, rejection)
		SELECT id, ?, nullif(rejection, 'null')::json FROM unnest(?::uuid[], ?::text[]) AS results (id, rejection)`,
		clinicID, sqlarray.OfIDs(ids), sqlarray.Of(rejections),
	).Error
	if err != nil {
		return fmt.Errorf("store results of %d mutations: %w", len(results), err)
	}
	return nil
}
