package recordtest

import (
	"bufio"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
)

// Event is one server-sent event.
type Event struct {
	ID, Name, Data string
}

// EventStream is an open GET /events.
type EventStream struct {
	// OpeningEventID is the id of the feed event that opened the stream.
	OpeningEventID string

	events chan Event
}

// OpenEventStream connects, and returns after the feed event that opens each stream. It closes when the test ends.
func (d *Device) OpenEventStream(t testing.TB, lastEventID string) *EventStream {
	t.Helper()
	request := d.NewRequest(t, http.MethodGet, "/events", nil)
	request.Header.Set("Last-Event-ID", lastEventID)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(t, http.StatusOK, response.StatusCode)

	stream := &EventStream{events: make(chan Event, 1024)}
	go stream.readEvents(response.Body)
	stream.OpeningEventID = stream.WaitForEvent(t, "feed").ID
	return stream
}

// WaitForEvent returns the next event called name, and discards those before it.
func (stream *EventStream) WaitForEvent(t testing.TB, name string) Event {
	t.Helper()
	event, isOpen := stream.findEvent(t, name)
	require.True(t, isOpen, "the stream ended before a %s event", name)
	return event
}

// WaitForEnd waits until the server ends the stream, and fails the test if a push event comes first.
func (stream *EventStream) WaitForEnd(t testing.TB) {
	t.Helper()
	event, isOpen := stream.findEvent(t, "push")
	require.False(t, isOpen, "expected the end of the stream, actual event %v", event)
}

func (stream *EventStream) findEvent(t testing.TB, name string) (Event, bool) {
	t.Helper()
	timeout := time.After(apptest.WaitTimeout)
	for {
		select {
		case event, isOpen := <-stream.events:
			if !isOpen || event.Name == name {
				return event, isOpen
			}
		case <-timeout:
			require.FailNow(t, "timeout", "no %s event and no end of stream in %s", name, apptest.WaitTimeout)
		}
	}
}

func (stream *EventStream) readEvents(body io.Reader) {
	defer close(stream.events)
	var event Event
	for lines := bufio.NewScanner(body); lines.Scan(); {
		switch field, value, _ := strings.Cut(lines.Text(), ": "); field {
		case "id":
			event.ID = value
		case "event":
			event.Name = value
		case "data":
			event.Data = value
		case "":
			if event.Name != "" {
				stream.events <- event
			}
			event = Event{}
		}
	}
}
