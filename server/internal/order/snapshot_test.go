package order

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

func TestAgeCountsCompletedMonths(t *testing.T) {
	today := time.Date(2027, 1, 11, 23, 0, 0, 0, time.UTC)
	expectedMonthsByDOB := map[payload.Date]int{"2017-01-11": 120, "2017-01-12": 119, "2026-08-30": 4, "2027-02-01": 0}
	for dob, expectedMonths := range expectedMonthsByDOB {
		summary, err := summarizePatient(model.Patient{DOB: dob}, nil, today)

		require.NoError(t, err)
		assert.Equal(t, []int{expectedMonths / 12, expectedMonths}, []int{summary.AgeYears, summary.AgeMonths}, dob)
	}
}

func TestInitialsAreWholeUppercaseCharacters(t *testing.T) {
	summary, err := summarizePatient(model.Patient{FirstName: " émile", LastName: "de la Cruz", DOB: "1980-01-01"}, nil, time.Now())

	require.NoError(t, err)
	assert.Equal(t, "ÉD", summary.Initials)
}

func TestOneSidedOrderTakesItsSideOfAPerSideOption(t *testing.T) {
	definitions := []payload.OptionDefinition{{Key: "lift", Label: "Lift", Type: payload.OptionTypeNumber, Unit: "mm"}}
	values := payload.OptionValues{"lift": map[string]any{"left": 4.0, "right": 6.0}}

	actual, err := collectOptions(definitions, values, payload.SideRight)

	require.NoError(t, err)
	assert.Equal(t, []model.SnapshotOption{{Key: "lift", Label: "Lift", Text: "6 mm"}}, actual)
}
