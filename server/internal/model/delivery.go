package model

import (
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
)

// DeliveryState is the outcome of a delivery so far.
type DeliveryState string

// The delivery states. Only a scheduled delivery can change.
const (
	DeliveryStateScheduled DeliveryState = "scheduled"
	DeliveryStateDelivered DeliveryState = "delivered"
	DeliveryStateFailed    DeliveryState = "failed"
	DeliveryStateCancelled DeliveryState = "cancelled"
)

// Delivery is an appointment to hand over an order's device.
type Delivery struct {
	Record
	OrderID         uuid.UUID                `json:"orderId"`
	ScheduledAt     api.Instant              `json:"scheduledAt"`
	LocationType    payload.LocationType     `json:"locationType"`
	Address         string                   `json:"address"`
	Recipient       string                   `json:"recipient"`
	Note            string                   `json:"note"`
	State           DeliveryState            `json:"state"`
	FittingNote     string                   `json:"fittingNote"`
	FailReason      string                   `json:"failReason"`
	CompletedAt     *api.Instant             `json:"completedAt"`
	ProofOfDelivery *payload.ProofOfDelivery `json:"proofOfDelivery" gorm:"serializer:json"`
	Messages        []DeliveryMessage        `json:"messages"        gorm:"serializer:json"`
}

// DeliveryMessage records a mail that was sent to the patient.
type DeliveryMessage struct {
	Kind   string      `json:"kind"`
	SentAt api.Instant `json:"sentAt"`
}
