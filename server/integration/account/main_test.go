// Package account tests users, sessions, clinics and members through the HTTP API.
package account

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
)

const otherPassword = "laminate-goniometer-77"

func TestMain(m *testing.M) {
	apptest.Main(m)
}

func sendLogin(t *testing.T, server *apptest.Server, email, password string) *apptest.Response {
	t.Helper()
	return server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/login", api.LoginRequest{Email: email, Password: password})
}

func sendRefresh(t *testing.T, server *apptest.Server, refreshToken string) *apptest.Response {
	t.Helper()
	return server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/refresh", api.RefreshTokenRequest{RefreshToken: refreshToken})
}

func refreshTokens(t *testing.T, server *apptest.Server, refreshToken string) api.TokenPair {
	t.Helper()
	var tokens api.TokenPair
	sendRefresh(t, server, refreshToken).RequireStatus(t, http.StatusOK).Decode(t, &tokens)
	return tokens
}

func getMemberPath(member *apptest.Client) string {
	return "/members/" + member.MemberID.String()
}

// pullRecord returns the record id as the client's feed holds it, or nil for a tombstone.
func pullRecord(t *testing.T, client *apptest.Client, id uuid.UUID) map[string]any {
	t.Helper()
	var page struct {
		Changes []struct {
			ID     uuid.UUID
			Record json.RawMessage
		}
	}
	client.Send(t, http.MethodGet, "/sync", nil).RequireStatus(t, http.StatusOK).Decode(t, &page)
	for _, change := range page.Changes {
		if change.ID == id {
			var record map[string]any
			require.NoError(t, json.Unmarshal(change.Record, &record))
			return record
		}
	}
	require.FailNow(t, "the feed has no entry", "id %s", id)
	return nil
}
