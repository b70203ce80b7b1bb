package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/trustelem/zxcvbn"
	"gorm.io/gorm"

	"trimline/server/internal/audit"
	"trimline/server/internal/model"
	"trimline/server/internal/outbox"
	"trimline/server/internal/throttle"
)

const (
	// ResetCodeLifetime is how long a mailed reset code is valid.
	ResetCodeLifetime = 15 * time.Minute

	resetCodeRange = 100_000_000
	// minPasswordScore is zxcvbn's score for a million guesses, far above what throttling allows.
	minPasswordScore = 2
	// maxScoredLength bounds zxcvbn's running time, which grows faster than the length.
	maxScoredLength = 48
)

var errInvalidResetCode = &model.Error{
	Code:    model.CodeInvalidCode,
	Message: "the reset code is wrong, used or expired",
	Fields:  map[string]model.FieldCode{"code": model.FieldInvalid},
}

// hashNewPassword refuses, for the field at path, a common password or one built from personalValues.
func (s *Service) hashNewPassword(ctx context.Context, path, password string, personalValues ...string) (string, error) {
	characters := []rune(password)
	scoredPrefix := string(characters[:min(len(characters), maxScoredLength)])
	if zxcvbn.PasswordStrength(scoredPrefix, personalValues).Score < minPasswordScore {
		return "", model.NewFieldError(path, model.FieldTooCommon)
	}
	return s.Hasher.hashPassword(ctx, password)
}

// confirmPassword checks the password that a signed-in user typed into the field at path.
func (s *Service) confirmPassword(ctx context.Context, user model.User, path, password, address string) error {
	attempt := throttle.Attempt{Operation: "password confirmation", Subject: user.ID.String(), Address: address}
	return s.Limiter.LimitFailures(ctx, attempt, func() error {
		isMatch, err := s.Hasher.comparePassword(ctx, user.PasswordHash, password)
		if err != nil || isMatch {
			return err
		}
		return &model.Error{
			Code:    model.CodeInvalidCredentials,
			Message: path + " does not match the user's password",
			Fields:  map[string]model.FieldCode{path: model.FieldInvalid},
		}
	})
}

// ChangePassword replaces the actor's password, and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor model.Actor, currentPassword, newPassword, address string) error {
	user, err := s.GetUser(ctx, actor.UserID)
	if err != nil {
		return err
	}
	if err := s.confirmPassword(ctx, user, "currentPassword", currentPassword, address); err != nil {
		return err
	}
	passwordHash, err := s.hashNewPassword(ctx, "newPassword", newPassword, user.Email, user.DisplayName)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.storePassword(tx, user.ID, passwordHash, actor.SessionID); err != nil {
			return err
		}
		return s.recordUserEvent(tx, user.ID, audit.ActionChangePassword)
	})
}

// storePassword ends every session but keptSessionID, voids any reset code, and queues a notice to the user.
func (s *Service) storePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&model.User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("store password of user %s: %w", userID, err)
	}
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	if err := tx.Exec("DELETE FROM password_resets WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete reset code of user %s: %w", userID, err)
	}
	return outbox.Enqueue(tx, model.JobPasswordChanged, userID, s.Now())
}

// RequestPasswordReset queues a mail with a reset code. It also succeeds for an unknown email.
func (s *Service) RequestPasswordReset(ctx context.Context, email, address string) error {
	email, err := model.ParseEmail(email)
	if err != nil {
		return err
	}
	attempt := throttle.Attempt{Operation: "reset request", Subject: email, Address: address}
	if err := s.Limiter.CountAttempt(ctx, attempt); err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	user, isFound, err := findPasswordUser(db, email)
	if err != nil || !isFound {
		return err
	}
	return outbox.Enqueue(db, model.JobPasswordReset, user.ID, s.Now())
}

// CreateResetCode replaces the user's reset code. The mail job calls it, so the code is never stored in the clear.
func (s *Service) CreateResetCode(ctx context.Context, user model.User) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeRange))
	if err != nil {
		return "", fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	err = s.DB.WithContext(ctx).Exec(`
		INSERT INTO password_resets (user_id, code_hash, expires_at) VALUES (@user, @hash, @expiry)
		ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
		map[string]any{"user": user.ID, "hash": s.hashResetCode(user.ID, code), "expiry": s.Now().Add(ResetCodeLifetime)},
	).Error
	if err != nil {
		return "", fmt.Errorf("store reset code of user %s: %w", user.ID, err)
	}
	return code, nil
}

// hashResetCode is keyed, because eight digits could be recovered from a plain hash.
func (s *Service) hashResetCode(userID uuid.UUID, code string) []byte {
	return computeHMAC(s.TokenSecret, "reset code:"+userID.String()+":"+strings.Join(strings.Fields(code), ""))
}

// ResetPassword sets a password with a mailed code, and ends all sessions of the user.
func (s *Service) ResetPassword(ctx context.Context, email, code, password, address string) error {
	email = model.NormalizeEmail(email)
	attempt := throttle.Attempt{Operation: "reset confirmation", Subject: email, Address: address}
	return s.Limiter.LimitFailures(ctx, attempt, func() error {
		passwordHash, err := s.hashNewPassword(ctx, "password", password, email)
		if err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			userID, err := s.consumeResetCode(tx, email, code)
			if err != nil {
				return err
			}
			if err := s.storePassword(tx, userID, passwordHash, uuid.Nil); err != nil {
				return err
			}
			return s.recordUserEvent(tx, userID, audit.ActionResetPassword)
		})
	})
}

func (s *Service) consumeResetCode(tx *gorm.DB, email, code string) (uuid.UUID, error) {
	user, _, err := findPasswordUser(tx, email)
	if err != nil {
		return uuid.Nil, err
	}
	result := tx.Exec("DELETE FROM password_resets WHERE user_id = ? AND code_hash = ? AND expires_at > ?",
		user.ID, s.hashResetCode(user.ID, code), s.Now())
	if result.Error != nil {
		return uuid.Nil, fmt.Errorf("consume reset code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return uuid.Nil, errInvalidResetCode
	}
	return user.ID, nil
}
