package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) CreateFarm(
	ctx context.Context, request api.CreateFarmRequestObject,
) (api.CreateFarmResponseObject, error) {
	farm, err := h.Farm.CreateFarm(ctx, getCaller(ctx), request.Body.Name)
	return api.CreateFarm200JSONResponse(farm), err
}

func (h handler) JoinFarm(ctx context.Context, request api.JoinFarmRequestObject) (api.JoinFarmResponseObject, error) {
	farm, err := h.Farm.JoinFarm(ctx, getCaller(ctx), request.Body.InviteCode)
	return api.JoinFarm200JSONResponse(farm), err
}

func (h handler) ListMembers(
	ctx context.Context, request api.ListMembersRequestObject,
) (api.ListMembersResponseObject, error) {
	members, err := h.Farm.ListMembers(ctx, getCaller(ctx), request.FarmID)
	return api.ListMembers200JSONResponse{Items: members}, err
}
