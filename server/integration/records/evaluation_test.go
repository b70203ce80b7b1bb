package records_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func TestReopenedEvaluationLosesItsCompletionTime(t *testing.T) {
	f := createFixture(t)
	require.NotNil(t, f.Practice.GetRecord(t, f.EvaluationID)["completedAt"])

	f.Practice.Apply(t, "saveEvaluation", f.EvaluationID, f.NewEvaluationInput().With(object{"status": "draft"}))

	assert.Nil(t, f.Practice.GetRecord(t, f.EvaluationID)["completedAt"])
}

func TestInconsistentEvaluationIsRejected(t *testing.T) {
	f := createFixture(t)
	footLength := recordtest.NewMeasurement("footLength", "left", 205)
	inputsByField := map[string]object{
		"side":               {"side": nil},
		"catalogItemIds":     {"catalogItemIds": []uuid.UUID{}},
		"measurements.1.key": {"measurements": []object{footLength, footLength}},
		"patientId":          {"patientId": f.Practice.Create(t, "savePatient", recordtest.NewPatientInput())},
	}
	for field, overrides := range inputsByField {
		t.Run(field, func(t *testing.T) {
			mutation := f.Practice.NewMutation(t, "saveEvaluation", f.EvaluationID, f.NewEvaluationInput().With(overrides))

			assert.Contains(t, f.Practice.RequireRejected(t, mutation, 422, model.CodeInvalidRequest), field)
		})
	}
}

func TestDeletingADraftEvaluationDeletesItsScans(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	f.Practice.Apply(t, "saveEvaluation", f.EvaluationID, f.NewEvaluationInput().With(object{"status": "draft"}))

	f.Practice.Apply(t, "deleteEvaluation", f.EvaluationID, nil)

	assert.Nil(t, f.Practice.GetRecord(t, f.EvaluationID))
	assert.Nil(t, f.Practice.GetRecord(t, scanID))
}

func TestEvaluationWithAnOrderCannotBeDeleted(t *testing.T) {
	f := createFixture(t)
	f.CreateDraft(t, nil)
	f.Practice.Apply(t, "saveEvaluation", f.EvaluationID, f.NewEvaluationInput().With(object{"status": "draft"}))

	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "deleteEvaluation", f.EvaluationID, nil), 409, model.CodeStatusConflict)
}
