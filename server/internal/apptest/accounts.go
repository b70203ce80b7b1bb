package apptest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/internal/model"
)

// Password is the password of every user that RegisterUser creates.
const Password = "plaster-caliper-42"

// GenerateEmail returns an address that no other test uses.
func GenerateEmail() string {
	return uuid.NewString() + "@clinic.example"
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

// NewClient returns a client for session.
func (s *Server) NewClient(session api.Session) *Client {
	client := &Client{Server: s, AccessToken: session.AccessToken, RefreshToken: session.RefreshToken}
	client.setAccount(session.Account)
	return client
}

func (c *Client) setAccount(account api.Account) {
	c.UserID, c.Email = account.User.ID, account.User.Email
	if account.Membership != nil {
		c.MemberID, c.ClinicID = account.Membership.ID, account.Membership.Clinic.ID
	}
}

// RegisterUser returns a new user without a membership.
func (s *Server) RegisterUser(t testing.TB) *Client {
	t.Helper()
	var session api.Session
	request := api.RegisterRequest{Email: GenerateEmail(), Password: Password, DisplayName: "Dana Whitfield"}
	s.NewAnonymousClient().Send(t, http.MethodPost, "/auth/register", request).
		RequireStatus(t, http.StatusCreated).Decode(t, &session)
	return s.NewClient(session)
}

// CreateClinic returns the admin of a new clinic in the time zone America/New_York.
func (s *Server) CreateClinic(t testing.TB, kind model.ClinicKind) *Client {
	t.Helper()
	admin := s.RegisterUser(t)
	request := api.ClinicCreationRequest{
		Name:     "Northgate Orthotics",
		Kind:     api.ClinicKind(kind),
		TimeZone: "America/New_York",
		Address:  "12 Mill Street, Albany, NY",
		Phone:    "518-555-0100",
	}
	if kind == model.ClinicKindLab {
		request.Name = "Harbor Fabrication"
	}
	var account api.Account
	admin.Send(t, http.MethodPost, "/clinics", request).RequireStatus(t, http.StatusCreated).Decode(t, &account)
	admin.setAccount(account)
	return admin
}

// SignIn returns a client with a new session of the same user.
func (c *Client) SignIn(t testing.TB) *Client {
	t.Helper()
	var session api.Session
	c.Send(t, http.MethodPost, "/auth/login", api.LoginRequest{Email: c.Email, Password: Password}).
		RequireStatus(t, http.StatusOK).Decode(t, &session)
	return c.Server.NewClient(session)
}

// GetAccount returns the answer of GET /me.
func (c *Client) GetAccount(t testing.TB) api.Account {
	t.Helper()
	var account api.Account
	c.Send(t, http.MethodGet, "/me", nil).RequireStatus(t, http.StatusOK).Decode(t, &account)
	return account
}

// GetClinic returns the answer of GET /clinic.
func (c *Client) GetClinic(t testing.TB) api.ClinicDetails {
	t.Helper()
	var details api.ClinicDetails
	c.Send(t, http.MethodGet, "/clinic", nil).RequireStatus(t, http.StatusOK).Decode(t, &details)
	return details
}

// AddPendingMember returns a new user who has asked to join the clinic of the admin c.
func (c *Client) AddPendingMember(t testing.TB) *Client {
	t.Helper()
	member := c.Server.RegisterUser(t)
	var account api.Account
	member.Send(t, http.MethodPost, "/membership", api.MembershipRequest{InviteCode: *c.GetClinic(t).InviteCode}).
		RequireStatus(t, http.StatusOK).Decode(t, &account)
	member.setAccount(account)
	return member
}

// AddMember returns a new active member of the clinic of the admin c.
func (c *Client) AddMember(t testing.TB, role model.Role) *Client {
	t.Helper()
	member := c.AddPendingMember(t)
	c.Send(t, http.MethodPost, "/members/"+member.MemberID.String()+"/approve", api.RoleRequest{Role: api.Role(role)}).
		RequireStatus(t, http.StatusNoContent)
	return member
}

// RemoveMember removes member from the clinic of the admin c.
func (c *Client) RemoveMember(t testing.TB, member *Client) {
	t.Helper()
	c.Send(t, http.MethodDelete, "/members/"+member.MemberID.String(), nil).RequireStatus(t, http.StatusNoContent)
}

// LinkLab links the lab of labMember to the practice of c, and returns the link's id.
func (c *Client) LinkLab(t testing.TB, labMember *Client) uuid.UUID {
	t.Helper()
	var link struct{ ID uuid.UUID }
	c.Send(t, http.MethodPost, "/lab-links", api.LabLinkRequest{LabCode: *labMember.GetClinic(t).LabCode}).
		RequireStatus(t, http.StatusCreated).Decode(t, &link)
	return link.ID
}
