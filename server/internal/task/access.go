package task

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// accessLevel is what a user can do with a task. Each level includes the previous ones.
type accessLevel int

const (
	accessNone accessLevel = iota
	// accessAssignee can read, comment, add photos, start and mark done.
	accessAssignee
	// accessManager, the level of the creator and of admins, can also edit, cancel and reopen.
	accessManager
)

var nextStatuses = map[api.TaskStatus][]api.TaskStatus{
	api.TaskStatusOpen:       {api.TaskStatusInProgress, api.TaskStatusDone, api.TaskStatusCancelled},
	api.TaskStatusInProgress: {api.TaskStatusDone, api.TaskStatusCancelled},
	api.TaskStatusDone:       {api.TaskStatusOpen},
}

var requiredAccessLevels = map[api.TaskStatus]accessLevel{
	api.TaskStatusInProgress: accessAssignee,
	api.TaskStatusDone:       accessAssignee,
	api.TaskStatusCancelled:  accessManager,
	api.TaskStatusOpen:       accessManager,
}

func getAccessLevel(task api.Task, userID uuid.UUID, relation farm.Relation) accessLevel {
	switch {
	case relation == farm.RelationAdmin, relation == farm.RelationMember && userID == task.CreatorID:
		return accessManager
	case relation != farm.RelationNone && userID == task.AssigneeID:
		return accessAssignee
	default:
		return accessNone
	}
}

func authorizeTransition(task api.Task, status api.TaskStatus, level accessLevel) error {
	requiredLevel, isKnownStatus := requiredAccessLevels[status]
	switch {
	case !isKnownStatus:
		return apperror.NewValidationFailed("value: expected open, inProgress, done or cancelled")
	case !slices.Contains(nextStatuses[task.Status], status):
		return apperror.NewConflict("invalid_transition", "status cannot change from %s to %s", task.Status, status)
	case level < requiredLevel:
		return apperror.NewForbidden("only the creator or an admin can set task %s to %s", task.ID, status)
	default:
		return nil
	}
}

// getVisibleTask authorizes a read. It returns not_found unless the caller can see the task.
func getVisibleTask(ctx context.Context, db postgres.Querier, caller feature.Caller, id uuid.UUID) (api.Task, error) {
	task, err := getTask(ctx, db, id)
	if err != nil {
		return api.Task{}, err
	}
	relation, err := farm.GetRelation(ctx, db, task.FarmID, caller.UserID)
	if err == nil && getAccessLevel(task, caller.UserID, relation) == accessNone {
		return api.Task{}, apperror.NewNotFound("task", id)
	}
	return task, err
}

// lockVisibleTask authorizes a write. It returns not_found unless the caller can see the task.
func lockVisibleTask(
	ctx context.Context, tx pgx.Tx, caller feature.Caller, id uuid.UUID,
) (api.Task, accessLevel, error) {
	farmID, err := getFarmID(ctx, tx, id)
	if err != nil {
		return api.Task{}, accessNone, err
	}
	relation, err := farm.LockRelation(ctx, tx, farmID, caller.UserID)
	if err != nil {
		return api.Task{}, accessNone, err
	}
	task, err := lockTask(ctx, tx, id)
	if err != nil {
		return api.Task{}, accessNone, err
	}
	level := getAccessLevel(task, caller.UserID, relation)
	if level == accessNone {
		return api.Task{}, accessNone, apperror.NewNotFound("task", id)
	}
	return task, level, nil
}
