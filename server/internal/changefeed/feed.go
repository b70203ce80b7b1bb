// Package changefeed keeps each clinic's compacted feed: one row per record, with a sequence number and the record's
// JSON or a tombstone. The numbers come from the clinic's counter row, which stays locked until commit, so sequence
// order is commit order and a cursor never skips a row.
package changefeed

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

// RecordType is the `type` of a feed change.
type RecordType string

// The record types of records.yaml.
const (
	TypeClinic      RecordType = "clinic"
	TypeMember      RecordType = "member"
	TypeLabLink     RecordType = "labLink"
	TypeCatalogItem RecordType = "catalogItem"
	TypePreset      RecordType = "preset"
	TypeFabricator  RecordType = "fabricator"
	TypePatient     RecordType = "patient"
	TypeEvaluation  RecordType = "evaluation"
	TypeScan        RecordType = "scan"
	TypeOrder       RecordType = "order"
	TypeOrderEvent  RecordType = "orderEvent"
	TypeComment     RecordType = "comment"
	TypeAttachment  RecordType = "attachment"
	TypeDelivery    RecordType = "delivery"
)

// Feed writes and reads the clinics' feeds, and wakes their subscribers.
type Feed struct {
	db     *gorm.DB
	logger *slog.Logger
	hub    *hub
	relay  *relay
}

// New returns a Feed. Subscribers on other instances are woken only while Run is running.
func New(db *gorm.DB, redisClient *redis.Client, logger *slog.Logger) *Feed {
	subscriberHub := newHub()
	return &Feed{db: db, logger: logger, hub: subscriberHub, relay: newRelay(redisClient, subscriberHub, logger)}
}

// Transact calls write in one database transaction, after locking the counters of lockedClinicIDs. These must include
// every practice whose records write reads or changes. Other clinics' counters are locked when their feeds are written.
// write must do no network or file I/O.
func (feed *Feed) Transact(ctx context.Context, lockedClinicIDs []uuid.UUID, write func(tx *Transaction) error) error {
	var tx *Transaction
	err := feed.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx = newTransaction(db)
		if err := tx.lockCounters(lockedClinicIDs); err != nil {
			return err
		}
		if err := write(tx); err != nil {
			return err
		}
		return tx.Flush()
	})
	if err != nil {
		return err
	}
	for _, committed := range tx.notices {
		feed.hub.dispatch(committed)
		feed.relay.enqueue(committed)
	}
	return nil
}

// RotateEpoch invalidates every cursor, so that devices pull from zero. Run it after restoring a backup.
func RotateEpoch(ctx context.Context, db *gorm.DB) error {
	if err := db.WithContext(ctx).Exec("UPDATE sync_epoch SET epoch = gen_random_uuid()").Error; err != nil {
		return fmt.Errorf("rotate sync epoch: %w", err)
	}
	return nil
}
