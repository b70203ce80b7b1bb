package httpapi

import "github.com/gofiber/fiber/v3"

// RecordServices holds what the handlers of synced records call.
type RecordServices struct{}

func (s *server) registerRecordRoutes(fiber.Router) {}
