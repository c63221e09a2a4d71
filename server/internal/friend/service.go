// Package friend manages the friendships between farms and service providers.
package friend

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/postgres"
	"headland/internal/push"
	"headland/internal/shortcode"
)

// Service implements the operations on friendships.
type Service struct {
	feature.Dependencies
	push *push.Service
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, pushService *push.Service) *Service {
	return &Service{Dependencies: dependencies, push: pushService}
}

// ListFriendships returns the friendships of the caller's farm and those in which the caller is the provider.
func (s *Service) ListFriendships(ctx context.Context, caller feature.Caller) ([]api.Friendship, error) {
	return listFriendships(ctx, s.Pool, caller.FarmID, caller.UserID)
}

// RequestFriendship creates a pending friendship with the user who has the friend code, or returns the existing one.
func (s *Service) RequestFriendship(
	ctx context.Context, caller feature.Caller, farmID uuid.UUID, friendCodeInput string,
) (api.Friendship, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Friendship, error) {
		if _, err := farm.LockParticipantsAsAdmin(ctx, tx, farmID, caller.UserID); err != nil {
			return api.Friendship{}, err
		}
		providerID, err := lockProvider(ctx, tx, farmID, shortcode.NormalizeInput(friendCodeInput))
		if err != nil {
			return api.Friendship{}, err
		}
		friendship, isInserted, err := getOrInsertFriendship(ctx, tx, farmID, providerID, s.Clock.Now())
		if err != nil || !isInserted {
			return friendship, err
		}
		if err := s.enqueueRequestNotification(ctx, tx, friendship, caller.UserID); err != nil {
			return api.Friendship{}, err
		}
		return friendship, publishFriendshipChange(ctx, tx, friendship, api.CollectionFriendships)
	})
}

// AcceptFriendship makes the caller a friend of the farm that sent the request.
func (s *Service) AcceptFriendship(ctx context.Context, caller feature.Caller, id uuid.UUID) (api.Friendship, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Friendship, error) {
		friendship, _, err := lockFriendship(ctx, tx, id, caller.UserID)
		if err != nil {
			return api.Friendship{}, err
		}
		if friendship.ProviderUserID != caller.UserID {
			return api.Friendship{}, apperror.NewForbidden("only the provider can accept friendship %s", id)
		}
		if friendship.Status == api.FriendshipStatusAccepted {
			return friendship, nil
		}
		if err := markFriendshipAccepted(ctx, tx, id); err != nil {
			return api.Friendship{}, err
		}
		friendship.Status = api.FriendshipStatusAccepted
		if err := s.enqueueAcceptanceNotification(ctx, tx, friendship); err != nil {
			return api.Friendship{}, err
		}
		return friendship, publishAccessChange(ctx, tx, friendship)
	})
}

// EndFriendship declines, withdraws or ends a friendship.
func (s *Service) EndFriendship(ctx context.Context, caller feature.Caller, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		friendship, relation, err := lockFriendship(ctx, tx, id, caller.UserID)
		if err != nil {
			return err
		}
		if friendship.ProviderUserID != caller.UserID && relation != farm.RelationAdmin {
			return apperror.NewForbidden("only the provider or an admin can end friendship %s", id)
		}
		return endFriendship(ctx, tx, friendship)
	})
}

// EndUserFriendships ends every friendship in which the user is the provider. The caller holds
// farm.LockParticipants for each of their farms.
func EndUserFriendships(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	friendships, err := listByProvider(ctx, tx, userID)
	if err != nil {
		return err
	}
	for _, friendship := range friendships {
		if err := endFriendship(ctx, tx, friendship); err != nil {
			return err
		}
	}
	return nil
}

// lockProvider returns the id of the user who has friendCode, unless that user is a member of the farm.
func lockProvider(ctx context.Context, tx pgx.Tx, farmID uuid.UUID, friendCode string) (uuid.UUID, error) {
	providerID, err := lockUserByFriendCode(ctx, tx, friendCode)
	if err != nil {
		return uuid.Nil, err
	}
	relation, err := farm.GetRelation(ctx, tx, farmID, providerID)
	if err == nil && relation.IsMember() {
		return uuid.Nil, apperror.NewConflict("already_member", "friendCode %s belongs to a member of the farm", friendCode)
	}
	return providerID, err
}

// lockFriendship takes the participant lock of the friendship's farm and returns the friendship with the user's relation
// to that farm. It returns not_found unless the user is the provider or a member.
func lockFriendship(ctx context.Context, tx pgx.Tx, id, userID uuid.UUID) (api.Friendship, farm.Relation, error) {
	friendship, err := getFriendship(ctx, tx, id)
	if err != nil {
		return api.Friendship{}, farm.RelationNone, err
	}
	if err := farm.LockParticipants(ctx, tx, friendship.FarmID); err != nil {
		return api.Friendship{}, farm.RelationNone, err
	}
	// The friendship may have changed while this transaction waited for the lock.
	if friendship, err = getFriendship(ctx, tx, id); err != nil {
		return api.Friendship{}, farm.RelationNone, err
	}
	relation, err := farm.GetRelation(ctx, tx, friendship.FarmID, userID)
	if err == nil && !relation.IsMember() && friendship.ProviderUserID != userID {
		return api.Friendship{}, farm.RelationNone, apperror.NewNotFound("friendship", id)
	}
	return friendship, relation, err
}

// endFriendship needs no call into other features: shares cascade from the row, and access to tasks and conversations is
// derived from it.
func endFriendship(ctx context.Context, tx pgx.Tx, friendship api.Friendship) error {
	if err := deleteFriendship(ctx, tx, friendship.ID); err != nil {
		return err
	}
	if err := push.DeleteFarmNotifications(ctx, tx, friendship.FarmID, friendship.ProviderUserID); err != nil {
		return err
	}
	return publishAccessChange(ctx, tx, friendship)
}

// publishAccessChange names every collection whose content depends on the friendship.
func publishAccessChange(ctx context.Context, tx pgx.Tx, friendship api.Friendship) error {
	return publishFriendshipChange(ctx, tx, friendship,
		api.CollectionFriendships, api.CollectionPlacemarks, api.CollectionTasks, api.CollectionConversations)
}

func publishFriendshipChange(ctx context.Context, tx pgx.Tx, friendship api.Friendship, collections ...api.Collection) error {
	audience := event.Audience{FarmID: friendship.FarmID, UserIDs: []uuid.UUID{friendship.ProviderUserID}}
	return event.PublishCollectionChange(ctx, tx, audience, collections...)
}
