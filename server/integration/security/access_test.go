package security

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

// routeCase is the request and the expected outcomes of one OpenAPI operation.
type routeCase struct {
	expected expectations
	body     any
	// getTarget returns the {id} of a record of the scenario's practice. It is called for each caller.
	getTarget func(t *testing.T, s *scenario) uuid.UUID
	// send replaces the plain JSON request.
	send func(t *testing.T, s *scenario, device *recordtest.Device, targetID uuid.UUID) *apptest.Response
	// changesCallers gives the operation a scenario of its own.
	changesCallers bool
}

func listRouteCases() map[string]routeCase {
	const wrong = "wrong"
	email := api.EmailRequest{Email: "nobody"}
	role := api.RoleRequest{Role: api.RoleAdmin}
	ownAdminOnly := expectForAdmins(model.CodeNotFound).with(allowed, practiceAdmin)
	practiceOnly := expectForMembers(model.CodeNotFound).with(allowed, practiceAdmin, clinician)
	practiceAndLab := practiceOnly.with(allowed, labAdmin, technician)
	labs := []caller{labAdmin, technician, unassignedLab, withdrawnLab}
	uploadersOnly := practiceOnly.with(model.CodeForbidden, labs...)

	getPatient := func(_ *testing.T, s *scenario) uuid.UUID { return s.PatientID }
	getOrder := func(_ *testing.T, s *scenario) uuid.UUID { return s.orderID }
	getScan := func(_ *testing.T, s *scenario) uuid.UUID { return s.scanID }
	getAttachment := func(_ *testing.T, s *scenario) uuid.UUID { return s.attachmentID }
	addPendingMember := func(t *testing.T, s *scenario) uuid.UUID { return s.Practice.AddPendingMember(t).MemberID }
	addMember := func(t *testing.T, s *scenario) uuid.UUID { return s.AddMember(t, model.RoleClinician).MemberID }
	linkLab := func(t *testing.T, s *scenario) uuid.UUID {
		return s.Practice.LinkLab(t, s.devices[unassignedLab].Client)
	}

	// A route that takes a credential or an address gets a wrong one: its refusal shows that the caller was admitted.
	return map[string]routeCase{
		"getHealth":            {expected: expectForAnyone(allowed)},
		"getReadiness":         {expected: expectForAnyone(allowed)},
		"register":             {expected: expectForAnyone(model.CodeInvalidRequest), body: api.RegisterRequest{}},
		"login":                {expected: expectForAnyone(model.CodeInvalidRequest), body: api.LoginRequest{}},
		"refreshTokens":        {expected: expectForAnyone(model.CodeUnauthorized), body: api.RefreshTokenRequest{RefreshToken: wrong}},
		"logout":               {expected: expectForAnyone(allowed), body: api.RefreshTokenRequest{RefreshToken: wrong}},
		"createAppleNonce":     {expected: expectForAnyone(allowed)},
		"loginWithApple":       {expected: expectForAnyone(model.CodeInvalidRequest), body: api.AppleLoginRequest{}},
		"requestPasswordReset": {expected: expectForAnyone(model.CodeInvalidRequest), body: email},
		"confirmPasswordReset": {expected: expectForAnyone(model.CodeInvalidRequest), body: api.PasswordResetRequest{}},

		"getAccount":    {expected: expectForUsers(allowed)},
		"updateAccount": {expected: expectForUsers(allowed), body: api.AccountUpdateRequest{DisplayName: "Renamed"}},
		"listSessions":  {expected: expectForUsers(allowed)},
		"revokeSession": {expected: expectForUsers(model.CodeNotFound).with(allowed, practiceAdmin), getTarget: startAdminSession},
		"changePassword": {
			expected: expectForUsers(model.CodeInvalidCredentials),
			body:     api.PasswordChangeRequest{CurrentPassword: wrong, NewPassword: apptest.Password},
		},
		"deleteAccount":     {expected: expectForUsers(model.CodeInvalidCredentials), body: api.AccountDeletionRequest{Password: wrong}},
		"requestMembership": {expected: expectForUsers(model.CodeInvalidCode), body: api.MembershipRequest{InviteCode: wrong}},
		"endMembership": {
			expected:       expectForUsers(model.CodeLastAdmin).with(allowed, clinician, technician, pendingMember, removedMember, nonMember),
			changesCallers: true,
		},
		"createClinic": {
			expected:       expectForUsers(model.CodeStatusConflict).with(allowed, nonMember).with(model.CodeMembershipRemoved, removedMember),
			body:           api.ClinicCreationRequest{Name: "Clinic", Kind: api.ClinicKindLab, TimeZone: "UTC"},
			changesCallers: true,
		},

		"getClinic":         {expected: expectForMembers(allowed)},
		"getDiagnosisCodes": {expected: expectForMembers(allowed)},
		"linkLab": {
			expected: expectForMembers(model.CodeInvalidCode).with(model.CodeForbidden, labs...),
			body:     api.LabLinkRequest{LabCode: wrong},
		},
		"updateClinic":      {expected: expectForAdmins(allowed), body: api.ClinicUpdateRequest{Name: "Renamed", TimeZone: "UTC"}},
		"replaceInviteCode": {expected: expectForAdmins(allowed)},
		"inviteMember":      {expected: expectForAdmins(model.CodeInvalidRequest), body: email},
		"listMembers":       {expected: expectForAdmins(allowed)},
		"listAuditEvents":   {expected: expectForAdmins(allowed)},
		"approveMember":     {expected: ownAdminOnly, getTarget: addPendingMember, body: role},
		"changeRole":        {expected: ownAdminOnly, getTarget: addMember, body: role},
		"removeMember":      {expected: ownAdminOnly, getTarget: addMember},
		"unlinkLab":         {expected: ownAdminOnly, getTarget: linkLab},

		"pullChanges":        {expected: expectForMembers(allowed)},
		"pushMutations":      {expected: expectForMembers(allowed), body: []byte(`{"mutations": []}`)},
		"streamEvents":       {expected: expectForMembers(allowed), send: openEventStream},
		"getPatient":         {expected: practiceOnly, getTarget: getPatient},
		"getOrder":           {expected: practiceAndLab, getTarget: getOrder},
		"downloadScan":       {expected: practiceAndLab, getTarget: getScan},
		"downloadAttachment": {expected: practiceAndLab, getTarget: getAttachment},
		"uploadScan":         {expected: uploadersOnly, getTarget: getScan, send: uploadScan},
		"uploadAttachment":   {expected: uploadersOnly, getTarget: getAttachment, send: uploadAttachment},
	}
}

func startAdminSession(t *testing.T, s *scenario) uuid.UUID {
	t.Helper()
	var list api.SessionList
	s.Practice.SignIn(t).Send(t, http.MethodGet, "/me/sessions", nil).Decode(t, &list)
	return list.Sessions[slices.IndexFunc(list.Sessions, func(session api.SessionSummary) bool { return session.IsCurrent })].ID
}

// openEventStream does not read the body of an accepted stream, which has no end.
func openEventStream(t *testing.T, _ *scenario, device *recordtest.Device, _ uuid.UUID) *apptest.Response {
	t.Helper()
	response, err := http.DefaultClient.Do(device.NewRequest(t, http.MethodGet, "/events", nil))
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	if response.StatusCode == http.StatusOK {
		return &apptest.Response{StatusCode: http.StatusOK}
	}
	return device.Send(t, http.MethodGet, "/events", nil)
}

func uploadScan(t *testing.T, _ *scenario, device *recordtest.Device, scanID uuid.UUID) *apptest.Response {
	t.Helper()
	return device.Upload(t, "/scans", scanID, recordtest.NewMesh(recordtest.MeshVertexCount))
}

func uploadAttachment(t *testing.T, _ *scenario, device *recordtest.Device, attachmentID uuid.UUID) *apptest.Response {
	t.Helper()
	return device.Upload(t, "/attachments", attachmentID, recordtest.NewPDF())
}

func TestRouteAccessMatrix(t *testing.T) {
	t.Parallel()
	document, err := api.GetDocument(api.RootFileName)
	require.NoError(t, err)
	routeCases, sharedScenario := listRouteCases(), createScenario(t)
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				testCase, hasCase := routeCases[operation.OperationID]
				require.True(t, hasCase, "%s %s has no row in listRouteCases", method, path)
				s := sharedScenario
				if testCase.changesCallers {
					s = createScenario(t)
				}
				for _, name := range allCallers {
					t.Run(string(name), func(t *testing.T) { testCase.checkCaller(t, s, name, method, path) })
				}
			})
		}
	}
}

func (c routeCase) checkCaller(t *testing.T, s *scenario, name caller, method, path string) {
	t.Helper()
	sendRequest := func(targetID uuid.UUID) *apptest.Response {
		if c.send != nil {
			return c.send(t, s, s.devices[name], targetID)
		}
		return s.devices[name].Send(t, method, strings.Replace(path, "{id}", targetID.String(), 1), c.body)
	}
	var targetID uuid.UUID
	if c.getTarget != nil {
		targetID = c.getTarget(t, s)
	}

	response := sendRequest(targetID)

	require.Equal(t, c.expected[name], getOutcome(t, response), "body: %.500s", response.Body)
	if c.expected[name] == allowed && name != practiceAdmin && name != clinician {
		assert.NotRegexp(t, s.PatientID.String()+"|"+s.Practice.Email, string(response.Body), "the body holds the practice's data")
	}
	if c.expected[name] != allowed && c.getTarget != nil {
		unknownID := uuid.New()
		expectedBody := strings.ReplaceAll(string(sendRequest(unknownID).Body), unknownID.String(), targetID.String())
		assert.Equal(t, expectedBody, string(response.Body), "a foreign id must look like an unknown id")
	}
}
