// Package security tests who may call each route, and that patient data reaches nothing but the practice.
package security

import (
	"testing"

	"trimline/server/internal/apptest"
)

func TestMain(m *testing.M) {
	apptest.Main(m)
}
