package account

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
)

func sendMembershipRequest(t *testing.T, user *apptest.Client, inviteCode string) *apptest.Response {
	t.Helper()
	return user.Send(t, http.MethodPost, "/membership", api.MembershipRequest{InviteCode: inviteCode})
}

func sendRoleChange(t *testing.T, admin, member *apptest.Client, role api.Role) *apptest.Response {
	t.Helper()
	return admin.Send(t, http.MethodPatch, getMemberPath(member), api.RoleRequest{Role: role})
}

func listMembers(t *testing.T, admin *apptest.Client) []api.MemberSummary {
	t.Helper()
	var list api.MemberList
	admin.Send(t, http.MethodGet, "/members", nil).RequireStatus(t, http.StatusOK).Decode(t, &list)
	return list.Members
}

func TestInviteCodeInAnySpellingMakesPendingMember(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	code, user := strings.ToLower(*admin.GetClinic(t).InviteCode), admin.Server.RegisterUser(t)

	sendMembershipRequest(t, user, " "+code[:3]+"-"+code[3:]).RequireStatus(t, http.StatusOK)

	membership := user.GetAccount(t).Membership
	assert.Equal(t, api.MemberStatePending, membership.State)
	assert.Nil(t, membership.Role)
}

func TestMembershipRequestReturns429AfterTooManyWrongCodes(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	for range user.Server.Config.ThrottleSubjectLimit {
		sendMembershipRequest(t, user, "000000").RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidCode)
	}

	sendMembershipRequest(t, user, "000000").RequireError(t, http.StatusTooManyRequests, model.CodeRateLimited)
}

func TestReplacedInviteCodeIsRefused(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	oldCode := *admin.GetClinic(t).InviteCode

	admin.Send(t, http.MethodPost, "/clinic/invite-code", nil).RequireStatus(t, http.StatusOK)

	sendMembershipRequest(t, admin.Server.RegisterUser(t), oldCode).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidCode)
}

func TestInvitationMailHoldsClinicNameAndInviteCode(t *testing.T) {
	t.Parallel()
	admin, email := createPractice(t), apptest.GenerateEmail()

	admin.Send(t, http.MethodPost, "/clinic/invitations", api.EmailRequest{Email: email}).RequireStatus(t, http.StatusNoContent)

	message := admin.Server.WaitForMail(t, email, 1)
	assert.Equal(t, "Join Northgate Orthotics on Trimline", message.Subject)
	assert.Contains(t, message.Text, *admin.GetClinic(t).InviteCode)
}

func TestApprovalPublishesActiveMemberWithRole(t *testing.T) {
	t.Parallel()
	clinician := createPractice(t).AddMember(t, model.RoleClinician)

	assert.Subset(t, pullRecord(t, clinician, clinician.MemberID), map[string]any{"state": "active", "role": "clinician"})
}

func TestApprovalRefusesRoleOfOtherClinicKind(t *testing.T) {
	t.Parallel()
	for admin, role := range map[*apptest.Client]api.Role{createPractice(t): api.RoleTechnician, createLab(t): api.RoleClinician} {
		response := admin.Send(t, http.MethodPost, getMemberPath(admin.AddPendingMember(t))+"/approve", api.RoleRequest{Role: role})

		response.RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidRequest)
	}
}

func TestRoleChangeDoesNotApprovePendingMember(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)

	sendRoleChange(t, admin, admin.AddPendingMember(t), api.RoleAdmin).RequireError(t, http.StatusConflict, model.CodeStatusConflict)
}

func TestRoleChangeAppliesToExistingAccessToken(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	secondAdmin := admin.AddMember(t, model.RoleAdmin)

	sendRoleChange(t, admin, secondAdmin, api.RoleClinician).RequireStatus(t, http.StatusNoContent)

	secondAdmin.Send(t, http.MethodGet, "/members", nil).RequireError(t, http.StatusForbidden, model.CodeForbidden)
}

func TestLastAdminCannotBeDemotedRemovedOrLeave(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	admin.AddMember(t, model.RoleClinician)

	sendRoleChange(t, admin, admin, api.RoleClinician).RequireError(t, http.StatusConflict, model.CodeLastAdmin)
	admin.Send(t, http.MethodDelete, getMemberPath(admin), nil).RequireError(t, http.StatusConflict, model.CodeLastAdmin)
	admin.Send(t, http.MethodDelete, "/membership", nil).RequireError(t, http.StatusConflict, model.CodeLastAdmin)
}

func TestOneAdminRemainsWhenAllLeaveConcurrently(t *testing.T) {
	t.Parallel()
	admins := []*apptest.Client{createPractice(t)}
	for range 3 {
		admins = append(admins, admins[0].AddMember(t, model.RoleAdmin))
	}

	statusCodes := make([]int, len(admins))
	var group sync.WaitGroup
	for index, admin := range admins {
		group.Go(func() { statusCodes[index] = admin.Send(t, http.MethodDelete, "/membership", nil).StatusCode })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusOK, http.StatusOK, http.StatusConflict}, statusCodes)
}

func TestDeclinedApplicantHasNoMembershipAndLeavesTombstone(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	applicant := admin.AddPendingMember(t)

	admin.RemoveMember(t, applicant)

	assert.Nil(t, applicant.GetAccount(t).Membership)
	assert.Nil(t, pullRecord(t, admin, applicant.MemberID))
}

func TestWithdrawnRequestLeavesMemberList(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	applicant := admin.AddPendingMember(t)
	require.Len(t, listMembers(t, admin), 2)

	applicant.Send(t, http.MethodDelete, "/membership", nil).RequireStatus(t, http.StatusOK)

	assert.Len(t, listMembers(t, admin), 1)
}

func TestRemovedMemberSeesRemovalUntilAcknowledged(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	clinician := admin.AddMember(t, model.RoleClinician)
	admin.RemoveMember(t, clinician)
	require.Equal(t, api.MemberStateRemoved, clinician.GetAccount(t).Membership.State)

	clinician.Send(t, http.MethodDelete, "/membership", nil).RequireStatus(t, http.StatusOK)

	assert.Nil(t, clinician.GetAccount(t).Membership)
}

// createUserWhoChangedClinic returns two devices of a user who left a clinic and created another on the first device.
func createUserWhoChangedClinic(t *testing.T) (currentDevice, staleDevice *apptest.Client) {
	t.Helper()
	currentDevice = createPractice(t).AddMember(t, model.RoleClinician)
	staleDevice = currentDevice.SignIn(t)
	currentDevice.Send(t, http.MethodDelete, "/membership", nil).RequireStatus(t, http.StatusOK)
	sendClinicCreation(t, currentDevice, "Next clinic", "UTC").RequireStatus(t, http.StatusCreated)
	return currentDevice, staleDevice
}

func TestDeviceThatMissedClinicChangeCannotPushToNextClinic(t *testing.T) {
	t.Parallel()
	_, staleDevice := createUserWhoChangedClinic(t)

	response := staleDevice.Send(t, http.MethodPost, "/sync", []byte(`{"mutations": []}`))

	response.RequireError(t, http.StatusForbidden, model.CodeMembershipRemoved)
}

func TestLateAcknowledgementKeepsNextMembership(t *testing.T) {
	t.Parallel()
	currentDevice, staleDevice := createUserWhoChangedClinic(t)

	staleDevice.Send(t, http.MethodDelete, "/membership", nil).RequireStatus(t, http.StatusOK)

	assert.Equal(t, "Next clinic", currentDevice.GetClinic(t).Name)
	assert.Equal(t, "Next clinic", staleDevice.GetClinic(t).Name)
}

func TestMemberListShowsLastSyncTime(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	require.Nil(t, listMembers(t, admin)[0].LastSyncAt)

	admin.Send(t, http.MethodGet, "/sync", nil).RequireStatus(t, http.StatusOK)

	assert.WithinDuration(t, time.Now(), listMembers(t, admin)[0].LastSyncAt.Time, time.Minute)
}

func TestRenameChangesUserAndMemberRecord(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)

	admin.Send(t, http.MethodPatch, "/me", api.AccountUpdateRequest{DisplayName: " Dana  Muñoz "}).RequireStatus(t, http.StatusOK)

	assert.Equal(t, "Dana Muñoz", admin.GetAccount(t).User.DisplayName)
	assert.Equal(t, "Dana Muñoz", pullRecord(t, admin, admin.MemberID)["displayName"])
}
