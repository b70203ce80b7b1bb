package httpapi

import (
	"fmt"

	"github.com/gofiber/fiber/v3"

	"trimline/server/internal/audit"
	"trimline/server/internal/changefeed"
	"trimline/server/internal/model"
	"trimline/server/internal/mutation"
	"trimline/server/internal/recordstore"
)

func (s *server) pullChanges(c fiber.Ctx) error {
	actor := getActor(c)
	page, err := s.Records.Feed.ReadPage(c.Context(), actor.ClinicID, c.Query("since"))
	if err != nil {
		return err
	}
	if page.ChangeCount > 0 {
		sequenceRange := fmt.Sprintf("%d-%d", page.AfterSequence+1, page.LastSequence)
		if err := s.auditRead(c, audit.Event{Action: audit.ActionPull, Detail: sequenceRange}); err != nil {
			return err
		}
	}
	if err := s.Clinics.RecordSync(c.Context(), actor); err != nil {
		return err
	}
	return c.Type("json").Send(page.Body)
}

func (s *server) pushMutations(c fiber.Ctx) error {
	body, err := readBody(c, mutation.MaxBatchByteCount)
	if err != nil {
		return err
	}
	response, err := s.Records.Mutations.ApplyBatch(c.Context(), getActor(c), body)
	if err != nil {
		return err
	}
	if response.Rejection != nil {
		c.Status(GetStatusCode(model.ErrorCode(response.Rejection.Code)))
	}
	return c.JSON(response)
}

// newRecordHandler serves a record from the caller's feed, so a lab gets its own copy and another clinic gets 404.
func (s *server) newRecordHandler(recordType changefeed.RecordType) fiber.Handler {
	return func(c fiber.Ctx) error {
		id, err := parseID(c)
		if err != nil {
			return err
		}
		record, err := s.Records.Feed.ReadRecord(c.Context(), getActor(c).ClinicID, recordType, id)
		if err != nil {
			return err
		}
		if record == nil {
			return recordstore.NewNotFoundError(recordType, id)
		}
		if err := s.auditRead(c, audit.Event{Action: audit.ActionRead, RecordType: string(recordType), RecordID: id}); err != nil {
			return err
		}
		return c.Type("json").Send(record)
	}
}

func (s *server) auditRead(c fiber.Ctx, event audit.Event) error {
	event.Actor, event.At = getActor(c), s.Now()
	return s.Records.ReadAudit.Record(event)
}
