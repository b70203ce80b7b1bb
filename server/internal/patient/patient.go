// Package patient holds the rules for saving, deleting, restoring and purging patients.
package patient

import (
	"trimline/server/api/payload"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// Save creates or replaces a patient.
func Save(store *recordstore.Store, mutation payload.Mutation, input payload.PatientInput) error {
	createdBy := store.Actor.MemberID
	if mutation.Version == nil {
		if err := store.Patients.CheckUnused(mutation.RecordID); err != nil {
			return err
		}
	} else {
		current, err := getCurrentPatient(store, mutation)
		if err != nil {
			return err
		}
		createdBy = current.CreatedBy
	}
	store.Patients.Put(model.Patient{
		Record:            store.NewRevision(mutation),
		FirstName:         input.FirstName,
		LastName:          input.LastName,
		DOB:               input.DOB,
		Sex:               input.Sex,
		MRN:               input.MRN,
		Phone:             input.Phone,
		Email:             input.Email,
		Address:           input.Address,
		Payer:             input.Payer,
		MaterialAllergies: input.MaterialAllergies,
		Notes:             input.Notes,
		EmailOptIn:        input.EmailOptIn,
		CreatedBy:         createdBy,
		UpdatedAt:         store.Now,
	})
	return nil
}

// Delete soft-deletes a patient whose orders are all drafts.
func Delete(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	patient, err := getCurrentPatient(store, mutation)
	if err != nil {
		return err
	}
	orders, err := store.Orders.List("patient_id = ? AND status <> ?", patient.ID, model.OrderStatusDraft)
	if err != nil {
		return err
	}
	if len(orders) > 0 {
		return model.Errorf(model.CodePatientHasOrders, "patient %s has %d non-draft orders", patient.ID, len(orders))
	}
	patient.Record, patient.UpdatedAt, patient.DeletedAt = store.NewRevision(mutation), store.Now, &store.Now
	store.Patients.Put(patient)
	return nil
}

// Restore undoes a soft delete that has not been purged.
func Restore(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	patient, err := store.Patients.GetCurrent(mutation)
	if err != nil {
		return err
	}
	if patient.DeletedAt == nil {
		return model.Errorf(model.CodeStatusConflict, "patient %s is not deleted", patient.ID)
	}
	patient.Record, patient.UpdatedAt, patient.DeletedAt = store.NewRevision(mutation), store.Now, nil
	store.Patients.Put(patient)
	return nil
}

// getCurrentPatient gives not_found for a deleted patient, whatever the mutation's version.
func getCurrentPatient(store *recordstore.Store, mutation payload.Mutation) (model.Patient, error) {
	patient, err := store.GetActivePatient(mutation.RecordID)
	if err != nil {
		return model.Patient{}, err
	}
	return patient, patient.CheckVersion(mutation.Version, mutation.BaseMutationID)
}
