// Package evaluation holds the rules for saving and deleting evaluations.
package evaluation

import (
	"fmt"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// Save creates or replaces an evaluation. Saving a complete one as a draft reopens it.
func Save(store *recordstore.Store, mutation payload.Mutation, input payload.EvaluationInput) error {
	evaluation, isNew, err := store.Evaluations.GetForSave(mutation)
	if err != nil {
		return err
	}
	if _, err := store.GetActivePatient(input.PatientID); err != nil {
		return err
	}
	if isNew {
		evaluation = model.Evaluation{PatientID: input.PatientID, ClinicianID: store.Actor.MemberID, CreatedAt: store.Now}
	} else if input.PatientID != evaluation.PatientID {
		return model.NewFieldError("patientId", model.FieldInvalid)
	}
	for _, catalogItemID := range input.CatalogItemIds {
		if _, err := store.CatalogItems.Get(catalogItemID); err != nil {
			return err
		}
	}
	if err := validateInput(input); err != nil {
		return err
	}

	if input.Status == payload.EvaluationStatusDraft {
		evaluation.CompletedAt = nil
	} else if evaluation.CompletedAt == nil {
		evaluation.CompletedAt = &store.Now
	}
	evaluation.Record = store.NewRevision(mutation)
	evaluation.Status = input.Status
	evaluation.Side = (*payload.Side)(input.Side)
	evaluation.Level = input.Level
	evaluation.Diagnoses = input.Diagnoses
	evaluation.CatalogItemIDs = input.CatalogItemIds
	evaluation.WeightKg = input.WeightKg
	evaluation.ActivityLevel = input.ActivityLevel
	evaluation.Notes = input.Notes
	evaluation.Measurements = input.Measurements
	evaluation.UpdatedAt = store.Now
	store.Evaluations.Put(evaluation)
	return nil
}

// Delete removes a draft evaluation that has no order, with its scans.
func Delete(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	evaluation, err := store.Evaluations.GetCurrent(mutation)
	if err != nil {
		return err
	}
	const ofEvaluation = "patient_id = ? AND evaluation_id = ?"
	orders, err := store.Orders.List(ofEvaluation, evaluation.PatientID, evaluation.ID)
	if err != nil {
		return err
	}
	if evaluation.Status != payload.EvaluationStatusDraft || len(orders) > 0 {
		return model.Errorf(model.CodeStatusConflict, "evaluation %s has status %s and %d orders, expected draft and 0",
			evaluation.ID, evaluation.Status, len(orders))
	}
	scans, err := store.Scans.List(ofEvaluation, evaluation.PatientID, evaluation.ID)
	if err != nil {
		return err
	}
	for _, scan := range scans {
		if err := store.CheckScanUnlocked(scan); err != nil {
			return err
		}
	}
	store.Scans.Delete(scans...)
	store.Evaluations.Delete(evaluation)
	return nil
}

func validateInput(input payload.EvaluationInput) error {
	if input.Status == payload.EvaluationStatusComplete {
		if input.Side == nil {
			return model.NewFieldError("side", model.FieldRequired)
		}
		if len(input.CatalogItemIds) == 0 {
			return model.NewFieldError("catalogItemIds", model.FieldRequired)
		}
	}
	isPresent := map[[2]string]bool{}
	for index, measurement := range input.Measurements {
		keyAndSide := [2]string{measurement.Key, string(measurement.Side)}
		if isPresent[keyAndSide] {
			return model.NewFieldError(fmt.Sprintf("measurements.%d.key", index), model.FieldTaken)
		}
		isPresent[keyAndSide] = true
	}
	return nil
}
