// Package catalog holds the rules for what a practice chooses from when it orders: devices, presets and fabricators.
package catalog

import (
	"fmt"
	"slices"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// SaveItem creates or replaces a device. A new one is sorted last.
func SaveItem(store *recordstore.Store, mutation payload.Mutation, input payload.CatalogItemInput) error {
	current, isNew, err := store.CatalogItems.GetForSave(mutation)
	if err != nil {
		return err
	}
	if err := validateItem(input); err != nil {
		return err
	}
	sortIndex := current.SortIndex
	if isNew {
		// Devices are archived and never deleted, so their count is an unused index.
		items, err := store.CatalogItems.List("clinic_id = ?", store.Actor.ClinicID)
		if err != nil {
			return err
		}
		sortIndex = len(items)
	}
	item := newItem(store.NewRevision(mutation), input, sortIndex)
	item.ArchivedAt = getArchivedAt(store, input.IsArchived, current.ArchivedAt)
	store.CatalogItems.Put(item)
	return nil
}

// SavePreset creates or replaces a preset.
func SavePreset(store *recordstore.Store, mutation payload.Mutation, input payload.PresetInput) error {
	if _, _, err := store.Presets.GetForSave(mutation); err != nil {
		return err
	}
	if _, err := store.CatalogItems.Get(input.CatalogItemID); err != nil {
		return err
	}
	store.Presets.Put(model.Preset{
		Record: store.NewRevision(mutation), CatalogItemID: input.CatalogItemID, Name: input.Name, Options: input.Options,
	})
	return nil
}

// DeletePreset removes a preset.
func DeletePreset(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	preset, err := store.Presets.GetCurrent(mutation)
	if err != nil {
		return err
	}
	store.Presets.Delete(preset)
	return nil
}

// SaveFabricator creates or replaces a fabricator.
func SaveFabricator(store *recordstore.Store, mutation payload.Mutation, input payload.FabricatorInput) error {
	current, _, err := store.Fabricators.GetForSave(mutation)
	if err != nil {
		return err
	}
	store.Fabricators.Put(model.Fabricator{
		Record: store.NewRevision(mutation), Name: input.Name, Kind: input.Kind, Phone: input.Phone, Email: input.Email,
		ArchivedAt: getArchivedAt(store, input.IsArchived, current.ArchivedAt),
	})
	return nil
}

func getArchivedAt(store *recordstore.Store, isArchived bool, currentArchivedAt *api.Instant) *api.Instant {
	switch {
	case !isArchived:
		return nil
	case currentArchivedAt != nil:
		return currentArchivedAt
	default:
		return &store.Now
	}
}

func newItem(record model.Record, input payload.CatalogItemInput, sortIndex int) model.CatalogItem {
	options := slices.Clone(input.Options)
	for index := range options {
		options[index].Choices = model.EnsureNonNil(options[index].Choices)
	}
	return model.CatalogItem{
		Record:               record,
		Category:             input.Category,
		Name:                 input.Name,
		BodyRegion:           input.BodyRegion,
		LeadTimeDays:         input.LeadTimeDays,
		MeasurementTemplate:  input.MeasurementTemplate,
		OptionalMeasurements: input.OptionalMeasurements,
		Options:              options,
		BillingCodes:         input.BillingCodes,
		SortIndex:            sortIndex,
	}
}

// validateItem checks what the schema cannot: unique keys, ordered ranges, and defaults that their options allow.
func validateItem(input payload.CatalogItemInput) error {
	measurementKeys := map[string]bool{}
	if err := validateMeasurements("measurementTemplate", input.MeasurementTemplate, measurementKeys); err != nil {
		return err
	}
	if err := validateMeasurements("optionalMeasurements", input.OptionalMeasurements, measurementKeys); err != nil {
		return err
	}
	optionKeys := map[string]bool{}
	for index, option := range input.Options {
		path := fmt.Sprintf("options.%d.", index)
		if optionKeys[option.Key] {
			return model.NewFieldError(path+"key", model.FieldTaken)
		}
		optionKeys[option.Key] = true
		if option.Min != nil && option.Max != nil && *option.Min > *option.Max {
			return model.NewFieldError(path+"max", model.FieldOutOfRange)
		}
		if _, code := model.FormatOptionValue(option, option.DefaultValue); code != "" {
			return model.NewFieldError(path+"defaultValue", code)
		}
	}
	return nil
}

func validateMeasurements(path string, definitions []payload.MeasurementDefinition, usedKeys map[string]bool) error {
	for index, definition := range definitions {
		if usedKeys[definition.Key] {
			return model.NewFieldError(fmt.Sprintf("%s.%d.key", path, index), model.FieldTaken)
		}
		usedKeys[definition.Key] = true
		if definition.MinMm > definition.MaxMm {
			return model.NewFieldError(fmt.Sprintf("%s.%d.maxMm", path, index), model.FieldOutOfRange)
		}
	}
	return nil
}
