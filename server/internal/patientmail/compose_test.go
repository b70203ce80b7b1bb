package patientmail

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

func encodeTestCalendar(t *testing.T, address string) string {
	t.Helper()
	delivery := model.Delivery{
		ScheduledAt:  api.NewInstant(time.Date(2027, time.March, 15, 13, 0, 0, 0, time.UTC)),
		LocationType: payload.LocationTypeHome,
		Address:      address,
	}
	visit, err := newAppointment(delivery, model.Clinic{Name: "Northgate", TimeZone: "America/New_York"})
	require.NoError(t, err)
	return visit.encodeCalendar(kindScheduled, time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC))
}

func TestCalendarUsesDaylightOffsetOfAppointmentDay(t *testing.T) {
	t.Parallel()
	calendar := encodeTestCalendar(t, "12 Elm Street")

	assert.Contains(t, calendar, "DTSTART;TZID=America/New_York:20270315T090000\r\n")
	assert.Contains(t, calendar, "TZOFFSETTO:-0400\r\n")
}

func TestCalendarKeepsAddressAsText(t *testing.T) {
	t.Parallel()
	calendar := encodeTestCalendar(t, "Unit 4, Elm; <b>\r\nEND:VEVENT")

	assert.Contains(t, calendar, `LOCATION:Unit 4\, Elm\; <b>\nEND:VEVENT`)
}
