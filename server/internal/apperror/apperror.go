// Package apperror defines the errors that clients receive, each with its code and HTTP status.
package apperror

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"
)

// Error is a failure that is reported to the client.
type Error struct {
	Status  int
	Code    string
	Message string
	// RetryAfter is set for rate_limited.
	RetryAfter time.Duration
	// RemainingAttempts is set for wrong_code.
	RemainingAttempts *int
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

func newError(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewValidationFailed reports input that is malformed or out of range.
func NewValidationFailed(format string, args ...any) *Error {
	return newError(http.StatusBadRequest, "validation_failed", format, args...)
}

// NewUnauthorized reports missing or invalid credentials.
func NewUnauthorized(format string, args ...any) *Error {
	return newError(http.StatusUnauthorized, "unauthorized", format, args...)
}

// NewWrongCode reports a sign-in code that is wrong, expired or used.
func NewWrongCode(remainingAttempts int) *Error {
	err := newError(http.StatusUnauthorized, "wrong_code", "code is wrong, expired or already used")
	err.RemainingAttempts = &remainingAttempts
	return err
}

// NewForbidden reports an action that the caller may not take on a record that they can see.
func NewForbidden(format string, args ...any) *Error {
	return newError(http.StatusForbidden, "forbidden", format, args...)
}

// NewNotFound reports a record that does not exist or that the caller may not see.
func NewNotFound(recordType string, id any) *Error {
	return newError(http.StatusNotFound, "not_found", "%s %v was not found", recordType, id)
}

// NewConflict reports a request that contradicts the stored state. Each feature defines its own codes.
func NewConflict(code, format string, args ...any) *Error {
	return newError(http.StatusConflict, code, format, args...)
}

// NewPayloadTooLarge reports input above a size limit.
func NewPayloadTooLarge(format string, args ...any) *Error {
	return newError(http.StatusRequestEntityTooLarge, "payload_too_large", format, args...)
}

// NewRateLimited reports a request that can be repeated after retryAfter.
func NewRateLimited(retryAfter time.Duration, format string, args ...any) *Error {
	err := newError(http.StatusTooManyRequests, "rate_limited", format, args...)
	err.RetryAfter = retryAfter
	return err
}

// NewUnavailable reports a dependency of the server that is temporarily failing.
func NewUnavailable(format string, args ...any) *Error {
	return newError(http.StatusServiceUnavailable, "unavailable", format, args...)
}

// ConvertError returns the Error in err's chain. It logs any other error and replaces it with one that reveals nothing.
func ConvertError(ctx context.Context, operation string, err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	if !errors.Is(err, context.Canceled) {
		slog.ErrorContext(ctx, "operation failed", "operation", operation, "error", err)
	}
	return newError(http.StatusInternalServerError, "internal", "internal server error")
}
