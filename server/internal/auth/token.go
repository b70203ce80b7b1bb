package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"trimline/server/internal/model"
)

const (
	// AccessTokenLifetime is how long an access token is valid.
	AccessTokenLifetime = 15 * time.Minute

	tokenIssuer   = "trimline"
	tokenAudience = "trimline-api"
)

var errUnauthorized = model.Errorf(model.CodeUnauthorized, "the token is missing, invalid, expired or revoked")

// TokenPair is what a device keeps to stay signed in.
type TokenPair struct {
	AccessToken  string
	RefreshToken string
}

// signAccessToken returns a JWT whose subject is sessionID. Role and clinic are read from the database per request.
func (s *Service) signAccessToken(sessionID uuid.UUID) (string, error) {
	now := s.Now()
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		Subject:   sessionID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(AccessTokenLifetime)),
	}).SignedString(s.TokenSecret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return token, nil
}

func (s *Service) parseAccessToken(token string) (sessionID uuid.UUID, expiresAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return uuid.Nil, time.Time{}, errUnauthorized
	}
	if sessionID, err = uuid.Parse(claims.Subject); err != nil {
		return uuid.Nil, time.Time{}, errUnauthorized
	}
	return sessionID, claims.ExpiresAt.Time, nil
}

// A refresh token is "<family>.<secret>". All tokens of a session share the random family,
// so a superseded token is recognized without a stored history.
func generateRefreshToken() string {
	return rand.Text() + "." + rand.Text()
}

func getTokenFamily(refreshToken string) string {
	family, _, _ := strings.Cut(refreshToken, ".")
	return family
}

// deriveChildToken is deterministic, so a repeated refresh returns the token that the lost response held.
func (s *Service) deriveChildToken(parent string) string {
	secret := computeHMAC(s.TokenSecret, "refresh token:"+parent)
	return getTokenFamily(parent) + "." + base64.RawURLEncoding.EncodeToString(secret)
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
