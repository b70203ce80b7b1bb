package httpapi

import (
	"io"
	"reflect"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/internal/model"
)

const maxAccountBodyByteCount = 16 << 10

// readBody reads the request's body, and returns a too_large error if it has more than maxByteCount bytes.
func readBody(c fiber.Ctx, maxByteCount int) ([]byte, error) {
	tooLargeError := model.Errorf(model.CodeTooLarge, "the body has more than %d bytes", maxByteCount)
	if c.Request().Header.ContentLength() > maxByteCount {
		return nil, tooLargeError
	}
	stream := c.Request().BodyStream()
	if stream == nil {
		return nil, nil
	}
	body, err := io.ReadAll(io.LimitReader(stream, int64(maxByteCount)+1))
	if err != nil {
		return nil, model.Errorf(model.CodeUnavailable, "the connection failed after %d bytes of the body", len(body))
	}
	if len(body) > maxByteCount {
		return nil, tooLargeError
	}
	return body, nil
}

// decodeBody returns the body as the generated type T, after validating it against the schema of the same name.
func decodeBody[T any](c fiber.Ctx) (T, error) {
	var request T
	body, err := readBody(c, maxAccountBodyByteCount)
	if err != nil {
		return request, err
	}
	err = api.Decode(api.RootFileName, reflect.TypeFor[T]().Name(), body, &request)
	return request, err
}

// parseID returns the :id parameter. A malformed id names no record, so it is a not_found error.
func parseID(c fiber.Ctx) (uuid.UUID, error) {
	id, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return uuid.Nil, model.Errorf(model.CodeNotFound, "id is not a UUID")
	}
	return id, nil
}

// sendNoContent answers 204, unless err is set.
func sendNoContent(c fiber.Ctx, err error) error {
	if err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
