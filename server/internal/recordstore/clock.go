package recordstore

import (
	"time"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
)

const maxOfflinePeriod = 30 * 24 * time.Hour

// GetActionTime returns when the user acted: the device's time, clamped to the last maxOfflinePeriod. A rule about
// time uses it, so that work which was valid offline is still valid when it syncs.
func (store *Store) GetActionTime(mutation payload.Mutation) api.Instant {
	earliest := store.Now.Add(-maxOfflinePeriod)
	switch {
	case mutation.CreatedAt.Before(earliest):
		return api.NewInstant(earliest)
	case mutation.CreatedAt.After(store.Now.Time):
		return store.Now
	default:
		return mutation.CreatedAt
	}
}

// AllocateTimelineTime returns the time of the order's next event or comment. Within a batch each is 1 ms after the
// last, so that sorting by time gives the order in which they were applied.
func (store *Store) AllocateTimelineTime(orderID uuid.UUID) api.Instant {
	offset := time.Duration(store.timelineCounts[orderID]) * time.Millisecond
	store.timelineCounts[orderID]++
	return api.NewInstant(store.Now.Add(offset))
}
