package records_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

// audience is who may apply a mutation type.
type audience int

const (
	practiceMembers audience = iota
	practiceAdmins
	labMembers
	bothClinics
)

type accessCase struct {
	audience audience
	// arrange prepares the records, and returns a mutation that the audience can apply.
	arrange func(t *testing.T, f *recordtest.Fixture, mutationType string) recordtest.Mutation
}

type (
	arrangeRecord func(t *testing.T, f *recordtest.Fixture) uuid.UUID
	buildInput    func(t *testing.T, f *recordtest.Fixture, recordID uuid.UUID) object
)

// newUpdateCase mutates the record that createRecord returns.
func newUpdateCase(allowed audience, createRecord arrangeRecord, getInput buildInput) accessCase {
	return accessCase{audience: allowed, arrange: func(t *testing.T, f *recordtest.Fixture, mutationType string) recordtest.Mutation {
		recordID := createRecord(t, f)
		return f.Practice.NewMutation(t, mutationType, recordID, getInput(t, f, recordID))
	}}
}

// newChildCase creates a record that refers to the one that createParent returns.
func newChildCase(allowed audience, createParent arrangeRecord, getInput buildInput) accessCase {
	return accessCase{audience: allowed, arrange: func(t *testing.T, f *recordtest.Fixture, mutationType string) recordtest.Mutation {
		return f.Practice.NewCreate(mutationType, getInput(t, f, createParent(t, f)))
	}}
}

func useInput(input object) buildInput {
	return func(*testing.T, *recordtest.Fixture, uuid.UUID) object { return input }
}

// useOutcome adds the id of the order's delivery to input.
func useOutcome(input object) buildInput {
	return func(t *testing.T, f *recordtest.Fixture, orderID uuid.UUID) object {
		deliveries := f.Practice.ListRecords(t, "delivery")
		index := slices.IndexFunc(deliveries, func(delivery object) bool { return delivery["orderId"] == orderID.String() })
		return input.With(object{"deliveryId": deliveries[index]["id"]})
	}
}

func createPatient(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	return f.Practice.Create(t, "savePatient", recordtest.NewPatientInput())
}

func createDeletedPatient(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	patientID := createPatient(t, f)
	f.Practice.Apply(t, "deletePatient", patientID, nil)
	return patientID
}

func createDraftEvaluation(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	return f.Practice.Create(t, "saveEvaluation", f.NewEvaluationInput().With(object{"status": "draft"}))
}

func createScan(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	return f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, []byte("v")))
}

func createPreset(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	return f.Practice.Create(t, "savePreset", getPresetInput(t, f, uuid.Nil))
}

func getPresetInput(_ *testing.T, f *recordtest.Fixture, _ uuid.UUID) object {
	return object{"catalogItemId": f.CatalogItemID, "name": "Usual", "options": object{}}
}

func getCatalogItem(_ *testing.T, f *recordtest.Fixture) uuid.UUID { return f.CatalogItemID }

func createDraft(t *testing.T, f *recordtest.Fixture) uuid.UUID { return f.CreateDraft(t, nil) }

func createSubmittedOrder(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	return f.SubmitOrder(t, nil)
}

func createReadyOrder(t *testing.T, f *recordtest.Fixture) uuid.UUID { return f.CreateReadyOrder(t) }

func createHeldOrder(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	orderID := f.SubmitOrder(t, nil)
	f.Lab.Apply(t, "holdOrder", orderID, object{"reason": "Waiting"})
	return orderID
}

func createScheduledOrder(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	orderID, _ := f.CreateScheduledOrder(t)
	return orderID
}

func createDelivery(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	_, deliveryID := f.CreateScheduledOrder(t)
	return deliveryID
}

func createAttachment(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	return f.Practice.Create(t, "addAttachment", recordtest.NewAttachmentInput(f.CreateDraft(t, nil), recordtest.NewPDF()))
}

var accessCases = map[string]accessCase{
	"savePatient":    newUpdateCase(practiceMembers, createPatient, useInput(recordtest.NewPatientInput())),
	"deletePatient":  newUpdateCase(practiceMembers, createPatient, useInput(nil)),
	"restorePatient": newUpdateCase(practiceMembers, createDeletedPatient, useInput(nil)),
	"saveEvaluation": newUpdateCase(practiceMembers, createDraftEvaluation,
		func(_ *testing.T, f *recordtest.Fixture, _ uuid.UUID) object { return f.NewEvaluationInput() }),
	"deleteEvaluation": newUpdateCase(practiceMembers, createDraftEvaluation, useInput(nil)),
	"saveScan": newUpdateCase(practiceMembers, createScan, func(_ *testing.T, f *recordtest.Fixture, _ uuid.UUID) object {
		return recordtest.NewScanInput(f.EvaluationID, []byte("v"))
	}),
	"deleteScan":      newUpdateCase(practiceMembers, createScan, useInput(nil)),
	"saveCatalogItem": newUpdateCase(practiceAdmins, getCatalogItem, useInput(recordtest.NewCatalogItemInput())),
	"savePreset":      newUpdateCase(practiceMembers, createPreset, getPresetInput),
	"deletePreset":    newUpdateCase(practiceMembers, createPreset, useInput(nil)),
	"saveFabricator":  newUpdateCase(practiceMembers, createFabricator, useInput(object{"name": "Annex", "kind": "external"})),
	"saveOrder": newUpdateCase(practiceMembers, createDraft,
		func(_ *testing.T, f *recordtest.Fixture, _ uuid.UUID) object { return f.NewOrderInput() }),
	"deleteOrder":       newUpdateCase(practiceMembers, createDraft, useInput(nil)),
	"submitOrder":       newUpdateCase(practiceMembers, createDraft, useInput(nil)),
	"withdrawOrder":     newUpdateCase(practiceMembers, createSubmittedOrder, useInput(nil)),
	"advanceOrder":      newUpdateCase(labMembers, createSubmittedOrder, useInput(nil)),
	"holdOrder":         newUpdateCase(bothClinics, createSubmittedOrder, useInput(object{"reason": "Waiting"})),
	"resumeOrder":       newUpdateCase(bothClinics, createHeldOrder, useInput(nil)),
	"cancelOrder":       newUpdateCase(practiceMembers, createSubmittedOrder, useInput(nil)),
	"returnOrder":       newUpdateCase(practiceMembers, createReadyOrder, useInput(object{"note": "Tight", "dueDate": "2027-04-01"})),
	"updateFabrication": newUpdateCase(labMembers, createSubmittedOrder, useInput(object{"carrier": "UPS"})),
	"addOrderScan": newUpdateCase(practiceMembers, createSubmittedOrder,
		func(t *testing.T, f *recordtest.Fixture, _ uuid.UUID) object {
			return object{"scanId": createScan(t, f)}
		}),
	"scheduleDelivery": newUpdateCase(practiceMembers, createReadyOrder, func(*testing.T, *recordtest.Fixture, uuid.UUID) object {
		return recordtest.NewDeliveryInput(time.Now().Add(day)).With(object{"deliveryId": uuid.New()})
	}),
	"saveDelivery":     newUpdateCase(practiceMembers, createDelivery, useInput(recordtest.NewDeliveryInput(time.Now().Add(day)))),
	"completeDelivery": newUpdateCase(practiceMembers, createScheduledOrder, useOutcome(object{})),
	"failDelivery":     newUpdateCase(practiceMembers, createScheduledOrder, useOutcome(object{"failReason": "Not home"})),
	"cancelDelivery":   newUpdateCase(practiceMembers, createScheduledOrder, useOutcome(object{})),
	"deliverOrder": newUpdateCase(practiceMembers, createReadyOrder, func(*testing.T, *recordtest.Fixture, uuid.UUID) object {
		return object{"deliveryId": uuid.New(), "recipient": "Maria"}
	}),
	"addComment": newChildCase(bothClinics, createSubmittedOrder,
		func(_ *testing.T, _ *recordtest.Fixture, orderID uuid.UUID) object {
			return object{"orderId": orderID, "body": "Hello"}
		}),
	"addAttachment": newChildCase(practiceMembers, createSubmittedOrder, func(_ *testing.T, _ *recordtest.Fixture, orderID uuid.UUID) object {
		return recordtest.NewAttachmentInput(orderID, recordtest.NewPDF())
	}),
	"deleteAttachment": newUpdateCase(practiceMembers, createAttachment, useInput(nil)),
	"recordAccess":     newUpdateCase(bothClinics, createSubmittedOrder, useInput(object{"action": "print", "recordType": "order"})),
}

// caller is a device with the status that it expects for each audience.
type caller struct {
	device           *recordtest.Device
	expectedStatuses [4]int
}

func createCallers(t *testing.T, f *recordtest.Fixture) map[string]caller {
	removed := f.AddMember(t, model.RoleClinician)
	f.Practice.RemoveMember(t, removed.Client)
	// Columns: practiceMembers, practiceAdmins, labMembers, bothClinics.
	return map[string]caller{
		"practice admin":   {f.Practice, [4]int{200, 200, 403, 200}},
		"clinician":        {f.AddMember(t, model.RoleClinician), [4]int{200, 403, 403, 200}},
		"lab admin":        {f.Lab, [4]int{403, 403, 200, 200}},
		"technician":       {f.AddMember(t, model.RoleTechnician), [4]int{403, 403, 200, 200}},
		"another practice": {recordtest.NewFixture(t, f.Server).Practice, [4]int{404, 404, 404, 404}},
		"unassigned lab":   {f.LinkNewLab(t), [4]int{403, 403, 404, 404}},
		"pending member":   {recordtest.NewDevice(f.Practice.AddPendingMember(t)), [4]int{403, 403, 403, 403}},
		"removed member":   {removed, [4]int{403, 403, 403, 403}},
		"no token":         {recordtest.NewDevice(f.Server.NewAnonymousClient()), [4]int{401, 401, 401, 401}},
	}
}

func TestEachCallerGetsItsExpectedStatusForEachMutationType(t *testing.T) {
	f := createFixture(t)
	callers := createCallers(t, f)
	document, err := api.GetDocument("mutations.yaml")
	require.NoError(t, err)

	for _, declaredType := range document.Components.Schemas["MutationType"].Value.Enum {
		mutationType := declaredType.(string)
		t.Run(mutationType, func(t *testing.T) {
			require.Contains(t, accessCases, mutationType, "each type of mutations.yaml needs an access case")
			testCase := accessCases[mutationType]
			mutation := testCase.arrange(t, f, mutationType)
			for name, sender := range callers {
				mutation.ID = uuid.New()

				statusCode, result := sender.device.Push(t, mutation)

				assert.Equal(t, sender.expectedStatuses[testCase.audience], statusCode, "%s: %+v", name, result.Rejection)
				if statusCode == http.StatusOK {
					mutation = testCase.arrange(t, f, mutationType)
				}
			}
		})
	}
}

func TestLabGets404ForEachOfItsCommandsAfterWithdrawal(t *testing.T) {
	f := createFixture(t)
	orderID := f.SubmitOrder(t, nil)
	mutations := []recordtest.Mutation{
		f.Lab.NewMutation(t, "advanceOrder", orderID, nil),
		f.Lab.NewMutation(t, "holdOrder", orderID, object{"reason": "Waiting"}),
		f.Lab.NewMutation(t, "resumeOrder", orderID, nil),
		f.Lab.NewMutation(t, "updateFabrication", orderID, nil),
		f.Lab.NewCreate("addComment", object{"orderId": orderID, "body": "Hello"}),
	}
	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	for _, mutation := range mutations {
		f.Lab.RequireRejected(t, mutation, http.StatusNotFound, model.CodeNotFound)
	}
}
