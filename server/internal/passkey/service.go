// Package passkey registers passkeys and signs users in with them.
package passkey

import (
	"context"
	"encoding/json"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/config"
	"headland/internal/event"
	"headland/internal/feature"
)

// ExpireChallengesJob names the periodic job that deletes unanswered challenges.
const ExpireChallengesJob = "expire_passkey_challenges"

const challengeLifetime = 5 * time.Minute

// Service implements the WebAuthn ceremonies and the management of passkeys.
type Service struct {
	feature.Dependencies
	config config.Config
	// relyingParty is nil if the host of PUBLIC_URL is not a domain name.
	relyingParty *webauthn.WebAuthn
}

// NewService returns the service and schedules its periodic job.
func NewService(dependencies feature.Dependencies, cfg config.Config) (*Service, error) {
	relyingParty, err := newRelyingParty(cfg)
	if err != nil {
		return nil, err
	}
	service := &Service{Dependencies: dependencies, config: cfg, relyingParty: relyingParty}
	service.Jobs.AddPeriodicJob(ExpireChallengesJob, 10*time.Minute, service.expireChallenges)
	return service, nil
}

// ListPasskeys returns the caller's passkeys, oldest first.
func (s *Service) ListPasskeys(ctx context.Context, caller feature.Caller) ([]api.Passkey, error) {
	return listPasskeys(ctx, s.Pool, caller.UserID)
}

// DeletePasskey deletes one of the caller's passkeys.
func (s *Service) DeletePasskey(ctx context.Context, caller feature.Caller, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := deletePasskey(ctx, tx, caller.UserID, id); err != nil {
			return err
		}
		return publishChange(ctx, tx, caller.UserID)
	})
}

func (s *Service) beginCeremony(
	ctx context.Context, session *webauthn.SessionData, options any,
) (api.PasskeyCeremony, error) {
	encodedOptions, err := json.Marshal(options)
	if err != nil {
		return api.PasskeyCeremony{}, err
	}
	return api.PasskeyCeremony{Options: encodedOptions}, insertChallenge(ctx, s.Pool, session, s.Clock.Now())
}

// consumeChallenge runs outside any transaction, so that a refused response also uses the challenge up. It returns
// pgx.ErrNoRows for a challenge that is unknown, expired or used.
func (s *Service) consumeChallenge(ctx context.Context, challenge string) (webauthn.SessionData, error) {
	return deleteChallenge(ctx, s.Pool, challenge, s.Clock.Now().Add(-challengeLifetime))
}

func (s *Service) expireChallenges(ctx context.Context) error {
	return deleteChallengesCreatedBefore(ctx, s.Pool, s.Clock.Now().Add(-challengeLifetime))
}

func publishChange(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	return event.PublishCollectionChange(ctx, tx, event.Audience{UserIDs: []uuid.UUID{userID}}, api.CollectionPasskeys)
}
