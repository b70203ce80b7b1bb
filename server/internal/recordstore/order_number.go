package recordstore

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"
)

type orderNumberCounter struct {
	ClinicID     uuid.UUID `gorm:"primaryKey"`
	Year         int       `gorm:"primaryKey;autoIncrement:false"`
	LastSequence int
}

// GetLocalTime returns the current time in the time zone of the actor's clinic.
func (store *Store) GetLocalTime() (time.Time, error) {
	clinic, err := store.GetClinic(store.Actor.ClinicID)
	if err != nil {
		return time.Time{}, err
	}
	location, err := time.LoadLocation(clinic.TimeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load time zone of clinic %s: %w", clinic.ID, err)
	}
	return store.Now.In(location), nil
}

// AllocateOrderNumber returns the practice's next order number, such as AB-2027-00042. The sequence restarts with each
// year in the practice's time zone. The practice's feed lock makes the number unique.
func (store *Store) AllocateOrderNumber() (string, error) {
	practice, err := store.GetClinic(store.Actor.ClinicID)
	if err != nil {
		return "", err
	}
	if store.orderCounter == nil {
		localTime, err := store.GetLocalTime()
		if err != nil {
			return "", err
		}
		counter := orderNumberCounter{ClinicID: practice.ID, Year: localTime.Year()}
		if err := store.Tx.DB.Find(&counter, "clinic_id = ? AND year = ?", counter.ClinicID, counter.Year).Error; err != nil {
			return "", fmt.Errorf("read order number counter of clinic %s: %w", practice.ID, err)
		}
		store.orderCounter = &counter
	}
	store.orderCounter.LastSequence++
	return fmt.Sprintf("%s-%d-%05d", practice.OrderPrefix, store.orderCounter.Year, store.orderCounter.LastSequence), nil
}

func (store *Store) flushOrderCounter() error {
	if store.orderCounter == nil {
		return nil
	}
	if err := store.Tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(store.orderCounter).Error; err != nil {
		return fmt.Errorf("write order number counter of clinic %s: %w", store.orderCounter.ClinicID, err)
	}
	return nil
}
