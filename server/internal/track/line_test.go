package track_test

import (
	"testing"

	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestEventCarriesOnlyChangedChunk(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(910)
	previous := d.uploadPoints(points[:900])
	socket := d.farm.Owner.ConnectSocket()
	socket.DrainEvents()

	d.uploadPoints(points[900:])

	line := WaitForEvent[api.TrackChange](socket, "track:changed").Line
	assert.Equal(t, previous.Revision, line.SinceRevision)
	assert.Equal(t, d.getLine(0).Chunks[3:], line.Chunks)
}

func TestLineSinceRevisionHoldsOnlyLaterChanges(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(800)
	previous := d.uploadPoints(points[:600])

	current := d.uploadPoints(points[600:])

	assert.Equal(t, d.getLine(0).Chunks[2:], d.getLine(previous.Revision).Chunks)
	assert.Empty(t, d.getLine(current.Revision).Chunks)
}

func TestChunkStartsAtEndOfPreviousChunk(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.uploadPoints(d.newStraightPoints(300))

	chunks := d.getLine(0).Chunks

	first, second := decodeChunks(t, chunks[0]), decodeChunks(t, chunks[1])
	assert.Less(t, planar.Distance(first[len(first)-1], second[0]), 0.001)
}

func TestOutliersAreNotDrawn(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(12)
	for _, seq := range []int{0, 5, 11} {
		points[seq].Lng += 0.1
	}
	d.uploadPoints(points)

	assert.InDelta(t, 0, decodeChunks(t, d.getLine(0).Chunks...).Bound().Right(), 1)
}

func TestReadsDoNotUsePoints(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.uploadPoints(d.newStraightPoints(301))
	_, err := d.server.Pool.Exec(t.Context(), `DROP TABLE track_points`)
	require.NoError(t, err)

	sessions := DecodeItems[api.TrackSession](d.driver.Get(d.farm.Path + "/track-sessions"))

	assert.InDelta(t, 3000, sessions[0].DistanceM, 0.01)
	assert.InDelta(t, 3000, planar.Length(decodeChunks(t, d.getLine(0).Chunks...)), 1)
}
