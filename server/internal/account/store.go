package account

import (
	"context"

	"github.com/google/uuid"

	"headland/internal/postgres"
)

// listRelatedFarmIDs returns the farms of which the user is a member or friend, or in which they created records.
// The order is fixed, so that two transactions that lock several farms cannot deadlock.
func listRelatedFarmIDs(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db, `
		SELECT farm_id FROM memberships WHERE user_id = $1
		UNION SELECT farm_id FROM friendships WHERE provider_user_id = $1
		UNION SELECT farm_id FROM tasks WHERE creator_id = $1
		UNION SELECT farm_id FROM placemarks WHERE creator_id = $1
		ORDER BY farm_id`,
		userID)
}
