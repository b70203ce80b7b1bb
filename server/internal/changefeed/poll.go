package changefeed

import (
	"context"
	"sync"
	"time"

	"trimline/server/internal/sqlarray"
)

const pollInterval = 5 * time.Second

// Run wakes this instance's subscribers for other instances' commits until ctx ends: at once through Redis, and
// within pollInterval when Redis is down.
func (feed *Feed) Run(ctx context.Context) {
	var relayGroup sync.WaitGroup
	defer relayGroup.Wait()
	relayGroup.Go(func() { feed.relay.publishNotices(ctx) })
	relayGroup.Go(func() { feed.relay.receiveNotices(ctx) })

	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := feed.pollCounters(ctx); err != nil && ctx.Err() == nil {
				feed.logger.WarnContext(ctx, "poll feed counters failed", "error", err)
			}
		}
	}
}

func (feed *Feed) pollCounters(ctx context.Context) error {
	clinicIDs, lastSequences := feed.hub.getLastSequences()
	if len(clinicIDs) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, pollInterval)
	defer cancel()
	var counters []counter
	err := feed.db.WithContext(ctx).Table("feed_counters").
		Where("clinic_id = ANY(?::uuid[])", sqlarray.OfIDs(clinicIDs)).Find(&counters).Error
	for _, current := range counters {
		if current.LastSequence > lastSequences[current.ClinicID] {
			// The missed notice may have had a member event.
			feed.hub.dispatch(notice{ClinicID: current.ClinicID, Sequence: current.LastSequence, HasMemberEvent: true})
		}
	}
	return err
}
