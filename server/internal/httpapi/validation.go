package httpapi

import (
	"bytes"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"headland/internal/apperror"
	"headland/internal/validation"
)

// validateRequest checks the parameters against openapi.yaml and replaces a JSON body with its normalized form.
// A multipart body is left unread, so that its handler can stream it.
func validateRequest(request *http.Request) (*http.Request, error) {
	operation := getOperation(request.Context())
	for _, parameter := range operation.Parameters {
		if err := validateParameter(request, parameter.Value); err != nil {
			return nil, validation.ConvertSchemaError(parameter.Value.Name, err)
		}
	}
	if operation.RequestBody == nil {
		return request, nil
	}
	mediaType, isJSON := operation.RequestBody.Value.Content["application/json"]
	if !isJSON {
		return request, nil
	}
	body, err := io.ReadAll(io.LimitReader(request.Body, validation.MaxJSONBytes+1))
	if err != nil {
		// A client retries a 5xx, but not a 4xx, and the cause is its connection.
		return nil, apperror.NewUnavailable("request body was not received completely")
	}
	if len(body) > validation.MaxJSONBytes {
		return nil, apperror.NewPayloadTooLarge("request body exceeds %d bytes", validation.MaxJSONBytes)
	}
	normalizedBody, err := validation.NormalizeJSON(mediaType.Schema.Value, body)
	if err != nil {
		return nil, err
	}
	request.Body = io.NopCloser(bytes.NewReader(normalizedBody))
	return request, nil
}

func validateParameter(request *http.Request, parameter *openapi3.Parameter) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: map[string]string{parameter.Name: chi.URLParam(request, parameter.Name)},
	}
	return openapi3filter.ValidateParameter(request.Context(), input, parameter)
}
