package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
)

func (s *server) registerAccountRoutes(router fiber.Router) {
	router.Get("/healthz", s.getHealth)
	router.Get("/readyz", s.getReadiness)

	router.Post("/auth/register", s.register)
	router.Post("/auth/login", s.login)
	router.Post("/auth/refresh", s.refreshTokens)
	router.Post("/auth/logout", s.logout)
	router.Post("/auth/apple/nonce", s.createAppleNonce)
	router.Post("/auth/apple", s.loginWithApple)
	router.Post("/auth/password-reset", s.requestPasswordReset)
	router.Post("/auth/password-reset/confirm", s.confirmPasswordReset)

	router.Get("/me", s.requireUser, s.getAccount)
	router.Patch("/me", s.requireUser, s.updateAccount)
	router.Post("/me/password", s.requireUser, s.changePassword)
	router.Post("/me/deletion", s.requireUser, s.deleteAccount)
	router.Get("/me/sessions", s.requireUser, s.listSessions)
	router.Delete("/me/sessions/:id", s.requireUser, s.revokeSession)
	router.Post("/membership", s.requireUser, s.requestMembership)
	router.Delete("/membership", s.requireUser, s.endMembership)
	router.Post("/clinics", s.requireUser, s.createClinic)

	router.Get("/clinic", s.requireMember, s.getClinic)
	router.Post("/lab-links", s.requireMember, s.linkLab)
	router.Get("/diagnosis-codes", s.requireMember, compress.New(), s.getDiagnosisCodes)

	router.Patch("/clinic", s.requireAdmin, s.updateClinic)
	router.Post("/clinic/invite-code", s.requireAdmin, s.replaceInviteCode)
	router.Post("/clinic/invitations", s.requireAdmin, s.inviteMember)
	router.Get("/members", s.requireAdmin, s.listMembers)
	router.Post("/members/:id/approve", s.requireAdmin, s.approveMember)
	router.Patch("/members/:id", s.requireAdmin, s.changeRole)
	router.Delete("/members/:id", s.requireAdmin, s.removeMember)
	router.Delete("/lab-links/:id", s.requireAdmin, s.unlinkLab)
	router.Get("/audit-events", s.requireAdmin, s.listAuditEvents)
}
