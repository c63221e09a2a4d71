package httpapi

import (
	"context"
	"net/http"
	"strings"

	"headland/internal/auth"
	"headland/internal/feature"
	"headland/internal/ratelimit"
)

type callerKey struct{}

// getCaller returns the authenticated user. It panics in an operation that is declared with "security: []".
func getCaller(ctx context.Context) feature.Caller {
	return ctx.Value(callerKey{}).(feature.Caller)
}

func authenticateCaller(authService *auth.Service, limiter *ratelimit.UserLimiter) middlewareFunc {
	return newMiddleware(func(request *http.Request) (*http.Request, error) {
		ctx := request.Context()
		if security := getOperation(ctx).Security; security != nil && len(*security) == 0 {
			return request, nil
		}
		scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return nil, auth.ErrInvalidToken
		}
		caller, err := authService.AuthenticateToken(ctx, token)
		if err != nil {
			return nil, err
		}
		return request.WithContext(context.WithValue(ctx, callerKey{}, caller)), limiter.CountOperation(caller.UserID)
	})
}
