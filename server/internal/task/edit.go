package task

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/nullable"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/edit"
	"headland/internal/feature"
	"headland/internal/optional"
	"headland/internal/postgres"
)

// UpdateTask applies the fields of update that are present, unless the task has changed since update.UpdatedAt.
func (s *Service) UpdateTask(
	ctx context.Context, caller feature.Caller, id uuid.UUID, update api.TaskUpdate,
) (api.Task, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Task, error) {
		stored, level, err := lockVisibleTask(ctx, tx, caller, id)
		if err != nil {
			return api.Task{}, err
		}
		if level < accessManager {
			return api.Task{}, apperror.NewForbidden("only the creator or an admin can edit task %s", id)
		}
		edited := applyUpdate(stored, update)
		edited.UpdatedAt = s.Clock.CapTime(&update.UpdatedAt)
		events := buildEditEvents(stored, edited, caller.UserID)
		if len(events) == 0 {
			stored.OverwroteChange = new(false)
			return stored, nil
		}
		if err := storeEdit(ctx, tx, stored, edited); err != nil {
			return api.Task{}, err
		}
		overwroteChange, err := hasUnseenChange(ctx, tx, id, caller.UserID, update.BaseUpdatedAt)
		if err != nil {
			return api.Task{}, err
		}
		task, err := s.recordChange(ctx, tx, stored, events...)
		task.OverwroteChange = &overwroteChange
		return task, err
	})
}

func storeEdit(ctx context.Context, tx pgx.Tx, stored, edited api.Task) error {
	if err := edit.CheckConflict(edited.UpdatedAt, stored.UpdatedAt); err != nil {
		return err
	}
	if err := validateReferences(ctx, tx, stored, edited); err != nil {
		return err
	}
	return updateFields(ctx, tx, edited)
}

func applyUpdate(task api.Task, update api.TaskUpdate) api.Task {
	task.Title = optional.GetValueOrDefault(update.Title, task.Title)
	task.Notes = optional.GetValueOrDefault(update.Notes, task.Notes)
	task.AssigneeID = optional.GetValueOrDefault(update.AssigneeID, task.AssigneeID)
	task.DueAt = applyNullable(update.DueAt, task.DueAt)
	task.PlacemarkID = applyNullable(update.PlacemarkID, task.PlacemarkID)
	task.MachineID = applyNullable(update.MachineID, task.MachineID)
	return task
}

func applyNullable[T any](update nullable.Nullable[T], current *T) *T {
	switch {
	case !update.IsSpecified():
		return current
	case update.IsNull():
		return nil
	default:
		return new(update.MustGet())
	}
}

func buildEditEvents(stored, edited api.Task, actorID uuid.UUID) []api.TaskEvent {
	var events []api.TaskEvent
	appendEvent := func(kind api.TaskEventKind, value string) {
		events = append(events,
			api.TaskEvent{ID: uuid.New(), ActorID: actorID, Kind: kind, Value: value, At: edited.UpdatedAt})
	}
	if fieldNames := listChangedFields(stored, edited); len(fieldNames) > 0 {
		appendEvent(api.TaskEventKindEdited, strings.Join(fieldNames, ","))
	}
	if edited.AssigneeID != stored.AssigneeID {
		appendEvent(api.TaskEventKindReassigned, edited.AssigneeID.String())
	}
	return events
}

func listChangedFields(stored, edited api.Task) []string {
	var fieldNames []string
	if edited.Title != stored.Title {
		fieldNames = append(fieldNames, "title")
	}
	if edited.Notes != stored.Notes {
		fieldNames = append(fieldNames, "notes")
	}
	if !getStoredDueTime(edited).Equal(getStoredDueTime(stored)) {
		fieldNames = append(fieldNames, "dueAt")
	}
	if getPlacemarkID(edited) != getPlacemarkID(stored) {
		fieldNames = append(fieldNames, "placemarkId")
	}
	if getMachineID(edited) != getMachineID(stored) {
		fieldNames = append(fieldNames, "machineId")
	}
	return fieldNames
}

// getStoredDueTime returns task.DueAt in PostgreSQL's precision, or the zero time if it is nil.
func getStoredDueTime(task api.Task) time.Time {
	return optional.GetValueOrDefault(task.DueAt, time.Time{}).Truncate(time.Microsecond)
}
