package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"trimline/server/internal/config"
)

const (
	smtpTimeout = 20 * time.Second
	// minPermanentReplyCode starts the SMTP reply codes of permanent failures.
	minPermanentReplyCode = 500
)

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPSender sends each message over a new connection to a relay.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates settings. It does not connect, so the server starts while the relay is down.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	securityOption, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, encoded)
	if err == nil || encoded.IsDelivered() {
		return nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP relay: %w", err)
	}
	// The relay's reply often quotes the recipient, so only its code is reported.
	// A broken connection has no code and is not IsTemp, but a retry can fix it.
	if sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: SMTP reply %d", ErrRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("send mail: %s, SMTP reply %d", sendError.Reason, sendError.ErrorCode())
}

func (s *SMTPSender) encodeMessage(message Message) (*gomail.Msg, error) {
	from := *s.from
	if message.SenderName != "" {
		from.Name = message.SenderName
	}
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(&from)
	if encoded.To(message.To) != nil {
		return nil, fmt.Errorf("%w: the recipient is not a valid address", ErrRejected)
	}
	encoded.Subject(message.Subject)
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	for _, attachment := range message.Attachments {
		contentType := gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))
		if err := encoded.AttachReader(attachment.Name, strings.NewReader(attachment.Content), contentType); err != nil {
			return nil, fmt.Errorf("attach %s: %w", attachment.Name, err)
		}
	}
	return encoded, nil
}
