package model

import (
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
)

// UploadState tells whether the server holds a record's file. Progress and failure exist only on the device.
type UploadState string

// The upload states.
const (
	UploadStatePending UploadState = "pending"
	UploadStateDone    UploadState = "done"
)

// File describes the file of a scan or an attachment. ByteCount and Sha256 are declared before the upload.
type File struct {
	ByteCount   int64       `json:"byteCount"`
	Sha256      string      `json:"sha256"`
	UploadState UploadState `json:"uploadState"`
	// FileKey is the generated name in the file store. It is nil until the upload is done.
	FileKey *uuid.UUID `json:"-"`
}

// Scan is a mesh of a limb, with the landmarks placed on it.
type Scan struct {
	Record
	File
	PatientID uuid.UUID `json:"-"`
	// EvaluationID is nil only in a lab's copy.
	EvaluationID *uuid.UUID         `json:"evaluationId"`
	BodySegment  payload.BodyRegion `json:"bodySegment"`
	Side         payload.LimbSide   `json:"side"`
	Source       payload.ScanSource `json:"source"`
	Format       payload.ScanFormat `json:"format"`
	VertexCount  int                `json:"vertexCount"`
	CapturedAt   api.Instant        `json:"capturedAt"`
	Landmarks    []payload.Landmark `json:"landmarks"    gorm:"serializer:json"`
}

// Attachment is a photo or a PDF on an order.
type Attachment struct {
	Record
	File
	OrderID   uuid.UUID                   `json:"orderId"`
	Name      string                      `json:"name"`
	Mime      payload.AttachmentInputMime `json:"mime"`
	CreatedAt api.Instant                 `json:"createdAt" gorm:"autoCreateTime:false"`
}
