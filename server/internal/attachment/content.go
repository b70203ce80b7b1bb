package attachment

import (
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

// headerByteCount is as much of a file as mimetype reads.
const headerByteCount = 4096

// ContentChecker compares the signature of a streamed file with its attachment's declared media type.
type ContentChecker struct {
	mime   payload.AttachmentInputMime
	header []byte
}

// NewContentChecker returns a checker for the file of attachment.
func NewContentChecker(attachment model.Attachment) *ContentChecker {
	return &ContentChecker{mime: attachment.Mime}
}

// Write keeps the file's first bytes.
func (checker *ContentChecker) Write(data []byte) (int, error) {
	checker.header = append(checker.header, data[:min(len(data), headerByteCount-len(checker.header))]...)
	return len(data), nil
}

// CheckContent requires a PDF to be a PDF, and a photo to be in one of the accepted image formats. The formats need
// not be equal, because a phone's picker can convert a photo and still report its original type.
func (checker *ContentChecker) CheckContent() error {
	for detected := mimetype.Detect(checker.header); detected != nil; detected = detected.Parent() {
		detectedMime := payload.AttachmentInputMime(detected.String())
		if detectedMime.Valid() && isImage(detectedMime) == isImage(checker.mime) {
			return nil
		}
	}
	return model.NewFieldError("mime", model.FieldInvalid)
}

func isImage(mime payload.AttachmentInputMime) bool {
	return strings.HasPrefix(string(mime), "image/")
}
