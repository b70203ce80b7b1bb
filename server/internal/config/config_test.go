package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func setEnvironment(t *testing.T) {
	t.Helper()
	for name, value := range map[string]string{
		"DATABASE_URL":   "postgres://database.example/trimline",
		"REDIS_URL":      "redis://redis.example",
		"TOKEN_SECRET":   strings.Repeat("s", minTokenSecretLength),
		"FILE_DIRECTORY": "/var/lib/trimline",
		"FILE_KEYS":      "new-key,old-key",
		"SMTP_HOST":      "smtp.example",
		"SMTP_FROM":      "trimline@clinic.example",
	} {
		t.Setenv(name, value)
	}
}

func TestLoadAppliesSafeDefaults(t *testing.T) {
	setEnvironment(t)

	settings, err := Load()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:9090", settings.MetricsAddress)
	assert.Equal(t, "starttls", settings.SMTP.Security)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoadNamesInvalidSetting(t *testing.T) {
	setEnvironment(t)
	for _, setting := range []string{"TOKEN_SECRET=", "TOKEN_SECRET=short", "FILE_KEYS=", "PASSWORD_HASH_COST=4", "APPLE_CLIENT_ID=app"} {
		t.Run(setting, func(t *testing.T) {
			setEnvironment(t)
			name, value, _ := strings.Cut(setting, "=")
			t.Setenv(name, value)

			_, err := Load()

			assert.ErrorContains(t, err, name)
		})
	}
}
