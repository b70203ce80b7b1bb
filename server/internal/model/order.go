package model

import (
	"slices"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
)

// OrderStatus is the stage of an order.
type OrderStatus string

// The order statuses.
const (
	OrderStatusDraft             OrderStatus = "draft"
	OrderStatusSubmitted         OrderStatus = "submitted"
	OrderStatusInFabrication     OrderStatus = "in_fabrication"
	OrderStatusReady             OrderStatus = "ready"
	OrderStatusDeliveryScheduled OrderStatus = "delivery_scheduled"
	OrderStatusDelivered         OrderStatus = "delivered"
	OrderStatusOnHold            OrderStatus = "on_hold"
	OrderStatusCancelled         OrderStatus = "cancelled"
)

// IsInProgress reports whether an order was submitted and is neither delivered nor cancelled.
func (status OrderStatus) IsInProgress() bool {
	return status != OrderStatusDraft && status != OrderStatusDelivered && status != OrderStatusCancelled
}

// Order is a request for one device. Its feed payload is an OrderPayload.
type Order struct {
	Record
	Number        string     `json:"number"`
	PatientID     uuid.UUID  `json:"-"`
	EvaluationID  uuid.UUID  `json:"-"`
	CatalogItemID *uuid.UUID `json:"catalogItemId"`
	LabClinicID   *uuid.UUID `json:"labClinicId"`
	FabricatorID  *uuid.UUID `json:"fabricatorId"`
	// SharedLabID is the lab that may see the order. submitOrder sets it and withdrawOrder clears it.
	SharedLabID              *uuid.UUID            `json:"-"`
	Side                     payload.Side          `json:"side"`
	Options                  payload.OptionValues  `json:"options"                  gorm:"serializer:json"`
	LabInstructions          string                `json:"labInstructions"`
	DueDate                  *payload.Date         `json:"dueDate"`
	ScanIDs                  []uuid.UUID           `json:"scanIds"                  gorm:"serializer:json"`
	AdditionalScanIDs        []uuid.UUID           `json:"additionalScanIds"        gorm:"serializer:json"`
	Status                   OrderStatus           `json:"status"`
	HoldReason               string                `json:"holdReason"`
	Problem                  *string               `json:"problem"`
	StatusBeforeHold         *OrderStatus          `json:"statusBeforeHold"`
	SubmissionID             *uuid.UUID            `json:"submissionId"`
	Snapshot                 *OrderSnapshot        `json:"snapshot"                 gorm:"serializer:json"`
	IsRush                   bool                  `json:"isRush"`
	PromisedDate             *payload.Date         `json:"promisedDate"`
	Carrier                  string                `json:"carrier"`
	TrackingNumber           string                `json:"trackingNumber"`
	BillingCodes             []payload.BillingLine `json:"billingCodes"             gorm:"serializer:json"`
	SourceOrderID            *uuid.UUID            `json:"sourceOrderId"`
	SourceKind               *string               `json:"sourceKind"`
	RemakeReason             string                `json:"remakeReason"`
	AreMeasurementsConfirmed bool                  `json:"areMeasurementsConfirmed"`
	CreatedBy                uuid.UUID             `json:"-"`
	CreatedAt                api.Instant           `json:"createdAt"                gorm:"autoCreateTime:false"`
	UpdatedAt                api.Instant           `json:"updatedAt"                gorm:"autoUpdateTime:false"`
}

// GetAllScanIDs returns the submitted scans and those added afterwards.
func (order Order) GetAllScanIDs() []uuid.UUID {
	return slices.Concat(order.ScanIDs, order.AdditionalScanIDs)
}

// OrderPayload is an order in a feed. It adds the fields in which the practice's copy and the lab's copy differ.
type OrderPayload struct {
	Order
	ClinicID     uuid.UUID        `json:"clinicId"`
	PatientID    *uuid.UUID       `json:"patientId"`
	EvaluationID *uuid.UUID       `json:"evaluationId"`
	CreatedBy    *uuid.UUID       `json:"createdBy"`
	Practice     *PracticeContact `json:"practice,omitempty"`
}

// GetPracticeCopy returns the order as its own practice receives it.
func (order Order) GetPracticeCopy() OrderPayload {
	return OrderPayload{
		Order: order, ClinicID: order.ClinicID,
		PatientID: &order.PatientID, EvaluationID: &order.EvaluationID, CreatedBy: &order.CreatedBy,
	}
}

// PracticeContact tells a lab whom an order is from.
type PracticeContact struct {
	Name    string `json:"name"`
	Address string `json:"address"`
	Phone   string `json:"phone"`
}

// OrderSnapshot is what the fabricator needs, frozen at submission with its labels and units.
type OrderSnapshot struct {
	DeviceName      string                 `json:"deviceName"`
	Category        payload.DeviceCategory `json:"category"`
	BodyRegion      payload.BodyRegion     `json:"bodyRegion"`
	Side            payload.Side           `json:"side"`
	Options         []SnapshotOption       `json:"options"`
	Measurements    []SnapshotMeasurement  `json:"measurements"`
	Diagnoses       []payload.Diagnosis    `json:"diagnoses"`
	Level           string                 `json:"level"`
	ActivityLevel   *string                `json:"activityLevel"`
	ScanIDs         []uuid.UUID            `json:"scanIds"`
	LabInstructions string                 `json:"labInstructions"`
	ClinicianName   string                 `json:"clinicianName"`
	LabName         string                 `json:"labName"`
	Patient         SnapshotPatient        `json:"patient"`
}

// SnapshotOption is an option's value as display text. Side is set only where left and right have their own values.
type SnapshotOption struct {
	Key   string            `json:"key"`
	Label string            `json:"label"`
	Side  *payload.LimbSide `json:"side"`
	Text  string            `json:"text"`
}

// SnapshotMeasurement is one measurement in millimeters.
type SnapshotMeasurement struct {
	Key     string                    `json:"key"`
	Label   string                    `json:"label"`
	Kind    payload.MeasurementKind   `json:"kind"`
	Side    payload.LimbSide          `json:"side"`
	ValueMm float64                   `json:"valueMm"`
	Source  payload.MeasurementSource `json:"source"`
}

// SnapshotPatient is all that a fabricator learns about the patient.
type SnapshotPatient struct {
	Initials string `json:"initials"`
	AgeYears int    `json:"ageYears"`
	// AgeMonths is the whole age in months.
	AgeMonths         int         `json:"ageMonths"`
	Sex               payload.Sex `json:"sex"`
	WeightKg          *float64    `json:"weightKg"`
	MaterialAllergies string      `json:"materialAllergies"`
}

// OrderEvent is one status change. Its ID is the id of the mutation that made it.
type OrderEvent struct {
	Record
	OrderID uuid.UUID `json:"orderId"`
	// SharedLabID is the lab that the order was shared with at the time. No other lab receives the event.
	SharedLabID     *uuid.UUID           `json:"-"`
	Action          payload.MutationType `json:"action"`
	FromStatus      OrderStatus          `json:"fromStatus"`
	ToStatus        OrderStatus          `json:"toStatus"`
	ActorID         uuid.UUID            `json:"actorId"`
	ActorName       string               `json:"actorName"`
	ActorClinicKind ClinicKind           `json:"actorClinicKind"`
	Note            string               `json:"note"`
	Problem         *string              `json:"problem"`
	At              api.Instant          `json:"at"`
}

// Comment is one message in an order's thread.
type Comment struct {
	Record
	OrderID uuid.UUID `json:"orderId"`
	// SharedLabID is the lab that the order was shared with at the time. No other lab receives the comment.
	SharedLabID      *uuid.UUID  `json:"-"`
	AuthorID         uuid.UUID   `json:"authorId"`
	AuthorName       string      `json:"authorName"`
	AuthorClinicKind ClinicKind  `json:"authorClinicKind"`
	Body             string      `json:"body"`
	At               api.Instant `json:"at"`
}
