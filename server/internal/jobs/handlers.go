package jobs

import (
	"context"
	"errors"

	"trimline/server/internal/auth"
	"trimline/server/internal/clinic"
	"trimline/server/internal/mail"
	"trimline/server/internal/model"
	"trimline/server/internal/notification"
	"trimline/server/internal/patientmail"
	"trimline/server/internal/throttle"
)

// Subjects holds what the handlers call.
type Subjects struct {
	Mailer              mail.Sender
	Auth                *auth.Service
	Clinics             *clinic.Service
	Notifications       *notification.Service
	PatientMail         *patientmail.Service
	Limiter             *throttle.Limiter
	PurgePatients       func(ctx context.Context) error
	RemoveOrphanedFiles func(ctx context.Context) error
}

// NewHandlers returns the handler of each job kind.
func NewHandlers(s Subjects) map[model.JobKind]Handler {
	return map[model.JobKind]Handler{
		model.JobPasswordReset:       s.sendPasswordReset,
		model.JobPasswordChanged:     s.sendPasswordChanged,
		model.JobInvitation:          s.sendInvitation,
		model.JobNotification:        s.sendNotification,
		model.JobDeliveryScheduled:   s.PatientMail.SendChange,
		model.JobDeliveryRescheduled: s.PatientMail.SendChange,
		model.JobDeliveryCancelled:   s.PatientMail.SendCancellation,
		model.JobDeliveryReminder:    s.PatientMail.SendReminder,
		model.JobReminderSearch:      s.PatientMail.EnqueueReminders,
		model.JobAppleRevocation: func(ctx context.Context, job model.Job) error {
			return s.Auth.RevokeAppleToken(ctx, job.SubjectID)
		},
		model.JobPatientPurge:        func(ctx context.Context, _ model.Job) error { return s.PurgePatients(ctx) },
		model.JobOrphanedFileRemoval: func(ctx context.Context, _ model.Job) error { return s.RemoveOrphanedFiles(ctx) },
		model.JobExpiredRowRemoval:   s.removeExpiredRows,
	}
}

func (s Subjects) sendPasswordReset(ctx context.Context, job model.Job) error {
	user, err := s.Auth.GetUser(ctx, job.SubjectID)
	if err != nil {
		return err
	}
	code, err := s.Auth.CreateResetCode(ctx, user)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, mail.ComposePasswordReset(user.Email, code, auth.ResetCodeLifetime))
}

func (s Subjects) sendPasswordChanged(ctx context.Context, job model.Job) error {
	user, err := s.Auth.GetUser(ctx, job.SubjectID)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, mail.ComposePasswordChanged(user.Email))
}

func (s Subjects) sendInvitation(ctx context.Context, job model.Job) error {
	invitation, err := s.Clinics.GetInvitation(ctx, job.SubjectID)
	if err != nil {
		return err
	}
	message := mail.ComposeInvitation(invitation.Email, invitation.InviterName, invitation.ClinicName, invitation.InviteCode)
	return s.Mailer.Send(ctx, message)
}

func (s Subjects) sendNotification(ctx context.Context, job model.Job) error {
	undelivered, err := s.Notifications.GetUndelivered(ctx, job.SubjectID)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, mail.ComposeStageChange(undelivered.Email, undelivered.OrderNumber, undelivered.Status))
}

func (s Subjects) removeExpiredRows(ctx context.Context, _ model.Job) error {
	return errors.Join(
		s.Auth.RemoveExpired(ctx),
		s.Clinics.RemoveExpired(ctx),
		s.Notifications.RemoveExpired(ctx),
		s.Limiter.RemoveExpired(ctx),
	)
}
