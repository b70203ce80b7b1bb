package records_test

import (
	"bytes"
	"net/http"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func downloadScan(t *testing.T, device *recordtest.Device, scanID uuid.UUID) *apptest.Response {
	t.Helper()
	return device.Send(t, http.MethodGet, "/scans/"+scanID.String()+"/file", nil)
}

func listStoredFiles(t *testing.T, f *recordtest.Fixture) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(f.Server.Config.FileDirectory, "*"))
	require.NoError(t, err)
	return paths
}

func TestUploadMarksTheScanDoneAndKeepsItsVersion(t *testing.T) {
	f := createFixture(t)

	scanID := f.CreateUploadedScan(t)

	assert.Subset(t, f.Practice.GetRecord(t, scanID), object{"uploadState": "done", "version": 1.0})
}

func TestBothClinicsDownloadTheUploadedBytes(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})

	for _, device := range []*recordtest.Device{f.Practice, f.Lab} {
		assert.Equal(t, recordtest.NewMesh(recordtest.MeshVertexCount), downloadScan(t, device, scanID).RequireStatus(t, 200).Body)
	}
}

func TestOtherClinicsCannotDownloadAScan(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})

	for _, device := range []*recordtest.Device{recordtest.NewFixture(t, f.Server).Practice, f.LinkNewLab(t)} {
		downloadScan(t, device, scanID).RequireError(t, http.StatusNotFound, model.CodeNotFound)
	}
}

func TestLabCannotDownloadAfterWithdrawal(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	orderID := f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})
	attachmentPath := "/attachments/" + f.CreateUploadedAttachment(t, orderID).String() + "/file"
	f.Lab.Send(t, http.MethodGet, attachmentPath, nil).RequireStatus(t, http.StatusOK)

	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	downloadScan(t, f.Lab, scanID).RequireError(t, http.StatusNotFound, model.CodeNotFound)
	f.Lab.Send(t, http.MethodGet, attachmentPath, nil).RequireError(t, http.StatusNotFound, model.CodeNotFound)
}

func TestAnotherPracticeCannotUploadAScansFile(t *testing.T) {
	f := createFixture(t)
	mesh := recordtest.NewMesh(recordtest.MeshVertexCount)
	scanID := f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, mesh))

	recordtest.NewFixture(t, f.Server).Practice.Upload(t, "/scans", scanID, mesh).RequireError(t, 404, model.CodeNotFound)
}

func TestMismatchedUploadLeavesNoFile(t *testing.T) {
	f := createIsolatedFixture(t)
	mesh, shortMesh := recordtest.NewMesh(recordtest.MeshVertexCount), recordtest.NewMesh(recordtest.MeshVertexCount-1)
	testCases := map[string]struct {
		declared, uploaded []byte
		expectedStatusCode int
	}{
		"truncated":          {mesh, mesh[:len(mesh)-1], 422},
		"longer":             {shortMesh, mesh, 413},
		"altered":            {mesh, bytes.Replace(mesh, []byte("0.5"), []byte("0.6"), 1), 422},
		"wrong vertex count": {shortMesh, shortMesh, 422},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			scanID := f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, testCase.declared))

			f.Practice.Upload(t, "/scans", scanID, testCase.uploaded).RequireStatus(t, testCase.expectedStatusCode)

			assert.Equal(t, "pending", f.Practice.GetRecord(t, scanID)["uploadState"])
			assert.Empty(t, listStoredFiles(t, f))
		})
	}
}

func TestUploadThatIsNotMultipartReturns422(t *testing.T) {
	f := createFixture(t)

	f.Practice.Send(t, http.MethodPost, "/scans", object{}).RequireError(t, 422, model.CodeInvalidRequest)
}

func TestConcurrentUploadsOfOneScanStoreOneFile(t *testing.T) {
	f := createIsolatedFixture(t)
	mesh := recordtest.NewMesh(recordtest.MeshVertexCount)
	scanID := f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, mesh))

	var uploads sync.WaitGroup
	for range 4 {
		uploads.Go(func() { f.Practice.Upload(t, "/scans", scanID, mesh).RequireStatus(t, http.StatusNoContent) })
	}
	uploads.Wait()

	assert.Len(t, listStoredFiles(t, f), 1)
}

func TestUsdzIsServedWithoutAVertexCheck(t *testing.T) {
	f := createFixture(t)
	content := []byte("PK\x03\x04 usdz")
	scanID := f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, content).With(object{"format": "usdz"}))

	f.Practice.Upload(t, "/scans", scanID, content).RequireStatus(t, http.StatusNoContent)

	response := downloadScan(t, f.Practice, scanID)
	assert.Equal(t, content, response.Body)
	assert.Equal(t, "model/vnd.usdz+zip", response.Header.Get("Content-Type"))
}

func TestScanUnder5000VerticesIsRejected(t *testing.T) {
	f := createFixture(t)
	mutation := f.Practice.NewCreate("saveScan", recordtest.NewScanInput(f.EvaluationID, []byte("v")).With(object{"vertexCount": 4999}))

	fields := f.Practice.RequireRejected(t, mutation, http.StatusUnprocessableEntity, model.CodeInvalidRequest)

	assert.Equal(t, map[string]string{"vertexCount": "out_of_range"}, fields)
}

func TestEditingLandmarksKeepsTheUploadedFile(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	input := recordtest.NewScanInput(f.EvaluationID, recordtest.NewMesh(recordtest.MeshVertexCount))

	f.Practice.Apply(t, "saveScan", scanID, input.With(object{"landmarks": []object{}}))

	assert.Subset(t, f.Practice.GetRecord(t, scanID), object{"uploadState": "done", "landmarks": []any{}})
}

func TestScanOfASubmittedOrderIsLocked(t *testing.T) {
	f := createFixture(t)
	scanID := f.CreateUploadedScan(t)
	f.SubmitOrder(t, object{"scanIds": []uuid.UUID{scanID}})
	input := recordtest.NewScanInput(f.EvaluationID, recordtest.NewMesh(recordtest.MeshVertexCount))

	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "saveScan", scanID, input), 409, model.CodeStatusConflict)
	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "deleteScan", scanID, nil), 409, model.CodeStatusConflict)
}

func TestAddedScanReachesTheLabOutsideTheSnapshotOnceUploaded(t *testing.T) {
	f := createFixture(t)
	orderID, mesh := f.SubmitOrder(t, nil), recordtest.NewMesh(recordtest.MeshVertexCount)
	scanID := f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, mesh))

	f.Practice.Apply(t, "addOrderScan", orderID, object{"scanId": scanID})
	f.Practice.Upload(t, "/scans", scanID, mesh).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, "done", f.Lab.GetRecord(t, scanID)["uploadState"])
	assert.Equal(t, []any{scanID.String()}, f.Lab.GetRecord(t, orderID)["additionalScanIds"])
	assert.Empty(t, getSnapshot(f.Lab.GetRecord(t, orderID))["scanIds"])
}

func TestAttachmentWhoseContentIsNotItsTypeReturns422(t *testing.T) {
	f := createFixture(t)
	content := []byte("<html><body>prescription</body></html>")
	attachmentID := f.Practice.Create(t, "addAttachment", recordtest.NewAttachmentInput(f.CreateDraft(t, nil), content))

	f.Practice.Upload(t, "/attachments", attachmentID, content).RequireError(t, 422, model.CodeInvalidRequest)
}

func TestAttachmentAbove25MBIsRejected(t *testing.T) {
	f := createFixture(t)
	input := recordtest.NewAttachmentInput(f.CreateDraft(t, nil), nil).With(object{"byteCount": 25<<20 + 1})

	assert.Contains(t, f.Practice.RequireRejected(t, f.Practice.NewCreate("addAttachment", input), 422, model.CodeInvalidRequest), "byteCount")
}

func TestAttachmentOfASubmittedOrderCannotBeDeleted(t *testing.T) {
	f := createFixture(t)
	attachmentID := f.CreateUploadedAttachment(t, f.SubmitOrder(t, nil))

	f.Practice.RequireRejected(t, f.Practice.NewMutation(t, "deleteAttachment", attachmentID, nil), 409, model.CodeStatusConflict)
}

func TestCleanUpRemovesOnlyOldOrphanedFiles(t *testing.T) {
	f := createIsolatedFixture(t)
	scanID := f.CreateUploadedScan(t)
	f.Practice.Apply(t, "deleteAttachment", f.CreateUploadedAttachment(t, f.CreateDraft(t, nil)), nil)

	f.Server.RunMaintenance(t, model.JobOrphanedFileRemoval)
	require.Len(t, listStoredFiles(t, f), 2)
	f.Server.Clock.Advance(2 * time.Hour)
	f.Server.RunMaintenance(t, model.JobOrphanedFileRemoval)

	assert.Len(t, listStoredFiles(t, f), 1)
	downloadScan(t, recordtest.NewDevice(f.Practice.SignIn(t)), scanID).RequireStatus(t, http.StatusOK)
}
