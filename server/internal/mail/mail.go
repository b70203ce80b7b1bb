// Package mail composes the server's messages and sends them over SMTP.
package mail

import (
	"context"
	"errors"
)

// ErrRejected marks a failure that a retry cannot fix, such as an unknown recipient.
var ErrRejected = errors.New("message was permanently rejected")

// Message is a plain-text mail, so text that users wrote can never act as markup.
type Message struct {
	// SenderName replaces the display name of the server's From address, unless it is empty.
	SenderName  string       `json:"senderName"`
	To          string       `json:"to"`
	Subject     string       `json:"subject"`
	Text        string       `json:"text"`
	Attachments []Attachment `json:"attachments"`
}

// Attachment is a text file in a Message.
type Attachment struct {
	Name        string `json:"name"`
	ContentType string `json:"contentType"`
	Content     string `json:"content"`
}

// Sender sends mail. Its errors never quote an address or the text of a message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
