package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"
)

// PasswordHasher hashes passwords with bcrypt, on at most half of the processors,
// so that a burst of sign-ins cannot starve the other requests.
type PasswordHasher struct {
	cost      int
	slots     *semaphore.Weighted
	dummyHash string
}

// NewPasswordHasher returns a hasher with the bcrypt cost.
func NewPasswordHasher(ctx context.Context, cost int) (*PasswordHasher, error) {
	hasher := &PasswordHasher{cost: cost, slots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))}
	dummyHash, err := hasher.hashPassword(ctx, rand.Text())
	if err != nil {
		return nil, err
	}
	hasher.dummyHash = dummyHash
	return hasher, nil
}

func (h *PasswordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for a password hashing slot: %w", err)
	}
	defer h.slots.Release(1)
	hash, err := bcrypt.GenerateFromPassword(prehashPassword(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password with cost %d: %w", h.cost, err)
	}
	return string(hash), nil
}

// comparePassword reports whether password matches hash. A nil hash never matches, and takes as long as any other.
func (h *PasswordHasher) comparePassword(ctx context.Context, hash *string, password string) (bool, error) {
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return false, fmt.Errorf("wait for a password hashing slot: %w", err)
	}
	defer h.slots.Release(1)
	if hash == nil {
		hash = &h.dummyHash
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), prehashPassword(password)) == nil, nil
}

// prehashPassword fits any password into bcrypt's 72 bytes. NFKC makes the spellings of different keyboards equal,
// and the fixed HMAC key keeps the result distinct from a plain SHA-256 that another service may have leaked.
func prehashPassword(password string) []byte {
	digest := computeHMAC([]byte("trimline password"), norm.NFKC.String(password))
	return []byte(base64.StdEncoding.EncodeToString(digest))
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
