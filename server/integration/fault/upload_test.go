package fault

import (
	"bytes"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

// createPendingScan returns a scan whose file spans several encryption chunks.
func (d *deployment) createPendingScan(t *testing.T) (uuid.UUID, []byte) {
	t.Helper()
	mesh := append(recordtest.NewMesh(recordtest.MeshVertexCount), strings.Repeat("# padding\n", 100_000)...)
	return d.Practice.Create(t, "saveScan", recordtest.NewScanInput(d.EvaluationID, mesh)), mesh
}

// requireRetrySucceeds checks that the scan is still pending, and that a second upload stores all of mesh.
func (d *deployment) requireRetrySucceeds(t *testing.T, scanID uuid.UUID, mesh []byte) {
	t.Helper()
	path := "/scans/" + scanID.String() + "/file"
	require.Equal(t, "pending", d.Practice.GetRecord(t, scanID)["uploadState"])
	d.Practice.Send(t, http.MethodGet, path, nil).RequireStatus(t, http.StatusNotFound)

	d.Practice.Upload(t, "/scans", scanID, mesh).RequireStatus(t, http.StatusNoContent)

	require.True(t, bytes.Equal(mesh, d.Practice.Send(t, http.MethodGet, path, nil).Body))
}

func (d *deployment) countFiles() (fileCount int) {
	_ = filepath.WalkDir(d.fileDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return nil
	})
	return fileCount
}

func TestUploadInterruptedByKillStaysPendingUntilRetry(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	scanID, mesh := d.createPendingScan(t)
	reader, writer := io.Pipe()
	form := multipart.NewWriter(writer)
	request := d.Practice.NewRequest(t, http.MethodPost, "/scans", reader)
	request.Header.Set("Content-Type", form.FormDataContentType())
	statusCode := sendInBackground(request)
	require.NoError(t, form.WriteField("id", scanID.String()))
	file, err := form.CreateFormFile("file", "file")
	require.NoError(t, err)
	_, err = file.Write(mesh[:len(mesh)/2])
	require.NoError(t, err)
	require.Eventually(t, func() bool { return d.countFiles() > 0 }, apptest.WaitTimeout, apptest.PollInterval)

	d.restartAPI(t, d.newCommand(binaryPath, "serve"))

	require.NoError(t, writer.Close())
	require.Zero(t, <-statusCode)
	d.requireRetrySucceeds(t, scanID, mesh)
}

func TestUploadToFullVolumeFailsWithoutPartialFile(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	scanID, mesh := d.createPendingScan(t)
	// A file size limit makes a write fail midway, as a full volume does, and needs no privileges.
	d.restartAPI(t, d.newCommand("/bin/sh", "-c", `ulimit -f 128 && exec "$0" serve`, binaryPath))

	response := d.Practice.Upload(t, "/scans", scanID, mesh)

	response.RequireError(t, http.StatusInternalServerError, model.CodeInternal)
	assert.Zero(t, d.countFiles())
	d.restartAPI(t, d.newCommand(binaryPath, "serve"))
	d.requireRetrySucceeds(t, scanID, mesh)
}
