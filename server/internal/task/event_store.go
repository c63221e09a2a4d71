package task

import (
	"context"
	"time"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
)

const selectEvents = `
	SELECT task_events.id, task_id, seq, actor_id, kind, value, at,
		(SELECT person FROM farm_participants WHERE farm_id = tasks.farm_id AND user_id = actor_id) AS actor,
		CASE WHEN kind = 'reassigned' THEN
			(SELECT person FROM farm_participants WHERE farm_id = tasks.farm_id AND user_id = value::uuid)
		END AS assignee
	FROM task_events JOIN tasks ON tasks.id = task_id`

// getActorEvent returns pgx.ErrNoRows unless actorID added the event id to the task taskID.
func getActorEvent(ctx context.Context, db postgres.Querier, id, taskID, actorID uuid.UUID) (api.TaskEvent, error) {
	return postgres.QueryRecord[api.TaskEvent](ctx, db,
		selectEvents+` WHERE task_events.id = $1 AND task_id = $2 AND actor_id = $3`, id, taskID, actorID)
}

func listEvents(
	ctx context.Context, db postgres.Querier, taskID uuid.UUID, afterSeq int32, rowCount int,
) ([]api.TaskEvent, error) {
	return postgres.QueryRecords[api.TaskEvent](ctx, db,
		selectEvents+` WHERE task_id = $1 AND seq > $2 ORDER BY seq LIMIT $3`, taskID, afterSeq, rowCount)
}

// insertEvent gives event the next seq of the task. It returns not_found if event.ID is in use.
func insertEvent(ctx context.Context, db postgres.Querier, taskID uuid.UUID, event api.TaskEvent) error {
	_, err := db.Exec(ctx, `
		WITH task AS (
			UPDATE tasks SET version = version + 1, comment_count = comment_count + ($4 = 'comment')::integer
			WHERE id = $2
			RETURNING version
		)
		INSERT INTO task_events (id, task_id, seq, actor_id, kind, value, at)
		SELECT $1, $2, version, $3, $4, $5, $6 FROM task`,
		event.ID, taskID, event.ActorID, event.Kind, event.Value, event.At)
	if postgres.ViolatesConstraint(err, "task_events_pkey") {
		return apperror.NewNotFound("task event", event.ID)
	}
	return err
}

// hasUnseenChange reports whether the task was edited after baseTime, or had its status changed after it by someone
// other than editorID. It returns false for a nil baseTime.
func hasUnseenChange(
	ctx context.Context, db postgres.Querier, taskID, editorID uuid.UUID, baseTime *time.Time,
) (bool, error) {
	return postgres.QueryValue[bool](ctx, db, `
		SELECT EXISTS (
			SELECT FROM task_events
			WHERE task_id = $1 AND at > $3
				AND (kind IN ('edited', 'reassigned') OR (kind = 'statusChanged' AND actor_id <> $2))
		)`,
		taskID, editorID, baseTime)
}
