// Package account implements the operations on a user's account that span several features.
package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/auth"
	"headland/internal/event"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/location"
	"headland/internal/postgres"
	"headland/internal/track"
	"headland/internal/user"
)

// Service implements the operations on the caller's account.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetMe returns the caller with their farm and membership, if any.
func (s *Service) GetMe(ctx context.Context, caller feature.Caller) (api.Me, error) {
	account, err := user.GetByID(ctx, s.Pool, caller.UserID)
	if err != nil {
		return api.Me{}, err
	}
	callerFarm, farmErr := farm.GetByMember(ctx, s.Pool, caller.UserID)
	membership, membershipErr := farm.GetMembership(ctx, s.Pool, caller.UserID)
	err = errors.Join(farmErr, membershipErr)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Me{User: account}, nil
	}
	return api.Me{User: account, Farm: &callerFarm, Membership: &membership}, err
}

// UpdateProfile changes the caller's name or colour.
func (s *Service) UpdateProfile(ctx context.Context, caller feature.Caller, update api.ProfileUpdate) (api.User, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.User, error) {
		account, err := user.UpdateProfile(ctx, tx, caller.UserID, update)
		if err != nil {
			return api.User{}, err
		}
		farmIDs, err := listRelatedFarmIDs(ctx, tx, caller.UserID)
		if err != nil {
			return api.User{}, err
		}
		if err := publishParticipantChanges(ctx, tx, farmIDs); err != nil {
			return api.User{}, err
		}
		audience := event.Audience{UserIDs: []uuid.UUID{caller.UserID}}
		return account, event.PublishCollectionChange(ctx, tx, audience, api.CollectionMe)
	})
}

// SignOut ends the sharing that the caller's token turned on, with its machine session, and revokes the token.
func (s *Service) SignOut(ctx context.Context, caller feature.Caller) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := location.EndSharingOfToken(ctx, tx, caller); err != nil {
			return err
		}
		if err := s.endSessionUnlessSharing(ctx, tx, caller.UserID); err != nil {
			return err
		}
		return auth.RevokeToken(ctx, tx, caller.UserID, caller.TokenID)
	})
}

// endSessionUnlessSharing frees the user's machine, unless another of their phones is sharing and so is recording.
func (s *Service) endSessionUnlessSharing(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	membership, err := farm.GetMembership(ctx, tx, userID)
	if err != nil || membership.SharingOn {
		return postgres.ReplaceNoRows(err, nil)
	}
	return track.EndDriverSession(ctx, tx, userID, s.Clock.Now())
}

func publishParticipantChanges(ctx context.Context, tx pgx.Tx, farmIDs []uuid.UUID) error {
	for _, farmID := range farmIDs {
		if err := farm.PublishParticipantChange(ctx, tx, farmID); err != nil {
			return err
		}
	}
	return nil
}
