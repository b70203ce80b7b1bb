package recordtest

import (
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// MeshVertexCount is the vertex count of NewMesh, and the smallest that a scan may have.
const MeshVertexCount = 5000

// NewPatientInput returns a valid savePatient payload.
func NewPatientInput() Object {
	return Object{"firstName": "Maria", "lastName": "Alvarez", "dob": "2017-11-01", "sex": "f", "materialAllergies": "Latex"}
}

// NewCatalogItemInput returns a device with the required measurements calfCircumference and footLength, the optional
// measurement archHeight, and the options material, alignment (per side) and hasPads.
func NewCatalogItemInput() Object {
	newDefinition := func(key, label, kind string) Object {
		return Object{"key": key, "label": label, "kind": kind, "minMm": 5, "maxMm": 650}
	}
	return Object{
		"category": "orthosis", "name": "Test AFO", "bodyRegion": "lowerLeg", "leadTimeDays": 7, "billingCodes": []Object{},
		"measurementTemplate": []Object{
			newDefinition("calfCircumference", "Calf", "circumference"), newDefinition("footLength", "Foot length", "length"),
		},
		"optionalMeasurements": []Object{newDefinition("archHeight", "Arch height", "length")},
		"options": []Object{
			{
				"key": "material", "label": "Material", "type": "choice", "defaultValue": "copolymer",
				"choices": []Object{{"value": "copolymer", "label": "Copolymer"}, {"value": "carbon", "label": "Carbon"}},
			},
			{"key": "alignment", "label": "Alignment", "type": "number", "isPerSide": true, "min": -10, "max": 20, "unit": "°"},
			{"key": "hasPads", "label": "Pads", "type": "toggle"},
		},
	}
}

// NewMeasurement returns a manual measurement in millimeters.
func NewMeasurement(key, side string, valueMm float64) Object {
	return Object{"key": key, "name": key, "side": side, "value": valueMm, "unit": "mm", "source": "manual"}
}

// NewMesh returns an OBJ file with vertexCount vertices.
func NewMesh(vertexCount int) []byte {
	mesh := []byte("# test mesh\nvn 0 0 1\n")
	for index := range vertexCount {
		mesh = fmt.Appendf(mesh, "v %d.5 %d.25 0\n", index%100, index/100)
	}
	return append(mesh, "f 1 2 101\n"...)
}

// NewScanInput returns a saveScan payload that declares content as its file.
func NewScanInput(evaluationID uuid.UUID, content []byte) Object {
	return describeFile(content).With(Object{
		"evaluationId": evaluationID, "bodySegment": "lowerLeg", "side": "left", "source": "lidar", "format": "obj",
		"vertexCount": MeshVertexCount, "capturedAt": time.Date(2027, 1, 4, 9, 0, 0, 0, time.UTC),
		"landmarks": []Object{{"name": "calfCircumference", "x": 1, "y": 2, "z": 3, "normal": []int{0, 1, 0}}},
	})
}

// NewPDF returns a file with a PDF's signature.
func NewPDF() []byte {
	return []byte("%PDF-1.7\nprescription\n%%EOF\n")
}

// NewAttachmentInput returns an addAttachment payload that declares content as a PDF.
func NewAttachmentInput(orderID uuid.UUID, content []byte) Object {
	return describeFile(content).With(Object{"orderId": orderID, "name": "prescription.pdf", "mime": "application/pdf"})
}

// NewDeliveryInput returns a saveDelivery payload. scheduleDelivery also needs a deliveryId.
func NewDeliveryInput(scheduledAt time.Time) Object {
	return Object{"scheduledAt": scheduledAt, "locationType": "home", "address": "12 Elm Street", "recipient": "Rosa Alvarez"}
}

func describeFile(content []byte) Object {
	return Object{"byteCount": len(content), "sha256": fmt.Sprintf("%x", sha256.Sum256(content))}
}
