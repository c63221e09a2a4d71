package track_test

import (
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestDistanceVectors(t *testing.T) {
	t.Parallel()
	data, err := os.ReadFile("../../../testdata/distance-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name              string
		Points            []api.TrackPoint
		ExpectedDistanceM float64
	}
	require.NoError(t, json.Unmarshal(data, &vectors))
	require.NotEmpty(t, vectors)
	farm := StartServer(t).CreateFarm("North Field")
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			d := startDriveOnFarm(farm)
			d.uploadPoints(vector.Points)
			assert.InDelta(t, vector.ExpectedDistanceM, d.getSession().DistanceM, 0.01)
		})
	}
}

// newIrregularPoints returns points with outliers and repeated timestamps, also at the boundaries of chunks.
func (d drive) newIrregularPoints() []api.TrackPoint {
	points := d.newStraightPoints(1300)
	for seq := range points {
		points[seq].Lng += float64(seq%7) * 0.0001
	}
	for _, seq := range []int{0, 100, 249, 500, 751, 1299} {
		points[seq].Lng += 0.1
	}
	for _, seq := range []int{30, 1000} {
		points[seq].RecordedAt = points[seq-1].RecordedAt
	}
	return points
}

func TestResultDependsOnlyOnSetOfPoints(t *testing.T) {
	t.Parallel()
	reference := startDrive(t)
	points := reference.newIrregularPoints()
	expectedDistanceM := reference.uploadPoints(points).DistanceM
	batches := slices.Collect(slices.Chunk(points, 125))
	for name, uploadBatches := range map[string]func(d drive){
		"repeated": func(d drive) {
			for index := range batches {
				d.uploadPoints(slices.Concat(batches[index/2], batches[index]))
			}
		},
		"reversed": func(d drive) {
			for _, batch := range slices.Backward(batches) {
				d.uploadPoints(batch)
			}
		},
		"shuffled": func(d drive) {
			shuffled := slices.Clone(points)
			rand.New(rand.NewPCG(1, 2)).Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
			for batch := range slices.Chunk(shuffled, 185) {
				d.uploadPoints(batch)
			}
		},
		"concurrent": func(d drive) {
			RunConcurrently(len(batches), func(index int) api.TrackSession { return d.uploadPoints(batches[index]) })
		},
		"after an automatic close": func(d drive) {
			d.uploadPoints(points[:501])
			d.runInactivityJobAfter(3 * time.Hour)
			d.uploadPoints(points[501:])
		},
	} {
		t.Run(name, func(t *testing.T) {
			d := startDriveOnFarm(reference.farm)

			uploadBatches(d)

			assert.InDelta(t, expectedDistanceM, d.getSession().DistanceM, 0)
			assert.Equal(t, reference.getLine(0).Chunks, d.getLine(0).Chunks)
		})
	}
}

func TestAppendDoesNotReadPointsOfEarlierChunks(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(1101)
	d.uploadPoints(points[:1000])
	_, err := d.server.Pool.Exec(t.Context(), `DELETE FROM track_points WHERE seq < 750`)
	require.NoError(t, err)

	assert.InDelta(t, 11_000, d.uploadPoints(points[1000:]).DistanceM, 0.01)
}

func TestRepeatedBatchChangesNothing(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	session := d.uploadPoints(d.newStraightPoints(3))

	assert.Equal(t, session, d.uploadPoints(d.newStraightPoints(3)))
}

func TestInvalidBatchIsRefused(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	for name, points := range map[string][]api.TrackPoint{
		"too many points":       d.newStraightPoints(maxBatchSize + 1),
		"negative seq":          {{Seq: -1, RecordedAt: d.StartedAt}},
		"seq above the maximum": {{Seq: 1_000_000, RecordedAt: d.StartedAt}},
		"latitude out of range": {{Lat: 91, RecordedAt: d.StartedAt}},
	} {
		t.Run(name, func(t *testing.T) {
			d.driver.Post(d.path+"/points", JSON{"points": points}).RequireError(t, http.StatusBadRequest, "validation_failed")
		})
	}
}

func TestExtremeValidPointsAreAccepted(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	session := d.uploadPoints([]api.TrackPoint{
		{Seq: 0, Lat: 90, Lng: 180, RecordedAt: d.StartedAt.AddDate(-100, 0, 0)},
		{Seq: 999_999, Lat: -90, Lng: -180, RecordedAt: d.StartedAt.AddDate(7000, 0, 0)},
	})

	assert.InDelta(t, 180*metresPerDegreeNorth, session.DistanceM, 1)
}

func TestDistanceAtTimeCountsPointsUntilThen(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(600)
	d.uploadPoints(points)

	for cutoff, expectedDistanceM := range map[time.Time]float64{
		d.StartedAt.Add(-time.Hour): 0,
		points[100].RecordedAt:      1000,
		points[249].RecordedAt:      2490,
		points[250].RecordedAt:      2500,
		d.StartedAt.Add(time.Hour):  5990,
	} {
		response := d.farm.Owner.Get(d.path + "/distance?at=" + cutoff.UTC().Format(time.RFC3339Nano))

		assert.InDelta(t, expectedDistanceM, DecodeBody[api.TrackDistance](response).DistanceM, 0.01, cutoff)
	}
}
