package patientmail

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"trimline/server/api/payload"
	"trimline/server/internal/mail"
	"trimline/server/internal/model"
)

const localTimeLayout = "20060102T150405"

// The kinds of message, as a delivery's messages list names them.
const (
	kindScheduled   = "scheduled"
	kindRescheduled = "rescheduled"
	kindCancelled   = "cancelled"
	kindReminder    = "reminder"
)

// templates holds a subject with the clinic's name, and a sentence with that name and the time.
// The app's "Text patient" uses the same sentences, from js/locales/en/deliveries.json.
var templates = map[string]struct{ subject, sentence string }{
	kindScheduled:   {"Your appointment with %s", "Your appointment with %s is on %s."},
	kindRescheduled: {"Your appointment with %s has moved", "Your appointment with %s has moved to %s."},
	kindCancelled:   {"Your appointment with %s is cancelled", "Your appointment with %s on %s is cancelled."},
	kindReminder:    {"Reminder: your appointment with %s", "Your appointment with %s is on %s."},
}

// appointment holds all that a patient's mail may say. It has no name, diagnosis, device or note.
type appointment struct {
	id          uuid.UUID
	revision    int
	start       time.Time
	place       string
	clinicName  string
	clinicPhone string
}

func newAppointment(delivery model.Delivery, clinic model.Clinic) (appointment, error) {
	location, err := time.LoadLocation(clinic.TimeZone)
	if err != nil {
		return appointment{}, fmt.Errorf("load time zone of clinic %s: %w", clinic.ID, err)
	}
	address := delivery.Address
	if delivery.LocationType == payload.LocationTypeClinic {
		address = clinic.Address
	}
	revision := delivery.Version
	if delivery.State == model.DeliveryStateCancelled {
		// A cancellation keeps the delivery's version, but must supersede the calendar's copy.
		revision++
	}
	return appointment{
		id:          delivery.ID,
		revision:    revision,
		start:       delivery.ScheduledAt.In(location),
		place:       strings.ReplaceAll(cmp.Or(address, clinic.Name), "\r", ""),
		clinicName:  clinic.Name,
		clinicPhone: clinic.Phone,
	}, nil
}

func (a appointment) composeMessage(kind, to string, now time.Time) mail.Message {
	paragraphs := []string{fmt.Sprintf(templates[kind].sentence, a.clinicName, a.start.Format("Monday, January 2 at 3:04 PM"))}
	if kind != kindCancelled {
		paragraphs = append(paragraphs, "Where: "+a.place+".")
	}
	if a.clinicPhone != "" {
		paragraphs = append(paragraphs, "Questions? Call "+a.clinicPhone+".")
	}
	paragraphs = append(paragraphs, "Replies to this email don't reach the clinic. To stop these emails, tell the clinic.")
	return mail.Message{
		SenderName: a.clinicName,
		To:         to,
		Subject:    fmt.Sprintf(templates[kind].subject, a.clinicName),
		Text:       strings.Join(paragraphs, "\n\n") + "\n",
		Attachments: []mail.Attachment{
			{Name: "appointment.ics", ContentType: "text/calendar; charset=utf-8", Content: a.encodeCalendar(kind, now)},
		},
	}
}

// encodeCalendar returns one event, whose UID and rising SEQUENCE let a calendar replace its earlier copy.
func (a appointment) encodeCalendar(kind string, now time.Time) string {
	calendar := ics.NewCalendarFor("Trimline")
	timeZoneID := a.start.Location().String()
	// RFC 5545 requires a definition of the zone. The observance that covers the event is enough.
	observance := calendar.AddTimezone(timeZoneID).AddStandard()
	observance.SetProperty(ics.ComponentPropertyDtStart, "19700101T000000")
	observance.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetfrom), a.start.Format("-0700"))
	observance.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetto), a.start.Format("-0700"))

	event := calendar.AddEvent(a.id.String())
	event.SetDtStampTime(now)
	event.SetSequence(a.revision)
	event.SetProperty(ics.ComponentPropertyDtStart, a.start.Format(localTimeLayout), ics.WithTZID(timeZoneID))
	event.SetProperty(ics.ComponentPropertyDuration, "PT1H")
	event.SetSummary("Appointment with " + a.clinicName)
	event.SetLocation(a.place)
	event.SetStatus(ics.ObjectStatusConfirmed)
	if kind == kindCancelled {
		event.SetStatus(ics.ObjectStatusCancelled)
	}
	return calendar.Serialize(ics.WithNewLineWindows)
}
