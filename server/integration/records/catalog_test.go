package records_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func TestOnlyAnAdminSavesADevice(t *testing.T) {
	f := createFixture(t)
	clinician := f.AddMember(t, model.RoleClinician)

	clinician.RequireRejected(t, clinician.NewCreate("saveCatalogItem", recordtest.NewCatalogItemInput()), 403, model.CodeForbidden)
}

func TestNewDeviceIsSortedAfterTheStarterDevices(t *testing.T) {
	f := createFixture(t)

	assert.EqualValues(t, 13, f.Practice.GetRecord(t, f.CatalogItemID)["sortIndex"])
}

func TestArchivingADeviceSetsArchivedAt(t *testing.T) {
	f := createFixture(t)

	f.Practice.Apply(t, "saveCatalogItem", f.CatalogItemID, recordtest.NewCatalogItemInput().With(object{"isArchived": true}))

	assert.NotNil(t, f.Practice.GetRecord(t, f.CatalogItemID)["archivedAt"])
}

func TestEachStarterDeviceCanBeSavedUnchanged(t *testing.T) {
	f := createFixture(t)
	for _, item := range f.Practice.ListRecords(t, "catalogItem") {
		input := maps.Clone(item)
		for _, serverField := range []string{"id", "version", "lastMutationId", "sortIndex", "archivedAt"} {
			delete(input, serverField)
		}

		f.Practice.Apply(t, "saveCatalogItem", uuid.MustParse(item["id"].(string)), input)
	}
}

func TestInconsistentDeviceIsRejected(t *testing.T) {
	f := createFixture(t)
	definition := object{"key": "heelWidth", "label": "Heel", "kind": "width", "minMm": 25, "maxMm": 100}
	option := object{"key": "lift", "label": "Lift", "type": "number", "min": 0, "max": 12}
	inputsByField := map[string]object{
		"optionalMeasurements.0.key":   {"optionalMeasurements": []object{definition.With(object{"key": "footLength"})}},
		"optionalMeasurements.0.maxMm": {"optionalMeasurements": []object{definition.With(object{"maxMm": 10})}},
		"options.1.key":                {"options": []object{option, option}},
		"options.0.defaultValue":       {"options": []object{option.With(object{"defaultValue": 13})}},
	}
	for field, overrides := range inputsByField {
		t.Run(field, func(t *testing.T) {
			mutation := f.Practice.NewCreate("saveCatalogItem", recordtest.NewCatalogItemInput().With(overrides))

			assert.Contains(t, f.Practice.RequireRejected(t, mutation, 422, model.CodeInvalidRequest), field)
		})
	}
}

func TestPresetCanBeSavedAndDeleted(t *testing.T) {
	f := createFixture(t)
	options := map[string]any{"material": "carbon"}
	presetID := f.Practice.Create(t, "savePreset", object{"catalogItemId": f.CatalogItemID, "name": "Sport", "options": options})
	require.Equal(t, options, f.Practice.GetRecord(t, presetID)["options"])

	f.Practice.Apply(t, "deletePreset", presetID, nil)

	assert.Nil(t, f.Practice.GetRecord(t, presetID))
}

func createFabricator(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	t.Helper()
	return f.Practice.Create(t, "saveFabricator", object{"name": "Back room", "kind": "workshop"})
}
