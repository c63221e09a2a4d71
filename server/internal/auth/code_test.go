package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"headland/internal/auth"
	"headland/internal/mail"
	"headland/internal/server"
	. "headland/internal/servertest"
)

const (
	email = "anna@example.test"
	// wrongCode can never be generated, because it has seven digits.
	wrongCode = "0000000"
)

func TestFirstSignInCreatesUserWithoutName(t *testing.T) {
	t.Parallel()
	client := StartServer(t).SignIn(email)

	assert.Equal(t, email, client.Email)
	assert.Empty(t, client.DisplayName)
	assert.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, client.FriendCode)
}

func TestEmailIgnoresLetterCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	s := StartServer(t)

	assert.Equal(t, s.SignIn(email).ID, s.SignIn("  Anna@Example.TEST ").ID)
}

func TestPastedEmailIgnoresDirectionMarks(t *testing.T) {
	t.Parallel()
	s := StartServer(t)

	s.VerifyCode("\u202a"+email+"\u202c", s.RequestCode(email)).RequireSuccess()
}

func TestMalformedEmailIsRefused(t *testing.T) {
	t.Parallel()
	client := StartServer(t).NewAnonymousClient()

	for _, input := range []string{"anna", "Anna <a@example.test>", "a@example.test\r\nBcc: b@example.test", "a@b.test,c@d.test"} {
		client.Post("/auth/code/request", JSON{"email": input}).RequireError(t, http.StatusBadRequest, "validation_failed")
	}
}

func TestCodeIgnoresSpaces(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	code := s.RequestCode(email)

	s.VerifyCode(email, code[:3]+" "+code[3:]).RequireSuccess()
}

func TestPastedCodeIgnoresZeroWidthSpace(t *testing.T) {
	t.Parallel()
	s := StartServer(t)

	s.VerifyCode(email, s.RequestCode(email)+"\u200b").RequireSuccess()
}

func TestWrongCodeReportsRemainingAttempts(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	s.RequestCode(email)

	errorBody := s.VerifyCode(email, wrongCode).RequireError(t, http.StatusUnauthorized, "wrong_code")

	assert.Equal(t, new(4), errorBody.RemainingAttempts)
}

func TestFifthAttemptIsAccepted(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	code := s.RequestCode(email)
	RunConcurrently(4, func(int) Response { return s.VerifyCode(email, wrongCode) })

	s.VerifyCode(email, code).RequireSuccess()
}

func TestSixthAttemptIsRefusedAfterParallelAttempts(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	code := s.RequestCode(email)
	RunConcurrently(5, func(int) Response { return s.VerifyCode(email, wrongCode) })

	s.VerifyCode(email, code).RequireError(t, http.StatusUnauthorized, "wrong_code")
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	s := StartServer(t)

	s.VerifyCode(email, s.RequestCode("tom@example.test")).RequireError(t, http.StatusUnauthorized, "wrong_code")
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	code := s.RequestCode(email)

	RunConcurrently(5, func(int) Response { return s.VerifyCode(email, code) })

	assert.Equal(t, 1, s.CountRows("tokens"))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	code := s.RequestCode(email)

	s.AdvanceClock(10 * time.Minute)

	s.VerifyCode(email, code).RequireError(t, http.StatusUnauthorized, "wrong_code")
}

func TestNewCodeCancelsPreviousCode(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	previousCode := s.RequestCode(email)

	s.SignIn(email)

	s.VerifyCode(email, previousCode).RequireError(t, http.StatusUnauthorized, "wrong_code")
}

func TestCodeIsStoredHashed(t *testing.T) {
	t.Parallel()
	s := StartServer(t)

	code := s.RequestCode(email)

	assert.Equal(t, 1, s.CountRows("sign_in_codes WHERE position($1::bytea IN code_hash) = 0", []byte(code)))
}

func TestCodeRequestsAreLimitedToTenPerHour(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	requestCode := func(int) Response { return s.NewAnonymousClient().Post("/auth/code/request", JSON{"email": email}) }
	RunConcurrently(15, requestCode)
	s.AdvanceClock(59 * time.Minute)

	response := requestCode(0)

	response.RequireError(t, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
	assert.Equal(t, 10, s.CountRows("sign_in_codes"))
}

func TestExpiryJobDeletesOnlyOldCodes(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	s.RequestCode("old@example.test")
	s.AdvanceClock(time.Hour)
	code := s.RequestCode(email)

	s.RunPeriodicJob(auth.ExpireCredentialsJob)

	assert.Equal(t, 1, s.CountRows("sign_in_codes"))
	s.VerifyCode(email, code).RequireSuccess()
}

type failingMailSender struct{ err error }

func (s failingMailSender) Send(context.Context, mail.Message) error {
	return s.err
}

func startServerWithMailError(t *testing.T, err error) *Server {
	return StartServer(t, func(options *server.Options) { options.MailSender = failingMailSender{err: err} })
}

func TestUndeliveredCodeIsReportedAndNotStored(t *testing.T) {
	t.Parallel()
	s := startServerWithMailError(t, errors.New("connection refused"))

	response := s.NewAnonymousClient().Post("/auth/code/request", JSON{"email": email})

	response.RequireError(t, http.StatusServiceUnavailable, "unavailable")
	assert.Zero(t, s.CountRows("sign_in_codes"))
}

func TestAddressThatSMTPServerRefusesIsInvalidInput(t *testing.T) {
	t.Parallel()
	s := startServerWithMailError(t, mail.ErrInvalidRecipient)

	response := s.NewAnonymousClient().Post("/auth/code/request", JSON{"email": email})

	response.RequireError(t, http.StatusBadRequest, "validation_failed")
}
