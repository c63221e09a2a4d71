package auth

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/feature"
	"headland/internal/postgres"
)

const (
	tokenIdleTimeout = 90 * 24 * time.Hour
	// tokenUseResolution limits how often authentication writes a token's last use.
	tokenUseResolution = time.Hour
)

// ErrInvalidToken is returned for a token that does not identify a user.
var ErrInvalidToken = apperror.NewUnauthorized("token is missing, expired or revoked")

// CreateSession issues a token for account. Only its hash is stored.
func CreateSession(ctx context.Context, tx pgx.Tx, account api.User, now time.Time) (api.Session, error) {
	token := rand.Text()
	return api.Session{Token: token, User: account}, insertToken(ctx, tx, account.ID, hashSecret(token), now)
}

// AuthenticateToken returns the caller that token identifies and extends the token's lifetime.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (feature.Caller, error) {
	now := s.Clock.Now()
	stored, err := getToken(ctx, s.Pool, hashSecret(token), now.Add(-tokenIdleTimeout))
	if err != nil {
		return feature.Caller{}, postgres.ReplaceNoRows(err, ErrInvalidToken)
	}
	if now.Sub(stored.LastUsedAt) > tokenUseResolution {
		return stored.Caller, recordTokenUse(ctx, s.Pool, stored.TokenID, now)
	}
	return stored.Caller, nil
}

// RevokeToken deletes a token and disconnects its sockets.
func RevokeToken(ctx context.Context, tx pgx.Tx, userID, tokenID uuid.UUID) error {
	if err := deleteToken(ctx, tx, tokenID); err != nil {
		return err
	}
	return event.PublishTokenRevocation(ctx, tx, userID, tokenID)
}

// DeleteCredentials revokes all tokens of account and deletes the sign-in codes of its address.
func DeleteCredentials(ctx context.Context, tx pgx.Tx, account api.User) error {
	tokenIDs, err := listTokenIDs(ctx, tx, account.ID)
	if err != nil {
		return err
	}
	for _, tokenID := range tokenIDs {
		if err := RevokeToken(ctx, tx, account.ID, tokenID); err != nil {
			return err
		}
	}
	return deleteCodesByEmail(ctx, tx, account.Email)
}
