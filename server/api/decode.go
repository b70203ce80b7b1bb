package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	// MaxNestingDepth is the deepest nesting of objects and arrays that Decode accepts.
	MaxNestingDepth = 16

	maxReportedFieldCount = 50
	minYear               = 1900
	maxYear               = 2200
)

// ValidationError lists the fields of a JSON value that violate its schema. It never quotes a value.
type ValidationError struct {
	SchemaName string
	// Fields maps a dotted path to a field code. The path of the whole value is "".
	Fields map[string]string
}

func (e *ValidationError) Error() string {
	return fmt.Sprintf("value does not match schema %s", e.SchemaName)
}

// formatValidators parse a value, since kin-openapi's patterns accept February 31 and ignore uuid.
var formatValidators = map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected layout %s and a year from %d to %d", layout, minYear, maxYear)
		}
		return nil
	})
}

// Decode validates data against the schema schemaName of the file fileName, and unmarshals it into target.
// Invalid data gives a *ValidationError.
func Decode(fileName, schemaName string, data []byte, target any) error {
	document, err := GetDocument(fileName)
	if err != nil {
		return err
	}
	schema, ok := document.Components.Schemas[schemaName]
	if !ok {
		return fmt.Errorf("OpenAPI file %s has no schema %s", fileName, schemaName)
	}

	violations := &ValidationError{SchemaName: schemaName, Fields: map[string]string{}}
	var value any
	if json.Unmarshal(data, &value) != nil {
		violations.addField(nil, "invalid")
		return violations
	}
	violations.checkStorable(nil, value)
	if len(violations.Fields) > 0 {
		return violations
	}
	err = schema.Value.VisitJSON(value, openapi3.MultiErrors(), openapi3.WithStringFormatValidators(formatValidators))
	if err != nil {
		violations.addSchemaError(nil, err)
		return violations
	}
	// The validated value is encoded again, so that a repeated key in data cannot bypass the schema.
	validatedData, err := json.Marshal(value)
	if err != nil || json.Unmarshal(validatedData, target) != nil {
		violations.addField(nil, "invalid")
		return violations
	}
	return nil
}

// checkStorable reports excessive nesting, and NUL characters, which PostgreSQL cannot store.
func (e *ValidationError) checkStorable(path []string, value any) {
	if len(path) > MaxNestingDepth {
		e.addField(path, "invalid")
		return
	}
	switch typedValue := value.(type) {
	case string:
		if strings.ContainsRune(typedValue, 0) {
			e.addField(path, "invalid")
		}
	case []any:
		for index, item := range typedValue {
			e.checkStorable(append(path, strconv.Itoa(index)), item)
		}
	case map[string]any:
		for key, item := range typedValue {
			e.checkStorable(path, key)
			e.checkStorable(append(path, key), item)
		}
	}
}

func (e *ValidationError) addSchemaError(parentPath []string, err error) {
	switch typedError := err.(type) { //nolint:errorlint // errors.As would descend into the tree that this walks.
	case openapi3.MultiError:
		for _, item := range typedError {
			e.addSchemaError(parentPath, item)
		}
	case *openapi3.SchemaError:
		path := append(parentPath, typedError.JSONPointer()...)
		if cause, ok := errors.AsType[openapi3.MultiError](typedError.Origin); ok && typedError.SchemaField == "allOf" {
			e.addSchemaError(path, cause)
			return
		}
		var unknownKey string
		if _, err := fmt.Sscanf(typedError.Reason, "property %q is unsupported", &unknownKey); err == nil {
			e.addField(append(path, unknownKey), "unknown")
			return
		}
		e.addField(path, getFieldCode(typedError))
	default:
		e.addField(parentPath, "invalid")
	}
}

func getFieldCode(err *openapi3.SchemaError) string {
	switch err.SchemaField {
	case "required", "nullable", "minItems":
		return "required"
	case "minLength":
		if err.Value == "" {
			return "required"
		}
		return "too_short"
	case "maxLength", "maxItems", "maxProperties":
		return "too_long"
	case "minimum", "maximum", "exclusiveMinimum", "exclusiveMaximum":
		return "out_of_range"
	default:
		return "invalid"
	}
}

// addField keeps the first code of each path.
func (e *ValidationError) addField(path []string, code string) {
	key := strings.Join(path, ".")
	if _, isReported := e.Fields[key]; !isReported && len(e.Fields) < maxReportedFieldCount {
		e.Fields[key] = code
	}
}
