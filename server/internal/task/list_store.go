package task

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/optional"
	"headland/internal/postgres"
)

// sortKey holds the columns sort_time and id of a task.
type sortKey struct {
	Time time.Time
	ID   uuid.UUID
}

// maxSortKey is greater than the key of every task, so the page after it is the first page.
var maxSortKey = sortKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

func getSortKey(task api.Task) sortKey {
	return sortKey{Time: optional.GetValueOrDefault(task.FinishedAt, task.CreatedAt), ID: task.ID}
}

const farmPageClauses = `
	farm_id = viewer.farm_id AND is_finished = @is_finished AND (sort_time, id) < (@after_time, @after_id)
	ORDER BY sort_time DESC, id DESC
	LIMIT @row_count`

// Each branch reads at most one page from its own index, so the cost does not depend on the number of tasks.
const listTasksQuery = `
	SELECT ` + taskColumns + `
	FROM (
		SELECT DISTINCT ON (sort_time, id) visible.*
		FROM farm_participants AS viewer, LATERAL (
			(SELECT * FROM tasks WHERE @includes_assigned AND assignee_id = @user_id AND ` + farmPageClauses + `)
			UNION ALL
			(SELECT * FROM tasks
			 WHERE @includes_created AND viewer.relation <> 'friend' AND creator_id = @user_id AND ` + farmPageClauses + `)
			UNION ALL
			(SELECT * FROM tasks WHERE @includes_others AND viewer.relation = 'admin' AND ` + farmPageClauses + `)
		) AS visible
		WHERE viewer.user_id = @user_id
		ORDER BY sort_time DESC, id DESC
		LIMIT @row_count
	) AS tasks
	ORDER BY sort_time DESC, id DESC`

func listTasks(
	ctx context.Context, db postgres.Querier, userID uuid.UUID, filter api.TaskFilter, after *sortKey, rowCount int,
) ([]api.Task, error) {
	afterKey := optional.GetValueOrDefault(after, maxSortKey)
	return postgres.QueryRecords[api.Task](ctx, db, listTasksQuery, pgx.NamedArgs{
		"user_id":           userID,
		"is_finished":       filter == api.TaskFilterDone,
		"includes_assigned": filter != api.TaskFilterAssignedByMe,
		"includes_created":  filter != api.TaskFilterMine,
		"includes_others":   filter == api.TaskFilterAll || filter == api.TaskFilterDone,
		"after_time":        afterKey.Time,
		"after_id":          afterKey.ID,
		"row_count":         rowCount,
	})
}
