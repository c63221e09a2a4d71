// Package httpapi serves the operations of openapi.yaml. Its handlers only convert between HTTP and service calls.
package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/config"
	"headland/internal/feature"
	"headland/internal/ratelimit"
	"headland/internal/services"
	"headland/internal/validation"
)

// maxRequestBytes ends the reading of any request. JSON bodies and photos have lower limits of their own.
const maxRequestBytes = 40 << 20

// Options are the inputs of NewRouter.
type Options struct {
	Config       config.Config
	Dependencies feature.Dependencies
	Services     services.Set
	Limiter      *ratelimit.UserLimiter
	// SocketHandler serves the Socket.IO endpoint.
	SocketHandler http.Handler
}

// handler implements api.StrictServerInterface, in one file per area.
type handler struct {
	services.Set
	feature.Dependencies
}

// NewRouter returns the handler of every route.
func NewRouter(options Options) (http.Handler, error) {
	document, err := validation.LoadDocument()
	if err != nil {
		return nil, err
	}
	router := chi.NewRouter()
	router.Use(middleware.Recoverer, middleware.RequestSize(maxRequestBytes))
	router.NotFound(writeUnknownRoute)
	router.MethodNotAllowed(writeUnknownRoute)
	router.Handle("/socket.io/", options.SocketHandler)

	strictHandler := api.NewStrictHandlerWithOptions(
		handler{Set: options.Services, Dependencies: options.Dependencies},
		nil,
		api.StrictHTTPServerOptions{RequestErrorHandlerFunc: writeRequestError, ResponseErrorHandlerFunc: writeError},
	)
	// Middleware added by With runs after routing, so it can look up the operation.
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		ErrorHandlerFunc: writeRequestError,
		BaseRouter: router.With(
			func(next http.Handler) http.Handler { return gzhttp.GzipHandler(next) },
			setCommonHeaders(options.Dependencies.Clock),
			resolveOperation(document),
			resolveClientAddress(options.Config.TrustedProxies),
			limitRequestsByAddress(options.Config.AuthRateLimitPerMinute),
			authenticateCaller(options.Services.Auth, options.Limiter),
			newMiddleware(validateRequest),
			serveConditionalGet,
		),
	})
	return router, nil
}

func writeUnknownRoute(writer http.ResponseWriter, request *http.Request) {
	writeError(writer, request, apperror.NewNotFound("route", request.Method+" "+request.URL.Path))
}
