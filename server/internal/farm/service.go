// Package farm manages farms and their members, and tells other features what a user is to a farm.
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
	"headland/internal/shortcode"
	"headland/internal/user"
)

// Service implements the operations on farms.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// CreateFarm creates a farm with the caller as its owner and admin.
func (s *Service) CreateFarm(ctx context.Context, caller feature.Caller, name string) (api.Farm, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Farm, error) {
		if _, err := user.LockByID(ctx, tx, caller.UserID); err != nil {
			return api.Farm{}, err
		}
		farm, err := insertFarm(ctx, tx, name, shortcode.GenerateAlphanumericCode(), caller.UserID, s.Clock.Now())
		if err != nil {
			return api.Farm{}, err
		}
		return farm, s.addMember(ctx, tx, farm.ID, caller.UserID, api.RoleAdmin)
	})
}

// JoinFarm makes the caller a member of the farm that has the invite code.
func (s *Service) JoinFarm(ctx context.Context, caller feature.Caller, inviteCodeInput string) (api.Farm, error) {
	inviteCode := shortcode.NormalizeInput(inviteCodeInput)
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Farm, error) {
		farm, err := getFarmByInviteCode(ctx, tx, inviteCode)
		if err != nil {
			return api.Farm{}, err
		}
		if err := LockParticipants(ctx, tx, farm.ID); err != nil {
			return api.Farm{}, err
		}
		// The code may have been replaced while this transaction waited for the lock.
		if farm, err = getFarmByInviteCode(ctx, tx, inviteCode); err != nil {
			return api.Farm{}, err
		}
		if _, err := user.LockByID(ctx, tx, caller.UserID); err != nil {
			return api.Farm{}, err
		}
		// Membership supersedes a friendship with the same farm.
		if err := deleteFriendship(ctx, tx, farm.ID, caller.UserID); err != nil {
			return api.Farm{}, err
		}
		return farm, s.addMember(ctx, tx, farm.ID, caller.UserID, api.RoleMember)
	})
}

// ListMembers returns the farm's members in the order in which they joined.
func (s *Service) ListMembers(ctx context.Context, caller feature.Caller, farmID uuid.UUID) ([]api.Member, error) {
	if err := RequireMember(ctx, s.Pool, farmID, caller.UserID); err != nil {
		return nil, err
	}
	return listMembers(ctx, s.Pool, farmID)
}

func (s *Service) addMember(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID, role api.Role) error {
	err := insertMembership(ctx, tx, farmID, userID, role, s.Clock.Now())
	if postgres.ViolatesConstraint(err, "memberships_pkey") {
		return apperror.NewConflict("already_in_farm", "user %s already belongs to a farm", userID)
	}
	if err != nil {
		return err
	}
	if err := assignLeastUsedColour(ctx, tx, farmID, userID); err != nil {
		return err
	}
	if err := event.PublishFarmChange(ctx, tx, userID, farmID); err != nil {
		return err
	}
	return PublishParticipantChange(ctx, tx, farmID)
}
