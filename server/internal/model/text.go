package model

import (
	"net/mail"
	"strings"
)

// NormalizeEmail returns the form in which an email address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// ParseEmail normalizes email, and returns an error for the field "email" unless it is one bare address.
func ParseEmail(email string) (string, error) {
	normalized := NormalizeEmail(email)
	address, err := mail.ParseAddress(normalized)
	if err != nil || address.Address != normalized {
		return "", NewFieldError("email", FieldInvalid)
	}
	return normalized, nil
}

// ParseName collapses the white space of name, and returns an error for the field at path if nothing remains.
func ParseName(path, name string) (string, error) {
	collapsed := strings.Join(strings.Fields(name), " ")
	if collapsed == "" {
		return "", NewFieldError(path, FieldRequired)
	}
	return collapsed, nil
}
