package account

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/api"
	"trimline/server/internal/apptest"
	"trimline/server/internal/auth"
	"trimline/server/internal/model"
)

func requireSignedOut(t *testing.T, client *apptest.Client) {
	t.Helper()
	client.Send(t, http.MethodGet, "/me", nil).RequireError(t, http.StatusUnauthorized, model.CodeUnauthorized)
	sendRefresh(t, client.Server, client.RefreshToken).RequireError(t, http.StatusUnauthorized, model.CodeUnauthorized)
}

func TestRefreshRotatesRefreshToken(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	tokens := refreshTokens(t, user.Server, user.RefreshToken)

	assert.NotEqual(t, user.RefreshToken, tokens.RefreshToken)
	user.AccessToken = tokens.AccessToken
	assert.Equal(t, user.UserID, user.GetAccount(t).User.ID)
}

func TestRefreshWithDirectParentReturnsActiveToken(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	lostTokens := refreshTokens(t, user.Server, user.RefreshToken)

	repeatedTokens := refreshTokens(t, user.Server, user.RefreshToken)

	assert.Equal(t, lostTokens.RefreshToken, repeatedTokens.RefreshToken)
}

func TestRefreshWithOlderTokenRevokesSession(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	grandparent := user.RefreshToken
	parent := refreshTokens(t, user.Server, grandparent).RefreshToken
	user.RefreshToken = refreshTokens(t, user.Server, parent).RefreshToken

	sendRefresh(t, user.Server, grandparent).RequireError(t, http.StatusUnauthorized, model.CodeUnauthorized)

	requireSignedOut(t, user)
}

func TestAccessTokenExpiresWhileRefreshTokenStaysValid(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).RegisterUser(t)

	user.Server.Clock.Advance(auth.AccessTokenLifetime)

	user.Send(t, http.MethodGet, "/me", nil).RequireError(t, http.StatusUnauthorized, model.CodeUnauthorized)
	sendRefresh(t, user.Server, user.RefreshToken).RequireStatus(t, http.StatusOK)
}

func TestIdleSessionExpires(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).RegisterUser(t)

	user.Server.Clock.Advance(auth.SessionIdleTimeout)

	requireSignedOut(t, user)
}

func TestCleanUpDeletesOnlyIdleSessions(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.RegisterUser(t)
	server.Clock.Advance(auth.SessionIdleTimeout)
	activeUser := server.RegisterUser(t)

	server.RunMaintenance(t, model.JobExpiredRowRemoval)

	var userIDs []uuid.UUID
	require.NoError(t, server.DB.Model(&model.Session{}).Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []uuid.UUID{activeUser.UserID}, userIDs)
}

func TestAccessTokenWithAlteredSignatureOrClaimsIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.GetServer(t)
	secret := []byte(server.Config.TokenSecret)
	testCases := map[string]struct {
		method       jwt.SigningMethod
		key          any
		omittedClaim string
	}{
		"no signature":   {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, ""},
		"another secret": {jwt.SigningMethodHS256, []byte("another-secret-0123456789abcdef0123"), ""},
		"another method": {jwt.SigningMethodHS512, secret, ""},
		"no expiry":      {jwt.SigningMethodHS256, secret, "exp"},
		"no issuer":      {jwt.SigningMethodHS256, secret, "iss"},
		"no audience":    {jwt.SigningMethodHS256, secret, "aud"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			user, claims := server.RegisterUser(t), jwt.MapClaims{}
			_, _, err := jwt.NewParser().ParseUnverified(user.AccessToken, claims)
			require.NoError(t, err)
			delete(claims, testCase.omittedClaim)
			user.AccessToken, err = jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			require.NoError(t, err)

			user.Send(t, http.MethodGet, "/me", nil).RequireError(t, http.StatusUnauthorized, model.CodeUnauthorized)
		})
	}
}

func TestLogoutEndsSessionAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)

	for range 2 {
		user.Send(t, http.MethodPost, "/auth/logout", api.RefreshTokenRequest{RefreshToken: user.RefreshToken}).
			RequireStatus(t, http.StatusNoContent)
	}

	requireSignedOut(t, user)
}

func listSessions(t *testing.T, client *apptest.Client) []api.SessionSummary {
	t.Helper()
	var list api.SessionList
	client.Send(t, http.MethodGet, "/me/sessions", nil).RequireStatus(t, http.StatusOK).Decode(t, &list)
	return list.Sessions
}

func TestSessionListNamesDevicesAndMarksCurrentOne(t *testing.T) {
	t.Parallel()
	user := apptest.GetServer(t).RegisterUser(t)
	user.Send(t, http.MethodPost, "/auth/login", api.LoginRequest{Email: user.Email, Password: apptest.Password, DeviceName: "iPad"})

	sessions := listSessions(t, user)

	require.Len(t, sessions, 2)
	assert.Equal(t, "iPad", sessions[0].DeviceName)
	assert.Equal(t, []bool{false, true}, []bool{sessions[0].IsCurrent, sessions[1].IsCurrent})
}

func TestRevokedSessionLosesAccessAtOnce(t *testing.T) {
	t.Parallel()
	phone := apptest.GetServer(t).RegisterUser(t)
	phoneSessionID := listSessions(t, phone)[0].ID
	tablet := phone.SignIn(t)

	tablet.Send(t, http.MethodDelete, "/me/sessions/"+phoneSessionID.String(), nil).RequireStatus(t, http.StatusNoContent)

	requireSignedOut(t, phone)
	assert.Len(t, listSessions(t, tablet), 1)
}
