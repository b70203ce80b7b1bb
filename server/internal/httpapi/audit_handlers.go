package httpapi

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/internal/audit"
	"trimline/server/internal/model"
)

const maxFilterIDCount = 100

var actionListPattern = regexp.MustCompile(`^[A-Za-z]+(,[A-Za-z]+)*$`)

func (s *server) listAuditEvents(c fiber.Ctx) error {
	filter, err := parseAuditFilter(c)
	if err != nil {
		return err
	}
	entries, hasMore, err := s.AuditLog.ListEntries(c.Context(), getActor(c).ClinicID, filter)
	if err != nil {
		return err
	}
	page := api.AuditEventList{Events: make([]api.AuditEvent, len(entries))}
	for index, entry := range entries {
		page.Events[index] = api.AuditEvent{
			ID:         strconv.FormatInt(entry.ID, 10),
			At:         api.NewInstant(entry.At),
			Action:     entry.Action,
			ActorName:  entry.ActorName,
			RecordType: entry.RecordType,
			RecordID:   entry.RecordID,
		}
	}
	if hasMore {
		page.NextCursor = &page.Events[len(entries)-1].ID
	}
	return c.JSON(page)
}

func parseAuditFilter(c fiber.Ctx) (filter audit.Filter, err error) {
	if filter.RecordIDs, err = parseQueryIDs(c, "recordId"); err != nil {
		return audit.Filter{}, err
	}
	if filter.MemberIDs, err = parseQueryIDs(c, "memberId"); err != nil {
		return audit.Filter{}, err
	}
	if actions := c.Query("action"); actions != "" {
		if !actionListPattern.MatchString(actions) {
			return audit.Filter{}, model.NewFieldError("action", model.FieldInvalid)
		}
		filter.Actions = strings.Split(actions, ",")
	}
	if filter.BeforeID, err = strconv.ParseInt(c.Query("before", "0"), 10, 64); err != nil {
		return audit.Filter{}, model.NewFieldError("before", model.FieldInvalid)
	}
	return filter, nil
}

// parseQueryIDs returns the comma-separated ids of the query parameter name.
func parseQueryIDs(c fiber.Ctx, name string) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	for text := range strings.FieldsFuncSeq(c.Query(name), func(character rune) bool { return character == ',' }) {
		id, err := uuid.Parse(text)
		if err != nil {
			return nil, model.NewFieldError(name, model.FieldInvalid)
		}
		ids = append(ids, id)
	}
	if len(ids) > maxFilterIDCount {
		return nil, model.NewFieldError(name, model.FieldTooLong)
	}
	return ids, nil
}
