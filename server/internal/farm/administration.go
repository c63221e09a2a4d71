package farm

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// ChangeRole sets the role of a member. The owner cannot be demoted.
func (s *Service) ChangeRole(
	ctx context.Context, caller feature.Caller, farmID, userID uuid.UUID, role api.Role,
) (api.Member, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Member, error) {
		farm, err := LockParticipantsAsAdmin(ctx, tx, farmID, caller.UserID)
		if err != nil {
			return api.Member{}, err
		}
		if userID == farm.OwnerID && role != api.RoleAdmin {
			return api.Member{}, apperror.NewForbidden("the owner of farm %s cannot be demoted", farmID)
		}
		member, err := updateRole(ctx, tx, farmID, userID, role)
		if err != nil {
			return api.Member{}, err
		}
		return member, PublishParticipantChange(ctx, tx, farmID)
	})
}

// TransferFarm makes a member the owner and an admin. The previous owner stays an admin.
func (s *Service) TransferFarm(ctx context.Context, caller feature.Caller, farmID, userID uuid.UUID) (api.Farm, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Farm, error) {
		if err := LockParticipantsAsOwner(ctx, tx, farmID, caller.UserID); err != nil {
			return api.Farm{}, err
		}
		if _, err := updateRole(ctx, tx, farmID, userID, api.RoleAdmin); err != nil {
			return api.Farm{}, err
		}
		farm, err := updateOwner(ctx, tx, farmID, userID)
		if err != nil {
			return api.Farm{}, err
		}
		return farm, PublishParticipantChange(ctx, tx, farmID)
	})
}

// ReplaceInviteCode invalidates the farm's invite code and returns the farm with a new one.
func (s *Service) ReplaceInviteCode(ctx context.Context, caller feature.Caller, farmID uuid.UUID) (api.Farm, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Farm, error) {
		if _, err := LockParticipantsAsAdmin(ctx, tx, farmID, caller.UserID); err != nil {
			return api.Farm{}, err
		}
		farm, err := RotateInviteCode(ctx, tx, farmID)
		if err != nil {
			return api.Farm{}, err
		}
		return farm, event.PublishCollectionChange(ctx, tx, event.Audience{FarmID: farmID}, api.CollectionMe)
	})
}

// LockParticipantsAsMember is LockParticipants, and returns the farm, or not_found unless the user belongs to it.
func LockParticipantsAsMember(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) (api.Farm, error) {
	if err := LockParticipants(ctx, tx, farmID); err != nil {
		return api.Farm{}, err
	}
	if err := RequireMember(ctx, tx, farmID, userID); err != nil {
		return api.Farm{}, err
	}
	return GetByID(ctx, tx, farmID)
}

// LockParticipantsAsAdmin is LockParticipantsAsMember, and returns forbidden unless the user is an admin.
func LockParticipantsAsAdmin(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) (api.Farm, error) {
	farm, err := LockParticipantsAsMember(ctx, tx, farmID, userID)
	if err != nil {
		return api.Farm{}, err
	}
	return farm, LockAdmin(ctx, tx, farmID, userID)
}

// LockParticipantsAsOwner is LockParticipantsAsMember, and returns forbidden unless the user is the owner.
func LockParticipantsAsOwner(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) error {
	farm, err := LockParticipantsAsMember(ctx, tx, farmID, userID)
	if err == nil && farm.OwnerID != userID {
		return apperror.NewForbidden("ownership of farm %s is required", farmID)
	}
	return err
}
