package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// AuthorizePhotoRead implements photo.Owner.
func (s *Service) AuthorizePhotoRead(
	ctx context.Context, db postgres.Querier, caller feature.Caller, messageID uuid.UUID,
) error {
	_, err := getReadableMessage(ctx, db, messageID, caller.UserID)
	return err
}

// LockPhotoOwner implements photo.Owner. Only the sender uploads, and only while the conversation is open.
func (s *Service) LockPhotoOwner(
	ctx context.Context, tx pgx.Tx, caller feature.Caller, messageID uuid.UUID,
) (uuid.UUID, error) {
	message, err := getReadableMessage(ctx, tx, messageID, caller.UserID)
	if err != nil {
		return uuid.Nil, err
	}
	if message.SenderID != caller.UserID {
		return uuid.Nil, apperror.NewForbidden("only the sender of message %s can upload its photo", messageID)
	}
	conversation, err := lockConversation(ctx, tx, message.ConversationID, caller.UserID)
	if err != nil {
		return uuid.Nil, err
	}
	return conversation.FarmID, requireOpen(conversation)
}

// HandlePhotoChange implements photo.Owner. A message accepts only the photo that it announced.
func (s *Service) HandlePhotoChange(ctx context.Context, tx pgx.Tx, caller feature.Caller, photo api.Photo) error {
	message, err := getMessage(ctx, tx, photo.OwnerID)
	if err != nil {
		return err
	}
	if message.PhotoID == nil || *message.PhotoID != photo.ID {
		return apperror.NewValidationFailed("id: must equal the photoId of message %s", message.ID)
	}
	conversation, err := getConversation(ctx, tx, message.ConversationID, caller.UserID)
	if err != nil {
		return err
	}
	return event.Publish(ctx, tx, getAudience(conversation), "message:changed", message)
}

// getReadableMessage returns the message without its photo, or not_found unless the user can read it.
func getReadableMessage(ctx context.Context, db postgres.Querier, id, userID uuid.UUID) (api.Message, error) {
	message, err := postgres.QueryRecord[api.Message](ctx, db, `
		SELECT `+messageColumns+` FROM messages JOIN conversation_readers USING (conversation_id)
		WHERE id = $1 AND user_id = $2`,
		id, userID)
	return message, postgres.ReplaceNoRows(err, apperror.NewNotFound("message", id))
}
