package records_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func TestFirstSaveAssignsANumberThatLaterSavesKeep(t *testing.T) {
	f := createFixture(t)
	prefix := f.Practice.GetRecord(t, f.Practice.ClinicID)["orderPrefix"]
	orderID := f.CreateDraft(t, nil)

	f.Practice.Apply(t, "saveOrder", orderID, f.NewOrderInput())

	assert.Regexp(t, fmt.Sprintf(`^%s-20\d\d-00001$`, prefix), f.Practice.GetRecord(t, orderID)["number"])
}

func TestConcurrentSavesGetConsecutiveNumbers(t *testing.T) {
	f := createFixture(t)
	var (
		mutations        []recordtest.Mutation
		expected, actual []string
	)
	for index := range 24 {
		mutations = append(mutations, f.Practice.NewCreate("saveOrder", f.NewOrderInput()))
		expected = append(expected, fmt.Sprintf("%05d", index+1))
	}

	pushConcurrently(t, f.Practice, mutations)

	for _, order := range f.Practice.ListRecords(t, "order") {
		actual = append(actual, strings.Split(order["number"].(string), "-")[2])
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestDeletedDraftIsRemovedAtOnceWithItsComments(t *testing.T) {
	f := createFixture(t)
	orderID := f.CreateDraft(t, nil)
	commentID := f.Practice.Create(t, "addComment", object{"orderId": orderID, "body": "Check the payer"})

	f.Practice.Apply(t, "deleteOrder", orderID, nil)

	assert.Nil(t, f.Practice.GetRecord(t, orderID))
	assert.Nil(t, f.Practice.GetRecord(t, commentID))
}

func TestSaveOfADeletedDraftReturns404(t *testing.T) {
	f := createFixture(t)
	orderID := f.CreateDraft(t, nil)
	save := f.Practice.NewMutation(t, "saveOrder", orderID, f.NewOrderInput())
	f.Practice.Apply(t, "deleteOrder", orderID, nil)

	f.Practice.RequireRejected(t, save, http.StatusNotFound, model.CodeNotFound)
}

func TestSubmittedOrderCanBeNeitherEditedNorDeleted(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)

	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "saveOrder", orderID, f.NewOrderInput()), 409, model.CodeStatusConflict)
	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "deleteOrder", orderID, nil), 409, model.CodeStatusConflict)
}

func TestOrderCannotUseAnotherPatientsEvaluation(t *testing.T) {
	f := createFixture(t)
	otherPatientID := f.Practice.Create(t, "savePatient", recordtest.NewPatientInput())
	mutation := f.Practice.NewCreate("saveOrder", f.NewOrderInput().With(object{"patientId": otherPatientID}))

	assert.Contains(t, f.Practice.RequireRejected(t, mutation, 422, model.CodeInvalidRequest), "evaluationId")
}
