package order

import (
	"time"

	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// maxUnconfirmedAge is the age of an evaluation above which a reorder or remake needs its measurements confirmed.
const maxUnconfirmedAge = 90 * 24 * time.Hour

// Submit freezes a draft's snapshot and shares the order with its lab. It requires the versions of both the order and
// its evaluation, so nobody submits values that they have not seen.
func Submit(store *recordstore.Store, mutation payload.Mutation, _ payload.EmptyInput) error {
	order, err := store.Orders.GetCurrent(mutation)
	if err != nil {
		return err
	}
	transition, err := findTransition(store, mutation, order)
	if err != nil {
		return err
	}
	evaluation, err := getSubmittableEvaluation(store, mutation, order)
	if err != nil {
		return err
	}
	if order.ScanIDs, err = listUploadedScanIDs(store, order); err != nil {
		return err
	}
	if err := checkAttachmentsUploaded(store, order); err != nil {
		return err
	}
	if order.Snapshot, err = createSnapshot(store, order, evaluation); err != nil {
		return err
	}

	order.SubmissionID, order.SharedLabID = &mutation.ID, order.LabClinicID
	if order.SharedLabID != nil {
		if err := shareDependents(store, order); err != nil {
			return err
		}
	}
	transition.Order = order
	return transition.Commit("")
}

func getSubmittableEvaluation(
	store *recordstore.Store, mutation payload.Mutation, order model.Order,
) (model.Evaluation, error) {
	evaluation, err := store.Evaluations.Get(order.EvaluationID)
	if err != nil {
		return evaluation, err
	}
	if err := evaluation.CheckVersion(mutation.EvaluationVersion, mutation.EvaluationBaseMutationID); err != nil {
		return evaluation, err
	}
	if evaluation.Status != payload.EvaluationStatusComplete {
		return evaluation, model.Errorf(model.CodeEvaluationIncomplete, "evaluation %s is a draft", evaluation.ID)
	}
	isOutdated := store.GetActionTime(mutation).Sub(evaluation.CompletedAt.Time) > maxUnconfirmedAge
	if order.SourceOrderID != nil && isOutdated && !order.AreMeasurementsConfirmed {
		return evaluation, model.NewFieldError("areMeasurementsConfirmed", model.FieldRequired)
	}
	return evaluation, nil
}

// listUploadedScanIDs drops the scans that were deleted since the draft linked them, and refuses a pending one.
func listUploadedScanIDs(store *recordstore.Store, order model.Order) ([]uuid.UUID, error) {
	scanIDs := []uuid.UUID{}
	for _, scanID := range order.ScanIDs {
		scan, err := store.GetPatientScan(order.PatientID, scanID)
		if model.GetErrorCode(err) == model.CodeNotFound {
			continue
		}
		if err != nil {
			return nil, err
		}
		if scan.UploadState != model.UploadStateDone {
			return nil, model.Errorf(model.CodeScanPending, "the file of scan %s is not uploaded", scanID)
		}
		scanIDs = append(scanIDs, scanID)
	}
	return scanIDs, nil
}

func checkAttachmentsUploaded(store *recordstore.Store, order model.Order) error {
	pending, err := store.Attachments.List("order_id = ? AND upload_state <> ?", order.ID, model.UploadStateDone)
	if len(pending) > 0 {
		return model.Errorf(model.CodeScanPending, "the file of attachment %s is not uploaded", pending[0].ID)
	}
	return err
}

// getFabricatorName requires the order to name a fabricator of the practice, or a lab that is still linked.
func getFabricatorName(store *recordstore.Store, order model.Order) (string, error) {
	if order.FabricatorID != nil {
		fabricator, err := store.Fabricators.Get(*order.FabricatorID)
		return fabricator.Name, err
	}
	if order.LabClinicID == nil {
		return "", model.NewFieldError("labClinicId", model.FieldRequired)
	}
	link, err := store.GetLabLink(*order.LabClinicID)
	if err != nil {
		return "", err
	}
	if link.UnlinkedAt != nil {
		return "", model.Errorf(model.CodeLabNotLinked, "lab %s is no longer linked", link.LabClinicID)
	}
	lab, err := store.GetClinic(link.LabClinicID)
	return lab.Name, err
}
