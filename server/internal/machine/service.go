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

// NewInUseError returns the conflict for a machine that has an active session.
func NewInUseError(id uuid.UUID) error {
	return apperror.NewConflict("machine_in_use", "machine %s has an active session", id)
}
