package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
)

// chatPairs joins the users who can chat directly: both take part in a farm, and at least one is its member.
const chatPairs = `farm_participants AS own
	JOIN farm_participants AS peer ON peer.farm_id = own.farm_id AND peer.user_id <> own.user_id
		AND (own.relation <> 'friend' OR peer.relation <> 'friend')`

// farmLink is a farm in which two users can chat.
type farmLink struct {
	FarmID uuid.UUID
	// ConversationID is uuid.Nil if the users have no conversation in the farm.
	ConversationID uuid.UUID
}

func listContacts(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]api.ChatContact, error) {
	return postgres.QueryRecords[api.ChatContact](ctx, db, `
		SELECT peer.person, farms.id AS farm_id, farms.name AS farm_name, peer.relation
		FROM `+chatPairs+`
		JOIN farms ON farms.id = own.farm_id
		WHERE own.user_id = $1
		ORDER BY farms.id, peer.user_id`,
		userID)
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

func getOrInsertDirectConversation(ctx context.Context, tx pgx.Tx, farmID, userID, peerID uuid.UUID) (uuid.UUID, error) {
	// The update changes nothing; it returns the row that a concurrent request has inserted.
	return postgres.QueryValue[uuid.UUID](ctx, tx, `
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
