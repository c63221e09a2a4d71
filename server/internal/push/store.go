package push

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/postgres"
)

const inboxColumns = `id, seq, title, body, data, created_at`

type unsentNotification struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Title  string
	Body   string
	Data   map[string]string
}

// inboxFilter bounds a listing. A nil afterSeq or beforeSeq is no bound.
type inboxFilter struct {
	afterSeq  *int64
	beforeSeq *int64
	since     time.Time
}

// DeleteUserNotifications deletes the notifications that the user received or caused, sent or not.
func DeleteUserNotifications(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM notifications WHERE user_id = $1 OR actor_id = $1`, userID)
	return err
}

// DeleteFarmNotifications deletes the user's notifications about a farm to which the user has lost access.
func DeleteFarmNotifications(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM notifications WHERE farm_id = $1 AND user_id = $2`, farmID, userID)
	return err
}

func deleteNotificationsCreatedBefore(ctx context.Context, db postgres.Querier, cutoff time.Time) error {
	_, err := db.Exec(ctx, `DELETE FROM notifications WHERE created_at < $1`, cutoff)
	return err
}

func insertNotifications(ctx context.Context, tx pgx.Tx, notification Notification, now time.Time) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, tx, `
		INSERT INTO notifications (user_id, actor_id, farm_id, title, body, data, created_at)
		SELECT id, nullif($2::uuid, $8::uuid), nullif($3::uuid, $8::uuid), $4, $5, coalesce($6::jsonb, '{}'), $7
		FROM users WHERE id = ANY($1) AND id <> $2
		RETURNING id`,
		notification.RecipientIDs, notification.ActorID, notification.FarmID,
		notification.Title, notification.Body, notification.Data, now, uuid.Nil)
}

func listUnsentNotifications(ctx context.Context, db postgres.Querier, ids []uuid.UUID) ([]unsentNotification, error) {
	return postgres.QueryRecords[unsentNotification](ctx, db,
		`SELECT id, user_id, title, body, data FROM notifications WHERE id = ANY($1) AND NOT is_sent`, ids)
}

func markNotificationSent(ctx context.Context, db postgres.Querier, id uuid.UUID) error {
	_, err := db.Exec(ctx, `UPDATE notifications SET is_sent = true WHERE id = $1`, id)
	return err
}

// appendQueuedNotifications moves the user's queued notifications into the inbox and returns them, oldest first. It
// skips the rows that another transaction is deleting, and so cannot deadlock with it.
func appendQueuedNotifications(ctx context.Context, tx pgx.Tx, userID uuid.UUID) ([]api.Notification, error) {
	// Without the lock, a lower seq could commit after a client has read a higher one, and afterSeq would skip it.
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('inbox'), uuid_hash($1))`, userID); err != nil {
		return nil, err
	}
	return postgres.QueryRecords[api.Notification](ctx, tx, `
		WITH queued AS (
			SELECT id, nextval('notification_seq') AS seq FROM notifications
			WHERE user_id = $1 AND seq IS NULL
			ORDER BY created_at
			FOR UPDATE SKIP LOCKED
		), appended AS (
			UPDATE notifications SET seq = queued.seq FROM queued WHERE notifications.id = queued.id
			RETURNING notifications.*
		)
		SELECT `+inboxColumns+` FROM appended ORDER BY seq`,
		userID)
}

func listInbox(
	ctx context.Context, db postgres.Querier, userID uuid.UUID, filter inboxFilter, limit int,
) ([]api.Notification, error) {
	return postgres.QueryRecords[api.Notification](ctx, db, `
		SELECT `+inboxColumns+` FROM notifications
		WHERE user_id = $1 AND seq > coalesce($2::bigint, 0) AND seq < coalesce($3::bigint, $4) AND created_at >= $5
		ORDER BY seq DESC LIMIT $6`,
		userID, filter.afterSeq, filter.beforeSeq, int64(math.MaxInt64), filter.since, limit)
}
