// Package apple is the client of Apple's identity service: token verification, code exchange and revocation.
package apple

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"

	"trimline/server/internal/auth"
	"trimline/server/internal/model"
)

// Issuer is Apple's issuer, and the base URL of its endpoints.
const Issuer = "https://appleid.apple.com"

const (
	requestTimeout       = 10 * time.Second
	clientSecretLifetime = 5 * time.Minute
)

// Settings identify the app to Apple.
type Settings struct {
	BaseURL string
	// ClientID is the app's bundle identifier.
	ClientID      string
	TeamID        string
	KeyID         string
	PrivateKeyPEM string
}

// Client implements auth.AppleClient.
type Client struct {
	settings   Settings
	privateKey *ecdsa.PrivateKey
	httpClient *http.Client
	verifier   *oidc.IDTokenVerifier
}

// NewClient returns a client that fetches Apple's signing keys at first use.
func NewClient(settings Settings) (*Client, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse Apple private key: %w", err)
	}
	httpClient := &http.Client{Timeout: requestTimeout}
	// Discovery is not used, because Apple's discovery document has named a different issuer.
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), httpClient), settings.BaseURL+"/auth/keys")
	verifier := oidc.NewVerifier(Issuer, keySet, &oidc.Config{ClientID: settings.ClientID})
	return &Client{settings: settings, privateKey: privateKey, httpClient: httpClient, verifier: verifier}, nil
}

// VerifyIdentityToken implements auth.AppleClient.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken, nonceHash string) (auth.AppleIdentity, error) {
	var claims struct {
		Email string `json:"email"`
		// Apple sends a boolean or a string.
		EmailVerified any `json:"email_verified"`
	}
	token, err := c.verifier.Verify(ctx, identityToken)
	if err != nil || token.Nonce != nonceHash || token.Subject == "" || token.Claims(&claims) != nil {
		return auth.AppleIdentity{}, model.Errorf(model.CodeInvalidCredentials, "identityToken failed verification")
	}
	identity := auth.AppleIdentity{Subject: token.Subject}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		identity.Email = claims.Email
	}
	return identity, nil
}

// ExchangeCode implements auth.AppleClient.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	response, err := c.postForm(ctx, "/auth/token", url.Values{"grant_type": {"authorization_code"}, "code": {authorizationCode}})
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	var body struct {
		RefreshToken string `json:"refresh_token"`
		Error        string `json:"error"`
	}
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil {
		return "", fmt.Errorf("decode Apple token response with status %d: %w", response.StatusCode, err)
	}
	if body.Error == "invalid_grant" {
		return "", model.Errorf(model.CodeInvalidCredentials, "Apple refused authorizationCode")
	}
	if body.RefreshToken == "" {
		return "", fmt.Errorf("exchange Apple code: status %d, error %q", response.StatusCode, body.Error)
	}
	return body.RefreshToken, nil
}

// RevokeToken implements auth.AppleClient.
func (c *Client) RevokeToken(ctx context.Context, refreshToken string) error {
	response, err := c.postForm(ctx, "/auth/revoke", url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke Apple token: status %d", response.StatusCode)
	}
	return nil
}

func (c *Client) postForm(ctx context.Context, path string, form url.Values) (*http.Response, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return nil, fmt.Errorf("sign Apple client secret: %w", err)
	}
	form.Set("client_id", c.settings.ClientID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.settings.BaseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, fmt.Errorf("build Apple request %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("send Apple request %s: %w", path, err)
	}
	return response, nil
}

func (c *Client) signClientSecret() (string, error) {
	now := time.Now()
	// MapClaims encodes aud as a string, as Apple documents it; RegisteredClaims would encode an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.settings.TeamID,
		"sub": c.settings.ClientID,
		"aud": Issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.settings.KeyID
	return token.SignedString(c.privateKey)
}
