package httpapi

import (
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"trimline/server/internal/filetransfer"
	"trimline/server/internal/model"
)

const maxIDFieldByteCount = 64

// newUploadHandler reads a multipart body as a stream: the field id, and then the field file.
func (s *server) newUploadHandler(kind filetransfer.Kind) fiber.Handler {
	return func(c fiber.Ctx) error {
		id, file, err := openUploadForm(c.Get(fiber.HeaderContentType), c.Request().BodyStream())
		if err != nil {
			return err
		}
		// The transfer may outlast the request's timeout. Upload bounds its own queries.
		ctx := context.WithoutCancel(c.Context())
		return sendNoContent(c, s.Records.Files.Upload(ctx, getActor(c), kind, id, file))
	}
}

func (s *server) newDownloadHandler(kind filetransfer.Kind) fiber.Handler {
	return func(c fiber.Ctx) error {
		id, err := parseID(c)
		if err != nil {
			return err
		}
		download, err := s.Records.Files.OpenDownload(c.Context(), getActor(c), kind, id)
		if err != nil {
			return err
		}
		c.Set(fiber.HeaderContentType, download.MimeType)
		c.Set(fiber.HeaderContentDisposition, "attachment")
		// Fiber closes the stream after the response.
		return c.SendStream(download.Content, int(download.ByteCount))
	}
}

func openUploadForm(contentType string, body io.Reader) (id uuid.UUID, file io.Reader, err error) {
	mediaType, parameters, err := mime.ParseMediaType(contentType)
	if err != nil || mediaType != fiber.MIMEMultipartForm || body == nil {
		return uuid.Nil, nil, model.Errorf(model.CodeInvalidRequest, "the body is not %s", fiber.MIMEMultipartForm)
	}
	form := multipart.NewReader(body, parameters["boundary"])
	idPart, err := form.NextRawPart()
	if err != nil || idPart.FormName() != "id" {
		return uuid.Nil, nil, model.NewFieldError("id", model.FieldRequired)
	}
	idText, err := io.ReadAll(io.LimitReader(idPart, maxIDFieldByteCount))
	if err == nil {
		id, err = uuid.ParseBytes(idText)
	}
	if err != nil {
		return uuid.Nil, nil, model.NewFieldError("id", model.FieldInvalid)
	}
	filePart, err := form.NextRawPart()
	if err != nil || filePart.FormName() != "file" {
		return uuid.Nil, nil, model.NewFieldError("file", model.FieldRequired)
	}
	return id, uploadReader{filePart}, nil
}

// uploadReader reports an interrupted body as retryable, so that it is not logged as a failure of the file store.
type uploadReader struct {
	part io.Reader
}

func (r uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, model.Errorf(model.CodeUnavailable, "the body ended before the end of the field file")
	}
	return byteCount, err
}
