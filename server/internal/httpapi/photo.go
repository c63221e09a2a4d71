package httpapi

import (
	"context"
	"errors"

	"headland/internal/api"
	"headland/internal/optional"
)

func (h handler) UploadPhoto(
	ctx context.Context, request api.UploadPhotoRequestObject,
) (api.UploadPhotoResponseObject, error) {
	photo, err := h.Photo.UploadPhoto(ctx, getCaller(ctx), request.Body)
	return api.UploadPhoto200JSONResponse(photo), err
}

func (h handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	size := optional.GetValueOrDefault(request.Params.Size, api.PhotoSizeFull)
	file, err := h.Photo.OpenPhoto(ctx, getCaller(ctx), request.ID, size)
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	// The generated code closes Body.
	return api.GetPhoto200ImageJpegResponse{Body: file, ContentLength: info.Size()}, nil
}

func (h handler) DeletePhoto(
	ctx context.Context, request api.DeletePhotoRequestObject,
) (api.DeletePhotoResponseObject, error) {
	return api.DeletePhoto204Response{}, h.Photo.DeletePhoto(ctx, getCaller(ctx), request.ID)
}
