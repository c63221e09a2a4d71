package track_test

import (
	"testing"
	"time"

	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
	"headland/internal/track"
)

func (d drive) runInactivityJobAfter(duration time.Duration) api.TrackSession {
	d.server.AdvanceClock(duration)
	d.server.RunPeriodicJob(track.CloseInactiveSessionsJob)
	return d.getSession()
}

func TestStopFreesMachineAndDriver(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	d.stopSession(d.driver, d.StartedAt)

	d.driver.StartTrackSession(d.MachineID).RequireSuccess()
}

func TestStopLeavesEndedSessionUnchanged(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	ended := d.stopSession(d.farm.Owner, d.StartedAt.Add(time.Minute))

	assert.Equal(t, ended, d.stopSession(d.driver, d.StartedAt.Add(time.Hour)))
}

func TestStopBeforeStartEndsAtStart(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	requireEnded(t, d.stopSession(d.driver, d.StartedAt.Add(-time.Hour)), d.StartedAt, api.TrackEndReasonDriver)
}

func TestDriverIsToldThatAdminEndedSession(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	socket := d.driver.ConnectSocket()
	socket.DrainEvents()

	d.stopSession(d.farm.Owner, d.StartedAt)

	requireEnded(t, WaitForEvent[api.TrackChange](socket, "track:changed").Session, d.StartedAt, api.TrackEndReasonAdmin)
}

func TestRemovalOfDriverEndsSession(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.server.AdvanceClock(time.Minute)

	d.farm.Owner.Delete(d.farm.Path + "/members/" + d.DriverID.String()).RequireSuccess()

	requireEnded(t, d.getSession(), d.server.Now(), api.TrackEndReasonAccessEnded)
}

func TestSignOutKeepsPointsOfPhoneWhoseClockIsAhead(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.uploadPoints(d.newStraightPoints(11))

	d.driver.Post("/auth/sign-out", nil).RequireSuccess()

	assert.InDelta(t, 100, d.getSession().DistanceM, 0.01)
}

func TestPointsAfterEndAreDiscardedOnArrival(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(10)
	d.stopSession(d.driver, points[4].RecordedAt)

	session := d.uploadPoints(points)

	assert.InDelta(t, 40, session.DistanceM, 0.01)
	requireEnded(t, session, points[4].RecordedAt, api.TrackEndReasonDriver)
}

func TestStopDiscardsStoredPointsAfterEnd(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(600)
	d.uploadPoints(points)

	session := d.stopSession(d.driver, points[4].RecordedAt)

	assert.InDelta(t, 40, session.DistanceM, 0.01)
	assert.InDelta(t, 40, planar.Length(decodeChunks(t, d.getLine(0).Chunks...)), 1)
}

func TestSessionStaysActiveForTwoHoursAfterLastPoint(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.server.AdvanceClock(time.Minute)
	d.uploadPoints(d.newStraightPoints(13))

	assert.Equal(t, api.TrackSessionStateActive, d.runInactivityJobAfter(2*time.Hour-time.Second).State)
}

func TestInactiveSessionClosesAtLastPoint(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.server.AdvanceClock(time.Minute)
	points := d.newStraightPoints(13)
	d.uploadPoints(points)

	requireEnded(t, d.runInactivityJobAfter(2*time.Hour), points[12].RecordedAt, api.TrackEndReasonInactivity)
}

func TestInactiveSessionWithoutPointsClosesAtStart(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	requireEnded(t, d.runInactivityJobAfter(2*time.Hour), d.StartedAt, api.TrackEndReasonInactivity)
}

func TestFuturePointDoesNotKeepSessionActive(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.uploadPoints([]api.TrackPoint{{RecordedAt: d.StartedAt.AddDate(1, 0, 0)}})

	assert.Equal(t, api.TrackSessionStateEnded, d.runInactivityJobAfter(2*time.Hour).State)
}

func TestPointsAfterAutomaticCloseCountAndMoveEnd(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(601)
	d.uploadPoints(points[:100])
	d.runInactivityJobAfter(3 * time.Hour)

	d.uploadPoints(points[400:])
	session := d.uploadPoints(points[100:400])

	assert.InDelta(t, 6000, session.DistanceM, 0.01)
	requireEnded(t, session, points[600].RecordedAt, api.TrackEndReasonInactivity)
}
