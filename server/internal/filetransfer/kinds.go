package filetransfer

import (
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/attachment"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
	"trimline/server/internal/scan"
)

// contentChecker sees every byte of an upload, and then says whether the content matches its record.
type contentChecker interface {
	io.Writer
	CheckContent() error
}

// fileRecord is a scan or an attachment, as far as its file is concerned.
type fileRecord struct {
	model.File
	clinicID uuid.UUID
	mimeType string
	checker  contentChecker
}

// Kind is a record type that has a file.
type Kind struct {
	recordType changefeed.RecordType
	// read returns the record id of any clinic, or gorm.ErrRecordNotFound.
	read         func(db *gorm.DB, id uuid.UUID) (fileRecord, error)
	markUploaded func(store *recordstore.Store, id, fileKey uuid.UUID) error
}

// Scans is the Kind of scan records.
var Scans = Kind{
	recordType: changefeed.TypeScan,
	read: func(db *gorm.DB, id uuid.UUID) (fileRecord, error) {
		var record model.Scan
		err := db.Take(&record, "id = ?", id).Error
		return fileRecord{record.File, record.ClinicID, scan.GetMimeType(record), scan.NewContentChecker(record)}, err
	},
	markUploaded: scan.MarkUploaded,
}

// Attachments is the Kind of attachment records.
var Attachments = Kind{
	recordType: changefeed.TypeAttachment,
	read: func(db *gorm.DB, id uuid.UUID) (fileRecord, error) {
		var record model.Attachment
		err := db.Take(&record, "id = ?", id).Error
		return fileRecord{record.File, record.ClinicID, string(record.Mime), attachment.NewContentChecker(record)}, err
	},
	markUploaded: attachment.MarkUploaded,
}
