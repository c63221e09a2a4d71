package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	page, err := h.Push.ListNotifications(ctx, getCaller(ctx), request.Params)
	return api.ListNotifications200JSONResponse(page), err
}
