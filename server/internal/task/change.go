package task

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/event"
)

// taskChange is the outcome of one write.
type taskChange struct {
	previous  api.Task
	task      api.Task
	lastEvent api.TaskEvent
	// viewerIDs are the users who can see the task after the write.
	viewerIDs []uuid.UUID
}

// hasReplacedAssignee reports whether the write took the task from a current member or friend.
func (c taskChange) hasReplacedAssignee() bool {
	return c.previous.Assignee != nil && c.previous.AssigneeID != c.task.AssigneeID
}

// recordChange ends every write. It appends events to the history, publishes the task, enqueues the notifications and
// returns the task's new state. previous is the state before the write; events must not be empty.
func (s *Service) recordChange(
	ctx context.Context, tx pgx.Tx, previous api.Task, events ...api.TaskEvent,
) (api.Task, error) {
	for _, taskEvent := range events {
		if err := insertEvent(ctx, tx, previous.ID, taskEvent); err != nil {
			return api.Task{}, err
		}
	}
	task, err := getTask(ctx, tx, previous.ID)
	if err != nil {
		return api.Task{}, err
	}
	viewerIDs, err := listViewerIDs(ctx, tx, task)
	if err != nil {
		return api.Task{}, err
	}
	change := taskChange{previous: previous, task: task, lastEvent: events[len(events)-1], viewerIDs: viewerIDs}
	if err := publishChange(ctx, tx, change); err != nil {
		return api.Task{}, err
	}
	return task, s.enqueueNotifications(ctx, tx, change)
}

func publishChange(ctx context.Context, tx pgx.Tx, change taskChange) error {
	if change.hasReplacedAssignee() && !slices.Contains(change.viewerIDs, change.previous.AssigneeID) {
		previousAssignee := event.Audience{UserIDs: []uuid.UUID{change.previous.AssigneeID}}
		if err := event.PublishCollectionChange(ctx, tx, previousAssignee, api.CollectionTasks); err != nil {
			return err
		}
	}
	return event.Publish(ctx, tx, event.Audience{UserIDs: change.viewerIDs}, "task:changed", change.task)
}
