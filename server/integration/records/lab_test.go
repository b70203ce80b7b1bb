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

func TestLabReceivesNothingOfADraft(t *testing.T) {
	f := createFixture(t)
	f.Lab.Pull(t)

	orderID := f.CreateDraft(t, object{"scanIds": []uuid.UUID{f.CreateUploadedScan(t)}})
	f.CreateUploadedAttachment(t, orderID)
	f.Practice.Create(t, "addComment", object{"orderId": orderID, "body": "Check the payer"})

	assert.Empty(t, f.Lab.PullPage(t, f.Lab.Cursor).Changes)
}

func TestLabReceivesTheOrderWithItsScansAttachmentsAndPractice(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	orderID := f.CreateDraft(t, object{"scanIds": []uuid.UUID{scanID}})
	attachmentID := f.CreateUploadedAttachment(t, orderID)

	f.Practice.Apply(t, "submitOrder", orderID, nil)

	order := f.Lab.GetRecord(t, orderID)
	assert.Subset(t, order["practice"], object{"name": f.Practice.GetRecord(t, f.Practice.ClinicID)["name"]})
	assert.Subset(t, getSnapshot(order)["patient"], object{"initials": "MA", "weightKg": 27.5, "materialAllergies": "Latex"})
	assert.NotEmpty(t, f.Lab.GetRecord(t, scanID)["landmarks"])
	assert.NotNil(t, f.Lab.GetRecord(t, attachmentID))
}

func TestLabFeedHoldsNoPatientEvaluationBillingOrDeliveryData(t *testing.T) {
	f := createFixture(t)
	const marker = "qxmarker"
	f.Practice.Apply(t, "savePatient", f.PatientID, recordtest.NewPatientInput().With(object{
		"firstName": marker, "lastName": marker, "mrn": marker, "phone": marker, "email": marker + "@example.com",
		"address": marker, "payer": marker, "notes": marker,
	}))
	updateEvaluation(t, f, object{"notes": marker})
	orderID := f.CreateDraft(t, object{
		"scanIds":      []uuid.UUID{f.CreateUploadedScan(t)},
		"billingCodes": []object{{"code": marker, "description": marker, "quantity": 1, "side": "left"}},
	})
	f.Practice.Create(t, "addComment", object{"orderId": orderID, "body": marker})
	f.Practice.Apply(t, "submitOrder", orderID, nil)
	f.Lab.Apply(t, "advanceOrder", orderID, nil)
	f.Lab.Apply(t, "advanceOrder", orderID, nil)
	deliveryID := uuid.New()
	f.Practice.Apply(t, "scheduleDelivery", orderID, recordtest.NewDeliveryInput(f.Server.Clock.Now().Add(day)).
		With(object{"deliveryId": deliveryID, "address": marker, "recipient": marker, "note": marker}))
	f.Practice.Apply(t, "failDelivery", orderID, object{"deliveryId": deliveryID, "failReason": marker})
	f.Practice.Apply(t, "deliverOrder", orderID, object{"deliveryId": uuid.New(), "recipient": marker, "fittingNote": marker})

	labFeed := encodeJSON(t, f.Lab.PullPage(t, ""))

	require.Contains(t, labFeed, "delivered")
	for _, forbidden := range []string{marker, "2017-11-01", f.PatientID.String(), f.EvaluationID.String(), deliveryID.String()} {
		assert.NotContains(t, labFeed, forbidden)
	}
}

func TestLabReceivesTheReasonForARemake(t *testing.T) {
	f := createFixture(t)
	remake := object{"sourceOrderId": f.SubmitOrder(t, nil), "sourceKind": "remake", "remakeReason": "Cracked at the ankle"}

	orderID := f.SubmitOrder(t, remake)

	assert.Subset(t, f.Lab.GetRecord(t, orderID), remake.With(object{"sourceOrderId": nil}))
}

func TestCommentsReachBothClinicsWithTheirAuthors(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)

	f.Lab.Create(t, "addComment", object{"orderId": orderID, "body": "Which strap?"})
	f.Practice.Create(t, "addComment", object{"orderId": orderID, "body": "Calf only"})

	for _, device := range []*recordtest.Device{f.Practice, f.Lab} {
		assert.ElementsMatch(t, []any{"lab", "practice"}, collectField(device.ListRecords(t, "comment"), "authorClinicKind"))
	}
}

func TestWithdrawalReturnsTheOrderToDraftWithAnEvent(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)

	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	assert.Subset(t, f.Practice.GetRecord(t, orderID), object{"status": "draft", "snapshot": nil, "submissionId": nil})
	assert.ElementsMatch(t, []any{"submitted", "draft"}, collectField(f.Practice.ListRecords(t, "orderEvent"), "toStatus"))
}

func TestWithdrawalRemovesEverythingFromTheLab(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, object{"scanIds": []uuid.UUID{f.CreateUploadedScan(t)}})
	f.CreateUploadedAttachment(t, orderID)
	f.Practice.Apply(t, "addOrderScan", orderID, object{"scanId": f.CreateUploadedScan(t)})
	f.Lab.Create(t, "addComment", object{"orderId": orderID, "body": "Received"})
	require.Len(t, f.Lab.ListRecords(t, "scan"), 2)

	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	for _, recordType := range []string{"order", "orderEvent", "comment", "scan", "attachment"} {
		assert.Empty(t, f.Lab.ListRecords(t, recordType), recordType)
	}
}

func TestLabCannotReadAnOrderByIDAfterWithdrawal(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	f.Lab.Send(t, http.MethodGet, "/orders/"+orderID.String(), nil).RequireStatus(t, http.StatusOK)

	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	f.Lab.Send(t, http.MethodGet, "/orders/"+orderID.String(), nil).RequireError(t, http.StatusNotFound, model.CodeNotFound)
}

func TestWithdrawalKeepsAScanThatAnotherSharedOrderUses(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})
	orderID := f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})

	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	assert.NotNil(t, f.Lab.GetRecord(t, scanID))
}

func TestResubmissionRestoresTheSameLabsHistory(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	f.Lab.Create(t, "addComment", object{"orderId": orderID, "body": "Which strap?"})
	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	f.Practice.Apply(t, "submitOrder", orderID, nil)

	assert.Len(t, f.Lab.ListRecords(t, "comment"), 1)
	assert.Len(t, f.Lab.ListRecords(t, "orderEvent"), 3)
}

func TestSecondLabReceivesNoneOfTheFirstLabsHistory(t *testing.T) {
	f := createFixture(t)
	secondLab, orderID := f.LinkNewLab(t), f.SubmitOrder(t, nil)
	f.Lab.Create(t, "addComment", object{"orderId": orderID, "body": "Which strap?"})
	f.Practice.Apply(t, "withdrawOrder", orderID, nil)
	f.Practice.Apply(t, "saveOrder", orderID, f.NewOrderInput().With(object{"labClinicId": secondLab.ClinicID}))

	f.Practice.Apply(t, "submitOrder", orderID, nil)

	assert.Empty(t, secondLab.ListRecords(t, "comment"))
	assert.Len(t, secondLab.ListRecords(t, "orderEvent"), 1)
}

func TestChangedPracticeDetailsReachTheLab(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	details := object{"name": "Harbor Orthotics", "timeZone": "America/New_York", "address": "1 Pier Road", "phone": "555-0100"}

	f.Practice.Send(t, http.MethodPatch, "/clinic", details).RequireStatus(t, http.StatusOK)

	assert.Subset(t, f.Lab.GetRecord(t, orderID)["practice"], object{"phone": "555-0100"})
}
