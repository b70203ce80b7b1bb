package clinic

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
)

// lastSyncResolution keeps frequent pulls from writing the member's row each time.
const lastSyncResolution = time.Minute

// GetMembership returns the actor's own member and clinic. The actor must have a membership.
func (s *Service) GetMembership(ctx context.Context, actor model.Actor) (model.Member, model.Clinic, error) {
	db := s.DB.WithContext(ctx)
	member, err := readMember(db, actor.ClinicID, actor.MemberID)
	if err != nil {
		return model.Member{}, model.Clinic{}, err
	}
	clinic, err := readClinic(db, actor.ClinicID)
	return member, clinic, err
}

// RequestMembership makes the actor a pending member of the clinic of inviteCode.
func (s *Service) RequestMembership(ctx context.Context, actor model.Actor, inviteCode, address string) error {
	clinicID, err := s.resolveCode(ctx, actor, inviteCodeField, inviteCode, address)
	if err != nil {
		return err
	}
	if actor.ClinicID == clinicID && actor.MemberState == model.MemberStatePending {
		return nil
	}
	return s.Feed.Transact(ctx, []uuid.UUID{clinicID}, func(tx *changefeed.Transaction) error {
		if _, err := readOpenClinic(tx.DB, clinicID, inviteCodeField); err != nil {
			return err
		}
		applicant, err := addMember(tx, actor, clinicID, model.MemberStatePending, nil)
		if err != nil {
			return err
		}
		return s.recordEvent(tx.DB, applicant, audit.ActionRequestMembership, "member", applicant.MemberID)
	})
}

// addMember creates the membership of a user who has none, and returns the actor as that member.
func addMember(
	tx *changefeed.Transaction, actor model.Actor, clinicID uuid.UUID, state model.MemberState, role *model.Role,
) (model.Actor, error) {
	if actor.MemberState == model.MemberStateRemoved {
		return model.Actor{}, model.Errorf(model.CodeMembershipRemoved, "acknowledge the removal with DELETE /membership first")
	}
	member := model.Member{
		ID:          uuid.New(),
		Version:     1,
		UserID:      &actor.UserID,
		ClinicID:    clinicID,
		DisplayName: actor.Name,
		Role:        role,
		State:       state,
		PushOptIn:   true,
	}
	result := tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&member)
	if result.Error != nil {
		return model.Actor{}, fmt.Errorf("create member of clinic %s: %w", clinicID, result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Actor{}, model.Errorf(model.CodeStatusConflict, "user %s already has a membership", actor.UserID)
	}
	publishMember(tx, member)
	actor.MemberID, actor.ClinicID = member.ID, clinicID
	return actor, nil
}

// ProfileUpdate changes the fields that are not zero.
type ProfileUpdate struct {
	DisplayName string
	PushOptIn   *bool
}

// UpdateProfile changes the actor's name, on their user and their member alike, and their notification setting.
func (s *Service) UpdateProfile(ctx context.Context, actor model.Actor, update ProfileUpdate) (err error) {
	displayName := actor.Name
	if update.DisplayName != "" {
		if displayName, err = model.ParseName("displayName", update.DisplayName); err != nil {
			return err
		}
	}
	return s.changeOwnMember(ctx, actor, func(tx *changefeed.Transaction, member *model.Member) error {
		if err := tx.DB.Model(&model.User{ID: actor.UserID}).Update("display_name", displayName).Error; err != nil {
			return fmt.Errorf("rename user %s: %w", actor.UserID, err)
		}
		if member == nil || member.State == model.MemberStateRemoved {
			return nil
		}
		member.DisplayName = displayName
		if update.PushOptIn != nil {
			member.PushOptIn = *update.PushOptIn
		}
		return updateMember(tx, *member)
	})
}

// EndMembership withdraws the actor's request, leaves their clinic, or acknowledges their removal.
func (s *Service) EndMembership(ctx context.Context, actor model.Actor) error {
	return s.changeOwnMember(ctx, actor, func(tx *changefeed.Transaction, member *model.Member) error {
		// If another device has ended this membership, the user's current one must stay.
		if member != nil && member.ID == actor.MemberID {
			if err := requireOtherAdmin(tx.DB, *member); err != nil {
				return err
			}
			if err := s.detachMember(tx, *member); err != nil {
				return err
			}
		}
		if err := tx.DB.Model(&model.Session{ID: actor.SessionID}).Update("former_member_id", nil).Error; err != nil {
			return fmt.Errorf("acknowledge the end of membership in session %s: %w", actor.SessionID, err)
		}
		return nil
	})
}

// DeleteAccount ends the actor's membership and runs deleteUser in the same transaction.
// The only admin must first make another member an admin or, as the only member, agree to close the clinic.
func (s *Service) DeleteAccount(
	ctx context.Context, actor model.Actor, isClosureConfirmed bool, deleteUser func(*gorm.DB, model.Actor) error,
) error {
	return s.changeOwnMember(ctx, actor, func(tx *changefeed.Transaction, member *model.Member) error {
		if member == nil {
			return deleteUser(tx.DB, actor)
		}
		if err := s.closeClinicIfAbandoned(tx, *member, isClosureConfirmed); err != nil {
			return err
		}
		if err := s.detachMember(tx, *member); err != nil {
			return err
		}
		return deleteUser(tx.DB, actor)
	})
}

// closeClinicIfAbandoned closes a clinic whose only member is leaving. Its records are kept.
func (s *Service) closeClinicIfAbandoned(tx *changefeed.Transaction, member model.Member, isConfirmed bool) error {
	if member.State != model.MemberStateActive {
		return nil
	}
	otherMemberCount, err := countOtherActiveMembers(tx.DB, member)
	if err != nil {
		return err
	}
	if otherMemberCount > 0 {
		return requireOtherAdmin(tx.DB, member)
	}
	if !isConfirmed {
		return model.Errorf(model.CodeClinicClosureRequired, "closeClinic must be true for the only member of a clinic")
	}

	clinic := model.Clinic{ID: member.ClinicID}
	if err := tx.DB.Model(&clinic).Clauses(clause.Returning{}).Update("closed_at", s.Now()).Error; err != nil {
		return fmt.Errorf("close clinic %s: %w", clinic.ID, err)
	}
	err = tx.DB.Delete(&model.Member{}, "clinic_id = ? AND state = ?", clinic.ID, model.MemberStatePending).Error
	if err != nil {
		return fmt.Errorf("decline pending members of clinic %s: %w", clinic.ID, err)
	}
	if err := updateLinksOfLab(tx, clinic); err != nil {
		return err
	}
	return s.recordEvent(tx.DB, toActor(member), audit.ActionCloseClinic, "clinic", clinic.ID)
}

// detachMember frees the user for another membership. Their sessions stay bound to the ended one
// until each device acknowledges it, so that no device sends one clinic's queued changes to the next.
func (s *Service) detachMember(tx *changefeed.Transaction, member model.Member) error {
	if member.State != model.MemberStateRemoved {
		if err := deactivateMember(tx, member); err != nil {
			return err
		}
		if err := s.recordEvent(tx.DB, toActor(member), audit.ActionLeaveClinic, "member", member.ID); err != nil {
			return err
		}
	}
	if member.State == model.MemberStatePending {
		return nil
	}
	err := tx.DB.Model(&model.Session{}).Where("user_id = ?", member.UserID).Update("former_member_id", member.ID).Error
	if err != nil {
		return fmt.Errorf("bind sessions to former member %s: %w", member.ID, err)
	}
	if err := tx.DB.Model(&member).Update("user_id", nil).Error; err != nil {
		return fmt.Errorf("detach member %s from its user: %w", member.ID, err)
	}
	return nil
}

// changeOwnMember runs change with the user's current member, which is nil if they have none.
func (s *Service) changeOwnMember(
	ctx context.Context, actor model.Actor, change func(*changefeed.Transaction, *model.Member) error,
) error {
	var member model.Member
	result := s.DB.WithContext(ctx).Where("user_id = ?", actor.UserID).Find(&member)
	if result.Error != nil {
		return fmt.Errorf("find membership of user %s: %w", actor.UserID, result.Error)
	}
	if result.RowsAffected == 0 {
		return s.Feed.Transact(ctx, nil, func(tx *changefeed.Transaction) error { return change(tx, nil) })
	}
	return s.transactWithLinkedPractices(ctx, member.ClinicID, func(tx *changefeed.Transaction) error {
		lockedMember, err := readMember(tx.DB, member.ClinicID, member.ID)
		if err != nil {
			return err
		}
		if lockedMember.UserID == nil {
			return change(tx, nil)
		}
		return change(tx, &lockedMember)
	})
}

func toActor(member model.Member) model.Actor {
	return model.Actor{UserID: *member.UserID, MemberID: member.ID, ClinicID: member.ClinicID, Name: member.DisplayName}
}

// RecordSync stores the time of the actor's pull, which an admin sees before removing them.
// The first pull after a notification is always stored, because it shows that the device was reachable.
func (s *Service) RecordSync(ctx context.Context, actor model.Actor) error {
	now := s.Now()
	if actor.LastSyncAt != nil && now.Sub(*actor.LastSyncAt) < lastSyncResolution && !actor.IsNotifiedSinceSync {
		return nil
	}
	if err := s.DB.WithContext(ctx).Model(&model.Member{ID: actor.MemberID}).Update("last_sync_at", now).Error; err != nil {
		return fmt.Errorf("record sync time of member %s: %w", actor.MemberID, err)
	}
	return nil
}
