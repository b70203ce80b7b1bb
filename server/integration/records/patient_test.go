package records_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

const day = 24 * time.Hour

func TestDeletedPatientStaysInTheFeedWithDeletedAt(t *testing.T) {
	f := createFixture(t)
	f.CreateDraft(t, nil)

	f.Practice.Apply(t, "deletePatient", f.PatientID, nil)

	assert.NotNil(t, f.Practice.GetRecord(t, f.PatientID)["deletedAt"])
}

func TestPatientWithASubmittedOrderCannotBeDeleted(t *testing.T) {
	f := createFixture(t)
	f.SubmitOrder(t, nil)

	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "deletePatient", f.PatientID, nil), 422, model.CodePatientHasOrders)
}

func TestDeleteSeesASubmissionEarlierInItsBatch(t *testing.T) {
	f := createFixture(t)
	submit := f.Practice.NewMutation(t, "submitOrder", f.CreateDraft(t, nil), nil)

	_, result := f.Practice.Push(t, submit, f.Practice.NewMutation(t, "deletePatient", f.PatientID, nil))

	require.NotNil(t, result.Rejection)
	assert.EqualValues(t, model.CodePatientHasOrders, result.Rejection.Code)
}

func TestDeletedPatientAcceptsNoFurtherWork(t *testing.T) {
	f := createFixture(t)
	mutations := []recordtest.Mutation{
		f.Practice.NewMutation(t, "savePatient", f.PatientID, recordtest.NewPatientInput()),
		f.Practice.NewMutation(t, "submitOrder", f.CreateDraft(t, nil), nil),
		f.Practice.NewCreate("saveEvaluation", f.NewEvaluationInput()),
		f.Practice.NewCreate("saveOrder", f.NewOrderInput()),
	}
	f.Practice.Apply(t, "deletePatient", f.PatientID, nil)

	for _, mutation := range mutations {
		f.Practice.RequireRejected(t, mutation, http.StatusNotFound, model.CodeNotFound)
	}
}

func TestRestoreClearsDeletedAt(t *testing.T) {
	f := createFixture(t)
	f.Practice.Apply(t, "deletePatient", f.PatientID, nil)

	f.Practice.Apply(t, "restorePatient", f.PatientID, nil)

	assert.Subset(t, f.Practice.GetRecord(t, f.PatientID), object{"deletedAt": nil, "version": 3.0, "dob": "2017-11-01"})
}

func TestPurgeRemovesThePatientWithAllDependentsAndFiles(t *testing.T) {
	f := createIsolatedFixture(t)
	scanID := f.CreateUploadedScan(t)
	orderID := f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})
	f.Lab.Create(t, "addComment", object{"orderId": orderID, "body": "Received"})
	f.CreateUploadedAttachment(t, orderID)
	f.Practice.Apply(t, "withdrawOrder", orderID, nil)
	f.Practice.Apply(t, "deletePatient", f.PatientID, nil)

	purgePatients(t, f, 30*day+time.Minute)

	for _, recordType := range []string{"patient", "evaluation", "scan", "order", "orderEvent", "comment", "attachment"} {
		assert.Empty(t, f.Practice.ListRecords(t, recordType), recordType)
		assert.Empty(t, f.Lab.ListRecords(t, recordType), recordType)
	}
	var rowCount int64
	require.NoError(t, f.Server.DB.Table("patients").Count(&rowCount).Error)
	assert.Zero(t, rowCount)
	assert.Empty(t, listStoredFiles(t, f))
}

func TestPurgeKeepsAPatientWithinTheRetentionPeriod(t *testing.T) {
	f := createIsolatedFixture(t)
	f.Practice.Apply(t, "deletePatient", f.PatientID, nil)

	purgePatients(t, f, 29*day)

	assert.NotNil(t, f.Practice.GetRecord(t, f.PatientID))
}

// purgePatients runs the purge job after elapsed, and signs the devices in again.
func purgePatients(t *testing.T, f *recordtest.Fixture, elapsed time.Duration) {
	t.Helper()
	f.Server.Clock.Advance(elapsed)
	f.Server.RunMaintenance(t, model.JobPatientPurge)
	f.Practice.Client, f.Lab.Client = f.Practice.SignIn(t), f.Lab.SignIn(t)
}
