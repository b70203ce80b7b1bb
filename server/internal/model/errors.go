// Package model holds the entities and the coded errors that all subjects share.
package model

import (
	"errors"
	"fmt"
)

// ErrorCode is the machine-readable reason for a refused request or mutation.
type ErrorCode string

// The error codes of the API contract.
const (
	CodeInvalidRequest        ErrorCode = "invalid_request"
	CodeUnauthorized          ErrorCode = "unauthorized"
	CodeInvalidCredentials    ErrorCode = "invalid_credentials"
	CodeForbidden             ErrorCode = "forbidden"
	CodeMembershipRequired    ErrorCode = "membership_required"
	CodeMembershipRemoved     ErrorCode = "membership_removed"
	CodeNotFound              ErrorCode = "not_found"
	CodeVersionConflict       ErrorCode = "version_conflict"
	CodeStatusConflict        ErrorCode = "status_conflict"
	CodeEmailTaken            ErrorCode = "email_taken"
	CodeLastAdmin             ErrorCode = "last_admin"
	CodeClinicClosureRequired ErrorCode = "clinic_closure_required"
	CodeTooLarge              ErrorCode = "too_large"
	CodeRateLimited           ErrorCode = "rate_limited"
	CodePatientHasOrders      ErrorCode = "patient_has_orders"
	CodeEvaluationIncomplete  ErrorCode = "evaluation_incomplete"
	CodeMeasurementsMissing   ErrorCode = "measurements_missing"
	CodeScanPending           ErrorCode = "scan_pending"
	CodeLabNotLinked          ErrorCode = "lab_not_linked"
	CodeDeliveryInPast        ErrorCode = "delivery_in_past"
	CodeDeliveryTooFar        ErrorCode = "delivery_too_far"
	CodeInvalidCode           ErrorCode = "invalid_code"
	CodeUnavailable           ErrorCode = "unavailable"
	CodeInternal              ErrorCode = "internal"
)

// FieldCode is the reason why one field is invalid.
type FieldCode = string

// The field codes of the API contract.
const (
	FieldRequired   FieldCode = "required"
	FieldInvalid    FieldCode = "invalid"
	FieldTooLong    FieldCode = "too_long"
	FieldTooShort   FieldCode = "too_short"
	FieldOutOfRange FieldCode = "out_of_range"
	FieldUnknown    FieldCode = "unknown"
	FieldTaken      FieldCode = "taken"
	FieldTooCommon  FieldCode = "too_common"
)

// Error is a refusal that is safe to send to the client. Message never holds patient data.
type Error struct {
	Code    ErrorCode
	Message string
	// Fields maps a dotted field path to the reason why the field is invalid.
	Fields map[string]FieldCode
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Errorf returns an Error with a formatted message.
func Errorf(code ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewFieldError returns an invalid_request Error for the field at path.
func NewFieldError(path string, code FieldCode) *Error {
	return &Error{
		Code:    CodeInvalidRequest,
		Message: fmt.Sprintf("field %s failed validation: %s", path, code),
		Fields:  map[string]FieldCode{path: code},
	}
}

// GetErrorCode returns the code of err: "" for nil, and CodeInternal for an error without a code.
func GetErrorCode(err error) ErrorCode {
	if err == nil {
		return ""
	}
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError.Code
	}
	return CodeInternal
}
