// Package fake holds the stand-ins for outside services that the dev entry and the tests pass to the server.
package fake

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"sync"

	"trimline/server/internal/mail"
)

// Mailer keeps messages in memory instead of sending them.
type Mailer struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the messages to the address to, oldest first. An empty address matches all.
func (m *Mailer) ListMessages(to string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range m.messages {
		if to == "" || strings.EqualFold(message.To, to) {
			messages = append(messages, message)
		}
	}
	return messages
}

// ServeHTTP answers with the messages to the address in the query parameter "to".
func (m *Mailer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	encoder := json.NewEncoder(writer)
	encoder.SetIndent("", "  ")
	if err := encoder.Encode(map[string]any{"messages": m.ListMessages(request.URL.Query().Get("to"))}); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}
