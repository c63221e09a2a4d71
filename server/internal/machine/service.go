// Package machine manages a farm's machines.
package machine

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// Service implements the operations on machines.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListMachines returns the farm's machines, including archived ones, ordered by name.
func (s *Service) ListMachines(ctx context.Context, caller feature.Caller, farmID uuid.UUID) ([]api.Machine, error) {
	if err := farm.RequireMember(ctx, s.Pool, farmID, caller.UserID); err != nil {
		return nil, err
	}
	return listMachines(ctx, s.Pool, farmID)
}

// CreateMachine adds a machine to the farm, or returns the stored one if the request is repeated.
func (s *Service) CreateMachine(
	ctx context.Context, caller feature.Caller, farmID uuid.UUID, creation api.MachineCreation,
) (api.Machine, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Machine, error) {
		if err := farm.LockAdmin(ctx, tx, farmID, caller.UserID); err != nil {
			return api.Machine{}, err
		}
		isInserted, err := insertMachine(ctx, tx, farmID, creation, s.Clock.CapTime(creation.UpdatedAt))
		if err != nil {
			return api.Machine{}, err
		}
		machine, err := LockByID(ctx, tx, farmID, creation.ID)
		if err != nil || !isInserted {
			return machine, err
		}
		return machine, event.PublishCollectionChange(ctx, tx, event.Audience{FarmID: farmID}, api.CollectionMachines)
	})
}

// UpdateMachine edits, archives or restores a machine. The edit with the latest updatedAt wins.
func (s *Service) UpdateMachine(
	ctx context.Context, caller feature.Caller, id uuid.UUID, update api.MachineUpdate,
) (api.Machine, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Machine, error) {
		stored, err := lockForAdmin(ctx, tx, caller, id)
		if err != nil {
			return api.Machine{}, err
		}
		edited := applyUpdate(stored, update)
		if edited == stored {
			return stored, nil
		}
		edited.UpdatedAt = s.Clock.CapTime(&update.UpdatedAt)
		if edited.UpdatedAt.Before(stored.UpdatedAt) {
			return api.Machine{}, apperror.NewConflict("edit_conflict", "machine %s was changed after updatedAt", id)
		}
		if edited.Archived {
			if err := requireNoActiveSession(ctx, tx, id); err != nil {
				return api.Machine{}, err
			}
		}
		if update.BaseUpdatedAt != nil {
			edited.OverwroteChange = new(stored.UpdatedAt.After(*update.BaseUpdatedAt))
		}
		if err := updateMachine(ctx, tx, edited); err != nil {
			return api.Machine{}, err
		}
		if edited.Name != stored.Name {
			if err := publishRename(ctx, tx, stored.FarmID); err != nil {
				return api.Machine{}, err
			}
		}
		audience := event.Audience{FarmID: stored.FarmID}
		return edited, event.PublishCollectionChange(ctx, tx, audience, api.CollectionMachines)
	})
}

// NewInUseError returns the conflict for a machine that has an active session.
func NewInUseError(id uuid.UUID) error {
	return apperror.NewConflict("machine_in_use", "machine %s has an active session", id)
}

func lockForAdmin(ctx context.Context, tx pgx.Tx, caller feature.Caller, id uuid.UUID) (api.Machine, error) {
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

// publishRename also reaches friends, because a task carries the name of its machine.
func publishRename(ctx context.Context, tx pgx.Tx, farmID uuid.UUID) error {
	userIDs, err := postgres.QueryValues[uuid.UUID](ctx, tx, `SELECT user_id FROM farm_participants WHERE farm_id = $1`, farmID)
	if err != nil {
		return err
	}
	return event.PublishCollectionChange(ctx, tx, event.Audience{UserIDs: userIDs}, api.CollectionTasks)
}

func requireNoActiveSession(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	isInUse, err := hasActiveSession(ctx, tx, id)
	if err == nil && isInUse {
		return NewInUseError(id)
	}
	return err
}

func applyUpdate(machine api.Machine, update api.MachineUpdate) api.Machine {
	if update.Name != nil {
		machine.Name = *update.Name
	}
	if update.Kind != nil {
		machine.Kind = *update.Kind
	}
	if update.Colour != nil {
		machine.Colour = *update.Colour
	}
	if update.Archived != nil {
		machine.Archived = *update.Archived
	}
	return machine
}
