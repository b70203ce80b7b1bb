package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/internal/clinic"
)

func (s *server) getAccount(c fiber.Ctx) error {
	account, err := s.readAccount(c.Context(), getActor(c).SessionID)
	if err != nil {
		return err
	}
	return c.JSON(account)
}

func (s *server) updateAccount(c fiber.Ctx) error {
	request, err := decodeBody[api.AccountUpdateRequest](c)
	if err != nil {
		return err
	}
	update := clinic.ProfileUpdate{DisplayName: request.DisplayName, PushOptIn: request.PushOptIn}
	if err := s.Clinics.UpdateProfile(c.Context(), getActor(c), update); err != nil {
		return err
	}
	return s.getAccount(c)
}

func (s *server) changePassword(c fiber.Ctx) error {
	request, err := decodeBody[api.PasswordChangeRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Auth.ChangePassword(c.Context(), getActor(c), request.CurrentPassword, request.NewPassword, c.IP()))
}

func (s *server) deleteAccount(c fiber.Ctx) error {
	request, err := decodeBody[api.AccountDeletionRequest](c)
	if err != nil {
		return err
	}
	if err := s.Auth.ConfirmDeletion(c.Context(), getActor(c), request.Password, c.IP()); err != nil {
		return err
	}
	return sendNoContent(c, s.Clinics.DeleteAccount(c.Context(), getActor(c), request.CloseClinic, s.Auth.DeleteUser))
}

func (s *server) listSessions(c fiber.Ctx) error {
	actor := getActor(c)
	sessions, err := s.Auth.ListSessions(c.Context(), actor.UserID)
	if err != nil {
		return err
	}
	summaries := make([]api.SessionSummary, len(sessions))
	for index, session := range sessions {
		summaries[index] = api.SessionSummary{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  api.NewInstant(session.CreatedAt),
			LastUsedAt: api.NewInstant(session.LastUsedAt),
			IsCurrent:  session.ID == actor.SessionID,
		}
	}
	return c.JSON(api.SessionList{Sessions: summaries})
}

func (s *server) revokeSession(c fiber.Ctx) error {
	sessionID, err := parseID(c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Auth.RevokeSession(c.Context(), getActor(c).UserID, sessionID))
}

func (s *server) requestMembership(c fiber.Ctx) error {
	request, err := decodeBody[api.MembershipRequest](c)
	if err != nil {
		return err
	}
	if err := s.Clinics.RequestMembership(c.Context(), getActor(c), request.InviteCode, c.IP()); err != nil {
		return err
	}
	return s.getAccount(c)
}

func (s *server) endMembership(c fiber.Ctx) error {
	if err := s.Clinics.EndMembership(c.Context(), getActor(c)); err != nil {
		return err
	}
	return s.getAccount(c)
}

// readAccount reads the actor again, so that it shows a change that the current request made.
func (s *server) readAccount(ctx context.Context, sessionID uuid.UUID) (api.Account, error) {
	actor, err := s.Auth.GetActor(ctx, sessionID)
	if err != nil {
		return api.Account{}, err
	}
	user, err := s.Auth.GetUser(ctx, actor.UserID)
	if err != nil {
		return api.Account{}, err
	}
	account := api.Account{
		User: api.User{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, HasPassword: user.PasswordHash != nil},
	}
	if actor.MemberID == uuid.Nil {
		return account, nil
	}
	member, memberClinic, err := s.Clinics.GetMembership(ctx, actor)
	if err != nil {
		return api.Account{}, err
	}
	account.Membership = &api.Membership{
		ID:        member.ID,
		State:     api.MemberState(member.State),
		Role:      (*api.Role)(member.Role),
		PushOptIn: member.PushOptIn,
		Clinic:    api.ClinicSummary{ID: memberClinic.ID, Name: memberClinic.Name, Kind: api.ClinicKind(memberClinic.Kind)},
	}
	return account, nil
}
