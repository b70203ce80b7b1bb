package api

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	t.Parallel()
	document, err := GetDocument(RootFileName)
	require.NoError(t, err)

	assert.NoError(t, document.Validate(t.Context()))
}

func TestDecodeReportsCodePerField(t *testing.T) {
	t.Parallel()
	const id = `"5f0c3a52-8d1e-4c57-9a43-0d6b7f1e2c90"`
	testCases := map[string]struct {
		schemaName, data string
		expected         map[string]string
	}{
		"missing and empty": {"CommentInput", `{"body": ""}`, map[string]string{"orderId": "required", "body": "required"}},
		"unknown key":       {"EmptyInput", `{"status": "ready"}`, map[string]string{"status": "unknown"}},
		"malformed id":      {"OrderScanInput", `{"scanId": "1"}`, map[string]string{"scanId": "invalid"}},
		"long text":         {"CancelInput", `{"reason": "` + strings.Repeat("x", 501) + `"}`, map[string]string{"reason": "too_long"}},
		"NUL character":     {"CancelInput", `{"reason": "\u0000"}`, map[string]string{"reason": "invalid"}},
		"impossible date":   {"FabricationInput", `{"promisedDate": "2027-02-31"}`, map[string]string{"promisedDate": "invalid"}},
		"year zero":         {"FabricationInput", `{"promisedDate": "0000-01-01"}`, map[string]string{"promisedDate": "invalid"}},
		"nested field": {
			"EvaluationInput",
			`{"patientId": ` + id + `, "status": "draft", "catalogItemIds": [], "measurements": [], "weightKg": 701,
				"diagnoses": [{"code": "I10", "system": "ICD-9", "label": ""}]}`,
			map[string]string{"weightKg": "out_of_range", "diagnoses.0.system": "invalid"},
		},
		"deep nesting": {
			"EmptyInput",
			strings.Repeat("[", 100) + strings.Repeat("]", 100),
			map[string]string{"0" + strings.Repeat(".0", MaxNestingDepth): "invalid"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			err := Decode("mutations.yaml", testCase.schemaName, []byte(testCase.data), new(any))

			var validationError *ValidationError
			require.ErrorAs(t, err, &validationError)
			assert.Equal(t, testCase.expected, validationError.Fields)
		})
	}
}

func TestInstantEncodesInUTCWithFixedWidth(t *testing.T) {
	t.Parallel()
	instant := NewInstant(time.Date(2027, time.March, 15, 9, 0, 0, 0, time.FixedZone("EDT", -4*60*60)))

	encoded, err := json.Marshal(instant)

	require.NoError(t, err)
	assert.JSONEq(t, `"2027-03-15T13:00:00.000Z"`, string(encoded))
}

func FuzzDecode(f *testing.F) {
	f.Add([]byte(`{"email": "dana@clinic.example", "password": "plaster-caliper-42", "displayName": "Dana"}`))
	f.Add([]byte(`{"email": "a", "EMAIL": "\u0000", "password": [[{}]]}`))
	f.Fuzz(func(t *testing.T, data []byte) {
		var request RegisterRequest
		err := Decode(RootFileName, "RegisterRequest", data, &request)

		if err != nil {
			var validationError *ValidationError
			require.ErrorAs(t, err, &validationError)
			require.NotEmpty(t, validationError.Fields)
			return
		}
		require.NotEmpty(t, request.Email)
		require.GreaterOrEqual(t, len(request.Password), 10)
		require.NotContains(t, request.Email+request.DisplayName+request.DeviceName, "\x00")
	})
}
