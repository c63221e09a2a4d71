package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) BeginPasskeySignIn(
	ctx context.Context, _ api.BeginPasskeySignInRequestObject,
) (api.BeginPasskeySignInResponseObject, error) {
	ceremony, err := h.Passkey.BeginSignIn(ctx)
	return api.BeginPasskeySignIn200JSONResponse(ceremony), err
}

func (h handler) FinishPasskeySignIn(
	ctx context.Context, request api.FinishPasskeySignInRequestObject,
) (api.FinishPasskeySignInResponseObject, error) {
	session, err := h.Passkey.FinishSignIn(ctx, *request.Body)
	return api.FinishPasskeySignIn200JSONResponse(session), err
}

func (h handler) BeginPasskeyRegistration(
	ctx context.Context, _ api.BeginPasskeyRegistrationRequestObject,
) (api.BeginPasskeyRegistrationResponseObject, error) {
	ceremony, err := h.Passkey.BeginRegistration(ctx, getCaller(ctx))
	return api.BeginPasskeyRegistration200JSONResponse(ceremony), err
}

func (h handler) FinishPasskeyRegistration(
	ctx context.Context, request api.FinishPasskeyRegistrationRequestObject,
) (api.FinishPasskeyRegistrationResponseObject, error) {
	passkey, err := h.Passkey.FinishRegistration(ctx, getCaller(ctx), *request.Body)
	return api.FinishPasskeyRegistration200JSONResponse(passkey), err
}

func (h handler) ListPasskeys(
	ctx context.Context, _ api.ListPasskeysRequestObject,
) (api.ListPasskeysResponseObject, error) {
	passkeys, err := h.Passkey.ListPasskeys(ctx, getCaller(ctx))
	return api.ListPasskeys200JSONResponse{Items: passkeys}, err
}

func (h handler) DeletePasskey(
	ctx context.Context, request api.DeletePasskeyRequestObject,
) (api.DeletePasskeyResponseObject, error) {
	return api.DeletePasskey204Response{}, h.Passkey.DeletePasskey(ctx, getCaller(ctx), request.ID)
}

func (h handler) GetAppleAssociation(
	_ context.Context, _ api.GetAppleAssociationRequestObject,
) (api.GetAppleAssociationResponseObject, error) {
	return api.GetAppleAssociation200JSONResponse(h.Passkey.GetAppleAssociation()), nil
}

func (h handler) ListAndroidAssetLinks(
	_ context.Context, _ api.ListAndroidAssetLinksRequestObject,
) (api.ListAndroidAssetLinksResponseObject, error) {
	return api.ListAndroidAssetLinks200JSONResponse(h.Passkey.ListAndroidAssetLinks()), nil
}
