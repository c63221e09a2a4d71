package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/photo"
	"headland/internal/postgres"
)

const messageColumns = `id, conversation_id, sender_id, kind, text, photo_id, NULL::jsonb AS photo, placemark_id, seq,
	created_at`

// queryMessages returns the messages that clauses select, with their photos.
func queryMessages(ctx context.Context, db postgres.Querier, clauses string, args ...any) ([]api.Message, error) {
	messages, err := postgres.QueryRecords[api.Message](ctx, db, `SELECT `+messageColumns+` FROM messages `+clauses, args...)
	if err != nil {
		return nil, err
	}
	var photoMessageIDs []uuid.UUID
	for _, message := range messages {
		if message.Kind == api.MessageKindPhoto {
			photoMessageIDs = append(photoMessageIDs, message.ID)
		}
	}
	if len(photoMessageIDs) == 0 {
		return messages, nil
	}
	photosByMessageID, err := photo.ListByOwners(ctx, db, api.PhotoOwnerTypeMessage, photoMessageIDs)
	for index, message := range messages {
		if photos := photosByMessageID[message.ID]; len(photos) > 0 {
			messages[index].Photo = &photos[0]
		}
	}
	return messages, err
}

// getMessage returns pgx.ErrNoRows for an unknown id. It does not authorize.
func getMessage(ctx context.Context, db postgres.Querier, id uuid.UUID) (api.Message, error) {
	messages, err := queryMessages(ctx, db, `WHERE id = $1`, id)
	if err != nil {
		return api.Message{}, err
	}
	if len(messages) == 0 {
		return api.Message{}, pgx.ErrNoRows
	}
	return messages[0], nil
}

// attachLastMessages sets LastMessage to the message at LastSeq, so that it agrees with UnreadCount.
func attachLastMessages(ctx context.Context, db postgres.Querier, conversations []api.Conversation) error {
	ids, lastSeqs := make([]uuid.UUID, len(conversations)), make([]int, len(conversations))
	indexesByID := map[uuid.UUID]int{}
	for index, conversation := range conversations {
		ids[index], lastSeqs[index] = conversation.ID, conversation.LastSeq
		indexesByID[conversation.ID] = index
	}
	messages, err := queryMessages(ctx, db,
		`JOIN unnest($1::uuid[], $2::bigint[]) AS latest (conversation_id, seq) USING (conversation_id, seq)`, ids, lastSeqs)
	for _, message := range messages {
		conversations[indexesByID[message.ConversationID]].LastMessage = &message
	}
	return err
}

// insertMessage requires the conversation's lock. It keeps created_at in the order of seq.
func insertMessage(
	ctx context.Context, tx pgx.Tx, senderID uuid.UUID, creation api.MessageCreation, createdAt time.Time,
) (api.Message, error) {
	return postgres.QueryRecord[api.Message](ctx, tx, `
		WITH conversation AS (
			UPDATE conversations SET last_seq = last_seq + 1 WHERE id = $2 RETURNING last_seq
		), marker AS (
			UPDATE read_markers SET own_message_count = own_message_count + 1 WHERE conversation_id = $2 AND user_id = $3
		)
		INSERT INTO messages (id, conversation_id, seq, sender_id, kind, text, photo_id, placemark_id, created_at)
		SELECT $1, $2, last_seq, $3, $4, coalesce($5, ''), $6, $7,
			greatest($8, (SELECT created_at FROM messages WHERE conversation_id = $2 AND seq = last_seq - 1))
		FROM conversation
		RETURNING `+messageColumns,
		creation.ID, creation.ConversationID, senderID, creation.Kind, creation.Text, creation.PhotoID,
		creation.PlacemarkID, createdAt)
}
