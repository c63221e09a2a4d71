package photo

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"time"
)

// RemoveOrphanedFilesJob names the periodic job that removes files without a row: those of deleted owners and farms,
// and those of uploads that a crash interrupted.
const RemoveOrphanedFilesJob = "remove_orphaned_photo_files"

const (
	// minOrphanAge exceeds the duration of any request, so that a file whose row is about to commit is kept.
	minOrphanAge     = 15 * time.Minute
	cleanupBatchSize = 1000
)

func (s *Service) removeOrphanedFiles(ctx context.Context) error {
	directory, err := os.Open(s.files.directory)
	if err != nil {
		return err
	}
	defer directory.Close()
	for {
		fileNames, err := directory.Readdirnames(cleanupBatchSize)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := s.removeOrphansAmong(ctx, fileNames); err != nil {
			return err
		}
	}
}

func (s *Service) removeOrphansAmong(ctx context.Context, fileNames []string) error {
	cutoff := s.Clock.Now().Add(-minOrphanAge)
	fileNamesByStoragePath := map[string][]string{}
	for _, fileName := range fileNames {
		if match := fileNamePattern.FindStringSubmatch(fileName); match != nil {
			fileNamesByStoragePath[match[1]] = append(fileNamesByStoragePath[match[1]], fileName)
		}
	}
	orphanedPaths, err := listPathsWithoutRecord(ctx, s.Pool, slices.Collect(maps.Keys(fileNamesByStoragePath)))
	if err != nil {
		return err
	}
	for _, storagePath := range orphanedPaths {
		for _, fileName := range fileNamesByStoragePath[storagePath] {
			err := removeIfModifiedBefore(filepath.Join(s.files.directory, fileName), cutoff)
			if err != nil && !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
	}
	return nil
}

func removeIfModifiedBefore(path string, cutoff time.Time) error {
	info, err := os.Stat(path)
	if err != nil || !info.ModTime().Before(cutoff) {
		return err
	}
	return os.Remove(path)
}
