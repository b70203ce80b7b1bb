package changefeed

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// notice reports a commit that concerns one clinic. It holds no record data.
type notice struct {
	ClinicID uuid.UUID `json:"clinicId"`
	// Sequence is the clinic's counter after the commit, or 0 if its feed was not written.
	Sequence       int64 `json:"sequence"`
	HasMemberEvent bool  `json:"hasMemberEvent"`
}

// Subscription receives the signals of one clinic. Signals coalesce, so a slow subscriber never blocks a writer.
type Subscription struct {
	// Changes is signaled when the feed has moved.
	Changes chan struct{}
	// MemberEvents is signaled when a membership may have changed or a notification may be waiting.
	MemberEvents chan struct{}

	clinicID uuid.UUID
}

type topic struct {
	lastSequence  int64
	subscriptions map[*Subscription]struct{}
}

// hub holds this instance's subscriptions by clinic.
type hub struct {
	mutex  sync.Mutex
	topics map[uuid.UUID]*topic
}

func newHub() *hub {
	return &hub{topics: map[uuid.UUID]*topic{}}
}

// Subscribe registers for the signals of clinicID until Unsubscribe.
func (feed *Feed) Subscribe(clinicID uuid.UUID) *Subscription {
	subscription := &Subscription{
		Changes: make(chan struct{}, 1), MemberEvents: make(chan struct{}, 1), clinicID: clinicID,
	}
	feed.hub.mutex.Lock()
	defer feed.hub.mutex.Unlock()
	if feed.hub.topics[clinicID] == nil {
		feed.hub.topics[clinicID] = &topic{subscriptions: map[*Subscription]struct{}{}}
	}
	feed.hub.topics[clinicID].subscriptions[subscription] = struct{}{}
	return subscription
}

// Unsubscribe ends subscription. Call it exactly once.
func (feed *Feed) Unsubscribe(subscription *Subscription) {
	feed.hub.mutex.Lock()
	defer feed.hub.mutex.Unlock()
	subscriptions := feed.hub.topics[subscription.clinicID].subscriptions
	delete(subscriptions, subscription)
	if len(subscriptions) == 0 {
		delete(feed.hub.topics, subscription.clinicID)
	}
}

func (h *hub) dispatch(committed notice) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	clinicTopic := h.topics[committed.ClinicID]
	if clinicTopic == nil {
		return
	}
	clinicTopic.lastSequence = max(clinicTopic.lastSequence, committed.Sequence)
	for subscription := range clinicTopic.subscriptions {
		if committed.Sequence > 0 {
			sendSignal(subscription.Changes)
		}
		if committed.HasMemberEvent {
			sendSignal(subscription.MemberEvents)
		}
	}
}

// getLastSequences returns the highest dispatched sequence of each subscribed clinic.
func (h *hub) getLastSequences() (clinicIDs []uuid.UUID, lastSequences map[uuid.UUID]int64) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	lastSequences = make(map[uuid.UUID]int64, len(h.topics))
	for clinicID, clinicTopic := range h.topics {
		lastSequences[clinicID] = clinicTopic.lastSequence
	}
	return slices.Collect(maps.Keys(lastSequences)), lastSequences
}

func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
