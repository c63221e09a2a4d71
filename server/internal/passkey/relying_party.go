package passkey

import (
	"context"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"log/slog"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/config"
)

var errNoRelyingParty = apperror.NewUnavailable("passkeys require a domain name as the host of PUBLIC_URL")

// credentialOwner implements webauthn.User.
type credentialOwner struct {
	account     api.User
	credentials webauthn.Credentials
}

func (o credentialOwner) WebAuthnID() []byte                         { return o.account.ID[:] }
func (o credentialOwner) WebAuthnName() string                       { return o.account.Email }
func (o credentialOwner) WebAuthnDisplayName() string                { return o.account.DisplayName }
func (o credentialOwner) WebAuthnCredentials() []webauthn.Credential { return o.credentials }

// newRelyingParty returns nil if WebAuthn does not allow the host of PUBLIC_URL, as for an IP address.
func newRelyingParty(cfg config.Config) (*webauthn.WebAuthn, error) {
	androidOrigins, err := getAndroidOrigins(cfg.AndroidCertificateFingerprints)
	if err != nil {
		return nil, err
	}
	host := cfg.PublicURL.Hostname()
	if isDomainName := protocol.ValidateRPID(host) == nil; !isDomainName {
		slog.Warn(errNoRelyingParty.Message, "host", host)
		return nil, nil
	}
	timeout := webauthn.TimeoutConfig{Enforce: true, Timeout: challengeLifetime}
	return webauthn.New(&webauthn.Config{
		RPID:            host,
		RPDisplayName:   "Headland",
		RPOrigins:       []string{cfg.PublicURL.Scheme + "://" + cfg.PublicURL.Host},
		RPOpaqueOrigins: androidOrigins,
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
		Timeouts: webauthn.TimeoutsConfig{Login: timeout, Registration: timeout},
		// The iOS and Android clients report extension outputs that were not requested.
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
}

// getAndroidOrigins returns the origin that Android reports for an app signed with each certificate.
func getAndroidOrigins(fingerprints []string) ([]string, error) {
	var origins []string
	for _, fingerprint := range fingerprints {
		hash, err := hex.DecodeString(strings.ReplaceAll(fingerprint, ":", ""))
		if err != nil || len(hash) != sha256.Size || strings.Count(fingerprint, ":") != sha256.Size-1 {
			return nil, fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS: %q is not a SHA-256 hash of the form AB:CD:…", fingerprint)
		}
		origins = append(origins, "android:apk-key-hash:"+base64.RawURLEncoding.EncodeToString(hash))
	}
	return origins, nil
}

// logRefusal records the origin, because an app build that is missing from the configuration is the usual cause.
func logRefusal(ctx context.Context, clientData protocol.CollectedClientData, err error) {
	slog.WarnContext(ctx, "WebAuthn response was refused", "origin", fmt.Sprintf("%.200s", clientData.Origin), "error", err)
}
