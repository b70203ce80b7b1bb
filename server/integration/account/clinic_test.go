package account

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
)

func createPractice(t *testing.T) *apptest.Client {
	t.Helper()
	return apptest.GetServer(t).CreateClinic(t, model.ClinicKindPractice)
}

func createLab(t *testing.T) *apptest.Client {
	t.Helper()
	return apptest.GetServer(t).CreateClinic(t, model.ClinicKindLab)
}

func sendClinicCreation(t *testing.T, user *apptest.Client, name, timeZone string) *apptest.Response {
	t.Helper()
	return user.Send(t, http.MethodPost, "/clinics", api.ClinicCreationRequest{Name: name, Kind: api.ClinicKindPractice, TimeZone: timeZone})
}

func renameClinic(t *testing.T, admin *apptest.Client, name string) {
	t.Helper()
	admin.Send(t, http.MethodPatch, "/clinic", api.ClinicUpdateRequest{Name: name, TimeZone: "UTC"}).RequireStatus(t, http.StatusOK)
}

func TestClinicCreatorIsActiveAdmin(t *testing.T) {
	t.Parallel()
	membership := createPractice(t).GetAccount(t).Membership

	assert.Equal(t, api.MemberStateActive, membership.State)
	assert.Equal(t, api.RoleAdmin, *membership.Role)
}

func TestOrderPrefixComesFromClinicName(t *testing.T) {
	t.Parallel()
	expectedPatterns := map[string]string{"Évergreen Bracing": "^EB$", "St. Mary’s Clinic": "^SM$", "Quill": "^QU$", "整形 42": "^[A-Z]{4}$"}
	for name, expectedPattern := range expectedPatterns {
		user := apptest.GetServer(t).RegisterUser(t)

		sendClinicCreation(t, user, name, "UTC").RequireStatus(t, http.StatusCreated)

		assert.Regexp(t, expectedPattern, user.GetClinic(t).OrderPrefix, name)
	}
}

func TestClinicsWithEqualNamesGetDistinctOrderPrefixes(t *testing.T) {
	t.Parallel()
	const clinicCount = 8
	prefixes := map[string]bool{}

	for range clinicCount {
		prefixes[createLab(t).GetClinic(t).OrderPrefix] = true
	}

	assert.Len(t, prefixes, clinicCount)
}

func TestClinicCreationRefusesUnknownTimeZone(t *testing.T) {
	t.Parallel()
	response := sendClinicCreation(t, apptest.GetServer(t).RegisterUser(t), "Northgate", "Mars/Olympus")

	body := response.RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidRequest)
	assert.Equal(t, map[string]string{"timeZone": model.FieldInvalid}, body.Fields)
}

func TestClinicCreationReturns409ForMember(t *testing.T) {
	t.Parallel()
	sendClinicCreation(t, createPractice(t), "Second clinic", "UTC").RequireError(t, http.StatusConflict, model.CodeStatusConflict)
}

func TestInviteCodeIsHiddenFromClinician(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	clinician := admin.AddMember(t, model.RoleClinician)

	assert.Nil(t, clinician.GetClinic(t).InviteCode)
	assert.NotContains(t, string(clinician.Send(t, http.MethodGet, "/sync", nil).Body), *admin.GetClinic(t).InviteCode)
}

func TestClinicUpdateClearsOptionalFieldsInFeed(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)

	renameClinic(t, admin, "Southgate")

	assert.Subset(t, pullRecord(t, admin, admin.ClinicID), map[string]any{"name": "Southgate", "address": "", "phone": ""})
}

func TestLabUpdateReachesLinkedPractice(t *testing.T) {
	t.Parallel()
	practice, lab := createPractice(t), createLab(t)
	linkID := practice.LinkLab(t, lab)

	renameClinic(t, lab, "Harbor Central")

	assert.Equal(t, "Harbor Central", pullRecord(t, practice, linkID)["labName"])
}

func TestUnlinkMarksLinkInFeed(t *testing.T) {
	t.Parallel()
	practice := createPractice(t)
	linkID := practice.LinkLab(t, createLab(t))

	practice.Send(t, http.MethodDelete, "/lab-links/"+linkID.String(), nil).RequireStatus(t, http.StatusNoContent)

	assert.NotNil(t, pullRecord(t, practice, linkID)["unlinkedAt"])
}

func TestLinkingUnlinkedLabRestoresSameLink(t *testing.T) {
	t.Parallel()
	practice, lab := createPractice(t), createLab(t)
	linkID := practice.LinkLab(t, lab)
	practice.Send(t, http.MethodDelete, "/lab-links/"+linkID.String(), nil).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, linkID, practice.LinkLab(t, lab))
	assert.Nil(t, pullRecord(t, practice, linkID)["unlinkedAt"])
}

func TestLabLinkReturns429AfterTooManyWrongCodes(t *testing.T) {
	t.Parallel()
	practice, request := createPractice(t), api.LabLinkRequest{LabCode: "000000"}
	for range practice.Server.Config.ThrottleSubjectLimit {
		practice.Send(t, http.MethodPost, "/lab-links", request).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidCode)
	}

	practice.Send(t, http.MethodPost, "/lab-links", request).RequireError(t, http.StatusTooManyRequests, model.CodeRateLimited)
}
