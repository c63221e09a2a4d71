package passkey

import (
	"context"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/auth"
	"headland/internal/postgres"
)

var errAssertionRefused = apperror.NewUnauthorized(
	"credential is malformed, is not registered, fails verification or answers no open challenge")

// BeginSignIn returns the options with which a device offers its passkeys. They name no user.
func (s *Service) BeginSignIn(ctx context.Context) (api.PasskeyCeremony, error) {
	if s.relyingParty == nil {
		return api.PasskeyCeremony{}, errNoRelyingParty
	}
	assertion, session, err := s.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return api.PasskeyCeremony{}, err
	}
	return s.beginCeremony(ctx, session, assertion.Response)
}

// FinishSignIn exchanges an assertion for a session of the passkey's owner.
func (s *Service) FinishSignIn(ctx context.Context, assertion api.PasskeyAssertion) (api.Session, error) {
	if s.relyingParty == nil {
		return api.Session{}, errNoRelyingParty
	}
	response, err := protocol.ParseCredentialRequestResponseBytes(assertion.Credential)
	if err != nil {
		return api.Session{}, errAssertionRefused
	}
	session, err := s.consumeChallenge(ctx, response.Response.CollectedClientData.Challenge)
	if err != nil {
		return api.Session{}, postgres.ReplaceNoRows(err, errAssertionRefused)
	}
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Session, error) {
		account, err := s.verifyAssertion(ctx, tx, session, response)
		if err != nil {
			return api.Session{}, err
		}
		if err := publishChange(ctx, tx, account.ID); err != nil {
			return api.Session{}, err
		}
		return auth.CreateSession(ctx, tx, account, s.Clock.Now())
	})
}

// verifyAssertion returns the owner of the passkey that signed response, and records the use of the passkey.
func (s *Service) verifyAssertion(
	ctx context.Context, tx pgx.Tx, session webauthn.SessionData, response *protocol.ParsedCredentialAssertionData,
) (api.User, error) {
	ownerID, err := getOwnerID(ctx, tx, response.RawID)
	if err != nil {
		return api.User{}, postgres.ReplaceNoRows(err, errAssertionRefused)
	}
	owner, err := lockOwner(ctx, tx, ownerID)
	if err != nil {
		return api.User{}, err
	}
	// ValidatePasskeyLogin compares the response's user handle with the id of this owner.
	getOwner := func(_, _ []byte) (webauthn.User, error) { return owner, nil }
	_, credential, err := s.relyingParty.ValidatePasskeyLogin(getOwner, session, response)
	if err != nil {
		logRefusal(ctx, response.Response.CollectedClientData, err)
		return api.User{}, errAssertionRefused
	}
	// A signature counter that did not increase reveals a copied key, which is legitimate only for a synced passkey.
	if credential.Authenticator.CloneWarning && !credential.Flags.BackupEligible {
		return api.User{}, errAssertionRefused
	}
	return owner.account, updateCredential(ctx, tx, credential, s.Clock.Now())
}
