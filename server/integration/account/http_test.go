package account

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/model"
)

func TestRoutesEqualOpenAPIPaths(t *testing.T) {
	t.Parallel()
	document, err := api.GetDocument(api.RootFileName)
	require.NoError(t, err)
	var expected []string
	for path, item := range document.Paths.Map() {
		for method := range item.Operations() {
			expected = append(expected, method+" "+strings.ReplaceAll(path, "{id}", ":id"))
		}
	}

	assert.ElementsMatch(t, expected, apptest.GetServer(t).App.API.ListRoutes())
}

func TestSuccessAndErrorResponsesHaveSecurityHeaders(t *testing.T) {
	t.Parallel()
	client := apptest.GetServer(t).NewAnonymousClient()

	for _, path := range []string{"/readyz", "/me"} {
		header := client.Send(t, http.MethodGet, path, nil).Header

		assert.Equal(t, "no-store", header.Get("Cache-Control"))
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
	}
}

func TestOversizedBodyReturns413(t *testing.T) {
	t.Parallel()
	client := apptest.GetServer(t).NewAnonymousClient()
	body := bytes.Repeat([]byte(" "), 20<<10)
	// net/http cannot tell the length of a MultiReader, and sends it in chunks.
	readers := map[string]io.Reader{"with Content-Length": bytes.NewReader(body), "chunked": io.MultiReader(bytes.NewReader(body))}
	for name, reader := range readers {
		t.Run(name, func(t *testing.T) {
			response := client.Do(t, client.NewRequest(t, http.MethodPost, "/auth/login", reader))

			response.RequireError(t, http.StatusRequestEntityTooLarge, model.CodeTooLarge)
		})
	}
}

func TestMalformedBodyReturns422(t *testing.T) {
	t.Parallel()
	client := apptest.GetServer(t).NewAnonymousClient()

	for _, body := range []string{"", "{", "null", "[]", `{"email": "a\u0000b", "password": "x"}`, strings.Repeat("[", 5000)} {
		client.Send(t, http.MethodPost, "/auth/login", []byte(body)).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidRequest)
	}
}

func TestLogHasRequestIDAndRoutePatternWithoutURL(t *testing.T) {
	t.Parallel()
	user, sessionID := apptest.GetServer(t).RegisterUser(t), uuid.NewString()

	response := user.Send(t, http.MethodDelete, "/me/sessions/"+sessionID, nil)

	log := user.Server.Log.String()
	assert.Contains(t, log, `"requestId":"`+response.Header.Get("X-Request-ID")+`","method":"DELETE","route":"/me/sessions/:id","status":404`)
	assert.NotContains(t, log, sessionID)
}

func TestMetricsAreServedOnlyOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	server := apptest.GetServer(t)
	server.RegisterUser(t)

	assert.HTTPBodyContains(t, server.App.Metrics.Handler.ServeHTTP, http.MethodGet, "/metrics", nil, `route="/auth/register",status="201"`)
	for url, expectedStatus := range map[string]int{server.MetricsURL: http.StatusOK, server.URL + "/metrics": http.StatusNotFound} {
		response, err := http.Get(url)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expectedStatus, response.StatusCode, url)
	}
}

func TestInternalErrorRevealsNoDatabaseMessage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE users ADD CHECK (display_name::integer > 0)").Error)

	response := sendRegister(t, server, apptest.GenerateEmail(), otherPassword)

	response.RequireError(t, http.StatusInternalServerError, model.CodeInternal)
	assert.Contains(t, server.Log.String(), "SQLSTATE 22P02")
	assert.NotContains(t, server.Log.String()+string(response.Body), "Dana")
}
