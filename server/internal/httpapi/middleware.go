package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
)

const requestTimeout = 15 * time.Second

// observeRequest logs and measures a request by its route pattern. The URL is never logged,
// and the request id is never taken from the client, so neither can carry data into the log.
func (s *server) observeRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Set(fiber.HeaderXRequestID, requestID)

	handlerError := c.Next()
	if handlerError != nil {
		if err := s.writeError(c, handlerError); err != nil {
			return err
		}
	}

	status, route, duration := c.Response().StatusCode(), c.Route().Path, time.Since(startedAt)
	s.Metrics.RequestDuration.WithLabelValues(c.Method(), route, strconv.Itoa(status)).Observe(duration.Seconds())
	attributes := []any{
		"requestId", requestID, "method", c.Method(), "route", route, "status", status, "durationMs", duration.Milliseconds(),
	}
	if actor := getActor(c); actor.UserID != uuid.Nil {
		attributes = append(attributes, "userId", actor.UserID)
	}
	level := slog.LevelInfo
	if status >= fiber.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, "error", handlerError)
	} else if handlerError != nil {
		attributes = append(attributes, "code", toCodedError(handlerError).Code)
	}
	s.Logger.Log(c.Context(), level, "request", attributes...)
	return nil
}

func convertPanic(_ fiber.Ctx, value any) error {
	return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
}

// setRequestTimeout bounds the queries of a request, since Fiber's own context never ends.
func setRequestTimeout(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

func disableCaching(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}
