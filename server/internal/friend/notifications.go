package friend

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/push"
)

func (s *Service) enqueueRequestNotification(ctx context.Context, tx pgx.Tx, friendship api.Friendship, adminID uuid.UUID) error {
	return s.push.EnqueueNotification(ctx, tx, push.Notification{
		RecipientIDs: []uuid.UUID{friendship.ProviderUserID},
		ActorID:      adminID,
		FarmID:       friendship.FarmID,
		Title:        "Friend request",
		Body:         friendship.FarmName + " wants to add you as a service provider.",
		Data:         map[string]string{"friendshipId": friendship.ID.String()},
	})
}

func (s *Service) enqueueAcceptanceNotification(ctx context.Context, tx pgx.Tx, friendship api.Friendship) error {
	adminIDs, err := listAdminIDs(ctx, tx, friendship.FarmID)
	if err != nil {
		return err
	}
	providerName := push.FormatActorName(friendship.Provider.DisplayName)
	return s.push.EnqueueNotification(ctx, tx, push.Notification{
		RecipientIDs: adminIDs,
		ActorID:      friendship.ProviderUserID,
		FarmID:       friendship.FarmID,
		Title:        "Friend request accepted",
		Body:         fmt.Sprintf("%s is now a friend of %s.", providerName, friendship.FarmName),
		Data:         map[string]string{"friendshipId": friendship.ID.String()},
	})
}
