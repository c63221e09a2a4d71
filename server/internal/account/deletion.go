package account

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/auth"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/friend"
	"headland/internal/passkey"
	"headland/internal/placemark"
	"headland/internal/push"
	"headland/internal/task"
	"headland/internal/user"
)

// errRelatedFarmsChanged restarts a deletion, because a farm must not be locked after the user's row.
var errRelatedFarmsChanged = errors.New("the user's farms changed while they were being locked")

// DeleteAccount removes the caller's personal data, membership and friendships, and passes the placemarks and tasks that
// they created to each farm's owner. An owner who is the only member deletes the farm too.
func (s *Service) DeleteAccount(ctx context.Context, caller feature.Caller) error {
	for {
		err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return s.deleteAccount(ctx, tx, caller.UserID) })
		if !errors.Is(err, errRelatedFarmsChanged) {
			return err
		}
	}
}

func (s *Service) deleteAccount(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	account, farmIDs, err := lockAccount(ctx, tx, userID)
	if err != nil {
		return err
	}
	if err := s.leaveCurrentFarm(ctx, tx, userID); err != nil {
		return err
	}
	if err := friend.EndUserFriendships(ctx, tx, userID); err != nil {
		return err
	}
	if err := task.TransferCreatedTasks(ctx, tx, userID); err != nil {
		return err
	}
	if err := placemark.TransferCreatedPlacemarks(ctx, tx, userID); err != nil {
		return err
	}
	if err := deletePersonalData(ctx, tx, account); err != nil {
		return err
	}
	return publishParticipantChanges(ctx, tx, farmIDs)
}

// lockAccount locks the participants of every farm that the user is related to, and then the user's row.
func lockAccount(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (api.User, []uuid.UUID, error) {
	farmIDs, err := listRelatedFarmIDs(ctx, tx, userID)
	if err != nil {
		return api.User{}, nil, err
	}
	for _, farmID := range farmIDs {
		if err := farm.LockParticipants(ctx, tx, farmID); err != nil {
			return api.User{}, nil, err
		}
	}
	account, err := user.LockByID(ctx, tx, userID)
	if err != nil {
		return api.User{}, nil, err
	}
	currentFarmIDs, err := listRelatedFarmIDs(ctx, tx, userID)
	if err == nil && !slices.Equal(currentFarmIDs, farmIDs) {
		err = errRelatedFarmsChanged
	}
	return account, farmIDs, err
}

func (s *Service) leaveCurrentFarm(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	currentFarm, err := farm.GetByMember(ctx, tx, userID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return err
	case currentFarm.OwnerID == userID:
		return s.deleteOwnedFarm(ctx, tx, currentFarm.ID, userID)
	default:
		return s.endMembership(ctx, tx, currentFarm.ID, userID)
	}
}

func deletePersonalData(ctx context.Context, tx pgx.Tx, account api.User) error {
	if err := user.AnonymizeByID(ctx, tx, account.ID); err != nil {
		return err
	}
	if err := push.DeleteUserNotifications(ctx, tx, account.ID); err != nil {
		return err
	}
	if err := passkey.DeleteUserPasskeys(ctx, tx, account.ID); err != nil {
		return err
	}
	return auth.DeleteCredentials(ctx, tx, account)
}
