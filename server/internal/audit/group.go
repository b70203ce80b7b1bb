package audit

import (
	"context"
	"sync"
	"time"

	"gorm.io/gorm"
)

const groupWriteTimeout = 15 * time.Second

// GroupRecorder records events that belong to no transaction. Those that arrive during one write share the next, so
// the devices of a clinic that all pull after a change need one commit and not one each.
type GroupRecorder struct {
	DB *gorm.DB

	// writeMutex allows one write at a time. groupMutex guards openGroup and its events.
	writeMutex, groupMutex sync.Mutex
	openGroup              *eventGroup
}

type eventGroup struct {
	events []Event
	write  sync.Once
	err    error
}

// Record returns once event is committed.
func (r *GroupRecorder) Record(event Event) error {
	r.groupMutex.Lock()
	if r.openGroup == nil {
		r.openGroup = &eventGroup{}
	}
	group := r.openGroup
	group.events = append(group.events, event)
	r.groupMutex.Unlock()

	group.write.Do(func() { group.err = r.writeOpenGroup() })
	return group.err
}

func (r *GroupRecorder) writeOpenGroup() error {
	r.writeMutex.Lock()
	defer r.writeMutex.Unlock()

	r.groupMutex.Lock()
	events := r.openGroup.events
	r.openGroup = nil
	r.groupMutex.Unlock()

	// The write serves several requests, so it has none of their contexts.
	ctx, cancel := context.WithTimeout(context.Background(), groupWriteTimeout)
	defer cancel()
	return Record(r.DB.WithContext(ctx), events...)
}
