package model

import (
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
)

// Record is embedded in each synced entity. An entity's JSON encoding is its feed payload, as in records.yaml.
type Record struct {
	ID             uuid.UUID  `json:"id"`
	ClinicID       uuid.UUID  `json:"-"`
	Version        int        `json:"version"`
	LastMutationID *uuid.UUID `json:"lastMutationId"`
}

// GetRecord returns the fields that all synced entities share.
func (r Record) GetRecord() Record {
	return r
}

// CheckVersion returns version_conflict unless version and baseMutationID identify the current copy. The version
// alone would not do: after a rejected save, a device's next version can equal that of another user's save.
func (r Record) CheckVersion(version *int, baseMutationID *uuid.UUID) error {
	if version == nil {
		return Errorf(CodeVersionConflict, "record %s exists with version %d, and no version was sent", r.ID, r.Version)
	}
	if *version != r.Version || !AreEqual(baseMutationID, r.LastMutationID) {
		return Errorf(CodeVersionConflict, "record %s: base at version %d is stale, current version is %d",
			r.ID, *version, r.Version)
	}
	return nil
}

// AreEqual reports whether two optional values are both absent or both equal.
func AreEqual[Value comparable](first, second *Value) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}

// EnsureNonNil returns an empty slice for nil, which JSON would encode as null.
func EnsureNonNil[Element any](elements []Element) []Element {
	if elements == nil {
		return []Element{}
	}
	return elements
}

// CatalogItem is a device that a practice can order.
type CatalogItem struct {
	Record
	Category             payload.DeviceCategory          `json:"category"`
	Name                 string                          `json:"name"`
	BodyRegion           payload.BodyRegion              `json:"bodyRegion"`
	LeadTimeDays         int                             `json:"leadTimeDays"`
	MeasurementTemplate  []payload.MeasurementDefinition `json:"measurementTemplate"  gorm:"serializer:json"`
	OptionalMeasurements []payload.MeasurementDefinition `json:"optionalMeasurements" gorm:"serializer:json"`
	Options              []payload.OptionDefinition      `json:"options"              gorm:"serializer:json"`
	BillingCodes         []payload.CatalogBillingCode    `json:"billingCodes"         gorm:"serializer:json"`
	SortIndex            int                             `json:"sortIndex"`
	ArchivedAt           *api.Instant                    `json:"archivedAt"`
}

// Preset is a named set of option values for one device.
type Preset struct {
	Record
	CatalogItemID uuid.UUID            `json:"catalogItemId"`
	Name          string               `json:"name"`
	Options       payload.OptionValues `json:"options"       gorm:"serializer:json"`
}

// Fabricator is a practice's own workshop, or a lab that has no account.
type Fabricator struct {
	Record
	Name       string                 `json:"name"`
	Kind       payload.FabricatorKind `json:"kind"`
	Phone      string                 `json:"phone"`
	Email      string                 `json:"email"`
	ArchivedAt *api.Instant           `json:"archivedAt"`
}
