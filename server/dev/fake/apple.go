package fake

import (
	"context"
	"slices"
	"strings"
	"sync"

	"trimline/server/internal/auth"
	"trimline/server/internal/model"
)

// AppleClient accepts any identity token of the form "fake:<subject>:<email>", and any authorization code.
type AppleClient struct {
	mutex         sync.Mutex
	revokedTokens []string
}

// VerifyIdentityToken implements auth.AppleClient.
func (c *AppleClient) VerifyIdentityToken(_ context.Context, identityToken, _ string) (auth.AppleIdentity, error) {
	parts := strings.Split(identityToken, ":")
	if len(parts) != 3 || parts[0] != "fake" {
		return auth.AppleIdentity{}, model.Errorf(model.CodeInvalidCredentials, "identityToken is not fake:<subject>:<email>")
	}
	return auth.AppleIdentity{Subject: parts[1], Email: parts[2]}, nil
}

// ExchangeCode implements auth.AppleClient. The refresh token is the code itself.
func (c *AppleClient) ExchangeCode(_ context.Context, authorizationCode string) (string, error) {
	return authorizationCode, nil
}

// RevokeToken implements auth.AppleClient.
func (c *AppleClient) RevokeToken(_ context.Context, refreshToken string) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.revokedTokens = append(c.revokedTokens, refreshToken)
	return nil
}

// IsRevoked reports whether RevokeToken was called with refreshToken.
func (c *AppleClient) IsRevoked(refreshToken string) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Contains(c.revokedTokens, refreshToken)
}
