package mutation

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"trimline/server/api"
	"trimline/server/api/payload"
	"trimline/server/internal/model"
)

const (
	contractFileName = "mutations.yaml"
	decodeChunkSize  = 125
)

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
		maxMutationCount:   int(*schemas["PushRequest"].Value.Properties["mutations"].Value.MaxItems),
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
		Mutations []map[string]json.RawMessage `json:"mutations"`
	}
	if json.Unmarshal(body, &request) != nil || request.Mutations == nil {
		return nil, model.NewFieldError("mutations", model.FieldInvalid)
	}
	if len(request.Mutations) > c.maxMutationCount {
		return nil, model.Errorf(model.CodeTooLarge, "batch has %d mutations, the limit is %d",
			len(request.Mutations), c.maxMutationCount)
	}

	// Validation is the largest share of a batch's processor time, and needs no lock, so it uses every core.
	batch := make([]decodedMutation, len(request.Mutations))
	var decoders errgroup.Group
	for start := 0; start < len(batch); start += decodeChunkSize {
		decoders.Go(func() (err error) {
			for index := start; index < min(start+decodeChunkSize, len(batch)) && err == nil; index++ {
				batch[index], err = c.decodeItem(index, request.Mutations[index])
			}
			return err
		})
	}
	if err := decoders.Wait(); err != nil {
		return nil, err
	}
	return batch, nil
}

func (c contract) decodeItem(index int, item map[string]json.RawMessage) (decoded decodedMutation, err error) {
	// Fiber's recovery does not cover this goroutine, and a panic must not end the process.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("decode mutation at index %d: panic: %v", index, recovered)
		}
	}()
	var id *uuid.UUID
	if json.Unmarshal(item["id"], &id) != nil || id == nil {
		return decoded, model.NewFieldError(fmt.Sprintf("mutations.%d.id", index), model.FieldInvalid)
	}
	err = c.decodeMutation(item, &decoded)
	if violations, isInvalid := errors.AsType[*api.ValidationError](err); isInvalid {
		refusal := &model.Error{Code: model.CodeInvalidRequest, Message: err.Error(), Fields: violations.Fields}
		return decodedMutation{Mutation: payload.Mutation{ID: *id}, validationError: refusal}, nil
	}
	return decoded, err
}

// decodeMutation validates the envelope and the payload apart, so that a payload's field paths start at the payload.
func (c contract) decodeMutation(item map[string]json.RawMessage, decoded *decodedMutation) error {
	payloadData := item["payload"]
	item["payload"] = json.RawMessage("{}")
	envelope, err := json.Marshal(item)
	if err != nil {
		return err
	}
	if err := api.Decode(contractFileName, "Mutation", envelope, &decoded.Mutation); err != nil {
		return err
	}
	schemaName := c.payloadSchemaNames[string(decoded.Type)].(string)
	decoded.input, err = handlers[decoded.Type].decode(schemaName, payloadData)
	return err
}
