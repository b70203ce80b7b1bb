package terminology

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"trimline/server/api"
)

const versionByteCount = 8

// Store keeps the one current code set, as the response body that phones download.
type Store struct {
	DB *gorm.DB
}

// ReplaceCodes makes codes the current set and returns its version.
// The version is a hash of the codes, so importing the same release again causes no download.
func (s *Store) ReplaceCodes(ctx context.Context, codes []Code) (string, error) {
	codeSet := api.DiagnosisCodeSet{Codes: make([][]string, len(codes))}
	hash := sha256.New()
	for index, code := range codes {
		codeSet.Codes[index] = []string{code.Code, code.Label}
		hash.Write([]byte(code.Code + " " + code.Label + "\n"))
	}
	codeSet.Version = hex.EncodeToString(hash.Sum(nil)[:versionByteCount])
	body, err := json.Marshal(codeSet)
	if err != nil {
		return "", fmt.Errorf("encode %d diagnosis codes: %w", len(codes), err)
	}
	err = s.DB.WithContext(ctx).Exec(`
		INSERT INTO diagnosis_code_sets (version, body) VALUES (@version, @body)
		ON CONFLICT (is_current) DO UPDATE SET version = excluded.version, body = excluded.body`,
		map[string]any{"version": codeSet.Version, "body": body}).Error
	if err != nil {
		return "", fmt.Errorf("store %d diagnosis codes: %w", len(codes), err)
	}
	return codeSet.Version, nil
}

// CodeSet is the stored set. Version is empty if none was imported.
type CodeSet struct {
	Version string
	Body    []byte
}

// GetCodeSet returns the current set, without its body if its version is knownVersion.
func (s *Store) GetCodeSet(ctx context.Context, knownVersion string) (CodeSet, error) {
	var codeSet CodeSet
	err := s.DB.WithContext(ctx).
		Raw("SELECT version, CASE WHEN version <> ? THEN body END AS body FROM diagnosis_code_sets", knownVersion).
		Scan(&codeSet).Error
	if err != nil {
		return CodeSet{}, fmt.Errorf("read diagnosis codes: %w", err)
	}
	return codeSet, nil
}
