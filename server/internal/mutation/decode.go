package mutation

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

const contractFileName = "mutations.yaml"

// contract holds what mutations.yaml declares about a batch.
type contract struct {
	maxMutationCount int
	// payloadSchemaNames maps a mutation type to the name of its payload's schema.
	payloadSchemaNames map[string]any
}

func loadContract() (contract, error) {
	document, err := api.GetDocument(contractFileName)
	if err != nil {
		return contract{}, err
	}
	schemas := document.Components.Schemas
	return contract{
		maxMutationCount:   int(*schemas["PushRequest"].Value.Properties["mutations"].Value.MaxItems), //nolint:gosec // 1000.
		payloadSchemaNames: schemas["MutationType"].Value.Extensions["x-payload-schemas"].(map[string]any),
	}, nil
}

// decodedMutation is one item of a batch. An invalid item has only its ID and a validationError.
type decodedMutation struct {
	payload.Mutation
	input           any
	validationError *model.Error
}

// decodeBatch parses the body of POST /sync. It returns an error only for a body whose items cannot be told apart by id.
func (c contract) decodeBatch(body []byte) ([]decodedMutation, error) {
	var request struct {
		Mutations []json.RawMessage `json:"mutations"`
	}
	if json.Unmarshal(body, &request) != nil || request.Mutations == nil {
		return nil, model.NewFieldError("mutations", model.FieldInvalid)
	}
	if len(request.Mutations) > c.maxMutationCount {
		return nil, model.Errorf(model.CodeTooLarge, "batch has %d mutations, the limit is %d",
			len(request.Mutations), c.maxMutationCount)
	}
	batch := make([]decodedMutation, len(request.Mutations))
	for index, data := range request.Mutations {
		err := c.decodeMutation(data, &batch[index])
		if violations, isInvalid := errors.AsType[*api.ValidationError](err); isInvalid {
			id, hasID := extractID(data)
			if !hasID {
				return nil, model.NewFieldError(fmt.Sprintf("mutations.%d.id", index), model.FieldInvalid)
			}
			batch[index] = decodedMutation{
				Mutation:        payload.Mutation{ID: id},
				validationError: &model.Error{Code: model.CodeInvalidRequest, Message: err.Error(), Fields: violations.Fields},
			}
		} else if err != nil {
			return nil, err
		}
	}
	return batch, nil
}

func (c contract) decodeMutation(data json.RawMessage, decoded *decodedMutation) (err error) {
	if err := api.Decode(contractFileName, "Mutation", data, &decoded.Mutation); err != nil {
		return err
	}
	schemaName := c.payloadSchemaNames[string(decoded.Type)].(string)
	decoded.input, err = handlers[decoded.Type].decode(schemaName, decoded.Payload)
	return err
}

func extractID(data json.RawMessage) (uuid.UUID, bool) {
	var item struct {
		ID *uuid.UUID `json:"id"`
	}
	if json.Unmarshal(data, &item) != nil || item.ID == nil {
		return uuid.Nil, false
	}
	return *item.ID, true
}
