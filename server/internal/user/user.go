// Package user stores user records.
package user

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
	"headland/internal/shortcode"
)

// Colours is the palette of member colours. Each has a contrast of at least 4.5 to white.
var Colours = []string{
	"#1F6FD0", "#C2410C", "#7C3AC8", "#0B7A85", "#BE2A6B", "#4F46C9",
	"#3F7A1C", "#9A5B00", "#A62BA8", "#B42332", "#0B6A9E", "#7A5340",
}

const columns = `id, display_name, email, colour, friend_code, created_at`

// errDeleted answers a request that was authenticated before the deletion of its account committed.
var errDeleted = apperror.NewUnauthorized("account was deleted")

// GetByID returns the user with the given id, or unauthorized if the account was deleted.
func GetByID(ctx context.Context, db postgres.Querier, id uuid.UUID) (api.User, error) {
	return queryUser(ctx, db, `SELECT `+columns+` FROM users WHERE id = $1 AND email IS NOT NULL`, id)
}

// LockByID is GetByID, and prevents the deletion of the account until tx ends. To avoid a deadlock, call it after
// any farm's lock and before inserting a row that references the user.
func LockByID(ctx context.Context, tx pgx.Tx, id uuid.UUID) (api.User, error) {
	return queryUser(ctx, tx, `SELECT `+columns+` FROM users WHERE id = $1 AND email IS NOT NULL FOR NO KEY UPDATE`, id)
}

// GetOrCreateByEmail returns the user with the normalized address email, creating one without a name if necessary.
func GetOrCreateByEmail(ctx context.Context, db postgres.Querier, email string, now time.Time) (api.User, error) {
	return postgres.QueryRecord[api.User](ctx, db, `
		INSERT INTO users (email, colour, friend_code, created_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email
		RETURNING `+columns,
		email, Colours[rand.N(len(Colours))], shortcode.GenerateAlphanumericCode(), now)
}

// UpdateProfile sets the fields of update that are present.
func UpdateProfile(ctx context.Context, db postgres.Querier, id uuid.UUID, update api.ProfileUpdate) (api.User, error) {
	return queryUser(ctx, db, `
		UPDATE users SET display_name = coalesce($2, display_name), colour = coalesce($3, colour)
		WHERE id = $1 AND email IS NOT NULL
		RETURNING `+columns,
		id, update.DisplayName, update.Colour)
}

// AnonymizeByID removes everything that identifies the user. The row stays as the author of messages and tracks.
func AnonymizeByID(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE users SET email = NULL, friend_code = NULL, display_name = '' WHERE id = $1`, id)
	return err
}

func queryUser(ctx context.Context, db postgres.Querier, sql string, args ...any) (api.User, error) {
	account, err := postgres.QueryRecord[api.User](ctx, db, sql, args...)
	return account, postgres.ReplaceNoRows(err, errDeleted)
}
