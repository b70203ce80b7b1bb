// Package records_test tests the sync API and the record rules through HTTP, on PostgreSQL.
package records_test

import (
	"encoding/json"
	"flag"
	"testing"

	"github.com/stretchr/testify/require"

	"trimline/server/internal/apptest"
	"trimline/server/internal/recordtest"
)

type object = recordtest.Object

// rapidDefaults make the property test quick and repeatable. -rapid.checks and -rapid.seed override them.
var rapidDefaults = map[string]string{"rapid.checks": "30", "rapid.seed": "1", "rapid.nofailfile": "true"}

func TestMain(m *testing.M) {
	for name, value := range rapidDefaults {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	apptest.Main(m)
}

// createFixture marks the test as parallel, and gives it its own clinics on the shared server.
func createFixture(t *testing.T) *recordtest.Fixture {
	t.Helper()
	t.Parallel()
	return recordtest.NewFixture(t, apptest.GetServer(t))
}

// createIsolatedFixture is createFixture on a private server, whose clock and files belong to the test.
func createIsolatedFixture(t *testing.T) *recordtest.Fixture {
	t.Helper()
	t.Parallel()
	return recordtest.NewFixture(t, apptest.StartServer(t))
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return string(data)
}

func collectField(records []object, key string) (values []any) {
	for _, record := range records {
		values = append(values, record[key])
	}
	return values
}

func getSnapshot(order object) map[string]any {
	return order["snapshot"].(map[string]any)
}
