package servertest

import (
	"bytes"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/x509"
	"testing"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
)

// PasskeyDevice is a software authenticator that holds one credential of User.
type PasskeyDevice struct {
	User          *Client
	RelyingParty  virtualwebauthn.RelyingParty
	Authenticator virtualwebauthn.Authenticator
	Credential    virtualwebauthn.Credential
}

// NewPasskeyDevice returns a device whose credential is not yet registered.
func (c *Client) NewPasskeyDevice() *PasskeyDevice {
	publicURL := c.Server.Config.PublicURL
	return &PasskeyDevice{
		User:          c,
		RelyingParty:  virtualwebauthn.RelyingParty{ID: publicURL.Hostname(), Origin: publicURL.String()},
		Authenticator: virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{UserHandle: c.ID[:]}),
		Credential:    newPasskeyCredential(c.Server.t),
	}
}

// newPasskeyCredential returns a credential with a random id and a fixed key. virtualwebauthn omits the leading zeros
// of a key's coordinates, which makes 1 in 128 random keys invalid.
func newPasskeyCredential(t testing.TB) virtualwebauthn.Credential {
	key, err := ecdsa.ParseRawPrivateKey(elliptic.P256(), bytes.Repeat([]byte{1}, 32))
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return virtualwebauthn.NewCredentialWithImportedKey(virtualwebauthn.KeyTypeEC2, encodedKey)
}

// RequestCreationOptions begins a registration.
func (d *PasskeyDevice) RequestCreationOptions() virtualwebauthn.AttestationOptions {
	ceremony := DecodeBody[api.PasskeyCeremony](d.User.Post("/me/passkey-challenges", nil))
	options, err := virtualwebauthn.ParseAttestationOptions(string(ceremony.Options))
	require.NoError(d.User.Server.t, err)
	return *options
}

// CreateAttestation begins a registration and returns the credential that finishes it.
func (d *PasskeyDevice) CreateAttestation() JSON {
	options := d.RequestCreationOptions()
	response := virtualwebauthn.CreateAttestationResponse(d.RelyingParty, d.Authenticator, d.Credential, options)
	return decodeJSON[JSON](d.User.Server.t, []byte(response))
}

// CreateAssertion begins a sign-in and returns the credential that finishes it.
func (d *PasskeyDevice) CreateAssertion() JSON {
	s := d.User.Server
	ceremony := DecodeBody[api.PasskeyCeremony](s.NewAnonymousClient().Post("/auth/passkey/request", nil))
	options, err := virtualwebauthn.ParseAssertionOptions(string(ceremony.Options))
	require.NoError(s.t, err)
	response := virtualwebauthn.CreateAssertionResponse(d.RelyingParty, d.Authenticator, d.Credential, *options)
	return decodeJSON[JSON](s.t, []byte(response))
}

// RegisterPasskey performs a whole registration under the name "iPhone".
func (d *PasskeyDevice) RegisterPasskey() Response {
	return d.User.Post("/me/passkeys", JSON{"name": "iPhone", "credential": d.CreateAttestation()})
}
