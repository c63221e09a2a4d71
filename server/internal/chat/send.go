package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// SendMessage stores a message and delivers it. Repeating it returns the stored message, even if the conversation has
// been closed since.
func (s *Service) SendMessage(
	ctx context.Context, caller feature.Caller, creation api.MessageCreation,
) (api.Message, error) {
	if err := validateContent(creation); err != nil {
		return api.Message{}, err
	}
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Message, error) {
		conversation, err := lockConversation(ctx, tx, creation.ConversationID, caller.UserID)
		if err != nil {
			return api.Message{}, err
		}
		stored, err := getMessage(ctx, tx, creation.ID)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return s.createMessage(ctx, tx, caller.UserID, conversation, creation)
		case err == nil && (stored.SenderID != caller.UserID || stored.ConversationID != conversation.ID):
			return api.Message{}, apperror.NewNotFound("message", creation.ID)
		default:
			return stored, err
		}
	})
}

func (s *Service) createMessage(
	ctx context.Context, tx pgx.Tx, senderID uuid.UUID, conversation api.Conversation, creation api.MessageCreation,
) (api.Message, error) {
	if err := requireOpen(conversation); err != nil {
		return api.Message{}, err
	}
	message, err := insertMessage(ctx, tx, senderID, creation, s.Clock.CapTime(creation.CreatedAt))
	// The conversation's lock does not exclude a concurrent insert of the same id into another conversation.
	if postgres.ViolatesConstraint(err, "messages_pkey") {
		return message, apperror.NewNotFound("message", creation.ID)
	}
	if err != nil {
		return message, err
	}
	var friendID uuid.UUID
	if conversation.Kind == api.ConversationKindDirect {
		if friendID, err = updateFriendUser(ctx, tx, conversation.ID); err != nil {
			return message, err
		}
	}
	if err := event.Publish(ctx, tx, getAudience(conversation), "message:new", message); err != nil {
		return message, err
	}
	return message, s.push.EnqueueNotification(ctx, tx, buildNotification(conversation, message, friendID))
}

func validateContent(creation api.MessageCreation) error {
	switch {
	case creation.Kind == api.MessageKindText && (creation.Text == nil || *creation.Text == ""):
		return apperror.NewValidationFailed("text: must not be empty for kind text")
	case (creation.Kind == api.MessageKindPhoto) != (creation.PhotoID != nil):
		return apperror.NewValidationFailed("photoId: required for kind photo and not allowed for other kinds")
	case (creation.Kind == api.MessageKindPlacemark) != (creation.PlacemarkID != nil):
		return apperror.NewValidationFailed("placemarkId: required for kind placemark and not allowed for other kinds")
	default:
		return nil
	}
}

func requireOpen(conversation api.Conversation) error {
	if conversation.IsClosed {
		return apperror.NewForbidden("conversation %s is closed", conversation.ID)
	}
	return nil
}

// getAudience selects the connections that have joined an open conversation and whose user still takes part in it.
func getAudience(conversation api.Conversation) event.Audience {
	if conversation.Kind == api.ConversationKindFarmGroup {
		return event.Audience{FarmID: conversation.FarmID, RoomID: conversation.ID}
	}
	return event.Audience{UserIDs: conversation.ParticipantIds, RoomID: conversation.ID}
}
