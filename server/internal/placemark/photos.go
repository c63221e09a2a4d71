package placemark

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/feature"
	"headland/internal/postgres"
)

const maxPhotoCount = 6

// AuthorizePhotoRead implements photo.Owner.
func (s *Service) AuthorizePhotoRead(ctx context.Context, db postgres.Querier, caller feature.Caller, id uuid.UUID) error {
	_, _, err := getVisiblePlacemark(ctx, db, id, caller.UserID)
	return err
}

// LockPhotoOwner implements photo.Owner. The row lock serializes parallel uploads, so the photo limit holds.
func (s *Service) LockPhotoOwner(ctx context.Context, tx pgx.Tx, caller feature.Caller, id uuid.UUID) (uuid.UUID, error) {
	placemark, _, err := lockEditablePlacemark(ctx, tx, id, caller.UserID)
	return placemark.FarmID, err
}

// HandlePhotoChange implements photo.Owner.
func (s *Service) HandlePhotoChange(ctx context.Context, tx pgx.Tx, _ feature.Caller, photo api.Photo) error {
	if err := incrementRevision(ctx, tx, photo.OwnerID); err != nil {
		return err
	}
	placemark, err := publishPlacemark(ctx, tx, photo.OwnerID)
	if err == nil && len(placemark.Photos) > maxPhotoCount {
		return apperror.NewConflict("photo_limit",
			"placemark %s already has the maximum of %d photos", placemark.ID, maxPhotoCount)
	}
	return err
}
