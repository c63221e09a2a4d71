// Package socketapi converts socket events to service calls.
package socketapi

import (
	"context"

	"headland/internal/api"
	"headland/internal/realtime"
	"headland/internal/services"
)

type handler struct {
	services.Set
}

// NewHandlers returns the handler of each event that clients emit.
func NewHandlers(serviceSet services.Set) map[string]realtime.Handler {
	h := handler{Set: serviceSet}
	return map[string]realtime.Handler{
		"location:update": realtime.NewHandler(h.updateLocation),
		"join":            realtime.NewHandler(h.joinConversations),
		"message:send":    realtime.NewHandler(h.sendMessage),
		"read":            realtime.NewHandler(h.markRead),
	}
}

func (h handler) updateLocation(ctx context.Context, request realtime.Request, update api.LocationUpdate) (any, error) {
	submission, err := h.Location.SubmitFix(request.Caller, request.ConnectionID, update)
	if err != nil || !request.RequestsAck {
		return nil, err
	}
	return nil, submission.WaitForResult(ctx)
}
