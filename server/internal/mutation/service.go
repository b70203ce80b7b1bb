// Package mutation applies the batches that devices push: in order, in one transaction, and each mutation exactly once.
package mutation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/api/payload"
	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
	"trimline/server/internal/sqlarray"
)

// MaxBatchByteCount limits the body of POST /sync.
const MaxBatchByteCount = 2 << 20

// Service applies batches.
type Service struct {
	db       *gorm.DB
	feed     *changefeed.Feed
	now      func() time.Time
	contract contract
}

// NewService returns a Service that reads the time from now.
func NewService(db *gorm.DB, feed *changefeed.Feed, now func() time.Time) (*Service, error) {
	loadedContract, err := loadContract()
	if err != nil {
		return nil, err
	}
	return &Service{db: db, feed: feed, now: now, contract: loadedContract}, nil
}

// ApplyBatch applies the mutations of a PushRequest in order, up to the first rejection. The mutations before it
// commit. A mutation id that has a stored result gets that result again, and has no further effect.
func (s *Service) ApplyBatch(ctx context.Context, actor model.Actor, body []byte) (payload.PushResponse, error) {
	batch, err := s.contract.decodeBatch(body)
	if err != nil {
		return payload.PushResponse{}, err
	}
	var referencedIDs []uuid.UUID
	for _, item := range batch {
		referencedIDs = append(append(referencedIDs, item.RecordID), getReferencedIDs(item.input)...)
	}
	practiceIDs, err := s.listPracticeIDs(ctx, actor, referencedIDs)
	if err != nil {
		return payload.PushResponse{}, err
	}

	var response payload.PushResponse
	err = s.feed.Transact(ctx, practiceIDs, func(tx *changefeed.Transaction) (err error) {
		store := recordstore.New(tx, actor, s.now(), referencedIDs)
		if response, err = applyMutations(store, batch); err != nil {
			return err
		}
		return store.Flush()
	})
	return response, err
}

// listPracticeIDs returns the practices whose records the batch can touch: the actor's own, or for a lab the owners
// of the orders that the batch names.
func (s *Service) listPracticeIDs(ctx context.Context, actor model.Actor, referencedIDs []uuid.UUID) ([]uuid.UUID, error) {
	if isPractice(actor) {
		return []uuid.UUID{actor.ClinicID}, nil
	}
	var practiceIDs []uuid.UUID
	owners := s.db.WithContext(ctx).Model(&model.Order{}).Select("clinic_id").Where("shared_lab_id = ?", actor.ClinicID)
	if err := sqlarray.SelectByIDs(owners, referencedIDs).Scan(&practiceIDs).Error; err != nil {
		return nil, fmt.Errorf("list practices for a batch of lab %s: %w", actor.ClinicID, err)
	}
	return practiceIDs, nil
}

func applyMutations(store *recordstore.Store, batch []decodedMutation) (payload.PushResponse, error) {
	response := payload.PushResponse{AppliedIds: make([]uuid.UUID, 0, len(batch))}
	results, err := loadResults(store.Tx.DB, batch)
	if err != nil {
		return response, err
	}
	var (
		newResults   []mutationResult
		appliedItems []decodedMutation
	)
	for _, item := range batch {
		result, isReplay := results[item.ID]
		if !isReplay {
			if result, err = applyMutation(store, item); err != nil {
				return response, err
			}
			results[item.ID] = result
			newResults = append(newResults, result)
		}
		if result.ClinicID != store.Actor.ClinicID {
			result.Rejection = newRejection(item.ID, model.Errorf(model.CodeNotFound, "mutation %s was not found", item.ID))
		}
		if result.Rejection != nil {
			response.Rejection = result.Rejection
			break
		}
		response.AppliedIds = append(response.AppliedIds, item.ID)
		if !isReplay {
			appliedItems = append(appliedItems, item)
		}
	}
	if err := storeResults(store.Tx.DB, store.Actor.ClinicID, newResults); err != nil {
		return response, err
	}
	return response, auditMutations(store, appliedItems)
}

// applyMutation turns a rule's coded error into a rejection. Any other error aborts the batch.
func applyMutation(store *recordstore.Store, item decodedMutation) (mutationResult, error) {
	result := mutationResult{ID: item.ID, ClinicID: store.Actor.ClinicID}
	initialWriteCount := store.Tx.GetWriteCount()
	err := dispatchMutation(store, item)
	refusal, isRefusal := errors.AsType[*model.Error](err)
	if !isRefusal {
		return result, err
	}
	if store.Tx.GetWriteCount() != initialWriteCount {
		return result, fmt.Errorf("mutation %s of type %s wrote before its refusal %s", item.ID, item.Type, refusal.Code)
	}
	result.Rejection = newRejection(item.ID, refusal)
	return result, nil
}

func dispatchMutation(store *recordstore.Store, item decodedMutation) error {
	if item.validationError != nil {
		return item.validationError
	}
	typeHandler := handlers[item.Type]
	if !typeHandler.isAllowed(store.Actor) {
		return model.Errorf(model.CodeForbidden, "role %s of a %s may not send %s",
			store.Actor.Role, store.Actor.ClinicKind, item.Type)
	}
	return typeHandler.apply(store, item.Mutation, item.input)
}

func newRejection(mutationID uuid.UUID, refusal *model.Error) *payload.Rejection {
	return &payload.Rejection{
		MutationID: mutationID, Code: string(refusal.Code), Message: refusal.Message, Fields: refusal.Fields,
	}
}

func auditMutations(store *recordstore.Store, items []decodedMutation) error {
	events := make([]recordstore.AuditEvent, len(items))
	for index, item := range items {
		action, recordType := string(item.Type), handlers[item.Type].recordType
		if access, isAccess := item.input.(payload.AccessInput); isAccess {
			action, recordType = string(access.Action), changefeed.RecordType(access.RecordType)
		}
		ownerID, err := store.GetOwnerID(recordType, item.RecordID)
		if err != nil {
			return err
		}
		events[index] = recordstore.AuditEvent{OwnerID: ownerID, Event: audit.Event{
			Actor: store.Actor, Action: action, RecordType: string(recordType), RecordID: item.RecordID, At: store.Now.Time,
		}}
	}
	return recordstore.RecordAuditEvents(store.Tx.DB, events...)
}
