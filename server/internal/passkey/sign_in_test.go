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
	s, phone := startWithRegisteredDevice(t)

	client := &Client{Server: s, Token: DecodeBody[api.Session](phone.signIn()).Token}

	assert.Equal(t, phone.user.ID, DecodeBody[api.Me](client.Get("/me")).User.ID)
}

func TestSignInRecordsLastUseAndBackupState(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	phone := newDevice(t, s.CreateUser("Anna Berg"))
	phone.authenticator.Options.BackupEligible = true
	phone.registerPasskey().RequireSuccess()
	phone.authenticator.Options.BackupState = true

	phone.signIn().RequireSuccess()

	stored := phone.listPasskeys()[0]
	assert.True(t, stored.IsSynced)
	assert.Equal(t, new(s.Now()), stored.LastUsedAt)
}

func TestUnrequestedExtensionOutputsAreIgnored(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)
	assertion := phone.createAssertion()
	assertion["clientExtensionResults"] = JSON{"largeBlob": JSON{}, "prf": nil}
	assertion["authenticatorAttachment"] = nil

	submitAssertion(s, assertion).RequireSuccess()
}

func TestReplayedAssertionIsRefused(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)
	assertion := phone.createAssertion()
	submitAssertion(s, assertion).RequireSuccess()

	submitAssertion(s, assertion).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestParallelReplaysIssueOneToken(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)
	assertion := phone.createAssertion()
	initialTokenCount := s.CountRows("tokens")

	RunConcurrently(5, func(int) Response { return submitAssertion(s, assertion) })

	assert.Equal(t, initialTokenCount+1, s.CountRows("tokens"))
}

func TestInvalidAssertionIsRefused(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)
	otherUser := s.CreateUser("Tom Keller")

	for name, alterDevice := range map[string]func(*device){
		"wrong origin":           func(d *device) { d.relyingParty.Origin = "https://other.test" },
		"wrong relying party":    func(d *device) { d.relyingParty.ID = "other.test" },
		"user not verified":      func(d *device) { d.authenticator.Options.UserNotVerified = true },
		"handle of another user": func(d *device) { d.authenticator.Options.UserHandle = otherUser.ID[:] },
		"unknown credential":     func(d *device) { d.credential.ID = []byte("unknown") },
		"wrong key":              func(d *device) { d.credential.Key = virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2).Key },
	} {
		t.Run(name, func(t *testing.T) {
			alteredPhone := *phone
			alterDevice(&alteredPhone)

			alteredPhone.signIn().RequireError(t, http.StatusUnauthorized, "unauthorized")
		})
	}
}

func TestMalformedAssertionIsRefused(t *testing.T) {
	t.Parallel()

	submitAssertion(StartServer(t), JSON{"id": 7}).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestDeviceBoundPasskeyWithRepeatedCounterIsRefused(t *testing.T) {
	t.Parallel()
	_, phone := startWithRegisteredDevice(t)
	phone.credential.Counter = 5
	phone.signIn().RequireSuccess()

	phone.signIn().RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)
	assertion := phone.createAssertion()

	s.AdvanceClock(5 * time.Minute)

	submitAssertion(s, assertion).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestExpiryJobDeletesOnlyOldChallenges(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)
	phone.createAssertion()
	s.AdvanceClock(5 * time.Minute)
	recentAssertion := phone.createAssertion()

	s.RunPeriodicJob(passkey.ExpireChallengesJob)

	assert.Equal(t, 1, s.CountRows("passkey_challenges"))
	submitAssertion(s, recentAssertion).RequireSuccess()
}

func TestDeletedPasskeyIsRefused(t *testing.T) {
	t.Parallel()
	_, phone := startWithRegisteredDevice(t)

	phone.user.Delete("/me/passkeys/" + phone.listPasskeys()[0].ID.String()).RequireSuccess()

	phone.signIn().RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestAccountDeletionDeletesPasskeys(t *testing.T) {
	t.Parallel()
	s, phone := startWithRegisteredDevice(t)

	phone.user.Delete("/me").RequireSuccess()

	assert.Zero(t, s.CountRows("passkeys"))
}
