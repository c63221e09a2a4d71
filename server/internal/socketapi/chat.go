package socketapi

import (
	"context"

	"headland/internal/api"
	"headland/internal/realtime"
)

func (h handler) joinConversations(
	ctx context.Context, request realtime.Request, subscription api.ConversationSubscription,
) (any, error) {
	err := h.Chat.AuthorizeConversations(ctx, request.Caller, subscription.ConversationIds)
	if err == nil {
		request.JoinRooms(subscription.ConversationIds)
	}
	return nil, err
}

func (h handler) sendMessage(ctx context.Context, request realtime.Request, creation api.MessageCreation) (any, error) {
	return h.Chat.SendMessage(ctx, request.Caller, creation)
}

func (h handler) markRead(ctx context.Context, request realtime.Request, marker api.ReadMarker) (any, error) {
	return nil, h.Chat.MarkRead(ctx, request.Caller, marker)
}
