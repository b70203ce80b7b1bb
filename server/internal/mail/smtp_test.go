package mail

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"trimline/server/internal/config"
	"trimline/server/internal/smtptest"
)

func sendMessage(t *testing.T, settings config.SMTP, message Message) error {
	t.Helper()
	sender, err := NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

// exchangeMessage sends message to a new server, and parses what arrived.
func exchangeMessage(t *testing.T, message Message) *gomail.Msg {
	t.Helper()
	server := smtptest.StartServer(t)
	require.NoError(t, sendMessage(t, server.GetSettings(), message))
	require.Len(t, server.ListMessages(), 1)
	require.Equal(t, []string{message.To}, server.ListMessages()[0].Recipients)
	received, err := gomail.EMLToMsgFromString(server.ListMessages()[0].Data)
	require.NoError(t, err)
	return received
}

func TestSendKeepsMarkupAsPlainText(t *testing.T) {
	t.Parallel()
	const text = `<b>Muñoz</b> "=1+1"`

	received := exchangeMessage(t, Message{To: "dana@clinic.example", Subject: "Subject", Text: text})

	content, err := received.GetParts()[0].GetContent()
	require.NoError(t, err)
	assert.Equal(t, text, strings.TrimSpace(string(content)))
	assert.Equal(t, gomail.TypeTextPlain, received.GetParts()[0].GetContentType())
}

func TestSendKeepsLineBreaksOutOfHeaders(t *testing.T) {
	t.Parallel()
	const injection = "Clinic\r\nBcc: other@clinic.example"

	received := exchangeMessage(t, Message{SenderName: injection, To: "dana@clinic.example", Subject: injection, Text: "Text"})

	assert.Empty(t, received.GetBcc())
	assert.Equal(t, "trimline@server.example", received.GetFrom()[0].Address)
}

func TestSendIncludesAttachment(t *testing.T) {
	t.Parallel()
	attachment := Attachment{Name: "appointment.ics", ContentType: "text/calendar", Content: "BEGIN:VCALENDAR\r\n"}

	received := exchangeMessage(t, Message{To: "dana@clinic.example", Text: "Text", Attachments: []Attachment{attachment}})

	var content strings.Builder
	_, err := received.GetAttachments()[0].Writer(&content)
	require.NoError(t, err)
	assert.Equal(t, attachment.Name, received.GetAttachments()[0].Name)
	assert.Equal(t, attachment.Content, content.String())
}

func TestSendReportsPermanentRefusalWithoutAddress(t *testing.T) {
	t.Parallel()
	err := sendMessage(t, smtptest.StartServer(t).GetSettings(), Message{To: "dana@" + smtptest.UnknownDomain})

	require.ErrorIs(t, err, ErrRejected)
	assert.NotContains(t, err.Error(), "dana")
}

func TestSendReportsTemporaryRefusalAsRetryableWithoutAddress(t *testing.T) {
	t.Parallel()
	err := sendMessage(t, smtptest.StartServer(t).GetSettings(), Message{To: "dana@" + smtptest.BusyDomain})

	require.ErrorContains(t, err, "450")
	assert.NotErrorIs(t, err, ErrRejected)
	assert.NotContains(t, err.Error(), "dana")
}

func TestSendRefusesRelayWithoutTLSWhenSTARTTLSIsRequired(t *testing.T) {
	t.Parallel()
	server := smtptest.StartServer(t)
	settings := server.GetSettings()
	settings.Security = "starttls"

	err := sendMessage(t, settings, Message{To: "dana@clinic.example"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

// createTLSSender returns a sender with password, and a server whose certificate only that sender trusts.
func createTLSSender(t *testing.T, password string) (*SMTPSender, *smtptest.Server) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	server := smtptest.StartTLSServer(t, &tls.Config{Certificates: certificateSource.TLS.Certificates})
	settings := server.GetSettings()
	settings.Security, settings.Username, settings.Password = "starttls", smtptest.Username, password
	sender, err := NewSMTPSender(settings)
	require.NoError(t, err)
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	require.NoError(t, sender.client.SetTLSConfig(&tls.Config{RootCAs: roots, ServerName: settings.Host}))
	return sender, server
}

func TestSendAuthenticatesOverSTARTTLS(t *testing.T) {
	t.Parallel()
	sender, server := createTLSSender(t, smtptest.Password)

	require.NoError(t, sender.Send(t.Context(), Message{To: "dana@clinic.example"}))

	assert.Len(t, server.ListMessages(), 1)
}

func TestSendReportsWrongRelayPasswordAsRetryable(t *testing.T) {
	t.Parallel()
	sender, _ := createTLSSender(t, "wrong")

	err := sender.Send(t.Context(), Message{To: "dana@clinic.example"})

	require.ErrorContains(t, err, "535")
	assert.NotErrorIs(t, err, ErrRejected)
}
