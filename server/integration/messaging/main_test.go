// Package messaging tests notifications, the mail that replaces a missed one, and mail to patients.
package messaging

import (
	"testing"

	"trimline/server/internal/apptest"
)

func TestMain(m *testing.M) {
	apptest.Main(m)
}
