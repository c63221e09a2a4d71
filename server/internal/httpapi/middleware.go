package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"headland/internal/apperror"
	"headland/internal/auth"
	"headland/internal/clock"
	"headland/internal/feature"
	"headland/internal/ratelimit"
)

type (
	middlewareFunc = func(http.Handler) http.Handler
	operationKey   struct{}
	callerKey      struct{}
)

func getOperation(ctx context.Context) *openapi3.Operation {
	return ctx.Value(operationKey{}).(*openapi3.Operation)
}

// getCaller returns the authenticated user. It panics in an operation that is declared with "security: []".
func getCaller(ctx context.Context) feature.Caller {
	return ctx.Value(callerKey{}).(feature.Caller)
}

// newMiddleware returns middleware that continues with the request that prepare returns, or responds with its error.
func newMiddleware(prepare func(*http.Request) (*http.Request, error)) middlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			preparedRequest, err := prepare(request)
			if err != nil {
				writeError(writer, request, err)
				return
			}
			next.ServeHTTP(writer, preparedRequest)
		})
	}
}

// setCommonHeaders keeps responses out of HTTP caches and reports the server's clock in Unix milliseconds.
func setCommonHeaders(serverClock clock.Clock) middlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("Cache-Control", "no-store")
			writer.Header().Set("X-Content-Type-Options", "nosniff")
			writer.Header().Set("Server-Time", strconv.FormatInt(serverClock.Now().UnixMilli(), 10))
			next.ServeHTTP(writer, request)
		})
	}
}

func resolveOperation(document *openapi3.T) middlewareFunc {
	return newMiddleware(func(request *http.Request) (*http.Request, error) {
		ctx := request.Context()
		operation := document.Paths.Value(chi.RouteContext(ctx).RoutePattern()).GetOperation(request.Method)
		return request.WithContext(context.WithValue(ctx, operationKey{}, operation)), nil
	})
}

// resolveClientAddress reads X-Forwarded-For only if proxies are configured, because a client can forge the header.
func resolveClientAddress(trustedProxies []netip.Prefix) middlewareFunc {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	var prefixes []string
	for _, prefix := range trustedProxies {
		prefixes = append(prefixes, prefix.String())
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

// limitByAddress limits the operations on which a code can be guessed.
func limitByAddress(requestsPerMinute int) middlewareFunc {
	limiter := httprate.LimitBy(requestsPerMinute, time.Minute,
		func(request *http.Request) (string, error) {
			return httprate.CanonicalizeIP(middleware.GetClientIP(request.Context())), nil
		},
		httprate.WithLimitHandler(func(writer http.ResponseWriter, request *http.Request) {
			writeError(writer, request,
				apperror.NewRateLimited(time.Minute, "limit of %d requests a minute per IP address exceeded", requestsPerMinute))
		}),
	)
	return middleware.Maybe(limiter, func(request *http.Request) bool {
		return getOperation(request.Context()).Extensions["x-limit-by-address"] == true
	})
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
