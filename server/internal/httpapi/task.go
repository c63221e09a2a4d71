package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) CreateTask(
	ctx context.Context, request api.CreateTaskRequestObject,
) (api.CreateTaskResponseObject, error) {
	task, err := h.Task.CreateTask(ctx, getCaller(ctx), request.FarmID, *request.Body)
	return api.CreateTask200JSONResponse(task), err
}

func (h handler) ListTasks(
	ctx context.Context, request api.ListTasksRequestObject,
) (api.ListTasksResponseObject, error) {
	page, err := h.Task.ListTasks(ctx, getCaller(ctx), request.Params)
	return api.ListTasks200JSONResponse(page), err
}

func (h handler) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	task, err := h.Task.GetTask(ctx, getCaller(ctx), request.ID)
	return api.GetTask200JSONResponse(task), err
}

func (h handler) UpdateTask(
	ctx context.Context, request api.UpdateTaskRequestObject,
) (api.UpdateTaskResponseObject, error) {
	task, err := h.Task.UpdateTask(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateTask200JSONResponse(task), err
}

func (h handler) CreateTaskEvent(
	ctx context.Context, request api.CreateTaskEventRequestObject,
) (api.CreateTaskEventResponseObject, error) {
	event, err := h.Task.CreateEvent(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.CreateTaskEvent200JSONResponse(event), err
}

func (h handler) ListTaskEvents(
	ctx context.Context, request api.ListTaskEventsRequestObject,
) (api.ListTaskEventsResponseObject, error) {
	page, err := h.Task.ListEvents(ctx, getCaller(ctx), request.ID, request.Params.Cursor)
	return api.ListTaskEvents200JSONResponse(page), err
}
