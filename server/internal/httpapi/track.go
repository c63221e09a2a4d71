package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) CreateTrackSession(
	ctx context.Context, request api.CreateTrackSessionRequestObject,
) (api.CreateTrackSessionResponseObject, error) {
	session, err := h.Track.CreateSession(ctx, getCaller(ctx), *request.Body)
	return api.CreateTrackSession200JSONResponse(session), err
}

func (h handler) AppendTrackPoints(
	ctx context.Context, request api.AppendTrackPointsRequestObject,
) (api.AppendTrackPointsResponseObject, error) {
	session, err := h.Track.AppendPoints(ctx, getCaller(ctx), request.ID, request.Body.Points)
	return api.AppendTrackPoints200JSONResponse(session), err
}

func (h handler) StopTrackSession(
	ctx context.Context, request api.StopTrackSessionRequestObject,
) (api.StopTrackSessionResponseObject, error) {
	session, err := h.Track.StopSession(ctx, getCaller(ctx), request.ID, request.Body.EndedAt)
	return api.StopTrackSession200JSONResponse(session), err
}

func (h handler) GetTrackSession(
	ctx context.Context, request api.GetTrackSessionRequestObject,
) (api.GetTrackSessionResponseObject, error) {
	session, err := h.Track.GetSession(ctx, getCaller(ctx), request.ID)
	return api.GetTrackSession200JSONResponse(session), err
}

func (h handler) GetTrackLine(
	ctx context.Context, request api.GetTrackLineRequestObject,
) (api.GetTrackLineResponseObject, error) {
	update, err := h.Track.GetLine(ctx, getCaller(ctx), request.ID, request.Params.SinceRevision)
	return api.GetTrackLine200JSONResponse(update), err
}

func (h handler) GetTrackDistance(
	ctx context.Context, request api.GetTrackDistanceRequestObject,
) (api.GetTrackDistanceResponseObject, error) {
	distanceM, err := h.Track.GetDistanceAt(ctx, getCaller(ctx), request.ID, request.Params.At)
	return api.GetTrackDistance200JSONResponse{DistanceM: distanceM}, err
}

func (h handler) ListTrackSessions(
	ctx context.Context, request api.ListTrackSessionsRequestObject,
) (api.ListTrackSessionsResponseObject, error) {
	page, err := h.Track.ListSessions(ctx, getCaller(ctx), request.FarmID, request.Params)
	return api.ListTrackSessions200JSONResponse(page), err
}
