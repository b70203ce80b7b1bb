package records_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func rejectSubmission(t *testing.T, f *recordtest.Fixture, orderID uuid.UUID, expectedCode model.ErrorCode) map[string]string {
	t.Helper()
	mutation := f.Practice.NewMutation(t, "submitOrder", orderID, nil)
	return f.Practice.RequireRejected(t, mutation, http.StatusUnprocessableEntity, expectedCode)
}

func updateEvaluation(t *testing.T, f *recordtest.Fixture, overrides object) {
	t.Helper()
	f.Practice.Apply(t, "saveEvaluation", f.EvaluationID, f.NewEvaluationInput().With(overrides))
}

func TestSubmissionSetsTheStatusAndWritesItsEvent(t *testing.T) {
	f := createFixture(t)
	submit := f.Practice.NewMutation(t, "submitOrder", f.CreateDraft(t, nil), nil)

	f.Practice.RequireApplied(t, submit)

	assert.Subset(t, f.Practice.GetRecord(t, submit.RecordID),
		object{"status": "submitted", "submissionId": submit.ID.String(), "version": 1.0})
	assert.Subset(t, f.Practice.GetRecord(t, submit.ID),
		object{"fromStatus": "draft", "toStatus": "submitted", "actorId": f.Practice.MemberID.String()})
}

func TestSubmissionRequiresEachPartOfTheSpecs(t *testing.T) {
	f := createFixture(t)
	inputsByField := map[string]object{
		"catalogItemId":     {"catalogItemId": nil},
		"labClinicId":       {"labClinicId": nil},
		"side":              {"side": "right"},
		"options.material":  {"options": object{"material": "wood"}},
		"options.alignment": {"options": object{"alignment": 21}},
	}
	for field, overrides := range inputsByField {
		t.Run(field, func(t *testing.T) {
			assert.Contains(t, rejectSubmission(t, f, f.CreateDraft(t, overrides), model.CodeInvalidRequest), field)
		})
	}
}

func TestSubmissionRequiresACompleteEvaluation(t *testing.T) {
	f := createFixture(t)
	updateEvaluation(t, f, object{"status": "draft"})

	rejectSubmission(t, f, f.CreateDraft(t, nil), model.CodeEvaluationIncomplete)
}

func TestSubmissionWithAStaleEvaluationReturns409(t *testing.T) {
	f := createFixture(t)
	submit := f.Practice.NewMutation(t, "submitOrder", f.CreateDraft(t, nil), nil)
	updateEvaluation(t, f, object{"notes": "Measured again"})

	f.Practice.RequireRejected(t, submit, http.StatusConflict, model.CodeVersionConflict)
}

func TestBilateralSubmissionNamesEachMissingOrOutOfRangeMeasurement(t *testing.T) {
	f := createFixture(t)
	updateEvaluation(t, f, object{"side": "bilateral", "measurements": []object{
		recordtest.NewMeasurement("calfCircumference", "right", 2000),
		recordtest.NewMeasurement("footLength", "left", 0),
		recordtest.NewMeasurement("footLength", "right", 200.1).With(object{"unit": "cm"}),
	}})

	actual := rejectSubmission(t, f, f.CreateDraft(t, object{"side": "bilateral"}), model.CodeMeasurementsMissing)

	assert.Equal(t, map[string]string{
		"measurements.calfCircumference.left": "required",
		"measurements.footLength.left":        "out_of_range",
		"measurements.footLength.right":       "out_of_range",
	}, actual)
}

func TestTorsoDeviceUsesMeasurementsWithoutASide(t *testing.T) {
	f := createFixture(t)
	f.Practice.Apply(t, "saveCatalogItem", f.CatalogItemID, recordtest.NewCatalogItemInput().With(object{"bodyRegion": "torso"}))

	actual := rejectSubmission(t, f, f.CreateDraft(t, nil), model.CodeMeasurementsMissing)

	assert.Contains(t, actual, "measurements.footLength.na")
}

func TestSubmissionToAnUnlinkedLabIsRejected(t *testing.T) {
	f := createFixture(t)
	orderID := f.CreateDraft(t, nil)
	unlinkLab(t, f)

	rejectSubmission(t, f, orderID, model.CodeLabNotLinked)
}

func TestSubmissionWaitsForAPendingScan(t *testing.T) {
	f := createFixture(t)
	scanID := f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, []byte("v")))

	rejectSubmission(t, f, f.CreateDraft(t, object{"scanIds": []uuid.UUID{scanID}}), model.CodeScanPending)
}

func TestSubmissionWaitsForAPendingAttachment(t *testing.T) {
	f := createFixture(t)
	orderID := f.CreateDraft(t, nil)
	f.Practice.Create(t, "addAttachment", recordtest.NewAttachmentInput(orderID, recordtest.NewPDF()))

	rejectSubmission(t, f, orderID, model.CodeScanPending)
}

func TestSubmissionDropsAScanThatWasDeleted(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	orderID := f.CreateDraft(t, object{"scanIds": []uuid.UUID{scanID}})
	f.Practice.Apply(t, "deleteScan", scanID, nil)

	f.Practice.Apply(t, "submitOrder", orderID, nil)

	assert.Empty(t, f.Lab.GetRecord(t, orderID)["scanIds"])
}

func TestReorderOfOldMeasurementsNeedsConfirmation(t *testing.T) {
	f := createFixture(t)
	reorder := object{"sourceOrderId": f.SubmitOrder(t, nil), "sourceKind": "reorder"}
	backdateEvaluation(t, f, 91)

	fields := rejectSubmission(t, f, f.CreateDraft(t, reorder), model.CodeInvalidRequest)

	assert.Contains(t, fields, "areMeasurementsConfirmed")
	f.SubmitOrder(t, reorder.With(object{"areMeasurementsConfirmed": true}))
}

func TestReorderSubmittedOfflineOnDay89NeedsNoConfirmation(t *testing.T) {
	f := createFixture(t)
	orderID := f.CreateDraft(t, object{"sourceOrderId": f.SubmitOrder(t, nil), "sourceKind": "reorder"})
	backdateEvaluation(t, f, 91)
	submit := f.Practice.NewMutation(t, "submitOrder", orderID, nil)
	submit.CreatedAt = submit.CreatedAt.Add(-2 * day)

	f.Practice.RequireApplied(t, submit)
}

func backdateEvaluation(t *testing.T, f *recordtest.Fixture, dayCount int) {
	t.Helper()
	const query = "UPDATE evaluations SET completed_at = completed_at - make_interval(days => ?) WHERE id = ?"
	require.NoError(t, f.Server.DB.Exec(query, dayCount, f.EvaluationID).Error)
}

func TestSnapshotHoldsBothSidesInMillimeters(t *testing.T) {
	f := createFixture(t)
	updateEvaluation(t, f, object{"side": "bilateral", "measurements": []object{
		recordtest.NewMeasurement("calfCircumference", "left", 310),
		recordtest.NewMeasurement("calfCircumference", "right", 33.5).With(object{"unit": "cm"}),
		recordtest.NewMeasurement("footLength", "left", 20.3).With(object{"unit": "cm"}),
		recordtest.NewMeasurement("footLength", "right", 205),
		recordtest.NewMeasurement("archHeight", "right", 18),
		recordtest.NewMeasurement("ofAnotherDevice", "right", 99),
	}})

	snapshot := getSnapshot(f.Lab.GetRecord(t, f.SubmitOrder(t, object{"side": "bilateral"})))

	assert.JSONEq(t, `[
		{"key": "calfCircumference", "label": "Calf", "kind": "circumference", "side": "left", "valueMm": 310, "source": "manual"},
		{"key": "calfCircumference", "label": "Calf", "kind": "circumference", "side": "right", "valueMm": 335, "source": "manual"},
		{"key": "footLength", "label": "Foot length", "kind": "length", "side": "left", "valueMm": 203, "source": "manual"},
		{"key": "footLength", "label": "Foot length", "kind": "length", "side": "right", "valueMm": 205, "source": "manual"},
		{"key": "archHeight", "label": "Arch height", "kind": "length", "side": "right", "valueMm": 18, "source": "manual"}
	]`, encodeJSON(t, snapshot["measurements"]))
}

func TestSnapshotHoldsOptionsAsTextWithDefaults(t *testing.T) {
	f := createFixture(t)
	updateEvaluation(t, f, object{"side": "bilateral", "measurements": []object{
		recordtest.NewMeasurement("calfCircumference", "left", 310), recordtest.NewMeasurement("footLength", "left", 205),
		recordtest.NewMeasurement("calfCircumference", "right", 335), recordtest.NewMeasurement("footLength", "right", 205),
	}})
	options := object{"alignment": object{"left": 0, "right": -2.5}, "hasPads": false}

	snapshot := getSnapshot(f.Lab.GetRecord(t, f.SubmitOrder(t, object{"side": "bilateral", "options": options})))

	assert.JSONEq(t, `[
		{"key": "material", "label": "Material", "side": null, "text": "Copolymer"},
		{"key": "alignment", "label": "Alignment", "side": "left", "text": "0°"},
		{"key": "alignment", "label": "Alignment", "side": "right", "text": "-2.5°"},
		{"key": "hasPads", "label": "Pads", "side": null, "text": "No"}
	]`, encodeJSON(t, snapshot["options"]))
}

func TestSnapshotIgnoresLaterEdits(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	expected := getSnapshot(f.Lab.GetRecord(t, orderID))

	updateEvaluation(t, f, object{"measurements": []object{}})
	f.Practice.Apply(t, "savePatient", f.PatientID, recordtest.NewPatientInput().With(object{"lastName": "Ruiz"}))
	f.Practice.Apply(t, "saveCatalogItem", f.CatalogItemID, recordtest.NewCatalogItemInput().With(object{"name": "Renamed"}))
	f.Lab.Apply(t, "advanceOrder", orderID, nil)

	assert.Equal(t, expected, getSnapshot(f.Lab.GetRecord(t, orderID)))
}

func unlinkLab(t *testing.T, f *recordtest.Fixture) {
	t.Helper()
	linkID := f.Practice.ListRecords(t, "labLink")[0]["id"].(string)
	f.Practice.Send(t, http.MethodDelete, "/lab-links/"+linkID, nil).RequireStatus(t, http.StatusNoContent)
}
