package filetransfer

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// queryTimeout bounds each database step of an upload. The transfer between them can take much longer.
const queryTimeout = 15 * time.Second

// Upload streams content into the file store as the file of the record id, and marks the record as uploaded. It keeps
// the file only if its size, SHA-256 and content match the record. Repeating an upload changes nothing.
func (s *Service) Upload(ctx context.Context, actor model.Actor, kind Kind, id uuid.UUID, content io.Reader) error {
	if actor.ClinicKind != model.ClinicKindPractice {
		return model.Errorf(model.CodeForbidden, "a %s may not upload files", actor.ClinicKind)
	}
	readContext, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	record, err := readOwnRecord(s.DB.WithContext(readContext), actor, kind, id)
	if err != nil {
		return err
	}
	if record.UploadState == model.UploadStateDone {
		return copyVerified(io.Discard, content, record)
	}
	fileKey, err := s.Files.Create(func(file io.Writer) error { return copyVerified(file, content, record) })
	if err != nil {
		return err
	}

	isLinked, err := s.linkFile(ctx, actor, kind, id, record.Sha256, fileKey)
	if isLinked {
		// A failed commit may still have taken effect, so the file stays for RemoveOrphanedFiles to judge.
		return err
	}
	return errors.Join(err, s.Files.Remove(fileKey))
}

// linkFile reads the record again under the practice's lock, since it may have been deleted or uploaded meanwhile.
func (s *Service) linkFile(
	ctx context.Context, actor model.Actor, kind Kind, id uuid.UUID, verifiedSha256 string, fileKey uuid.UUID,
) (isLinked bool, err error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	err = s.Feed.Transact(ctx, []uuid.UUID{actor.ClinicID}, func(tx *changefeed.Transaction) error {
		record, err := readOwnRecord(tx.DB, actor, kind, id)
		if err != nil {
			return err
		}
		if record.Sha256 != verifiedSha256 {
			return model.NewFieldError("sha256", model.FieldInvalid)
		}
		if record.UploadState == model.UploadStateDone {
			return nil
		}
		store := recordstore.New(tx, actor, s.Now(), nil)
		if err := kind.markUploaded(store, id, fileKey); err != nil {
			return err
		}
		isLinked = true
		if err := audit.Record(tx.DB, s.newAuditEvent(actor, audit.ActionUpload, kind, id)); err != nil {
			return err
		}
		return store.Flush()
	})
	return isLinked, err
}

func readOwnRecord(db *gorm.DB, actor model.Actor, kind Kind, id uuid.UUID) (fileRecord, error) {
	record, err := readRecord(db, kind, id)
	if err == nil && record.clinicID != actor.ClinicID {
		return fileRecord{}, recordstore.NewNotFoundError(kind.recordType, id)
	}
	return record, err
}

// copyVerified reads at most one byte more than the record declares.
func copyVerified(destination io.Writer, content io.Reader, record fileRecord) error {
	hash := sha256.New()
	byteCount, err := io.Copy(io.MultiWriter(destination, hash, record.checker), io.LimitReader(content, record.ByteCount+1))
	switch {
	case err != nil:
		return err
	case byteCount > record.ByteCount:
		return model.Errorf(model.CodeTooLarge, "file exceeds its declared byteCount %d", record.ByteCount)
	case byteCount < record.ByteCount:
		return model.NewFieldError("byteCount", model.FieldInvalid)
	case hex.EncodeToString(hash.Sum(nil)) != record.Sha256:
		return model.NewFieldError("sha256", model.FieldInvalid)
	default:
		return record.checker.CheckContent()
	}
}
