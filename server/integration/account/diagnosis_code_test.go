package account

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
	"trimline/server/internal/terminology"
)

func importCodes(t *testing.T, server *apptest.Server, label string) string {
	t.Helper()
	store := terminology.Store{DB: server.DB}
	version, err := store.ReplaceCodes(t.Context(), []terminology.Code{{Code: "M21.371", Label: label}})
	require.NoError(t, err)
	return version
}

func getDiagnosisCodes(t *testing.T, client *apptest.Client, knownVersion string) *apptest.Response {
	t.Helper()
	request := client.NewRequest(t, http.MethodGet, "/diagnosis-codes", nil)
	request.Header.Set("If-None-Match", strconv.Quote(knownVersion))
	return client.Do(t, request)
}

func TestDiagnosisCodesReturn204BeforeImport(t *testing.T) {
	t.Parallel()
	getDiagnosisCodes(t, createPractice(t), "").RequireStatus(t, http.StatusNoContent)
}

func TestDiagnosisCodesReturn304AfterImportOfEqualCodes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	version := importCodes(t, server, "Foot drop, right foot")

	importCodes(t, server, "Foot drop, right foot")

	getDiagnosisCodes(t, server.CreateClinic(t, model.ClinicKindPractice), version).RequireStatus(t, http.StatusNotModified)
}

func TestDiagnosisCodesAreReplacedByChangedImport(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	oldVersion := importCodes(t, server, "Old label")

	newVersion := importCodes(t, server, "New label")

	var codeSet api.DiagnosisCodeSet
	getDiagnosisCodes(t, server.CreateClinic(t, model.ClinicKindPractice), oldVersion).RequireStatus(t, http.StatusOK).Decode(t, &codeSet)
	assert.Equal(t, api.DiagnosisCodeSet{Version: newVersion, Codes: [][]string{{"M21.371", "New label"}}}, codeSet)
}
