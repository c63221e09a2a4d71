package passkey_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	"headland/internal/passkey"
	. "headland/internal/servertest"
)

func TestPasskeySignsItsOwnerIn(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)

	client := &Client{Server: s, Token: DecodeBody[api.Session](signIn(phone)).Token}

	assert.Equal(t, phone.User.ID, DecodeBody[api.Me](client.Get("/me")).User.ID)
}

func TestSignInRecordsLastUseAndBackupState(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	phone := s.CreateUser("Anna Berg").NewPasskeyDevice()
	phone.Authenticator.Options.BackupEligible = true
	phone.RegisterPasskey().RequireSuccess()
	phone.Authenticator.Options.BackupState = true

	signIn(phone).RequireSuccess()

	stored := listPasskeys(phone.User)[0]
	assert.True(t, stored.IsSynced)
	assert.Equal(t, new(s.Now()), stored.LastUsedAt)
}

func TestUnrequestedExtensionOutputsAreIgnored(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)
	assertion := phone.CreateAssertion()
	assertion["clientExtensionResults"] = JSON{"largeBlob": JSON{}, "prf": nil}
	assertion["authenticatorAttachment"] = nil

	submitAssertion(s, assertion).RequireSuccess()
}

func TestReplayedAssertionIsRefused(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)
	assertion := phone.CreateAssertion()
	submitAssertion(s, assertion).RequireSuccess()

	submitAssertion(s, assertion).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestParallelReplaysIssueOneToken(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)
	assertion := phone.CreateAssertion()
	initialTokenCount := s.CountRows("tokens")

	RunConcurrently(5, func(int) Response { return submitAssertion(s, assertion) })

	assert.Equal(t, initialTokenCount+1, s.CountRows("tokens"))
}

func TestInvalidAssertionIsRefused(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)
	otherUser := s.CreateUser("Tom Keller")

	for name, alterDevice := range map[string]func(*PasskeyDevice){
		"wrong origin":           func(d *PasskeyDevice) { d.RelyingParty.Origin = "https://other.test" },
		"wrong relying party":    func(d *PasskeyDevice) { d.RelyingParty.ID = "other.test" },
		"user not verified":      func(d *PasskeyDevice) { d.Authenticator.Options.UserNotVerified = true },
		"handle of another user": func(d *PasskeyDevice) { d.Authenticator.Options.UserHandle = otherUser.ID[:] },
		"unknown credential":     func(d *PasskeyDevice) { d.Credential.ID = []byte("unknown") },
		"wrong key": func(d *PasskeyDevice) {
			d.Credential.Key = virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2).Key
		},
	} {
		t.Run(name, func(t *testing.T) {
			alteredPhone := *phone
			alterDevice(&alteredPhone)

			signIn(&alteredPhone).RequireError(t, http.StatusUnauthorized, "unauthorized")
		})
	}
}

func TestMalformedAssertionIsRefused(t *testing.T) {
	t.Parallel()

	submitAssertion(StartServer(t), JSON{"id": 7}).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestDeviceBoundPasskeyWithRepeatedCounterIsRefused(t *testing.T) {
	t.Parallel()
	_, phone := startServerWithPasskey(t)
	phone.Credential.Counter = 5
	signIn(phone).RequireSuccess()

	signIn(phone).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)
	assertion := phone.CreateAssertion()

	s.AdvanceClock(5 * time.Minute)

	submitAssertion(s, assertion).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestExpiryJobDeletesOnlyOldChallenges(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)
	phone.CreateAssertion()
	s.AdvanceClock(5 * time.Minute)
	recentAssertion := phone.CreateAssertion()

	s.RunPeriodicJob(passkey.ExpireChallengesJob)

	assert.Equal(t, 1, s.CountRows("passkey_challenges"))
	submitAssertion(s, recentAssertion).RequireSuccess()
}

func TestDeletedPasskeyIsRefused(t *testing.T) {
	t.Parallel()
	_, phone := startServerWithPasskey(t)

	phone.User.Delete("/me/passkeys/" + listPasskeys(phone.User)[0].ID.String()).RequireSuccess()

	signIn(phone).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestAccountDeletionDeletesPasskeys(t *testing.T) {
	t.Parallel()
	s, phone := startServerWithPasskey(t)

	phone.User.Delete("/me").RequireSuccess()

	assert.Zero(t, s.CountRows("passkeys"))
}
