package httpapi

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"net/http"
)

const etagHashBytes = 15

type bufferedResponse struct {
	http.ResponseWriter
	status int
	body   bytes.Buffer
}

func (r *bufferedResponse) WriteHeader(status int) {
	r.status = status
}

func (r *bufferedResponse) Write(data []byte) (int, error) {
	return r.body.Write(data)
}

// serveConditionalGet gives each JSON response to a GET an ETag and omits a body that the client already has, which
// keeps a resynchronization with nothing new small.
func serveConditionalGet(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		success := getOperation(request.Context()).Responses.Status(http.StatusOK)
		if request.Method != http.MethodGet || success == nil || success.Value.Content["application/json"] == nil {
			next.ServeHTTP(writer, request)
			return
		}
		response := &bufferedResponse{ResponseWriter: writer, status: http.StatusOK}
		next.ServeHTTP(response, request)
		if response.status == http.StatusOK {
			hash := sha256.Sum256(response.body.Bytes())
			etag := `W/"` + base64.RawURLEncoding.EncodeToString(hash[:etagHashBytes]) + `"`
			writer.Header().Set("ETag", etag)
			if request.Header.Get("If-None-Match") == etag {
				writer.WriteHeader(http.StatusNotModified)
				return
			}
		}
		writer.WriteHeader(response.status)
		_, _ = response.body.WriteTo(writer) // A write fails only if the client has disconnected.
	})
}
