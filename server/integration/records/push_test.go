package records_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func TestCreateHasVersionOneAndNamesItsMutation(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())

	f.Practice.RequireApplied(t, mutation)

	assert.Subset(t, f.Practice.GetRecord(t, mutation.RecordID), object{
		"version": 1.0, "lastMutationId": mutation.ID.String(), "createdBy": f.Practice.MemberID.String(), "dob": "2017-11-01",
	})
}

func TestConsecutiveSavesChainInOneBatch(t *testing.T) {
	f := createFixture(t)
	create := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	update := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput().With(object{"notes": "Second"}))
	update.RecordID, update.Version, update.BaseMutationID = create.RecordID, 1, create.ID

	f.Practice.RequireApplied(t, create, update)

	assert.Subset(t, f.Practice.GetRecord(t, create.RecordID), object{"version": 2.0, "notes": "Second"})
}

func TestStaleVersionReturns409(t *testing.T) {
	f := createFixture(t)
	stale := f.Practice.NewMutation(t, "savePatient", f.PatientID, recordtest.NewPatientInput().With(object{"notes": "Stale"}))
	f.Practice.Apply(t, "savePatient", f.PatientID, recordtest.NewPatientInput().With(object{"notes": "Current"}))

	f.Practice.RequireRejected(t, stale, http.StatusConflict, model.CodeVersionConflict)

	assert.Equal(t, "Current", f.Practice.GetRecord(t, f.PatientID)["notes"])
}

func TestEqualVersionWithAnotherBaseMutationReturns409(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewMutation(t, "savePatient", f.PatientID, recordtest.NewPatientInput())
	mutation.BaseMutationID = uuid.New()

	f.Practice.RequireRejected(t, mutation, http.StatusConflict, model.CodeVersionConflict)
}

func TestCreateOfAnExistingIDReturns409(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	mutation.RecordID = f.PatientID

	f.Practice.RequireRejected(t, mutation, http.StatusConflict, model.CodeVersionConflict)
}

func TestOnlyOneOfConcurrentSavesOfOneVersionIsApplied(t *testing.T) {
	f := createFixture(t)
	mutations := make([]recordtest.Mutation, 8)
	for index := range mutations {
		mutations[index] = f.Practice.NewMutation(t, "savePatient", f.PatientID, recordtest.NewPatientInput())
	}

	statusCodes := pushConcurrently(t, f.Practice, mutations)

	assert.ElementsMatch(t, []int{200, 409, 409, 409, 409, 409, 409, 409}, statusCodes)
}

func TestBatchCommitsUpToItsFirstRejection(t *testing.T) {
	f := createFixture(t)
	before := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	rejected := f.Practice.NewCreate("deletePatient", nil)
	after := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())

	statusCode, result := f.Practice.Push(t, before, rejected, after)

	require.Equal(t, http.StatusNotFound, statusCode)
	assert.Equal(t, []uuid.UUID{before.ID}, result.AppliedIds)
	assert.Equal(t, rejected.ID, result.Rejection.MutationID)
	assert.NotNil(t, f.Practice.GetRecord(t, before.RecordID))
	assert.Nil(t, f.Practice.GetRecord(t, after.RecordID))
}

func TestOfflineWorkFromPatientToSubmissionAppliesInOneBatch(t *testing.T) {
	f := createFixture(t)
	patient := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	evaluation := f.Practice.NewCreate("saveEvaluation", f.NewEvaluationInput().With(object{"patientId": patient.RecordID}))
	order := f.Practice.NewCreate("saveOrder",
		f.NewOrderInput().With(object{"patientId": patient.RecordID, "evaluationId": evaluation.RecordID}))
	submit := f.Practice.NewCreate("submitOrder", nil)
	submit.RecordID, submit.Version, submit.BaseMutationID = order.RecordID, 1, order.ID
	submit.EvaluationVersion, submit.EvaluationBaseMutationID = 1, evaluation.ID

	f.Practice.RequireApplied(t, patient, evaluation, order, submit)

	assert.Equal(t, "submitted", f.Lab.GetRecord(t, order.RecordID)["status"])
}

func TestReplayedSubmissionMakesOneEvent(t *testing.T) {
	f := createFixture(t)
	submit := f.Practice.NewMutation(t, "submitOrder", f.CreateDraft(t, nil), nil)

	statusCodes := pushConcurrently(t, f.Practice, slices.Repeat([]recordtest.Mutation{submit}, 4))

	assert.Equal(t, []int{200, 200, 200, 200}, statusCodes)
	assert.Len(t, f.Practice.ListRecords(t, "orderEvent"), 1)
}

func TestRepeatedIDWithinABatchAppliesOnce(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewMutation(t, "savePatient", f.PatientID, recordtest.NewPatientInput())

	f.Practice.RequireApplied(t, mutation, mutation)

	assert.EqualValues(t, 2, f.Practice.GetRecord(t, f.PatientID)["version"])
}

func TestRejectedMutationKeepsItsAnswerAfterTheCauseIsGone(t *testing.T) {
	f := createFixture(t)
	patient := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	evaluation := f.Practice.NewCreate("saveEvaluation", f.NewEvaluationInput().With(object{"patientId": patient.RecordID}))
	_, expected := f.Practice.Push(t, evaluation)
	f.Practice.RequireApplied(t, patient)

	_, actual := f.Practice.Push(t, evaluation)

	require.NotNil(t, actual.Rejection)
	assert.Equal(t, expected, actual)
}

func TestInvalidPayloadReturnsACodePerField(t *testing.T) {
	f := createFixture(t)
	testCases := map[string]struct {
		overrides object
		expected  map[string]string
	}{
		"empty name":       {object{"lastName": ""}, map[string]string{"lastName": "required"}},
		"long text":        {object{"notes": strings.Repeat("n", 5001)}, map[string]string{"notes": "too_long"}},
		"impossible date":  {object{"dob": "2027-02-31"}, map[string]string{"dob": "invalid"}},
		"year zero":        {object{"dob": "0000-01-01"}, map[string]string{"dob": "invalid"}},
		"NUL character":    {object{"payer": "a\x00b"}, map[string]string{"payer": "invalid"}},
		"wrong type":       {object{"mrn": 42}, map[string]string{"mrn": "invalid"}},
		"server-set field": {object{"createdBy": uuid.New()}, map[string]string{"createdBy": "unknown"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			mutation := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput().With(testCase.overrides))

			actual := f.Practice.RequireRejected(t, mutation, http.StatusUnprocessableEntity, model.CodeInvalidRequest)

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestUnknownMutationTypeIsARejection(t *testing.T) {
	f := createFixture(t)

	fields := f.Practice.RequireRejected(t, f.Practice.NewCreate("setStatus", nil), 422, model.CodeInvalidRequest)

	assert.Equal(t, map[string]string{"type": "invalid"}, fields)
}

func TestDeeplyNestedPayloadIsARejection(t *testing.T) {
	f := createFixture(t)
	nested := object{}
	for range api.MaxNestingDepth {
		nested = object{"left": nested}
	}
	mutation := f.Practice.NewCreate("saveOrder", f.NewOrderInput().With(object{"options": nested}))

	f.Practice.RequireRejected(t, mutation, http.StatusUnprocessableEntity, model.CodeInvalidRequest)
}

func TestMutationWithoutAnIDFailsTheWholeRequest(t *testing.T) {
	f := createFixture(t)

	response := f.Practice.Send(t, http.MethodPost, "/sync", object{"mutations": []object{{"type": "savePatient"}}})

	response.RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidRequest)
}

func TestBatchAboveTheCountLimitReturns413(t *testing.T) {
	f := createFixture(t)

	response := f.Practice.Send(t, http.MethodPost, "/sync", object{"mutations": newPatientCreates(f, 1001)})

	response.RequireError(t, http.StatusRequestEntityTooLarge, model.CodeTooLarge)
}

func TestBatchAboveTheByteLimitReturns413(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewCreate("savePatient", object{"notes": strings.Repeat("n", 2<<20)})

	response := f.Practice.Send(t, http.MethodPost, "/sync", object{"mutations": []recordtest.Mutation{mutation}})

	response.RequireError(t, http.StatusRequestEntityTooLarge, model.CodeTooLarge)
}

func TestTextIsStoredAsTyped(t *testing.T) {
	f := createFixture(t)
	expected := "<b>\"O’Connor\"</b>\n=1+1 \\ ? % 🦶"

	patientID := f.Practice.Create(t, "savePatient", recordtest.NewPatientInput().With(object{"notes": expected}))
	f.Practice.Apply(t, "deletePatient", patientID, nil)

	assert.Equal(t, expected, f.Practice.GetRecord(t, patientID)["notes"])
}

func TestAppliedMutationIsAuditedOnce(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())

	f.Practice.RequireApplied(t, mutation)
	f.Practice.RequireApplied(t, mutation)

	assert.Equal(t, []string{"savePatient"}, listAuditActions(t, f, mutation.RecordID))
}

func TestRecordAccessWritesOnlyAnAuditEvent(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewMutation(t, "recordAccess", f.PatientID, object{"action": "print", "recordType": "patient"})

	f.Practice.RequireApplied(t, mutation)

	assert.Equal(t, []string{"savePatient", "print"}, listAuditActions(t, f, f.PatientID))
	assert.Empty(t, f.Practice.PullPage(t, f.Practice.Cursor).Changes)
}

func TestLabActionsOnAPracticesRecordsReachThePracticesLog(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	orderID := f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})

	f.Lab.Apply(t, "advanceOrder", orderID, nil)
	f.Lab.Apply(t, "recordAccess", orderID, object{"action": "print", "recordType": "order"})
	downloadScan(t, f.Lab, scanID).RequireStatus(t, http.StatusOK)

	assert.Equal(t, []string{"saveOrder", "submitOrder", "advanceOrder", "print"}, listAuditActions(t, f, orderID))
	assert.Equal(t, []string{"saveScan", "upload", "download"}, listAuditActions(t, f, scanID))
}

// listAuditActions reads the practice's log.
func listAuditActions(t *testing.T, f *recordtest.Fixture, recordID uuid.UUID) (actions []string) {
	t.Helper()
	query := f.Server.DB.Table("audit_events").Where("clinic_id = ? AND record_id = ?", f.Practice.ClinicID, recordID).Order("id")
	require.NoError(t, query.Pluck("action", &actions).Error)
	return actions
}

func newPatientCreates(f *recordtest.Fixture, count int) []recordtest.Mutation {
	mutations := make([]recordtest.Mutation, count)
	for index := range mutations {
		mutations[index] = f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	}
	return mutations
}

// pushConcurrently sends each mutation as its own request, and returns the status codes.
func pushConcurrently(t *testing.T, device *recordtest.Device, mutations []recordtest.Mutation) []int {
	statusCodes := make([]int, len(mutations))
	var group sync.WaitGroup
	for index, mutation := range mutations {
		group.Go(func() { statusCodes[index], _ = device.Push(t, mutation) })
	}
	group.Wait()
	return statusCodes
}
