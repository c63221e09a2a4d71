package httpapi_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	"headland/internal/ratelimit"
	"headland/internal/server"
	. "headland/internal/servertest"
)

func TestHealthCheckNeedsNoToken(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusOK, StartServer(t).NewAnonymousClient().Get("/healthz").Status)
}

func TestUnknownRouteIsJSONError(t *testing.T) {
	t.Parallel()

	StartServer(t).NewAnonymousClient().Get("/unknown").RequireError(t, http.StatusNotFound, "not_found")
}

func TestTextIsTrimmed(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Anna Berg", StartServer(t).CreateUser("\u00a0 Anna Berg\n").DisplayName)
}

func TestLengthLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	name := strings.Repeat("🚜", 60)

	assert.Equal(t, name, StartServer(t).CreateFarm(name).Name)
}

func TestInvalidTextErrorNamesProperty(t *testing.T) {
	t.Parallel()
	client := StartServer(t).CreateUser("Anna Berg")

	for _, name := range []any{" a ", "North\x00Field", strings.Repeat("a", 61), 7, nil} {
		errorBody := client.Post("/farms", JSON{"name": name}).RequireError(t, http.StatusBadRequest, "validation_failed")

		assert.Regexp(t, `^name: `, errorBody.Message)
	}
}

func TestPropertyInOtherLetterCaseCannotBypassValidation(t *testing.T) {
	t.Parallel()
	client := StartServer(t).CreateUser("Anna Berg")

	user := DecodeBody[api.User](client.Patch("/me", JSON{"DISPLAYNAME": strings.Repeat("a", 1000)}))

	assert.Equal(t, "Anna Berg", user.DisplayName)
}

func TestUnchangedResponseIsNotSentAgain(t *testing.T) {
	t.Parallel()
	client := StartServer(t).CreateUser("Anna Berg")
	header := http.Header{"If-None-Match": {client.Get("/me").Header.Get("ETag")}}

	assert.Equal(t, http.StatusNotModified, client.SendRequest(http.MethodGet, "/me", header, nil).Status)
}

func TestChangedResponseIsSentAgain(t *testing.T) {
	t.Parallel()
	client := StartServer(t).CreateUser("Anna Berg")
	header := http.Header{"If-None-Match": {client.Get("/me").Header.Get("ETag")}}

	client.Patch("/me", JSON{"displayName": "Anna Keller"}).RequireSuccess()

	assert.Equal(t, http.StatusOK, client.SendRequest(http.MethodGet, "/me", header, nil).Status)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	RunConcurrently(10, func(int) *Client { return farm.AddMember("Worker") })

	response := farm.Owner.SendRequest(http.MethodGet, farm.Path+"/members", http.Header{"Accept-Encoding": {"gzip"}}, nil)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func exhaustBurst(s *Server) *Client {
	client := s.SignIn("anna@example.test")
	socket := client.ConnectSocket()
	for range ratelimit.BurstSize {
		socket.EmitEvent("unknown", nil)
	}
	return client
}

func TestUserLimitCoversSocketAndHTTPTogether(t *testing.T) {
	t.Parallel()

	response := exhaustBurst(StartServer(t)).Get("/me")

	response.RequireError(t, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestUserLimitAllowsTwentyOperationsASecond(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	client := exhaustBurst(s)

	s.AdvanceClock(time.Second)

	for range 20 {
		client.Get("/me").RequireSuccess()
	}
	client.Get("/me").RequireError(t, http.StatusTooManyRequests, "rate_limited")
}

// sendForwardedRequests returns the status of the second of two sign-in requests with different X-Forwarded-For values.
func sendForwardedRequests(t *testing.T, trustedProxies ...netip.Prefix) int {
	t.Helper()
	client := StartServer(t, func(options *server.Options) {
		options.Config.AuthRateLimitPerMinute = 1
		options.Config.TrustedProxies = trustedProxies
	}).NewAnonymousClient()
	var response Response
	for index := range 2 {
		header := http.Header{"X-Forwarded-For": {fmt.Sprintf("192.0.2.%d", index+1)}}
		response = client.SendRequest(http.MethodPost, "/auth/code/request", header, strings.NewReader(`{"email":"a@b.test"}`))
	}
	return response.Status
}

func TestAddressLimitIgnoresForwardedHeaderByDefault(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusTooManyRequests, sendForwardedRequests(t))
}

func TestAddressLimitUsesForwardedHeaderBehindTrustedProxy(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusNoContent, sendForwardedRequests(t, netip.MustParsePrefix("127.0.0.0/8")))
}
