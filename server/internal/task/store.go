package task

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
)

const taskColumns = `
	id, farm_id, creator_id, assignee_id, title, notes, due_at, placemark_id, machine_id, status, comment_count, version,
	created_at, updated_at, finished_at,
	(SELECT name FROM farms WHERE id = tasks.farm_id) AS farm_name,
	(SELECT name FROM machines WHERE id = tasks.machine_id) AS machine_name,
	(SELECT person FROM farm_participants WHERE farm_id = tasks.farm_id AND user_id = tasks.creator_id) AS creator,
	(SELECT person FROM farm_participants WHERE farm_id = tasks.farm_id AND user_id = tasks.assignee_id) AS assignee`

func getTask(ctx context.Context, db postgres.Querier, id uuid.UUID) (api.Task, error) {
	task, err := postgres.QueryRecord[api.Task](ctx, db, `SELECT `+taskColumns+` FROM tasks WHERE id = $1`, id)
	return task, postgres.ReplaceNoRows(err, apperror.NewNotFound("task", id))
}

// lockTask reads in a second statement, whose snapshot includes everything that the previous lock holder committed.
func lockTask(ctx context.Context, tx pgx.Tx, id uuid.UUID) (api.Task, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM tasks WHERE id = $1 FOR NO KEY UPDATE`, id); err != nil {
		return api.Task{}, err
	}
	return getTask(ctx, tx, id)
}

func getFarmID(ctx context.Context, db postgres.Querier, taskID uuid.UUID) (uuid.UUID, error) {
	farmID, err := postgres.QueryValue[uuid.UUID](ctx, db, `SELECT farm_id FROM tasks WHERE id = $1`, taskID)
	return farmID, postgres.ReplaceNoRows(err, apperror.NewNotFound("task", taskID))
}

func isTaskStored(ctx context.Context, db postgres.Querier, id uuid.UUID) (bool, error) {
	return postgres.QueryValue[bool](ctx, db, `SELECT EXISTS (SELECT FROM tasks WHERE id = $1)`, id)
}

// insertTask returns false if a task with task.ID exists.
func insertTask(ctx context.Context, db postgres.Querier, task api.Task) (bool, error) {
	result, err := db.Exec(ctx, `
		INSERT INTO tasks
			(id, farm_id, creator_id, assignee_id, title, notes, due_at, placemark_id, machine_id, created_at, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10)
		ON CONFLICT (id) DO NOTHING`,
		task.ID, task.FarmID, task.CreatorID, task.AssigneeID, task.Title, task.Notes, task.DueAt, task.PlacemarkID,
		task.MachineID, task.CreatedAt)
	return result.RowsAffected() == 1, err
}

func updateFields(ctx context.Context, db postgres.Querier, task api.Task) error {
	_, err := db.Exec(ctx, `
		UPDATE tasks
		SET assignee_id = $2, title = $3, notes = $4, due_at = $5, placemark_id = $6, machine_id = $7, updated_at = $8
		WHERE id = $1`,
		task.ID, task.AssigneeID, task.Title, task.Notes, task.DueAt, task.PlacemarkID, task.MachineID, task.UpdatedAt)
	return err
}

func updateStatus(ctx context.Context, db postgres.Querier, id uuid.UUID, status api.TaskStatus, at time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE tasks
		SET status = $2,
			updated_at = greatest(updated_at, $3),
			finished_at = CASE WHEN $2 IN ('done', 'cancelled') THEN greatest(updated_at, $3) END
		WHERE id = $1`,
		id, status, at)
	return err
}

// listViewerIDs returns the users for whom getAccessLevel is above accessNone.
func listViewerIDs(ctx context.Context, db postgres.Querier, task api.Task) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db, `
		SELECT user_id FROM farm_participants
		WHERE farm_id = $1 AND (relation = 'admin' OR (relation = 'member' AND user_id = $2) OR user_id = $3)`,
		task.FarmID, task.CreatorID, task.AssigneeID)
}

// TransferCreatedTasks passes each task that the user created to the owner of its farm. It publishes no event.
func TransferCreatedTasks(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx,
		`UPDATE tasks SET creator_id = farms.owner_id FROM farms WHERE farms.id = farm_id AND creator_id = $1`, userID)
	return err
}
