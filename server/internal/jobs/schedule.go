package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"trimline/server/internal/model"
	"trimline/server/internal/outbox"
)

// schedules holds a cron expression in UTC per maintenance job. Each job processes everything that is due,
// so a missed or repeated run changes only the timing.
var schedules = map[model.JobKind]string{
	model.JobReminderSearch:      "0 * * * *",
	model.JobPatientPurge:        "10 * * * *",
	model.JobOrphanedFileRemoval: "25 * * * *",
	model.JobExpiredRowRemoval:   "40 * * * *",
}

func (r *Runner) newScheduler(ctx context.Context) (*cron.Cron, error) {
	logger := cron.PrintfLogger(slog.NewLogLogger(r.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.Recover(logger), cron.SkipIfStillRunning(logger)))
	for kind, expression := range schedules {
		_, err := scheduler.AddFunc(expression, func() {
			if err := r.EnqueueMaintenance(ctx, kind); err != nil {
				r.Logger.Error("schedule job", "kind", kind, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %s at %q: %w", kind, expression, err)
		}
	}
	return scheduler, nil
}

// EnqueueMaintenance queues a job of kind unless one is waiting. Cron fires on every instance,
// and the advisory lock makes the check and the insert one step.
func (r *Runner) EnqueueMaintenance(ctx context.Context, kind model.JobKind) error {
	return r.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", kind).Error; err != nil {
			return fmt.Errorf("lock schedule of job %s: %w", kind, err)
		}
		var waitingCount int64
		if err := tx.Model(&model.Job{}).Where("kind = ?", kind).Count(&waitingCount).Error; err != nil {
			return fmt.Errorf("count waiting %s jobs: %w", kind, err)
		}
		if waitingCount > 0 {
			return nil
		}
		return outbox.Enqueue(tx, kind, uuid.Nil, r.Now())
	})
}
