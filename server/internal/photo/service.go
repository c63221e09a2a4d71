// Package photo stores the photos of tasks, placemarks and messages on disk.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/semaphore"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/feature"
)

// maxConcurrentDecodes bounds memory use: converting a photo of the largest size takes up to about 300 MB.
const maxConcurrentDecodes = 2

// Service implements the upload, download and deletion of photos.
type Service struct {
	feature.Dependencies
	files       fileStore
	owners      Owners
	decodeSlots *semaphore.Weighted
}

// NewService creates directory if necessary, schedules the periodic job and returns the service.
func NewService(dependencies feature.Dependencies, directory string, owners Owners) (*Service, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	service := &Service{
		Dependencies: dependencies,
		files:        fileStore{directory: directory},
		owners:       owners,
		decodeSlots:  semaphore.NewWeighted(maxConcurrentDecodes),
	}
	service.Jobs.AddPeriodicJob(RemoveOrphanedFilesJob, time.Hour, service.removeOrphanedFiles)
	return service, nil
}

// OpenPhoto returns the JPEG file of the given size, which the caller must close.
func (s *Service) OpenPhoto(ctx context.Context, caller feature.Caller, id uuid.UUID, size api.PhotoSize) (*os.File, error) {
	record, err := s.getVisibleRecord(ctx, caller, id)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(s.files.getPath(record.StoragePath, size))
	if errors.Is(err, fs.ErrNotExist) {
		slog.WarnContext(ctx, "photo has no file in PHOTO_DIRECTORY", "photoId", id, "error", err)
		return nil, newNotFound(id)
	}
	return file, err
}

// DeletePhoto removes a photo from its placemark.
func (s *Service) DeletePhoto(ctx context.Context, caller feature.Caller, id uuid.UUID) error {
	record, err := s.getVisibleRecord(ctx, caller, id)
	if err != nil {
		return err
	}
	if record.OwnerType != api.PhotoOwnerTypePlacemark {
		return apperror.NewForbidden("a photo with ownerType %s cannot be deleted", record.OwnerType)
	}
	owner := s.owners[record.OwnerType]
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := owner.LockPhotoOwner(ctx, tx, caller, record.OwnerID); err != nil {
			return err
		}
		if err := deleteRecord(ctx, tx, id); err != nil {
			return err
		}
		return owner.HandlePhotoChange(ctx, tx, caller, record.Photo)
	})
	if err == nil {
		_ = s.files.removeFiles(record.StoragePath) // RemoveOrphanedFilesJob retries a failure.
	}
	return err
}

func (s *Service) getVisibleRecord(ctx context.Context, caller feature.Caller, id uuid.UUID) (photoRecord, error) {
	record, err := getRecord(ctx, s.Pool, id)
	if err != nil {
		return photoRecord{}, err
	}
	err = s.owners[record.OwnerType].AuthorizePhotoRead(ctx, s.Pool, caller, record.OwnerID)
	if isRefusal(err) {
		// The owner's error would reveal the owner's id and that the photo exists.
		return photoRecord{}, newNotFound(id)
	}
	return record, err
}

func newNotFound(id uuid.UUID) error {
	return apperror.NewNotFound("photo", id)
}

// isRefusal distinguishes an error for the client from a failure of the database.
func isRefusal(err error) bool {
	_, ok := errors.AsType[*apperror.Error](err)
	return ok
}
