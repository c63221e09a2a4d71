package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/postgres"
)

// selectConversations selects the conversations that user $1 can read, without their last message.
const selectConversations = `
	SELECT conversation.id, conversation.kind, conversation.farm_id, farms.name AS farm_name,
		CASE conversation.kind WHEN 'direct' THEN ARRAY[first_user_id, second_user_id] ELSE active.user_ids END
			AS participant_ids,
		coalesce(active.people, '[]') AS participants,
		conversation.kind = 'direct' AND (active.user_count < 2 OR active.member_count = 0) AS is_closed,
		reader.last_seq, reader.read_seq, reader.unread_count, NULL::jsonb AS last_message
	FROM conversation_readers AS reader
	JOIN conversations AS conversation ON conversation.id = reader.conversation_id
	JOIN farms ON farms.id = conversation.farm_id
	CROSS JOIN LATERAL (
		SELECT array_agg(user_id ORDER BY user_id) AS user_ids, jsonb_agg(person ORDER BY user_id) AS people,
			count(*) AS user_count, count(*) FILTER (WHERE relation <> 'friend') AS member_count
		FROM farm_participants
		WHERE farm_id = conversation.farm_id AND CASE conversation.kind
			WHEN 'direct' THEN user_id IN (first_user_id, second_user_id) ELSE relation <> 'friend' END
	) AS active
	WHERE reader.user_id = $1`

func listConversations(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]api.Conversation, error) {
	return postgres.QueryRecords[api.Conversation](ctx, db, selectConversations+`
		ORDER BY conversation.kind = 'direct',
			(SELECT created_at FROM messages WHERE conversation_id = conversation.id AND seq = conversation.last_seq)
				DESC NULLS LAST,
			conversation.id`,
		userID)
}

// getConversation returns not_found unless the user can read the conversation.
func getConversation(ctx context.Context, db postgres.Querier, id, userID uuid.UUID) (api.Conversation, error) {
	conversation, err := postgres.QueryRecord[api.Conversation](ctx, db,
		selectConversations+` AND conversation.id = $2`, userID, id)
	return conversation, postgres.ReplaceNoRows(err, apperror.NewNotFound("conversation", id))
}

type conversationHeader struct {
	FarmID  uuid.UUID
	LastSeq int
}

// getConversationHeader authorizes like getConversation, without listing the participants.
func getConversationHeader(ctx context.Context, db postgres.Querier, id, userID uuid.UUID) (conversationHeader, error) {
	header, err := postgres.QueryRecord[conversationHeader](ctx, db,
		`SELECT farm_id, last_seq FROM conversation_readers WHERE conversation_id = $1 AND user_id = $2`, id, userID)
	return header, postgres.ReplaceNoRows(err, apperror.NewNotFound("conversation", id))
}

// lockConversation is getConversation for a write. Participants, last_seq and read markers stay unchanged until commit.
func lockConversation(ctx context.Context, tx pgx.Tx, id, userID uuid.UUID) (api.Conversation, error) {
	header, err := getConversationHeader(ctx, tx, id, userID)
	if err != nil {
		return api.Conversation{}, err
	}
	if _, err := farm.LockRelation(ctx, tx, header.FarmID, userID); err != nil {
		return api.Conversation{}, err
	}
	if _, err := tx.Exec(ctx, `SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE`, id); err != nil {
		return api.Conversation{}, err
	}
	return getConversation(ctx, tx, id, userID)
}

func listReadableIDs(ctx context.Context, db postgres.Querier, userID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db,
		`SELECT conversation_id FROM conversation_readers WHERE user_id = $1`, userID)
}

func updateReadMarker(
	ctx context.Context, tx pgx.Tx, conversationID, userID uuid.UUID, readSeq int,
) (api.ReadState, error) {
	_, err := tx.Exec(ctx, `
		UPDATE read_markers SET read_seq = $3, own_message_count = CASE WHEN own_message_count = 0 THEN 0 ELSE (
			SELECT count(*) FROM messages WHERE conversation_id = $1 AND seq > $3 AND sender_id = $2
		) END
		WHERE conversation_id = $1 AND user_id = $2`,
		conversationID, userID, readSeq)
	if err != nil {
		return api.ReadState{}, err
	}
	return postgres.QueryRecord[api.ReadState](ctx, tx, `
		SELECT conversation_id, last_seq, read_seq, unread_count FROM conversation_readers
		WHERE conversation_id = $1 AND user_id = $2`,
		conversationID, userID)
}
