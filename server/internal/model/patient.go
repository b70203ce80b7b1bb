package model

import (
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
)

// Patient is a practice's patient. DeletedAt marks a soft delete.
type Patient struct {
	Record
	FirstName         string       `json:"firstName"`
	LastName          string       `json:"lastName"`
	DOB               payload.Date `json:"dob"`
	Sex               payload.Sex  `json:"sex"`
	MRN               string       `json:"mrn"`
	Phone             string       `json:"phone"`
	Email             string       `json:"email"`
	Address           string       `json:"address"`
	Payer             string       `json:"payer"`
	MaterialAllergies string       `json:"materialAllergies"`
	Notes             string       `json:"notes"`
	EmailOptIn        bool         `json:"emailOptIn"`
	CreatedBy         uuid.UUID    `json:"createdBy"`
	UpdatedAt         api.Instant  `json:"updatedAt"         gorm:"autoUpdateTime:false"`
	DeletedAt         *api.Instant `json:"deletedAt"`
}

// Evaluation is one examination of a patient. Its measurements sync under its version.
type Evaluation struct {
	Record
	PatientID      uuid.UUID                `json:"patientId"`
	ClinicianID    uuid.UUID                `json:"clinicianId"`
	Status         payload.EvaluationStatus `json:"status"`
	Side           *payload.Side            `json:"side"`
	Level          string                   `json:"level"`
	Diagnoses      []payload.Diagnosis      `json:"diagnoses"      gorm:"serializer:json"`
	CatalogItemIDs []uuid.UUID              `json:"catalogItemIds" gorm:"serializer:json"`
	WeightKg       *float64                 `json:"weightKg"`
	ActivityLevel  *string                  `json:"activityLevel"`
	Notes          string                   `json:"notes"`
	Measurements   []payload.Measurement    `json:"measurements"   gorm:"serializer:json"`
	CreatedAt      api.Instant              `json:"createdAt"      gorm:"autoCreateTime:false"`
	UpdatedAt      api.Instant              `json:"updatedAt"      gorm:"autoUpdateTime:false"`
	CompletedAt    *api.Instant             `json:"completedAt"`
}
