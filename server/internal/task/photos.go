package task

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// AuthorizePhotoRead implements photo.Owner.
func (s *Service) AuthorizePhotoRead(
	ctx context.Context, db postgres.Querier, caller feature.Caller, taskID uuid.UUID,
) error {
	_, err := getVisibleTask(ctx, db, caller, taskID)
	return err
}

// LockPhotoOwner implements photo.Owner. Everyone who can see a task can add photos to it.
func (s *Service) LockPhotoOwner(
	ctx context.Context, tx pgx.Tx, caller feature.Caller, taskID uuid.UUID,
) (uuid.UUID, error) {
	task, _, err := lockVisibleTask(ctx, tx, caller, taskID)
	return task.FarmID, err
}

// HandlePhotoChange implements photo.Owner. The photos of a task cannot be deleted, so the change is an upload.
func (s *Service) HandlePhotoChange(ctx context.Context, tx pgx.Tx, caller feature.Caller, photo api.Photo) error {
	task, err := getTask(ctx, tx, photo.OwnerID)
	if err != nil {
		return err
	}
	_, err = s.recordChange(ctx, tx, task, api.TaskEvent{
		ID: uuid.New(), ActorID: caller.UserID, Kind: api.TaskEventKindPhoto, Value: photo.ID.String(), At: photo.CreatedAt,
	})
	return err
}
