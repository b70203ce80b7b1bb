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
	if filter.RecordID, err = parseQueryID(c, "recordId"); err != nil {
		return audit.Filter{}, err
	}
	if filter.MemberID, err = parseQueryID(c, "memberId"); err != nil {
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

// parseQueryID returns the query parameter name, or uuid.Nil if it is absent.
func parseQueryID(c fiber.Ctx, name string) (uuid.UUID, error) {
	id, err := uuid.Parse(c.Query(name, uuid.Nil.String()))
	if err != nil {
		return uuid.Nil, model.NewFieldError(name, model.FieldInvalid)
	}
	return id, nil
}
