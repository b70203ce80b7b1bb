package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"trimline/server/api"
	"trimline/server/internal/clinic"
	"trimline/server/internal/model"
)

func (s *server) createClinic(c fiber.Ctx) error {
	request, err := decodeBody[api.ClinicCreationRequest](c)
	if err != nil {
		return err
	}
	details := clinic.Details{Name: request.Name, TimeZone: request.TimeZone, Address: request.Address, Phone: request.Phone}
	if err := s.Clinics.CreateClinic(c.Context(), getActor(c), model.ClinicKind(request.Kind), details); err != nil {
		return err
	}
	return s.getAccount(c.Status(fiber.StatusCreated))
}

func (s *server) getClinic(c fiber.Ctx) error {
	actor := getActor(c)
	ownClinic, err := s.Clinics.GetClinic(c.Context(), actor.ClinicID)
	if err != nil {
		return err
	}
	details := api.ClinicDetails{
		ID:          ownClinic.ID,
		Name:        ownClinic.Name,
		Kind:        api.ClinicKind(ownClinic.Kind),
		OrderPrefix: ownClinic.OrderPrefix,
		TimeZone:    ownClinic.TimeZone,
		Address:     ownClinic.Address,
		Phone:       ownClinic.Phone,
		LabCode:     ownClinic.LabCode,
	}
	if actor.Role == model.RoleAdmin {
		details.InviteCode = &ownClinic.InviteCode
	}
	return c.JSON(details)
}

func (s *server) updateClinic(c fiber.Ctx) error {
	request, err := decodeBody[api.ClinicUpdateRequest](c)
	if err != nil {
		return err
	}
	details := clinic.Details{Name: request.Name, TimeZone: request.TimeZone, Address: request.Address, Phone: request.Phone}
	if err := s.Clinics.UpdateClinic(c.Context(), getActor(c), details); err != nil {
		return err
	}
	return s.getClinic(c)
}

func (s *server) replaceInviteCode(c fiber.Ctx) error {
	if err := s.Clinics.ReplaceInviteCode(c.Context(), getActor(c)); err != nil {
		return err
	}
	return s.getClinic(c)
}

func (s *server) inviteMember(c fiber.Ctx) error {
	request, err := decodeBody[api.EmailRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Clinics.InviteMember(c.Context(), getActor(c), request.Email, c.IP()))
}

func (s *server) listMembers(c fiber.Ctx) error {
	members, err := s.Clinics.ListMembers(c.Context(), getActor(c).ClinicID)
	if err != nil {
		return err
	}
	summaries := make([]api.MemberSummary, len(members))
	for index, member := range members {
		summaries[index] = api.MemberSummary{
			ID:          member.ID,
			DisplayName: member.DisplayName,
			Email:       member.Email,
			Role:        (*api.Role)(member.Role),
			State:       api.MemberState(member.State),
			LastSyncAt:  api.NewOptionalInstant(member.LastSyncAt),
			CreatedAt:   api.NewInstant(member.CreatedAt),
		}
	}
	return c.JSON(api.MemberList{Members: summaries})
}

func (s *server) approveMember(c fiber.Ctx) error {
	memberID, err := parseID(c)
	if err != nil {
		return err
	}
	request, err := decodeBody[api.RoleRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Clinics.ApproveMember(c.Context(), getActor(c), memberID, model.Role(request.Role)))
}

func (s *server) changeRole(c fiber.Ctx) error {
	memberID, err := parseID(c)
	if err != nil {
		return err
	}
	request, err := decodeBody[api.RoleRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Clinics.ChangeRole(c.Context(), getActor(c), memberID, model.Role(request.Role)))
}

func (s *server) removeMember(c fiber.Ctx) error {
	memberID, err := parseID(c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Clinics.RemoveMember(c.Context(), getActor(c), memberID))
}

func (s *server) linkLab(c fiber.Ctx) error {
	request, err := decodeBody[api.LabLinkRequest](c)
	if err != nil {
		return err
	}
	link, err := s.Clinics.LinkLab(c.Context(), getActor(c), request.LabCode, c.IP())
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(link)
}

func (s *server) unlinkLab(c fiber.Ctx) error {
	linkID, err := parseID(c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Clinics.UnlinkLab(c.Context(), getActor(c), linkID))
}
