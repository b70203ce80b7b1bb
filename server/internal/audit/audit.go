// Package audit writes and reads the insert-only log of who did what, by id.
package audit

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/model"
)

// The actions that are not mutations. A mutation is recorded under its type.
const (
	ActionSignIn            = "signIn"
	ActionFailSignIn        = "failSignIn"
	ActionSignOut           = "signOut"
	ActionRevokeSession     = "revokeSession"
	ActionReuseRefreshToken = "reuseRefreshToken"
	ActionChangePassword    = "changePassword"
	ActionResetPassword     = "resetPassword"
	ActionDeleteAccount     = "deleteAccount"
	ActionCreateClinic      = "createClinic"
	ActionUpdateClinic      = "updateClinic"
	ActionCloseClinic       = "closeClinic"
	ActionReplaceInviteCode = "replaceInviteCode"
	ActionInviteMember      = "inviteMember"
	ActionRequestMembership = "requestMembership"
	ActionLeaveClinic       = "leaveClinic"
	ActionApproveMember     = "approveMember"
	ActionChangeRole        = "changeRole"
	ActionRemoveMember      = "removeMember"
	ActionLinkLab           = "linkLab"
	ActionUnlinkLab         = "unlinkLab"
	ActionPull              = "pull"
	ActionRead              = "read"
	ActionDownload          = "download"
	ActionUpload            = "upload"
	ActionPrint             = "print"
	ActionExport            = "export"
)

const pageSize = 50

// Event is one action to record. Detail holds numbers or codes, never text that a user wrote.
type Event struct {
	Actor      model.Actor
	Action     string
	RecordType string
	RecordID   uuid.UUID
	Detail     string
	At         time.Time
}

// Record appends events, each to the log of its actor's clinic, in one statement.
func Record(tx *gorm.DB, events ...Event) error {
	if len(events) == 0 {
		return nil
	}
	rows := make([]insertedRow, len(events))
	for index, event := range events {
		rows[index] = insertedRow{
			ClinicID:   event.Actor.ClinicID,
			UserID:     event.Actor.UserID,
			MemberID:   event.Actor.MemberID,
			ActorName:  getActorName(event.Actor),
			Action:     event.Action,
			RecordType: event.RecordType,
			RecordID:   event.RecordID,
			Detail:     event.Detail,
			At:         event.At,
		}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode %d audit events: %w", len(events), err)
	}
	err = tx.Exec(`
		INSERT INTO audit_events (clinic_id, user_id, member_id, actor_name, action, record_type, record_id, detail, at)
		SELECT clinic_id, user_id, member_id, actor_name, action, record_type, record_id, detail, at
		FROM json_populate_recordset(NULL::audit_events, ?::json)`, string(encodedRows)).Error
	if err != nil {
		return fmt.Errorf("record %d audit events: %w", len(events), err)
	}
	return nil
}

// insertedRow is a row of audit_events as JSON. An omitted id is stored as NULL.
type insertedRow struct {
	ClinicID   uuid.UUID `json:"clinic_id,omitzero"`
	UserID     uuid.UUID `json:"user_id,omitzero"`
	MemberID   uuid.UUID `json:"member_id,omitzero"`
	ActorName  string    `json:"actor_name"`
	Action     string    `json:"action"`
	RecordType string    `json:"record_type"`
	RecordID   uuid.UUID `json:"record_id,omitzero"`
	Detail     string    `json:"detail"`
	At         time.Time `json:"at"`
}

// getActorName keeps a name only in a clinic's log, so that no other trace outlives a deleted account.
func getActorName(actor model.Actor) string {
	if actor.ClinicID == uuid.Nil {
		return ""
	}
	return actor.Name
}

// Entry is a recorded event.
type Entry struct {
	ID         int64
	At         time.Time
	Action     string
	ActorName  string
	RecordType string
	RecordID   *uuid.UUID
}

// Filter narrows a listing. A zero field matches every entry.
type Filter struct {
	RecordIDs []uuid.UUID
	MemberIDs []uuid.UUID
	Actions   []string
	BeforeID  int64
}

// Log reads the audit log.
type Log struct {
	DB *gorm.DB
}

// ListEntries returns one page of the clinic's entries, newest first, and whether older ones match.
func (l *Log) ListEntries(ctx context.Context, clinicID uuid.UUID, filter Filter) ([]Entry, bool, error) {
	query := l.DB.WithContext(ctx).Table("audit_events").Where("clinic_id = ?", clinicID)
	if len(filter.RecordIDs) > 0 {
		query = query.Where("record_id IN ?", filter.RecordIDs)
	}
	if len(filter.MemberIDs) > 0 {
		query = query.Where("member_id IN ?", filter.MemberIDs)
	}
	if len(filter.Actions) > 0 {
		query = query.Where("action IN ?", filter.Actions)
	}
	if filter.BeforeID != 0 {
		query = query.Where("id < ?", filter.BeforeID)
	}
	var entries []Entry
	if err := query.Order("id DESC").Limit(pageSize + 1).Find(&entries).Error; err != nil {
		return nil, false, fmt.Errorf("list audit events of clinic %s: %w", clinicID, err)
	}
	if len(entries) > pageSize {
		return entries[:pageSize], true, nil
	}
	return entries, false, nil
}
