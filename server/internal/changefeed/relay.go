package changefeed

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayChannel  = "trimline:feed"
	relayCapacity = 1024
)

type relayMessage struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Notice     notice    `json:"notice"`
}

// relay exchanges notices with other instances over Redis pub/sub. It may drop one: the counter poll covers the loss.
type relay struct {
	client     *redis.Client
	hub        *hub
	logger     *slog.Logger
	instanceID uuid.UUID
	outgoing   chan notice
}

func newRelay(client *redis.Client, subscriberHub *hub, logger *slog.Logger) *relay {
	return &relay{
		client: client, hub: subscriberHub, logger: logger, instanceID: uuid.New(),
		outgoing: make(chan notice, relayCapacity),
	}
}

// enqueue never blocks, so a request does not wait for Redis.
func (r *relay) enqueue(committed notice) {
	select {
	case r.outgoing <- committed:
	default:
	}
}

func (r *relay) publishNotices(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case committed := <-r.outgoing:
			if err := r.publishNotice(ctx, committed); err != nil && ctx.Err() == nil {
				r.logger.WarnContext(ctx, "publish feed notice failed", "error", err)
			}
		}
	}
}

func (r *relay) publishNotice(ctx context.Context, committed notice) error {
	data, err := json.Marshal(relayMessage{InstanceID: r.instanceID, Notice: committed})
	if err != nil {
		return err
	}
	return r.client.Publish(ctx, relayChannel, data).Err()
}

func (r *relay) receiveNotices(ctx context.Context) {
	subscription := r.client.Subscribe(ctx, relayChannel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.Channel() {
		var message relayMessage
		if json.Unmarshal([]byte(received.Payload), &message) == nil && message.InstanceID != r.instanceID {
			r.hub.dispatch(message.Notice)
		}
	}
}
