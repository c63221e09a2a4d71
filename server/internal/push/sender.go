package push

import (
	"context"

	"github.com/google/uuid"
)

// Sender is the port through which notifications leave the server. A call that returns an error is retried.
type Sender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string, data map[string]string) error
}
