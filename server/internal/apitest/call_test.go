package apitest

import (
	"cmp"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	. "headland/internal/servertest"
	"headland/internal/validation"
)

// operation is an HTTP operation or, if method is empty, a socket event.
type operation struct {
	name       string
	method     string
	path       string
	parameters openapi3.Parameters
	// bodySchema is nil unless the operation takes JSON.
	bodySchema *openapi3.Schema
}

// call holds the arguments of one use of an operation.
type call struct {
	// caller defaults to the farm's owner.
	caller *Client
	// parameters holds path and query parameters. farmId defaults to the scenario's farm.
	parameters JSON
	body       JSON
	photoForm  *PhotoForm
}

var acknowledgementStatuses = map[string]int{
	"":                  http.StatusOK,
	"validation_failed": http.StatusBadRequest,
	"forbidden":         http.StatusForbidden,
	"not_found":         http.StatusNotFound,
	"sharing_off":       http.StatusConflict,
	"internal":          http.StatusInternalServerError,
}

func listOperations(t testing.TB) []operation {
	document, err := validation.LoadDocument()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range document.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			current := operation{name: declared.OperationID, method: method, path: path, parameters: declared.Parameters}
			if declared.RequestBody != nil && declared.RequestBody.Value.Content["application/json"] != nil {
				current.bodySchema = declared.RequestBody.Value.Content["application/json"].Schema.Value
			}
			operations = append(operations, current)
		}
	}
	for name, schema := range document.Components.Schemas["ClientEvents"].Value.Properties {
		operations = append(operations, operation{name: name, bodySchema: schema.Value})
	}
	slices.SortFunc(operations, func(left, right operation) int { return cmp.Compare(left.name, right.name) })
	return operations
}

// prepareCall creates what the operation needs and returns a call that succeeds.
func (s scenario) prepareCall(op operation) call {
	prepare, ok := catalog[op.name]
	require.True(s.t, ok, "operation %s has no entry in catalog", op.name)
	// Refills the rate limit of every user.
	s.server.AdvanceClock(time.Second)
	prepared := prepare(s)
	prepared.caller = cmp.Or(prepared.caller, s.Owner)
	if prepared.parameters["farmId"] == nil {
		prepared.parameters = cloneWithProperty(prepared.parameters, "farmId", s.ID)
	}
	return prepared
}

func (op operation) buildPath(parameters JSON) string {
	path, query := op.path, url.Values{}
	for _, parameter := range op.parameters {
		name := parameter.Value.Name
		if value, ok := parameters[name]; ok && parameter.Value.In == openapi3.ParameterInQuery {
			query.Set(name, fmt.Sprint(value))
		}
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(parameters[name])), 1)
	}
	return path + "?" + query.Encode()
}

// connectCaller returns a function that performs the call once. For a socket event, it connects first, and reports
// the acknowledgement or a refused handshake as the equivalent HTTP response.
func (op operation) connectCaller(t testing.TB, c call) func() Response {
	if c.photoForm != nil {
		return func() Response { return c.caller.SendPhotoForm(*c.photoForm) }
	}
	if op.method != "" {
		return func() Response { return c.caller.SendJSON(op.method, op.buildPath(c.parameters), c.body) }
	}
	socket, reply, err := c.caller.DialSocket()
	require.NoError(t, err)
	return func() Response {
		defer socket.Close()
		if strings.Contains(reply, "unauthorized") {
			return Response{Status: http.StatusUnauthorized}
		}
		acknowledgement := socket.EmitEvent(op.name, c.body)
		require.Contains(t, acknowledgementStatuses, acknowledgement.Code)
		return Response{Status: acknowledgementStatuses[acknowledgement.Code], Body: append(acknowledgement.Result, acknowledgement.Message...)}
	}
}

func (op operation) performCall(t testing.TB, c call) Response {
	return op.connectCaller(t, c)()
}
