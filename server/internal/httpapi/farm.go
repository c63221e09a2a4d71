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

func (h handler) ChangeMemberRole(
	ctx context.Context, request api.ChangeMemberRoleRequestObject,
) (api.ChangeMemberRoleResponseObject, error) {
	member, err := h.Farm.ChangeRole(ctx, getCaller(ctx), request.FarmID, request.UserID, request.Body.Role)
	return api.ChangeMemberRole200JSONResponse(member), err
}

func (h handler) RemoveMember(
	ctx context.Context, request api.RemoveMemberRequestObject,
) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Account.RemoveMember(ctx, getCaller(ctx), request.FarmID, request.UserID)
}

func (h handler) ReplaceInviteCode(
	ctx context.Context, request api.ReplaceInviteCodeRequestObject,
) (api.ReplaceInviteCodeResponseObject, error) {
	farm, err := h.Farm.ReplaceInviteCode(ctx, getCaller(ctx), request.FarmID)
	return api.ReplaceInviteCode200JSONResponse(farm), err
}

func (h handler) TransferFarm(
	ctx context.Context, request api.TransferFarmRequestObject,
) (api.TransferFarmResponseObject, error) {
	farm, err := h.Farm.TransferFarm(ctx, getCaller(ctx), request.FarmID, request.Body.UserID)
	return api.TransferFarm200JSONResponse(farm), err
}

func (h handler) DeleteFarm(
	ctx context.Context, request api.DeleteFarmRequestObject,
) (api.DeleteFarmResponseObject, error) {
	return api.DeleteFarm204Response{}, h.Account.DeleteFarm(ctx, getCaller(ctx), request.FarmID)
}
