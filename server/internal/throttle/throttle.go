// Package throttle limits guessable operations with counters in PostgreSQL, which all instances share.
package throttle

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"trimline/server/internal/model"
)

// Window is the period over which attempts are counted, starting at the first one.
const Window = 15 * time.Minute

// Attempt identifies one try of an operation.
type Attempt struct {
	Operation string
	// Subject is the email address or user id that the attempt concerns. It may be empty.
	Subject string
	// Address is the client's network address.
	Address string
}

// Limiter counts attempts per subject and per network address.
type Limiter struct {
	DB           *gorm.DB
	Now          func() time.Time
	SubjectLimit int
	AddressLimit int
}

type counter struct {
	keyHash string
	limit   int
}

func (l *Limiter) getCounters(attempt Attempt) []counter {
	counters := []counter{{hashKey(attempt.Operation, "address", attempt.Address), l.AddressLimit}}
	if attempt.Subject != "" {
		counters = append(counters, counter{hashKey(attempt.Operation, "subject", attempt.Subject), l.SubjectLimit})
	}
	return counters
}

func hashKey(operation, scope, value string) string {
	hash := sha256.Sum256([]byte(operation + ":" + scope + ":" + value))
	return hex.EncodeToString(hash[:])
}

// CountAttempt counts attempt, and returns a rate_limited error once a limit is exceeded.
func (l *Limiter) CountAttempt(ctx context.Context, attempt Attempt) error {
	now := l.Now()
	for _, counter := range l.getCounters(attempt) {
		var attemptCount int
		err := l.DB.WithContext(ctx).Raw(`
			INSERT INTO throttle_counters AS stored (key_hash, attempt_count, expires_at) VALUES (@key, 1, @expiry)
			ON CONFLICT (key_hash) DO UPDATE SET
				attempt_count = CASE WHEN stored.expires_at > @now THEN stored.attempt_count + 1 ELSE 1 END,
				expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE @expiry END
			RETURNING attempt_count`,
			map[string]any{"key": counter.keyHash, "now": now, "expiry": now.Add(Window)}).Scan(&attemptCount).Error
		if err != nil {
			return fmt.Errorf("count %s attempt: %w", attempt.Operation, err)
		}
		if attemptCount > counter.limit {
			return model.Errorf(model.CodeRateLimited, "more than %d %s attempts in %s", counter.limit, attempt.Operation, Window)
		}
	}
	return nil
}

// LimitFailures runs operation unless too many earlier attempts failed. The attempt is counted first,
// so that concurrent guesses cannot exceed the limit, and is subtracted again if operation succeeds.
func (l *Limiter) LimitFailures(ctx context.Context, attempt Attempt, operation func() error) error {
	if err := l.CountAttempt(ctx, attempt); err != nil {
		return err
	}
	if err := operation(); err != nil {
		return err
	}
	for _, counter := range l.getCounters(attempt) {
		err := l.DB.WithContext(ctx).
			Exec("UPDATE throttle_counters SET attempt_count = attempt_count - 1 WHERE key_hash = ?", counter.keyHash).Error
		if err != nil {
			return fmt.Errorf("subtract successful %s attempt: %w", attempt.Operation, err)
		}
	}
	return nil
}

// RemoveExpired deletes the counters whose window has ended.
func (l *Limiter) RemoveExpired(ctx context.Context) error {
	if err := l.DB.WithContext(ctx).Exec("DELETE FROM throttle_counters WHERE expires_at <= ?", l.Now()).Error; err != nil {
		return fmt.Errorf("delete expired throttle counters: %w", err)
	}
	return nil
}
