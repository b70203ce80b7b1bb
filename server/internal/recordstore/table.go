package recordstore

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/sqlarray"
)

type entity interface {
	GetRecord() model.Record
}

// anyTable is what a Store needs of its tables whatever their entity.
type anyTable interface {
	getOwnerID(id uuid.UUID) (uuid.UUID, error)
	flush() error
}

type cachedRow[Entity entity] struct {
	value Entity
	// isPresent is false for a row that never existed or was deleted. isStored is its state in the database.
	isPresent, isStored, isDirty bool
}

// Table caches the rows of one entity for one transaction. It returns copies, so only Put and Delete change a row.
type Table[Entity entity] struct {
	store      *Store
	recordType changefeed.RecordType
	// getPayload returns what the owner's feed holds for an entity.
	getPayload   func(Entity) any
	rows         map[uuid.UUID]*cachedRow[Entity]
	dirtyIDs     []uuid.UUID
	isPrefetched bool
}

func newTable[Entity entity](store *Store, recordType changefeed.RecordType) *Table[Entity] {
	table := &Table[Entity]{
		store:      store,
		recordType: recordType,
		getPayload: func(value Entity) any { return value },
		rows:       map[uuid.UUID]*cachedRow[Entity]{},
	}
	store.tables[recordType] = table
	return table
}

// Get returns the row id of the actor's clinic. Another clinic's row gives the same not_found as an unknown id.
func (table *Table[Entity]) Get(id uuid.UUID) (Entity, error) {
	return table.getIf(id, func(value Entity) bool { return value.GetRecord().ClinicID == table.store.Actor.ClinicID })
}

// GetCurrent returns the row that mutation names, if the mutation's version is the current one.
func (table *Table[Entity]) GetCurrent(mutation payload.Mutation) (Entity, error) {
	value, err := table.Get(mutation.RecordID)
	if err != nil {
		return value, err
	}
	return value, value.GetRecord().CheckVersion(mutation.Version, mutation.BaseMutationID)
}

// GetForSave is GetCurrent for a mutation that may be a create. A create of an unused id gives the zero Entity.
func (table *Table[Entity]) GetForSave(mutation payload.Mutation) (value Entity, isNew bool, err error) {
	if mutation.Version == nil {
		return value, true, table.CheckUnused(mutation.RecordID)
	}
	value, err = table.GetCurrent(mutation)
	return value, false, err
}

// CheckUnused returns version_conflict if the actor's clinic has the row id, and not_found if another clinic has it.
func (table *Table[Entity]) CheckUnused(id uuid.UUID) error {
	row, err := table.loadRow(id)
	if err != nil || !row.isPresent {
		return err
	}
	value, err := table.Get(id)
	if err != nil {
		return err
	}
	return value.GetRecord().CheckVersion(nil, nil)
}

// List returns the rows that match a SQL condition, this transaction's writes included. It has no clinic filter:
// the condition must name a parent record that the caller has loaded.
func (table *Table[Entity]) List(condition string, arguments ...any) ([]Entity, error) {
	if err := table.flush(); err != nil {
		return nil, err
	}
	return table.queryRows(table.store.Tx.DB.Where(condition, arguments...))
}

// Put creates or replaces a row, and writes it to its owner's feed. An existing row must have been read first.
func (table *Table[Entity]) Put(value Entity) {
	record := value.GetRecord()
	row := table.markDirty(record.ID)
	row.value, row.isPresent = value, true
	table.store.Tx.Put(record.ClinicID, table.recordType, record.ID, table.getPayload(value))
}

// Delete removes rows that were read from this table, and writes their tombstones to the owner's feed.
func (table *Table[Entity]) Delete(values ...Entity) {
	for _, value := range values {
		record := value.GetRecord()
		table.markDirty(record.ID).isPresent = false
		table.store.Tx.Delete(record.ClinicID, table.recordType, record.ID)
	}
}

// DeleteWhere deletes the rows that List returns for the condition.
func (table *Table[Entity]) DeleteWhere(condition string, arguments ...any) error {
	values, err := table.List(condition, arguments...)
	table.Delete(values...)
	return err
}

func (table *Table[Entity]) getIf(id uuid.UUID, isVisible func(Entity) bool) (Entity, error) {
	var zero Entity
	row, err := table.loadRow(id)
	if err != nil {
		return zero, err
	}
	if !row.isPresent || !isVisible(row.value) {
		return zero, NewNotFoundError(table.recordType, id)
	}
	return row.value, nil
}

// getOwnerID returns uuid.Nil for an unknown id.
func (table *Table[Entity]) getOwnerID(id uuid.UUID) (uuid.UUID, error) {
	row, err := table.loadRow(id)
	if err != nil {
		return uuid.Nil, err
	}
	return row.value.GetRecord().ClinicID, nil
}

// loadRow reads all of the store's prefetch ids on the table's first use, so that a batch needs one query per table.
func (table *Table[Entity]) loadRow(id uuid.UUID) (*cachedRow[Entity], error) {
	if row := table.rows[id]; row != nil {
		return row, nil
	}
	ids := []uuid.UUID{id}
	if !table.isPrefetched {
		ids = append(ids, table.store.prefetchIDs...)
		table.isPrefetched = true
	}
	if _, err := table.queryRows(sqlarray.SelectByIDs(table.store.Tx.DB.Model(new(Entity)), ids)); err != nil {
		return nil, err
	}
	for _, requestedID := range ids {
		if table.rows[requestedID] == nil {
			table.rows[requestedID] = &cachedRow[Entity]{}
		}
	}
	return table.rows[id], nil
}

func (table *Table[Entity]) queryRows(query *gorm.DB) ([]Entity, error) {
	var values []Entity
	if err := query.Find(&values).Error; err != nil {
		return nil, fmt.Errorf("read %s rows: %w", table.recordType, err)
	}
	for _, value := range values {
		if id := value.GetRecord().ID; table.rows[id] == nil {
			table.rows[id] = &cachedRow[Entity]{value: value, isPresent: true, isStored: true}
		}
	}
	return values, nil
}

func (table *Table[Entity]) markDirty(id uuid.UUID) *cachedRow[Entity] {
	if table.rows[id] == nil {
		table.rows[id] = &cachedRow[Entity]{}
	}
	row := table.rows[id]
	if !row.isDirty {
		row.isDirty = true
		table.dirtyIDs = append(table.dirtyIDs, id)
	}
	return row
}

// flush writes the dirty rows with one statement for each kind of change. New rows use a plain INSERT, so that an id
// which another clinic takes concurrently fails the transaction and is never overwritten.
func (table *Table[Entity]) flush() error {
	var (
		deletedIDs        []uuid.UUID
		updated, inserted []Entity
	)
	for _, id := range table.dirtyIDs {
		row := table.rows[id]
		switch {
		case row.isPresent && row.isStored:
			updated = append(updated, row.value)
		case row.isPresent:
			inserted = append(inserted, row.value)
		case row.isStored:
			deletedIDs = append(deletedIDs, id)
		}
		row.isStored, row.isDirty = row.isPresent, false
	}
	table.dirtyIDs = nil

	db := table.store.Tx.DB
	if len(deletedIDs) > 0 {
		if err := db.Where("id = ANY(?::uuid[])", sqlarray.OfIDs(deletedIDs)).Delete(new(Entity)).Error; err != nil {
			return fmt.Errorf("delete %d %s rows: %w", len(deletedIDs), table.recordType, err)
		}
	}
	if err := replaceRows(db, updated); err != nil {
		return fmt.Errorf("update %d %s rows: %w", len(updated), table.recordType, err)
	}
	if err := insertRows(db, inserted); err != nil {
		return fmt.Errorf("insert %d %s rows: %w", len(inserted), table.recordType, err)
	}
	return nil
}
