package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"headland/internal/api"
)

// JSON is a request body or socket payload.
type JSON = map[string]any

// Without keep-alive, no unused connection delays a server's shutdown.
var httpClient = &http.Client{Timeout: Timeout, Transport: &http.Transport{DisableKeepAlives: true}}

// Client sends requests with one token.
type Client struct {
	api.User
	Token  string
	Server *Server
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends a request with body, unless it is nil, encoded as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	var encodedBody bytes.Buffer
	if body != nil {
		require.NoError(c.Server.t, json.NewEncoder(&encodedBody).Encode(body))
	}
	return c.SendRequest(method, path, http.Header{"Content-Type": {"application/json"}}, &encodedBody)
}

// SendRequest sends a request with the client's token.
func (c *Client) SendRequest(method, path string, header http.Header, body io.Reader) Response {
	t := c.Server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, body)
	require.NoError(t, err)
	request.Header = header
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode string) api.ErrorBody {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "response body: %s", r.Body)
	errorBody := decodeJSON[api.ErrorBody](t, r.Body)
	require.Equal(t, expectedCode, errorBody.Code)
	return errorBody
}

// DecodeBody requires a successful response and returns its body.
func DecodeBody[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	return decodeJSON[T](response.t, response.Body)
}

// DecodeItems requires a successful list response and returns its items.
func DecodeItems[T any](response Response) []T {
	response.t.Helper()
	return DecodeBody[struct{ Items []T }](response).Items
}

func decodeJSON[T any](t testing.TB, data []byte) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal(data, &value), "JSON: %s", data)
	return value
}
