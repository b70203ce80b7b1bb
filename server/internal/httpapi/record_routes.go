package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/filetransfer"
	"trimline/server/internal/mutation"
)

// RecordServices holds what the handlers of synced records call.
type RecordServices struct {
	ReadAudit *audit.GroupRecorder
	Feed      *changefeed.Feed
	Mutations *mutation.Service
	Files     *filetransfer.Service
}

func (s *server) registerRecordRoutes(router fiber.Router) {
	router.Get("/sync", s.requireMember, compress.New(compress.Config{Level: compress.LevelBestSpeed}), s.pullChanges)
	router.Post("/sync", s.requireMember, s.pushMutations)
	router.Get("/events", s.requireMember, s.newEventStreamHandler())
	router.Get("/patients/:id", s.requireMember, s.newRecordHandler(changefeed.TypePatient))
	router.Get("/orders/:id", s.requireMember, s.newRecordHandler(changefeed.TypeOrder))
	router.Post("/scans", s.requireMember, s.newUploadHandler(filetransfer.Scans))
	router.Get("/scans/:id/file", s.requireMember, s.newDownloadHandler(filetransfer.Scans))
	router.Post("/attachments", s.requireMember, s.newUploadHandler(filetransfer.Attachments))
	router.Get("/attachments/:id/file", s.requireMember, s.newDownloadHandler(filetransfer.Attachments))
}
