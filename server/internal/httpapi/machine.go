package httpapi

import (
	"context"

	"headland/internal/api"
)

func (h handler) ListMachines(
	ctx context.Context, request api.ListMachinesRequestObject,
) (api.ListMachinesResponseObject, error) {
	machines, err := h.Machine.ListMachines(ctx, getCaller(ctx), request.FarmID)
	return api.ListMachines200JSONResponse{Items: machines}, err
}

func (h handler) CreateMachine(
	ctx context.Context, request api.CreateMachineRequestObject,
) (api.CreateMachineResponseObject, error) {
	machine, err := h.Machine.CreateMachine(ctx, getCaller(ctx), request.FarmID, *request.Body)
	return api.CreateMachine200JSONResponse(machine), err
}

func (h handler) UpdateMachine(
	ctx context.Context, request api.UpdateMachineRequestObject,
) (api.UpdateMachineResponseObject, error) {
	machine, err := h.Machine.UpdateMachine(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateMachine200JSONResponse(machine), err
}
