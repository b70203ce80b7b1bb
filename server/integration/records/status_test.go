package records_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func TestTechnicianAdvancesAnOrderToReady(t *testing.T) {
	f := createFixture(t)
	technician, orderID := f.AddMember(t, model.RoleTechnician), f.SubmitOrder(t, nil)

	technician.Apply(t, "advanceOrder", orderID, object{"promisedDate": "2027-03-01"})
	technician.Apply(t, "advanceOrder", orderID, object{"carrier": "UPS", "trackingNumber": "1Z99"})

	assert.Subset(t, f.Practice.GetRecord(t, orderID),
		object{"status": "ready", "promisedDate": "2027-03-01", "carrier": "UPS", "trackingNumber": "1Z99", "version": 1.0})
}

func TestEventsAndCommentsOfOneBatchHaveIncreasingTimes(t *testing.T) {
	f := createFixture(t)
	submit := f.Practice.NewMutation(t, "submitOrder", f.CreateDraft(t, nil), nil)
	comment := f.Practice.NewCreate("addComment", object{"orderId": submit.RecordID, "body": "No rush"})

	f.Practice.RequireApplied(t, submit, comment)

	assert.Less(t, f.Practice.GetRecord(t, submit.ID)["at"], f.Practice.GetRecord(t, comment.RecordID)["at"])
}

func TestPracticeCannotAdvanceALabsOrder(t *testing.T) {
	f := createFixture(t)

	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "advanceOrder", f.SubmitOrder(t, nil), nil), 403, model.CodeForbidden)
}

func TestLabCannotCancel(t *testing.T) {
	f := createFixture(t)

	f.Lab.RequireRejected(t, f.Lab.NewMutation(t, "cancelOrder", f.SubmitOrder(t, nil), nil), 403, model.CodeForbidden)
}

func TestSecondAdvanceFromTheSameStatusReturns409(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	stale := f.Lab.NewMutation(t, "advanceOrder", orderID, nil)
	f.Lab.Apply(t, "advanceOrder", orderID, nil)

	f.Lab.RequireRejected(t, stale, http.StatusConflict, model.CodeStatusConflict)
}

func TestCommandForAnEarlierSubmissionReturns409(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	stale := f.Lab.NewMutation(t, "advanceOrder", orderID, nil)
	f.Practice.Apply(t, "withdrawOrder", orderID, nil)
	f.Practice.Apply(t, "submitOrder", orderID, nil)

	f.Lab.RequireRejected(t, stale, http.StatusConflict, model.CodeStatusConflict)
}

func TestHoldStoresItsProblemAndThePriorStatus(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)

	f.Lab.Apply(t, "holdOrder", orderID, object{"reason": "Heel is missing", "problem": "rescanNeeded"})

	assert.Subset(t, f.Practice.GetRecord(t, orderID),
		object{"status": "on_hold", "holdReason": "Heel is missing", "problem": "rescanNeeded", "statusBeforeHold": "submitted"})
}

func TestHoldEventKeepsItsProblemAfterResume(t *testing.T) {
	f := createFixture(t)
	hold := f.Lab.NewMutation(t, "holdOrder", f.SubmitOrder(t, nil), object{"reason": "", "problem": "rescanNeeded"})
	f.Lab.RequireApplied(t, hold)

	f.Lab.Apply(t, "resumeOrder", hold.RecordID, nil)

	for _, device := range []*recordtest.Device{f.Practice, f.Lab} {
		assert.ElementsMatch(t, []any{nil, "rescanNeeded", nil}, collectField(device.ListRecords(t, "orderEvent"), "problem"))
	}
}

func TestHoldNeedsAReason(t *testing.T) {
	f := createFixture(t)
	mutation := f.Lab.NewMutation(t, "holdOrder", f.SubmitOrder(t, nil), object{"reason": " "})

	assert.Contains(t, f.Lab.RequireRejected(t, mutation, 422, model.CodeInvalidRequest), "reason")
}

func TestResumeRestoresThePriorStatusAndClearsTheHold(t *testing.T) {
	f := createFixture(t)
	orderID := f.CreateReadyOrder(t)
	f.Lab.Apply(t, "holdOrder", orderID, object{"reason": "", "problem": "materialUnavailable"})

	f.Practice.Apply(t, "resumeOrder", orderID, nil)

	assert.Subset(t, f.Lab.GetRecord(t, orderID), object{"status": "ready", "problem": nil, "statusBeforeHold": nil})
}

func TestUpdateFabricationChangesNoStatus(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)

	f.Lab.Apply(t, "updateFabrication", orderID, object{"promisedDate": "2027-03-08"})

	assert.Subset(t, f.Practice.GetRecord(t, orderID), object{"status": "submitted", "promisedDate": "2027-03-08"})
}

func TestPracticeCannotPromiseADateForALab(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewMutation(t, "updateFabrication", f.SubmitOrder(t, nil), object{"promisedDate": "2027-03-08"})

	f.Practice.RequireRejected(t, mutation, http.StatusForbidden, model.CodeForbidden)
}

func TestReturnSendsTheNoteAndNewDueDateToTheLab(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewMutation(t, "returnOrder", f.CreateReadyOrder(t), object{"note": "Too tight", "dueDate": "2027-04-01"})

	f.Practice.RequireApplied(t, mutation)

	assert.Subset(t, f.Lab.GetRecord(t, mutation.RecordID), object{"status": "in_fabrication", "dueDate": "2027-04-01"})
	assert.Equal(t, "Too tight", f.Lab.GetRecord(t, mutation.ID)["note"])
}

func TestPracticeTakesItsOwnFabricatorsOrderToDelivered(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, object{"labClinicId": nil, "fabricatorId": createFabricator(t, f)})

	f.Practice.Apply(t, "advanceOrder", orderID, nil)
	f.Practice.Apply(t, "advanceOrder", orderID, nil)
	f.Practice.Apply(t, "deliverOrder", orderID, object{"deliveryId": uuid.New(), "recipient": "Maria Alvarez"})

	assert.Equal(t, "delivered", f.Practice.GetRecord(t, orderID)["status"])
	assert.Empty(t, f.Lab.ListRecords(t, "order"))
}

func TestUnlinkedLabKeepsItsOpenOrders(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	unlinkLab(t, f)

	f.Lab.Apply(t, "advanceOrder", orderID, nil)

	assert.Equal(t, "in_fabrication", f.Practice.GetRecord(t, orderID)["status"])
}

func TestCrossedBatchesOfTwoLabsAndTwoPracticesDoNotDeadlock(t *testing.T) {
	first := createFixture(t)
	second := recordtest.NewFixture(t, first.Server)
	first.Practice.LinkLab(t, second.Lab.Client)
	second.Practice.LinkLab(t, first.Lab.Client)
	orderIDsByDevice := map[*recordtest.Device][]uuid.UUID{}
	for _, pair := range [][2]*recordtest.Fixture{{first, first}, {second, second}, {first, second}, {second, first}} {
		practice, lab := pair[0].Practice, pair[1].Lab
		orderID := pair[0].SubmitOrder(t, object{"labClinicId": lab.ClinicID})
		orderIDsByDevice[practice] = append(orderIDsByDevice[practice], orderID)
		orderIDsByDevice[lab] = append(orderIDsByDevice[lab], orderID)
	}
	const batchCount = 15

	var writers sync.WaitGroup
	for device, orderIDs := range orderIDsByDevice {
		writers.Go(func() {
			for range batchCount {
				device.RequireApplied(t,
					device.NewCreate("addComment", object{"orderId": orderIDs[0], "body": "First"}),
					device.NewCreate("addComment", object{"orderId": orderIDs[1], "body": "Second"}))
			}
		})
	}
	writers.Wait()

	assert.Len(t, first.Lab.ListRecords(t, "comment"), 4*batchCount)
}
