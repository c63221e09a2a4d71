package photo

import (
	"context"
	"crypto/rand"
	"mime/multipart"
	"os"

	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// UploadPhoto stores the photo in a multipart form. Repeating an upload returns the stored photo.
//
// Each upload writes files of its own and makes them durable before the row commits. So a row always has its files,
// and concurrent uploads with one id cannot overwrite each other.
func (s *Service) UploadPhoto(ctx context.Context, caller feature.Caller, form *multipart.Reader) (api.Photo, error) {
	storagePath := rand.Text()
	if err := insertOrphan(ctx, s.Pool, storagePath, s.Clock.Now().Add(uploadGracePeriod)); err != nil {
		return api.Photo{}, err
	}
	photo, err := s.storeFiles(ctx, caller, form, storagePath)
	if err != nil {
		_ = s.files.removeFiles(storagePath) // RemoveOrphanedFilesJob retries a failure.
		return api.Photo{}, err
	}
	stored, err := s.commitRecord(ctx, caller, photoRecord{Photo: photo, UploaderID: caller.UserID, StoragePath: storagePath})
	// After a database error the commit may have succeeded, so those files are left to RemoveOrphanedFilesJob.
	isRepeatedUpload := err == nil && stored.StoragePath != storagePath
	if isRepeatedUpload || isRefusal(err) {
		_ = s.files.removeFiles(storagePath)
	}
	return stored.Photo, err
}

// storeFiles receives, checks and converts an upload, and returns the photo whose files it has written.
func (s *Service) storeFiles(
	ctx context.Context, caller feature.Caller, form *multipart.Reader, storagePath string,
) (api.Photo, error) {
	uploadPath := s.files.getUploadPath(storagePath)
	defer os.Remove(uploadPath)
	// The form is read before any refusal, because a client that is still sending would see only a reset connection.
	photo, err := receiveForm(ctx, form, uploadPath)
	if err != nil {
		return api.Photo{}, err
	}
	if err := s.owners[photo.OwnerType].AuthorizePhotoRead(ctx, s.Pool, caller, photo.OwnerID); err != nil {
		return api.Photo{}, err
	}
	converted, err := s.convertUpload(ctx, uploadPath)
	if err != nil {
		return api.Photo{}, err
	}
	if err := s.files.writePhoto(storagePath, converted); err != nil {
		return api.Photo{}, reportStorageFailure(ctx, err)
	}
	photo.Width, photo.Height, photo.CreatedAt = converted.size.X, converted.size.Y, s.Clock.Now()
	return photo, nil
}

func (s *Service) convertUpload(ctx context.Context, uploadPath string) (convertedPhoto, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return convertedPhoto{}, err
	}
	defer s.decodeSlots.Release(1)
	data, err := os.ReadFile(uploadPath)
	if err != nil {
		return convertedPhoto{}, err
	}
	return convertJPEG(data)
}

// commitRecord inserts record, or returns the row of the caller's earlier upload with the same id.
func (s *Service) commitRecord(ctx context.Context, caller feature.Caller, record photoRecord) (photoRecord, error) {
	owner := s.owners[record.OwnerType]
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (photoRecord, error) {
		farmID, err := owner.LockPhotoOwner(ctx, tx, caller, record.OwnerID)
		if err != nil {
			return photoRecord{}, err
		}
		isInserted, err := insertRecord(ctx, tx, farmID, record)
		if err != nil {
			return photoRecord{}, err
		}
		if isInserted {
			if err := deleteOrphans(ctx, tx, record.StoragePath); err != nil {
				return photoRecord{}, err
			}
			return record, owner.HandlePhotoChange(ctx, tx, caller, record.Photo)
		}
		stored, err := getRecord(ctx, tx, record.ID)
		if err == nil && (stored.UploaderID != caller.UserID || stored.OwnerID != record.OwnerID) {
			return photoRecord{}, newNotFound(record.ID)
		}
		return stored, err
	})
}
