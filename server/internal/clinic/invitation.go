package clinic

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/audit"
	"trimline/server/internal/model"
	"trimline/server/internal/outbox"
	"trimline/server/internal/throttle"
)

// codeField is a code that users type to name a clinic.
type codeField struct {
	path   string
	column string
}

var (
	inviteCodeField = codeField{path: "inviteCode", column: "invite_code"}
	labCodeField    = codeField{path: "labCode", column: "lab_code"}
)

func (f codeField) newError() error {
	return &model.Error{
		Code:    model.CodeInvalidCode,
		Message: f.path + " does not match an open clinic",
		Fields:  map[string]model.FieldCode{f.path: model.FieldUnknown},
	}
}

// resolveCode returns the id of the open clinic that has code, and throttles wrong guesses.
func (s *Service) resolveCode(ctx context.Context, actor model.Actor, field codeField, code, address string) (uuid.UUID, error) {
	var clinic model.Clinic
	attempt := throttle.Attempt{Operation: field.path, Subject: actor.UserID.String(), Address: address}
	err := s.Limiter.LimitFailures(ctx, attempt, func() error {
		result := s.DB.WithContext(ctx).Where(map[string]any{field.column: normalizeCode(code), "closed_at": nil}).Find(&clinic)
		if result.Error != nil {
			return fmt.Errorf("find clinic by %s: %w", field.path, result.Error)
		}
		if result.RowsAffected == 0 {
			return field.newError()
		}
		return nil
	})
	return clinic.ID, err
}

// readOpenClinic reads a clinic under its lock, since it can close after resolveCode.
func readOpenClinic(tx *gorm.DB, id uuid.UUID, field codeField) (model.Clinic, error) {
	clinic, err := readClinic(tx, id)
	if err == nil && clinic.ClosedAt != nil {
		return model.Clinic{}, field.newError()
	}
	return clinic, err
}

// ReplaceInviteCode gives the actor's clinic a new invite code. Pending requests remain.
func (s *Service) ReplaceInviteCode(ctx context.Context, actor model.Actor) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&model.Clinic{ID: actor.ClinicID}).Update("invite_code", generateCode()).Error; err != nil {
			return fmt.Errorf("replace invite code of clinic %s: %w", actor.ClinicID, err)
		}
		return s.recordEvent(tx, actor, audit.ActionReplaceInviteCode, "clinic", actor.ClinicID)
	})
}

// InviteMember queues a mail that gives email the invite code of the actor's clinic.
func (s *Service) InviteMember(ctx context.Context, actor model.Actor, email, address string) error {
	email, err := model.ParseEmail(email)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, throttle.Attempt{Operation: "invitation", Subject: email, Address: address}); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		invitation := model.Invitation{ID: uuid.New(), ClinicID: actor.ClinicID, InviterID: actor.MemberID, Email: email}
		if err := tx.Create(&invitation).Error; err != nil {
			return fmt.Errorf("create invitation to clinic %s: %w", actor.ClinicID, err)
		}
		if err := outbox.Enqueue(tx, model.JobInvitation, invitation.ID, s.Now()); err != nil {
			return err
		}
		return s.recordEvent(tx, actor, audit.ActionInviteMember, "clinic", actor.ClinicID)
	})
}

// InvitationDetails is what an invitation mail says.
type InvitationDetails struct {
	Email       string
	InviterName string
	ClinicName  string
	InviteCode  string
}

// GetInvitation returns a not_found error if the inviter has left the clinic.
func (s *Service) GetInvitation(ctx context.Context, id uuid.UUID) (InvitationDetails, error) {
	var details InvitationDetails
	result := s.DB.WithContext(ctx).Raw(`
		SELECT invitations.email, members.display_name AS inviter_name, clinics.name AS clinic_name, clinics.invite_code
		FROM invitations
		JOIN members ON members.id = invitations.inviter_id AND members.state = 'active'
		JOIN clinics ON clinics.id = invitations.clinic_id
		WHERE invitations.id = ?`, id).Scan(&details)
	if result.Error != nil {
		return InvitationDetails{}, fmt.Errorf("read invitation %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return InvitationDetails{}, model.Errorf(model.CodeNotFound, "invitation %s needs no mail", id)
	}
	return details, nil
}

// RemoveExpired deletes the invitations whose mail job has ended.
func (s *Service) RemoveExpired(ctx context.Context) error {
	err := s.DB.WithContext(ctx).
		Exec("DELETE FROM invitations WHERE NOT EXISTS (SELECT FROM jobs WHERE jobs.subject_id = invitations.id)").Error
	if err != nil {
		return fmt.Errorf("delete finished invitations: %w", err)
	}
	return nil
}
