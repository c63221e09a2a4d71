package photo

import (
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"syscall"

	"headland/internal/api"
	"headland/internal/apperror"
)

// fileStore keeps each photo as two files whose names start with the photo's storage path.
type fileStore struct {
	directory string
}

func (f fileStore) getPath(storagePath string, size api.PhotoSize) string {
	return filepath.Join(f.directory, storagePath+"."+string(size)+".jpg")
}

// getUploadPath returns where the unchecked bytes of an upload are held during its request.
func (f fileStore) getUploadPath(storagePath string) string {
	return filepath.Join(f.directory, storagePath+".upload")
}

// writePhoto returns once both files and their directory entries would survive a power failure.
func (f fileStore) writePhoto(storagePath string, photo convertedPhoto) error {
	if err := writeDurableFile(f.getPath(storagePath, api.PhotoSizeFull), photo.full); err != nil {
		return err
	}
	if err := writeDurableFile(f.getPath(storagePath, api.PhotoSizeThumbnail), photo.thumbnail); err != nil {
		return err
	}
	directory, err := os.Open(f.directory)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// removeFiles removes whichever of the photo's files exist.
func (f fileStore) removeFiles(storagePath string) error {
	paths := []string{
		f.getUploadPath(storagePath), f.getPath(storagePath, api.PhotoSizeFull), f.getPath(storagePath, api.PhotoSizeThumbnail),
	}
	for _, path := range paths {
		if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func writeDurableFile(path string, data []byte) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	return errors.Join(err, file.Sync(), file.Close())
}

// reportStorageFailure logs a failed write and returns an error that the client retries.
func reportStorageFailure(ctx context.Context, err error) error {
	slog.ErrorContext(ctx, "write to PHOTO_DIRECTORY failed", "error", err)
	if errors.Is(err, syscall.ENOSPC) {
		return apperror.NewUnavailable("photo storage is full")
	}
	return apperror.NewUnavailable("photo storage is not writable")
}
