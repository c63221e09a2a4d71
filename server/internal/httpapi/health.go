package httpapi

import (
	"context"
	"time"

	"headland/internal/api"
	"headland/internal/apperror"
)

const healthCheckTimeout = 2 * time.Second

func (h handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if h.Pool.Ping(ctx) != nil {
		return nil, apperror.NewUnavailable("the database is unreachable")
	}
	return api.GetHealth200Response{}, nil
}
