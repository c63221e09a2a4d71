package track_test

import (
	"fmt"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"headland/internal/api"
	. "headland/internal/servertest"
)

const (
	maxBatchSize         = 1000
	originLat, originLng = 52.0, 10.0
	metresPerDegreeNorth = 6_371_008.8 * math.Pi / 180
)

var metresPerDegreeEast = metresPerDegreeNorth * math.Cos(originLat*math.Pi/180)

// drive is an active session of a plain member who is sharing.
type drive struct {
	api.TrackSession
	server *Server
	farm   *Farm
	driver *Client
	path   string
}

func startDrive(t *testing.T) drive {
	return startDriveOnFarm(StartServer(t).CreateFarm("North Field"))
}

func startDriveOnFarm(farm *Farm) drive {
	driver := farm.AddMember("Tom Keller")
	driver.SetSharing(true)
	session := DecodeBody[api.TrackSession](driver.StartTrackSession(farm.AddMachine("Tractor 1").ID))
	return drive{session, driver.Server, farm, driver, "/track-sessions/" + session.ID.String()}
}

// newPoint converts a position in metres east and north of the origin.
func newPoint(seq int, position orb.Point, recordedAt time.Time) api.TrackPoint {
	lat, lng := originLat+position.Y()/metresPerDegreeNorth, originLng+position.X()/metresPerDegreeEast
	return api.TrackPoint{Seq: seq, Lat: lat, Lng: lng, RecordedAt: recordedAt}
}

// newStraightPoints returns points that are 10 m and 5 s apart.
func (d drive) newStraightPoints(count int) []api.TrackPoint {
	points := make([]api.TrackPoint, count)
	for seq := range points {
		points[seq] = newPoint(seq, orb.Point{0, float64(seq) * 10}, d.StartedAt.Add(time.Duration(seq)*5*time.Second))
	}
	return points
}

func (d drive) uploadPoints(points []api.TrackPoint) (session api.TrackSession) {
	for batch := range slices.Chunk(points, maxBatchSize) {
		session = DecodeBody[api.TrackSession](d.driver.Post(d.path+"/points", JSON{"points": batch}))
	}
	return session
}

func (d drive) stopSession(client *Client, endedAt time.Time) api.TrackSession {
	return DecodeBody[api.TrackSession](client.Post(d.path+"/stop", JSON{"endedAt": endedAt}))
}

func (d drive) getSession() api.TrackSession {
	return DecodeBody[api.TrackSession](d.farm.Owner.Get(d.path))
}

func (d drive) getLine(sinceRevision int) api.TrackLineUpdate {
	return DecodeBody[api.TrackLineUpdate](d.farm.Owner.Get(fmt.Sprintf("%s/line?sinceRevision=%d", d.path, sinceRevision)))
}

// decodeChunks returns the vertices in metres east and north of the origin.
func decodeChunks(t *testing.T, chunks ...api.TrackChunk) (line orb.LineString) {
	for _, chunk := range chunks {
		coordinates, _, err := polyline.DecodeCoords([]byte(chunk.Polyline))
		require.NoError(t, err)
		for _, vertex := range coordinates {
			line = append(line, orb.Point{(vertex[1] - originLng) * metresPerDegreeEast, (vertex[0] - originLat) * metresPerDegreeNorth})
		}
	}
	return line
}

func requireEnded(t *testing.T, session api.TrackSession, expectedTime time.Time, expectedReason api.TrackEndReason) {
	t.Helper()
	require.Equal(t, api.TrackSessionStateEnded, session.State)
	require.WithinDuration(t, expectedTime, *session.EndedAt, 0)
	require.Equal(t, expectedReason, *session.EndReason)
}
