package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":    "postgres:///headland",
	"PUBLIC_URL":      "https://headland.test",
	"PHOTO_DIRECTORY": "photos",
	"SMTP_HOST":       "localhost",
	"SMTP_PORT":       "587",
	"SMTP_FROM":       "Headland <mail@headland.test>",
}

func TestOptionalVariablesHaveDefaults(t *testing.T) {
	t.Parallel()

	cfg, err := config.Parse(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, ":8080", cfg.HTTPAddress)
	assert.Equal(t, config.SMTPStartTLS, cfg.SMTPTLS)
	assert.Equal(t, 60, cfg.AuthRateLimitPerMinute)
}

func TestErrorNamesMissingVariable(t *testing.T) {
	t.Parallel()
	for name := range requiredVariables {
		variables := maps.Clone(requiredVariables)
		delete(variables, name)

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesMalformedVariable(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"DATABASE_URL":               "mysql://",
		"DATABASE_POOL_SIZE":         "1",
		"HTTP_ADDR":                  "8080",
		"PUBLIC_URL":                 "headland.test",
		"TRUSTED_PROXIES":            "proxy",
		"AUTH_RATE_LIMIT_PER_MINUTE": "0",
		"APPLE_APP_IDS":              "app.headland.mobile",
		"SMTP_HOST":                  "mail.headland.test:587",
		"SMTP_PORT":                  "submission",
		"SMTP_FROM":                  "Headland",
		"SMTP_TLS":                   "yes",
	} {
		variables := maps.Clone(requiredVariables)
		variables[name] = value

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, name)
	}
}
