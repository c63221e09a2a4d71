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

func TestCleanupRemovesFilesOfFailedCommitAfterGracePeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, err := f.server.Pool.Exec(t.Context(), `ALTER TABLE photos ADD CONSTRAINT fail_every_insert CHECK (false)`)
	require.NoError(t, err)
	f.Owner.SendPhotoForm(f.newForm(readSample(t, "orientation-1.jpg")))
	f.runCleanupAfter(time.Minute)
	require.Equal(t, filesPerPhoto, f.countFiles())

	f.runCleanupAfter(time.Hour)

	assert.Zero(t, f.countFiles())
}

func TestCleanupKeepsPhotoFileThatDatabaseDoesNotKnow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, os.WriteFile(filepath.Join(f.server.Config.PhotoDirectory, "ABC234.full.jpg"), nil, 0o600))

	f.runCleanupAfter(24 * time.Hour)

	assert.Equal(t, 1, f.countFiles())
}
