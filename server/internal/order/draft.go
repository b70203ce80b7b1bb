// Package order holds the rules for an order's life: its draft, submission, status changes, and what its lab receives.
package order

import (
	"slices"

	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// Save creates or replaces a draft. The first save assigns the order number.
func Save(store *recordstore.Store, mutation payload.Mutation, input payload.OrderInput) error {
	order, isNew, err := store.Orders.GetForSave(mutation)
	if err != nil {
		return err
	}
	if isNew {
		order = model.Order{
			PatientID: input.PatientID, Status: model.OrderStatusDraft, AdditionalScanIDs: []uuid.UUID{},
			CreatedBy: store.Actor.MemberID, CreatedAt: store.Now,
		}
	}
	if err := checkDraft(order); err != nil {
		return err
	}
	if err := checkPatientReferences(store, order, input); err != nil {
		return err
	}
	if err := checkCatalogReferences(store, input); err != nil {
		return err
	}
	if isNew {
		if order.Number, err = store.AllocateOrderNumber(); err != nil {
			return err
		}
	}

	order.Record = store.NewRevision(mutation)
	order.EvaluationID = input.EvaluationID
	order.CatalogItemID = input.CatalogItemID
	order.LabClinicID = input.LabClinicID
	order.FabricatorID = input.FabricatorID
	order.Side = input.Side
	order.Options = input.Options
	order.LabInstructions = input.LabInstructions
	order.DueDate = input.DueDate
	order.ScanIDs = input.ScanIds
	order.IsRush = input.IsRush
	order.BillingCodes = model.EnsureNonNil(input.BillingCodes)
	order.SourceOrderID = input.SourceOrderID
	order.SourceKind = input.SourceKind
	order.RemakeReason = input.RemakeReason
	order.AreMeasurementsConfirmed = input.AreMeasurementsConfirmed
	return putOrder(store, order)
}

// Delete removes a draft at once.
func Delete(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	order, err := store.Orders.GetCurrent(mutation)
	if err != nil {
		return err
	}
	if err := checkDraft(order); err != nil {
		return err
	}
	return store.DeleteDraftOrder(order)
}

func checkDraft(order model.Order) error {
	if order.Status != model.OrderStatusDraft {
		return model.Errorf(model.CodeStatusConflict, "order %s has status %s, expected draft", order.ID, order.Status)
	}
	return nil
}

// checkPatientReferences requires the evaluation, scans and source order of input to belong to the order's patient.
// An id that order already holds is not checked again, so deleting a scan does not block the drafts that link it.
func checkPatientReferences(store *recordstore.Store, order model.Order, input payload.OrderInput) error {
	if _, err := store.GetActivePatient(input.PatientID); err != nil {
		return err
	}
	if input.PatientID != order.PatientID {
		return model.NewFieldError("patientId", model.FieldInvalid)
	}
	evaluation, err := store.Evaluations.Get(input.EvaluationID)
	if err != nil {
		return err
	}
	if evaluation.PatientID != order.PatientID {
		return model.NewFieldError("evaluationId", model.FieldInvalid)
	}
	for _, scanID := range input.ScanIds {
		if slices.Contains(order.ScanIDs, scanID) {
			continue
		}
		if _, err := store.GetPatientScan(order.PatientID, scanID); err != nil {
			return err
		}
	}
	if input.SourceOrderID == nil || model.AreEqual(input.SourceOrderID, order.SourceOrderID) {
		return nil
	}
	source, err := store.Orders.Get(*input.SourceOrderID)
	if err == nil && source.PatientID != order.PatientID {
		return model.NewFieldError("sourceOrderId", model.FieldInvalid)
	}
	return err
}

func checkCatalogReferences(store *recordstore.Store, input payload.OrderInput) (err error) {
	if input.CatalogItemID != nil {
		if _, err := store.CatalogItems.Get(*input.CatalogItemID); err != nil {
			return err
		}
	}
	switch {
	case input.LabClinicID != nil && input.FabricatorID != nil:
		err = model.NewFieldError("fabricatorId", model.FieldInvalid)
	case input.LabClinicID != nil:
		_, err = store.GetLabLink(*input.LabClinicID)
	case input.FabricatorID != nil:
		_, err = store.Fabricators.Get(*input.FabricatorID)
	}
	return err
}
