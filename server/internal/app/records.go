package app

import (
	"context"

	"github.com/google/uuid"

	"trimline/server/internal/changefeed"
	"trimline/server/internal/clinic"
	"trimline/server/internal/httpapi"
)

// recordComponents is what the subjects of synced records give to the rest of the server.
type recordComponents struct {
	Services            httpapi.RecordServices
	OnPracticeCreated   clinic.PracticeHook
	OnPracticeUpdated   clinic.PracticeHook
	PurgePatients       func(ctx context.Context) error
	RemoveOrphanedFiles func(ctx context.Context) error
}

func newRecordComponents(baseComponents) (recordComponents, error) {
	skipHook := func(*changefeed.Transaction, uuid.UUID) error { return nil }
	skipJob := func(context.Context) error { return nil }
	return recordComponents{
		OnPracticeCreated:   skipHook,
		OnPracticeUpdated:   skipHook,
		PurgePatients:       skipJob,
		RemoveOrphanedFiles: skipJob,
	}, nil
}
