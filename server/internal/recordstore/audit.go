package recordstore

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
)

// AuditEvent is an action on a record that belongs to the clinic OwnerID.
type AuditEvent struct {
	audit.Event
	OwnerID uuid.UUID
}

// RecordAuditEvents logs the events of one actor in the actor's clinic. What a lab does with a practice's record goes
// to that practice's log too, under the names of the member and the lab, and without the lab's user and member ids.
func RecordAuditEvents(db *gorm.DB, events ...AuditEvent) error {
	var (
		entries []audit.Event
		lab     model.Clinic
	)
	for _, event := range events {
		entries = append(entries, event.Event)
		if event.OwnerID == event.Actor.ClinicID {
			continue
		}
		if lab.ID == uuid.Nil {
			if err := db.Take(&lab, "id = ?", event.Actor.ClinicID).Error; err != nil {
				return fmt.Errorf("read clinic %s: %w", event.Actor.ClinicID, err)
			}
		}
		event.Actor = model.Actor{ClinicID: event.OwnerID, Name: event.Actor.Name + " · " + lab.Name}
		entries = append(entries, event.Event)
	}
	return audit.Record(db, entries...)
}

// GetOwnerID returns the clinic of a record that the actor was allowed to use, or the actor's own if the record is gone.
func (store *Store) GetOwnerID(recordType changefeed.RecordType, id uuid.UUID) (uuid.UUID, error) {
	table, hasTable := store.tables[recordType]
	if store.Actor.ClinicKind == model.ClinicKindPractice || !hasTable {
		return store.Actor.ClinicID, nil
	}
	ownerID, err := table.getOwnerID(id)
	return cmp.Or(ownerID, store.Actor.ClinicID), err
}
