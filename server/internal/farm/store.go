package farm

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
	"headland/internal/shortcode"
	"headland/internal/user"
)

const (
	farmColumns   = `id, name, invite_code, owner_id, created_at`
	memberColumns = `user_id, display_name, colour, role, sharing_on, joined_at`
)

// GetByID returns the farm with the given id. It does not authorize.
func GetByID(ctx context.Context, db postgres.Querier, id uuid.UUID) (api.Farm, error) {
	farm, err := postgres.QueryRecord[api.Farm](ctx, db, `SELECT `+farmColumns+` FROM farms WHERE id = $1`, id)
	return farm, postgres.ReplaceNoRows(err, apperror.NewNotFound("farm", id))
}

// GetByMember returns the user's farm, or pgx.ErrNoRows for a user without a farm.
func GetByMember(ctx context.Context, db postgres.Querier, userID uuid.UUID) (api.Farm, error) {
	return postgres.QueryRecord[api.Farm](ctx, db,
		`SELECT `+farmColumns+` FROM farms JOIN memberships ON farm_id = id WHERE user_id = $1`, userID)
}

// GetMembership returns the user's membership, or pgx.ErrNoRows for a user without a farm.
func GetMembership(ctx context.Context, db postgres.Querier, userID uuid.UUID) (api.Membership, error) {
	return postgres.QueryRecord[api.Membership](ctx, db,
		`SELECT farm_id, user_id, role, sharing_on, joined_at FROM memberships WHERE user_id = $1`, userID)
}

// RotateInviteCode gives the farm a new invite code. The caller holds LockParticipants.
func RotateInviteCode(ctx context.Context, tx pgx.Tx, farmID uuid.UUID) (api.Farm, error) {
	return postgres.QueryRecord[api.Farm](ctx, tx,
		`UPDATE farms SET invite_code = $2 WHERE id = $1 RETURNING `+farmColumns, farmID, shortcode.GenerateAlphanumericCode())
}

// DeleteMembership deletes the user's membership. The caller holds LockParticipants.
func DeleteMembership(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM memberships WHERE user_id = $1`, userID)
	return err
}

// DeleteByID deletes the farm and, by cascade, all its records. The caller holds LockParticipants.
func DeleteByID(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM farms WHERE id = $1`, id)
	return err
}

// CountMembers returns the number of the farm's members, including its owner.
func CountMembers(ctx context.Context, db postgres.Querier, farmID uuid.UUID) (int, error) {
	return postgres.QueryValue[int](ctx, db, `SELECT count(*) FROM memberships WHERE farm_id = $1`, farmID)
}

func getFarmByInviteCode(ctx context.Context, db postgres.Querier, inviteCode string) (api.Farm, error) {
	farm, err := postgres.QueryRecord[api.Farm](ctx, db,
		`SELECT `+farmColumns+` FROM farms WHERE invite_code = $1`, inviteCode)
	return farm, postgres.ReplaceNoRows(err, apperror.NewNotFound("inviteCode", inviteCode))
}

func insertFarm(
	ctx context.Context, db postgres.Querier, name, inviteCode string, ownerID uuid.UUID, now time.Time,
) (api.Farm, error) {
	return postgres.QueryRecord[api.Farm](ctx, db,
		`INSERT INTO farms (name, invite_code, owner_id, created_at) VALUES ($1, $2, $3, $4) RETURNING `+farmColumns,
		name, inviteCode, ownerID, now)
}

func insertMembership(
	ctx context.Context, db postgres.Querier, farmID, userID uuid.UUID, role api.Role, now time.Time,
) error {
	_, err := db.Exec(ctx,
		`INSERT INTO memberships (farm_id, user_id, role, joined_at) VALUES ($1, $2, $3, $4)`, farmID, userID, role, now)
	return err
}

func deleteFriendship(ctx context.Context, db postgres.Querier, farmID, userID uuid.UUID) error {
	_, err := db.Exec(ctx, `DELETE FROM friendships WHERE farm_id = $1 AND provider_user_id = $2`, farmID, userID)
	return err
}

func assignLeastUsedColour(ctx context.Context, db postgres.Querier, farmID, userID uuid.UUID) error {
	_, err := db.Exec(ctx, `
		WITH teammates AS (
			SELECT colour FROM memberships JOIN users ON users.id = user_id WHERE farm_id = $1 AND user_id <> $2
		)
		UPDATE users SET colour = (
			SELECT palette.colour FROM unnest($3::text[]) WITH ORDINALITY AS palette (colour, index)
			ORDER BY (SELECT count(*) FROM teammates WHERE upper(teammates.colour) = palette.colour), index
			LIMIT 1
		)
		WHERE id = $2`,
		farmID, userID, user.Colours)
	return err
}

func listMembers(ctx context.Context, db postgres.Querier, farmID uuid.UUID) ([]api.Member, error) {
	return postgres.QueryRecords[api.Member](ctx, db, `
		SELECT `+memberColumns+`
		FROM memberships JOIN users ON users.id = user_id
		WHERE farm_id = $1
		ORDER BY joined_at, user_id`,
		farmID)
}

func updateRole(ctx context.Context, db postgres.Querier, farmID, userID uuid.UUID, role api.Role) (api.Member, error) {
	member, err := postgres.QueryRecord[api.Member](ctx, db, `
		UPDATE memberships SET role = $3 FROM users
		WHERE users.id = user_id AND farm_id = $1 AND user_id = $2
		RETURNING `+memberColumns,
		farmID, userID, role)
	return member, postgres.ReplaceNoRows(err, apperror.NewNotFound("member", userID))
}

func updateOwner(ctx context.Context, db postgres.Querier, farmID, ownerID uuid.UUID) (api.Farm, error) {
	return postgres.QueryRecord[api.Farm](ctx, db,
		`UPDATE farms SET owner_id = $2 WHERE id = $1 RETURNING `+farmColumns, farmID, ownerID)
}

// listProviderIDs returns the users who have a pending or accepted friendship with the farm.
func listProviderIDs(ctx context.Context, db postgres.Querier, farmID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db, `SELECT provider_user_id FROM friendships WHERE farm_id = $1`, farmID)
}
