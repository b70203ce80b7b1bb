// Package recordstore is the unit of work of one write transaction. Rules read and change records in memory, and
// Flush writes them in bulk, so a batch of 1,000 mutations needs about as many statements as one mutation.
//
// A rule makes all of its checks before its first Put or Delete, because a rejection undoes nothing.
package recordstore

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/notification"
)

// Store holds the records that one actor reads and writes in one transaction.
type Store struct {
	Tx    *changefeed.Transaction
	Actor model.Actor
	Now   api.Instant

	CatalogItems *Table[model.CatalogItem]
	Presets      *Table[model.Preset]
	Fabricators  *Table[model.Fabricator]
	Patients     *Table[model.Patient]
	Evaluations  *Table[model.Evaluation]
	Scans        *Table[model.Scan]
	Orders       *Table[model.Order]
	OrderEvents  *Table[model.OrderEvent]
	Comments     *Table[model.Comment]
	Attachments  *Table[model.Attachment]
	Deliveries   *Table[model.Delivery]

	tables         map[changefeed.RecordType]anyTable
	prefetchIDs    []uuid.UUID
	clinics        map[uuid.UUID]model.Clinic
	labLinks       []model.LabLink
	orderCounter   *orderNumberCounter
	timelineCounts map[uuid.UUID]int
	stageChanges   []notification.StageChange
}

// New returns an empty Store. prefetchIDs are the ids, of any record type, that the caller expects to read.
func New(tx *changefeed.Transaction, actor model.Actor, now time.Time, prefetchIDs []uuid.UUID) *Store {
	store := &Store{
		Tx: tx, Actor: actor, Now: api.NewInstant(now), prefetchIDs: prefetchIDs,
		tables: map[changefeed.RecordType]anyTable{}, clinics: map[uuid.UUID]model.Clinic{},
		timelineCounts: map[uuid.UUID]int{},
	}
	store.CatalogItems = newTable[model.CatalogItem](store, changefeed.TypeCatalogItem)
	store.Presets = newTable[model.Preset](store, changefeed.TypePreset)
	store.Fabricators = newTable[model.Fabricator](store, changefeed.TypeFabricator)
	store.Patients = newTable[model.Patient](store, changefeed.TypePatient)
	store.Evaluations = newTable[model.Evaluation](store, changefeed.TypeEvaluation)
	store.Scans = newTable[model.Scan](store, changefeed.TypeScan)
	store.Orders = newTable[model.Order](store, changefeed.TypeOrder)
	store.Orders.getPayload = func(order model.Order) any { return order.GetPracticeCopy() }
	store.OrderEvents = newTable[model.OrderEvent](store, changefeed.TypeOrderEvent)
	store.Comments = newTable[model.Comment](store, changefeed.TypeComment)
	store.Attachments = newTable[model.Attachment](store, changefeed.TypeAttachment)
	store.Deliveries = newTable[model.Delivery](store, changefeed.TypeDelivery)
	return store
}

// NewForServer returns a Store for a change that the server makes to the records of clinicID.
func NewForServer(tx *changefeed.Transaction, clinicID uuid.UUID, now time.Time) *Store {
	return New(tx, model.Actor{ClinicID: clinicID}, now, nil)
}

// NewRevision returns the Record that a save produces: the next version, identified by the mutation.
func (store *Store) NewRevision(mutation payload.Mutation) model.Record {
	record := NewRecord(mutation.RecordID, store.Actor.ClinicID, mutation)
	if mutation.Version != nil {
		record.Version = *mutation.Version + 1
	}
	return record
}

// NewRecord returns version 1 of a record of clinicID that mutation creates.
func NewRecord(id, clinicID uuid.UUID, mutation payload.Mutation) model.Record {
	return model.Record{ID: id, ClinicID: clinicID, Version: 1, LastMutationID: &mutation.ID}
}

// NewNotFoundError returns the one error for an unknown record, a deleted one and another clinic's.
func NewNotFoundError(recordType changefeed.RecordType, id uuid.UUID) error {
	return model.Errorf(model.CodeNotFound, "%s %s was not found", recordType, id)
}

// AddStageChange queues a notification to the members of clinicIDs about the order's current status.
func (store *Store) AddStageChange(order model.Order, clinicIDs []uuid.UUID) {
	store.stageChanges = append(store.stageChanges, notification.StageChange{
		OrderNumber: order.Number, Status: string(order.Status), ClinicIDs: clinicIDs,
		ActorID: store.Actor.MemberID, At: store.Now.Time,
	})
	for _, clinicID := range clinicIDs {
		store.Tx.Wake(clinicID)
	}
}

// Flush writes the changed rows, the feeds and the notifications. Call it once, last in the transaction.
func (store *Store) Flush() error {
	for _, table := range store.tables {
		if err := table.flush(); err != nil {
			return err
		}
	}
	if err := store.flushOrderCounter(); err != nil {
		return err
	}
	// Notifications follow the feeds, because the labs' counter locks order them.
	if err := store.Tx.Flush(); err != nil {
		return err
	}
	for _, change := range store.stageChanges {
		if err := notification.RecordStageChange(store.Tx.DB, change); err != nil {
			return fmt.Errorf("notify stage change: %w", err)
		}
	}
	return nil
}

// ShareWithLab writes labCopy, a record that belongs to order, to the feed of the order's lab, if it is shared with one.
func (store *Store) ShareWithLab(order model.Order, recordType changefeed.RecordType, id uuid.UUID, labCopy any) {
	if order.SharedLabID != nil {
		store.Tx.Put(*order.SharedLabID, recordType, id, labCopy)
	}
}
