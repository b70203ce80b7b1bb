package model

import (
	"strconv"
	"strings"

	"trimline/server/api/payload"
)

// FormatOptionValue returns the display text of one option value, which is empty for a null or blank value.
// code is set when the option does not allow the value.
func FormatOptionValue(option payload.OptionDefinition, value payload.OptionValue) (text string, code FieldCode) {
	if value == nil || value == "" {
		return "", ""
	}
	switch typedValue := value.(type) {
	case bool:
		if option.Type == payload.OptionTypeToggle {
			return map[bool]string{true: "Yes", false: "No"}[typedValue], ""
		}
	case float64:
		if option.Type == payload.OptionTypeNumber {
			return formatNumberOption(option, typedValue)
		}
	case string:
		if option.Type == payload.OptionTypeText {
			return strings.TrimSpace(typedValue), ""
		}
		for _, choice := range option.Choices {
			if choice.Value == typedValue {
				return choice.Label, ""
			}
		}
	}
	return "", FieldInvalid
}

func formatNumberOption(option payload.OptionDefinition, value float64) (string, FieldCode) {
	if (option.Min != nil && value < *option.Min) || (option.Max != nil && value > *option.Max) {
		return "", FieldOutOfRange
	}
	number := strconv.FormatFloat(value, 'f', -1, 64)
	switch option.Unit {
	case "", "°", "%":
		return number + option.Unit, ""
	default:
		return number + " " + option.Unit, ""
	}
}
