package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) RequestFriendship(
	ctx context.Context, request api.RequestFriendshipRequestObject,
) (api.RequestFriendshipResponseObject, error) {
	friendship, err := h.Friend.RequestFriendship(ctx, getCaller(ctx), request.FarmID, request.Body.FriendCode)
	return api.RequestFriendship200JSONResponse(friendship), err
}

func (h handler) ListFriendships(
	ctx context.Context, _ api.ListFriendshipsRequestObject,
) (api.ListFriendshipsResponseObject, error) {
	friendships, err := h.Friend.ListFriendships(ctx, getCaller(ctx))
	return api.ListFriendships200JSONResponse{Items: friendships}, err
}

func (h handler) AcceptFriendship(
	ctx context.Context, request api.AcceptFriendshipRequestObject,
) (api.AcceptFriendshipResponseObject, error) {
	friendship, err := h.Friend.AcceptFriendship(ctx, getCaller(ctx), request.ID)
	return api.AcceptFriendship200JSONResponse(friendship), err
}

func (h handler) EndFriendship(
	ctx context.Context, request api.EndFriendshipRequestObject,
) (api.EndFriendshipResponseObject, error) {
	return api.EndFriendship204Response{}, h.Friend.EndFriendship(ctx, getCaller(ctx), request.ID)
}
