package catalog

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"sync"

	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
)

//go:embed starter_catalog.json
var starterCatalog []byte

var getStarterItems = sync.OnceValues(func() (inputs []payload.CatalogItemInput, err error) {
	err = json.Unmarshal(starterCatalog, &inputs)
	return inputs, err
})

// SeedStarterItems gives a new practice its own copy of the starter devices.
func SeedStarterItems(tx *changefeed.Transaction, practiceID uuid.UUID) error {
	inputs, err := getStarterItems()
	if err != nil {
		return fmt.Errorf("decode starter catalog: %w", err)
	}
	items := make([]model.CatalogItem, len(inputs))
	for index, input := range inputs {
		items[index] = newItem(model.Record{ID: uuid.New(), ClinicID: practiceID, Version: 1}, input, index)
		tx.Put(practiceID, changefeed.TypeCatalogItem, items[index].ID, items[index])
	}
	if err := tx.DB.Create(&items).Error; err != nil {
		return fmt.Errorf("insert starter catalog of clinic %s: %w", practiceID, err)
	}
	return nil
}
