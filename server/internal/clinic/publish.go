package clinic

import (
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
)

// recordHeader starts every feed record. No mutation changes this package's records, so LastMutationID stays nil.
type recordHeader struct {
	ID             uuid.UUID  `json:"id"`
	Version        int        `json:"version"`
	LastMutationID *uuid.UUID `json:"lastMutationId"`
}

// clinicRecord omits the invite code, which only admins may see.
type clinicRecord struct {
	recordHeader
	Name        string           `json:"name"`
	Kind        model.ClinicKind `json:"kind"`
	OrderPrefix string           `json:"orderPrefix"`
	TimeZone    string           `json:"timeZone"`
	Address     string           `json:"address"`
	Phone       string           `json:"phone"`
	LabCode     *string          `json:"labCode"`
}

type memberRecord struct {
	recordHeader
	DisplayName string            `json:"displayName"`
	Role        *model.Role       `json:"role"`
	State       model.MemberState `json:"state"`
}

// LabLinkRecord is a link as the practice's feed holds it.
type LabLinkRecord struct {
	recordHeader
	LabClinicID uuid.UUID    `json:"labClinicId"`
	LabName     string       `json:"labName"`
	LabAddress  string       `json:"labAddress"`
	LabPhone    string       `json:"labPhone"`
	UnlinkedAt  *api.Instant `json:"unlinkedAt"`
}

func publishClinic(tx *changefeed.Transaction, clinic model.Clinic) {
	tx.Put(clinic.ID, changefeed.TypeClinic, clinic.ID, clinicRecord{
		recordHeader: recordHeader{ID: clinic.ID, Version: clinic.Version},
		Name:         clinic.Name,
		Kind:         clinic.Kind,
		OrderPrefix:  clinic.OrderPrefix,
		TimeZone:     clinic.TimeZone,
		Address:      clinic.Address,
		Phone:        clinic.Phone,
		LabCode:      clinic.LabCode,
	})
}

func publishMember(tx *changefeed.Transaction, member model.Member) {
	tx.Put(member.ClinicID, changefeed.TypeMember, member.ID, memberRecord{
		recordHeader: recordHeader{ID: member.ID, Version: member.Version},
		DisplayName:  member.DisplayName,
		Role:         member.Role,
		State:        member.State,
	})
}

func publishLabLink(tx *changefeed.Transaction, link model.LabLink, lab model.Clinic) LabLinkRecord {
	record := LabLinkRecord{
		recordHeader: recordHeader{ID: link.ID, Version: link.Version},
		LabClinicID:  lab.ID,
		LabName:      lab.Name,
		LabAddress:   lab.Address,
		LabPhone:     lab.Phone,
		UnlinkedAt:   api.NewOptionalInstant(link.UnlinkedAt),
	}
	tx.Put(link.PracticeClinicID, changefeed.TypeLabLink, link.ID, record)
	return record
}
