// Package chat manages conversations and messages. Access is derived from memberships and friendships, through the
// view conversation_readers, so no other feature calls this package when they change.
package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/feature"
	"headland/internal/push"
)

// Service implements the operations on conversations and messages.
type Service struct {
	feature.Dependencies
	push *push.Service
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, pushService *push.Service) *Service {
	return &Service{Dependencies: dependencies, push: pushService}
}

// ListConversations returns the conversations that the caller can read.
func (s *Service) ListConversations(ctx context.Context, caller feature.Caller) ([]api.Conversation, error) {
	conversations, err := listConversations(ctx, s.Pool, caller.UserID)
	if err != nil {
		return nil, err
	}
	return conversations, attachLastMessages(ctx, s.Pool, conversations)
}

// AuthorizeConversations returns not_found unless the caller can read every one of conversationIDs.
func (s *Service) AuthorizeConversations(ctx context.Context, caller feature.Caller, conversationIDs []uuid.UUID) error {
	readableIDs, err := listReadableIDs(ctx, s.Pool, caller.UserID)
	if err != nil {
		return err
	}
	for _, id := range conversationIDs {
		if !slices.Contains(readableIDs, id) {
			return apperror.NewNotFound("conversation", id)
		}
	}
	return nil
}

// MarkRead advances the caller's read marker and reports the new state to all of the caller's connections.
func (s *Service) MarkRead(ctx context.Context, caller feature.Caller, marker api.ReadMarker) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		conversation, err := lockConversation(ctx, tx, marker.ConversationID, caller.UserID)
		if err != nil {
			return err
		}
		readSeq := min(marker.Seq, conversation.LastSeq)
		if readSeq <= conversation.ReadSeq {
			return nil
		}
		state, err := updateReadMarker(ctx, tx, conversation.ID, caller.UserID, readSeq)
		if err != nil {
			return err
		}
		return event.Publish(ctx, tx, event.Audience{UserIDs: []uuid.UUID{caller.UserID}}, "conversation:read", state)
	})
}
