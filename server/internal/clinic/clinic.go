// Package clinic manages clinics, their members, and the links between practices and labs.
//
// Every change runs under the clinic's feed lock, which also serializes rules such as "one admin remains".
package clinic

import (
	"context"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // The binary validates time zones on hosts without a zone database.

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/throttle"
)

// PracticeHook is work of another subject that commits with a change to the practice practiceID.
type PracticeHook func(tx *changefeed.Transaction, practiceID uuid.UUID) error

// Service changes and reads clinics. Routes check the actor's role; the service scopes every query to their clinic.
type Service struct {
	DB                *gorm.DB
	Feed              *changefeed.Feed
	Now               func() time.Time
	Limiter           *throttle.Limiter
	OnPracticeCreated PracticeHook
	OnPracticeUpdated PracticeHook
}

// Details are the fields of a clinic that its admins edit.
type Details struct {
	Name     string
	TimeZone string
	Address  string
	Phone    string
}

func applyDetails(clinic *model.Clinic, details Details) error {
	name, err := model.ParseName("name", details.Name)
	if err != nil {
		return err
	}
	if _, err := time.LoadLocation(details.TimeZone); err != nil || details.TimeZone == "Local" {
		return model.NewFieldError("timeZone", model.FieldInvalid)
	}
	clinic.Name = name
	clinic.TimeZone = details.TimeZone
	clinic.Address = strings.TrimSpace(details.Address)
	clinic.Phone = strings.TrimSpace(details.Phone)
	return nil
}

// CreateClinic creates a clinic with the actor as its admin.
func (s *Service) CreateClinic(ctx context.Context, actor model.Actor, kind model.ClinicKind, details Details) error {
	clinic := model.Clinic{ID: uuid.New(), Version: 1, Kind: kind}
	if err := applyDetails(&clinic, details); err != nil {
		return err
	}
	return s.Feed.Transact(ctx, nil, func(tx *changefeed.Transaction) error {
		if err := insertClinic(tx.DB, &clinic); err != nil {
			return err
		}
		publishClinic(tx, clinic)
		admin, err := addMember(tx, actor, clinic.ID, model.MemberStateActive, new(model.RoleAdmin))
		if err != nil {
			return err
		}
		if kind == model.ClinicKindPractice {
			if err := s.OnPracticeCreated(tx, clinic.ID); err != nil {
				return err
			}
		}
		return s.recordEvent(tx.DB, admin, audit.ActionCreateClinic, "clinic", clinic.ID)
	})
}

// insertClinic tries order prefixes, with new codes each time, until no unique constraint conflicts.
func insertClinic(tx *gorm.DB, clinic *model.Clinic) error {
	candidates := listPrefixCandidates(clinic.Name)
	for _, prefix := range candidates {
		clinic.OrderPrefix = prefix
		clinic.InviteCode = generateCode()
		if clinic.Kind == model.ClinicKindLab {
			clinic.LabCode = new(generateCode())
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(clinic)
		if result.Error != nil {
			return fmt.Errorf("create clinic: %w", result.Error)
		}
		if result.RowsAffected > 0 {
			return nil
		}
	}
	return fmt.Errorf("create clinic: all %d order prefix candidates are taken", len(candidates))
}

// GetClinic returns the clinic id.
func (s *Service) GetClinic(ctx context.Context, id uuid.UUID) (model.Clinic, error) {
	return readClinic(s.DB.WithContext(ctx), id)
}

func readClinic(db *gorm.DB, id uuid.UUID) (model.Clinic, error) {
	var clinic model.Clinic
	if err := db.Take(&clinic, "id = ?", id).Error; err != nil {
		return model.Clinic{}, fmt.Errorf("read clinic %s: %w", id, err)
	}
	return clinic, nil
}

// UpdateClinic changes the details of the actor's clinic, and the copies of them that linked clinics hold.
func (s *Service) UpdateClinic(ctx context.Context, actor model.Actor, details Details) error {
	return s.transactWithLinkedPractices(ctx, actor.ClinicID, func(tx *changefeed.Transaction) error {
		clinic, err := readClinic(tx.DB, actor.ClinicID)
		if err != nil {
			return err
		}
		if err := applyDetails(&clinic, details); err != nil {
			return err
		}
		clinic.Version++
		err = tx.DB.Select("version", "name", "time_zone", "address", "phone").Updates(&clinic).Error
		if err != nil {
			return fmt.Errorf("update clinic %s: %w", clinic.ID, err)
		}
		publishClinic(tx, clinic)
		if clinic.Kind == model.ClinicKindPractice {
			err = s.OnPracticeUpdated(tx, clinic.ID)
		} else {
			err = updateLinksOfLab(tx, clinic)
		}
		if err != nil {
			return err
		}
		return s.recordEvent(tx.DB, actor, audit.ActionUpdateClinic, "clinic", clinic.ID)
	})
}

// transactWithLinkedPractices locks the clinic and, for a lab, the practices whose feeds hold a link to it.
func (s *Service) transactWithLinkedPractices(
	ctx context.Context, clinicID uuid.UUID, change func(tx *changefeed.Transaction) error,
) error {
	var practiceIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.LabLink{}).
		Where("lab_clinic_id = ? AND unlinked_at IS NULL", clinicID).Pluck("practice_clinic_id", &practiceIDs).Error
	if err != nil {
		return fmt.Errorf("list practices linked to clinic %s: %w", clinicID, err)
	}
	return s.Feed.Transact(ctx, append(practiceIDs, clinicID), change)
}

func (s *Service) recordEvent(tx *gorm.DB, actor model.Actor, action, recordType string, recordID uuid.UUID) error {
	return audit.Record(tx, audit.Event{Actor: actor, Action: action, RecordType: recordType, RecordID: recordID, At: s.Now()})
}
