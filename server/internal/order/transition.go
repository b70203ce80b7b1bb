package order

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// rule is one row of order-transitions.json. A nil To means the status before the hold.
type rule struct {
	Action payload.MutationType `json:"action"`
	From   model.OrderStatus    `json:"from"`
	To     *model.OrderStatus   `json:"to"`
	Role   model.Role           `json:"role"`
}

var rules = mustDecodeRules()

func mustDecodeRules() (decoded []rule) {
	if err := json.Unmarshal(api.OrderTransitions, &decoded); err != nil {
		panic(fmt.Errorf("decode embedded order-transitions.json: %w", err))
	}
	return decoded
}

// Transition is a permitted status change that has not been written yet.
type Transition struct {
	// Order is written by Commit. The caller may change any field but Status.
	Order model.Order

	store    *recordstore.Store
	mutation payload.Mutation
	toStatus model.OrderStatus
}

// BeginTransition checks a command against the order that its sender saw and against the transition table.
func BeginTransition(store *recordstore.Store, mutation payload.Mutation) (*Transition, error) {
	order, err := store.GetVisibleOrder(mutation.RecordID)
	if err != nil {
		return nil, err
	}
	transition, err := findTransition(store, mutation, order)
	if err != nil {
		return nil, err
	}
	return transition, checkExpectedState(order, mutation)
}

// Commit writes the new status together with its timeline event and its notifications.
func (transition *Transition) Commit(note string) error {
	store, order := transition.store, transition.Order
	event := model.OrderEvent{
		Record:  recordstore.NewRecord(transition.mutation.ID, order.ClinicID, transition.mutation),
		OrderID: order.ID, SharedLabID: order.SharedLabID,
		Action: transition.mutation.Type, FromStatus: order.Status, ToStatus: transition.toStatus,
		ActorID: store.Actor.MemberID, ActorName: store.Actor.Name, ActorClinicKind: store.Actor.ClinicKind,
		Note: note, At: store.AllocateTimelineTime(order.ID),
	}
	if event.ToStatus == model.OrderStatusOnHold {
		event.Problem = order.Problem
	}
	store.OrderEvents.Put(event)
	store.ShareWithLab(order, changefeed.TypeOrderEvent, event.ID, event.GetLabCopy())

	order.Status = transition.toStatus
	if order.Status != model.OrderStatusOnHold {
		order.HoldReason, order.Problem, order.StatusBeforeHold = "", nil, nil
	}
	notifiedClinicIDs := []uuid.UUID{order.ClinicID}
	if order.SharedLabID != nil {
		notifiedClinicIDs = append(notifiedClinicIDs, *order.SharedLabID)
	}
	store.AddStageChange(order, notifiedClinicIDs)

	if order.Status == model.OrderStatusDraft {
		return putWithdrawnOrder(store, order)
	}
	return putOrder(store, order)
}

func findTransition(store *recordstore.Store, mutation payload.Mutation, order model.Order) (*Transition, error) {
	isPermitted := false
	for _, candidate := range rules {
		if candidate.Action != mutation.Type || !slices.Contains(getRoles(store.Actor, order), candidate.Role) {
			continue
		}
		isPermitted = true
		if candidate.From != order.Status {
			continue
		}
		toStatus := candidate.To
		if toStatus == nil {
			toStatus = order.StatusBeforeHold
		}
		return &Transition{Order: order, store: store, mutation: mutation, toStatus: *toStatus}, nil
	}
	if !isPermitted {
		return nil, newForbiddenError(store.Actor, mutation)
	}
	return nil, newStatusError(order, mutation)
}

// getRoles returns the roles in which actor acts on order. A practice records the stages of its own fabricator.
func getRoles(actor model.Actor, order model.Order) []model.Role {
	switch {
	case actor.ClinicKind == model.ClinicKindLab:
		return []model.Role{model.RoleTechnician}
	case order.FabricatorID != nil:
		return []model.Role{model.RoleClinician, model.RoleTechnician}
	default:
		return []model.Role{model.RoleClinician}
	}
}

// checkExpectedState refuses a command whose sender saw another status or another submission of the order.
func checkExpectedState(order model.Order, mutation payload.Mutation) error {
	if mutation.ExpectedStatus == nil {
		return model.NewFieldError("expectedStatus", model.FieldRequired)
	}
	if model.OrderStatus(*mutation.ExpectedStatus) != order.Status {
		return model.Errorf(model.CodeStatusConflict, "order %s has status %s, not expectedStatus", order.ID, order.Status)
	}
	if !model.AreEqual(mutation.SubmissionID, order.SubmissionID) {
		return model.Errorf(model.CodeStatusConflict, "submissionId is not the current submission of order %s", order.ID)
	}
	return nil
}

func newForbiddenError(actor model.Actor, mutation payload.Mutation) error {
	return model.Errorf(model.CodeForbidden, "a %s may not send %s for order %s",
		actor.ClinicKind, mutation.Type, mutation.RecordID)
}

func newStatusError(order model.Order, mutation payload.Mutation) error {
	return model.Errorf(model.CodeStatusConflict, "%s is not allowed for order %s in status %s",
		mutation.Type, order.ID, order.Status)
}
