package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"trimline/server/api"
	"trimline/server/internal/model"
)

// GetStatusCode returns the HTTP status of an error code.
func GetStatusCode(code model.ErrorCode) int {
	switch code {
	case model.CodeUnauthorized, model.CodeInvalidCredentials:
		return fiber.StatusUnauthorized
	case model.CodeForbidden, model.CodeMembershipRequired, model.CodeMembershipRemoved:
		return fiber.StatusForbidden
	case model.CodeNotFound:
		return fiber.StatusNotFound
	case model.CodeVersionConflict, model.CodeStatusConflict, model.CodeEmailTaken,
		model.CodeLastAdmin, model.CodeClinicClosureRequired:
		return fiber.StatusConflict
	case model.CodeTooLarge:
		return fiber.StatusRequestEntityTooLarge
	case model.CodeRateLimited:
		return fiber.StatusTooManyRequests
	case model.CodeInternal:
		return fiber.StatusInternalServerError
	case model.CodeUnavailable:
		return fiber.StatusServiceUnavailable
	default:
		return fiber.StatusUnprocessableEntity
	}
}

func (s *server) writeError(c fiber.Ctx, err error) error {
	codedError := toCodedError(err)
	return c.Status(GetStatusCode(codedError.Code)).
		JSON(api.Error{Code: string(codedError.Code), Message: codedError.Message, Fields: codedError.Fields})
}

// toCodedError returns what the client may know about err. The text of an uncoded error stays on the server.
func toCodedError(err error) *model.Error {
	if codedError, ok := errors.AsType[*model.Error](err); ok {
		return codedError
	}
	if validationError, ok := errors.AsType[*api.ValidationError](err); ok {
		return &model.Error{Code: model.CodeInvalidRequest, Message: validationError.Error(), Fields: validationError.Fields}
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		switch fiberError.Code {
		case fiber.StatusNotFound, fiber.StatusMethodNotAllowed, fiber.StatusNotImplemented:
			return model.Errorf(model.CodeNotFound, "no route has this method and path")
		case fiber.StatusRequestEntityTooLarge, fiber.StatusRequestHeaderFieldsTooLarge:
			return model.Errorf(model.CodeTooLarge, "the request's header or body is too large")
		case fiber.StatusBadRequest:
			return model.Errorf(model.CodeInvalidRequest, "the request is not valid HTTP")
		}
	}
	return model.Errorf(model.CodeInternal, "the server failed; its log has the cause under this X-Request-ID")
}
