package placemark

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/postgres"
)

func newNotFound(id uuid.UUID) error {
	return apperror.NewNotFound("placemark", id)
}

// getVisiblePlacemark returns the placemark and the user's relation to its farm, or not_found if the user may not see it.
func getVisiblePlacemark(
	ctx context.Context, db postgres.Querier, id, userID uuid.UUID,
) (api.Placemark, farm.Relation, error) {
	placemark, err := getPlacemark(ctx, db, id)
	if err != nil {
		return api.Placemark{}, farm.RelationNone, err
	}
	relation, err := farm.GetRelation(ctx, db, placemark.FarmID, userID)
	if err == nil && !relation.IsMember() && !slices.Contains(placemark.SharedFriendIds, userID) {
		return api.Placemark{}, farm.RelationNone, newNotFound(id)
	}
	return placemark, relation, err
}

// getOwnPlacemark returns not_found unless the user created the placemark in the farm.
func getOwnPlacemark(ctx context.Context, db postgres.Querier, id, farmID, userID uuid.UUID) (api.Placemark, error) {
	placemark, err := getPlacemark(ctx, db, id)
	if err == nil && (placemark.FarmID != farmID || placemark.CreatorID != userID) {
		return api.Placemark{}, newNotFound(id)
	}
	return placemark, err
}

// lockEditablePlacemark locks the placemark and authorizes a write, which any member of its farm can make.
func lockEditablePlacemark(ctx context.Context, tx pgx.Tx, id, userID uuid.UUID) (api.Placemark, farm.Relation, error) {
	farmID, err := getFarmID(ctx, tx, id)
	if err != nil {
		return api.Placemark{}, farm.RelationNone, err
	}
	if _, err := farm.LockRelation(ctx, tx, farmID, userID); err != nil {
		return api.Placemark{}, farm.RelationNone, err
	}
	if err := lockPlacemark(ctx, tx, id); err != nil {
		return api.Placemark{}, farm.RelationNone, err
	}
	placemark, relation, err := getVisiblePlacemark(ctx, tx, id, userID)
	if err == nil && !relation.IsMember() {
		return api.Placemark{}, farm.RelationNone, apperror.NewForbidden("a friend cannot change placemark %s", id)
	}
	return placemark, relation, err
}

// lockManageablePlacemark is lockEditablePlacemark followed by authorizeManagement.
func lockManageablePlacemark(ctx context.Context, tx pgx.Tx, id, userID uuid.UUID) (api.Placemark, error) {
	placemark, relation, err := lockEditablePlacemark(ctx, tx, id, userID)
	if err != nil {
		return api.Placemark{}, err
	}
	return placemark, authorizeManagement(placemark, userID, relation)
}

// authorizeManagement returns forbidden unless the member may delete the placemark and change who sees it.
func authorizeManagement(placemark api.Placemark, userID uuid.UUID, relation farm.Relation) error {
	if relation == farm.RelationAdmin || placemark.CreatorID == userID {
		return nil
	}
	return apperror.NewForbidden(
		"only its creator or an admin can delete placemark %s or change its visibility", placemark.ID)
}

// redactForFriend removes the ids of the other friends from a placemark that is shared with friendID.
func redactForFriend(placemark api.Placemark, friendID uuid.UUID) api.Placemark {
	placemark.SharedFriendIds = []uuid.UUID{friendID}
	return placemark
}
