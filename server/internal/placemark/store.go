package placemark

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/photo"
	"headland/internal/postgres"
)

// listByIDs returns the placemarks with their photos, as a member sees them. It does not authorize.
func listByIDs(ctx context.Context, db postgres.Querier, ids []uuid.UUID) ([]api.Placemark, error) {
	placemarks, err := postgres.QueryRecords[api.Placemark](ctx, db, `
		SELECT id, farm_id, creator_id, type, name, note, lat, lng, visibility, revision, created_at, updated_at,
			(SELECT name FROM farms WHERE id = placemarks.farm_id) AS farm_name,
			(SELECT person FROM farm_participants WHERE farm_id = placemarks.farm_id AND user_id = creator_id) AS creator,
			ARRAY(
				SELECT provider_user_id FROM placemark_shares JOIN friendships ON friendships.id = friendship_id
				WHERE placemark_id = placemarks.id
				ORDER BY provider_user_id
			) AS shared_friend_ids
		FROM placemarks
		WHERE id = ANY($1)
		ORDER BY seq, id`,
		ids)
	if err != nil {
		return nil, err
	}
	photosByOwnerID, err := photo.ListByOwners(ctx, db, api.PhotoOwnerTypePlacemark, ids)
	for index, placemark := range placemarks {
		placemarks[index].Photos = photosByOwnerID[placemark.ID]
	}
	return placemarks, err
}

func getPlacemark(ctx context.Context, db postgres.Querier, id uuid.UUID) (api.Placemark, error) {
	placemarks, err := listByIDs(ctx, db, []uuid.UUID{id})
	if err != nil {
		return api.Placemark{}, err
	}
	if len(placemarks) == 0 {
		return api.Placemark{}, newNotFound(id)
	}
	return placemarks[0], nil
}

func getFarmID(ctx context.Context, db postgres.Querier, id uuid.UUID) (uuid.UUID, error) {
	farmID, err := postgres.QueryValue[uuid.UUID](ctx, db, `SELECT farm_id FROM placemarks WHERE id = $1`, id)
	return farmID, postgres.ReplaceNoRows(err, newNotFound(id))
}

func lockPlacemark(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	_, err := db.Exec(ctx, `SELECT FROM placemarks WHERE id = $1 FOR NO KEY UPDATE`, id)
	return err
}

// insertPlacemark returns false if a placemark with that id exists.
func insertPlacemark(
	ctx context.Context, db postgres.Querier, farmID, creatorID uuid.UUID, creation api.PlacemarkCreation, createdAt time.Time,
) (bool, error) {
	commandTag, err := db.Exec(ctx, `
		INSERT INTO placemarks (id, farm_id, creator_id, type, name, note, lat, lng, visibility, created_at, updated_at, seq)
		VALUES ($1, $2, $3, $4, $5, coalesce($6, ''), $7, $8, $9, $10, $10,
			(SELECT coalesce(max(seq) + 1, 0) FROM placemarks WHERE farm_id = $2))
		ON CONFLICT (id) DO NOTHING`,
		creation.ID, farmID, creatorID, creation.Type, creation.Name, creation.Note, creation.Lat, creation.Lng,
		creation.Visibility, createdAt)
	return commandTag.RowsAffected() > 0, err
}

// requireUndeletedID returns not_found for the id of a deleted placemark. Call it after insertPlacemark, which waits
// for a deletion in progress.
func requireUndeletedID(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	isDeleted, err := postgres.QueryValue[bool](ctx, db, `SELECT EXISTS (SELECT FROM deleted_placemarks WHERE id = $1)`, id)
	if isDeleted {
		return newNotFound(id)
	}
	return err
}

// updatePlacemark writes the editable fields and the shares.
func updatePlacemark(ctx context.Context, db postgres.Querier, placemark api.Placemark) error {
	_, err := db.Exec(ctx, `
		UPDATE placemarks
		SET type = $2, name = $3, note = $4, lat = $5, lng = $6, visibility = $7, updated_at = $8, revision = revision + 1
		WHERE id = $1`,
		placemark.ID, placemark.Type, placemark.Name, placemark.Note, placemark.Lat, placemark.Lng, placemark.Visibility,
		placemark.UpdatedAt)
	if err != nil {
		return err
	}
	return replaceShares(ctx, db, placemark.ID, placemark.FarmID, placemark.SharedFriendIds)
}

func incrementRevision(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	_, err := db.Exec(ctx, `UPDATE placemarks SET revision = revision + 1 WHERE id = $1`, id)
	return err
}

// filterAcceptedFriends returns those of userIDs who are accepted friends of the farm, in the order that listByIDs uses.
func filterAcceptedFriends(
	ctx context.Context, db postgres.Querier, farmID uuid.UUID, userIDs []uuid.UUID,
) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db, `
		SELECT provider_user_id FROM friendships
		WHERE farm_id = $1 AND provider_user_id = ANY($2) AND status = 'accepted'
		ORDER BY provider_user_id`,
		farmID, userIDs)
}

// replaceShares ignores a user who is not an accepted friend, so that a friend's removal does not make the server refuse
// a placemark that was saved offline.
func replaceShares(ctx context.Context, db postgres.Querier, id, farmID uuid.UUID, friendIDs []uuid.UUID) error {
	if _, err := db.Exec(ctx, `DELETE FROM placemark_shares WHERE placemark_id = $1`, id); err != nil {
		return err
	}
	_, err := db.Exec(ctx, `
		INSERT INTO placemark_shares (placemark_id, friendship_id)
		SELECT $1, id FROM friendships WHERE farm_id = $2 AND provider_user_id = ANY($3) AND status = 'accepted'`,
		id, farmID, friendIDs)
	return err
}

func deletePlacemark(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	_, err := db.Exec(ctx, `
		WITH deleted AS (DELETE FROM placemarks WHERE id = $1 RETURNING id, farm_id)
		INSERT INTO deleted_placemarks (id, farm_id) SELECT id, farm_id FROM deleted`,
		id)
	return err
}

// TransferCreatedPlacemarks passes each placemark that the user created to the owner of its farm. It publishes no event.
func TransferCreatedPlacemarks(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE placemarks SET creator_id = farms.owner_id, revision = revision + 1
		FROM farms
		WHERE farms.id = farm_id AND creator_id = $1`,
		userID)
	return err
}
