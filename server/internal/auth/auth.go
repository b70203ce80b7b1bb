// Package auth manages users, their credentials and their sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trimline/server/internal/audit"
	"trimline/server/internal/model"
	"trimline/server/internal/throttle"
)

// Service signs users in and out.
type Service struct {
	DB          *gorm.DB
	Now         func() time.Time
	Limiter     *throttle.Limiter
	Hasher      *PasswordHasher
	TokenSecret []byte
	// Apple is nil when Apple sign-in is not configured.
	Apple AppleClient
}

// Device describes the client that signs in.
type Device struct {
	Name    string
	Address string
}

// Registration is the input of Register.
type Registration struct {
	Email       string
	Password    string
	DisplayName string
}

// Register creates a password user and signs them in.
func (s *Service) Register(ctx context.Context, input Registration, device Device) (SignIn, error) {
	email, err := model.ParseEmail(input.Email)
	if err != nil {
		return SignIn{}, err
	}
	displayName, err := model.ParseName("displayName", input.DisplayName)
	if err != nil {
		return SignIn{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, throttle.Attempt{Operation: "register", Address: device.Address}); err != nil {
		return SignIn{}, err
	}
	passwordHash, err := s.hashNewPassword(ctx, "password", input.Password, email, displayName)
	if err != nil {
		return SignIn{}, err
	}

	user := model.User{ID: uuid.New(), Email: email, DisplayName: displayName, PasswordHash: &passwordHash}
	var signIn SignIn
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user)
		if result.Error != nil {
			return fmt.Errorf("create user: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return &model.Error{
				Code:    model.CodeEmailTaken,
				Message: "a user with this email exists",
				Fields:  map[string]model.FieldCode{"email": model.FieldTaken},
			}
		}
		signIn, err = s.startSession(tx, user.ID, device)
		return err
	})
	return signIn, err
}

// Login signs a password user in. An unknown email and a wrong password give the same error in the same time.
func (s *Service) Login(ctx context.Context, email, password string, device Device) (SignIn, error) {
	email = model.NormalizeEmail(email)
	var user model.User
	attempt := throttle.Attempt{Operation: "login", Subject: email, Address: device.Address}
	err := s.Limiter.LimitFailures(ctx, attempt, func() (err error) {
		user, err = s.verifyCredentials(ctx, email, password)
		return err
	})
	if err != nil {
		return SignIn{}, err
	}

	var signIn SignIn
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A password change that committed since the comparison must not leave this session alive.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Take(&model.User{}, "id = ? AND password_hash = ?", user.ID, user.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errInvalidCredentials
		}
		if err != nil {
			return fmt.Errorf("lock user %s: %w", user.ID, err)
		}
		signIn, err = s.startSession(tx, user.ID, device)
		return err
	})
	return signIn, err
}

var errInvalidCredentials = model.Errorf(model.CodeInvalidCredentials, "the credentials do not match a user")

func (s *Service) verifyCredentials(ctx context.Context, email, password string) (model.User, error) {
	db := s.DB.WithContext(ctx)
	user, isFound, err := findPasswordUser(db, email)
	if err != nil {
		return model.User{}, err
	}
	isMatch, err := s.Hasher.comparePassword(ctx, user.PasswordHash, password)
	if err != nil {
		return model.User{}, err
	}
	if isMatch {
		return user, nil
	}
	if isFound {
		if err := s.recordUserEvent(db, user.ID, audit.ActionFailSignIn); err != nil {
			return model.User{}, err
		}
	}
	return model.User{}, errInvalidCredentials
}

func findPasswordUser(db *gorm.DB, email string) (model.User, bool, error) {
	var user model.User
	result := db.Where("email = ? AND password_hash IS NOT NULL", email).Find(&user)
	if result.Error != nil {
		return model.User{}, false, fmt.Errorf("find user by email: %w", result.Error)
	}
	return user, result.RowsAffected > 0, nil
}

// GetUser returns the user id, or a not_found error.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (model.User, error) {
	var user model.User
	err := s.DB.WithContext(ctx).Take(&user, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.User{}, model.Errorf(model.CodeNotFound, "user %s does not exist", id)
	}
	if err != nil {
		return model.User{}, fmt.Errorf("read user %s: %w", id, err)
	}
	return user, nil
}

// recordUserEvent writes an account event, which goes to the clinic's log while the user is an active member.
func (s *Service) recordUserEvent(tx *gorm.DB, userID uuid.UUID, action string) error {
	var member model.Member
	if err := tx.Where("user_id = ? AND state = ?", userID, model.MemberStateActive).Find(&member).Error; err != nil {
		return fmt.Errorf("find membership of user %s: %w", userID, err)
	}
	actor := model.Actor{UserID: userID, MemberID: member.ID, ClinicID: member.ClinicID, Name: member.DisplayName}
	return audit.Record(tx, audit.Event{Actor: actor, Action: action, At: s.Now()})
}

// RemoveExpired deletes the sessions, reset codes and nonces that can no longer be used.
func (s *Service) RemoveExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	err := errors.Join(
		db.Exec("DELETE FROM sessions WHERE last_used_at <= ?", now.Add(-SessionIdleTimeout)).Error,
		db.Exec("DELETE FROM password_resets WHERE expires_at <= ?", now).Error,
		db.Exec("DELETE FROM apple_nonces WHERE expires_at <= ?", now).Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired credentials: %w", err)
	}
	return nil
}
