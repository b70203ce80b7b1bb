// Package outbox stores background jobs in PostgreSQL, in the transaction that causes them.
// Package jobs relays them to asynq, so a request never depends on Redis or SMTP.
package outbox

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/model"
)

// Enqueue stores a job that runs at runAt or later, once tx has committed.
func Enqueue(tx *gorm.DB, kind model.JobKind, subjectID uuid.UUID, runAt time.Time) error {
	job := model.Job{ID: uuid.New(), Kind: kind, SubjectID: subjectID, RunAt: runAt}
	if err := tx.Create(&job).Error; err != nil {
		return fmt.Errorf("enqueue job %s for %s: %w", kind, subjectID, err)
	}
	return nil
}
