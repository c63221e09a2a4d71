package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) ListConversations(
	ctx context.Context, _ api.ListConversationsRequestObject,
) (api.ListConversationsResponseObject, error) {
	conversations, err := h.Chat.ListConversations(ctx, getCaller(ctx))
	return api.ListConversations200JSONResponse{Items: conversations}, err
}

func (h handler) OpenDirectConversation(
	ctx context.Context, request api.OpenDirectConversationRequestObject,
) (api.OpenDirectConversationResponseObject, error) {
	conversation, err := h.Chat.OpenDirectConversation(ctx, getCaller(ctx), request.Body.UserID)
	return api.OpenDirectConversation200JSONResponse(conversation), err
}

func (h handler) ListMessages(
	ctx context.Context, request api.ListMessagesRequestObject,
) (api.ListMessagesResponseObject, error) {
	page, err := h.Chat.ListMessages(ctx, getCaller(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h handler) SendMessage(
	ctx context.Context, request api.SendMessageRequestObject,
) (api.SendMessageResponseObject, error) {
	message, err := h.Chat.SendMessage(ctx, getCaller(ctx), *request.Body)
	return api.SendMessage200JSONResponse(message), err
}

func (h handler) ListChatContacts(
	ctx context.Context, _ api.ListChatContactsRequestObject,
) (api.ListChatContactsResponseObject, error) {
	contacts, err := h.Chat.ListContacts(ctx, getCaller(ctx))
	return api.ListChatContacts200JSONResponse{Items: contacts}, err
}
