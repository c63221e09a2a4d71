package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/auth"
	. "headland/internal/servertest"
)

const day = 24 * time.Hour

func TestTokenIsStoredHashed(t *testing.T) {
	t.Parallel()
	s := StartServer(t)

	client := s.SignIn(email)

	assert.Equal(t, 1, s.CountRows("tokens WHERE token_hash = sha256($1)", []byte(client.Token)))
}

func TestTokenExpiresAfterNinetyDaysWithoutUse(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	client := s.SignIn(email)

	s.AdvanceClock(90 * day)

	client.Get("/me").RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestUseExtendsTokenLifetime(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	client := s.SignIn(email)
	s.AdvanceClock(89 * day)
	client.Get("/me").RequireSuccess()

	s.AdvanceClock(89 * day)
	s.RunPeriodicJob(auth.ExpireCredentialsJob)

	client.Get("/me").RequireSuccess()
}

func TestExpiryJobDeletesUnusedToken(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	s.SignIn(email)
	s.AdvanceClock(90 * day)

	s.RunPeriodicJob(auth.ExpireCredentialsJob)

	assert.Zero(t, s.CountRows("tokens"))
}

func TestSignOutRevokesOnlyCallingToken(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	firstPhone, secondPhone := s.SignIn(email), s.SignIn(email)

	firstPhone.Post("/auth/sign-out", nil).RequireSuccess()

	firstPhone.Get("/me").RequireError(t, http.StatusUnauthorized, "unauthorized")
	secondPhone.Get("/me").RequireSuccess()
}

func TestRevokedTokenCannotOpenSocket(t *testing.T) {
	t.Parallel()
	client := StartServer(t).SignIn(email)
	client.Post("/auth/sign-out", nil).RequireSuccess()

	_, reply, err := client.DialSocket()

	require.NoError(t, err)
	assert.Regexp(t, `^44\{"data":\{"code":"unauthorized"\}`, reply)
}
