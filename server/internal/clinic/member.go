package clinic

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
)

var errMemberNotFound = model.Errorf(model.CodeNotFound, "member not found")

// MemberWithEmail is a row of the admin's member list.
type MemberWithEmail struct {
	model.Member
	Email string
}

// ListMembers returns the pending and active members of a clinic, by name.
func (s *Service) ListMembers(ctx context.Context, clinicID uuid.UUID) ([]MemberWithEmail, error) {
	var members []MemberWithEmail
	err := s.DB.WithContext(ctx).Raw(`
		SELECT members.*, users.email FROM members JOIN users ON users.id = members.user_id
		WHERE members.clinic_id = ? AND members.state <> 'removed'
		ORDER BY lower(members.display_name), members.created_at`, clinicID).Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list members of clinic %s: %w", clinicID, err)
	}
	return members, nil
}

// ApproveMember makes a pending member active, with role. Repeating it with the same role changes nothing.
func (s *Service) ApproveMember(ctx context.Context, actor model.Actor, memberID uuid.UUID, role model.Role) error {
	return s.changeMember(ctx, actor, memberID, func(tx *changefeed.Transaction, member model.Member) error {
		if member.State == model.MemberStateActive && *member.Role == role {
			return nil
		}
		if member.State != model.MemberStatePending {
			return model.Errorf(model.CodeStatusConflict, "member %s is %s, expected pending", member.ID, member.State)
		}
		member.State = model.MemberStateActive
		return s.assignRole(tx, actor, member, role, audit.ActionApproveMember)
	})
}

// ChangeRole gives an active member another role.
func (s *Service) ChangeRole(ctx context.Context, actor model.Actor, memberID uuid.UUID, role model.Role) error {
	return s.changeMember(ctx, actor, memberID, func(tx *changefeed.Transaction, member model.Member) error {
		if member.State != model.MemberStateActive {
			return model.Errorf(model.CodeStatusConflict, "member %s is %s, expected active", member.ID, member.State)
		}
		if role != model.RoleAdmin {
			if err := requireOtherAdmin(tx.DB, member); err != nil {
				return err
			}
		}
		return s.assignRole(tx, actor, member, role, audit.ActionChangeRole)
	})
}

// RemoveMember declines a pending member, or ends an active member's access.
func (s *Service) RemoveMember(ctx context.Context, actor model.Actor, memberID uuid.UUID) error {
	return s.changeMember(ctx, actor, memberID, func(tx *changefeed.Transaction, member model.Member) error {
		if err := requireOtherAdmin(tx.DB, member); err != nil {
			return err
		}
		if err := deactivateMember(tx, member); err != nil {
			return err
		}
		return s.recordEvent(tx.DB, actor, audit.ActionRemoveMember, "member", member.ID)
	})
}

// changeMember runs change on a pending or active member of the actor's clinic.
func (s *Service) changeMember(
	ctx context.Context, actor model.Actor, memberID uuid.UUID, change func(*changefeed.Transaction, model.Member) error,
) error {
	return s.Feed.Transact(ctx, []uuid.UUID{actor.ClinicID}, func(tx *changefeed.Transaction) error {
		member, err := readMember(tx.DB, actor.ClinicID, memberID)
		if err != nil {
			return err
		}
		if member.State == model.MemberStateRemoved {
			return errMemberNotFound
		}
		return change(tx, member)
	})
}

func (s *Service) assignRole(
	tx *changefeed.Transaction, actor model.Actor, member model.Member, role model.Role, auditAction string,
) error {
	if !isRoleAllowed(actor.ClinicKind, role) {
		return model.NewFieldError("role", model.FieldInvalid)
	}
	member.Role = &role
	if err := updateMember(tx, member); err != nil {
		return err
	}
	return audit.Record(tx.DB, audit.Event{
		Actor: actor, Action: auditAction, RecordType: "member", RecordID: member.ID, Detail: string(role), At: s.Now(),
	})
}

func isRoleAllowed(kind model.ClinicKind, role model.Role) bool {
	if kind == model.ClinicKindLab {
		return role == model.RoleAdmin || role == model.RoleTechnician
	}
	return role == model.RoleAdmin || role == model.RoleClinician
}

// requireOtherAdmin returns a last_admin error if member is the only active admin of their clinic.
func requireOtherAdmin(tx *gorm.DB, member model.Member) error {
	if member.State != model.MemberStateActive || *member.Role != model.RoleAdmin {
		return nil
	}
	adminCount, err := countOtherActiveMembers(tx.Where("role = ?", model.RoleAdmin), member)
	if err == nil && adminCount == 0 {
		return model.Errorf(model.CodeLastAdmin, "member %s is the only admin of the clinic", member.ID)
	}
	return err
}

func countOtherActiveMembers(query *gorm.DB, member model.Member) (int64, error) {
	var memberCount int64
	err := query.Model(&model.Member{}).
		Where("clinic_id = ? AND state = ? AND id <> ?", member.ClinicID, model.MemberStateActive, member.ID).
		Count(&memberCount).Error
	if err != nil {
		return 0, fmt.Errorf("count members of clinic %s: %w", member.ClinicID, err)
	}
	return memberCount, nil
}

func readMember(db *gorm.DB, clinicID, memberID uuid.UUID) (model.Member, error) {
	var member model.Member
	result := db.Where("id = ? AND clinic_id = ?", memberID, clinicID).Find(&member)
	if result.Error != nil {
		return model.Member{}, fmt.Errorf("read member %s: %w", memberID, result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Member{}, errMemberNotFound
	}
	return member, nil
}

func updateMember(tx *changefeed.Transaction, member model.Member) error {
	member.Version++
	if err := tx.DB.Select("version", "display_name", "role", "state", "push_opt_in").Updates(&member).Error; err != nil {
		return fmt.Errorf("update member %s: %w", member.ID, err)
	}
	publishMember(tx, member)
	return nil
}

// deactivateMember deletes a pending member, whom no record names, and marks an approved one as removed.
func deactivateMember(tx *changefeed.Transaction, member model.Member) error {
	if member.State != model.MemberStatePending {
		member.State = model.MemberStateRemoved
		return updateMember(tx, member)
	}
	if err := tx.DB.Delete(&member).Error; err != nil {
		return fmt.Errorf("delete pending member %s: %w", member.ID, err)
	}
	tx.Delete(member.ClinicID, changefeed.TypeMember, member.ID)
	return nil
}
