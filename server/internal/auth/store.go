package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/feature"
	"headland/internal/postgres"
)

type codeAttempt struct {
	IsMatch           bool
	RemainingAttempts int
}

type storedToken struct {
	feature.Caller
	LastUsedAt time.Time
}

// lockCodeRequests serializes the code requests for email and returns the times of those after since, oldest first.
func lockCodeRequests(ctx context.Context, tx pgx.Tx, email string, since time.Time) ([]time.Time, error) {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, email); err != nil {
		return nil, err
	}
	return postgres.QueryValues[time.Time](ctx, tx,
		`SELECT created_at FROM sign_in_codes WHERE email = $1 AND created_at > $2 ORDER BY id`, email, since)
}

func insertCode(ctx context.Context, db postgres.Querier, email string, codeHash []byte, now time.Time) (int64, error) {
	return postgres.QueryValue[int64](ctx, db, `
		INSERT INTO sign_in_codes (email, code_hash, remaining_attempts, created_at) VALUES ($1, $2, $3, $4)
		RETURNING id`,
		email, codeHash, maxCodeAttempts, now)
}

// recordCodeAttempt uses one attempt of the newest code, or all of them on a match. It is one statement, so the limit
// holds for parallel requests. It returns pgx.ErrNoRows if there is no usable code.
func recordCodeAttempt(
	ctx context.Context, db postgres.Querier, email string, codeHash []byte, createdAfter time.Time,
) (codeAttempt, error) {
	return postgres.QueryRecord[codeAttempt](ctx, db, `
		UPDATE sign_in_codes
		SET remaining_attempts = CASE WHEN code_hash = $2 THEN 0 ELSE remaining_attempts - 1 END
		WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = $1) AND remaining_attempts > 0 AND created_at > $3
		RETURNING code_hash = $2 AS is_match, remaining_attempts`,
		email, codeHash, createdAfter)
}

func deleteUnattemptedCode(ctx context.Context, db postgres.Querier, id int64) error {
	_, err := db.Exec(ctx, `DELETE FROM sign_in_codes WHERE id = $1 AND remaining_attempts = $2`, id, maxCodeAttempts)
	return err
}

func deleteCodesCreatedBefore(ctx context.Context, db postgres.Querier, cutoff time.Time) error {
	_, err := db.Exec(ctx, `DELETE FROM sign_in_codes WHERE created_at <= $1`, cutoff)
	return err
}

func deleteCodesByEmail(ctx context.Context, db postgres.Querier, email string) error {
	_, err := db.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1`, email)
	return err
}

func listTokenIDs(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db, `SELECT id FROM tokens WHERE user_id = $1`, userID)
}

func insertToken(ctx context.Context, db postgres.Querier, userID uuid.UUID, tokenHash []byte, now time.Time) error {
	_, err := db.Exec(ctx,
		`INSERT INTO tokens (user_id, token_hash, last_used_at) VALUES ($1, $2, $3)`, userID, tokenHash, now)
	return err
}

func getToken(ctx context.Context, db postgres.Querier, tokenHash []byte, usedAfter time.Time) (storedToken, error) {
	return postgres.QueryRecord[storedToken](ctx, db, `
		SELECT tokens.id AS token_id, user_id, memberships.farm_id, last_used_at
		FROM tokens LEFT JOIN memberships USING (user_id)
		WHERE token_hash = $1 AND last_used_at > $2`,
		tokenHash, usedAfter)
}

func recordTokenUse(ctx context.Context, db postgres.Querier, id uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx, `UPDATE tokens SET last_used_at = $2 WHERE id = $1`, id, now)
	return err
}

func deleteToken(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	_, err := db.Exec(ctx, `DELETE FROM tokens WHERE id = $1`, id)
	return err
}

func deleteTokensUnusedSince(ctx context.Context, db postgres.Querier, cutoff time.Time) error {
	_, err := db.Exec(ctx, `DELETE FROM tokens WHERE last_used_at <= $1`, cutoff)
	return err
}
