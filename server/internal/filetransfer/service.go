// Package filetransfer moves the files of scans and attachments between requests and the file store.
package filetransfer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/filestore"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
	"trimline/server/internal/sqlarray"
)

const (
	// minOrphanAge protects a file whose upload has not been committed yet.
	minOrphanAge    = time.Hour
	orphanBatchSize = 10_000
)

// Service uploads, downloads and cleans up files.
type Service struct {
	DB    *gorm.DB
	Feed  *changefeed.Feed
	Files *filestore.Store
	Now   func() time.Time
}

// Download is an open file. The caller closes Content.
type Download struct {
	Content   io.ReadCloser
	MimeType  string
	ByteCount int64
}

// OpenDownload opens the file of a record that the actor's feed holds now, so a lab's access ends with a pull-back.
func (s *Service) OpenDownload(ctx context.Context, actor model.Actor, kind Kind, id uuid.UUID) (Download, error) {
	feedRecord, err := s.Feed.ReadRecord(ctx, actor.ClinicID, kind.recordType, id)
	if err != nil {
		return Download{}, err
	}
	if feedRecord == nil {
		return Download{}, recordstore.NewNotFoundError(kind.recordType, id)
	}
	db := s.DB.WithContext(ctx)
	record, err := readRecord(db, kind, id)
	if err != nil {
		return Download{}, err
	}
	if record.FileKey == nil {
		return Download{}, model.Errorf(model.CodeNotFound, "the file of %s %s is not uploaded", kind.recordType, id)
	}
	event := recordstore.AuditEvent{Event: s.newAuditEvent(actor, audit.ActionDownload, kind, id), OwnerID: record.clinicID}
	if err := recordstore.RecordAuditEvents(db, event); err != nil {
		return Download{}, err
	}
	content, err := s.Files.Open(*record.FileKey)
	return Download{Content: content, MimeType: record.mimeType, ByteCount: record.ByteCount}, err
}

// RemoveOrphanedFiles deletes the files that no record names: those of deleted records and of interrupted uploads.
func (s *Service) RemoveOrphanedFiles(ctx context.Context) error {
	keys, err := s.Files.ListKeys(s.Now().Add(-minOrphanAge))
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(keys, orphanBatchSize) {
		var orphanedKeys []uuid.UUID
		err := s.DB.WithContext(ctx).Raw(`
			SELECT key FROM unnest(?::uuid[]) AS key
			WHERE NOT EXISTS (SELECT FROM scans WHERE file_key = key)
			AND NOT EXISTS (SELECT FROM attachments WHERE file_key = key)`, sqlarray.OfIDs(batch),
		).Scan(&orphanedKeys).Error
		if err != nil {
			return fmt.Errorf("find orphans among %d files: %w", len(batch), err)
		}
		for _, key := range orphanedKeys {
			if err := s.Files.Remove(key); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) newAuditEvent(actor model.Actor, action string, kind Kind, id uuid.UUID) audit.Event {
	return audit.Event{Actor: actor, Action: action, RecordType: string(kind.recordType), RecordID: id, At: s.Now()}
}

func readRecord(db *gorm.DB, kind Kind, id uuid.UUID) (fileRecord, error) {
	record, err := kind.read(db, id)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fileRecord{}, recordstore.NewNotFoundError(kind.recordType, id)
	}
	if err != nil {
		return fileRecord{}, fmt.Errorf("read %s %s: %w", kind.recordType, id, err)
	}
	return record, nil
}
