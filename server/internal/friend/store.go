package friend

import (
	"context"
	"time"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
)

const selectFriendships = `
	SELECT friendships.id, farm_id, farms.name AS farm_name, provider_user_id, status, friendships.created_at,
		jsonb_build_object('userId', users.id, 'displayName', display_name, 'colour', colour) AS provider
	FROM friendships
	JOIN farms ON farms.id = farm_id
	JOIN users ON users.id = provider_user_id `

func getFriendship(ctx context.Context, db postgres.Querier, id uuid.UUID) (api.Friendship, error) {
	friendship, err := postgres.QueryRecord[api.Friendship](ctx, db, selectFriendships+`WHERE friendships.id = $1`, id)
	return friendship, postgres.ReplaceNoRows(err, apperror.NewNotFound("friendship", id))
}

func listFriendships(ctx context.Context, db postgres.Querier, farmID, providerID uuid.UUID) ([]api.Friendship, error) {
	return postgres.QueryRecords[api.Friendship](ctx, db,
		selectFriendships+`WHERE farm_id = $1 OR provider_user_id = $2 ORDER BY friendships.created_at, friendships.id`,
		farmID, providerID)
}

func listByProvider(ctx context.Context, db postgres.Querier, providerID uuid.UUID) ([]api.Friendship, error) {
	return postgres.QueryRecords[api.Friendship](ctx, db, selectFriendships+`WHERE provider_user_id = $1`, providerID)
}

// lockUserByFriendCode locks the user's row, so that the account is not deleted before the friendship is committed.
func lockUserByFriendCode(ctx context.Context, db postgres.Querier, friendCode string) (uuid.UUID, error) {
	userID, err := postgres.QueryValue[uuid.UUID](ctx, db,
		`SELECT id FROM users WHERE friend_code = $1 FOR SHARE`, friendCode)
	return userID, postgres.ReplaceNoRows(err, apperror.NewNotFound("friendCode", friendCode))
}

func getOrInsertFriendship(
	ctx context.Context, db postgres.Querier, farmID, providerID uuid.UUID, now time.Time,
) (friendship api.Friendship, isInserted bool, err error) {
	commandTag, err := db.Exec(ctx, `
		INSERT INTO friendships (farm_id, provider_user_id, status, created_at) VALUES ($1, $2, 'pending', $3)
		ON CONFLICT (farm_id, provider_user_id) DO NOTHING`,
		farmID, providerID, now)
	if err != nil {
		return api.Friendship{}, false, err
	}
	friendship, err = postgres.QueryRecord[api.Friendship](ctx, db,
		selectFriendships+`WHERE farm_id = $1 AND provider_user_id = $2`, farmID, providerID)
	return friendship, commandTag.RowsAffected() > 0, err
}

func markFriendshipAccepted(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	_, err := db.Exec(ctx, `UPDATE friendships SET status = 'accepted' WHERE id = $1`, id)
	return err
}

func deleteFriendship(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	_, err := db.Exec(ctx, `DELETE FROM friendships WHERE id = $1`, id)
	return err
}

func listAdminIDs(ctx context.Context, db postgres.Querier, farmID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db,
		`SELECT user_id FROM memberships WHERE farm_id = $1 AND role = 'admin'`, farmID)
}
