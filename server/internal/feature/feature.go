// Package feature defines what every feature's service is built from.
package feature

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"headland/internal/clock"
	"headland/internal/jobs"
)

// Dependencies are the process-wide resources that services share.
type Dependencies struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Jobs  *jobs.Queue
}

// Caller identifies the authenticated user of a request or socket event.
type Caller struct {
	UserID  uuid.UUID
	TokenID uuid.UUID
	// FarmID is the user's farm when the request arrived, or uuid.Nil. A write checks it again in its transaction.
	FarmID uuid.UUID
}
