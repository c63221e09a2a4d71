package photo_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/photo"
)

func (f fixture) runCleanupAfter(duration time.Duration) {
	f.t.Helper()
	f.server.AdvanceClock(duration)
	f.server.RunPeriodicJob(photo.RemoveOrphanedFilesJob)
}

func TestCleanupRemovesOnlyFilesOfDeletedOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto()
	taskPhoto := f.uploadTaskPhoto()
	f.Owner.Delete("/placemarks/" + f.placemarkID.String()).RequireSuccess()

	f.runCleanupAfter(time.Hour)

	assert.Equal(t, filesPerPhoto, f.countFiles())
	f.Owner.Get(getPhotoPath(taskPhoto)).RequireSuccess()
}

func TestCleanupRemovesFilesOfDeletedFarm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto()
	f.Owner.Delete(f.Path).RequireSuccess()

	f.runCleanupAfter(time.Hour)

	assert.Zero(t, f.countFiles())
}

func TestCleanupOfFileWithoutRow(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name              string
		fileName          string
		age               time.Duration
		expectedFileCount int
	}{
		{"removes an interrupted upload", "ABC234.upload", time.Hour, 0},
		{"keeps an upload in progress", "ABC234.full.jpg", time.Minute, 1},
		{"keeps a file that the server did not create", "backup.log", time.Hour, 1},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t)
			require.NoError(t, os.WriteFile(filepath.Join(f.server.Config.PhotoDirectory, testCase.fileName), nil, 0o600))

			f.runCleanupAfter(testCase.age)

			assert.Equal(t, testCase.expectedFileCount, f.countFiles())
		})
	}
}
