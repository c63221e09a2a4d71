package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Account.SignOut(ctx, getCaller(ctx))
}

func (h handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	me, err := h.Account.GetMe(ctx, getCaller(ctx))
	return api.GetMe200JSONResponse(me), err
}

func (h handler) UpdateProfile(
	ctx context.Context, request api.UpdateProfileRequestObject,
) (api.UpdateProfileResponseObject, error) {
	user, err := h.Account.UpdateProfile(ctx, getCaller(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(user), err
}

func (h handler) DeleteAccount(
	ctx context.Context, _ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Account.DeleteAccount(ctx, getCaller(ctx))
}
