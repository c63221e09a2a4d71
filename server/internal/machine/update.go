package machine

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/edit"
	"headland/internal/event"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/optional"
	"headland/internal/postgres"
)

// UpdateMachine edits, archives or restores a machine. The edit with the latest updatedAt wins.
func (s *Service) UpdateMachine(
	ctx context.Context, caller feature.Caller, id uuid.UUID, update api.MachineUpdate,
) (api.Machine, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Machine, error) {
		stored, err := lockMachineAsAdmin(ctx, tx, caller, id)
		if err != nil {
			return api.Machine{}, err
		}
		edited := applyUpdate(stored, update)
		if edited == stored {
			stored.OverwroteChange = new(false)
			return stored, nil
		}
		edited.UpdatedAt = s.Clock.CapTime(&update.UpdatedAt)
		if err := storeEdit(ctx, tx, stored, edited); err != nil {
			return api.Machine{}, err
		}
		edited.OverwroteChange = new(edit.OverwritesChange(update.BaseUpdatedAt, stored.UpdatedAt))
		return edited, publishEdit(ctx, tx, stored, edited)
	})
}

func lockMachineAsAdmin(ctx context.Context, tx pgx.Tx, caller feature.Caller, id uuid.UUID) (api.Machine, error) {
	relation, err := farm.LockMember(ctx, tx, caller.FarmID, caller.UserID)
	if err != nil {
		return api.Machine{}, err
	}
	machine, err := LockByID(ctx, tx, caller.FarmID, id)
	if err == nil && relation != farm.RelationAdmin {
		return api.Machine{}, apperror.NewForbidden("the admin role is required to change machine %s", id)
	}
	return machine, err
}

func applyUpdate(machine api.Machine, update api.MachineUpdate) api.Machine {
	machine.Name = optional.GetValueOrDefault(update.Name, machine.Name)
	machine.Kind = optional.GetValueOrDefault(update.Kind, machine.Kind)
	machine.Colour = optional.GetValueOrDefault(update.Colour, machine.Colour)
	machine.Archived = optional.GetValueOrDefault(update.Archived, machine.Archived)
	return machine
}

func storeEdit(ctx context.Context, tx pgx.Tx, stored, edited api.Machine) error {
	if err := edit.CheckConflict(edited.UpdatedAt, stored.UpdatedAt); err != nil {
		return err
	}
	if edited.Archived {
		if err := requireNoActiveSession(ctx, tx, edited.ID); err != nil {
			return err
		}
	}
	return updateMachine(ctx, tx, edited)
}

func requireNoActiveSession(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	isInUse, err := hasActiveSession(ctx, tx, id)
	if err == nil && isInUse {
		return NewInUseError(id)
	}
	return err
}

// publishEdit announces a new name to friends too, because a task carries the name of its machine.
func publishEdit(ctx context.Context, tx pgx.Tx, stored, edited api.Machine) error {
	if edited.Name != stored.Name {
		participantIDs, err := listParticipantIDs(ctx, tx, stored.FarmID)
		if err != nil {
			return err
		}
		participants := event.Audience{UserIDs: participantIDs}
		if err := event.PublishCollectionChange(ctx, tx, participants, api.CollectionTasks); err != nil {
			return err
		}
	}
	return event.PublishCollectionChange(ctx, tx, event.Audience{FarmID: stored.FarmID}, api.CollectionMachines)
}
