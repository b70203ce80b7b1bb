// Package config parses the server's settings from the environment. docs/operations.md describes each one.
package config

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

const (
	minTokenSecretLength = 32
	minPasswordHashCost  = 10
)

// Database holds the settings that every command needs.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// SMTP holds the settings of the mail relay.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD,unset"`
	From     string `env:"FROM,notEmpty"`
}

// Apple holds the settings of Apple sign-in, which is off while ClientID is empty.
type Apple struct {
	ClientID   string `env:"CLIENT_ID"`
	TeamID     string `env:"TEAM_ID"`
	KeyID      string `env:"KEY_ID"`
	PrivateKey string `env:"PRIVATE_KEY_FILE,file"`
}

// Config holds the settings of `trimline serve`. No secret has a default.
type Config struct {
	Database
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	APIAddress     string     `env:"API_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	TokenSecret   string `env:"TOKEN_SECRET,notEmpty,unset"`
	FileDirectory string `env:"FILE_DIRECTORY,notEmpty"`
	// FileKeys are age identities. The first encrypts, and all decrypt.
	FileKeys []string `env:"FILE_KEYS,notEmpty,unset"`

	PasswordHashCost     int `env:"PASSWORD_HASH_COST" envDefault:"12"`
	ThrottleSubjectLimit int `env:"THROTTLE_SUBJECT_LIMIT" envDefault:"10"`
	ThrottleAddressLimit int `env:"THROTTLE_ADDRESS_LIMIT" envDefault:"100"`

	SMTP  SMTP  `envPrefix:"SMTP_"`
	Apple Apple `envPrefix:"APPLE_"`
}

// LoadDatabase parses the database settings alone.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// Load parses and validates all settings.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	var problems []error
	if len(c.TokenSecret) < minTokenSecretLength {
		problems = append(problems,
			fmt.Errorf("TOKEN_SECRET has %d bytes, expected at least %d", len(c.TokenSecret), minTokenSecretLength))
	}
	if c.PasswordHashCost < minPasswordHashCost {
		problems = append(problems,
			fmt.Errorf("PASSWORD_HASH_COST is %d, expected at least %d", c.PasswordHashCost, minPasswordHashCost))
	}
	if c.DatabasePoolSize < 1 || c.ThrottleSubjectLimit < 1 || c.ThrottleAddressLimit < 1 {
		problems = append(problems, errors.New("DATABASE_POOL_SIZE and the THROTTLE_ limits must be at least 1"))
	}
	if c.Apple.ClientID != "" && (c.Apple.TeamID == "" || c.Apple.KeyID == "" || c.Apple.PrivateKey == "") {
		problems = append(problems, errors.New("APPLE_CLIENT_ID requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_FILE"))
	}
	return errors.Join(problems...)
}
