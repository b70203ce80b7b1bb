package apptest

import (
	"strings"
	"sync"
)

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// GetErrorLines returns the lines with level ERROR.
func (b *LogBuffer) GetErrorLines() string {
	var errorLines strings.Builder
	for line := range strings.Lines(b.String()) {
		if strings.Contains(line, `"level":"ERROR"`) {
			errorLines.WriteString(line)
		}
	}
	return errorLines.String()
}
