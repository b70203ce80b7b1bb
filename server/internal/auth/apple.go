package auth

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trimline/server/internal/model"
	"trimline/server/internal/throttle"
)

const (
	nonceLifetime = 10 * time.Minute
	// defaultAppleName is used when Apple withholds the name, as it does after a user's first authorization.
	defaultAppleName = "Apple user"
)

var errAppleNotConfigured = model.Errorf(model.CodeUnavailable, "Apple sign-in is not configured on this server")

// AppleIdentity is the user that an identity token names.
type AppleIdentity struct {
	Subject string
	// Email is empty unless Apple has verified it.
	Email string
}

// AppleClient is Apple's identity service. A refused token or code gives an invalid_credentials error.
type AppleClient interface {
	// VerifyIdentityToken checks the token's signature, issuer, audience and expiry, and that its nonce is nonceHash.
	VerifyIdentityToken(ctx context.Context, identityToken, nonceHash string) (AppleIdentity, error)
	// ExchangeCode returns the refresh token for an authorization code.
	ExchangeCode(ctx context.Context, authorizationCode string) (string, error)
	// RevokeToken ends the authorization of a refresh token.
	RevokeToken(ctx context.Context, refreshToken string) error
}

// AppleCredential is what the device received from Apple, with the nonce that it asked with.
type AppleCredential struct {
	IdentityToken     string
	AuthorizationCode string
	Nonce             string
	DisplayName       string
}

type appleToken struct {
	ID           uuid.UUID
	UserID       *uuid.UUID
	RefreshToken string
}

// CreateAppleNonce issues a nonce that one Apple sign-in can use.
func (s *Service) CreateAppleNonce(ctx context.Context, address string) (string, error) {
	if s.Apple == nil {
		return "", errAppleNotConfigured
	}
	if err := s.Limiter.CountAttempt(ctx, throttle.Attempt{Operation: "Apple nonce", Address: address}); err != nil {
		return "", err
	}
	nonce := rand.Text()
	err := s.DB.WithContext(ctx).Exec("INSERT INTO apple_nonces (nonce_hash, expires_at) VALUES (?, ?)",
		hashNonce(nonce), s.Now().Add(nonceLifetime)).Error
	if err != nil {
		return "", fmt.Errorf("store Apple nonce: %w", err)
	}
	return nonce, nil
}

func hashNonce(nonce string) string {
	return hex.EncodeToString(hashToken(nonce))
}

// LoginWithApple signs in the user with the credential's Apple subject, and creates that user at first use.
// It never links to a password user with an equal email.
func (s *Service) LoginWithApple(ctx context.Context, credential AppleCredential, device Device) (SignIn, error) {
	if s.Apple == nil {
		return SignIn{}, errAppleNotConfigured
	}
	if err := s.consumeNonce(ctx, credential.Nonce); err != nil {
		return SignIn{}, err
	}
	identity, err := s.Apple.VerifyIdentityToken(ctx, credential.IdentityToken, hashNonce(credential.Nonce))
	if err != nil {
		return SignIn{}, err
	}
	refreshToken, err := s.Apple.ExchangeCode(ctx, credential.AuthorizationCode)
	if err != nil {
		return SignIn{}, err
	}

	var signIn SignIn
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		userID, err := upsertAppleUser(tx, identity, credential.DisplayName)
		if err != nil {
			return err
		}
		err = tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "user_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"refresh_token"}),
		}).Create(&appleToken{ID: uuid.New(), UserID: &userID, RefreshToken: refreshToken}).Error
		if err != nil {
			return fmt.Errorf("store Apple token of user %s: %w", userID, err)
		}
		signIn, err = s.startSession(tx, userID, device)
		return err
	})
	return signIn, err
}

func (s *Service) consumeNonce(ctx context.Context, nonce string) error {
	result := s.DB.WithContext(ctx).
		Exec("DELETE FROM apple_nonces WHERE nonce_hash = ? AND expires_at > ?", hashNonce(nonce), s.Now())
	if result.Error != nil {
		return fmt.Errorf("consume Apple nonce: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Errorf(model.CodeInvalidCredentials, "the nonce is unknown, used or expired")
	}
	return nil
}

func upsertAppleUser(tx *gorm.DB, identity AppleIdentity, displayName string) (uuid.UUID, error) {
	displayName, err := model.ParseName("displayName", displayName)
	if err != nil {
		displayName = defaultAppleName
	}
	user := model.User{
		ID:           uuid.New(),
		Email:        model.NormalizeEmail(identity.Email),
		DisplayName:  displayName,
		AppleSubject: &identity.Subject,
	}
	err = tx.Clauses(
		clause.OnConflict{
			Columns:   []clause.Column{{Name: "apple_subject"}},
			DoUpdates: clause.Assignments(map[string]any{"email": gorm.Expr("coalesce(nullif(excluded.email, ''), users.email)")}),
		},
		clause.Returning{Columns: []clause.Column{{Name: "id"}}},
	).Create(&user).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("store Apple user: %w", err)
	}
	return user.ID, nil
}

// RevokeAppleToken ends a deleted user's authorization at Apple, and then deletes the stored token tokenID.
func (s *Service) RevokeAppleToken(ctx context.Context, tokenID uuid.UUID) error {
	if s.Apple == nil {
		return errAppleNotConfigured
	}
	db := s.DB.WithContext(ctx)
	var token appleToken
	if err := db.Take(&token, "id = ?", tokenID).Error; err != nil {
		return fmt.Errorf("read Apple token %s: %w", tokenID, err)
	}
	if err := s.Apple.RevokeToken(ctx, token.RefreshToken); err != nil {
		return err
	}
	if err := db.Delete(&token).Error; err != nil {
		return fmt.Errorf("delete Apple token %s: %w", tokenID, err)
	}
	return nil
}
