package task

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/optional"
	"headland/internal/postgres"
)

// CreateTask creates an open task. Repeating the call returns the stored task.
func (s *Service) CreateTask(
	ctx context.Context, caller feature.Caller, farmID uuid.UUID, creation api.TaskCreation,
) (api.Task, error) {
	task := api.Task{
		ID:          creation.ID,
		FarmID:      farmID,
		CreatorID:   caller.UserID,
		AssigneeID:  creation.AssigneeID,
		Title:       creation.Title,
		Notes:       optional.GetValueOrDefault(creation.Notes, ""),
		DueAt:       creation.DueAt,
		PlacemarkID: creation.PlacemarkID,
		MachineID:   creation.MachineID,
		CreatedAt:   s.Clock.CapTime(creation.UpdatedAt),
	}
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Task, error) {
		if _, err := farm.LockMember(ctx, tx, farmID, caller.UserID); err != nil {
			return api.Task{}, err
		}
		isInserted, err := insertTaskIfNew(ctx, tx, task)
		if err != nil {
			return api.Task{}, err
		}
		if !isInserted {
			return getRepeatedTask(ctx, tx, task)
		}
		return s.recordChange(ctx, tx, task, api.TaskEvent{
			ID: uuid.New(), ActorID: caller.UserID, Kind: api.TaskEventKindCreated, At: task.CreatedAt,
		})
	})
}

// insertTaskIfNew does not validate a repeated create, which must succeed even if the assignee has left since.
func insertTaskIfNew(ctx context.Context, tx pgx.Tx, task api.Task) (bool, error) {
	if isStored, err := isTaskStored(ctx, tx, task.ID); err != nil || isStored {
		return false, err
	}
	if err := validateReferences(ctx, tx, api.Task{}, task); err != nil {
		return false, err
	}
	return insertTask(ctx, tx, task)
}

func getRepeatedTask(ctx context.Context, tx pgx.Tx, requested api.Task) (api.Task, error) {
	stored, err := getTask(ctx, tx, requested.ID)
	if err == nil && (stored.CreatorID != requested.CreatorID || stored.FarmID != requested.FarmID) {
		return api.Task{}, apperror.NewNotFound("task", requested.ID)
	}
	return stored, err
}
