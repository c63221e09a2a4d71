package task

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/optional"
	"headland/internal/pagination"
	"headland/internal/postgres"
)

const eventPageSize = 200

// ListEvents returns one page of the task's events, oldest first.
func (s *Service) ListEvents(
	ctx context.Context, caller feature.Caller, taskID uuid.UUID, cursor *string,
) (api.TaskEventList, error) {
	afterSeq, err := pagination.DecodeCursor[int32](cursor)
	if err != nil {
		return api.TaskEventList{}, err
	}
	if _, err := getVisibleTask(ctx, s.Pool, caller, taskID); err != nil {
		return api.TaskEventList{}, err
	}
	events, err := listEvents(ctx, s.Pool, taskID, optional.GetValueOrDefault(afterSeq, 0), eventPageSize+1)
	if err != nil {
		return api.TaskEventList{}, err
	}
	getSeq := func(event api.TaskEvent) int { return event.Seq }
	items, nextCursor, err := pagination.SplitPage(events, eventPageSize, getSeq)
	return api.TaskEventList{Items: items, NextCursor: nextCursor}, err
}

// CreateEvent changes the task's status or adds a comment. Repeating the call returns the stored event.
func (s *Service) CreateEvent(
	ctx context.Context, caller feature.Caller, taskID uuid.UUID, creation api.TaskEventCreation,
) (api.TaskEvent, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.TaskEvent, error) {
		task, level, err := lockVisibleTask(ctx, tx, caller, taskID)
		if err != nil {
			return api.TaskEvent{}, err
		}
		event, err := getActorEvent(ctx, tx, creation.ID, taskID, caller.UserID)
		if errors.Is(err, pgx.ErrNoRows) {
			if task, err = s.applyEvent(ctx, tx, task, level, s.buildEvent(caller, creation)); err != nil {
				return api.TaskEvent{}, err
			}
			event, err = getActorEvent(ctx, tx, creation.ID, taskID, caller.UserID)
		}
		event.Task = &task
		return event, err
	})
}

func (s *Service) buildEvent(caller feature.Caller, creation api.TaskEventCreation) api.TaskEvent {
	return api.TaskEvent{
		ID:      creation.ID,
		ActorID: caller.UserID,
		Kind:    api.TaskEventKind(creation.Kind),
		Value:   creation.Value,
		At:      s.Clock.CapTime(creation.At),
	}
}

func (s *Service) applyEvent(
	ctx context.Context, tx pgx.Tx, task api.Task, level accessLevel, event api.TaskEvent,
) (api.Task, error) {
	if event.Kind == api.TaskEventKindStatusChanged {
		status := api.TaskStatus(event.Value)
		if err := authorizeTransition(task, status, level); err != nil {
			return api.Task{}, err
		}
		if err := updateStatus(ctx, tx, task.ID, status, event.At); err != nil {
			return api.Task{}, err
		}
	}
	return s.recordChange(ctx, tx, task, event)
}
