package chat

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

// ListContacts returns the users with whom the caller can open a direct conversation.
func (s *Service) ListContacts(ctx context.Context, caller feature.Caller) ([]api.ChatContact, error) {
	return listContacts(ctx, s.Pool, caller.UserID)
}

// OpenDirectConversation returns the caller's direct conversation with peerID, creating it if necessary.
func (s *Service) OpenDirectConversation(
	ctx context.Context, caller feature.Caller, peerID uuid.UUID,
) (api.Conversation, error) {
	if peerID == caller.UserID {
		return api.Conversation{}, apperror.NewValidationFailed("userId: must not be the caller's own id")
	}
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Conversation, error) {
		link, err := lockFarmLink(ctx, tx, caller.UserID, peerID)
		if err != nil {
			return api.Conversation{}, err
		}
		if link.ConversationID == uuid.Nil {
			if link.ConversationID, err = createDirectConversation(ctx, tx, link.FarmID, caller.UserID, peerID); err != nil {
				return api.Conversation{}, err
			}
		}
		conversation, err := getConversation(ctx, tx, link.ConversationID, caller.UserID)
		if err != nil {
			return api.Conversation{}, err
		}
		conversations := []api.Conversation{conversation}
		err = attachLastMessages(ctx, tx, conversations)
		return conversations[0], err
	})
}

func lockFarmLink(ctx context.Context, tx pgx.Tx, userID, peerID uuid.UUID) (farmLink, error) {
	link, err := getFarmLink(ctx, tx, userID, peerID, nil)
	if err != nil {
		return link, err
	}
	if _, err := farm.LockRelation(ctx, tx, link.FarmID, userID); err != nil {
		return link, err
	}
	// Either user may have been removed while this transaction waited for the lock.
	return getFarmLink(ctx, tx, userID, peerID, &link.FarmID)
}

func createDirectConversation(ctx context.Context, tx pgx.Tx, farmID, userID, peerID uuid.UUID) (uuid.UUID, error) {
	id, err := getOrInsertDirectConversation(ctx, tx, farmID, userID, peerID)
	if err != nil {
		return id, err
	}
	if _, err := updateFriendUser(ctx, tx, id); err != nil {
		return id, err
	}
	audience := event.Audience{UserIDs: []uuid.UUID{userID, peerID}}
	return id, event.PublishCollectionChange(ctx, tx, audience, api.CollectionConversations)
}
