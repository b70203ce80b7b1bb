package model

import (
	"time"

	"github.com/google/uuid"
)

// JobKind selects the handler of a background job.
type JobKind string

// The job kinds. The comment names the entity that Job.SubjectID identifies.
const (
	JobPasswordReset       JobKind = "mail:password_reset"       // user
	JobPasswordChanged     JobKind = "mail:password_changed"     // user
	JobInvitation          JobKind = "mail:invitation"           // invitation
	JobNotification        JobKind = "mail:notification"         // notification
	JobDeliveryScheduled   JobKind = "mail:delivery_scheduled"   // delivery
	JobDeliveryRescheduled JobKind = "mail:delivery_rescheduled" // delivery
	JobDeliveryCancelled   JobKind = "mail:delivery_cancelled"   // delivery
	JobDeliveryReminder    JobKind = "mail:delivery_reminder"    // delivery
	JobAppleRevocation     JobKind = "apple:revocation"          // Apple token
	JobReminderSearch      JobKind = "schedule:reminders"        // none
	JobPatientPurge        JobKind = "cleanup:patients"          // none
	JobOrphanedFileRemoval JobKind = "cleanup:files"             // none
	JobExpiredRowRemoval   JobKind = "cleanup:expired_rows"      // none
)

// Job is a row of the job outbox. It exists until its handler has finished.
type Job struct {
	ID        uuid.UUID
	Kind      JobKind
	SubjectID uuid.UUID
	RunAt     time.Time
	RelayedAt *time.Time
}
