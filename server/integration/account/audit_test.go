package account

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/audit"
	"trimline/server/internal/model"
)

func listAuditEvents(t *testing.T, admin *apptest.Client, query string) api.AuditEventList {
	t.Helper()
	var page api.AuditEventList
	admin.Send(t, http.MethodGet, "/audit-events?"+query, nil).RequireStatus(t, http.StatusOK).Decode(t, &page)
	return page
}

func listAuditActions(t *testing.T, admin *apptest.Client, query string) []string {
	t.Helper()
	var actions []string
	for _, event := range listAuditEvents(t, admin, query).Events {
		actions = append(actions, event.Action)
	}
	return actions
}

func TestAuditLogListsChangesToMemberNewestFirst(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	clinician := admin.AddMember(t, model.RoleClinician)
	admin.RemoveMember(t, clinician)

	actions := listAuditActions(t, admin, "recordId="+clinician.MemberID.String())

	assert.Equal(t, []string{audit.ActionRemoveMember, audit.ActionApproveMember, audit.ActionRequestMembership}, actions)
}

func TestAuditLogFiltersSignInsByMemberAndAction(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	clinician := admin.AddMember(t, model.RoleClinician)
	admin.SignIn(t)
	sendLogin(t, admin.Server, clinician.Email, otherPassword)
	clinician.SignIn(t)

	actions := listAuditActions(t, admin, "action=signIn,failSignIn&memberId="+clinician.MemberID.String())

	assert.Equal(t, []string{audit.ActionSignIn, audit.ActionFailSignIn}, actions)
}

func TestAuditLogFiltersBySeveralRecords(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)
	admin.AddPendingMember(t)
	linkID := admin.LinkLab(t, createLab(t))

	actions := listAuditActions(t, admin, "recordId="+admin.ClinicID.String()+","+linkID.String())

	assert.Equal(t, []string{audit.ActionLinkLab, audit.ActionCreateClinic}, actions)
}

func TestAuditLogOmitsEventsOfOtherClinics(t *testing.T) {
	t.Parallel()
	admin, otherAdmin := createPractice(t), createPractice(t)

	assert.Empty(t, listAuditActions(t, admin, "recordId="+otherAdmin.ClinicID.String()))
}

func TestAuditLogPagesWithoutGapsOrRepeats(t *testing.T) {
	t.Parallel()
	const eventCount = 60
	admin := createPractice(t)
	for range eventCount {
		admin.Send(t, http.MethodPost, "/clinic/invite-code", nil).RequireStatus(t, http.StatusOK)
	}

	firstPage := listAuditEvents(t, admin, "action=replaceInviteCode")
	secondPage := listAuditEvents(t, admin, "action=replaceInviteCode&before="+*firstPage.NextCursor)

	assert.Len(t, slices.Concat(firstPage.Events, secondPage.Events), eventCount)
	assert.NotContains(t, firstPage.Events, secondPage.Events[0])
	assert.Nil(t, secondPage.NextCursor)
}

func TestAuditLogRefusesMalformedFilter(t *testing.T) {
	t.Parallel()
	admin := createPractice(t)

	for _, query := range []string{"recordId=1", "memberId=x", "before=x", "action=%00"} {
		admin.Send(t, http.MethodGet, "/audit-events?"+query, nil).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidRequest)
	}
}

func TestAuditTableIsInsertOnly(t *testing.T) {
	t.Parallel()
	db := apptest.GetServer(t).DB

	for _, statement := range []string{"UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"} {
		assert.ErrorContains(t, db.Exec(statement).Error, "insert-only", statement)
	}
}
