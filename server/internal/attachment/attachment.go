// Package attachment holds the rules for the photos and PDFs of an order.
package attachment

import (
	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// Add creates an attachment that awaits its file.
func Add(store *recordstore.Store, mutation payload.Mutation, input payload.AttachmentInput) error {
	order, err := store.Orders.Get(input.OrderID)
	if err != nil {
		return err
	}
	if err := store.Attachments.CheckUnused(mutation.RecordID); err != nil {
		return err
	}
	putAttachment(store, order, model.Attachment{
		Record:  recordstore.NewRecord(mutation.RecordID, order.ClinicID, mutation),
		File:    model.File{ByteCount: input.ByteCount, Sha256: input.Sha256, UploadState: model.UploadStatePending},
		OrderID: order.ID, Name: input.Name, Mime: input.Mime, CreatedAt: store.Now,
	})
	return nil
}

// Delete removes an attachment from a draft order. An attachment never changes, so the mutation needs no version.
func Delete(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	attachment, err := store.Attachments.Get(mutation.RecordID)
	if err != nil {
		return err
	}
	order, err := store.Orders.Get(attachment.OrderID)
	if err != nil {
		return err
	}
	if order.Status != model.OrderStatusDraft {
		return model.Errorf(model.CodeStatusConflict, "order %s has status %s, expected draft", order.ID, order.Status)
	}
	store.Attachments.Delete(attachment)
	return nil
}

// MarkUploaded links an attachment to its stored file.
func MarkUploaded(store *recordstore.Store, id, fileKey uuid.UUID) error {
	attachment, err := store.Attachments.Get(id)
	if err != nil {
		return err
	}
	order, err := store.Orders.Get(attachment.OrderID)
	if err != nil {
		return err
	}
	attachment.FileKey, attachment.UploadState = &fileKey, model.UploadStateDone
	putAttachment(store, order, attachment)
	return nil
}

func putAttachment(store *recordstore.Store, order model.Order, attachment model.Attachment) {
	store.Attachments.Put(attachment)
	store.ShareWithLab(order, changefeed.TypeAttachment, attachment.ID, attachment.GetLabCopy())
}
