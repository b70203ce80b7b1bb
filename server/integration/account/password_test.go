package account

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/auth"
	"trimline/server/internal/model"
)

var resetCodePattern = regexp.MustCompile(`\d{8}`)

func sendResetRequest(t *testing.T, server *apptest.Server, email string) *apptest.Response {
	t.Helper()
	return server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/password-reset", api.EmailRequest{Email: email})
}

func requestResetCode(t *testing.T, user *apptest.Client) string {
	t.Helper()
	messageCount := len(user.Server.Mailer.ListMessages(user.Email))
	sendResetRequest(t, user.Server, user.Email).RequireStatus(t, http.StatusNoContent)
	return resetCodePattern.FindString(user.Server.WaitForMail(t, user.Email, messageCount+1).Text)
}

func sendReset(t *testing.T, user *apptest.Client, code, password string) *apptest.Response {
	t.Helper()
	request := api.PasswordResetRequest{Email: user.Email, Code: code, Password: password}
	return user.Server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/password-reset/confirm", request)
}

func TestResetReplacesPasswordAndEndsSessions(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	sendReset(t, user, requestResetCode(t, user), otherPassword).RequireStatus(t, http.StatusNoContent)

	requireSignedOut(t, user)
	sendLogin(t, user.Server, user.Email, apptest.Password).RequireStatus(t, http.StatusUnauthorized)
	sendLogin(t, user.Server, user.Email, otherPassword).RequireStatus(t, http.StatusOK)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	code := requestResetCode(t, user)
	sendReset(t, user, code, otherPassword).RequireStatus(t, http.StatusNoContent)

	sendReset(t, user, code, apptest.Password).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidCode)
}

func TestResetCodeExpires(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).RegisterUser(t)
	code := requestResetCode(t, user)

	user.Server.Clock.Advance(auth.ResetCodeLifetime)

	sendReset(t, user, code, otherPassword).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidCode)
}

func TestResetCodeOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.GetServer(t)
	user, otherUser := server.RegisterUser(t), server.RegisterUser(t)
	requestResetCode(t, user)

	sendReset(t, user, requestResetCode(t, otherUser), otherPassword).RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidCode)
}

func TestResetCodeSurvivesRefusedPassword(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	code := requestResetCode(t, user)
	sendReset(t, user, code, "password123").RequireError(t, http.StatusUnprocessableEntity, model.CodeInvalidRequest)

	sendReset(t, user, code, otherPassword).RequireStatus(t, http.StatusNoContent)
}

func TestResetReturns429AfterTooManyWrongCodes(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	code := requestResetCode(t, user)
	for range user.Server.Config.ThrottleSubjectLimit {
		sendReset(t, user, "wrong", otherPassword).RequireStatus(t, http.StatusUnprocessableEntity)
	}

	sendReset(t, user, code, otherPassword).RequireError(t, http.StatusTooManyRequests, model.CodeRateLimited)
}

func TestResetRequestForUnknownEmailSucceedsWithoutMail(t *testing.T) {
	t.Parallel()
	server, email := apptest.GetServer(t), apptest.GenerateEmail()

	sendResetRequest(t, server, email).RequireStatus(t, http.StatusNoContent)

	server.WaitForDueJobs(t)
	assert.Empty(t, server.Mailer.ListMessages(email))
}

func sendPasswordChange(t *testing.T, user *apptest.Client, currentPassword string) *apptest.Response {
	t.Helper()
	return user.Send(t, http.MethodPost, "/me/password", api.PasswordChangeRequest{CurrentPassword: currentPassword, NewPassword: otherPassword})
}

func TestPasswordChangeEndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	phone := apptest.GetServer(t).RegisterUser(t)
	tablet := phone.SignIn(t)

	sendPasswordChange(t, phone, apptest.Password).RequireStatus(t, http.StatusNoContent)

	requireSignedOut(t, tablet)
	assert.Len(t, listSessions(t, phone), 1)
	sendLogin(t, phone.Server, phone.Email, otherPassword).RequireStatus(t, http.StatusOK)
}

func TestPasswordChangeMailsNotice(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	sendPasswordChange(t, user, apptest.Password).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, "Your Trimline password was changed", user.Server.WaitForMail(t, user.Email, 1).Subject)
}

func TestPasswordChangeRequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	body := sendPasswordChange(t, user, "wrong").RequireError(t, http.StatusUnauthorized, model.CodeInvalidCredentials)

	assert.Equal(t, map[string]string{"currentPassword": model.FieldInvalid}, body.Fields)
}
