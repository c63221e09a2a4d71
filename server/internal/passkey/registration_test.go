package passkey_test

import (
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestRegisteredPasskeyIsListed(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	phone := s.CreateUser("Anna Berg").NewPasskeyDevice()

	created := DecodeBody[api.Passkey](phone.RegisterPasskey())

	assert.Equal(t, []api.Passkey{{ID: created.ID, Name: "iPhone", CreatedAt: s.Now()}}, listPasskeys(phone.User))
}

func TestCreationOptionsExcludeRegisteredPasskeys(t *testing.T) {
	t.Parallel()
	_, phone := startServerWithPasskey(t)

	options := phone.RequestCreationOptions()

	assert.Equal(t, []string{base64.RawURLEncoding.EncodeToString(phone.Credential.ID)}, options.ExcludeCredentials)
}

func TestRegistrationFromWrongOriginIsRefused(t *testing.T) {
	t.Parallel()
	phone := StartServer(t).CreateUser("Anna Berg").NewPasskeyDevice()
	phone.RelyingParty.Origin = "https://other.test"

	phone.RegisterPasskey().RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestChallengeOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	attestation := s.CreateUser("Anna Berg").NewPasskeyDevice().CreateAttestation()

	response := s.CreateUser("Tom Keller").Post("/me/passkeys", JSON{"name": "iPhone", "credential": attestation})

	response.RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestCredentialCannotBeRegisteredTwice(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)
	phone.User = s.CreateUser("Tom Keller")

	phone.RegisterPasskey().RequireError(t, http.StatusConflict, "passkey_exists")
}

func TestPasskeysAreLimitedToTwentyPerUser(t *testing.T) {
	t.Parallel()
	anna := StartServer(t).CreateUser("Anna Berg")
	for range 20 {
		anna.NewPasskeyDevice().RegisterPasskey().RequireSuccess()
	}

	anna.Post("/me/passkey-challenges", nil).RequireError(t, http.StatusConflict, "passkey_limit_reached")
}

func TestPasskeyOfAnotherUserCannotBeDeleted(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)

	response := s.CreateUser("Tom Keller").Delete("/me/passkeys/" + listPasskeys(phone.User)[0].ID.String())

	response.RequireError(t, http.StatusNotFound, "not_found")
}
