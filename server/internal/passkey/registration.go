package passkey

import (
	"context"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/feature"
	"headland/internal/postgres"
)

const maxPasskeysPerUser = 20

var errRegistrationRefused = apperror.NewValidationFailed(
	"credential: is malformed, fails verification or answers no open challenge")

// BeginRegistration returns the options with which the caller's device creates a passkey.
func (s *Service) BeginRegistration(ctx context.Context, caller feature.Caller) (api.PasskeyCeremony, error) {
	if s.relyingParty == nil {
		return api.PasskeyCeremony{}, errNoRelyingParty
	}
	owner, err := postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (credentialOwner, error) {
		return lockOwnerBelowLimit(ctx, tx, caller.UserID)
	})
	if err != nil {
		return api.PasskeyCeremony{}, err
	}
	exclusions := webauthn.WithExclusions(owner.credentials.CredentialDescriptors())
	creation, session, err := s.relyingParty.BeginRegistration(owner, exclusions)
	if err != nil {
		return api.PasskeyCeremony{}, err
	}
	return s.beginCeremony(ctx, session, creation.Response)
}

// FinishRegistration verifies and stores the credential that the caller's device created.
func (s *Service) FinishRegistration(
	ctx context.Context, caller feature.Caller, registration api.PasskeyRegistration,
) (api.Passkey, error) {
	if s.relyingParty == nil {
		return api.Passkey{}, errNoRelyingParty
	}
	response, err := protocol.ParseCredentialCreationResponseBytes(registration.Credential)
	if err != nil {
		return api.Passkey{}, errRegistrationRefused
	}
	clientData := response.Response.CollectedClientData
	session, err := s.consumeChallenge(ctx, clientData.Challenge)
	if err != nil {
		return api.Passkey{}, postgres.ReplaceNoRows(err, errRegistrationRefused)
	}
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Passkey, error) {
		owner, err := lockOwnerBelowLimit(ctx, tx, caller.UserID)
		if err != nil {
			return api.Passkey{}, err
		}
		credential, err := s.relyingParty.CreateCredential(owner, session, response)
		if err != nil {
			logRefusal(ctx, clientData, err)
			return api.Passkey{}, errRegistrationRefused
		}
		passkey, err := insertPasskey(ctx, tx, caller.UserID, registration.Name, credential, s.Clock.Now())
		if err != nil {
			return api.Passkey{}, err
		}
		return passkey, publishChange(ctx, tx, caller.UserID)
	})
}

func lockOwnerBelowLimit(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (credentialOwner, error) {
	owner, err := lockOwner(ctx, tx, userID)
	if err == nil && len(owner.credentials) >= maxPasskeysPerUser {
		err = apperror.NewConflict("passkey_limit_reached", "limit of %d passkeys per user reached", maxPasskeysPerUser)
	}
	return owner, err
}
