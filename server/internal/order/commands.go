package order

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/outbox"
	"trimline/server/internal/recordstore"
)

const maxAdditionalScanCount = 20

// ChangeStatus applies a command that has no payload: withdrawOrder or resumeOrder.
func ChangeStatus(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	transition, err := BeginTransition(store, mutation)
	if err != nil {
		return err
	}
	return transition.Commit("")
}

// Advance moves an order to the next fabrication stage. An empty field of input keeps its current value.
func Advance(store *recordstore.Store, mutation payload.Mutation, input payload.FabricationInput) error {
	transition, err := BeginTransition(store, mutation)
	if err != nil {
		return err
	}
	order := &transition.Order
	order.PromisedDate = cmp.Or(input.PromisedDate, order.PromisedDate)
	order.Carrier = cmp.Or(input.Carrier, order.Carrier)
	order.TrackingNumber = cmp.Or(input.TrackingNumber, order.TrackingNumber)
	return transition.Commit("")
}

// Hold puts an active order on hold, with a reason or a flagged problem.
func Hold(store *recordstore.Store, mutation payload.Mutation, input payload.HoldInput) error {
	transition, err := BeginTransition(store, mutation)
	if err != nil {
		return err
	}
	if strings.TrimSpace(input.Reason) == "" && input.Problem == nil {
		return model.NewFieldError("reason", model.FieldRequired)
	}
	order := &transition.Order
	order.HoldReason, order.Problem, order.StatusBeforeHold = input.Reason, input.Problem, new(order.Status)
	return transition.Commit(input.Reason)
}

// Cancel ends an order that is not delivered, and cancels its scheduled delivery.
func Cancel(store *recordstore.Store, mutation payload.Mutation, input payload.CancelInput) error {
	transition, err := BeginTransition(store, mutation)
	if err != nil {
		return err
	}
	deliveries, err := store.Deliveries.List("order_id = ? AND state = ?", mutation.RecordID, model.DeliveryStateScheduled)
	if err != nil {
		return err
	}
	for _, delivery := range deliveries {
		if err := CancelDelivery(store, delivery); err != nil {
			return err
		}
	}
	return transition.Commit(input.Reason)
}

// CancelDelivery marks a scheduled delivery as cancelled, and queues the patient's mail.
func CancelDelivery(store *recordstore.Store, delivery model.Delivery) error {
	delivery.State = model.DeliveryStateCancelled
	store.Deliveries.Put(delivery)
	return outbox.Enqueue(store.Tx.DB, model.JobDeliveryCancelled, delivery.ID, store.Now.Time)
}

// Return sends a ready device back to its fabricator. The earlier promise and shipment no longer apply.
func Return(store *recordstore.Store, mutation payload.Mutation, input payload.ReturnInput) error {
	transition, err := BeginTransition(store, mutation)
	if err != nil {
		return err
	}
	transition.Order.DueDate = &input.DueDate
	setFabrication(&transition.Order, payload.FabricationInput{})
	return transition.Commit(input.Note)
}

// UpdateFabrication replaces the promised date and the shipment details, without a status change.
func UpdateFabrication(store *recordstore.Store, mutation payload.Mutation, input payload.FabricationInput) error {
	order, err := getOrderInProgress(store, mutation, model.RoleTechnician)
	if err != nil {
		return err
	}
	setFabrication(&order, input)
	return putOrder(store, order)
}

// AddScan links a further scan of the patient to a submitted order, outside its snapshot.
func AddScan(store *recordstore.Store, mutation payload.Mutation, input payload.OrderScanInput) error {
	order, err := getOrderInProgress(store, mutation, model.RoleClinician)
	if err != nil {
		return err
	}
	scan, err := store.GetPatientScan(order.PatientID, input.ScanID)
	if err != nil {
		return err
	}
	if !slices.Contains(order.GetAllScanIDs(), scan.ID) {
		if len(order.AdditionalScanIDs) >= maxAdditionalScanCount {
			return model.NewFieldError("scanId", model.FieldTooLong)
		}
		order.AdditionalScanIDs = slices.Concat(order.AdditionalScanIDs, []uuid.UUID{scan.ID})
	}
	store.ShareWithLab(order, changefeed.TypeScan, scan.ID, scan.GetLabCopy())
	return putOrder(store, order)
}

// AddComment appends to an order's thread. A comment on a draft stays in the practice.
func AddComment(store *recordstore.Store, mutation payload.Mutation, input payload.CommentInput) error {
	order, err := store.GetVisibleOrder(input.OrderID)
	if err != nil {
		return err
	}
	if err := store.Comments.CheckUnused(mutation.RecordID); err != nil {
		return err
	}
	comment := model.Comment{
		Record:  recordstore.NewRecord(mutation.RecordID, order.ClinicID, mutation),
		OrderID: order.ID, SharedLabID: order.SharedLabID,
		AuthorID: store.Actor.MemberID, AuthorName: store.Actor.Name, AuthorClinicKind: store.Actor.ClinicKind,
		Body: input.Body, At: store.AllocateTimelineTime(order.ID),
	}
	store.Comments.Put(comment)
	store.ShareWithLab(order, changefeed.TypeComment, comment.ID, comment.GetLabCopy())
	return nil
}

// getOrderInProgress checks a command that changes no status, and that only role may send.
func getOrderInProgress(store *recordstore.Store, mutation payload.Mutation, role model.Role) (model.Order, error) {
	order, err := store.GetVisibleOrder(mutation.RecordID)
	if err != nil {
		return model.Order{}, err
	}
	if !slices.Contains(getRoles(store.Actor, order), role) {
		return model.Order{}, newForbiddenError(store.Actor, mutation)
	}
	if !order.Status.IsInProgress() {
		return model.Order{}, newStatusError(order, mutation)
	}
	return order, checkExpectedState(order, mutation)
}

func setFabrication(order *model.Order, input payload.FabricationInput) {
	order.PromisedDate, order.Carrier, order.TrackingNumber = input.PromisedDate, input.Carrier, input.TrackingNumber
}
