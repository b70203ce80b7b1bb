package app

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/internal/audit"
	"trimline/server/internal/catalog"
	"trimline/server/internal/clinic"
	"trimline/server/internal/delivery"
	"trimline/server/internal/filestore"
	"trimline/server/internal/filetransfer"
	"trimline/server/internal/httpapi"
	"trimline/server/internal/model"
	"trimline/server/internal/mutation"
	"trimline/server/internal/order"
	"trimline/server/internal/patient"
)

// recordComponents is what the subjects of synced records give to the rest of the server.
type recordComponents struct {
	Services              httpapi.RecordServices
	OnPracticeCreated     clinic.PracticeHook
	OnPracticeUpdated     clinic.PracticeHook
	PurgePatients         func(ctx context.Context) error
	RemoveOrphanedFiles   func(ctx context.Context) error
	RecordDeliveryMessage func(ctx context.Context, deliveryID uuid.UUID, kind string, sentAt time.Time) error
}

func newRecordComponents(base baseComponents) (recordComponents, error) {
	fileStore, err := filestore.New(base.Config.FileDirectory, base.Config.FileKeys)
	if err != nil {
		return recordComponents{}, err
	}
	mutations, err := mutation.NewService(base.DB, base.Feed, base.Now)
	if err != nil {
		return recordComponents{}, err
	}
	files := &filetransfer.Service{DB: base.DB, Feed: base.Feed, Files: fileStore, Now: base.Now}
	return recordComponents{
		Services: httpapi.RecordServices{
			ReadAudit: &audit.GroupRecorder{DB: base.DB}, Feed: base.Feed, Mutations: mutations, Files: files,
		},
		OnPracticeCreated: catalog.SeedStarterItems,
		OnPracticeUpdated: order.RepublishSharedOrders,
		PurgePatients: func(ctx context.Context) error {
			return errors.Join(patient.PurgeDeleted(ctx, base.DB, base.Feed, base.Now()), files.RemoveOrphanedFiles(ctx))
		},
		RemoveOrphanedFiles: files.RemoveOrphanedFiles,
		RecordDeliveryMessage: func(ctx context.Context, deliveryID uuid.UUID, kind string, sentAt time.Time) error {
			message := model.DeliveryMessage{Kind: kind, SentAt: api.NewInstant(sentAt)}
			return delivery.RecordMessage(ctx, base.DB, base.Feed, deliveryID, message)
		},
	}, nil
}
