// Package delivery holds the rules for scheduling deliveries and recording their outcomes.
package delivery

import (
	"time"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/order"
	"trimline/server/internal/outbox"
	"trimline/server/internal/recordstore"
)

const maxLeadTime = 365 * 24 * time.Hour

// Schedule books the delivery of a ready order.
func Schedule(store *recordstore.Store, mutation payload.Mutation, input payload.ScheduleDeliveryInput) error {
	transition, delivery, err := beginNewDelivery(store, mutation, input.DeliveryID)
	if err != nil {
		return err
	}
	if err := checkWindow(input.ScheduledAt, store.GetActionTime(mutation)); err != nil {
		return err
	}
	delivery.ScheduledAt, delivery.LocationType, delivery.Address = input.ScheduledAt, input.LocationType, input.Address
	delivery.Recipient, delivery.Note = input.Recipient, input.Note
	store.Deliveries.Put(delivery)
	if err := outbox.Enqueue(store.Tx.DB, model.JobDeliveryScheduled, delivery.ID, store.Now.Time); err != nil {
		return err
	}
	return transition.Commit("")
}

// Reschedule replaces the details of a scheduled delivery. The patient is mailed only if the time or location changed.
func Reschedule(store *recordstore.Store, mutation payload.Mutation, input payload.DeliveryInput) error {
	delivery, err := store.Deliveries.GetCurrent(mutation)
	if err != nil {
		return err
	}
	if err := checkScheduled(delivery); err != nil {
		return err
	}
	isTimeChanged := !input.ScheduledAt.Equal(delivery.ScheduledAt.Time)
	if isTimeChanged {
		if err := checkWindow(input.ScheduledAt, store.GetActionTime(mutation)); err != nil {
			return err
		}
	}
	isLocationChanged := input.LocationType != delivery.LocationType || input.Address != delivery.Address

	delivery.Record = store.NewRevision(mutation)
	delivery.ScheduledAt, delivery.LocationType, delivery.Address = input.ScheduledAt, input.LocationType, input.Address
	delivery.Recipient, delivery.Note = input.Recipient, input.Note
	store.Deliveries.Put(delivery)
	if !isTimeChanged && !isLocationChanged {
		return nil
	}
	return outbox.Enqueue(store.Tx.DB, model.JobDeliveryRescheduled, delivery.ID, store.Now.Time)
}

// Complete marks the scheduled delivery and its order as delivered.
func Complete(store *recordstore.Store, mutation payload.Mutation, input payload.CompleteDeliveryInput) error {
	transition, delivery, err := beginOutcome(store, mutation, input.DeliveryID)
	if err != nil {
		return err
	}
	putDelivered(store, mutation, delivery, input.FittingNote, input.ProofOfDelivery)
	return transition.Commit("")
}

// DeliverNow books and completes a walk-in delivery at the clinic.
func DeliverNow(store *recordstore.Store, mutation payload.Mutation, input payload.DeliverOrderInput) error {
	transition, delivery, err := beginNewDelivery(store, mutation, input.DeliveryID)
	if err != nil {
		return err
	}
	delivery.ScheduledAt = store.GetActionTime(mutation)
	delivery.LocationType, delivery.Recipient = payload.LocationTypeClinic, input.Recipient
	putDelivered(store, mutation, delivery, input.FittingNote, input.ProofOfDelivery)
	return transition.Commit("")
}

// Fail records why the scheduled delivery failed, and returns its order to ready.
func Fail(store *recordstore.Store, mutation payload.Mutation, input payload.FailDeliveryInput) error {
	transition, delivery, err := beginOutcome(store, mutation, input.DeliveryID)
	if err != nil {
		return err
	}
	delivery.State, delivery.CompletedAt = model.DeliveryStateFailed, new(store.GetActionTime(mutation))
	delivery.FailReason = input.FailReason
	store.Deliveries.Put(delivery)
	return transition.Commit(input.FailReason)
}

// Cancel cancels the scheduled delivery, and returns its order to ready.
func Cancel(store *recordstore.Store, mutation payload.Mutation, input payload.CancelDeliveryInput) error {
	transition, delivery, err := beginOutcome(store, mutation, input.DeliveryID)
	if err != nil {
		return err
	}
	if err := order.CancelDelivery(store, delivery); err != nil {
		return err
	}
	return transition.Commit("")
}

func beginNewDelivery(
	store *recordstore.Store, mutation payload.Mutation, deliveryID uuid.UUID,
) (*order.Transition, model.Delivery, error) {
	transition, err := order.BeginTransition(store, mutation)
	if err != nil {
		return nil, model.Delivery{}, err
	}
	delivery := model.Delivery{
		Record:  recordstore.NewRecord(deliveryID, store.Actor.ClinicID, mutation),
		OrderID: transition.Order.ID, State: model.DeliveryStateScheduled, Messages: []model.DeliveryMessage{},
	}
	return transition, delivery, store.Deliveries.CheckUnused(deliveryID)
}

func beginOutcome(
	store *recordstore.Store, mutation payload.Mutation, deliveryID uuid.UUID,
) (*order.Transition, model.Delivery, error) {
	transition, err := order.BeginTransition(store, mutation)
	if err != nil {
		return nil, model.Delivery{}, err
	}
	delivery, err := store.Deliveries.Get(deliveryID)
	if err != nil {
		return nil, model.Delivery{}, err
	}
	if delivery.OrderID != transition.Order.ID {
		return nil, model.Delivery{}, recordstore.NewNotFoundError(changefeed.TypeDelivery, deliveryID)
	}
	return transition, delivery, checkScheduled(delivery)
}

func putDelivered(
	store *recordstore.Store, mutation payload.Mutation, delivery model.Delivery,
	fittingNote string, proof *payload.ProofOfDelivery,
) {
	delivery.State, delivery.CompletedAt = model.DeliveryStateDelivered, new(store.GetActionTime(mutation))
	delivery.FittingNote, delivery.ProofOfDelivery = fittingNote, proof
	store.Deliveries.Put(delivery)
}

// checkScheduled guards every edit, so a finished delivery and its signed proof never change.
func checkScheduled(delivery model.Delivery) error {
	if delivery.State != model.DeliveryStateScheduled {
		return model.Errorf(model.CodeStatusConflict, "delivery %s has state %s, expected scheduled", delivery.ID, delivery.State)
	}
	return nil
}

func checkWindow(scheduledAt, actionTime api.Instant) error {
	if scheduledAt.Before(actionTime.Time) {
		return model.Errorf(model.CodeDeliveryInPast, "scheduledAt is before the time of the mutation")
	}
	if scheduledAt.Sub(actionTime.Time) > maxLeadTime {
		return model.Errorf(model.CodeDeliveryTooFar, "scheduledAt is more than 365 days after the time of the mutation")
	}
	return nil
}
