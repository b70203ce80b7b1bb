// Package terminology imports the CDC's ICD-10-CM release and stores it for phones to download.
package terminology

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"path"
	"regexp"
	"strings"
	"unicode/utf8"
)

const (
	maxTextByteCount = 64 << 20
	categoryLength   = 3
)

var (
	// A release has a codes file, with the billable codes, and an order file, which adds the category headers.
	releaseFilePattern = regexp.MustCompile(`(?i)^icd10cm[-_](codes|order)[-_](\w+[-_])?\d{4}\.txt$`)
	// Columns: code, label.
	codesLinePattern = regexp.MustCompile(`^([A-Z][0-9A-Z]{2,6}) +(\S.*)$`)
	// Columns: order number, code, billable flag, short label of 60 characters, label.
	orderLinePattern = regexp.MustCompile(`^\d{5} ([A-Z][0-9A-Z]{2,6}) +([01]) .{60} (\S.*)$`)
)

// Code is a billable diagnosis code, written with its dot.
type Code struct {
	Code  string
	Label string
}

// ParseRelease returns the billable codes of a CDC release: its zip archive, its codes file or its order file.
func ParseRelease(content []byte) ([]Code, error) {
	if bytes.HasPrefix(content, []byte("PK\x03\x04")) {
		text, err := extractReleaseFile(content)
		if err != nil {
			return nil, err
		}
		content = text
	}
	return parseLines(strings.TrimPrefix(string(content), "\ufeff"))
}

func extractReleaseFile(content []byte) ([]byte, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, fmt.Errorf("open zip archive: %w", err)
	}
	for _, file := range archive.File {
		name := path.Base(file.Name)
		if !releaseFilePattern.MatchString(name) || strings.Contains(strings.ToLower(name), "addenda") {
			continue
		}
		if file.UncompressedSize64 > maxTextByteCount {
			return nil, fmt.Errorf("%s has %d bytes, expected at most %d", name, file.UncompressedSize64, maxTextByteCount)
		}
		return readArchiveFile(file)
	}
	return nil, errors.New("zip archive has no icd10cm-codes-YEAR.txt or icd10cm-order-YEAR.txt")
}

func readArchiveFile(file *zip.File) ([]byte, error) {
	reader, err := file.Open()
	if err != nil {
		return nil, fmt.Errorf("open %s: %w", file.Name, err)
	}
	defer reader.Close()
	text, err := io.ReadAll(reader)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", file.Name, err)
	}
	return text, nil
}

// parseLines refuses the whole file for one bad line, so that a wrong file cannot replace the current codes.
func parseLines(text string) ([]Code, error) {
	var codes []Code
	lineNumbers := map[string]int{}
	for index, line := range strings.Split(text, "\n") {
		line = strings.TrimSpace(line)
		if line == "" {
			continue
		}
		code, isBillable, ok := parseLine(line)
		if !ok {
			return nil, fmt.Errorf("line %d is not an ICD-10-CM code followed by its label", index+1)
		}
		if firstLineNumber, isRepeated := lineNumbers[code.Code]; isRepeated {
			return nil, fmt.Errorf("line %d repeats code %s of line %d", index+1, code.Code, firstLineNumber)
		}
		lineNumbers[code.Code] = index + 1
		if isBillable {
			codes = append(codes, code)
		}
	}
	if len(codes) == 0 {
		return nil, errors.New("file has no billable codes")
	}
	return codes, nil
}

func parseLine(line string) (code Code, isBillable, ok bool) {
	if !utf8.ValidString(line) {
		return Code{}, false, false
	}
	if columns := orderLinePattern.FindStringSubmatch(line); columns != nil {
		return Code{Code: insertDot(columns[1]), Label: columns[3]}, columns[2] == "1", true
	}
	if columns := codesLinePattern.FindStringSubmatch(line); columns != nil {
		return Code{Code: insertDot(columns[1]), Label: columns[2]}, true, true
	}
	return Code{}, false, false
}

func insertDot(code string) string {
	if len(code) == categoryLength {
		return code
	}
	return code[:categoryLength] + "." + code[categoryLength:]
}
