package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) CreatePlacemark(
	ctx context.Context, request api.CreatePlacemarkRequestObject,
) (api.CreatePlacemarkResponseObject, error) {
	placemark, err := h.Placemark.CreatePlacemark(ctx, getCaller(ctx), request.FarmID, *request.Body)
	return api.CreatePlacemark200JSONResponse(placemark), err
}

func (h handler) ListPlacemarks(
	ctx context.Context, request api.ListPlacemarksRequestObject,
) (api.ListPlacemarksResponseObject, error) {
	page, err := h.Placemark.ListPlacemarks(ctx, getCaller(ctx), request.Params.Cursor)
	return api.ListPlacemarks200JSONResponse(page), err
}

func (h handler) GetPlacemark(
	ctx context.Context, request api.GetPlacemarkRequestObject,
) (api.GetPlacemarkResponseObject, error) {
	placemark, err := h.Placemark.GetPlacemark(ctx, getCaller(ctx), request.ID)
	return api.GetPlacemark200JSONResponse(placemark), err
}

func (h handler) UpdatePlacemark(
	ctx context.Context, request api.UpdatePlacemarkRequestObject,
) (api.UpdatePlacemarkResponseObject, error) {
	placemark, err := h.Placemark.UpdatePlacemark(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdatePlacemark200JSONResponse(placemark), err
}

func (h handler) SharePlacemark(
	ctx context.Context, request api.SharePlacemarkRequestObject,
) (api.SharePlacemarkResponseObject, error) {
	placemark, err := h.Placemark.SharePlacemark(ctx, getCaller(ctx), request.ID, request.UserID)
	return api.SharePlacemark200JSONResponse(placemark), err
}

func (h handler) DeletePlacemark(
	ctx context.Context, request api.DeletePlacemarkRequestObject,
) (api.DeletePlacemarkResponseObject, error) {
	return api.DeletePlacemark204Response{}, h.Placemark.DeletePlacemark(ctx, getCaller(ctx), request.ID)
}
