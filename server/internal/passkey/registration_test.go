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
	phone := newDevice(t, s.CreateUser("Anna Berg"))

	created := DecodeBody[api.Passkey](phone.registerPasskey())

	assert.Equal(t, []api.Passkey{{ID: created.ID, Name: "iPhone", CreatedAt: s.Now()}}, phone.listPasskeys())
}

func TestCreationOptionsExcludeRegisteredPasskeys(t *testing.T) {
	t.Parallel()
	_, phone := startWithRegisteredDevice(t)

	options := phone.requestCreationOptions()

	assert.Equal(t, []string{base64.RawURLEncoding.EncodeToString(phone.credential.ID)}, options.ExcludeCredentials)
}

func TestRegistrationFromWrongOriginIsRefused(t *testing.T) {
	t.Parallel()
	phone := newDevice(t, StartServer(t).CreateUser("Anna Berg"))
	phone.relyingParty.Origin = "https://other.test"

	phone.registerPasskey().RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestChallengeOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	attestation := newDevice(t, s.CreateUser("Anna Berg")).createAttestation()

	submitAttestation(s.CreateUser("Tom Keller"), attestation).RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestCredentialCannotBeRegisteredTwice(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)
	phone.user = s.CreateUser("Tom Keller")

	phone.registerPasskey().RequireError(t, http.StatusConflict, "passkey_exists")
}

func TestPasskeysAreLimitedToTwentyPerUser(t *testing.T) {
	t.Parallel()
	anna := StartServer(t).CreateUser("Anna Berg")
	for range 20 {
		newDevice(t, anna).registerPasskey().RequireSuccess()
	}

	anna.Post("/me/passkey-challenges", nil).RequireError(t, http.StatusConflict, "passkey_limit_reached")
}

func TestPasskeyOfAnotherUserCannotBeDeleted(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)

	response := s.CreateUser("Tom Keller").Delete("/me/passkeys/" + phone.listPasskeys()[0].ID.String())

	response.RequireError(t, http.StatusNotFound, "not_found")
}
