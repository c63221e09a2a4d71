package httpapi

import (
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"headland/internal/apperror"
)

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

// limitRequestsByAddress limits the operations on which a code can be guessed.
func limitRequestsByAddress(requestsPerMinute int) middlewareFunc {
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
