package messaging

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

// deliveryFixture is a ready order of a patient with an email address, in a clinic in New York.
type deliveryFixture struct {
	*recordtest.Fixture
	email               string
	orderID, deliveryID uuid.UUID
}

func createDeliveryFixture(t *testing.T, server *apptest.Server, isOptedIn bool) *deliveryFixture {
	t.Helper()
	f := &deliveryFixture{Fixture: recordtest.NewFixture(t, server), email: apptest.GenerateEmail(), deliveryID: uuid.New()}
	f.Practice.Apply(t, "savePatient", f.PatientID, recordtest.NewPatientInput().With(recordtest.Object{"email": f.email, "emailOptIn": isOptedIn}))
	f.orderID = f.CreateReadyOrder(t)
	return f
}

// getLocalTime returns the hour in New York, dayCount days from today.
func getLocalTime(t *testing.T, dayCount, hour int) time.Time {
	t.Helper()
	location, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	year, month, day := time.Now().In(location).Date()
	return time.Date(year, month, day+dayCount, hour, 0, 0, 0, location)
}

func (f *deliveryFixture) newScheduleMutation(t *testing.T, start time.Time) recordtest.Mutation {
	t.Helper()
	input := recordtest.NewDeliveryInput(start).With(recordtest.Object{"deliveryId": f.deliveryID})
	return f.Practice.NewMutation(t, "scheduleDelivery", f.orderID, input)
}

func (f *deliveryFixture) scheduleDelivery(t *testing.T, start time.Time) {
	t.Helper()
	f.Practice.RequireApplied(t, f.newScheduleMutation(t, start))
	f.Server.WaitForDueJobs(t)
}

// runReminderSearchAt advances the clock to instant, and sends the reminders that are then due.
func (f *deliveryFixture) runReminderSearchAt(t *testing.T, instant time.Time) {
	t.Helper()
	f.Server.Clock.Advance(instant.Sub(f.Server.Clock.Now()))
	f.Practice.Client = f.Practice.SignIn(t)
	f.Server.RunMaintenance(t, model.JobReminderSearch)
	f.Server.WaitForDueJobs(t)
}

// listSentKinds returns the kinds in the delivery's messages, after checking that each one was mailed.
func (f *deliveryFixture) listSentKinds(t *testing.T) (kinds []string) {
	t.Helper()
	f.Server.WaitForDueJobs(t)
	for _, message := range f.Practice.GetRecord(t, f.deliveryID)["messages"].([]any) {
		kinds = append(kinds, message.(map[string]any)["kind"].(string))
	}
	require.Len(t, f.Server.Mailer.ListMessages(f.email), len(kinds))
	return kinds
}

func TestSchedulingMailsLocalTimeAndPlace(t *testing.T) {
	t.Parallel()
	f, start := createDeliveryFixture(t, apptest.GetServer(t), true), getLocalTime(t, 5, 14)

	f.scheduleDelivery(t, start)

	assert.Equal(t, []string{"scheduled"}, f.listSentKinds(t))
	expected := "Your appointment with Northgate Orthotics is on " + start.Format("Monday, January 2") + " at 2:00 PM.\n\n" +
		"Where: 12 Elm Street.\n\nQuestions? Call 518-555-0100."
	assert.Contains(t, f.Server.WaitForMail(t, f.email, 1).Text, expected)
}

func TestPatientMailNamesNoPersonDiagnosisOrDevice(t *testing.T) {
	t.Parallel()
	f := createDeliveryFixture(t, apptest.GetServer(t), true)

	f.scheduleDelivery(t, getLocalTime(t, 5, 14))

	assert.NotRegexp(t, "Alvarez|G80|palsy|AFO", fmt.Sprint(f.Server.WaitForMail(t, f.email, 1)))
}

func TestPatientWithoutOptInGetsNoMail(t *testing.T) {
	t.Parallel()
	f := createDeliveryFixture(t, apptest.GetServer(t), false)

	f.scheduleDelivery(t, getLocalTime(t, 5, 14))

	assert.Empty(t, f.listSentKinds(t))
}

func TestReschedulingMailsNewTimeWithHigherSequence(t *testing.T) {
	t.Parallel()
	f := createDeliveryFixture(t, apptest.GetServer(t), true)
	f.scheduleDelivery(t, getLocalTime(t, 5, 14))

	f.Practice.Apply(t, "saveDelivery", f.deliveryID, recordtest.NewDeliveryInput(getLocalTime(t, 6, 10)))

	assert.Equal(t, []string{"scheduled", "rescheduled"}, f.listSentKinds(t))
	message := f.Server.WaitForMail(t, f.email, 2)
	assert.Regexp(t, "has moved to .* at 10:00 AM", message.Text)
	assert.Contains(t, message.Attachments[0].Content, "SEQUENCE:2")
}

func TestScheduleAndRescheduleInOneBatchGiveOneMail(t *testing.T) {
	t.Parallel()
	f := createDeliveryFixture(t, apptest.GetServer(t), true)
	schedule := f.newScheduleMutation(t, getLocalTime(t, 5, 14))
	reschedule := f.Practice.NewCreate("saveDelivery", recordtest.NewDeliveryInput(getLocalTime(t, 6, 10)))
	reschedule.RecordID, reschedule.Version, reschedule.BaseMutationID = f.deliveryID, 1, schedule.ID

	f.Practice.RequireApplied(t, schedule, reschedule)

	assert.Equal(t, []string{"scheduled"}, f.listSentKinds(t))
	assert.Contains(t, f.Server.WaitForMail(t, f.email, 1).Text, "at 10:00 AM")
}

func TestCancellingOrderMailsCancelledEvent(t *testing.T) {
	t.Parallel()
	f := createDeliveryFixture(t, apptest.GetServer(t), true)
	f.scheduleDelivery(t, getLocalTime(t, 5, 14))

	f.Practice.Apply(t, "cancelOrder", f.orderID, nil)

	assert.Equal(t, []string{"scheduled", "cancelled"}, f.listSentKinds(t))
	calendar := f.Server.WaitForMail(t, f.email, 2).Attachments[0].Content
	assert.Contains(t, calendar, "STATUS:CANCELLED")
	assert.Contains(t, calendar, "SEQUENCE:2")
}

func TestReminderIsSentOnceFromNineOnPreviousLocalDay(t *testing.T) {
	t.Parallel()
	f := createDeliveryFixture(t, apptest.StartServer(t), true)
	f.scheduleDelivery(t, getLocalTime(t, 5, 21))
	f.runReminderSearchAt(t, getLocalTime(t, 3, 23))
	f.runReminderSearchAt(t, getLocalTime(t, 4, 8))
	require.Equal(t, []string{"scheduled"}, f.listSentKinds(t))

	f.runReminderSearchAt(t, getLocalTime(t, 4, 9))
	f.runReminderSearchAt(t, getLocalTime(t, 4, 22))

	assert.Equal(t, []string{"scheduled", "reminder"}, f.listSentKinds(t))
}

func TestReminderWaitsWhileOrderIsOnHold(t *testing.T) {
	t.Parallel()
	f := createDeliveryFixture(t, apptest.StartServer(t), true)
	f.scheduleDelivery(t, getLocalTime(t, 5, 14))
	f.Practice.Apply(t, "holdOrder", f.orderID, recordtest.Object{"reason": "Authorization"})
	f.runReminderSearchAt(t, getLocalTime(t, 4, 9))
	require.Equal(t, []string{"scheduled"}, f.listSentKinds(t))

	f.Practice.Apply(t, "resumeOrder", f.orderID, nil)
	f.runReminderSearchAt(t, getLocalTime(t, 4, 10))

	assert.Equal(t, []string{"scheduled", "reminder"}, f.listSentKinds(t))
}
