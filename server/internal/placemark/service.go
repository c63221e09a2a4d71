// Package placemark manages placemarks and their shares with friends.
package placemark

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/photo"
	"headland/internal/postgres"
)

// Service implements the operations on placemarks.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// CreatePlacemark adds a placemark to the farm, or returns the one that the caller has already created with that id.
func (s *Service) CreatePlacemark(
	ctx context.Context, caller feature.Caller, farmID uuid.UUID, creation api.PlacemarkCreation,
) (api.Placemark, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Placemark, error) {
		if _, err := farm.LockMember(ctx, tx, farmID, caller.UserID); err != nil {
			return api.Placemark{}, err
		}
		isInserted, err := insertPlacemark(ctx, tx, farmID, caller.UserID, creation, s.Clock.CapTime(creation.UpdatedAt))
		if err != nil {
			return api.Placemark{}, err
		}
		if !isInserted {
			return getOwnPlacemark(ctx, tx, creation.ID, farmID, caller.UserID)
		}
		if err := requireUndeletedID(ctx, tx, creation.ID); err != nil {
			return api.Placemark{}, err
		}
		if creation.Visibility == api.PlacemarkVisibilityFarmAndFriends && creation.SharedFriendIds != nil {
			if err := replaceShares(ctx, tx, creation.ID, farmID, *creation.SharedFriendIds); err != nil {
				return api.Placemark{}, err
			}
		}
		return publishPlacemark(ctx, tx, creation.ID)
	})
}

// GetPlacemark returns a placemark that the caller may see.
func (s *Service) GetPlacemark(ctx context.Context, caller feature.Caller, id uuid.UUID) (api.Placemark, error) {
	placemark, relation, err := getVisiblePlacemark(ctx, s.Pool, id, caller.UserID)
	if relation == farm.RelationFriend {
		placemark = redactForFriend(placemark, caller.UserID)
	}
	return placemark, err
}

// SharePlacemark adds the accepted friend friendID to those who see the placemark.
func (s *Service) SharePlacemark(
	ctx context.Context, caller feature.Caller, id, friendID uuid.UUID,
) (api.Placemark, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Placemark, error) {
		placemark, err := lockManageablePlacemark(ctx, tx, id, caller.UserID)
		if err != nil || slices.Contains(placemark.SharedFriendIds, friendID) {
			return placemark, err
		}
		relation, err := farm.GetRelation(ctx, tx, placemark.FarmID, friendID)
		if err != nil {
			return api.Placemark{}, err
		}
		if relation != farm.RelationFriend {
			return api.Placemark{}, apperror.NewNotFound("friend", friendID)
		}
		placemark.Visibility = api.PlacemarkVisibilityFarmAndFriends
		placemark.SharedFriendIds = append(placemark.SharedFriendIds, friendID)
		if err := updatePlacemark(ctx, tx, placemark); err != nil {
			return api.Placemark{}, err
		}
		return publishPlacemark(ctx, tx, id)
	})
}

// DeletePlacemark deletes a placemark with its photos.
func (s *Service) DeletePlacemark(ctx context.Context, caller feature.Caller, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		placemark, err := lockManageablePlacemark(ctx, tx, id, caller.UserID)
		if err != nil {
			return err
		}
		if err := photo.DeleteByOwner(ctx, tx, api.PhotoOwnerTypePlacemark, id); err != nil {
			return err
		}
		if err := deletePlacemark(ctx, tx, id); err != nil {
			return err
		}
		return publishRemoval(ctx, tx, id, event.Audience{FarmID: placemark.FarmID, UserIDs: placemark.SharedFriendIds})
	})
}
