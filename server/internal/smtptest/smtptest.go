// Package smtptest runs a real SMTP server inside a test.
package smtptest

import (
	"crypto/tls"
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/config"
)

// Recipients at these domains are refused, with a reply that quotes the address.
const (
	UnknownDomain = "unknown.example"
	BusyDomain    = "busy.example"
)

// The credentials of a server with TLS.
const (
	Username = "trimline"
	Password = "relay-password"
)

// Message is a received mail.
type Message struct {
	Recipients []string
	Data       string
}

// Server is an SMTP server on a loopback port. It keeps its port and its messages across Stop and Start.
type Server struct {
	address  string
	server   *smtp.Server
	listener net.Listener

	tlsConfig *tls.Config

	mutex    sync.Mutex
	messages []Message
}

// StartServer starts a server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	return StartTLSServer(t, nil)
}

// StartTLSServer starts a server that offers STARTTLS, and accepts mail only from Username with Password.
func StartTLSServer(t testing.TB, tlsConfig *tls.Config) *Server {
	t.Helper()
	server := &Server{address: "127.0.0.1:0", tlsConfig: tlsConfig}
	server.Start(t)
	t.Cleanup(server.Stop)
	return server
}

// Start listens again after Stop.
func (s *Server) Start(t testing.TB) {
	t.Helper()
	listener, err := net.Listen("tcp", s.address)
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: s}, nil }))
	server.TLSConfig = s.tlsConfig
	s.address, s.listener, s.server = listener.Addr().String(), listener, server
	go func() { _ = server.Serve(listener) }()
}

// Stop closes the listener and all connections. It can be repeated.
func (s *Server) Stop() {
	_ = s.server.Close()
	_ = s.listener.Close()
}

// GetSettings returns the settings that reach this server.
func (s *Server) GetSettings() config.SMTP {
	port := s.listener.Addr().(*net.TCPAddr).Port
	return config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "Trimline <trimline@server.example>"}
}

// ListMessages returns the received messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type session struct {
	server          *Server
	recipients      []string
	isAuthenticated bool
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.server.tlsConfig != nil && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Logout() error { return nil }
func (s *session) Reset()        { s.recipients = nil }

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	switch {
	case strings.HasSuffix(to, "@"+UnknownDomain):
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + to}
	case strings.HasSuffix(to, "@"+BusyDomain):
		return &smtp.SMTPError{Code: 450, Message: "busy mailbox " + to}
	}
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, Message{Recipients: s.recipients, Data: string(data)})
	return nil
}
