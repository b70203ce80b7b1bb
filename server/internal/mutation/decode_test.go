package mutation

import (
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

func newBatchBody(mutationType, payloadJSON string) []byte {
	const id = "11111111-1111-4111-8111-111111111111"
	return fmt.Appendf(nil, `{"mutations":[{"id":%q,"type":%q,"recordId":%q,"createdAt":"2027-01-11T15:00:00.000Z","payload":%s}]}`,
		id, mutationType, id, payloadJSON)
}

func TestEachDeclaredTypeHasAHandlerAndAPayloadSchema(t *testing.T) {
	declared, err := loadContract()
	require.NoError(t, err)
	document, err := api.GetDocument(contractFileName)
	require.NoError(t, err)

	for _, mutationType := range document.Components.Schemas["MutationType"].Value.Enum {
		assert.Contains(t, handlers, payload.MutationType(mutationType.(string)))
		assert.Contains(t, document.Components.Schemas, declared.payloadSchemaNames[mutationType.(string)])
	}
}

func TestKeyInAnotherCaseCannotReplaceAValidatedEnvelopeField(t *testing.T) {
	declared, err := loadContract()
	require.NoError(t, err)
	body := bytes.Replace(newBatchBody("deletePatient", "{}"), []byte(`"payload"`), []byte(`"recordid":"x","payload"`), 1)

	batch, err := declared.decodeBatch(body)

	require.NoError(t, err)
	require.NotNil(t, batch[0].validationError)
	assert.Equal(t, map[string]string{"recordid": "unknown"}, batch[0].validationError.Fields)
}

func FuzzDecodeBatch(f *testing.F) {
	declared, err := loadContract()
	require.NoError(f, err)
	f.Add([]byte(`{"mutations":[null]}`))
	f.Add(newBatchBody("savePatient", `{"firstName":"A","lastName":"B","dob":"2017-11-01","sex":"f"}`))
	f.Add(newBatchBody("savePreset", `{"catalogItemId":"11111111-1111-4111-8111-111111111111","name":"A","options":{"a":{"left":1}}}`))
	f.Add(newBatchBody("holdOrder", `{"reason":"\u0000","problem":null}`))
	f.Add(newBatchBody("deleteOrder", `null`))
	f.Fuzz(func(t *testing.T, body []byte) {
		batch, err := declared.decodeBatch(body)

		require.NotEqual(t, model.CodeInternal, model.GetErrorCode(err))
		for _, item := range batch {
			require.NotEqual(t, item.input == nil, item.validationError == nil, "expected either an input or a validation error")
		}
	})
}
