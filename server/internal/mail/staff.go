package mail

import (
	"fmt"
	"time"
)

var statusPhrases = map[string]string{
	"draft":              "was pulled back",
	"submitted":          "is submitted",
	"in_fabrication":     "is in fabrication",
	"ready":              "is ready",
	"delivery_scheduled": "is scheduled for delivery",
	"delivered":          "was delivered",
	"on_hold":            "is on hold",
	"cancelled":          "was cancelled",
}

// ComposeStageChange returns the mail for a missed notification. Like a push message, it names no patient.
func ComposeStageChange(to, orderNumber, status string) Message {
	summary := fmt.Sprintf("Order %s %s", orderNumber, statusPhrases[status])
	text := summary + `.

Open Trimline to see the order.

You get this email when a notification doesn't reach your phone. To stop
both, turn off notifications in Trimline's settings.
`
	return Message{To: to, Subject: summary, Text: text}
}

// ComposePasswordReset returns the mail with a reset code.
func ComposePasswordReset(to, code string, lifetime time.Duration) Message {
	text := fmt.Sprintf(`Enter this code in Trimline to choose a new password:

%s

It works once and expires in %.0f minutes. If you didn't ask for it, you can
ignore this email. Your password hasn't changed.
`, code, lifetime.Minutes())
	return Message{To: to, Subject: "Your Trimline password reset code", Text: text}
}

// ComposePasswordChanged returns the notice that follows a password change or reset.
func ComposePasswordChanged(to string) Message {
	text := `Your Trimline password was just changed, and your other devices were
signed out.

If this wasn't you, open Trimline, tap "Forgot password" to choose a new
one, and tell your clinic's admin.
`
	return Message{To: to, Subject: "Your Trimline password was changed", Text: text}
}

// ComposeInvitation returns the mail with a clinic's invite code.
func ComposeInvitation(to, inviterName, clinicName, inviteCode string) Message {
	text := fmt.Sprintf(`%s invited you to join %s on Trimline.

Create an account in the Trimline app, choose to join a clinic, and enter
this invite code:

%s

An admin then approves your request and gives you a role.
`, inviterName, clinicName, inviteCode)
	return Message{To: to, Subject: fmt.Sprintf("Join %s on Trimline", clinicName), Text: text}
}
