package records_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

func TestNewPracticeHasThirteenStarterDevices(t *testing.T) {
	t.Parallel()
	server := apptest.GetServer(t)

	practice := recordtest.NewDevice(server.CreateClinic(t, model.ClinicKindPractice))

	assert.Len(t, practice.ListRecords(t, "catalogItem"), 13)
}

func TestPullReturnsEachChangedRecordOnce(t *testing.T) {
	f := createFixture(t)
	f.Practice.Pull(t)
	cursor := f.Practice.Cursor
	f.Practice.Apply(t, "savePatient", f.PatientID, recordtest.NewPatientInput())
	f.Practice.Apply(t, "savePatient", f.PatientID, recordtest.NewPatientInput())

	page := f.Practice.PullPage(t, cursor)

	require.Len(t, page.Changes, 1)
	assert.EqualValues(t, 3, page.Changes[0].Record["version"])
}

func TestLongFeedIsPagedWithARemainingCount(t *testing.T) {
	f := createFixture(t)
	f.Practice.Pull(t)
	for _, count := range []int{1000, 1000, 30} {
		f.Practice.RequireApplied(t, newPatientCreates(f, count)...)
	}

	first := f.Practice.PullPage(t, f.Practice.Cursor)
	second := f.Practice.PullPage(t, first.Cursor)

	assert.Equal(t, []any{2000, true, 30}, []any{len(first.Changes), first.HasMore, first.RemainingCount})
	assert.Equal(t, []any{30, false, 0}, []any{len(second.Changes), second.HasMore, second.RemainingCount})
}

func TestCursorOfAnotherClinicResetsThePull(t *testing.T) {
	f := createFixture(t)
	f.Practice.Pull(t)

	page := f.Lab.PullPage(t, f.Practice.Cursor)

	assert.True(t, page.IsReset)
	assert.Equal(t, f.Lab.PullPage(t, "").Changes, page.Changes)
}

func TestRotatedEpochResetsThePull(t *testing.T) {
	f := createIsolatedFixture(t)
	f.Practice.Pull(t)
	require.NoError(t, changefeed.RotateEpoch(t.Context(), f.Server.DB))

	page := f.Practice.PullPage(t, f.Practice.Cursor)

	assert.True(t, page.IsReset)
	assert.NotEmpty(t, page.Changes)
}

func TestCursorAheadOfTheFeedResetsThePull(t *testing.T) {
	f := createFixture(t)
	f.Practice.Pull(t)
	require.NoError(t, f.Server.DB.Exec("UPDATE feed_counters SET last_sequence = 1 WHERE clinic_id = ?", f.Practice.ClinicID).Error)

	assert.True(t, f.Practice.PullPage(t, f.Practice.Cursor).IsReset)
}

func TestEachOfConcurrentPullsIsAuditedOnce(t *testing.T) {
	f := createFixture(t)
	const pullCount = 20

	var pulls sync.WaitGroup
	for range pullCount {
		pulls.Go(func() { f.Lab.PullPage(t, "") })
	}
	pulls.Wait()

	var eventCount int64
	query := f.Server.DB.Table("audit_events").Where("clinic_id = ? AND action = 'pull'", f.Lab.ClinicID)
	require.NoError(t, query.Count(&eventCount).Error)
	assert.EqualValues(t, pullCount, eventCount)
}

func TestCursorCannotPassAnUncommittedWrite(t *testing.T) {
	f := createIsolatedFixture(t)
	submit := f.Practice.NewMutation(t, "submitOrder", f.CreateDraft(t, nil), nil)
	f.Lab.Pull(t)
	feed, slowRecordID := changefeed.New(f.Server.DB, nil, slog.New(slog.DiscardHandler)), uuid.New()
	var (
		laterWrite  sync.WaitGroup
		isCommitted atomic.Bool
	)

	// The slow write numbers its row in the lab's feed. The lab pulls once a later write has committed or is blocked.
	require.NoError(t, feed.Transact(t.Context(), nil, func(tx *changefeed.Transaction) error {
		tx.Delete(f.Lab.ClinicID, changefeed.TypeOrder, slowRecordID)
		require.NoError(t, tx.Flush())
		laterWrite.Go(func() {
			f.Practice.RequireApplied(t, submit)
			isCommitted.Store(true)
		})
		require.Eventually(t, func() bool { return isCommitted.Load() || hasBlockedQuery(f) }, apptest.WaitTimeout, apptest.PollInterval)
		f.Lab.Pull(t)
		return nil
	}))
	laterWrite.Wait()

	assert.Contains(t, f.Lab.PullPage(t, f.Lab.Cursor).Changes, recordtest.Change{Type: "order", ID: slowRecordID})
}

func hasBlockedQuery(f *recordtest.Fixture) bool {
	var blockedCount int64
	query := f.Server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'")
	return query.Count(&blockedCount).Error == nil && blockedCount > 0
}

func TestPullDuringConcurrentWritesMissesNoRecord(t *testing.T) {
	f := createFixture(t)
	const writerCount, batchCount, batchSize = 8, 6, 5
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for range batchCount {
				f.Practice.RequireApplied(t, newPatientCreates(f, batchSize)...)
			}
		})
	}
	writing, finishWriting := context.WithCancel(t.Context())
	go func() {
		writers.Wait()
		finishWriting()
	}()

	for writing.Err() == nil {
		f.Practice.Pull(t)
	}

	assert.Len(t, f.Practice.ListRecords(t, "patient"), 1+writerCount*batchCount*batchSize)
}
