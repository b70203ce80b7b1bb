package changefeed

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/sqlarray"
)

type entryKey struct {
	clinicID   uuid.UUID
	recordType RecordType
	recordID   uuid.UUID
}

// Transaction buffers feed writes and stores them in bulk. The last write to a record wins.
type Transaction struct {
	// DB is the open database transaction.
	DB *gorm.DB

	lockedClinicIDs []uuid.UUID
	pendingKeys     []entryKey
	pendingRecords  map[entryKey]any
	writeCount      int
	notices         map[uuid.UUID]notice
}

func newTransaction(db *gorm.DB) *Transaction {
	return &Transaction{DB: db, pendingRecords: map[entryKey]any{}, notices: map[uuid.UUID]notice{}}
}

// Put writes record to the feed of clinicID. record is encoded as JSON at Flush, and must not change until then.
func (tx *Transaction) Put(clinicID uuid.UUID, recordType RecordType, recordID uuid.UUID, record any) {
	key := entryKey{clinicID, recordType, recordID}
	if _, isPending := tx.pendingRecords[key]; !isPending {
		tx.pendingKeys = append(tx.pendingKeys, key)
	}
	tx.pendingRecords[key] = record
	tx.writeCount++
	if recordType == TypeMember {
		tx.Wake(clinicID)
	}
}

// Delete replaces the record's payload in the feed of clinicID with a tombstone.
func (tx *Transaction) Delete(clinicID uuid.UUID, recordType RecordType, recordID uuid.UUID) {
	tx.Put(clinicID, recordType, recordID, nil)
}

// Wake signals Subscription.MemberEvents for clinicID after commit. A write to a member record does so too.
func (tx *Transaction) Wake(clinicID uuid.UUID) {
	tx.notices[clinicID] = notice{ClinicID: clinicID, Sequence: tx.notices[clinicID].Sequence, HasMemberEvent: true}
}

// HasLock reports whether the counter of clinicID was locked when the transaction began.
func (tx *Transaction) HasLock(clinicID uuid.UUID) bool {
	return slices.Contains(tx.lockedClinicIDs, clinicID)
}

// GetWriteCount returns the number of Put and Delete calls so far.
func (tx *Transaction) GetWriteCount() int {
	return tx.writeCount
}

// HasEntry reports whether the feed of clinicID holds the record or its tombstone.
func (tx *Transaction) HasEntry(clinicID uuid.UUID, recordType RecordType, recordID uuid.UUID) (bool, error) {
	if _, isPending := tx.pendingRecords[entryKey{clinicID, recordType, recordID}]; isPending {
		return true, nil
	}
	var hasEntry bool
	err := tx.DB.Raw(
		"SELECT EXISTS (SELECT FROM feed_entries WHERE clinic_id = ? AND record_type = ? AND record_id = ?)",
		clinicID, recordType, recordID,
	).Scan(&hasEntry).Error
	if err != nil {
		return false, fmt.Errorf("find feed entry of %s %s: %w", recordType, recordID, err)
	}
	return hasEntry, nil
}

// Flush locks the counters of the written feeds and stores the buffered writes. Transact calls it before commit.
func (tx *Transaction) Flush() error {
	if len(tx.pendingKeys) == 0 {
		return nil
	}
	entryCounts := map[uuid.UUID]int64{}
	for _, key := range tx.pendingKeys {
		entryCounts[key.clinicID]++
	}
	counters, err := tx.advanceCounters(entryCounts)
	if err != nil {
		return err
	}
	sequences := map[uuid.UUID]int64{}
	for _, advanced := range counters {
		clinicID := advanced.ClinicID
		sequences[clinicID] = advanced.LastSequence - entryCounts[clinicID]
		tx.notices[clinicID] = notice{
			ClinicID: clinicID, Sequence: advanced.LastSequence, HasMemberEvent: tx.notices[clinicID].HasMemberEvent,
		}
	}
	if err := tx.storeEntries(sequences); err != nil {
		return err
	}
	tx.pendingKeys = nil
	clear(tx.pendingRecords)
	return nil
}

// storeEntries numbers each clinic's pending entries from previousSequences[clinicID] + 1.
func (tx *Transaction) storeEntries(previousSequences map[uuid.UUID]int64) error {
	var (
		clinicIDs, recordIDs []uuid.UUID
		recordTypes          []string
		sequences            []int64
		payloads             []string
	)
	for _, key := range tx.pendingKeys {
		payload, err := json.Marshal(tx.pendingRecords[key])
		if err != nil {
			return fmt.Errorf("encode %s %s: %w", key.recordType, key.recordID, err)
		}
		previousSequences[key.clinicID]++
		clinicIDs = append(clinicIDs, key.clinicID)
		recordTypes = append(recordTypes, string(key.recordType))
		recordIDs = append(recordIDs, key.recordID)
		sequences = append(sequences, previousSequences[key.clinicID])
		payloads = append(payloads, string(payload))
	}
	err := tx.DB.Exec(`
		INSERT INTO feed_entries (clinic_id, record_type, record_id, sequence, payload)
		SELECT * FROM unnest(?::uuid[], ?::text[], ?::uuid[], ?::bigint[], ?::text[])
		ON CONFLICT (clinic_id, record_type, record_id)
		DO UPDATE SET sequence = excluded.sequence, payload = excluded.payload`,
		sqlarray.OfIDs(clinicIDs), sqlarray.Of(recordTypes), sqlarray.OfIDs(recordIDs), sqlarray.Of(sequences),
		sqlarray.Of(payloads),
	).Error
	if err != nil {
		return fmt.Errorf("store %d feed entries: %w", len(payloads), err)
	}
	return nil
}

type counter struct {
	ClinicID     uuid.UUID
	LastSequence int64
}

func (tx *Transaction) lockCounters(clinicIDs []uuid.UUID) error {
	if len(clinicIDs) == 0 {
		return nil
	}
	increments := map[uuid.UUID]int64{}
	for _, clinicID := range clinicIDs {
		increments[clinicID] = 0
	}
	tx.lockedClinicIDs = clinicIDs
	_, err := tx.advanceCounters(increments)
	return err
}

// advanceCounters locks each counter until commit and adds its increment. Every transaction locks practices before
// labs, each in id order, so none can deadlock.
func (tx *Transaction) advanceCounters(increments map[uuid.UUID]int64) ([]counter, error) {
	var (
		clinicIDs []uuid.UUID
		amounts   []int64
	)
	for clinicID, amount := range increments {
		clinicIDs = append(clinicIDs, clinicID)
		amounts = append(amounts, amount)
	}
	var counters []counter
	err := tx.DB.Raw(`
		INSERT INTO feed_counters (clinic_id, last_sequence)
		SELECT clinics.id, increments.amount
		FROM unnest(?::uuid[], ?::bigint[]) AS increments (clinic_id, amount)
		JOIN clinics ON clinics.id = increments.clinic_id
		ORDER BY clinics.kind = 'lab', clinics.id
		ON CONFLICT (clinic_id) DO UPDATE SET last_sequence = feed_counters.last_sequence + excluded.last_sequence
		RETURNING clinic_id, last_sequence`,
		sqlarray.OfIDs(clinicIDs), sqlarray.Of(amounts),
	).Scan(&counters).Error
	if err != nil {
		return nil, fmt.Errorf("lock feed counters of clinics %v: %w", clinicIDs, err)
	}
	return counters, nil
}
