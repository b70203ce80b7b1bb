// Package patientmail tells a patient who opted in about their delivery: when it is scheduled, moved or cancelled,
// and on the day before. A mail is composed from the delivery's current state, so a late retry says nothing stale.
package patientmail

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/mail"
	"trimline/server/internal/model"
	"trimline/server/internal/outbox"
)

// reminderHour is the hour, in the clinic's time zone, from which reminders are sent.
const reminderHour = 9

var changeJobKinds = []model.JobKind{model.JobDeliveryScheduled, model.JobDeliveryRescheduled}

// Service sends the mail of delivery jobs.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Mailer mail.Sender
	// RecordMessage adds a sent mail to the delivery's messages.
	RecordMessage func(ctx context.Context, deliveryID uuid.UUID, kind string, sentAt time.Time) error
}

// recipient is an upcoming delivery whose patient opted in.
type recipient struct {
	model.Delivery
	Email       string
	OrderStatus model.OrderStatus

	appointment appointment
}

// SendChange mails the time and place of a scheduled or moved delivery.
// Several waiting changes, as from a phone that was offline, give one mail.
func (s *Service) SendChange(ctx context.Context, job model.Job) error {
	isLatest, err := s.supersedeEarlierChanges(ctx, job)
	if err != nil || !isLatest {
		return err
	}
	return s.sendMessage(ctx, job.SubjectID, func(r recipient) string {
		switch {
		case r.State != model.DeliveryStateScheduled:
			return ""
		case len(r.Messages) == 0:
			return kindScheduled
		default:
			return kindRescheduled
		}
	})
}

// supersedeEarlierChanges deletes the delivery's other change jobs if job is the latest, and reports whether it is.
func (s *Service) supersedeEarlierChanges(ctx context.Context, job model.Job) (bool, error) {
	db := s.DB.WithContext(ctx)
	var jobIDs []uuid.UUID
	err := db.Model(&model.Job{}).Where("subject_id = ? AND kind IN ?", job.SubjectID, changeJobKinds).
		Order("run_at DESC, id DESC").Pluck("id", &jobIDs).Error
	if err != nil {
		return false, fmt.Errorf("list change jobs of delivery %s: %w", job.SubjectID, err)
	}
	if len(jobIDs) == 0 || jobIDs[0] != job.ID {
		return false, nil
	}
	if err := db.Delete(&model.Job{}, "id IN ?", jobIDs[1:]).Error; err != nil {
		return false, fmt.Errorf("delete superseded jobs of delivery %s: %w", job.SubjectID, err)
	}
	return true, nil
}

// SendCancellation mails that a delivery is cancelled.
func (s *Service) SendCancellation(ctx context.Context, job model.Job) error {
	return s.sendMessage(ctx, job.SubjectID, func(recipient) string { return kindCancelled })
}

// SendReminder mails a reminder, if it is still due.
func (s *Service) SendReminder(ctx context.Context, job model.Job) error {
	return s.sendMessage(ctx, job.SubjectID, func(r recipient) string {
		if !r.isReminderDue(s.Now()) {
			return ""
		}
		return kindReminder
	})
}

// EnqueueReminders queues a job for each reminder that is due.
func (s *Service) EnqueueReminders(ctx context.Context, _ model.Job) error {
	const maxReminderLeadTime = 48 * time.Hour
	now := s.Now()
	recipients, err := s.listRecipients(ctx, `deliveries.state = 'scheduled' AND deliveries.scheduled_at < ?
		AND NOT EXISTS (SELECT FROM jobs WHERE jobs.subject_id = deliveries.id)`, now.Add(maxReminderLeadTime))
	if err != nil {
		return err
	}
	for _, r := range recipients {
		if !r.isReminderDue(now) {
			continue
		}
		if err := outbox.Enqueue(s.DB.WithContext(ctx), model.JobDeliveryReminder, r.ID, now); err != nil {
			return err
		}
	}
	return nil
}

// isReminderDue is true from reminderHour on the day before the delivery, unless the order is on hold
// or the patient has had a mail about the delivery on that day.
func (r recipient) isReminderDue(now time.Time) bool {
	if r.State != model.DeliveryStateScheduled || r.OrderStatus == model.OrderStatusOnHold {
		return false
	}
	location := r.appointment.start.Location()
	formatDate := func(instant time.Time) string { return instant.In(location).Format(time.DateOnly) }
	today := formatDate(now)
	if len(r.Messages) > 0 && formatDate(r.Messages[len(r.Messages)-1].SentAt.Time) == today {
		return false
	}
	return now.In(location).Hour() >= reminderHour && formatDate(r.appointment.start.AddDate(0, 0, -1)) == today
}

// sendMessage sends and records the kind of message that selectKind returns, or nothing for "".
func (s *Service) sendMessage(ctx context.Context, deliveryID uuid.UUID, selectKind func(recipient) string) error {
	recipients, err := s.listRecipients(ctx, "deliveries.id = ?", deliveryID)
	if err != nil || len(recipients) == 0 {
		return err
	}
	r, now := recipients[0], s.Now()
	kind := selectKind(r)
	if kind == "" {
		return nil
	}
	if err := s.Mailer.Send(ctx, r.appointment.composeMessage(kind, r.Email, now)); err != nil {
		return err
	}
	return s.RecordMessage(ctx, deliveryID, kind, now)
}

func (s *Service) listRecipients(ctx context.Context, condition string, argument any) ([]recipient, error) {
	db := s.DB.WithContext(ctx)
	var recipients []recipient
	err := db.Table("deliveries").Select("deliveries.*, patients.email, orders.status AS order_status").
		Joins("JOIN orders ON orders.id = deliveries.order_id").
		Joins("JOIN patients ON patients.id = orders.patient_id AND patients.email_opt_in AND patients.email <> ''").
		Joins("JOIN clinics ON clinics.id = deliveries.clinic_id AND clinics.closed_at IS NULL").
		Where("deliveries.scheduled_at > ?", s.Now()).Where(condition, argument).Find(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list deliveries to mail: %w", err)
	}
	for index, r := range recipients {
		var clinic model.Clinic
		if err := db.Take(&clinic, "id = ?", r.ClinicID).Error; err != nil {
			return nil, fmt.Errorf("read clinic %s: %w", r.ClinicID, err)
		}
		if recipients[index].appointment, err = newAppointment(r.Delivery, clinic); err != nil {
			return nil, err
		}
	}
	return recipients, nil
}
