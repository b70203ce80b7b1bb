package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/audit"
	"trimline/server/internal/model"
	"trimline/server/internal/outbox"
)

// ConfirmDeletion checks the password of a user who has one. It precedes the transaction of DeleteUser,
// so that no lock is held during the comparison.
func (s *Service) ConfirmDeletion(ctx context.Context, actor model.Actor, password, address string) error {
	user, err := s.GetUser(ctx, actor.UserID)
	if err != nil || user.PasswordHash == nil {
		return err
	}
	if password == "" {
		return model.NewFieldError("password", model.FieldRequired)
	}
	return s.confirmPassword(ctx, user, "password", password, address)
}

// DeleteUser deletes the actor's user and sessions, and queues the revocation of their Apple token.
// The caller has ended the membership in tx.
func (s *Service) DeleteUser(tx *gorm.DB, actor model.Actor) error {
	var tokenIDs []uuid.UUID
	if err := tx.Model(&appleToken{}).Where("user_id = ?", actor.UserID).Pluck("id", &tokenIDs).Error; err != nil {
		return fmt.Errorf("find Apple token of user %s: %w", actor.UserID, err)
	}
	for _, tokenID := range tokenIDs {
		if err := outbox.Enqueue(tx, model.JobAppleRevocation, tokenID, s.Now()); err != nil {
			return err
		}
	}
	if err := tx.Delete(&model.User{ID: actor.UserID}).Error; err != nil {
		return fmt.Errorf("delete user %s: %w", actor.UserID, err)
	}
	return audit.Record(tx, audit.Event{Actor: actor, Action: audit.ActionDeleteAccount, At: s.Now()})
}
