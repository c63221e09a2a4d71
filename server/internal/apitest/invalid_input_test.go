package apitest

import (
	"encoding/base64"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	. "headland/internal/servertest"
	"headland/internal/validation"
)

// unusualValues are malformed, oversized or extreme. Each is valid for some properties and invalid for others.
var unusualValues = []any{
	nil, true, -1, 0, 0.5, 1 << 31, 1 << 62, 1e308, "", " ", "a\x00b", "\xff", "' OR 1=1; --", strings.Repeat("🚜", 4001),
	uuid.Nil, uuid.Max, "0000-01-01T00:00:00+23:59", "1900-01-01T00:00:00+23:59", "9998-12-31T23:59:59-23:59",
	[]any{}, []any{nil}, []any{uuid.Max, uuid.Max}, JSON{}, JSON{"id": "a\x00b", "response": JSON{}},
}

// unusualCursorKeys are sent in the encoding of a cursor.
var unusualCursorKeys = []string{`null`, `{}`, `[]`, `-1`, `9223372036854775807`, `"\u0000"`}

// listBodyVariants returns copies of body in which one property, at any depth, is missing or has an unusual value.
func listBodyVariants(schema *openapi3.Schema, body JSON) []JSON {
	var variants []JSON
	for name, property := range schema.Properties {
		withoutProperty := maps.Clone(body)
		delete(withoutProperty, name)
		variants = append(variants, withoutProperty)
		for _, value := range unusualValues {
			variants = append(variants, cloneWithProperty(body, name, value))
		}
		if items, isObjectArray := body[name].([]JSON); isObjectArray {
			for _, item := range listBodyVariants(property.Value.Items.Value, items[0]) {
				variants = append(variants, cloneWithProperty(body, name, []JSON{item}))
			}
		}
	}
	return variants
}

func listCallVariants(op operation, valid call) []call {
	var variants []call
	for _, parameter := range op.parameters {
		values := slices.Clone(unusualValues)
		for _, key := range unusualCursorKeys {
			values = append(values, base64.RawURLEncoding.EncodeToString([]byte(key)))
		}
		for _, value := range values {
			variant := valid
			variant.parameters = cloneWithProperty(valid.parameters, parameter.Value.Name, fmt.Sprintf("%.600s", fmt.Sprint(value)))
			variants = append(variants, variant)
		}
	}
	if op.bodySchema != nil {
		for _, body := range listBodyVariants(op.bodySchema, valid.body) {
			variant := valid
			variant.body = body
			variants = append(variants, variant)
		}
	}
	return variants
}

func TestNoInputCausesServerError(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	for _, op := range listOperations(t) {
		valid := newScenario(t, server).prepareCall(op)
		for _, variant := range listCallVariants(op, valid) {
			// With a repeated id, a create would return the stored record without using the other values.
			if id, isCreate := variant.body["id"].(uuid.UUID); isCreate && id == valid.body["id"] {
				variant.body = cloneWithProperty(variant.body, "id", uuid.New())
			}
			server.AdvanceClock(100 * time.Millisecond)

			response := op.performCall(t, variant)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s %.60v %.60v", op.name, variant.parameters, variant.body)
		}
	}
}

func TestEveryJSONOperationRefusesMalformedAndOversizedBodies(t *testing.T) {
	t.Parallel()
	s := newScenario(t, StartServer(t))
	expectedStatuses := map[string]int{
		"":                           http.StatusBadRequest,
		"null":                       http.StatusBadRequest,
		`{"id":`:                     http.StatusBadRequest,
		strings.Repeat("[", 100_000): http.StatusBadRequest,
		strings.Repeat(" ", validation.MaxJSONBytes+1): http.StatusRequestEntityTooLarge,
	}
	for _, op := range listOperations(t) {
		if op.method == "" || op.bodySchema == nil {
			continue
		}
		valid := s.prepareCall(op)
		for body, expectedStatus := range expectedStatuses {
			response := valid.caller.SendRequest(op.method, op.buildPath(valid.parameters), http.Header{}, strings.NewReader(body))

			assert.Equal(t, expectedStatus, response.Status, "%s %.20q", op.name, body)
		}
	}
}
