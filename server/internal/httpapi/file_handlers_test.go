package httpapi

import (
	"io"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/model"
)

func FuzzOpenUploadForm(f *testing.F) {
	const contentType = "multipart/form-data; boundary=b"
	idPart := "--b\r\nContent-Disposition: form-data; name=\"id\"\r\n\r\n" + uuid.Max.String() + "\r\n"
	filePart := "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nv 0 0 0"
	f.Add(contentType, idPart+filePart+"\r\n--b--\r\n")
	f.Add(contentType, idPart+filePart)
	f.Add(contentType, filePart+"\r\n"+idPart+"--b--\r\n")
	f.Add("application/json", "{}")
	f.Fuzz(func(t *testing.T, contentType, body string) {
		_, file, err := openUploadForm(contentType, strings.NewReader(body))
		if err == nil {
			_, err = io.Copy(io.Discard, file)
		}

		require.NotEqual(t, model.CodeInternal, model.GetErrorCode(err))
	})
}
