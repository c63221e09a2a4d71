package passkey_test

import (
	"bytes"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/x509"
	"encoding/json"
	"testing"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// device is a software authenticator that holds one credential of user.
type device struct {
	t             *testing.T
	user          *Client
	relyingParty  virtualwebauthn.RelyingParty
	authenticator virtualwebauthn.Authenticator
	credential    virtualwebauthn.Credential
}

func newDevice(t *testing.T, user *Client) *device {
	return &device{
		t:             t,
		user:          user,
		relyingParty:  virtualwebauthn.RelyingParty{ID: "headland.test", Origin: "https://headland.test"},
		authenticator: virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{UserHandle: user.ID[:]}),
		credential:    newCredential(t),
	}
}

// newCredential returns a credential with a random id and a fixed key. virtualwebauthn omits the leading zeros of a
// key's coordinates, which makes 1 in 128 random keys invalid.
func newCredential(t *testing.T) virtualwebauthn.Credential {
	key, err := ecdsa.ParseRawPrivateKey(elliptic.P256(), bytes.Repeat([]byte{1}, 32))
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return virtualwebauthn.NewCredentialWithImportedKey(virtualwebauthn.KeyTypeEC2, encodedKey)
}

// startWithRegisteredDevice starts a server on which a new user has one passkey.
func startWithRegisteredDevice(t *testing.T) (*Server, *device) {
	s := StartServer(t)
	phone := newDevice(t, s.CreateUser("Anna Berg"))
	phone.registerPasskey().RequireSuccess()
	return s, phone
}

func (d *device) requestCreationOptions() virtualwebauthn.AttestationOptions {
	ceremony := DecodeBody[api.PasskeyCeremony](d.user.Post("/me/passkey-challenges", nil))
	options, err := virtualwebauthn.ParseAttestationOptions(string(ceremony.Options))
	require.NoError(d.t, err)
	return *options
}

func (d *device) createAttestation() JSON {
	options := d.requestCreationOptions()
	return d.decodeCredential(virtualwebauthn.CreateAttestationResponse(d.relyingParty, d.authenticator, d.credential, options))
}

func (d *device) createAssertion() JSON {
	ceremony := DecodeBody[api.PasskeyCeremony](d.user.Server.NewAnonymousClient().Post("/auth/passkey/request", nil))
	options, err := virtualwebauthn.ParseAssertionOptions(string(ceremony.Options))
	require.NoError(d.t, err)
	return d.decodeCredential(virtualwebauthn.CreateAssertionResponse(d.relyingParty, d.authenticator, d.credential, *options))
}

func (d *device) decodeCredential(encodedCredential string) JSON {
	var credential JSON
	require.NoError(d.t, json.Unmarshal([]byte(encodedCredential), &credential))
	return credential
}

func (d *device) registerPasskey() Response {
	return submitAttestation(d.user, d.createAttestation())
}

func (d *device) signIn() Response {
	return submitAssertion(d.user.Server, d.createAssertion())
}

func (d *device) listPasskeys() []api.Passkey {
	return DecodeItems[api.Passkey](d.user.Get("/me/passkeys"))
}

func submitAttestation(user *Client, credential JSON) Response {
	return user.Post("/me/passkeys", JSON{"name": "iPhone", "credential": credential})
}

func submitAssertion(s *Server, credential JSON) Response {
	return s.NewAnonymousClient().Post("/auth/passkey/verify", JSON{"credential": credential})
}
