// Package jobs runs background work: it relays the PostgreSQL outbox to asynq, handles the tasks,
// and schedules maintenance with cron.
//
// The outbox row is the record of a job, and is deleted when the job ends. Redis holds only the row's id,
// so losing Redis loses no job. A job runs at least once.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"trimline/server/internal/mail"
	"trimline/server/internal/metrics"
	"trimline/server/internal/model"
)

const (
	workerCount  = 4
	pollInterval = 500 * time.Millisecond
	// maxRetryCount covers about three days, since the delay doubles from one second up to maxRetryDelay.
	maxRetryCount = 80
	maxRetryDelay = time.Hour
)

// Handler performs one job. A not_found error means that the job's subject is gone, and ends the job.
type Handler func(ctx context.Context, job model.Job) error

// Runner runs the jobs of one database.
type Runner struct {
	DB       *gorm.DB
	Redis    *redis.Client
	Logger   *slog.Logger
	Metrics  *metrics.Metrics
	Now      func() time.Time
	Handlers map[model.JobKind]Handler
	// Queue names the asynq queue. Servers of different databases that share one Redis need different queues.
	Queue string
}

// Run processes jobs until ctx ends, and then waits for the running ones.
func (r *Runner) Run(ctx context.Context) error {
	scheduler, err := r.newScheduler(ctx)
	if err != nil {
		return err
	}
	worker := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{r.Queue: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           getRetryDelay,
		Logger:                   asynqLogger{r.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := worker.Start(asynq.HandlerFunc(r.processTask)); err != nil {
		return fmt.Errorf("start asynq worker: %w", err)
	}
	scheduler.Start()
	r.runRelay(ctx)
	<-scheduler.Stop().Done()
	worker.Shutdown()
	return nil
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxExponent = 12
	return min(time.Second<<min(retryCount, maxExponent), maxRetryDelay)
}

// errRetry is all that asynq stores in Redis about a failure, since a cause can quote data.
var errRetry = errors.New("job failed, see the server log")

func (r *Runner) processTask(ctx context.Context, task *asynq.Task) error {
	jobID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse job id: %w", asynq.SkipRetry)
	}
	err = r.runJob(ctx, jobID)
	retryCount, _ := asynq.GetRetryCount(ctx)
	result := "completed"
	if err != nil {
		result = "retried"
		if errors.Is(err, mail.ErrRejected) || retryCount >= maxRetryCount {
			result = "abandoned"
		}
		r.Logger.Error("job failed", "kind", task.Type(), "jobId", jobID, "result", result, "error", err)
	}
	r.Metrics.JobAttempts.WithLabelValues(task.Type(), result).Inc()
	if result == "retried" {
		return errRetry
	}
	if err := r.DB.WithContext(ctx).Delete(&model.Job{ID: jobID}).Error; err != nil {
		r.Logger.Error("delete finished job", "jobId", jobID, "error", err)
		return errRetry
	}
	return nil
}

// runJob does nothing if the outbox row is gone, which makes a task that was relayed twice harmless.
func (r *Runner) runJob(ctx context.Context, id uuid.UUID) error {
	var job model.Job
	result := r.DB.WithContext(ctx).Where("id = ?", id).Find(&job)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	handler, ok := r.Handlers[job.Kind]
	if !ok {
		return fmt.Errorf("job kind %s has no handler", job.Kind)
	}
	if err := handler(ctx, job); model.GetErrorCode(err) != model.CodeNotFound {
		return err
	}
	return nil
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { panic(fmt.Sprint(arguments...)) }
