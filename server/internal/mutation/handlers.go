package mutation

import (
	"encoding/json"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/attachment"
	"trimline/server/internal/catalog"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/delivery"
	"trimline/server/internal/evaluation"
	"trimline/server/internal/model"
	"trimline/server/internal/order"
	"trimline/server/internal/patient"
	"trimline/server/internal/recordstore"
	"trimline/server/internal/scan"
)

// handlers lists for each mutation type what its recordId names, who may send it, and the rule that applies it.
// The transition table narrows the order commands further.
var handlers = map[payload.MutationType]handler{
	payload.MutationTypeSavePatient:       newHandler(changefeed.TypePatient, isPractice, patient.Save),
	payload.MutationTypeDeletePatient:     newHandler(changefeed.TypePatient, isPractice, patient.Delete),
	payload.MutationTypeRestorePatient:    newHandler(changefeed.TypePatient, isPractice, patient.Restore),
	payload.MutationTypeSaveEvaluation:    newHandler(changefeed.TypeEvaluation, isPractice, evaluation.Save),
	payload.MutationTypeDeleteEvaluation:  newHandler(changefeed.TypeEvaluation, isPractice, evaluation.Delete),
	payload.MutationTypeSaveScan:          newHandler(changefeed.TypeScan, isPractice, scan.Save),
	payload.MutationTypeDeleteScan:        newHandler(changefeed.TypeScan, isPractice, scan.Delete),
	payload.MutationTypeSaveCatalogItem:   newHandler(changefeed.TypeCatalogItem, isPracticeAdmin, catalog.SaveItem),
	payload.MutationTypeSavePreset:        newHandler(changefeed.TypePreset, isPractice, catalog.SavePreset),
	payload.MutationTypeDeletePreset:      newHandler(changefeed.TypePreset, isPractice, catalog.DeletePreset),
	payload.MutationTypeSaveFabricator:    newHandler(changefeed.TypeFabricator, isPractice, catalog.SaveFabricator),
	payload.MutationTypeSaveOrder:         newHandler(changefeed.TypeOrder, isPractice, order.Save),
	payload.MutationTypeDeleteOrder:       newHandler(changefeed.TypeOrder, isPractice, order.Delete),
	payload.MutationTypeSubmitOrder:       newHandler(changefeed.TypeOrder, isPractice, order.Submit),
	payload.MutationTypeWithdrawOrder:     newHandler(changefeed.TypeOrder, isPractice, order.ChangeStatus),
	payload.MutationTypeAdvanceOrder:      newHandler(changefeed.TypeOrder, isMember, order.Advance),
	payload.MutationTypeHoldOrder:         newHandler(changefeed.TypeOrder, isMember, order.Hold),
	payload.MutationTypeResumeOrder:       newHandler(changefeed.TypeOrder, isMember, order.ChangeStatus),
	payload.MutationTypeCancelOrder:       newHandler(changefeed.TypeOrder, isPractice, order.Cancel),
	payload.MutationTypeReturnOrder:       newHandler(changefeed.TypeOrder, isPractice, order.Return),
	payload.MutationTypeUpdateFabrication: newHandler(changefeed.TypeOrder, isMember, order.UpdateFabrication),
	payload.MutationTypeAddOrderScan:      newHandler(changefeed.TypeOrder, isPractice, order.AddScan),
	payload.MutationTypeAddComment:        newHandler(changefeed.TypeComment, isMember, order.AddComment),
	payload.MutationTypeScheduleDelivery:  newHandler(changefeed.TypeOrder, isPractice, delivery.Schedule),
	payload.MutationTypeSaveDelivery:      newHandler(changefeed.TypeDelivery, isPractice, delivery.Reschedule),
	payload.MutationTypeCompleteDelivery:  newHandler(changefeed.TypeOrder, isPractice, delivery.Complete),
	payload.MutationTypeFailDelivery:      newHandler(changefeed.TypeOrder, isPractice, delivery.Fail),
	payload.MutationTypeCancelDelivery:    newHandler(changefeed.TypeOrder, isPractice, delivery.Cancel),
	payload.MutationTypeDeliverOrder:      newHandler(changefeed.TypeOrder, isPractice, delivery.DeliverNow),
	payload.MutationTypeAddAttachment:     newHandler(changefeed.TypeAttachment, isPractice, attachment.Add),
	payload.MutationTypeDeleteAttachment:  newHandler(changefeed.TypeAttachment, isPractice, attachment.Delete),
	payload.MutationTypeRecordAccess:      newHandler("", isMember, checkAccessedRecord),
}

func isMember(model.Actor) bool { return true }

func isPractice(actor model.Actor) bool { return actor.ClinicKind == model.ClinicKindPractice }

func isPracticeAdmin(actor model.Actor) bool {
	return isPractice(actor) && actor.Role == model.RoleAdmin
}

// handler pairs a payload's decoder with the rule that takes the decoded type.
type handler struct {
	recordType changefeed.RecordType
	isAllowed  func(model.Actor) bool
	decode     func(schemaName string, data json.RawMessage) (any, error)
	apply      func(store *recordstore.Store, mutation payload.Mutation, input any) error
}

func newHandler[Input any](
	recordType changefeed.RecordType,
	isAllowed func(model.Actor) bool,
	apply func(*recordstore.Store, payload.Mutation, Input) error,
) handler {
	return handler{
		recordType: recordType,
		isAllowed:  isAllowed,
		decode: func(schemaName string, data json.RawMessage) (any, error) {
			var input Input
			err := api.Decode(contractFileName, schemaName, data, &input)
			return input, err
		},
		apply: func(store *recordstore.Store, mutation payload.Mutation, input any) error {
			return apply(store, mutation, input.(Input))
		},
	}
}

// checkAccessedRecord applies recordAccess, whose only effect is its audit event. A tombstone counts, because a
// record may be printed offline and then withdrawn.
func checkAccessedRecord(store *recordstore.Store, mutation payload.Mutation, input payload.AccessInput) error {
	recordType := changefeed.RecordType(input.RecordType)
	hasEntry, err := store.Tx.HasEntry(store.Actor.ClinicID, recordType, mutation.RecordID)
	if err == nil && !hasEntry {
		return recordstore.NewNotFoundError(recordType, mutation.RecordID)
	}
	return err
}

// getReferencedIDs returns the ids in input that its rule will read, so that a batch can load them together.
func getReferencedIDs(input any) []uuid.UUID {
	switch typedInput := input.(type) {
	case payload.EvaluationInput:
		return []uuid.UUID{typedInput.PatientID}
	case payload.ScanInput:
		return []uuid.UUID{typedInput.EvaluationID}
	case payload.OrderInput:
		return append([]uuid.UUID{typedInput.PatientID, typedInput.EvaluationID}, typedInput.ScanIds...)
	case payload.CommentInput:
		return []uuid.UUID{typedInput.OrderID}
	case payload.AttachmentInput:
		return []uuid.UUID{typedInput.OrderID}
	default:
		return nil
	}
}
