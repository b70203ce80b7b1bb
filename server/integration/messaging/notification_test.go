package messaging

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/notification"
	"trimline/server/internal/recordtest"
)

func waitForPush(t *testing.T, stream *recordtest.EventStream) (message notification.Message) {
	t.Helper()
	event := stream.WaitForEvent(t, "push")
	require.NoError(t, json.Unmarshal([]byte(event.Data), &message))
	return message
}

func sendMissedNotifications(t *testing.T, server *apptest.Server) {
	t.Helper()
	server.Clock.Advance(notification.MailDelay)
	server.WaitForDueJobs(t)
}

func TestEachDeviceOfMemberReceivesPush(t *testing.T) {
	t.Parallel()
	f := recordtest.NewFixture(t, apptest.GetServer(t))
	streams := []*recordtest.EventStream{f.Lab.OpenEventStream(t, "0"), recordtest.NewDevice(f.Lab.SignIn(t)).OpenEventStream(t, "0")}

	f.SubmitOrder(t, nil)

	for _, stream := range streams {
		assert.Equal(t, "submitted", waitForPush(t, stream).Status)
	}
}

func TestStreamWithoutUsableCursorStartsFromNow(t *testing.T) {
	t.Parallel()
	for name, lastEventID := range map[string]string{"first stream": "", "cursor from before a restore": "999999999"} {
		t.Run(name, func(t *testing.T) {
			f := recordtest.NewFixture(t, apptest.GetServer(t))
			orderID := f.SubmitOrder(t, nil)
			stream := f.Lab.OpenEventStream(t, lastEventID)

			f.Practice.Apply(t, "withdrawOrder", orderID, nil)

			assert.Equal(t, "draft", waitForPush(t, stream).Status)
		})
	}
}

func TestUndeliveredNotificationIsMailedAfterDelay(t *testing.T) {
	t.Parallel()
	f := recordtest.NewFixture(t, apptest.StartServer(t))
	orderNumber := f.Practice.GetRecord(t, f.SubmitOrder(t, nil))["number"]
	f.Server.WaitForDueJobs(t)
	require.Empty(t, f.Server.Mailer.ListMessages(""))

	sendMissedNotifications(t, f.Server)

	assert.Equal(t, fmt.Sprintf("Order %s is submitted", orderNumber), f.Server.WaitForMail(t, f.Lab.Email, 1).Subject)
}

func TestStreamedNotificationIsMailedIfNoPullFollows(t *testing.T) {
	t.Parallel()
	f := recordtest.NewFixture(t, apptest.StartServer(t))
	f.Lab.Pull(t)
	f.SubmitOrder(t, nil)
	waitForPush(t, f.Lab.OpenEventStream(t, "0"))

	sendMissedNotifications(t, f.Server)

	assert.Len(t, f.Server.Mailer.ListMessages(f.Lab.Email), 1)
}

func TestNotificationMailSkipsActorAndMembersWhoNeedNone(t *testing.T) {
	t.Parallel()
	f := recordtest.NewFixture(t, apptest.StartServer(t))
	colleague := f.AddMember(t, model.RoleClinician)
	optedOut, removed := f.AddMember(t, model.RoleTechnician), f.AddMember(t, model.RoleTechnician)
	optedOut.Send(t, http.MethodPatch, "/me", api.AccountUpdateRequest{PushOptIn: new(false)}).RequireStatus(t, http.StatusOK)
	f.Lab.AddPendingMember(t)
	f.Lab.Pull(t)
	f.SubmitOrder(t, nil)
	f.Lab.RemoveMember(t, removed.Client)
	waitForPush(t, f.Lab.OpenEventStream(t, "0"))
	f.Lab.Pull(t)

	sendMissedNotifications(t, f.Server)

	messages := f.Server.Mailer.ListMessages("")
	require.Len(t, messages, 1)
	assert.Equal(t, colleague.Email, messages[0].To)
}
