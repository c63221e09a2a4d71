// Package validation normalizes client input and validates it against openapi.yaml.
package validation

import (
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"headland"
	"headland/internal/apperror"
)

// MaxJSONBytes limits a request body or socket message.
const MaxJSONBytes = 1 << 20

// Timestamps outside these years cannot be converted to UTC and encoded again.
const (
	minYear = 1900
	maxYear = 9998
)

// LoadDocument returns the parsed openapi.yaml.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTimestamp))
	return openapi3.NewLoader().LoadFromData(headland.OpenAPIDocument)
})

func validateUUID(value string) error {
	// The server uses the nil UUID for "no id".
	if id, err := uuid.Parse(value); err != nil || id == uuid.Nil {
		return errors.New("expected a UUID other than the nil UUID")
	}
	return nil
}

func validateTimestamp(value string) error {
	timestamp, err := time.Parse(time.RFC3339, value)
	if err != nil || timestamp.Year() < minYear || timestamp.Year() > maxYear {
		return fmt.Errorf("expected an RFC 3339 timestamp between the years %d and %d", minYear, maxYear)
	}
	return nil
}

// NormalizeJSON trims the strings in data, removes the properties that schema does not declare, validates the result
// against schema and returns it. The error is validation_failed and names the offending property.
func NormalizeJSON(schema *openapi3.Schema, data []byte) ([]byte, error) {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return nil, apperror.NewValidationFailed("payload is not valid JSON: %v", err)
	}
	value, err := normalizeValue(schema, "payload", value)
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value); err != nil {
		return nil, ConvertSchemaError("payload", err)
	}
	return json.Marshal(value)
}

func normalizeValue(schema *openapi3.Schema, name string, value any) (any, error) {
	switch typedValue := value.(type) {
	case string:
		if strings.ContainsRune(typedValue, 0) {
			return nil, apperror.NewValidationFailed("%s: must not contain a NUL character", name)
		}
		return strings.TrimSpace(typedValue), nil
	case []any:
		return typedValue, normalizeArray(schema, name, typedValue)
	case map[string]any:
		return typedValue, normalizeObject(schema, typedValue)
	default:
		return value, nil
	}
}

func normalizeArray(schema *openapi3.Schema, name string, items []any) (err error) {
	if schema.Items == nil {
		return nil
	}
	for index, item := range items {
		if items[index], err = normalizeValue(schema.Items.Value, name, item); err != nil {
			return err
		}
	}
	return nil
}

// normalizeObject leaves an object without declared properties, such as a WebAuthn credential, unchanged.
func normalizeObject(schema *openapi3.Schema, object map[string]any) (err error) {
	if len(schema.Properties) == 0 {
		return nil
	}
	for name, value := range object {
		property, isDeclared := schema.Properties[name]
		if !isDeclared {
			// encoding/json matches names without letter case, so "NOTES" would reach the field "notes" unvalidated.
			delete(object, name)
			continue
		}
		if object[name], err = normalizeValue(property.Value, name, value); err != nil {
			return err
		}
	}
	return nil
}

// ConvertSchemaError returns validation_failed for a kin-openapi error in the input called name. The message omits the
// offending value, which can be large.
func ConvertSchemaError(name string, err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.NewValidationFailed("%s: %v", name, err)
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		name = strings.Join(path, ".")
	}
	return apperror.NewValidationFailed("%s: %s", name, schemaError.Reason)
}
