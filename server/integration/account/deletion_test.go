package account

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
)

func sendDeletion(t *testing.T, user *apptest.Client, closeClinic bool) *apptest.Response {
	t.Helper()
	return user.Send(t, http.MethodPost, "/me/deletion", api.AccountDeletionRequest{Password: apptest.Password, CloseClinic: closeClinic})
}

func TestDeletionEndsSessionsAndFreesEmail(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	sendDeletion(t, user, false).RequireStatus(t, http.StatusNoContent)

	requireSignedOut(t, user)
	sendRegister(t, user.Server, user.Email, otherPassword).RequireStatus(t, http.StatusCreated)
}

func TestDeletionRequiresPassword(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	response := user.Send(t, http.MethodPost, "/me/deletion", api.AccountDeletionRequest{Password: otherPassword})

	response.RequireError(t, http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func TestDeletionKeepsMemberNameForClinicRecords(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	clinician := admin.AddMember(t, model.RoleClinician)

	sendDeletion(t, clinician, false).RequireStatus(t, http.StatusNoContent)

	record := pullRecord(t, admin, clinician.MemberID)
	assert.Equal(t, "removed", record["state"])
	assert.Equal(t, "Dana Whitfield", record["displayName"])
}

func TestDeletionOfLastAdminRequiresHandover(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	clinician := admin.AddMember(t, model.RoleClinician)

	sendDeletion(t, admin, true).RequireError(t, http.StatusConflict, model.CodeLastAdmin)

	sendRoleChange(t, admin, clinician, api.RoleAdmin).RequireStatus(t, http.StatusNoContent)
	sendDeletion(t, admin, false).RequireStatus(t, http.StatusNoContent)
}

func TestDeletionOfOnlyMemberRequiresClosure(t *testing.T) {
	t.Parallel()
	sendDeletion(t, createPractice(t), false).RequireError(t, http.StatusConflict, model.CodeClinicClosureRequired)
}

func TestClosedClinicDeclinesRequestsAndRefusesItsInviteCode(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	inviteCode, applicant := *admin.GetClinic(t).InviteCode, admin.AddPendingMember(t)

	sendDeletion(t, admin, true).RequireStatus(t, http.StatusNoContent)

	assert.Nil(t, applicant.GetAccount(t).Membership)
	sendMembershipRequest(t, applicant, inviteCode).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidCode)
}

func TestClosedLabIsUnlinkedFromPractices(t *testing.T) {
	t.Parallel()
	practice, lab := createPractice(t), createLab(t)
	linkID := practice.LinkLab(t, lab)

	sendDeletion(t, lab, true).RequireStatus(t, http.StatusNoContent)

	assert.NotNil(t, pullRecord(t, practice, linkID)["unlinkedAt"])
}
