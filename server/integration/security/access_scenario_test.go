package security

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/recordtest"
)

// caller is a column of the access matrix, in relation to one practice and its order.
type caller string

const (
	practiceAdmin caller = "practice admin"
	clinician     caller = "clinician"
	labAdmin      caller = "lab admin"
	technician    caller = "technician"
	otherPractice caller = "admin of another practice"
	unassignedLab caller = "admin of a linked lab without the order"
	withdrawnLab  caller = "admin of the lab after pull-back"
	pendingMember caller = "pending member"
	removedMember caller = "removed admin"
	nonMember     caller = "user without a membership"
	anonymous     caller = "no token"
)

var allCallers = []caller{
	practiceAdmin, clinician, labAdmin, technician, otherPractice, unassignedLab, withdrawnLab,
	pendingMember, removedMember, nonMember, anonymous,
}

// scenario has an order, with a scan and an attachment, that was pulled back from one lab and submitted to another.
type scenario struct {
	*recordtest.Fixture
	devices                       map[caller]*recordtest.Device
	orderID, scanID, attachmentID uuid.UUID
}

func createScenario(t *testing.T) *scenario {
	t.Helper()
	server := apptest.GetServer(t)
	f := recordtest.NewFixture(t, server)
	s := &scenario{Fixture: f, scanID: f.CreateUploadedScan(t), devices: map[caller]*recordtest.Device{
		practiceAdmin: f.Practice,
		clinician:     f.AddMember(t, model.RoleClinician),
		labAdmin:      f.Lab,
		technician:    f.AddMember(t, model.RoleTechnician),
		otherPractice: recordtest.NewDevice(server.CreateClinic(t, model.ClinicKindPractice)),
		unassignedLab: f.LinkNewLab(t),
		withdrawnLab:  f.LinkNewLab(t),
		pendingMember: recordtest.NewDevice(f.Practice.AddPendingMember(t)),
		removedMember: f.AddMember(t, model.RoleAdmin),
		nonMember:     recordtest.NewDevice(server.RegisterUser(t)),
		anonymous:     recordtest.NewDevice(server.NewAnonymousClient()),
	}}
	f.Practice.RemoveMember(t, s.devices[removedMember].Client)

	input := f.NewOrderInput().With(recordtest.Object{"scanIds": []uuid.UUID{s.scanID}})
	s.orderID = f.CreateDraft(t, input.With(recordtest.Object{"labClinicId": s.devices[withdrawnLab].ClinicID}))
	s.attachmentID = f.CreateUploadedAttachment(t, s.orderID)
	f.Practice.Apply(t, "submitOrder", s.orderID, nil)
	f.Practice.Apply(t, "withdrawOrder", s.orderID, nil)
	f.Practice.Apply(t, "saveOrder", s.orderID, input)
	f.Practice.Apply(t, "submitOrder", s.orderID, nil)
	return s
}

// outcome is "allowed" for a 2xx response, and otherwise the error's code.
type outcome = model.ErrorCode

const allowed outcome = "allowed"

func getOutcome(t *testing.T, response *apptest.Response) outcome {
	t.Helper()
	if response.StatusCode < http.StatusMultipleChoices {
		return allowed
	}
	var body api.Error
	response.Decode(t, &body)
	return outcome(body.Code)
}

// expectations is a row of the access matrix.
type expectations map[caller]outcome

// with returns a copy of e in which callers get result.
func (e expectations) with(result outcome, callers ...caller) expectations {
	changed := maps.Clone(e)
	for _, name := range callers {
		changed[name] = result
	}
	return changed
}

func expectForAnyone(result outcome) expectations {
	return expectations{}.with(result, allCallers...)
}

func expectForUsers(result outcome) expectations {
	return expectForAnyone(result).with(model.CodeUnauthorized, anonymous)
}

func expectForMembers(result outcome) expectations {
	return expectForUsers(result).
		with(model.CodeMembershipRequired, pendingMember, nonMember).
		with(model.CodeMembershipRemoved, removedMember)
}

func expectForAdmins(result outcome) expectations {
	return expectForMembers(result).with(model.CodeForbidden, clinician, technician)
}
