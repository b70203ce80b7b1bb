package scan

import (
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"trimline/server/internal/model"
)

var vertexLinePattern = regexp.MustCompile(`(?m)^[ \t]*v[ \t]`)

func countVertices(data []byte, chunkSize int) int {
	checker := NewContentChecker(model.Scan{})
	for chunk := range slices.Chunk(data, chunkSize) {
		_, _ = checker.Write(chunk)
	}
	return checker.vertexCount
}

func TestOnlyVertexLinesAreCounted(t *testing.T) {
	mesh := "# v 0 0 0\r\nv 0 0 0\r\nvn 0 0 1\nvt 0 0\n\n  v\t1 0 0\nf 1 2 3\nv 0 1 0"

	assert.Equal(t, 3, countVertices([]byte(mesh), len(mesh)))
}

func FuzzVertexCountIsIndependentOfChunkSize(f *testing.F) {
	f.Add([]byte("v 0 0 0\nvn 0 0 1\n v 1 1 1\nv\n"), uint8(0))
	f.Add([]byte("\nv\tv \n\nv "), uint8(2))
	f.Fuzz(func(t *testing.T, data []byte, chunkSize uint8) {
		expected := len(vertexLinePattern.FindAll(data, -1))

		assert.Equal(t, expected, countVertices(data, int(chunkSize)+1))
	})
}
