package order

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// RepublishSharedOrders rewrites the labs' copies of a practice's orders, which hold its contact details.
// tx must hold the practice's lock.
func RepublishSharedOrders(tx *changefeed.Transaction, practiceID uuid.UUID) error {
	var practice model.Clinic
	if err := tx.DB.Take(&practice, "id = ?", practiceID).Error; err != nil {
		return fmt.Errorf("read clinic %s: %w", practiceID, err)
	}
	var orders []model.Order
	if err := tx.DB.Find(&orders, "clinic_id = ? AND shared_lab_id IS NOT NULL", practiceID).Error; err != nil {
		return fmt.Errorf("list shared orders of clinic %s: %w", practiceID, err)
	}
	for _, order := range orders {
		tx.Put(*order.SharedLabID, changefeed.TypeOrder, order.ID, order.GetLabCopy(practice))
	}
	return nil
}

// putOrder writes order to the practice's feed and, while it is shared, to the lab's.
func putOrder(store *recordstore.Store, order model.Order) error {
	order.UpdatedAt = store.Now
	store.Orders.Put(order)
	if order.SharedLabID == nil {
		return nil
	}
	practice, err := store.GetClinic(order.ClinicID)
	if err != nil {
		return err
	}
	store.ShareWithLab(order, changefeed.TypeOrder, order.ID, order.GetLabCopy(practice))
	return nil
}

// putWithdrawnOrder takes the order and its dependents out of the lab's feed, and writes it as an unshared draft.
func putWithdrawnOrder(store *recordstore.Store, order model.Order) error {
	if order.SharedLabID != nil {
		if err := unshareOrder(store, order); err != nil {
			return err
		}
	}
	order.SharedLabID, order.SubmissionID, order.Snapshot, order.AdditionalScanIDs = nil, nil, nil, []uuid.UUID{}
	setFabrication(&order, payload.FabricationInput{})
	return putOrder(store, order)
}

func unshareOrder(store *recordstore.Store, order model.Order) error {
	labID := *order.SharedLabID
	dependents, err := listLabDependents(store, order)
	if err != nil {
		return err
	}
	otherOrders, err := store.Orders.List("patient_id = ? AND shared_lab_id = ? AND id <> ?", order.PatientID, labID, order.ID)
	if err != nil {
		return err
	}
	var retainedScanIDs []uuid.UUID
	for _, otherOrder := range otherOrders {
		retainedScanIDs = append(retainedScanIDs, otherOrder.GetAllScanIDs()...)
	}
	for _, dependent := range dependents {
		if dependent.recordType != changefeed.TypeScan || !slices.Contains(retainedScanIDs, dependent.id) {
			store.Tx.Delete(labID, dependent.recordType, dependent.id)
		}
	}
	store.Tx.Delete(labID, changefeed.TypeOrder, order.ID)
	return nil
}

func shareDependents(store *recordstore.Store, order model.Order) error {
	dependents, err := listLabDependents(store, order)
	for _, dependent := range dependents {
		store.ShareWithLab(order, dependent.recordType, dependent.id, dependent.labCopy)
	}
	return err
}

type labDependent struct {
	recordType changefeed.RecordType
	id         uuid.UUID
	labCopy    any
}

// listLabDependents returns what a lab holds besides the order: its scans and attachments, and the events and
// comments that were written while it was shared with that lab.
func listLabDependents(store *recordstore.Store, order model.Order) ([]labDependent, error) {
	var dependents []labDependent
	for _, scanID := range order.GetAllScanIDs() {
		scan, err := store.GetPatientScan(order.PatientID, scanID)
		if err != nil {
			return nil, err
		}
		dependents = append(dependents, labDependent{changefeed.TypeScan, scan.ID, scan.GetLabCopy()})
	}
	attachments, err := store.Attachments.List("order_id = ?", order.ID)
	if err != nil {
		return nil, err
	}
	for _, attachment := range attachments {
		dependents = append(dependents, labDependent{changefeed.TypeAttachment, attachment.ID, attachment.GetLabCopy()})
	}
	const sharedWithLab = "order_id = ? AND shared_lab_id = ?"
	events, err := store.OrderEvents.List(sharedWithLab, order.ID, order.SharedLabID)
	if err != nil {
		return nil, err
	}
	for _, event := range events {
		dependents = append(dependents, labDependent{changefeed.TypeOrderEvent, event.ID, event.GetLabCopy()})
	}
	comments, err := store.Comments.List(sharedWithLab, order.ID, order.SharedLabID)
	if err != nil {
		return nil, err
	}
	for _, comment := range comments {
		dependents = append(dependents, labDependent{changefeed.TypeComment, comment.ID, comment.GetLabCopy()})
	}
	return dependents, nil
}
