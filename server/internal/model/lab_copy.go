package model

import (
	"github.com/google/uuid"

	"trimline/server/api/payload"
)

// This file lists the fields that a lab receives. A field added to an entity reaches no lab until it is named here.

// GetLabCopy returns the order as its lab receives it.
func (order Order) GetLabCopy(practice Clinic) OrderPayload {
	return OrderPayload{
		ClinicID: order.ClinicID,
		Practice: &PracticeContact{Name: practice.Name, Address: practice.Address, Phone: practice.Phone},
		Order: Order{
			Record:            order.Record,
			Number:            order.Number,
			LabClinicID:       order.LabClinicID,
			Side:              order.Side,
			Options:           payload.OptionValues{},
			LabInstructions:   order.LabInstructions,
			DueDate:           order.DueDate,
			ScanIDs:           order.ScanIDs,
			AdditionalScanIDs: order.AdditionalScanIDs,
			Status:            order.Status,
			HoldReason:        order.HoldReason,
			Problem:           order.Problem,
			StatusBeforeHold:  order.StatusBeforeHold,
			SubmissionID:      order.SubmissionID,
			Snapshot:          order.Snapshot,
			IsRush:            order.IsRush,
			PromisedDate:      order.PromisedDate,
			Carrier:           order.Carrier,
			TrackingNumber:    order.TrackingNumber,
			BillingCodes:      []payload.BillingLine{},
			SourceKind:        order.SourceKind,
			RemakeReason:      order.RemakeReason,
			CreatedAt:         order.CreatedAt,
			UpdatedAt:         order.UpdatedAt,
		},
	}
}

// GetLabCopy returns the event as a lab receives it. The note of a delivery's event stays in the practice.
func (event OrderEvent) GetLabCopy() OrderEvent {
	labCopy := OrderEvent{
		Record:          event.Record,
		OrderID:         event.OrderID,
		Action:          event.Action,
		FromStatus:      event.FromStatus,
		ToStatus:        event.ToStatus,
		ActorID:         event.ActorID,
		ActorName:       event.ActorName,
		ActorClinicKind: event.ActorClinicKind,
		Problem:         event.Problem,
		At:              event.At,
	}
	switch event.Action {
	case payload.MutationTypeHoldOrder, payload.MutationTypeCancelOrder, payload.MutationTypeReturnOrder:
		labCopy.Note = event.Note
	default:
	}
	return labCopy
}

// GetLabCopy returns the comment as a lab receives it.
func (comment Comment) GetLabCopy() Comment {
	return Comment{
		Record:           comment.Record,
		OrderID:          comment.OrderID,
		AuthorID:         comment.AuthorID,
		AuthorName:       comment.AuthorName,
		AuthorClinicKind: comment.AuthorClinicKind,
		Body:             comment.Body,
		At:               comment.At,
	}
}

// GetLabCopy returns the scan as a lab receives it.
func (scan Scan) GetLabCopy() Scan {
	return Scan{
		Record:      scan.Record,
		File:        scan.File,
		BodySegment: scan.BodySegment,
		Side:        scan.Side,
		Source:      scan.Source,
		Format:      scan.Format,
		VertexCount: scan.VertexCount,
		CapturedAt:  scan.CapturedAt,
		Landmarks:   scan.Landmarks,
	}
}

// GetLabCopy returns the attachment as a lab receives it.
func (attachment Attachment) GetLabCopy() Attachment {
	return Attachment{
		Record:    attachment.Record,
		File:      attachment.File,
		OrderID:   attachment.OrderID,
		Name:      attachment.Name,
		Mime:      attachment.Mime,
		CreatedAt: attachment.CreatedAt,
	}
}

// IsSharedWith reports whether the lab labID may see the order.
func (order Order) IsSharedWith(labID uuid.UUID) bool {
	return order.SharedLabID != nil && *order.SharedLabID == labID
}
