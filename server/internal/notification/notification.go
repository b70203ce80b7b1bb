// Package notification stores a message per member when an order changes stage, and replays it to event streams.
package notification

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/model"
	"trimline/server/internal/outbox"
)

const (
	// MailDelay is how long a notification waits for an event stream before it is mailed.
	MailDelay = 10 * time.Minute

	replayWindow    = 24 * time.Hour
	replayBatchSize = 200
	retentionPeriod = 7 * 24 * time.Hour
)

// Message is the whole payload of a notification. It never names a patient.
type Message struct {
	OrderNumber string `json:"orderNumber"`
	Status      string `json:"status"`
}

type notification struct {
	ID          uuid.UUID
	Sequence    int64 `gorm:"->"`
	MemberID    uuid.UUID
	OrderNumber string
	Status      string
	CreatedAt   time.Time
	DeliveredAt *time.Time
}

// StageChange is an order's move to Status, made by the member ActorID.
type StageChange struct {
	OrderNumber string
	Status      string
	ClinicIDs   []uuid.UUID
	ActorID     uuid.UUID
	At          time.Time
}

// RecordStageChange stores a notification for each opted-in member of the clinics, except the actor.
// The caller holds the clinics' feed locks, so that a member's sequence order is commit order.
func RecordStageChange(tx *gorm.DB, change StageChange) error {
	var memberIDs []uuid.UUID
	err := tx.Model(&model.Member{}).
		Where("clinic_id IN ? AND id <> ?", change.ClinicIDs, change.ActorID).
		Where("state = ? AND push_opt_in", model.MemberStateActive).
		Pluck("id", &memberIDs).Error
	if err != nil {
		return fmt.Errorf("list recipients for order %s: %w", change.OrderNumber, err)
	}
	for _, memberID := range memberIDs {
		row := notification{
			ID:          uuid.New(),
			MemberID:    memberID,
			OrderNumber: change.OrderNumber,
			Status:      change.Status,
			CreatedAt:   change.At,
		}
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("store notification for member %s: %w", memberID, err)
		}
		if err := outbox.Enqueue(tx, model.JobNotification, row.ID, change.At.Add(MailDelay)); err != nil {
			return err
		}
	}
	return nil
}

// Service reads stored notifications.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Deliver calls send for each notification of the member that follows cursor, and returns the next cursor.
// The first cursor of a stream is its Last-Event-ID header. Without one, the stream starts from now.
func (s *Service) Deliver(
	ctx context.Context, memberID uuid.UUID, cursor string, send func(id string, message Message) error,
) (string, error) {
	db := s.DB.WithContext(ctx)
	sequence, err := resolveCursor(db, memberID, cursor)
	if err != nil {
		return cursor, err
	}
	var rows []notification
	err = db.Where("member_id = ? AND sequence > ? AND created_at > ?", memberID, sequence, s.Now().Add(-replayWindow)).
		Order("sequence").Limit(replayBatchSize).Find(&rows).Error
	if err != nil {
		return cursor, fmt.Errorf("list notifications of member %s: %w", memberID, err)
	}
	for _, row := range rows {
		message := Message{OrderNumber: row.OrderNumber, Status: row.Status}
		if err := send(formatCursor(row.Sequence), message); err != nil {
			return formatCursor(sequence), err
		}
		sequence = row.Sequence
		if err := db.Model(&row).Update("delivered_at", s.Now()).Error; err != nil {
			return formatCursor(sequence), fmt.Errorf("mark notification %s as delivered: %w", row.ID, err)
		}
	}
	return formatCursor(sequence), nil
}

// ResolveCursor returns the cursor at which a stream with the header lastEventID starts.
func (s *Service) ResolveCursor(ctx context.Context, memberID uuid.UUID, lastEventID string) (string, error) {
	sequence, err := resolveCursor(s.DB.WithContext(ctx), memberID, lastEventID)
	return formatCursor(sequence), err
}

// resolveCursor returns the member's latest sequence if cursor is empty or, as after a restore, beyond it.
func resolveCursor(db *gorm.DB, memberID uuid.UUID, cursor string) (int64, error) {
	var latestSequence int64
	err := db.Raw("SELECT coalesce(max(sequence), 0) FROM notifications WHERE member_id = ?", memberID).
		Scan(&latestSequence).Error
	if err != nil {
		return 0, fmt.Errorf("read latest notification of member %s: %w", memberID, err)
	}
	if sequence, err := strconv.ParseInt(cursor, 10, 64); err == nil {
		return min(sequence, latestSequence), nil
	}
	return latestSequence, nil
}

func formatCursor(sequence int64) string {
	return strconv.FormatInt(sequence, 10)
}

// Undelivered is a notification that reached no device, with the address of its member.
type Undelivered struct {
	Message
	Email string
}

// GetUndelivered returns a not_found error if the notification was delivered, or its member opted out or left.
// A write to a suspended phone's connection succeeds too, so delivery counts only if the member has pulled since.
func (s *Service) GetUndelivered(ctx context.Context, id uuid.UUID) (Undelivered, error) {
	var undelivered Undelivered
	result := s.DB.WithContext(ctx).Raw(`
		SELECT notifications.order_number, notifications.status, users.email
		FROM notifications
		JOIN members ON members.id = notifications.member_id AND members.state = 'active' AND members.push_opt_in
		JOIN users ON users.id = members.user_id AND users.email <> ''
		WHERE notifications.id = ?
			AND (notifications.delivered_at IS NULL OR coalesce(members.last_sync_at < notifications.created_at, true))`, id).Scan(&undelivered)
	if result.Error != nil {
		return Undelivered{}, fmt.Errorf("read notification %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return Undelivered{}, model.Errorf(model.CodeNotFound, "notification %s needs no mail", id)
	}
	return undelivered, nil
}

// RemoveExpired deletes the notifications that are older than the retention period.
func (s *Service) RemoveExpired(ctx context.Context) error {
	err := s.DB.WithContext(ctx).Where("created_at < ?", s.Now().Add(-retentionPeriod)).Delete(&notification{}).Error
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
