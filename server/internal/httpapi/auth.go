package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.Auth.RequestCode(ctx, request.Body.Email)
}

func (h handler) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	return api.VerifySignInCode200JSONResponse(session), err
}
