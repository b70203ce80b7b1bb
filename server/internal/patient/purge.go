package patient

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// RetentionPeriod is how long a deleted patient can be restored.
const RetentionPeriod = 30 * 24 * time.Hour

// PurgeDeleted removes each patient that was deleted more than RetentionPeriod before now, with all dependent rows and
// their feed payloads. Their files become orphans, which the file clean-up removes.
func PurgeDeleted(ctx context.Context, db *gorm.DB, feed *changefeed.Feed, now time.Time) error {
	deadline := now.Add(-RetentionPeriod)
	var candidates []model.Record
	err := db.WithContext(ctx).Table("patients").Select("id, clinic_id").Find(&candidates, "deleted_at < ?", deadline).Error
	if err != nil {
		return fmt.Errorf("list patients deleted before %s: %w", deadline, err)
	}
	var purgeErrors []error
	for _, candidate := range candidates {
		purgeErrors = append(purgeErrors,
			feed.Transact(ctx, []uuid.UUID{candidate.ClinicID}, func(tx *changefeed.Transaction) error {
				return purgePatient(recordstore.NewForServer(tx, candidate.ClinicID, now), candidate.ID, deadline)
			}))
	}
	return errors.Join(purgeErrors...)
}

func purgePatient(store *recordstore.Store, patientID uuid.UUID, deadline time.Time) error {
	// The patient may have been restored before the lock was taken.
	patients, err := store.Patients.List("id = ? AND deleted_at < ?", patientID, deadline)
	if err != nil || len(patients) == 0 {
		return err
	}
	drafts, err := store.Orders.List("patient_id = ?", patientID)
	if err != nil {
		return err
	}
	for _, draft := range drafts {
		if err := store.DeleteDraftOrder(draft); err != nil {
			return err
		}
	}
	if err := store.Scans.DeleteWhere("patient_id = ?", patientID); err != nil {
		return err
	}
	if err := store.Evaluations.DeleteWhere("patient_id = ?", patientID); err != nil {
		return err
	}
	store.Patients.Delete(patients...)
	return store.Flush()
}
