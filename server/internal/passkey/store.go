package passkey

import (
	"context"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
	"headland/internal/user"
)

const passkeyColumns = `id, name, is_synced, created_at, last_used_at`

// DeleteUserPasskeys deletes all passkeys of the user.
func DeleteUserPasskeys(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM passkeys WHERE user_id = $1`, userID)
	return err
}

// lockOwner returns the user with their credentials, and serializes the user's ceremonies and account deletion.
func lockOwner(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (credentialOwner, error) {
	account, err := user.LockByID(ctx, tx, userID)
	if err != nil {
		return credentialOwner{}, err
	}
	credentials, err := postgres.QueryValues[webauthn.Credential](ctx, tx,
		`SELECT credential FROM passkeys WHERE user_id = $1`, userID)
	return credentialOwner{account: account, credentials: credentials}, err
}

func getOwnerID(ctx context.Context, db postgres.Querier, credentialID []byte) (uuid.UUID, error) {
	return postgres.QueryValue[uuid.UUID](ctx, db, `SELECT user_id FROM passkeys WHERE credential_id = $1`, credentialID)
}

func listPasskeys(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]api.Passkey, error) {
	return postgres.QueryRecords[api.Passkey](ctx, db,
		`SELECT `+passkeyColumns+` FROM passkeys WHERE user_id = $1 ORDER BY created_at, id`, userID)
}

func insertPasskey(
	ctx context.Context, db postgres.Querier, userID uuid.UUID, name string, credential *webauthn.Credential, now time.Time,
) (api.Passkey, error) {
	passkey, err := postgres.QueryRecord[api.Passkey](ctx, db, `
		INSERT INTO passkeys (user_id, credential_id, credential, name, is_synced, created_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		RETURNING `+passkeyColumns,
		userID, credential.ID, credential, name, credential.Flags.BackupState, now)
	if postgres.ViolatesConstraint(err, "passkeys_credential_id_key") {
		return api.Passkey{}, apperror.NewConflict("passkey_exists", "credential is already registered")
	}
	return passkey, err
}

func updateCredential(ctx context.Context, db postgres.Querier, credential *webauthn.Credential, now time.Time) error {
	_, err := db.Exec(ctx,
		`UPDATE passkeys SET credential = $2, is_synced = $3, last_used_at = $4 WHERE credential_id = $1`,
		credential.ID, credential, credential.Flags.BackupState, now)
	return err
}

func deletePasskey(ctx context.Context, db postgres.Querier, userID, id uuid.UUID) error {
	result, err := db.Exec(ctx, `DELETE FROM passkeys WHERE id = $1 AND user_id = $2`, id, userID)
	if err == nil && result.RowsAffected() == 0 {
		return apperror.NewNotFound("passkey", id)
	}
	return err
}

func insertChallenge(ctx context.Context, db postgres.Querier, session *webauthn.SessionData, now time.Time) error {
	_, err := db.Exec(ctx,
		`INSERT INTO passkey_challenges (challenge, session_data, created_at) VALUES ($1, $2, $3)`,
		[]byte(session.Challenge), session, now)
	return err
}

func deleteChallenge(
	ctx context.Context, db postgres.Querier, challenge string, createdAfter time.Time,
) (webauthn.SessionData, error) {
	return postgres.QueryValue[webauthn.SessionData](ctx, db,
		`DELETE FROM passkey_challenges WHERE challenge = $1 AND created_at > $2 RETURNING session_data`,
		[]byte(challenge), createdAfter)
}

func deleteChallengesCreatedBefore(ctx context.Context, db postgres.Querier, cutoff time.Time) error {
	_, err := db.Exec(ctx, `DELETE FROM passkey_challenges WHERE created_at <= $1`, cutoff)
	return err
}
