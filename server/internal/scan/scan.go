// Package scan holds the rules for scan records and their mesh files.
package scan

import (
	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// Save creates a scan that awaits its file, or changes the segment, side and landmarks of one that no submitted order uses.
func Save(store *recordstore.Store, mutation payload.Mutation, input payload.ScanInput) error {
	scan, isNew, err := store.Scans.GetForSave(mutation)
	if err != nil {
		return err
	}
	evaluation, err := store.Evaluations.Get(input.EvaluationID)
	if err != nil {
		return err
	}
	if _, err := store.GetActivePatient(evaluation.PatientID); err != nil {
		return err
	}
	if isNew {
		scan = model.Scan{
			File:      model.File{ByteCount: input.ByteCount, Sha256: input.Sha256, UploadState: model.UploadStatePending},
			PatientID: evaluation.PatientID, EvaluationID: &evaluation.ID,
			Source: input.Source, Format: input.Format, VertexCount: input.VertexCount, CapturedAt: input.CapturedAt,
		}
	} else if err := checkEditable(store, scan, input); err != nil {
		return err
	}
	scan.Record = store.NewRevision(mutation)
	scan.BodySegment, scan.Side, scan.Landmarks = input.BodySegment, input.Side, input.Landmarks
	store.Scans.Put(scan)
	return nil
}

// Delete removes a scan that no submitted order uses. A draft keeps the id, and its submission drops it.
func Delete(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	scan, err := store.Scans.GetCurrent(mutation)
	if err != nil {
		return err
	}
	if err := store.CheckScanUnlocked(scan); err != nil {
		return err
	}
	store.Scans.Delete(scan)
	return nil
}

// MarkUploaded links a scan to its stored file, in the practice's feed and in those of the labs that hold the scan.
func MarkUploaded(store *recordstore.Store, id, fileKey uuid.UUID) error {
	scan, err := store.Scans.Get(id)
	if err != nil {
		return err
	}
	orders, err := store.ListSubmittedOrdersWithScan(scan)
	if err != nil {
		return err
	}
	scan.FileKey, scan.UploadState = &fileKey, model.UploadStateDone
	store.Scans.Put(scan)
	for _, order := range orders {
		store.ShareWithLab(order, changefeed.TypeScan, scan.ID, scan.GetLabCopy())
	}
	return nil
}

func checkEditable(store *recordstore.Store, scan model.Scan, input payload.ScanInput) error {
	if input.EvaluationID != *scan.EvaluationID {
		return model.NewFieldError("evaluationId", model.FieldInvalid)
	}
	if input.Sha256 != scan.Sha256 {
		return model.NewFieldError("sha256", model.FieldInvalid)
	}
	return store.CheckScanUnlocked(scan)
}
