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

// chatPairs joins the users who can chat directly: both take part in a farm, and at least one is its member.
const chatPairs = `farm_participants AS own
	JOIN farm_participants AS peer ON peer.farm_id = own.farm_id AND peer.user_id <> own.user_id
		AND (own.relation <> 'friend' OR peer.relation <> 'friend')`

// ListContacts returns the users with whom the caller can open a direct conversation.
func (s *Service) ListContacts(ctx context.Context, caller feature.Caller) ([]api.ChatContact, error) {
	return postgres.QueryRecords[api.ChatContact](ctx, s.Pool, `
		SELECT peer.person, farms.id AS farm_id, farms.name AS farm_name, peer.relation
		FROM `+chatPairs+`
		JOIN farms ON farms.id = own.farm_id
		WHERE own.user_id = $1
		ORDER BY farms.id, peer.user_id`,
		caller.UserID)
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

// farmLink is a farm in which two users can chat.
type farmLink struct {
	FarmID uuid.UUID
	// ConversationID is uuid.Nil if the users have no conversation in the farm.
	ConversationID uuid.UUID
}

// getFarmLink prefers, if each user is a friend of the other's farm, an existing conversation and then userID's farm.
func getFarmLink(ctx context.Context, tx pgx.Tx, userID, peerID uuid.UUID, onlyFarmID *uuid.UUID) (farmLink, error) {
	link, err := postgres.QueryRecord[farmLink](ctx, tx, `
		SELECT own.farm_id, conversation.id AS conversation_id
		FROM `+chatPairs+`
		LEFT JOIN conversations AS conversation ON conversation.farm_id = own.farm_id
			AND first_user_id = least($1::uuid, $2::uuid) AND second_user_id = greatest($1, $2)
		WHERE own.user_id = $1 AND peer.user_id = $2 AND ($3::uuid IS NULL OR own.farm_id = $3)
		ORDER BY conversation.id IS NULL, own.relation = 'friend'
		LIMIT 1`,
		userID, peerID, onlyFarmID)
	return link, postgres.ReplaceNoRows(err, apperror.NewNotFound("user", peerID))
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
	// The update changes nothing; it returns the row that a concurrent request has inserted.
	id, err := postgres.QueryValue[uuid.UUID](ctx, tx, `
		WITH conversation AS (
			INSERT INTO conversations (farm_id, kind, first_user_id, second_user_id)
			VALUES ($1, 'direct', least($2::uuid, $3::uuid), greatest($2, $3))
			ON CONFLICT (farm_id, first_user_id, second_user_id) DO UPDATE SET kind = excluded.kind
			RETURNING id
		), markers AS (
			INSERT INTO read_markers (conversation_id, user_id) SELECT id, unnest(ARRAY[$2, $3]) FROM conversation
			ON CONFLICT DO NOTHING
		)
		SELECT id FROM conversation`,
		farmID, userID, peerID)
	if err != nil {
		return id, err
	}
	if _, err := updateFriendUser(ctx, tx, id); err != nil {
		return id, err
	}
	audience := event.Audience{UserIDs: []uuid.UUID{userID, peerID}}
	return id, event.PublishCollectionChange(ctx, tx, audience, api.CollectionConversations)
}

// updateFriendUser records which user of an open direct conversation is a friend, and returns that user's id or
// uuid.Nil. It runs for every message, because a friend can become a member and a former member can become a friend.
func updateFriendUser(ctx context.Context, tx pgx.Tx, conversationID uuid.UUID) (uuid.UUID, error) {
	return postgres.QueryValue[uuid.UUID](ctx, tx, `
		UPDATE conversations SET friend_user_id = (
			SELECT user_id FROM farm_participants
			WHERE farm_id = conversations.farm_id AND user_id IN (first_user_id, second_user_id) AND relation = 'friend'
		)
		WHERE id = $1
		RETURNING friend_user_id`,
		conversationID)
}
