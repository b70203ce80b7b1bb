package recordstore

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
)

// GetActivePatient returns a patient of the actor's clinic that is not deleted.
func (store *Store) GetActivePatient(id uuid.UUID) (model.Patient, error) {
	return store.Patients.getIf(id, func(patient model.Patient) bool {
		return patient.ClinicID == store.Actor.ClinicID && patient.DeletedAt == nil
	})
}

// GetPatientScan returns a scan of the patient patientID, whom the caller has loaded.
func (store *Store) GetPatientScan(patientID, scanID uuid.UUID) (model.Scan, error) {
	return store.Scans.getIf(scanID, func(scan model.Scan) bool { return scan.PatientID == patientID })
}

// GetVisibleOrder returns an order that the actor's clinic owns, or that is shared with it. An order that was shared
// after the transaction chose its locks counts as not yet shared.
func (store *Store) GetVisibleOrder(id uuid.UUID) (model.Order, error) {
	return store.Orders.getIf(id, func(order model.Order) bool {
		isVisible := order.ClinicID == store.Actor.ClinicID || order.IsSharedWith(store.Actor.ClinicID)
		return isVisible && store.Tx.HasLock(order.ClinicID)
	})
}

// ListSubmittedOrdersWithScan returns the orders that use scan and are not drafts.
func (store *Store) ListSubmittedOrdersWithScan(scan model.Scan) ([]model.Order, error) {
	orders, err := store.Orders.List("patient_id = ? AND status <> ?", scan.PatientID, model.OrderStatusDraft)
	return slices.DeleteFunc(orders, func(order model.Order) bool {
		return !slices.Contains(order.GetAllScanIDs(), scan.ID)
	}), err
}

// CheckScanUnlocked returns status_conflict if scan is part of a submitted order's specs.
func (store *Store) CheckScanUnlocked(scan model.Scan) error {
	orders, err := store.ListSubmittedOrdersWithScan(scan)
	if len(orders) > 0 {
		return model.Errorf(model.CodeStatusConflict, "scan %s is locked by submitted order %s", scan.ID, orders[0].ID)
	}
	return err
}

// GetClinic returns any clinic.
func (store *Store) GetClinic(id uuid.UUID) (model.Clinic, error) {
	clinic, isCached := store.clinics[id]
	if !isCached {
		if err := store.Tx.DB.Take(&clinic, "id = ?", id).Error; err != nil {
			return model.Clinic{}, fmt.Errorf("read clinic %s: %w", id, err)
		}
		store.clinics[id] = clinic
	}
	return clinic, nil
}

// GetLabLink returns the link, current or ended, between the actor's practice and the lab labID.
func (store *Store) GetLabLink(labID uuid.UUID) (model.LabLink, error) {
	if store.labLinks == nil {
		if err := store.Tx.DB.Find(&store.labLinks, "practice_clinic_id = ?", store.Actor.ClinicID).Error; err != nil {
			return model.LabLink{}, fmt.Errorf("read lab links of clinic %s: %w", store.Actor.ClinicID, err)
		}
	}
	index := slices.IndexFunc(store.labLinks, func(link model.LabLink) bool { return link.LabClinicID == labID })
	if index < 0 {
		return model.LabLink{}, NewNotFoundError(changefeed.TypeClinic, labID)
	}
	return store.labLinks[index], nil
}

// DeleteDraftOrder deletes a draft with its events, comments and attachments.
func (store *Store) DeleteDraftOrder(draft model.Order) error {
	store.Orders.Delete(draft)
	if err := store.OrderEvents.DeleteWhere("order_id = ?", draft.ID); err != nil {
		return err
	}
	if err := store.Comments.DeleteWhere("order_id = ?", draft.ID); err != nil {
		return err
	}
	return store.Attachments.DeleteWhere("order_id = ?", draft.ID)
}
