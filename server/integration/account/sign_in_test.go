package account

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"trimline/server/api"
	"trimline/server/internal/app"
	"trimline/server/internal/apptest"
	"trimline/server/internal/config"
	"trimline/server/internal/model"
	"trimline/server/internal/throttle"
)

func sendRegister(t *testing.T, server *apptest.Server, email, password string) *apptest.Response {
	t.Helper()
	request := api.RegisterRequest{Email: email, Password: password, DisplayName: "Dana Whitfield"}
	return server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/register", request)
}

func TestRegisterCreatesUserWithoutMembership(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	account := user.GetAccount(t)

	assert.Equal(t, api.User{ID: user.UserID, Email: user.Email, DisplayName: "Dana Whitfield", HasPassword: true}, account.User)
	assert.Nil(t, account.Membership)
}

func TestRegisterReturns409ForAnotherSpellingOfTakenEmail(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	response := sendRegister(t, user.Server, " "+strings.ToUpper(user.Email)+" ", otherPassword)

	response.RequireError(t, http.StatusConflict, model.CodeEmailTaken)
}

func TestRegisterReportsInvalidField(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ email, password, expectedPath, expectedCode string }{
		"email without a domain":  {"dana", otherPassword, "email", model.FieldInvalid},
		"email with a name":       {"Dana <dana@clinic.example>", otherPassword, "email", model.FieldInvalid},
		"email with a line break": {"dana@clinic.example\r\nBcc: x@y.example", otherPassword, "email", model.FieldInvalid},
		"short password":          {"dana@clinic.example", "x7!kq", "password", model.FieldTooShort},
		"long password":           {"dana@clinic.example", strings.Repeat("x", 129), "password", model.FieldTooLong},
		"common password":         {"dana@clinic.example", "Password123", "password", model.FieldTooCommon},
		"keyboard row password":   {"dana@clinic.example", "qwertyuiop", "password", model.FieldTooCommon},
		"password equal to email": {"dana@clinic.example", "dana@clinic.example", "password", model.FieldTooCommon},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := sendRegister(t, apptest.GetServer(t), testCase.email, testCase.password)

			body := response.RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidRequest)
			assert.Equal(t, map[string]string{testCase.expectedPath: testCase.expectedCode}, body.Fields)
		})
	}
}

func TestLoginIgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	var session api.Session
	sendLogin(t, user.Server, " "+strings.ToUpper(user.Email)+" ", apptest.Password).RequireStatus(t, http.StatusOK).Decode(t, &session)

	assert.Equal(t, user.UserID, session.Account.User.ID)
}

func TestLoginGivesEqualAnswersForWrongPasswordAndUnknownEmail(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	wrongPassword := sendLogin(t, user.Server, user.Email, otherPassword)
	unknownEmail := sendLogin(t, user.Server, apptest.GenerateEmail(), otherPassword)

	wrongPassword.RequireError(t, http.StatusUnauthorized, model.CodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestLoginComparesPasswordBeyond72Bytes(t *testing.T) {
	t.Parallel()
	server, email := apptest.GetServer(t), apptest.GenerateEmail()
	prefix := otherPassword + strings.Repeat("x", 72)
	sendRegister(t, server, email, prefix+"a").RequireStatus(t, http.StatusCreated)

	sendLogin(t, server, email, prefix+"b").RequireStatus(t, http.StatusUnauthorized)
	sendLogin(t, server, email, prefix+"a").RequireStatus(t, http.StatusOK)
}

func failLogins(t *testing.T, user *apptest.Client) {
	t.Helper()
	for range user.Server.Config.ThrottleSubjectLimit {
		sendLogin(t, user.Server, user.Email, otherPassword).RequireStatus(t, http.StatusUnauthorized)
	}
}

func TestLoginReturns429AfterTooManyFailures(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	failLogins(t, user)

	sendLogin(t, user.Server, user.Email, apptest.Password).RequireError(t, http.StatusTooManyRequests, model.CodeRateLimited)
}

func TestLoginIsAllowedAgainAfterThrottleWindow(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).RegisterUser(t)
	failLogins(t, user)

	user.Server.Clock.Advance(throttle.Window)

	sendLogin(t, user.Server, user.Email, apptest.Password).RequireStatus(t, http.StatusOK)
}

func TestSuccessfulLoginsAreNotThrottled(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	for range user.Server.Config.ThrottleSubjectLimit + 1 {
		sendLogin(t, user.Server, user.Email, apptest.Password).RequireStatus(t, http.StatusOK)
	}
}

func sendForwardedLogin(t *testing.T, server *apptest.Server, forwardedFor string) *apptest.Response {
	t.Helper()
	client := server.NewAnonymousClient()
	body := fmt.Sprintf(`{"email": %q, "password": "wrong"}`, apptest.GenerateEmail())
	request := client.NewRequest(t, http.MethodPost, "/auth/login", strings.NewReader(body))
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Do(t, request)
}

func TestAddressThrottleIgnoresForwardedHeaderFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t, func(settings *config.Config, _ *app.Adapters) { settings.ThrottleAddressLimit = 1 })
	sendForwardedLogin(t, server, "192.0.2.1").RequireStatus(t, http.StatusUnauthorized)

	sendForwardedLogin(t, server, "192.0.2.2").RequireStatus(t, http.StatusTooManyRequests)
}

func TestAddressThrottleUsesAddressThatTrustedProxyAppended(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t, func(settings *config.Config, _ *app.Adapters) {
		settings.ThrottleAddressLimit = 1
		settings.TrustedProxies = []string{"127.0.0.1"}
	})
	sendForwardedLogin(t, server, "192.0.2.1").RequireStatus(t, http.StatusUnauthorized)

	sendForwardedLogin(t, server, "192.0.2.2").RequireStatus(t, http.StatusUnauthorized)
	sendForwardedLogin(t, server, "192.0.2.3, 192.0.2.1").RequireStatus(t, http.StatusTooManyRequests)
}
