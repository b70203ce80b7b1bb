package apple

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trimline/server/internal/auth"
	"trimline/server/internal/model"
)

const (
	clientID  = "com.trimline.app"
	nonceHash = "6e6f6e6365"
)

// fixture is a client, and a local server that implements Apple's three documented endpoints.
type fixture struct {
	client        *Client
	signingKey    *rsa.PrivateKey
	revokedTokens chan string
}

func generateSigningKey(t *testing.T) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(clientKey)
	require.NoError(t, err)
	f := fixture{signingKey: generateSigningKey(t), revokedTokens: make(chan string, 1)}

	checkClientSecret := func(request *http.Request) {
		token, err := jwt.Parse(request.PostFormValue("client_secret"), func(*jwt.Token) (any, error) { return &clientKey.PublicKey, nil },
			jwt.WithIssuer("TEAM"), jwt.WithSubject(clientID), jwt.WithAudience(Issuer), jwt.WithExpirationRequired())
		assert.NoError(t, err)
		assert.Equal(t, "KEY", token.Header["kid"])
		assert.Equal(t, clientID, request.PostFormValue("client_id"))
	}
	routes := http.NewServeMux()
	routes.HandleFunc("GET /auth/keys", func(writer http.ResponseWriter, _ *http.Request) {
		modulus := base64.RawURLEncoding.EncodeToString(f.signingKey.N.Bytes())
		fmt.Fprintf(writer, `{"keys": [{"kty": "RSA", "alg": "RS256", "e": "AQAB", "n": %q}]}`, modulus)
	})
	routes.HandleFunc("POST /auth/token", func(writer http.ResponseWriter, request *http.Request) {
		checkClientSecret(request)
		if request.PostFormValue("code") != "valid-code" {
			http.Error(writer, `{"error": "invalid_grant"}`, http.StatusBadRequest)
			return
		}
		fmt.Fprint(writer, `{"refresh_token": "refresh-token"}`)
	})
	routes.HandleFunc("POST /auth/revoke", func(_ http.ResponseWriter, request *http.Request) {
		checkClientSecret(request)
		f.revokedTokens <- request.PostFormValue("token")
	})
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)

	keyPEM := pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})
	f.client, err = NewClient(Settings{BaseURL: server.URL, ClientID: clientID, TeamID: "TEAM", KeyID: "KEY", PrivateKeyPEM: string(keyPEM)})
	require.NoError(t, err)
	return f
}

func signIdentityToken(t *testing.T, key *rsa.PrivateKey, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": Issuer, "aud": clientID, "sub": "subject", "exp": time.Now().Add(time.Minute).Unix(),
		"nonce": nonceHash, "email": "dana@clinic.example",
	}
	maps.Copy(claims, overrides)
	token, err := jwt.NewWithClaims(jwt.SigningMethodRS256, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestVerifyIdentityTokenReturnsEmailOnlyIfVerified(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expectedEmails := map[any]string{true: "dana@clinic.example", "true": "dana@clinic.example", false: "", "false": ""}
	for emailVerified, expectedEmail := range expectedEmails {
		token := signIdentityToken(t, f.signingKey, jwt.MapClaims{"email_verified": emailVerified})

		identity, err := f.client.VerifyIdentityToken(t.Context(), token, nonceHash)

		require.NoError(t, err)
		assert.Equal(t, auth.AppleIdentity{Subject: "subject", Email: expectedEmail}, identity)
	}
}

func TestVerifyIdentityTokenRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	tokens := map[string]string{
		"another key":      signIdentityToken(t, generateSigningKey(t), nil),
		"another issuer":   signIdentityToken(t, f.signingKey, jwt.MapClaims{"iss": "https://issuer.example"}),
		"another audience": signIdentityToken(t, f.signingKey, jwt.MapClaims{"aud": "com.example.app"}),
		"another nonce":    signIdentityToken(t, f.signingKey, jwt.MapClaims{"nonce": "00"}),
		"expired":          signIdentityToken(t, f.signingKey, jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"no subject":       signIdentityToken(t, f.signingKey, jwt.MapClaims{"sub": ""}),
	}
	for name, token := range tokens {
		_, err := f.client.VerifyIdentityToken(t.Context(), token, nonceHash)

		assert.Equal(t, model.CodeInvalidCredentials, model.GetErrorCode(err), name)
	}
}

func TestExchangeCodeReturnsRefreshToken(t *testing.T) {
	t.Parallel()
	refreshToken, err := createFixture(t).client.ExchangeCode(t.Context(), "valid-code")

	require.NoError(t, err)
	assert.Equal(t, "refresh-token", refreshToken)
}

func TestExchangeCodeReportsInvalidGrantAsInvalidCredentials(t *testing.T) {
	t.Parallel()
	_, err := createFixture(t).client.ExchangeCode(t.Context(), "used-code")

	assert.Equal(t, model.CodeInvalidCredentials, model.GetErrorCode(err))
}

func TestRevokeTokenPostsRefreshToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	require.NoError(t, f.client.RevokeToken(t.Context(), "refresh-token"))

	assert.Equal(t, "refresh-token", <-f.revokedTokens)
}
