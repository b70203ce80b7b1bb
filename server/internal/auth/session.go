package auth

import (
	"bytes"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trimline/server/internal/audit"
	"trimline/server/internal/model"
)

// SessionIdleTimeout ends a session whose device has not refreshed its tokens for this long.
const SessionIdleTimeout = 30 * 24 * time.Hour

// SignIn is a new session.
type SignIn struct {
	TokenPair
	SessionID uuid.UUID
}

func (s *Service) startSession(tx *gorm.DB, userID uuid.UUID, device Device) (SignIn, error) {
	refreshToken := generateRefreshToken()
	session := model.Session{
		ID:              uuid.New(),
		UserID:          userID,
		DeviceName:      strings.TrimSpace(device.Name),
		FamilyHash:      hashToken(getTokenFamily(refreshToken)),
		ActiveTokenHash: hashToken(refreshToken),
		LastUsedAt:      s.Now(),
	}
	if err := tx.Create(&session).Error; err != nil {
		return SignIn{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	if err := s.recordUserEvent(tx, userID, audit.ActionSignIn); err != nil {
		return SignIn{}, err
	}
	accessToken, err := s.signAccessToken(session.ID)
	return SignIn{TokenPair: TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, SessionID: session.ID}, err
}

// Authenticate returns the actor of accessToken, or an unauthorized error.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (model.Actor, error) {
	sessionID, expiresAt, err := s.parseAccessToken(accessToken)
	if err != nil {
		return model.Actor{}, err
	}
	actor, err := s.GetActor(ctx, sessionID)
	actor.TokenExpiresAt = expiresAt
	return actor, err
}

// GetActor reads the user and the current membership of a session.
func (s *Service) GetActor(ctx context.Context, sessionID uuid.UUID) (model.Actor, error) {
	var actor model.Actor
	result := s.DB.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, users.id AS user_id, users.display_name AS name,
			members.id AS member_id, members.state AS member_state, members.role,
			clinics.id AS clinic_id, clinics.kind AS clinic_kind, members.last_sync_at,
			EXISTS (
				SELECT FROM notifications WHERE member_id = members.id AND created_at > members.last_sync_at
			) AS is_notified_since_sync
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN members own_member ON own_member.user_id = users.id
		LEFT JOIN members ON members.id = coalesce(sessions.former_member_id, own_member.id)
		LEFT JOIN clinics ON clinics.id = members.clinic_id
		WHERE sessions.id = ?`, sessionID).Scan(&actor)
	if result.Error != nil {
		return model.Actor{}, fmt.Errorf("read session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Actor{}, errUnauthorized
	}
	return actor, nil
}

// VerifyActor returns an error once the session or the membership of actor has ended. Event streams call it.
func (s *Service) VerifyActor(ctx context.Context, actor model.Actor) error {
	current, err := s.GetActor(ctx, actor.SessionID)
	if err != nil {
		return err
	}
	if current.MemberID != actor.MemberID {
		return model.Errorf(model.CodeMembershipRemoved, "membership %s has ended", actor.MemberID)
	}
	return current.RequireActiveMember()
}

// Refresh rotates the session's tokens. The active token's direct parent is accepted, since a response can be lost.
// An older token means that two parties hold the session, so it revokes the session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (TokenPair, error) {
	var tokens TokenPair
	isReused := false
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		session, err := s.lockSession(tx, refreshToken)
		if err != nil {
			return err
		}
		tokenHash := hashToken(refreshToken)
		isReused = !bytes.Equal(tokenHash, session.ActiveTokenHash) && !bytes.Equal(tokenHash, session.ParentTokenHash)
		if isReused {
			return s.endSession(tx, session, audit.ActionReuseRefreshToken)
		}
		tokens.RefreshToken = s.deriveChildToken(refreshToken)
		err = tx.Model(&session).Updates(map[string]any{
			"active_token_hash": hashToken(tokens.RefreshToken),
			"parent_token_hash": tokenHash,
			"last_used_at":      s.Now(),
		}).Error
		if err != nil {
			return fmt.Errorf("rotate tokens of session %s: %w", session.ID, err)
		}
		tokens.AccessToken, err = s.signAccessToken(session.ID)
		return err
	})
	if err == nil && isReused {
		return TokenPair{}, errUnauthorized
	}
	return tokens, err
}

// Logout ends the session of refreshToken. An unknown token is not an error, so the call can be repeated.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		session, err := s.lockSession(tx, refreshToken)
		if model.GetErrorCode(err) == model.CodeUnauthorized {
			return nil
		}
		if err != nil {
			return err
		}
		return s.endSession(tx, session, audit.ActionSignOut)
	})
}

// ListSessions returns the user's sessions, the most recently used first.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID) ([]model.Session, error) {
	var sessions []model.Session
	err := s.DB.WithContext(ctx).Scopes(s.excludeIdleSessions).
		Where("user_id = ?", userID).Order("last_used_at DESC").Find(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", userID, err)
	}
	return sessions, nil
}

// RevokeSession ends one of the user's sessions. Its access token stops working at once.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var session model.Session
		result := tx.Where("id = ? AND user_id = ?", sessionID, userID).Find(&session)
		if result.Error != nil {
			return fmt.Errorf("read session %s: %w", sessionID, result.Error)
		}
		if result.RowsAffected == 0 {
			return model.Errorf(model.CodeNotFound, "session not found")
		}
		return s.endSession(tx, session, audit.ActionRevokeSession)
	})
}

func (s *Service) excludeIdleSessions(db *gorm.DB) *gorm.DB {
	return db.Where("last_used_at > ?", s.Now().Add(-SessionIdleTimeout))
}

func (s *Service) lockSession(tx *gorm.DB, refreshToken string) (model.Session, error) {
	var session model.Session
	result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Scopes(s.excludeIdleSessions).
		Where("family_hash = ?", hashToken(getTokenFamily(refreshToken))).Find(&session)
	if result.Error != nil {
		return model.Session{}, fmt.Errorf("lock session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Session{}, errUnauthorized
	}
	return session, nil
}

func (s *Service) endSession(tx *gorm.DB, session model.Session, auditAction string) error {
	if err := tx.Delete(&session).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", session.ID, err)
	}
	return s.recordUserEvent(tx, session.UserID, auditAction)
}
