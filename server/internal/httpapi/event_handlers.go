package httpapi

import (
	"context"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/sse"
	"github.com/google/uuid"

	"trimline/server/internal/model"
	"trimline/server/internal/notification"
)

const (
	// MaxStreamsPerUser limits one user's event streams on one instance. A stream that its device dropped counts until
	// a heartbeat fails.
	MaxStreamsPerUser = 32
	// memberCheckInterval bounds how long a stream outlives its session, whose end signals no subscriber.
	memberCheckInterval = 15 * time.Second
)

func (s *server) newEventStreamHandler() fiber.Handler {
	counter := &streamCounter{countsByUser: map[uuid.UUID]int{}}
	startStream := sse.New(sse.Config{Handler: func(c fiber.Ctx, stream *sse.Stream) error {
		// The count is taken here, because the middleware does not call this function if the connection fails first.
		actor := getActor(c)
		defer counter.addCount(actor.UserID, -1)
		if counter.addCount(actor.UserID, 1) > MaxStreamsPerUser {
			return nil
		}
		return s.streamEvents(stream, actor)
	}})
	return func(c fiber.Ctx) error {
		if counter.getCount(getActor(c).UserID) >= MaxStreamsPerUser {
			return model.Errorf(model.CodeRateLimited, "the user has %d event streams, which is the limit", MaxStreamsPerUser)
		}
		c.SetContext(s.Shutdown)
		return startStream(c)
	}
}

// streamEvents runs until the client leaves, the server shuts down, the access token expires or the membership ends.
func (s *server) streamEvents(stream *sse.Stream, actor model.Actor) error {
	ctx, cancel := context.WithTimeout(stream.Context(), actor.TokenExpiresAt.Sub(s.Now()))
	defer cancel()
	subscription := s.Records.Feed.Subscribe(actor.ClinicID)
	defer s.Records.Feed.Unsubscribe(subscription)
	memberCheck := time.NewTicker(memberCheckInterval)
	defer memberCheck.Stop()

	// The first event carries the push cursor, so that a device can resume before it has ever received a push event.
	pushCursor, err := s.Notifications.ResolveCursor(ctx, actor.MemberID, stream.LastEventID())
	if err != nil {
		return err
	}
	if err := stream.Event(sse.Event{ID: pushCursor, Name: "feed", Data: "{}"}); err != nil {
		return err
	}
	pushCursor, err = s.sendPushEvents(ctx, stream, actor, pushCursor)
	for err == nil {
		select {
		case <-ctx.Done():
			return nil
		case <-subscription.Changes:
			err = stream.Event(sse.Event{Name: "feed", Data: "{}"})
		case <-subscription.MemberEvents:
			pushCursor, err = s.sendPushEvents(ctx, stream, actor, pushCursor)
		case <-memberCheck.C:
			pushCursor, err = s.sendPushEvents(ctx, stream, actor, pushCursor)
		}
	}
	return err
}

// sendPushEvents sends the notifications after cursor, and fails if the actor has lost access.
func (s *server) sendPushEvents(ctx context.Context, stream *sse.Stream, actor model.Actor, cursor string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	if err := s.Auth.VerifyActor(ctx, actor); err != nil {
		return cursor, err
	}
	return s.Notifications.Deliver(ctx, actor.MemberID, cursor, func(id string, message notification.Message) error {
		return stream.Event(sse.Event{ID: id, Name: "push", Data: message})
	})
}

type streamCounter struct {
	mutex        sync.Mutex
	countsByUser map[uuid.UUID]int
}

func (counter *streamCounter) getCount(userID uuid.UUID) int {
	counter.mutex.Lock()
	defer counter.mutex.Unlock()
	return counter.countsByUser[userID]
}

// addCount returns the user's new count.
func (counter *streamCounter) addCount(userID uuid.UUID, increment int) int {
	counter.mutex.Lock()
	defer counter.mutex.Unlock()
	count := counter.countsByUser[userID] + increment
	if count == 0 {
		delete(counter.countsByUser, userID)
	} else {
		counter.countsByUser[userID] = count
	}
	return count
}
