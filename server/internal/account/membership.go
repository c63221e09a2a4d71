package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/location"
	"headland/internal/push"
	"headland/internal/track"
)

// RemoveMember ends the membership of userID: the caller leaves, or an admin removes another member. A removal also
// replaces the invite code, which the removed member knows.
func (s *Service) RemoveMember(ctx context.Context, caller feature.Caller, farmID, userID uuid.UUID) error {
	isLeaving := userID == caller.UserID
	lockParticipants := farm.LockParticipantsAsAdmin
	if isLeaving {
		lockParticipants = farm.LockParticipantsAsMember
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		lockedFarm, err := lockParticipants(ctx, tx, farmID, caller.UserID)
		if err != nil {
			return err
		}
		if userID == lockedFarm.OwnerID {
			return apperror.NewForbidden("the owner of farm %s cannot leave or be removed", farmID)
		}
		relation, err := farm.GetRelation(ctx, tx, farmID, userID)
		if err != nil {
			return err
		}
		if !relation.IsMember() {
			return apperror.NewNotFound("member", userID)
		}
		if !isLeaving {
			if _, err := farm.RotateInviteCode(ctx, tx, farmID); err != nil {
				return err
			}
		}
		return s.endMembership(ctx, tx, farmID, userID)
	})
}

// DeleteFarm deletes a farm whose only member is the caller.
func (s *Service) DeleteFarm(ctx context.Context, caller feature.Caller, farmID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := farm.LockParticipantsAsOwner(ctx, tx, farmID, caller.UserID); err != nil {
			return err
		}
		return s.deleteOwnedFarm(ctx, tx, farmID, caller.UserID)
	})
}

// deleteOwnedFarm requires farm.LockParticipants.
func (s *Service) deleteOwnedFarm(ctx context.Context, tx pgx.Tx, farmID, ownerID uuid.UUID) error {
	memberCount, err := farm.CountMembers(ctx, tx, farmID)
	if err != nil {
		return err
	}
	if memberCount > 1 {
		return apperror.NewConflict("farm_has_members", "farm %s has other members; transfer it to one of them", farmID)
	}
	if err := s.endMembership(ctx, tx, farmID, ownerID); err != nil {
		return err
	}
	return farm.DeleteByID(ctx, tx, farmID)
}

// endMembership requires farm.LockParticipants.
func (s *Service) endMembership(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) error {
	// The user's sockets leave the farm's room first, so that they receive none of the following events.
	if err := event.PublishFarmChange(ctx, tx, userID, uuid.Nil); err != nil {
		return err
	}
	if err := location.EndSharing(ctx, tx, userID); err != nil {
		return err
	}
	if err := track.EndDriverSession(ctx, tx, userID, s.Clock.Now()); err != nil {
		return err
	}
	if err := push.DeleteFarmNotifications(ctx, tx, farmID, userID); err != nil {
		return err
	}
	if err := farm.DeleteMembership(ctx, tx, userID); err != nil {
		return err
	}
	return farm.PublishParticipantChange(ctx, tx, farmID, userID)
}
