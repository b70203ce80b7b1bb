package records_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func TestOwnPatientIsReadableByID(t *testing.T) {
	f := createFixture(t)
	var actual object

	f.Practice.Send(t, http.MethodGet, "/patients/"+f.PatientID.String(), nil).RequireStatus(t, http.StatusOK).Decode(t, &actual)

	assert.Equal(t, f.Practice.GetRecord(t, f.PatientID), actual)
}

func TestAnotherClinicsRecordIsNotFoundByID(t *testing.T) {
	f := createFixture(t)
	other := recordtest.NewFixture(t, f.Server)
	patientPath, orderPath := "/patients/"+f.PatientID.String(), "/orders/"+f.SubmitOrder(t, nil).String()

	for _, device := range []*recordtest.Device{other.Practice, other.Lab, f.Lab} {
		device.Send(t, http.MethodGet, patientPath, nil).RequireError(t, http.StatusNotFound, model.CodeNotFound)
	}
	for _, device := range []*recordtest.Device{other.Practice, other.Lab} {
		device.Send(t, http.MethodGet, orderPath, nil).RequireError(t, http.StatusNotFound, model.CodeNotFound)
	}
}

func TestMutationOfAnotherClinicsRecordReturns404(t *testing.T) {
	f := createFixture(t)
	other := recordtest.NewFixture(t, f.Server)
	draftID := f.CreateDraft(t, nil)
	scheduledID, deliveryID := f.CreateScheduledOrder(t)
	mutations := []recordtest.Mutation{
		f.Practice.NewMutation(t, "savePatient", f.PatientID, recordtest.NewPatientInput()),
		f.Practice.NewMutation(t, "saveEvaluation", f.EvaluationID, other.NewEvaluationInput()),
		f.Practice.NewMutation(t, "saveCatalogItem", f.CatalogItemID, recordtest.NewCatalogItemInput()),
		f.Practice.NewMutation(t, "deleteOrder", draftID, nil),
		f.Practice.NewMutation(t, "submitOrder", draftID, nil),
		f.Practice.NewMutation(t, "cancelOrder", scheduledID, nil),
		f.Practice.NewMutation(t, "saveDelivery", deliveryID, recordtest.NewDeliveryInput(f.Server.Clock.Now().Add(time.Hour))),
		f.Practice.NewMutation(t, "recordAccess", draftID, object{"action": "print", "recordType": "order"}),
	}

	for _, mutation := range mutations {
		other.Practice.RequireRejected(t, mutation, http.StatusNotFound, model.CodeNotFound)
	}
}

func TestCreateWithAnotherClinicsRecordIDReturns404(t *testing.T) {
	f := createFixture(t)
	other := recordtest.NewFixture(t, f.Server)
	mutation := other.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	mutation.RecordID = f.PatientID

	other.Practice.RequireRejected(t, mutation, http.StatusNotFound, model.CodeNotFound)
}

func TestAnotherClinicsIDInAPayloadReturns404(t *testing.T) {
	f := createFixture(t)
	other := recordtest.NewFixture(t, f.Server)
	orderID := f.CreateDraft(t, nil)
	newOrder := func(overrides object) recordtest.Mutation {
		return other.Practice.NewCreate("saveOrder", other.NewOrderInput().With(overrides))
	}
	mutations := []recordtest.Mutation{
		newOrder(object{"patientId": f.PatientID}),
		newOrder(object{"evaluationId": f.EvaluationID}),
		newOrder(object{"catalogItemId": f.CatalogItemID}),
		newOrder(object{"labClinicId": f.Lab.ClinicID}),
		newOrder(object{"scanIds": []uuid.UUID{f.CreateUploadedScan(t)}}),
		newOrder(object{"sourceOrderId": orderID}),
		newOrder(object{"labClinicId": nil, "fabricatorId": createFabricator(t, f)}),
		other.Practice.NewCreate("saveEvaluation", other.NewEvaluationInput().With(object{"patientId": f.PatientID})),
		other.Practice.NewCreate("saveEvaluation", f.NewEvaluationInput().With(object{"patientId": other.PatientID})),
		other.Practice.NewCreate("saveScan", recordtest.NewScanInput(f.EvaluationID, []byte("v"))),
		other.Practice.NewCreate("savePreset", object{"catalogItemId": f.CatalogItemID, "name": "Usual", "options": object{}}),
		other.Practice.NewCreate("addComment", object{"orderId": orderID, "body": "Hello"}),
		other.Practice.NewCreate("addAttachment", recordtest.NewAttachmentInput(orderID, recordtest.NewPDF())),
	}

	for _, mutation := range mutations {
		other.Practice.RequireRejected(t, mutation, http.StatusNotFound, model.CodeNotFound)
	}
}

func TestAnotherClinicsMutationIDReturns404(t *testing.T) {
	f := createFixture(t)
	other := recordtest.NewFixture(t, f.Server)
	mutation := f.Practice.NewCreate("savePatient", recordtest.NewPatientInput())
	f.Practice.RequireApplied(t, mutation)

	other.Practice.RequireRejected(t, mutation, http.StatusNotFound, model.CodeNotFound)
}

func TestUnassignedLabCannotAdvanceAnOrder(t *testing.T) {
	f := createFixture(t)
	mutation := f.Lab.NewMutation(t, "advanceOrder", f.SubmitOrder(t, nil), nil)

	f.LinkNewLab(t).RequireRejected(t, mutation, http.StatusNotFound, model.CodeNotFound)
}

func TestLabCannotSaveAPatient(t *testing.T) {
	f := createFixture(t)

	f.Lab.RequireRejected(t, f.Lab.NewCreate("savePatient", recordtest.NewPatientInput()), 403, model.CodeForbidden)
}
