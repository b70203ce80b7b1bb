// Package recordtest drives the sync API as a device does, and builds records in known states for tests.
package recordtest

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trimline/server/api/payload"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
)

// Object is a JSON object: a payload or a pulled record.
type Object map[string]any

// With returns a copy of object with the fields of overrides.
func (object Object) With(overrides Object) Object {
	merged := maps.Clone(object)
	maps.Copy(merged, overrides)
	return merged
}

// Mutation is one item of a push.
type Mutation struct {
	ID                       uuid.UUID `json:"id"`
	Type                     string    `json:"type"`
	RecordID                 uuid.UUID `json:"recordId"`
	CreatedAt                time.Time `json:"createdAt"`
	Payload                  Object    `json:"payload"`
	Version                  any       `json:"version,omitempty"`
	BaseMutationID           any       `json:"baseMutationId,omitempty"`
	EvaluationVersion        any       `json:"evaluationVersion,omitempty"`
	EvaluationBaseMutationID any       `json:"evaluationBaseMutationId,omitempty"`
	ExpectedStatus           any       `json:"expectedStatus,omitempty"`
	SubmissionID             any       `json:"submissionId,omitempty"`
}

// Change is one row of a pulled page. A nil Record is a tombstone.
type Change struct {
	Type   string    `json:"type"`
	ID     uuid.UUID `json:"id"`
	Record Object    `json:"record"`
}

// Page is a response of GET /sync.
type Page struct {
	Changes        []Change `json:"changes"`
	Cursor         string   `json:"cursor"`
	HasMore        bool     `json:"hasMore"`
	RemainingCount int      `json:"remainingCount"`
	IsReset        bool     `json:"isReset"`
}

// Device is a member's client with its own copy of the feed.
type Device struct {
	*apptest.Client
	Cursor string

	changes map[uuid.UUID]Change
}

// NewDevice returns a device that has pulled nothing yet.
func NewDevice(client *apptest.Client) *Device {
	return &Device{Client: client, changes: map[uuid.UUID]Change{}}
}

// PullPage returns the page after cursor, and leaves the device's copy as it is.
func (d *Device) PullPage(t testing.TB, cursor string) (page Page) {
	t.Helper()
	d.Send(t, http.MethodGet, "/sync?since="+cursor, nil).RequireStatus(t, http.StatusOK).Decode(t, &page)
	return page
}

// Pull brings the device's copy up to date.
func (d *Device) Pull(t testing.TB) {
	t.Helper()
	for hasMore := true; hasMore; {
		page := d.PullPage(t, d.Cursor)
		for _, change := range page.Changes {
			d.changes[change.ID] = change
		}
		d.Cursor, hasMore = page.Cursor, page.HasMore
	}
}

// GetRecord pulls, and returns the record id or nil.
func (d *Device) GetRecord(t testing.TB, id uuid.UUID) Object {
	t.Helper()
	d.Pull(t)
	return d.changes[id].Record
}

// ListRecords pulls, and returns the records of recordType in no particular order.
func (d *Device) ListRecords(t testing.TB, recordType string) (records []Object) {
	t.Helper()
	d.Pull(t)
	for _, change := range d.changes {
		if change.Type == recordType && change.Record != nil {
			records = append(records, change.Record)
		}
	}
	return records
}

// NewCreate returns a mutation for a new record id.
func (d *Device) NewCreate(mutationType string, input Object) Mutation {
	if input == nil {
		input = Object{}
	}
	return Mutation{ID: uuid.New(), Type: mutationType, RecordID: uuid.New(), CreatedAt: time.Now(), Payload: input}
}

// NewMutation returns a save, submit or command that is based on the current copy of the record id.
func (d *Device) NewMutation(t testing.TB, mutationType string, id uuid.UUID, input Object) Mutation {
	t.Helper()
	mutation, record := d.NewCreate(mutationType, input), d.GetRecord(t, id)
	mutation.RecordID, mutation.Version, mutation.BaseMutationID = id, record["version"], record["lastMutationId"]
	if d.changes[id].Type == "order" {
		mutation.ExpectedStatus, mutation.SubmissionID = record["status"], record["submissionId"]
	}
	if evaluationID, hasEvaluation := record["evaluationId"].(string); hasEvaluation && mutationType == "submitOrder" {
		evaluation := d.changes[uuid.MustParse(evaluationID)].Record
		mutation.EvaluationVersion, mutation.EvaluationBaseMutationID = evaluation["version"], evaluation["lastMutationId"]
	}
	return mutation
}

// Push sends mutations as one batch.
func (d *Device) Push(t testing.TB, mutations ...Mutation) (statusCode int, result payload.PushResponse) {
	t.Helper()
	response := d.Send(t, http.MethodPost, "/sync", Object{"mutations": mutations})
	response.Decode(t, &result)
	return response.StatusCode, result
}

// RequireApplied pushes mutations and fails the test unless all are applied.
func (d *Device) RequireApplied(t testing.TB, mutations ...Mutation) {
	t.Helper()
	statusCode, result := d.Push(t, mutations...)
	require.Nil(t, result.Rejection)
	require.Equal(t, http.StatusOK, statusCode)
	require.Len(t, result.AppliedIds, len(mutations))
}

// RequireRejected pushes mutation, fails the test unless it is rejected as expected, and returns the field codes.
func (d *Device) RequireRejected(
	t testing.TB, mutation Mutation, expectedStatusCode int, expectedCode model.ErrorCode,
) map[string]string {
	t.Helper()
	statusCode, result := d.Push(t, mutation)
	require.NotNil(t, result.Rejection, "%s has status %d and no rejection", mutation.Type, statusCode)
	require.Equal(t, string(expectedCode), result.Rejection.Code, result.Rejection.Message)
	require.Equal(t, expectedStatusCode, statusCode)
	return result.Rejection.Fields
}

// Create applies a mutation for a new record, and returns the record's id.
func (d *Device) Create(t testing.TB, mutationType string, input Object) uuid.UUID {
	t.Helper()
	mutation := d.NewCreate(mutationType, input)
	d.RequireApplied(t, mutation)
	return mutation.RecordID
}

// Apply applies a mutation to the current copy of the record id.
func (d *Device) Apply(t testing.TB, mutationType string, id uuid.UUID, input Object) {
	t.Helper()
	d.RequireApplied(t, d.NewMutation(t, mutationType, id, input))
}

// Upload posts content to path, which is /scans or /attachments, as the file of the record id.
func (d *Device) Upload(t testing.TB, path string, id uuid.UUID, content []byte) *apptest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("id", id.String()))
	file, err := form.CreateFormFile("file", "file")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	request := d.NewRequest(t, http.MethodPost, path, &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return d.Do(t, request)
}
