// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"math"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"regexp"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
)

// Values of SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "tls"
	SMTPNoTLS       = "none"
)

var (
	// hostPattern matches a domain name, an IPv4 address or an IPv6 address in brackets.
	hostPattern       = regexp.MustCompile(`^([\w.-]+|\[[[:xdigit:]:.]+\])$`)
	appleAppIDPattern = regexp.MustCompile(`^[A-Z0-9]{10}\.[\w.-]+$`)
)

// Config holds every setting of the server. docs/deployment.md describes the variables.
type Config struct {
	DatabaseURL            string         `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize       int32          `env:"DATABASE_POOL_SIZE" envDefault:"10"`
	HTTPAddress            string         `env:"HTTP_ADDR" envDefault:":8080"`
	PublicURL              url.URL        `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies         []netip.Prefix `env:"TRUSTED_PROXIES"`
	PhotoDirectory         string         `env:"PHOTO_DIRECTORY,notEmpty"`
	AuthRateLimitPerMinute int            `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"60"`

	SMTPHost     string `env:"SMTP_HOST,notEmpty"`
	SMTPPort     int    `env:"SMTP_PORT,notEmpty"`
	SMTPFrom     string `env:"SMTP_FROM,notEmpty"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	SMTPTLS      string `env:"SMTP_TLS" envDefault:"starttls"`

	AppleAppIDs                    []string `env:"APPLE_APP_IDS"`
	AndroidPackageName             string   `env:"ANDROID_PACKAGE_NAME" envDefault:"app.headland.mobile"`
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// Parse builds a Config from variables. The error names each variable that is missing or malformed.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		// env.ParseError names the struct field, which an operator does not know.
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return Config{}, fmt.Errorf("%s is malformed: %w", variable, parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	return config, config.validateValues()
}

func (c Config) validateValues() error {
	_, databaseErr := pgx.ParseConfig(c.DatabaseURL)
	_, _, addressErr := net.SplitHostPort(c.HTTPAddress)
	_, senderErr := mail.ParseAddress(c.SMTPFrom)
	rules := []struct {
		isSatisfied bool
		message     string
	}{
		{databaseErr == nil, "DATABASE_URL must be a PostgreSQL connection string"},
		{c.DatabasePoolSize >= 2, "DATABASE_POOL_SIZE must be at least 2"},
		{addressErr == nil, "HTTP_ADDR must have the form host:port or :port"},
		{
			slices.Contains([]string{"http", "https"}, c.PublicURL.Scheme) && c.PublicURL.Hostname() != "",
			"PUBLIC_URL must be an absolute http or https URL",
		},
		{c.AuthRateLimitPerMinute >= 1, "AUTH_RATE_LIMIT_PER_MINUTE must be at least 1"},
		{hostPattern.MatchString(c.SMTPHost), "SMTP_HOST must be a host name or IP address, without a scheme or port"},
		{c.SMTPPort >= 1 && c.SMTPPort <= math.MaxUint16, "SMTP_PORT must be between 1 and 65535"},
		{senderErr == nil, "SMTP_FROM must be an e-mail address"},
		{
			slices.Contains([]string{SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS}, c.SMTPTLS),
			"SMTP_TLS must be starttls, tls or none",
		},
		{
			!slices.ContainsFunc(c.AppleAppIDs, func(id string) bool { return !appleAppIDPattern.MatchString(id) }),
			"APPLE_APP_IDS must be a comma-separated list of TEAM_ID.BUNDLE_ID, without spaces",
		},
	}
	var violations []error
	for _, rule := range rules {
		if !rule.isSatisfied {
			violations = append(violations, errors.New(rule.message))
		}
	}
	return errors.Join(violations...)
}
