package records_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trimline/server/api"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func newScheduleMutation(t *testing.T, f *recordtest.Fixture, orderID uuid.UUID, offset time.Duration) recordtest.Mutation {
	t.Helper()
	input := recordtest.NewDeliveryInput(f.Server.Clock.Now().Add(offset)).With(object{"deliveryId": uuid.New()})
	return f.Practice.NewMutation(t, "scheduleDelivery", orderID, input)
}

func TestDeliveryOutcomeSetsTheOrderStatus(t *testing.T) {
	f := createFixture(t)
	testCases := map[string]struct {
		input                         object
		expectedStatus, expectedState string
	}{
		"completeDelivery": {object{"fittingNote": "Fits well"}, "delivered", "delivered"},
		"failDelivery":     {object{"failReason": "Not home"}, "ready", "failed"},
		"cancelDelivery":   {object{}, "ready", "cancelled"},
	}
	for mutationType, testCase := range testCases {
		t.Run(mutationType, func(t *testing.T) {
			orderID, deliveryID := f.CreateScheduledOrder(t)

			f.Practice.Apply(t, mutationType, orderID, testCase.input.With(object{"deliveryId": deliveryID}))

			assert.Equal(t, testCase.expectedStatus, f.Practice.GetRecord(t, orderID)["status"])
			assert.Subset(t, f.Practice.GetRecord(t, deliveryID), testCase.input.With(object{"state": testCase.expectedState}))
		})
	}
}

func TestDeliveryInThePastIsRejected(t *testing.T) {
	f := createFixture(t)

	f.Practice.RequireRejected(t, newScheduleMutation(t, f, f.CreateReadyOrder(t), -time.Minute), 422, model.CodeDeliveryInPast)
}

func TestDeliveryMoreThan365DaysAheadIsRejected(t *testing.T) {
	f := createFixture(t)

	f.Practice.RequireRejected(t, newScheduleMutation(t, f, f.CreateReadyOrder(t), 366*day), 422, model.CodeDeliveryTooFar)
}

func TestDeliveryBookedOfflineBeforeItsTimeIsAccepted(t *testing.T) {
	f := createFixture(t)
	mutation := newScheduleMutation(t, f, f.CreateReadyOrder(t), -2*day)
	mutation.CreatedAt = mutation.CreatedAt.Add(-3 * day)

	f.Practice.RequireApplied(t, mutation)
}

func TestDeliveryCompletedOfflineKeepsTheTimeOfTheVisit(t *testing.T) {
	f := createFixture(t)
	orderID, deliveryID := f.CreateScheduledOrder(t)
	mutation := f.Practice.NewMutation(t, "completeDelivery", orderID, object{"deliveryId": deliveryID})
	mutation.CreatedAt = mutation.CreatedAt.Add(-2 * day)

	f.Practice.RequireApplied(t, mutation)

	assert.JSONEq(t, encodeJSON(t, api.NewInstant(mutation.CreatedAt)), encodeJSON(t, f.Practice.GetRecord(t, deliveryID)["completedAt"]))
}

func TestDeviceClockCountsForAtMost30DaysBack(t *testing.T) {
	f := createFixture(t)
	mutation := newScheduleMutation(t, f, f.CreateReadyOrder(t), -31*day)
	mutation.CreatedAt = mutation.CreatedAt.Add(-40 * day)

	f.Practice.RequireRejected(t, mutation, http.StatusUnprocessableEntity, model.CodeDeliveryInPast)
}

func TestDeviceClockAheadDoesNotExtendTheWindow(t *testing.T) {
	f := createFixture(t)
	mutation := newScheduleMutation(t, f, f.CreateReadyOrder(t), 400*day)
	mutation.CreatedAt = mutation.CreatedAt.Add(100 * day)

	f.Practice.RequireRejected(t, mutation, http.StatusUnprocessableEntity, model.CodeDeliveryTooFar)
}

func TestRescheduleIntoThePastIsRejected(t *testing.T) {
	f := createFixture(t)
	_, deliveryID := f.CreateScheduledOrder(t)
	mutation := f.Practice.NewMutation(t, "saveDelivery", deliveryID, recordtest.NewDeliveryInput(f.Server.Clock.Now().Add(-time.Hour)))

	f.Practice.RequireRejected(t, mutation, http.StatusUnprocessableEntity, model.CodeDeliveryInPast)
}

func TestRescheduleStoresTheInstantInUTC(t *testing.T) {
	f := createFixture(t)
	_, deliveryID := f.CreateScheduledOrder(t)
	date := f.Server.Clock.Now().Add(60 * day).Format(time.DateOnly)

	f.Practice.Apply(t, "saveDelivery", deliveryID, recordtest.NewDeliveryInput(time.Time{}).With(object{"scheduledAt": date + "T09:00:00-04:00"}))

	assert.Subset(t, f.Practice.GetRecord(t, deliveryID), object{"scheduledAt": date + "T13:00:00.000Z", "version": 2.0})
}

func TestFailureAndRebookingApplyInOneBatch(t *testing.T) {
	f := createFixture(t)
	orderID, deliveryID := f.CreateScheduledOrder(t)
	fail := f.Practice.NewMutation(t, "failDelivery", orderID, object{"deliveryId": deliveryID, "failReason": "Not home"})
	rebook := newScheduleMutation(t, f, orderID, day)
	rebook.ExpectedStatus = "ready"

	f.Practice.RequireApplied(t, fail, rebook)

	assert.ElementsMatch(t, []any{"failed", "scheduled"}, collectField(f.Practice.ListRecords(t, "delivery"), "state"))
}

func TestOutcomeOfAnEarlierDeliveryReturns409(t *testing.T) {
	f := createFixture(t)
	orderID, deliveryID := f.CreateScheduledOrder(t)
	stale := f.Practice.NewMutation(t, "completeDelivery", orderID, object{"deliveryId": deliveryID})
	f.Practice.Apply(t, "cancelDelivery", orderID, object{"deliveryId": deliveryID})
	f.Practice.RequireApplied(t, newScheduleMutation(t, f, orderID, day))

	f.Practice.RequireRejected(t, stale, http.StatusConflict, model.CodeStatusConflict)
}

func TestCancellingAnOrderCancelsItsDelivery(t *testing.T) {
	f := createFixture(t)
	orderID, deliveryID := f.CreateScheduledOrder(t)

	f.Practice.Apply(t, "cancelOrder", orderID, object{"reason": "Moved away"})

	assert.Equal(t, "cancelled", f.Practice.GetRecord(t, deliveryID)["state"])
}

func TestSignedDeliveryNeverChanges(t *testing.T) {
	f := createFixture(t)
	orderID, deliveryID := f.CreateScheduledOrder(t)
	proof := object{
		"signerName": "Rosa Alvarez", "signerRelationship": "Mother", "signaturePath": "M10 20 L30.5 40",
		"patientName": "Maria Alvarez", "address": "12 Elm Street", "deviceName": "Test AFO", "signedAt": "2027-01-11T15:00:00.000Z",
		"items": []object{{"code": "L1960", "description": "AFO", "quantity": 1, "side": "left"}},
	}
	f.Practice.Apply(t, "completeDelivery", orderID, object{"deliveryId": deliveryID, "proofOfDelivery": proof})
	edit := f.Practice.NewMutation(t, "saveDelivery", deliveryID, recordtest.NewDeliveryInput(f.Server.Clock.Now().Add(day)))

	f.Practice.RequireRejected(t, edit, http.StatusConflict, model.CodeStatusConflict)

	assert.JSONEq(t, encodeJSON(t, proof), encodeJSON(t, f.Practice.GetRecord(t, deliveryID)["proofOfDelivery"]))
}
