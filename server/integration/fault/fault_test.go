package fault

import (
	"net/http"
	"os"
	"os/exec"
	"slices"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
	"trimline/server/internal/servicetest"
	"trimline/server/internal/smtptest"
)

// newSubmission returns a batch that submits a new draft and comments on it.
func (d *deployment) newSubmission(t *testing.T) []recordtest.Mutation {
	t.Helper()
	orderID := d.CreateDraft(t, nil)
	return []recordtest.Mutation{
		d.Practice.NewMutation(t, "submitOrder", orderID, nil),
		d.Practice.NewCreate("addComment", recordtest.Object{"orderId": orderID, "body": "Call before shipping"}),
	}
}

// requireSubmissionCount checks that the lab holds, and was notified of, each submission exactly once.
func (d *deployment) requireSubmissionCount(t *testing.T, expectedCount int) {
	t.Helper()
	lab := recordtest.NewDevice(d.Lab.Client)
	for _, recordType := range []string{"order", "orderEvent", "comment"} {
		require.Len(t, lab.ListRecords(t, recordType), expectedCount, recordType)
	}
	var notificationCount int
	require.NoError(t, d.connect(t).QueryRow(t.Context(), "SELECT count(*) FROM notifications").Scan(&notificationCount))
	require.Equal(t, expectedCount, notificationCount)
}

func TestPushInterruptedByKillAppliesOnceOnRetry(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	batch := d.newSubmission(t)
	statusCode, unblock := d.startBlockedPush(t, batch...)

	d.restartAPI(t, d.newCommand(binaryPath, "serve"))
	unblock()

	require.Zero(t, <-statusCode)
	d.requireSubmissionCount(t, 0)
	d.Practice.RequireApplied(t, batch...)
	d.requireSubmissionCount(t, 1)
}

func TestAcknowledgedPushSurvivesKillAndReplay(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	batch := d.newSubmission(t)
	d.Practice.RequireApplied(t, batch...)

	d.restartAPI(t, d.newCommand(binaryPath, "serve"))

	d.requireSubmissionCount(t, 1)
	d.Practice.RequireApplied(t, batch...)
	d.requireSubmissionCount(t, 1)
}

func TestPostgresCrashKeepsAcknowledgedPushAndFailsRunningOne(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.Practice.RequireApplied(t, d.newSubmission(t)...)
	batch := d.newSubmission(t)
	statusCode, _ := d.startBlockedPush(t, batch...)

	d.postgres.Crash()

	require.Equal(t, http.StatusInternalServerError, <-statusCode)
	d.Practice.Send(t, http.MethodGet, "/readyz", nil).RequireError(t, http.StatusServiceUnavailable, model.CodeUnavailable)
	d.Practice.Send(t, http.MethodGet, "/healthz", nil).RequireStatus(t, http.StatusOK)
	d.postgres.Start(t)
	d.waitUntilReady(t)
	d.requireSubmissionCount(t, 1)
	d.Practice.RequireApplied(t, batch...)
	d.requireSubmissionCount(t, 2)
}

func (d *deployment) waitUntilReady(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool {
		return <-sendInBackground(d.Practice.NewRequest(t, http.MethodGet, "/readyz", nil)) == http.StatusOK
	}, apptest.WaitTimeout, apptest.PollInterval)
}

func (d *deployment) sendInvitation(t *testing.T, email string) {
	t.Helper()
	d.Practice.Send(t, http.MethodPost, "/clinic/invitations", api.EmailRequest{Email: email}).RequireStatus(t, http.StatusNoContent)
}

// requireMailCount waits for all jobs that are due, and checks how many messages the SMTP server received.
func (d *deployment) requireMailCount(t *testing.T, expectedCount int) {
	t.Helper()
	d.waitForCondition(t, "NOT EXISTS (SELECT FROM jobs WHERE run_at <= now())")
	require.Len(t, d.smtp.ListMessages(), expectedCount)
}

func TestAPIWorksWithoutRedisAndSMTPAndMailsOnceAfterward(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.redis.Kill()
	d.smtp.Stop()

	d.restartAPI(t, d.newCommand(binaryPath, "serve"))
	d.sendInvitation(t, apptest.GenerateEmail())
	d.Practice.RequireApplied(t, d.newSubmission(t)...)

	d.requireSubmissionCount(t, 1)
	d.redis.Start(t)
	d.api.WaitForOutput(t, `"result":"retried"`)
	d.smtp.Start(t)
	d.requireMailCount(t, 1)
}

func TestJobThatRedisLostIsRelayedAgain(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.smtp.Stop()
	d.sendInvitation(t, apptest.GenerateEmail())
	d.api.WaitForOutput(t, `"result":"retried"`)

	d.redis.Kill()
	d.smtp.Start(t)
	d.redis.Start(t)
	// This stands for the minute after which the relay offers an unfinished job again.
	_, err := d.connect(t).Exec(t.Context(), "UPDATE jobs SET relayed_at = relayed_at - interval '1 minute'")
	require.NoError(t, err)

	d.requireMailCount(t, 1)
}

func TestPermanentlyRejectedMailIsNotRetried(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)

	d.sendInvitation(t, "dana@"+smtptest.UnknownDomain)

	d.requireMailCount(t, 0)
	assert.NotContains(t, d.api.Output.String(), `"result":"retried"`)
}

func TestTwoInstancesApplyDuplicatedBatchOnceAndSendEachMailOnce(t *testing.T) {
	t.Parallel()
	const repeatCount = 5
	d := startDeployment(t)
	secondDevice := d.startSecondInstance(t, d.Practice)

	for range repeatCount {
		batch := d.newSubmission(t)
		var group sync.WaitGroup
		group.Go(func() { d.Practice.RequireApplied(t, batch...) })
		group.Go(func() { secondDevice.RequireApplied(t, batch...) })
		group.Wait()
		d.sendInvitation(t, apptest.GenerateEmail())
	}

	d.requireSubmissionCount(t, repeatCount)
	d.requireMailCount(t, repeatCount)
}

func TestPushReachesStreamOnOtherInstanceWithoutRedis(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	stream := d.startSecondInstance(t, d.Lab).OpenEventStream(t, "")
	d.redis.Kill()

	d.SubmitOrder(t, nil)

	assert.Contains(t, stream.WaitForEvent(t, "push").Data, "submitted")
}

func TestRestoreResetsCursorAndAcceptsQueuedMutations(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	backedUpBatch, queuedBatch := d.newSubmission(t), d.newSubmission(t)
	d.Practice.RequireApplied(t, backedUpBatch...)
	servicetest.RunCommand(t, d.postgres.NewCommand("pg_dump", "--format=custom", "--file=backup.dump", d.postgres.URL))
	d.Practice.RequireApplied(t, d.newSubmission(t)...)
	d.Practice.Pull(t)

	d.api.Stop(os.Kill)
	servicetest.RunCommand(t, d.postgres.NewCommand("pg_restore", "--clean", "--single-transaction", "--dbname="+d.postgres.URL, "backup.dump"))
	servicetest.RunCommand(t, d.newCommand(binaryPath, "rotate-epoch"))
	d.restartAPI(t, d.newCommand(binaryPath, "serve"))

	assert.True(t, d.Practice.PullPage(t, d.Practice.Cursor).IsReset)
	d.Practice.RequireApplied(t, slices.Concat(backedUpBatch, queuedBatch)...)
	d.requireSubmissionCount(t, 2)
}

func TestSIGTERMEndsStreamsAndFinishesRunningPush(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	stream := d.Lab.OpenEventStream(t, "")
	statusCode, unblock := d.startBlockedPush(t, d.newSubmission(t)...)

	exitCode := make(chan int, 1)
	go func() { exitCode <- d.api.Stop(syscall.SIGTERM) }()
	stream.WaitForEnd(t)
	unblock()

	assert.Equal(t, http.StatusOK, <-statusCode)
	assert.Equal(t, 0, <-exitCode)
}

func TestServeRefusesToStartWithoutSecrets(t *testing.T) {
	t.Parallel()
	command := exec.Command(binaryPath, "serve")
	command.Env = []string{}

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Regexp(t, "TOKEN_SECRET.*FILE_KEYS", string(output))
}
