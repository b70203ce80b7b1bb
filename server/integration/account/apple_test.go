package account

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trimline/server/api"
	"trimline/server/internal/app"
	"trimline/server/internal/apptest"
	"trimline/server/internal/config"
	"trimline/server/internal/model"
)

// newAppleRequest returns a request, with a new nonce, that the fake Apple client accepts.
func newAppleRequest(t *testing.T, server *apptest.Server, subject, email string) api.AppleLoginRequest {
	t.Helper()
	var nonce api.AppleNonce
	server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/apple/nonce", nil).RequireStatus(t, http.StatusOK).Decode(t, &nonce)
	return api.AppleLoginRequest{IdentityToken: "fake:" + subject + ":" + email, AuthorizationCode: uuid.NewString(), Nonce: nonce.Nonce}
}

func sendAppleLogin(t *testing.T, server *apptest.Server, request api.AppleLoginRequest) *apptest.Response {
	t.Helper()
	return server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/apple", request)
}

func loginWithApple(t *testing.T, server *apptest.Server, request api.AppleLoginRequest) *apptest.Client {
	t.Helper()
	var session api.Session
	sendAppleLogin(t, server, request).RequireStatus(t, http.StatusOK).Decode(t, &session)
	return server.NewClient(session)
}

func TestAppleLoginFindsUserBySubjectAndKeepsFirstName(t *testing.T) {
	t.Parallel()
	server, subject, email := apptest.GetServer(t), uuid.NewString(), apptest.GenerateEmail()
	firstRequest := newAppleRequest(t, server, subject, email)
	firstRequest.DisplayName = "Theo Marsh"
	firstClient := loginWithApple(t, server, firstRequest)

	secondClient := loginWithApple(t, server, newAppleRequest(t, server, subject, ""))

	assert.Equal(t, api.User{ID: firstClient.UserID, Email: email, DisplayName: "Theo Marsh"}, secondClient.GetAccount(t).User)
}

func TestAppleLoginDoesNotLinkPasswordUserWithEqualEmail(t *testing.T) {
	t.Parallel()
	server := apptest.GetServer(t)
	passwordUser := server.RegisterUser(t)

	appleUser := loginWithApple(t, server, newAppleRequest(t, server, uuid.NewString(), passwordUser.Email))

	assert.NotEqual(t, passwordUser.UserID, appleUser.UserID)
}

func TestAppleNonceWorksOnce(t *testing.T) {
	t.Parallel()
	server := apptest.GetServer(t)
	request := newAppleRequest(t, server, uuid.NewString(), "")
	loginWithApple(t, server, request)

	sendAppleLogin(t, server, request).RequireError(t, http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func TestAppleNonceExpires(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := newAppleRequest(t, server, uuid.NewString(), "")

	server.Clock.Advance(time.Hour)

	sendAppleLogin(t, server, request).RequireError(t, http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func TestAppleLoginReturns503WhenNotConfigured(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t, func(_ *config.Config, adapters *app.Adapters) { adapters.Apple = nil })

	response := server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/apple/nonce", nil)

	response.RequireError(t, http.StatusServiceUnavailable, model.CodeUnavailable)
}

func TestDeletionRevokesAppleToken(t *testing.T) {
	t.Parallel()
	server := apptest.GetServer(t)
	request := newAppleRequest(t, server, uuid.NewString(), "")
	user := loginWithApple(t, server, request)

	user.Send(t, http.MethodPost, "/me/deletion", api.AccountDeletionRequest{}).RequireStatus(t, http.StatusNoContent)

	server.WaitForDueJobs(t)
	assert.True(t, server.Apple.IsRevoked(request.AuthorizationCode))
}
