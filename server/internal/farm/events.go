package farm

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/event"
)

// participantCollections are the lists that show a farm's participants or depend on their roles.
var participantCollections = []api.Collection{
	api.CollectionMe, api.CollectionMembers, api.CollectionFriendships, api.CollectionTasks,
	api.CollectionPlacemarks, api.CollectionConversations, api.CollectionTrackSessions,
}

// PublishParticipantChange tells the farm's members and friends, and formerMemberIDs, that a member, role or name has
// changed, so that they fetch the affected lists again.
func PublishParticipantChange(ctx context.Context, tx pgx.Tx, farmID uuid.UUID, formerMemberIDs ...uuid.UUID) error {
	providerIDs, err := listProviderIDs(ctx, tx, farmID)
	if err != nil {
		return err
	}
	audience := event.Audience{FarmID: farmID, UserIDs: append(providerIDs, formerMemberIDs...)}
	return event.PublishCollectionChange(ctx, tx, audience, participantCollections...)
}
