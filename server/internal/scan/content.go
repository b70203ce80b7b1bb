package scan

import (
	"bytes"

	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

// GetMimeType returns the media type of a scan's file.
func GetMimeType(scan model.Scan) string {
	if scan.Format == payload.ScanFormatUsdz {
		return "model/vnd.usdz+zip"
	}
	return "model/obj"
}

// ContentChecker compares a streamed mesh file with its scan record, in constant memory.
type ContentChecker struct {
	scan        model.Scan
	vertexCount int
	state       lineState
}

// lineState is how much of an OBJ line's keyword has been read.
type lineState int

const (
	atLineStart lineState = iota
	afterLetterV
	afterKeyword
)

// NewContentChecker returns a checker for the file of scan.
func NewContentChecker(scan model.Scan) *ContentChecker {
	return &ContentChecker{scan: scan}
}

// Write counts the OBJ lines whose keyword is "v". A line may be split between calls.
func (checker *ContentChecker) Write(data []byte) (int, error) {
	for rest := data; len(rest) > 0; rest = rest[1:] {
		if checker.state == afterKeyword {
			lineEnd := bytes.IndexByte(rest, '\n')
			if lineEnd < 0 {
				break
			}
			rest = rest[lineEnd:]
		}
		checker.readByte(rest[0])
	}
	return len(data), nil
}

func (checker *ContentChecker) readByte(character byte) {
	isBlank := character == ' ' || character == '\t'
	switch {
	case character == '\n', isBlank && checker.state == atLineStart:
		checker.state = atLineStart
	case character == 'v' && checker.state == atLineStart:
		checker.state = afterLetterV
	case isBlank && checker.state == afterLetterV:
		checker.vertexCount++
		checker.state = afterKeyword
	default:
		checker.state = afterKeyword
	}
}

// CheckContent requires an OBJ file to have the declared vertex count. A usdz file is not parsed.
func (checker *ContentChecker) CheckContent() error {
	if checker.scan.Format == payload.ScanFormatObj && checker.vertexCount != checker.scan.VertexCount {
		return model.NewFieldError("vertexCount", model.FieldInvalid)
	}
	return nil
}
