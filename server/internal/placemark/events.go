package placemark

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/event"
)

const (
	changedEventName = "placemark:changed"
	removedEventName = "placemark:removed"
)

// publishPlacemark sends the placemark, as tx has written it, to everyone who may see it, and returns it.
func publishPlacemark(ctx context.Context, tx pgx.Tx, id uuid.UUID) (api.Placemark, error) {
	placemark, err := getPlacemark(ctx, tx, id)
	if err != nil {
		return api.Placemark{}, err
	}
	for _, friendID := range placemark.SharedFriendIds {
		audience := event.Audience{UserIDs: []uuid.UUID{friendID}}
		if err := event.Publish(ctx, tx, audience, changedEventName, redactForFriend(placemark, friendID)); err != nil {
			return api.Placemark{}, err
		}
	}
	return placemark, event.Publish(ctx, tx, event.Audience{FarmID: placemark.FarmID}, changedEventName, placemark)
}

func publishRemoval(ctx context.Context, tx pgx.Tx, id uuid.UUID, audience event.Audience) error {
	return event.Publish(ctx, tx, audience, removedEventName, api.PlacemarkRemoval{ID: id})
}

// publishRevokedShares sends a removal to the friends who could see previous and cannot see current.
func publishRevokedShares(ctx context.Context, tx pgx.Tx, previous, current api.Placemark) error {
	revokedFriendIDs := slices.DeleteFunc(slices.Clone(previous.SharedFriendIds), func(friendID uuid.UUID) bool {
		return slices.Contains(current.SharedFriendIds, friendID)
	})
	if len(revokedFriendIDs) == 0 {
		return nil
	}
	return publishRemoval(ctx, tx, previous.ID, event.Audience{UserIDs: revokedFriendIDs})
}
