package terminology

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const codesText = "I10     Essential (primary) hypertension\r\nZ89511  Acquired absence of right leg below knee\r\n"

var expectedCodes = []Code{
	{Code: "I10", Label: "Essential (primary) hypertension"},
	{Code: "Z89.511", Label: "Acquired absence of right leg below knee"},
}

func createArchive(t testing.TB, namesAndTexts ...string) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for pair := range slices.Chunk(namesAndTexts, 2) {
		file, err := archive.Create(pair[0])
		require.NoError(t, err)
		_, err = io.WriteString(file, pair[1])
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func formatOrderLine(code string, billableFlag int, label string) string {
	return fmt.Sprintf("00001 %-7s %d %-60s %s\n", code, billableFlag, "Short label", label)
}

func TestParseReleaseReadsEachFormat(t *testing.T) {
	t.Parallel()
	orderText := formatOrderLine("I10", 1, expectedCodes[0].Label) +
		formatOrderLine("Z8951", 0, "Category header") +
		formatOrderLine("Z89511", 1, expectedCodes[1].Label)
	contents := map[string][]byte{
		"codes file":                        []byte(codesText),
		"codes file with a byte-order mark": []byte("\ufeff" + codesText),
		"order file":                        []byte(orderText),
		"archive with addenda":              createArchive(t, "a/icd10cm-codes-addenda-2027.txt", "Add: X", "a/icd10cm-codes-2027.txt", codesText),
		"archive with underscores":          createArchive(t, "icd10cm_codes_2024.txt", codesText),
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			codes, err := ParseRelease(content)

			require.NoError(t, err)
			assert.Equal(t, expectedCodes, codes)
		})
	}
}

func TestParseReleaseNamesCauseOfRefusal(t *testing.T) {
	t.Parallel()
	contents := map[string][]byte{
		"no billable codes":       nil,
		"line 3 is not":           []byte(codesText + "Add: Z89.9 Unspecified"),
		"line 1 is not":           []byte("A000 Invalid UTF-8 \xff"),
		"line 3 repeats code I10": []byte(codesText + codesText),
		"archive has no":          createArchive(t, "readme.txt", codesText),
		"open zip archive":        createArchive(t, "icd10cm-codes-2027.txt", codesText)[:40],
	}
	for expectedMessage, content := range contents {
		_, err := ParseRelease(content)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func FuzzParseRelease(f *testing.F) {
	f.Add([]byte(codesText))
	f.Add([]byte(formatOrderLine("Z89511", 1, "Label")))
	f.Add(createArchive(f, "icd10cm-codes-2027.txt", codesText))
	codePattern := regexp.MustCompile(`^[A-Z][0-9A-Z]{2}(\.[0-9A-Z]{1,4})?$`)
	f.Fuzz(func(t *testing.T, content []byte) {
		codes, err := ParseRelease(content)

		require.Equal(t, err != nil, len(codes) == 0)
		for _, code := range codes {
			require.Regexp(t, codePattern, code.Code)
			require.NotEmpty(t, code.Label)
		}
	})
}
