package photo

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// Owner is a feature whose records have photos. It decides who can read and change them.
type Owner interface {
	// AuthorizePhotoRead returns not_found unless the caller can see the record ownerID.
	AuthorizePhotoRead(ctx context.Context, db postgres.Querier, caller feature.Caller, ownerID uuid.UUID) error
	// LockPhotoOwner authorizes a change to the photos of the record ownerID, locks it and returns the id of its farm.
	LockPhotoOwner(ctx context.Context, tx pgx.Tx, caller feature.Caller, ownerID uuid.UUID) (uuid.UUID, error)
	// HandlePhotoChange runs after LockPhotoOwner, once the photo's row is inserted or deleted. It publishes the change,
	// or returns an error to roll it back.
	HandlePhotoChange(ctx context.Context, tx pgx.Tx, caller feature.Caller, photo api.Photo) error
}

// Owners holds the Owner of each owner type.
type Owners map[api.PhotoOwnerType]Owner
