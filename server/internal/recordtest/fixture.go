package recordtest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
)

// Fixture is a practice with a linked lab, a device, a patient and a complete left-side evaluation.
type Fixture struct {
	Server *apptest.Server
	// Practice and Lab are the devices of the two clinics' admins.
	Practice, Lab *Device

	CatalogItemID, PatientID, EvaluationID uuid.UUID
}

// NewFixture creates the clinics and records on server.
func NewFixture(t testing.TB, server *apptest.Server) *Fixture {
	t.Helper()
	f := &Fixture{Server: server, Practice: NewDevice(server.CreateClinic(t, model.ClinicKindPractice))}
	f.Lab = f.LinkNewLab(t)
	f.CatalogItemID = f.Practice.Create(t, "saveCatalogItem", NewCatalogItemInput())
	f.PatientID = f.Practice.Create(t, "savePatient", NewPatientInput())
	f.EvaluationID = f.Practice.Create(t, "saveEvaluation", f.NewEvaluationInput())
	return f
}

// LinkNewLab creates a lab, links the practice to it, and returns its admin's device.
func (f *Fixture) LinkNewLab(t testing.TB) *Device {
	t.Helper()
	lab := NewDevice(f.Server.CreateClinic(t, model.ClinicKindLab))
	f.Practice.LinkLab(t, lab.Client)
	return lab
}

// AddMember returns the device of a new member: a technician of the lab, or else a member of the practice.
func (f *Fixture) AddMember(t testing.TB, role model.Role) *Device {
	t.Helper()
	if role == model.RoleTechnician {
		return NewDevice(f.Lab.AddMember(t, role))
	}
	return NewDevice(f.Practice.AddMember(t, role))
}

// NewEvaluationInput returns the payload of the fixture's evaluation.
func (f *Fixture) NewEvaluationInput() Object {
	return Object{
		"patientId": f.PatientID, "status": "complete", "side": "left", "level": "ankleFoot", "weightKg": 27.5,
		"diagnoses":      []Object{{"code": "G80.1", "system": "ICD-10-CM", "label": "Spastic diplegic cerebral palsy"}},
		"catalogItemIds": []uuid.UUID{f.CatalogItemID},
		"measurements":   []Object{NewMeasurement("calfCircumference", "left", 310), NewMeasurement("footLength", "left", 205)},
	}
}

// NewOrderInput returns the payload of a draft that can be submitted to the fixture's lab.
func (f *Fixture) NewOrderInput() Object {
	return Object{
		"patientId": f.PatientID, "evaluationId": f.EvaluationID, "catalogItemId": f.CatalogItemID,
		"labClinicId": f.Lab.ClinicID, "side": "left", "options": Object{}, "scanIds": []uuid.UUID{},
	}
}

// CreateDraft saves NewOrderInput with overrides.
func (f *Fixture) CreateDraft(t testing.TB, overrides Object) uuid.UUID {
	t.Helper()
	return f.Practice.Create(t, "saveOrder", f.NewOrderInput().With(overrides))
}

// SubmitOrder saves and submits NewOrderInput with overrides.
func (f *Fixture) SubmitOrder(t testing.TB, overrides Object) uuid.UUID {
	t.Helper()
	orderID := f.CreateDraft(t, overrides)
	f.Practice.Apply(t, "submitOrder", orderID, nil)
	return orderID
}

// CreateReadyOrder returns an order that the lab has fabricated.
func (f *Fixture) CreateReadyOrder(t testing.TB) uuid.UUID {
	t.Helper()
	orderID := f.SubmitOrder(t, nil)
	f.Lab.Apply(t, "advanceOrder", orderID, nil)
	f.Lab.Apply(t, "advanceOrder", orderID, nil)
	return orderID
}

// CreateScheduledOrder returns an order whose delivery is in 24 hours.
func (f *Fixture) CreateScheduledOrder(t testing.TB) (orderID, deliveryID uuid.UUID) {
	t.Helper()
	orderID, deliveryID = f.CreateReadyOrder(t), uuid.New()
	input := NewDeliveryInput(time.Now().Add(24 * time.Hour)).With(Object{"deliveryId": deliveryID})
	f.Practice.Apply(t, "scheduleDelivery", orderID, input)
	return orderID, deliveryID
}

// CreateUploadedScan adds a scan with the file NewMesh(MeshVertexCount) to the fixture's evaluation.
func (f *Fixture) CreateUploadedScan(t testing.TB) uuid.UUID {
	t.Helper()
	mesh := NewMesh(MeshVertexCount)
	scanID := f.Practice.Create(t, "saveScan", NewScanInput(f.EvaluationID, mesh))
	f.Practice.Upload(t, "/scans", scanID, mesh).RequireStatus(t, http.StatusNoContent)
	return scanID
}

// CreateUploadedAttachment adds the file NewPDF to an order.
func (f *Fixture) CreateUploadedAttachment(t testing.TB, orderID uuid.UUID) uuid.UUID {
	t.Helper()
	attachmentID := f.Practice.Create(t, "addAttachment", NewAttachmentInput(orderID, NewPDF()))
	f.Practice.Upload(t, "/attachments", attachmentID, NewPDF()).RequireStatus(t, http.StatusNoContent)
	return attachmentID
}
