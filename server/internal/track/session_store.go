package track

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/postgres"
)

const (
	sessionColumns = `id, farm_id, machine_id, driver_id, started_at, ended_at, end_reason, distance_m, revision,
		CASE WHEN ended_at IS NULL THEN 'active' ELSE 'ended' END AS state`
	selectSessions = `SELECT ` + sessionColumns + ` FROM track_sessions `
)

func getSession(ctx context.Context, db postgres.Querier, farmID, id uuid.UUID) (api.TrackSession, error) {
	session, err := postgres.QueryRecord[api.TrackSession](ctx, db,
		selectSessions+`WHERE id = $1 AND farm_id = $2`, id, farmID)
	return session, postgres.ReplaceNoRows(err, newNotFound(id))
}

func lockSession(ctx context.Context, tx pgx.Tx, farmID, id uuid.UUID) (api.TrackSession, error) {
	session, err := postgres.QueryRecord[api.TrackSession](ctx, tx,
		selectSessions+`WHERE id = $1 AND farm_id = $2 FOR NO KEY UPDATE`, id, farmID)
	return session, postgres.ReplaceNoRows(err, newNotFound(id))
}

func lockActiveSessionOfDriver(ctx context.Context, tx pgx.Tx, driverID uuid.UUID) (api.TrackSession, error) {
	return postgres.QueryRecord[api.TrackSession](ctx, tx,
		selectSessions+`WHERE driver_id = $1 AND ended_at IS NULL FOR NO KEY UPDATE`, driverID)
}

// findConflictingSession prefers the session with the creation's id, then that of another driver on the machine.
func findConflictingSession(
	ctx context.Context, db postgres.Querier, driverID uuid.UUID, creation api.TrackSessionCreation,
) (api.TrackSession, error) {
	return postgres.QueryRecord[api.TrackSession](ctx, db, selectSessions+`
		WHERE id = $1 OR (machine_id = $2 AND ended_at IS NULL) OR (driver_id = $3 AND ended_at IS NULL)
		ORDER BY id <> $1, driver_id = $3
		LIMIT 1`,
		creation.ID, creation.MachineID, driverID)
}

func listSessions(
	ctx context.Context, db postgres.Querier, farmID uuid.UUID, from, to *time.Time, after *sortKey,
) ([]api.TrackSession, error) {
	if after == nil {
		after = &sortKey{}
	}
	return postgres.QueryRecords[api.TrackSession](ctx, db, selectSessions+`
		WHERE farm_id = $1
			AND coalesce(ended_at, 'infinity') >= coalesce($2::timestamptz, '-infinity')
			AND started_at < coalesce($3::timestamptz, 'infinity')
			AND (started_at, id) > ($4, $5)
		ORDER BY started_at, id
		LIMIT $6`,
		farmID, from, to, after.StartedAt, after.ID, pageSize+1)
}

// getMaxPointTime returns the time of the session's latest point, or minTime if that is later or there is no point.
func getMaxPointTime(ctx context.Context, db postgres.Querier, id uuid.UUID, minTime time.Time) (time.Time, error) {
	return postgres.QueryValue[time.Time](ctx, db,
		`SELECT greatest(last_point_at, $2) FROM track_sessions WHERE id = $1`, id, minTime)
}

// insertSession returns pgx.ErrNoRows if the id exists or the machine or the driver has an active session.
func insertSession(
	ctx context.Context, db postgres.Querier, driver feature.Caller, creation api.TrackSessionCreation, now time.Time,
) (api.TrackSession, error) {
	return postgres.QueryRecord[api.TrackSession](ctx, db, `
		INSERT INTO track_sessions (id, farm_id, machine_id, driver_id, started_at, ended_at, end_reason, last_received_at)
		VALUES ($1, $2, $3, $4, $5, $6, CASE WHEN $6::timestamptz IS NOT NULL THEN 'driver' END, $7)
		ON CONFLICT DO NOTHING
		RETURNING `+sessionColumns,
		creation.ID, driver.FarmID, creation.MachineID, driver.UserID, creation.StartedAt, creation.EndedAt, now)
}

func updateSessionProgress(
	ctx context.Context, db postgres.Querier, id uuid.UUID, distanceM float64, lastPointAt, now time.Time,
) (api.TrackSession, error) {
	return postgres.QueryRecord[api.TrackSession](ctx, db, `
		UPDATE track_sessions
		SET distance_m = $2, last_point_at = greatest(last_point_at, $3), last_received_at = $4, revision = revision + 1,
			ended_at = CASE WHEN end_reason = 'inactivity' THEN greatest(ended_at, $3) ELSE ended_at END
		WHERE id = $1
		RETURNING `+sessionColumns,
		id, distanceM, lastPointAt, now)
}

func updateSessionEnd(
	ctx context.Context, db postgres.Querier, id uuid.UUID, distanceM float64, endedAt time.Time,
	reason api.TrackEndReason,
) (api.TrackSession, error) {
	return postgres.QueryRecord[api.TrackSession](ctx, db, `
		UPDATE track_sessions SET distance_m = $2, ended_at = $3, end_reason = $4, revision = revision + 1
		WHERE id = $1
		RETURNING `+sessionColumns,
		id, distanceM, endedAt, reason)
}

// endSessionsInactiveSince leaves a locked session to the next run, so it cannot deadlock with the deletion of a farm.
func endSessionsInactiveSince(ctx context.Context, db postgres.Querier, cutoff time.Time) ([]api.TrackSession, error) {
	return postgres.QueryRecords[api.TrackSession](ctx, db, `
		UPDATE track_sessions
		SET ended_at = greatest(started_at, last_point_at), end_reason = 'inactivity', revision = revision + 1
		WHERE id IN (
			SELECT id FROM track_sessions
			WHERE ended_at IS NULL AND least(greatest(started_at, last_point_at), last_received_at) <= $1
			FOR NO KEY UPDATE SKIP LOCKED
		)
		RETURNING `+sessionColumns,
		cutoff)
}

func isSharingOn(ctx context.Context, db postgres.Querier, userID uuid.UUID) (bool, error) {
	return postgres.QueryValue[bool](ctx, db,
		`SELECT EXISTS (SELECT FROM memberships WHERE user_id = $1 AND sharing_on)`, userID)
}
