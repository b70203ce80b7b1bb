package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v3"

	"trimline/server/api"
	"trimline/server/internal/model"
)

const readinessTimeout = 2 * time.Second

func (s *server) getHealth(c fiber.Ctx) error {
	return c.JSON(api.Health{Status: "ok"})
}

// getReadiness ignores Redis and SMTP, because the API works without them.
func (s *server) getReadiness(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), readinessTimeout)
	defer cancel()
	if s.CheckDatabase(ctx) != nil {
		return model.Errorf(model.CodeUnavailable, "PostgreSQL does not answer")
	}
	return s.getHealth(c)
}
