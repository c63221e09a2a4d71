package track

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/machine"
	"headland/internal/postgres"
)

// CreateSession stores a session with the caller as its driver, or returns the stored one if the request is repeated.
func (s *Service) CreateSession(
	ctx context.Context, caller feature.Caller, creation api.TrackSessionCreation,
) (api.TrackSession, error) {
	if creation.EndedAt != nil && creation.EndedAt.Before(creation.StartedAt) {
		return api.TrackSession{}, apperror.NewValidationFailed("endedAt: must not be before startedAt")
	}
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.TrackSession, error) {
		if _, err := farm.LockMember(ctx, tx, caller.FarmID, caller.UserID); err != nil {
			return api.TrackSession{}, err
		}
		drivenMachine, err := machine.LockByID(ctx, tx, caller.FarmID, creation.MachineID)
		if err != nil {
			return api.TrackSession{}, err
		}
		session, err := insertSession(ctx, tx, caller, creation, s.Clock.Now())
		if errors.Is(err, pgx.ErrNoRows) {
			return resolveConflict(ctx, tx, caller, creation)
		}
		if err != nil {
			return api.TrackSession{}, err
		}
		// This follows the insert, so that a repeated request succeeds after the machine was archived.
		if drivenMachine.Archived && session.EndedAt == nil {
			return api.TrackSession{}, apperror.NewConflict("machine_archived", "machine %s is archived", drivenMachine.ID)
		}
		return session, publishChange(ctx, tx, session)
	})
}

// resolveConflict returns the stored session for a repeated creation, and otherwise the reason for the refusal.
func resolveConflict(
	ctx context.Context, tx pgx.Tx, caller feature.Caller, creation api.TrackSessionCreation,
) (api.TrackSession, error) {
	conflict, err := findConflictingSession(ctx, tx, caller.UserID, creation)
	isOwn := conflict.DriverID == caller.UserID && conflict.FarmID == caller.FarmID
	switch {
	case err != nil:
		// No row means that the conflicting session ended after the insert.
		return api.TrackSession{}, postgres.ReplaceNoRows(err, machine.NewInUseError(creation.MachineID))
	case conflict.ID == creation.ID && isOwn:
		return conflict, nil
	case conflict.ID == creation.ID:
		return api.TrackSession{}, newNotFound(creation.ID)
	case isOwn:
		return api.TrackSession{}, apperror.NewConflict("driver_in_session", "the caller's session %s is active", conflict.ID)
	default:
		return api.TrackSession{}, machine.NewInUseError(creation.MachineID)
	}
}

func newNotFound(sessionID uuid.UUID) error {
	return apperror.NewNotFound("track session", sessionID)
}
