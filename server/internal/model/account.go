package model

import (
	"time"

	"github.com/google/uuid"
)

// ClinicKind tells a practice, which orders devices, from a lab, which fabricates them.
type ClinicKind string

// The clinic kinds.
const (
	ClinicKindPractice ClinicKind = "practice"
	ClinicKindLab      ClinicKind = "lab"
)

// Role is a member's role. An admin can do all that the clinic's other role can.
type Role string

// The member roles.
const (
	RoleAdmin      Role = "admin"
	RoleClinician  Role = "clinician"
	RoleTechnician Role = "technician"
)

// MemberState is the stage of a membership.
type MemberState string

// The member states.
const (
	MemberStatePending MemberState = "pending"
	MemberStateActive  MemberState = "active"
	MemberStateRemoved MemberState = "removed"
)

// Actor is the authenticated caller, as read from the database for the current request.
// The member and clinic fields are zero for a user without a membership.
type Actor struct {
	UserID         uuid.UUID
	SessionID      uuid.UUID
	TokenExpiresAt time.Time
	Name           string
	MemberID       uuid.UUID
	MemberState    MemberState
	Role           Role
	ClinicID       uuid.UUID
	ClinicKind     ClinicKind
	LastSyncAt     *time.Time
	// IsNotifiedSinceSync reports a notification that is newer than LastSyncAt.
	IsNotifiedSinceSync bool
}

// RequireActiveMember returns a coded error unless the actor is an approved member.
func (a Actor) RequireActiveMember() error {
	switch a.MemberState {
	case MemberStateActive:
		return nil
	case MemberStateRemoved:
		return Errorf(CodeMembershipRemoved, "the membership was removed")
	default:
		return Errorf(CodeMembershipRequired, "an active membership is required")
	}
}

// User is a sign-in identity. It has either PasswordHash or AppleSubject.
type User struct {
	ID           uuid.UUID
	Email        string
	DisplayName  string
	PasswordHash *string
	AppleSubject *string
	CreatedAt    time.Time
}

// Session is one signed-in device, and the family of refresh tokens issued to it.
type Session struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	DeviceName      string
	FamilyHash      []byte
	ActiveTokenHash []byte
	ParentTokenHash []byte
	// FormerMemberID is a membership that ended without this device having seen the end.
	// Until the device acknowledges it, the session cannot act in the user's next clinic.
	FormerMemberID *uuid.UUID
	CreatedAt      time.Time
	LastUsedAt     time.Time
}

// Clinic is a tenant: a practice or a lab.
type Clinic struct {
	ID          uuid.UUID
	Version     int
	Name        string
	Kind        ClinicKind
	OrderPrefix string
	TimeZone    string
	Address     string
	Phone       string
	InviteCode  string
	LabCode     *string
	CreatedAt   time.Time
	ClosedAt    *time.Time
}

// Member is a user's membership of a clinic. An approved member's row is never deleted,
// because records refer to it; UserID becomes nil when the user leaves.
type Member struct {
	ID          uuid.UUID
	Version     int
	UserID      *uuid.UUID
	ClinicID    uuid.UUID
	DisplayName string
	Role        *Role
	State       MemberState
	PushOptIn   bool
	LastSyncAt  *time.Time
	CreatedAt   time.Time
}

// LabLink lets a practice submit orders to a lab while UnlinkedAt is nil.
type LabLink struct {
	ID               uuid.UUID
	Version          int
	PracticeClinicID uuid.UUID
	LabClinicID      uuid.UUID
	CreatedAt        time.Time
	UnlinkedAt       *time.Time
}

// Invitation is a request to mail a clinic's invite code. It is deleted after its mail job has ended.
type Invitation struct {
	ID        uuid.UUID
	ClinicID  uuid.UUID
	InviterID uuid.UUID
	Email     string
	CreatedAt time.Time
}
