package attachment

import (
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

func TestContentMustBeOfTheDeclaredKind(t *testing.T) {
	const pdf, jpeg = "%PDF-1.7\n", "\xff\xd8\xff\xe0\x00\x10JFIF\x00"
	testCases := map[string]struct {
		mime       payload.AttachmentInputMime
		content    string
		isAccepted bool
	}{
		"PDF":                   {"application/pdf", pdf + strings.Repeat("x", 2*headerByteCount), true},
		"JPEG":                  {"image/jpeg", jpeg, true},
		"JPEG declared as HEIC": {"image/heic", jpeg, true},
		"PDF declared as JPEG":  {"image/jpeg", pdf, false},
		"JPEG declared as PDF":  {"application/pdf", jpeg, false},
		"SVG declared as PNG":   {"image/png", `<svg xmlns="http://www.w3.org/2000/svg"/>`, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			checker := NewContentChecker(model.Attachment{Mime: testCase.mime})

			_, err := io.Copy(checker, iotest.OneByteReader(strings.NewReader(testCase.content)))

			require.NoError(t, err)
			assert.Equal(t, testCase.isAccepted, checker.CheckContent() == nil)
		})
	}
}
