package records_test

import (
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/httpapi"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func enablePush(t *testing.T, device *recordtest.Device) {
	t.Helper()
	device.Send(t, http.MethodPatch, "/me", object{"pushOptIn": true}).RequireStatus(t, http.StatusOK)
}

func TestSubmissionSignalsTheLabsStream(t *testing.T) {
	f := createFixture(t)
	stream := f.Lab.OpenEventStream(t, "")

	f.SubmitOrder(t, nil)

	assert.Equal(t, "{}", stream.WaitForEvent(t, "feed").Data)
}

func TestStageChangePushesOnlyTheNumberAndStatus(t *testing.T) {
	f := createFixture(t)
	enablePush(t, f.Practice)
	stream := f.Practice.OpenEventStream(t, "")
	orderID := f.SubmitOrder(t, nil)

	f.Lab.Apply(t, "advanceOrder", orderID, nil)

	expected := object{"orderNumber": f.Practice.GetRecord(t, orderID)["number"], "status": "in_fabrication"}
	assert.JSONEq(t, encodeJSON(t, expected), stream.WaitForEvent(t, "push").Data)
}

func TestWithdrawalNotifiesTheLab(t *testing.T) {
	f := createFixture(t)
	enablePush(t, f.Lab)
	stream := f.Lab.OpenEventStream(t, "")
	orderID := f.SubmitOrder(t, nil)
	stream.WaitForEvent(t, "push")

	f.Practice.Apply(t, "withdrawOrder", orderID, nil)

	assert.Contains(t, stream.WaitForEvent(t, "push").Data, `"draft"`)
}

func TestStreamReplaysPushEventsAfterLastEventID(t *testing.T) {
	f := createFixture(t)
	enablePush(t, f.Practice)
	stream := f.Practice.OpenEventStream(t, "")
	f.CreateReadyOrder(t)
	first, expected := stream.WaitForEvent(t, "push"), stream.WaitForEvent(t, "push")

	actual := f.Practice.OpenEventStream(t, first.ID).WaitForEvent(t, "push")

	assert.Equal(t, expected, actual)
}

func TestDeviceThatMissedItsFirstPushEventResumesFromTheOpeningEvent(t *testing.T) {
	f := createFixture(t)
	enablePush(t, f.Lab)
	stream := f.Lab.OpenEventStream(t, "")
	f.SubmitOrder(t, nil)
	expected := stream.WaitForEvent(t, "push")

	actual := f.Lab.OpenEventStream(t, stream.OpeningEventID).WaitForEvent(t, "push")

	assert.Equal(t, expected, actual)
}

func TestRemovingAMemberEndsTheirStream(t *testing.T) {
	f := createFixture(t)
	clinician := f.AddMember(t, model.RoleClinician)
	stream := clinician.OpenEventStream(t, "")

	f.Practice.RemoveMember(t, clinician.Client)

	stream.WaitForEnd(t)
}

func TestStreamEndsWhenItsAccessTokenExpires(t *testing.T) {
	f := createIsolatedFixture(t)
	f.Practice.Client = f.Practice.SignIn(t)
	f.Server.Clock.Advance(15*time.Minute - 4*time.Second)

	f.Practice.OpenEventStream(t, "").WaitForEnd(t)
}

func TestStreamAboveThePerUserLimitReturns429(t *testing.T) {
	f := createFixture(t)
	for range httpapi.MaxStreamsPerUser {
		f.Practice.OpenEventStream(t, "")
	}

	f.Practice.Send(t, http.MethodGet, "/events", nil).RequireError(t, http.StatusTooManyRequests, model.CodeRateLimited)
}

func TestCounterPollSignalsAWriteThatWasNeverPublished(t *testing.T) {
	f := createFixture(t)
	stream := f.Lab.OpenEventStream(t, "")
	// This feed never runs, like an instance that cannot reach Redis.
	unpublishedFeed := changefeed.New(f.Server.DB, nil, slog.New(slog.DiscardHandler))
	f.SubmitOrder(t, nil)
	stream.WaitForEvent(t, "feed")

	require.NoError(t, unpublishedFeed.Transact(t.Context(), nil, func(tx *changefeed.Transaction) error {
		tx.Delete(f.Lab.ClinicID, changefeed.TypeOrder, uuid.New())
		return nil
	}))

	stream.WaitForEvent(t, "feed")
}

func TestRedisCarriesASignalThatTheCounterPollCannotSee(t *testing.T) {
	t.Parallel()
	server, clinicID := apptest.GetServer(t), uuid.New()
	writer, reader := startFeed(t, server), startFeed(t, server)
	subscription := reader.Subscribe(clinicID)

	// The write repeats, because the reader subscribes to Redis in the background.
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		require.NoError(collect, writer.Transact(t.Context(), nil, func(tx *changefeed.Transaction) error {
			tx.Wake(clinicID)
			return nil
		}))
		require.Len(collect, subscription.MemberEvents, 1)
	}, apptest.WaitTimeout, apptest.PollInterval)
}

// startFeed runs the feed of a further instance until the test ends.
func startFeed(t *testing.T, server *apptest.Server) *changefeed.Feed {
	feed := changefeed.New(server.DB, server.App.Jobs.Redis, slog.New(slog.DiscardHandler))
	var running sync.WaitGroup
	running.Go(func() { feed.Run(t.Context()) })
	t.Cleanup(running.Wait)
	return feed
}
