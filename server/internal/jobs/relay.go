package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"trimline/server/internal/model"
)

const (
	relayBatchSize = 200
	// relayRepeatInterval is how soon an unfinished job is offered again, in case Redis lost it.
	relayRepeatInterval = time.Minute
)

func (r *Runner) runRelay(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.Redis)
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := r.relayDueJobs(ctx, client); err != nil && ctx.Err() == nil {
				r.Logger.Error("relay jobs", "error", err)
			}
		}
	}
}

// relayDueJobs holds no lock. Instances may relay the same job, and asynq keeps one task per id.
func (r *Runner) relayDueJobs(ctx context.Context, client *asynq.Client) error {
	db, now := r.DB.WithContext(ctx), r.Now()
	if err := r.measureOldestJob(ctx, now); err != nil {
		return err
	}
	var dueJobs []model.Job
	err := db.Where("run_at <= ? AND (relayed_at IS NULL OR relayed_at <= ?)", now, now.Add(-relayRepeatInterval)).
		Order("run_at").Limit(relayBatchSize).Find(&dueJobs).Error
	if err != nil {
		return fmt.Errorf("list due jobs: %w", err)
	}
	for _, job := range dueJobs {
		task := asynq.NewTask(string(job.Kind), []byte(job.ID.String()))
		_, err := client.EnqueueContext(ctx, task, asynq.Queue(r.Queue), asynq.TaskID(job.ID.String()), asynq.MaxRetry(maxRetryCount))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue job %s: %w", job.ID, err)
		}
		if err := db.Model(&job).Update("relayed_at", now).Error; err != nil {
			return fmt.Errorf("mark job %s as relayed: %w", job.ID, err)
		}
	}
	return nil
}

func (r *Runner) measureOldestJob(ctx context.Context, now time.Time) error {
	var oldestRunAt time.Time
	err := r.DB.WithContext(ctx).Raw("SELECT least(min(run_at), ?) FROM jobs", now).Scan(&oldestRunAt).Error
	if err != nil {
		return fmt.Errorf("read oldest job: %w", err)
	}
	r.Metrics.OldestJobAge.Set(now.Sub(oldestRunAt).Truncate(time.Millisecond).Seconds())
	return nil
}
