package httpapi

import (
	"regexp"

	"github.com/gofiber/fiber/v3"
)

// versionPattern finds a version in an ETag, whether it is weak or strong.
var versionPattern = regexp.MustCompile(`[0-9a-f]{16}`)

func (s *server) getDiagnosisCodes(c fiber.Ctx) error {
	knownVersion := versionPattern.FindString(c.Get(fiber.HeaderIfNoneMatch))
	codeSet, err := s.Terminology.GetCodeSet(c.Context(), knownVersion)
	if err != nil {
		return err
	}
	if codeSet.Version == "" {
		return c.SendStatus(fiber.StatusNoContent)
	}
	c.Set(fiber.HeaderETag, `W/"`+codeSet.Version+`"`)
	if codeSet.Version == knownVersion {
		return c.SendStatus(fiber.StatusNotModified)
	}
	return c.Type("json").Send(codeSet.Body)
}
