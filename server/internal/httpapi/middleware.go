package httpapi

import (
	"context"
	"net/http"
	"strconv"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"

	"headland/internal/clock"
)

type (
	middlewareFunc = func(http.Handler) http.Handler
	operationKey   struct{}
)

func getOperation(ctx context.Context) *openapi3.Operation {
	return ctx.Value(operationKey{}).(*openapi3.Operation)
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
