package clinic

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
)

// LinkLab links the lab of labCode to the actor's practice. Linking a lab again restores the same link.
func (s *Service) LinkLab(ctx context.Context, actor model.Actor, labCode, address string) (LabLinkRecord, error) {
	if actor.ClinicKind != model.ClinicKindPractice {
		return LabLinkRecord{}, model.Errorf(model.CodeForbidden, "only a practice can link a lab")
	}
	labID, err := s.resolveCode(ctx, actor, labCodeField, labCode, address)
	if err != nil {
		return LabLinkRecord{}, err
	}
	var record LabLinkRecord
	err = s.Feed.Transact(ctx, []uuid.UUID{actor.ClinicID, labID}, func(tx *changefeed.Transaction) error {
		lab, err := readOpenClinic(tx.DB, labID, labCodeField)
		if err != nil {
			return err
		}
		link := model.LabLink{ID: uuid.New(), PracticeClinicID: actor.ClinicID, LabClinicID: labID}
		err = tx.DB.Raw(`
			INSERT INTO lab_links (id, version, practice_clinic_id, lab_clinic_id, created_at) VALUES (?, 1, ?, ?, ?)
			ON CONFLICT (practice_clinic_id, lab_clinic_id) DO UPDATE SET version = lab_links.version + 1, unlinked_at = NULL
			RETURNING *`, link.ID, link.PracticeClinicID, link.LabClinicID, s.Now()).Scan(&link).Error
		if err != nil {
			return fmt.Errorf("link lab %s to practice %s: %w", labID, actor.ClinicID, err)
		}
		record = publishLabLink(tx, link, lab)
		return s.recordEvent(tx.DB, actor, audit.ActionLinkLab, "labLink", link.ID)
	})
	return record, err
}

// UnlinkLab stops new orders to a lab. The lab keeps the orders that were submitted to it.
func (s *Service) UnlinkLab(ctx context.Context, actor model.Actor, linkID uuid.UUID) error {
	return s.Feed.Transact(ctx, []uuid.UUID{actor.ClinicID}, func(tx *changefeed.Transaction) error {
		var link model.LabLink
		result := tx.DB.Where("id = ? AND practice_clinic_id = ?", linkID, actor.ClinicID).Find(&link)
		if result.Error != nil {
			return fmt.Errorf("read lab link %s: %w", linkID, result.Error)
		}
		if result.RowsAffected == 0 {
			return model.Errorf(model.CodeNotFound, "lab link not found")
		}
		if link.UnlinkedAt != nil {
			return nil
		}
		lab, err := readClinic(tx.DB, link.LabClinicID)
		if err != nil {
			return err
		}
		link.UnlinkedAt = new(s.Now())
		if err := updateLabLink(tx, link, lab); err != nil {
			return err
		}
		return s.recordEvent(tx.DB, actor, audit.ActionUnlinkLab, "labLink", link.ID)
	})
}

// updateLinksOfLab gives the linked practices the lab's current details. If the lab is closed, it ends the links.
func updateLinksOfLab(tx *changefeed.Transaction, lab model.Clinic) error {
	var links []model.LabLink
	if err := tx.DB.Where("lab_clinic_id = ? AND unlinked_at IS NULL", lab.ID).Find(&links).Error; err != nil {
		return fmt.Errorf("list links of lab %s: %w", lab.ID, err)
	}
	for _, link := range links {
		link.UnlinkedAt = lab.ClosedAt
		if err := updateLabLink(tx, link, lab); err != nil {
			return err
		}
	}
	return nil
}

func updateLabLink(tx *changefeed.Transaction, link model.LabLink, lab model.Clinic) error {
	link.Version++
	if err := tx.DB.Select("version", "unlinked_at").Updates(&link).Error; err != nil {
		return fmt.Errorf("update lab link %s: %w", link.ID, err)
	}
	publishLabLink(tx, link, lab)
	return nil
}
