package security

import (
	"context"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/app"
	"trimline/server/internal/apptest"
	"trimline/server/internal/config"
	"trimline/server/internal/mail"
	"trimline/server/internal/model"
	"trimline/server/internal/notification"
	"trimline/server/internal/patient"
	"trimline/server/internal/recordtest"
	"trimline/server/internal/servicetest"
	"trimline/server/internal/smtptest"
)

const (
	// marker starts every planted text.
	marker          = "Zqmarker"
	markedBirthDate = "1931-07-19"
	// markedAllergy is the one patient text that a lab needs.
	markedAllergy = "Zqallergy"
)

var (
	anyMarker      = regexp.MustCompile("(?i)" + marker + "|" + markedAllergy + "|" + markedBirthDate)
	practiceMarker = regexp.MustCompile("(?i)" + marker + "|" + markedBirthDate)
)

// newMarkedPatient plants a marker in every text field of PatientInput, so a new field is covered too.
func newMarkedPatient(t *testing.T) recordtest.Object {
	t.Helper()
	document, err := api.GetDocument("mutations.yaml")
	require.NoError(t, err)
	input := recordtest.Object{}
	for name, property := range document.Components.Schemas["PatientInput"].Value.Properties {
		if property.Value.MaxLength != nil {
			input[name] = marker + name
		}
	}
	// The SMTP server refuses this address, with a reply that quotes it.
	email := marker + "@" + smtptest.UnknownDomain
	return input.With(recordtest.Object{"dob": markedBirthDate, "sex": "f", "materialAllergies": markedAllergy, "email": email, "emailOptIn": true})
}

// createMarkedDraft marks the fixture's patient and evaluation, and returns a draft with a marked scan and attachment.
func createMarkedDraft(t *testing.T, f *recordtest.Fixture) uuid.UUID {
	t.Helper()
	f.Practice.Apply(t, "savePatient", f.PatientID, newMarkedPatient(t))
	f.Practice.Apply(t, "saveEvaluation", f.EvaluationID, f.NewEvaluationInput().With(recordtest.Object{"notes": marker}))
	mesh := append(recordtest.NewMesh(recordtest.MeshVertexCount), "# "+marker+"\n"...)
	scanID := f.Practice.Create(t, "saveScan", recordtest.NewScanInput(f.EvaluationID, mesh))
	f.Practice.Upload(t, "/scans", scanID, mesh).RequireStatus(t, http.StatusNoContent)
	orderID := f.CreateDraft(t, recordtest.Object{"scanIds": []uuid.UUID{scanID}})
	document := append(recordtest.NewPDF(), marker...)
	attachmentID := f.Practice.Create(t, "addAttachment", recordtest.NewAttachmentInput(orderID, document))
	f.Practice.Upload(t, "/attachments", attachmentID, document).RequireStatus(t, http.StatusNoContent)
	return orderID
}

// deliverWithMarkedText takes a draft to delivered, by way of a failed delivery.
func deliverWithMarkedText(t *testing.T, f *recordtest.Fixture, orderID uuid.UUID) {
	t.Helper()
	f.Practice.Apply(t, "submitOrder", orderID, nil)
	f.Lab.Apply(t, "advanceOrder", orderID, nil)
	f.Lab.Apply(t, "advanceOrder", orderID, nil)
	scheduleDelivery := func() recordtest.Object {
		reference := recordtest.Object{"deliveryId": uuid.New()}
		input := recordtest.NewDeliveryInput(time.Now().Add(72 * time.Hour)).With(reference)
		f.Practice.Apply(t, "scheduleDelivery", orderID, input.With(recordtest.Object{"address": marker, "recipient": marker, "note": marker}))
		f.Server.WaitForDueJobs(t)
		return reference
	}
	f.Practice.Apply(t, "failDelivery", orderID, scheduleDelivery().With(recordtest.Object{"failReason": marker}))
	f.Practice.Apply(t, "completeDelivery", orderID, scheduleDelivery().With(recordtest.Object{"fittingNote": marker}))
}

// provokeErrors sends markers in requests that fail, and returns the bodies of the responses.
func provokeErrors(t *testing.T, f *recordtest.Fixture) string {
	t.Helper()
	var bodies []byte
	send := func(method, path string, body any, expectedStatus int) {
		bodies = append(bodies, f.Practice.Send(t, method, path, body).RequireStatus(t, expectedStatus).Body...)
	}
	push := func(mutation recordtest.Mutation, expectedStatus int) {
		send(http.MethodPost, "/sync", recordtest.Object{"mutations": []recordtest.Mutation{mutation}}, expectedStatus)
	}
	staleSave := f.Practice.NewMutation(t, "savePatient", f.PatientID, newMarkedPatient(t))
	staleSave.Version = 1
	push(staleSave, http.StatusConflict)
	push(f.Practice.NewCreate("savePatient", newMarkedPatient(t).With(recordtest.Object{"dob": marker, "sex": marker})), http.StatusUnprocessableEntity)
	send(http.MethodPost, "/sync", []byte(`{"mutations": [{"payload": "`+marker), http.StatusUnprocessableEntity)
	send(http.MethodGet, "/patients/"+marker+"?name="+marker, nil, http.StatusNotFound)
	// PostgreSQL quotes the value that it cannot cast.
	require.NoError(t, f.Server.DB.Exec("ALTER TABLE patients ADD CHECK (last_name::integer > 0) NOT VALID").Error)
	push(f.Practice.NewCreate("savePatient", newMarkedPatient(t)), http.StatusInternalServerError)
	return string(bodies)
}

// readStoredFiles returns the paths and the bytes of the server's files.
func readStoredFiles(t *testing.T, server *apptest.Server) string {
	t.Helper()
	var contents strings.Builder
	directory := os.DirFS(server.Config.FileDirectory)
	require.NoError(t, fs.WalkDir(directory, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := fs.ReadFile(directory, path)
		contents.WriteString(path + string(content))
		return err
	}))
	return contents.String()
}

// readDatabase returns every row of every table as text.
func readDatabase(t *testing.T, server *apptest.Server) string {
	t.Helper()
	tableNames, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var allRows []string
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT stored::text FROM "+tableName+" stored").Scan(&rows).Error)
		allRows = append(allRows, rows...)
	}
	return strings.Join(allRows, "\n")
}

// recordingSender keeps a copy of each message that the SMTP server accepted.
type recordingSender struct {
	smtp, recorder mail.Sender
}

func (s recordingSender) Send(ctx context.Context, message mail.Message) error {
	if err := s.smtp.Send(ctx, message); err != nil {
		return err
	}
	return s.recorder.Send(ctx, message)
}

func TestPatientDataReachesNoSideChannel(t *testing.T) {
	t.Parallel()
	redisServer := servicetest.StartRedis(t)
	redisCommands := redisServer.MonitorCommands(t)
	smtpSender, err := mail.NewSMTPSender(smtptest.StartServer(t).GetSettings())
	require.NoError(t, err)
	server := apptest.StartServer(t, func(settings *config.Config, adapters *app.Adapters) {
		settings.RedisURL = redisServer.URL
		adapters.Mailer = recordingSender{smtp: smtpSender, recorder: adapters.Mailer}
	})
	f := recordtest.NewFixture(t, server)
	labStream := f.Lab.OpenEventStream(t, "")

	deliverWithMarkedText(t, f, createMarkedDraft(t, f))
	errorBodies := provokeErrors(t, f)
	pushMessages := labStream.WaitForEvent(t, "push").Data
	for !strings.Contains(pushMessages, "delivered") {
		pushMessages += labStream.WaitForEvent(t, "push").Data
	}
	server.Clock.Advance(notification.MailDelay)
	server.WaitForDueJobs(t)

	// requiredText shows that a channel was in use, so that an empty one cannot pass.
	channels := map[string]struct {
		content, requiredText string
		forbidden             *regexp.Regexp
	}{
		"log":             {server.Log.String(), `"result":"abandoned"`, anyMarker},
		"metrics":         {assert.HTTPBody(server.App.Metrics.Handler.ServeHTTP, http.MethodGet, "/", nil), "/patients/:id", anyMarker},
		"Redis commands":  {redisCommands.String(), string(model.JobDeliveryScheduled), anyMarker},
		"push messages":   {pushMessages, "delivery_scheduled", anyMarker},
		"staff mail":      {fmt.Sprint(server.Mailer.ListMessages("")), "is in fabrication", anyMarker},
		"error responses": {errorBodies, string(model.CodeInternal), anyMarker},
		"audit log":       {string(f.Practice.Send(t, http.MethodGet, "/audit-events", nil).Body), "savePatient", anyMarker},
		"stored files":    {readStoredFiles(t, server), "age-encryption.org", anyMarker},
		"lab feed":        {fmt.Sprint(f.Lab.PullPage(t, "")), markedAllergy, practiceMarker},
	}
	for name, channel := range channels {
		t.Run(name, func(t *testing.T) {
			require.Contains(t, channel.content, channel.requiredText)
			assert.Empty(t, channel.forbidden.FindAllString(channel.content, -1))
		})
	}
}

func TestPurgeLeavesNoPatientDataInDatabaseOrFiles(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	f := recordtest.NewFixture(t, server)
	orderID := createMarkedDraft(t, f)
	f.Practice.Apply(t, "submitOrder", orderID, nil)
	f.Lab.Create(t, "addComment", recordtest.Object{"orderId": orderID, "body": marker})
	f.Practice.Apply(t, "withdrawOrder", orderID, nil)
	f.Practice.Apply(t, "deletePatient", f.PatientID, nil)
	require.Regexp(t, anyMarker, readDatabase(t, server))

	server.Clock.Advance(patient.RetentionPeriod + time.Minute)
	server.RunMaintenance(t, model.JobPatientPurge)

	assert.Empty(t, anyMarker.FindAllString(readDatabase(t, server), -1))
	assert.Zero(t, len(readStoredFiles(t, server)))
}
