package delivery

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/recordstore"
)

// RecordMessage adds a mail that was sent to the patient to the delivery's list. The delivery keeps its version.
func RecordMessage(
	ctx context.Context, db *gorm.DB, feed *changefeed.Feed, deliveryID uuid.UUID, message model.DeliveryMessage,
) error {
	var owner model.Record
	if err := db.WithContext(ctx).Table("deliveries").Select("clinic_id").Take(&owner, "id = ?", deliveryID).Error; err != nil {
		return fmt.Errorf("read clinic of delivery %s: %w", deliveryID, err)
	}
	return feed.Transact(ctx, []uuid.UUID{owner.ClinicID}, func(tx *changefeed.Transaction) error {
		store := recordstore.NewForServer(tx, owner.ClinicID, message.SentAt.Time)
		delivery, err := store.Deliveries.Get(deliveryID)
		if err != nil {
			return err
		}
		delivery.Messages = slices.Concat(delivery.Messages, []model.DeliveryMessage{message})
		store.Deliveries.Put(delivery)
		return store.Flush()
	})
}
