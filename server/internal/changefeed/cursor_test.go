package changefeed

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCursorSurvivesEncoding(t *testing.T) {
	expected := cursor{ClinicID: uuid.New(), Epoch: uuid.New(), Sequence: 1 << 40, RemainingCount: 7}

	actual, isValid := parseCursor(encodeCursor(expected))

	require.True(t, isValid)
	assert.Equal(t, expected, actual)
}

func FuzzParseCursor(f *testing.F) {
	f.Add("")
	f.Add("not a cursor")
	f.Add(encodeCursor(cursor{Sequence: 42}))
	f.Add(encodeCursor(cursor{Sequence: -1}))
	f.Fuzz(func(t *testing.T, text string) {
		position, isValid := parseCursor(text)

		if !isValid {
			require.Zero(t, position)
			return
		}
		require.GreaterOrEqual(t, position.Sequence, int64(0))
		reparsed, _ := parseCursor(encodeCursor(position))
		require.Equal(t, position, reparsed)
	})
}
