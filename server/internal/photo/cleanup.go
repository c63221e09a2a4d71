package photo

import (
	"context"
	"time"
)

// RemoveOrphanedFilesJob names the periodic job that removes the files listed in orphaned_photo_files: those of deleted
// photos, owners and farms, and those of interrupted uploads.
const RemoveOrphanedFilesJob = "remove_orphaned_photo_files"

const (
	// uploadGracePeriod exceeds the duration of any request, so that files whose row is about to commit are kept.
	uploadGracePeriod = 30 * time.Minute
	cleanupBatchSize  = 1000
)

func (s *Service) removeOrphanedFiles(ctx context.Context) error {
	for {
		storagePaths, err := listRemovableOrphans(ctx, s.Pool, s.Clock.Now(), cleanupBatchSize)
		if err != nil || len(storagePaths) == 0 {
			return err
		}
		for _, storagePath := range storagePaths {
			if err := s.files.removeFiles(storagePath); err != nil {
				return err
			}
		}
		if err := deleteOrphans(ctx, s.Pool, storagePaths...); err != nil {
			return err
		}
	}
}
