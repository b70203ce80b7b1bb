package order

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"time"
	"unicode"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

const maxMeasurementMm = 2000

// createSnapshot checks the submit requirements that concern the specs, and copies the specs.
func createSnapshot(store *recordstore.Store, order model.Order, evaluation model.Evaluation) (*model.OrderSnapshot, error) {
	patient, err := store.GetActivePatient(order.PatientID)
	if err != nil {
		return nil, err
	}
	if order.CatalogItemID == nil {
		return nil, model.NewFieldError("catalogItemId", model.FieldRequired)
	}
	item, err := store.CatalogItems.Get(*order.CatalogItemID)
	if err != nil {
		return nil, err
	}
	snapshot := &model.OrderSnapshot{
		DeviceName: item.Name, Category: item.Category, BodyRegion: item.BodyRegion,
		Diagnoses: evaluation.Diagnoses, Level: evaluation.Level, ActivityLevel: evaluation.ActivityLevel,
		ScanIDs: order.ScanIDs, LabInstructions: order.LabInstructions, ClinicianName: store.Actor.Name,
	}
	if snapshot.LabName, err = getFabricatorName(store, order); err != nil {
		return nil, err
	}
	if snapshot.Side, err = resolveSide(item.BodyRegion, order.Side, *evaluation.Side); err != nil {
		return nil, err
	}
	if snapshot.Measurements, err = collectMeasurements(item, evaluation.Measurements, snapshot.Side); err != nil {
		return nil, err
	}
	if snapshot.Options, err = collectOptions(item.Options, order.Options, snapshot.Side); err != nil {
		return nil, err
	}
	localTime, err := store.GetLocalTime()
	if err != nil {
		return nil, err
	}
	if snapshot.Patient, err = summarizePatient(patient, evaluation.WeightKg, localTime); err != nil {
		return nil, err
	}
	return snapshot, nil
}

// resolveSide returns the side to fabricate. It must be the evaluated side, or one side of a bilateral evaluation.
func resolveSide(region payload.BodyRegion, orderSide, evaluationSide payload.Side) (payload.Side, error) {
	if region == payload.BodyRegionTorso || region == payload.BodyRegionHead {
		return payload.SideNa, nil
	}
	if orderSide == evaluationSide || (evaluationSide == payload.SideBilateral && orderSide != payload.SideNa) {
		return orderSide, nil
	}
	return "", model.NewFieldError("side", model.FieldInvalid)
}

func getLimbSides(side payload.Side) []payload.LimbSide {
	if side == payload.SideBilateral {
		return []payload.LimbSide{payload.LimbSideLeft, payload.LimbSideRight}
	}
	return []payload.LimbSide{payload.LimbSide(side)}
}

// collectMeasurements returns the device's measurements for each ordered side. Its error names every template
// measurement that is missing, and every value that is not above 0 and at most maxMeasurementMm.
func collectMeasurements(
	item model.CatalogItem, measurements []payload.Measurement, side payload.Side,
) ([]model.SnapshotMeasurement, error) {
	collected := []model.SnapshotMeasurement{}
	fields := map[string]model.FieldCode{}
	for definitionIndex, definition := range slices.Concat(item.MeasurementTemplate, item.OptionalMeasurements) {
		for _, limbSide := range getLimbSides(side) {
			path := fmt.Sprintf("measurements.%s.%s", definition.Key, limbSide)
			index := slices.IndexFunc(measurements, func(measurement payload.Measurement) bool {
				return measurement.Key == definition.Key && measurement.Side == limbSide
			})
			if index < 0 {
				if definitionIndex < len(item.MeasurementTemplate) {
					fields[path] = model.FieldRequired
				}
				continue
			}
			valueMm := convertToMillimeters(measurements[index])
			if valueMm <= 0 || valueMm > maxMeasurementMm {
				fields[path] = model.FieldOutOfRange
			}
			collected = append(collected, model.SnapshotMeasurement{
				Key: definition.Key, Label: definition.Label, Kind: definition.Kind,
				Side: limbSide, ValueMm: valueMm, Source: measurements[index].Source,
			})
		}
	}
	if len(fields) > 0 {
		missingError := model.Errorf(model.CodeMeasurementsMissing, "%d measurements are missing or out of range", len(fields))
		missingError.Fields = fields
		return nil, missingError
	}
	return collected, nil
}

// convertToMillimeters rounds a converted value to a micrometer, which removes the error of binary multiplication.
func convertToMillimeters(measurement payload.Measurement) float64 {
	if measurement.Unit == payload.MeasurementUnitCm {
		return math.Round(measurement.Value*10_000) / 1000
	}
	return measurement.Value
}

// collectOptions returns the text of each option that has a value. An option that values lacks takes its default.
func collectOptions(
	definitions []payload.OptionDefinition, values payload.OptionValues, side payload.Side,
) ([]model.SnapshotOption, error) {
	collected := []model.SnapshotOption{}
	for _, definition := range definitions {
		value, isSet := values[definition.Key]
		if !isSet {
			value = definition.DefaultValue
		}
		for _, sideValue := range splitOptionValue(value, side) {
			text, code := model.FormatOptionValue(definition, sideValue.value)
			if code != "" {
				return nil, model.NewFieldError("options."+definition.Key, code)
			}
			if text != "" {
				collected = append(collected,
					model.SnapshotOption{Key: definition.Key, Label: definition.Label, Side: sideValue.side, Text: text})
			}
		}
	}
	return collected, nil
}

type sideValue struct {
	side  *payload.LimbSide
	value payload.OptionValue
}

// splitOptionValue returns both halves of a {left, right} value for a bilateral order, and otherwise the one value.
func splitOptionValue(value payload.OptionValue, side payload.Side) []sideValue {
	valuesBySide, isPerSide := value.(map[string]any)
	switch {
	case !isPerSide || side == payload.SideNa:
		return []sideValue{{value: value}}
	case side == payload.SideBilateral:
		return []sideValue{
			{new(payload.LimbSideLeft), valuesBySide["left"]}, {new(payload.LimbSideRight), valuesBySide["right"]},
		}
	default:
		return []sideValue{{value: valuesBySide[string(side)]}}
	}
}

func summarizePatient(patient model.Patient, weightKg *float64, today time.Time) (model.SnapshotPatient, error) {
	birthDate, err := time.Parse(time.DateOnly, string(patient.DOB))
	if err != nil {
		// The parse error would quote the date of birth.
		return model.SnapshotPatient{}, fmt.Errorf("patient %s has a malformed dob", patient.ID)
	}
	ageMonths := (today.Year()-birthDate.Year())*12 + int(today.Month()-birthDate.Month())
	if today.Day() < birthDate.Day() {
		ageMonths--
	}
	ageMonths = max(ageMonths, 0)
	return model.SnapshotPatient{
		Initials: getInitial(patient.FirstName) + getInitial(patient.LastName),
		AgeYears: ageMonths / 12, AgeMonths: ageMonths,
		Sex: patient.Sex, WeightKg: weightKg, MaterialAllergies: patient.MaterialAllergies,
	}, nil
}

func getInitial(name string) string {
	for _, character := range strings.TrimSpace(name) {
		return string(unicode.ToUpper(character))
	}
	return ""
}
