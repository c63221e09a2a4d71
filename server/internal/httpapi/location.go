package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) SetSharing(
	ctx context.Context, request api.SetSharingRequestObject,
) (api.SetSharingResponseObject, error) {
	membership, err := h.Location.SetSharing(ctx, getCaller(ctx), request.Body.SharingOn)
	return api.SetSharing200JSONResponse(membership), err
}

func (h handler) UpdateLocation(
	ctx context.Context, request api.UpdateLocationRequestObject,
) (api.UpdateLocationResponseObject, error) {
	submission, err := h.Location.SubmitFix(getCaller(ctx), "", *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateLocation204Response{}, submission.WaitForResult(ctx)
}

func (h handler) ListLocations(
	ctx context.Context, request api.ListLocationsRequestObject,
) (api.ListLocationsResponseObject, error) {
	fixes, err := h.Location.ListFixes(ctx, getCaller(ctx), request.FarmID)
	return api.ListLocations200JSONResponse{Items: fixes}, err
}
