package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/extractors"

	"trimline/server/internal/model"
)

type actorKey struct{}

var bearerToken = extractors.FromAuthHeader("Bearer")

// getActor returns the caller that a require middleware authenticated.
func getActor(c fiber.Ctx) model.Actor {
	return fiber.Locals[model.Actor](c, actorKey{})
}

// requireUser admits any signed-in user, with or without a membership.
func (s *server) requireUser(c fiber.Ctx) error {
	if _, err := s.authenticate(c); err != nil {
		return err
	}
	return c.Next()
}

// requireMember admits an active member.
func (s *server) requireMember(c fiber.Ctx) error {
	if _, err := s.authenticateMember(c); err != nil {
		return err
	}
	return c.Next()
}

// requireAdmin admits an active admin.
func (s *server) requireAdmin(c fiber.Ctx) error {
	actor, err := s.authenticateMember(c)
	if err != nil {
		return err
	}
	if actor.Role != model.RoleAdmin {
		return model.Errorf(model.CodeForbidden, "role is %s, expected admin", actor.Role)
	}
	return c.Next()
}

func (s *server) authenticate(c fiber.Ctx) (model.Actor, error) {
	token, err := bearerToken.Extract(c)
	if err != nil {
		return model.Actor{}, model.Errorf(model.CodeUnauthorized, "the Authorization header has no bearer token")
	}
	actor, err := s.Auth.Authenticate(c.Context(), token)
	if err != nil {
		return model.Actor{}, err
	}
	c.Locals(actorKey{}, actor)
	return actor, nil
}

func (s *server) authenticateMember(c fiber.Ctx) (model.Actor, error) {
	actor, err := s.authenticate(c)
	if err != nil {
		return model.Actor{}, err
	}
	return actor, actor.RequireActiveMember()
}
