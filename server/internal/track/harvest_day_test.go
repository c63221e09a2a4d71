package track_test

import (
	"math"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

const (
	passCount     = 375
	pointsPerPass = 80
	pointSpacingM = 5
	passSpacingM  = 6
)

// newFieldPositions returns passes across a field, 30,000 positions in metres. The GPS error on each axis is a slow
// drift of 1.5 m plus white noise of 1.5 m, both as standard deviations.
func newFieldPositions(seed uint64) []orb.Point {
	const driftRetention, errorM = 0.98, 1.5
	random := rand.New(rand.NewPCG(seed, 0))
	positions := make([]orb.Point, passCount*pointsPerPass)
	var drift orb.Point
	for index := range positions {
		pass, step := index/pointsPerPass, index%pointsPerPass
		if pass%2 == 1 {
			step = pointsPerPass - 1 - step
		}
		positions[index] = orb.Point{float64(pass * passSpacingM), float64(step * pointSpacingM)}
		for axis := range drift {
			drift[axis] = driftRetention*drift[axis] + math.Sqrt(1-driftRetention*driftRetention)*errorM*random.NormFloat64()
			positions[index][axis] += drift[axis] + errorM*random.NormFloat64()
		}
	}
	return positions
}

// storePositions copies all points but the first into the database, which is much faster than uploading them. Uploading
// the first then builds every chunk.
func (d drive) storePositions(t *testing.T, positions []orb.Point) {
	getPoint := func(seq int) api.TrackPoint {
		return newPoint(seq, positions[seq], d.StartedAt.Add(time.Duration(seq)*1440*time.Millisecond))
	}
	_, err := d.server.Pool.CopyFrom(t.Context(), pgx.Identifier{"track_points"},
		[]string{"session_id", "seq", "lat", "lng", "recorded_at"},
		pgx.CopyFromSlice(len(positions)-1, func(index int) ([]any, error) {
			point := getPoint(index + 1)
			return []any{d.ID, point.Seq, point.Lat, point.Lng, point.RecordedAt}, nil
		}))
	require.NoError(t, err)
	d.uploadPoints([]api.TrackPoint{getPoint(0)})
}

func countMidfieldCrossings(line orb.LineString) (count int) {
	// The thresholds are far apart, so that noise cannot produce a crossing.
	const southM, northM = 50, pointsPerPass*pointSpacingM - 50
	isInSouth := true
	for _, vertex := range line {
		if (isInSouth && vertex.Y() > northM) || (!isInSouth && vertex.Y() < southM) {
			isInSouth = !isInSouth
			count++
		}
	}
	return count
}

func TestDayOfTenMachinesIsUnder500KB(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	paths := []string{getListPath(farm, s.Now(), s.Now().Add(day))}
	for seed := range uint64(10) {
		d := startDriveOnFarm(farm)
		d.storePositions(t, newFieldPositions(seed))
		paths = append(paths, d.path+"/line")
	}

	byteCount := 0
	for _, path := range paths {
		response := farm.Owner.SendRequest(http.MethodGet, path, http.Header{"Accept-Encoding": {"gzip"}}, nil)
		response.RequireSuccess()
		byteCount += len(response.Body)
	}

	t.Logf("the list and all lines take %d bytes", byteCount)
	assert.Less(t, byteCount, 500_000)
}

func TestSimplifiedLineShowsEveryPass(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	positions := newFieldPositions(0)
	d.storePositions(t, positions)

	line := decodeChunks(t, d.getLine(0).Chunks...)

	assert.Equal(t, passCount, countMidfieldCrossings(line))
	for pass := range passCount {
		position := positions[pass*pointsPerPass+pass%pointsPerPass]
		require.Less(t, planar.DistanceFrom(line, position), passSpacingM/2.0, "pass %d", pass)
	}
}
