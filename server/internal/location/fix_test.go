package location_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	"headland/internal/location"
	. "headland/internal/servertest"
)

// fixture is a farm in which sender shares their location and the owner has an open socket.
type fixture struct {
	*Server
	farm        *Farm
	sender      *Client
	ownerSocket *Socket
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	sender := farm.AddMember("Tom Keller")
	sender.SetSharing(true)
	return fixture{Server: s, farm: farm, sender: sender, ownerSocket: farm.Owner.ConnectSocket()}
}

func (f fixture) listFixes() []api.LocationFix {
	return DecodeItems[api.LocationFix](f.farm.Owner.Get(f.farm.Path + "/locations"))
}

func (f fixture) postFix(fix api.LocationUpdate) {
	f.sender.Post("/locations", fix).RequireSuccess()
}

func drainFixes(socket *Socket) []api.LocationFix {
	return DrainPayloads[api.LocationFix](socket, "location:changed")
}

func TestHTTPFixReachesTeammate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postFix(api.LocationUpdate{Lat: 52.1, Lng: 10.2, AccuracyM: 4, SpeedMps: new(1.5), RecordedAt: f.Now()})

	expected := api.LocationFix{
		UserID: f.sender.ID, FarmID: f.farm.ID, Lat: 52.1, Lng: 10.2, AccuracyM: 4, SpeedMps: new(1.5), RecordedAt: f.Now(),
	}
	assert.Equal(t, []api.LocationFix{expected}, drainFixes(f.ownerSocket))
}

func TestSocketFixReachesOnlyOtherConnections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	senderSocket := f.sender.ConnectSocket()

	require.True(t, senderSocket.EmitEvent("location:update", f.NewFix(52)).OK)

	assert.Len(t, drainFixes(f.ownerSocket), 1)
	assert.Empty(t, drainFixes(senderSocket))
}

func TestOnlyLatestFixIsKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postFix(f.NewFix(52))
	f.AdvanceClock(time.Second)

	f.postFix(f.NewFix(53))

	fixes := f.listFixes()
	require.Len(t, fixes, 1)
	assert.Equal(t, f.Now(), fixes[0].RecordedAt)
}

func TestOlderFixIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	olderFix := f.NewFix(51)
	f.AdvanceClock(time.Second)
	f.postFix(f.NewFix(52))

	f.postFix(olderFix)

	assert.Len(t, drainFixes(f.ownerSocket), 1)
	assert.Equal(t, f.Now(), f.listFixes()[0].RecordedAt)
}

func TestFutureTimestampIsCappedAtServerTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fix := f.NewFix(52)
	fix.RecordedAt = f.Now().Add(time.Hour)

	f.postFix(fix)

	assert.Equal(t, f.Now(), f.listFixes()[0].RecordedAt)
}

func TestFixWithAccuracyAboveFiftyMetresIsDropped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fix := f.NewFix(52)
	fix.AccuracyM = 50.1

	f.postFix(fix)

	assert.Empty(t, f.listFixes())
}

func TestInvalidSocketFixNamesTheProperty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	acknowledgement := f.sender.ConnectSocket().EmitEvent("location:update", f.NewFix(91))

	assert.Equal(t, "validation_failed", acknowledgement.Code)
	assert.Contains(t, acknowledgement.Message, "lat")
}

func TestBatchOfLongestFixesFitsNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	const senderCount = 40
	senders := RunConcurrently(senderCount, func(int) *Client {
		member := f.farm.AddMember("Worker")
		member.SetSharing(true)
		return member
	})
	longestNumber := math.Nextafter(0.000001, 1)
	fix := api.LocationUpdate{
		Lat: -longestNumber, Lng: -longestNumber, AccuracyM: longestNumber, SpeedMps: &longestNumber, RecordedAt: f.Now(),
	}

	RunConcurrently(senderCount, func(index int) Response { return senders[index].Post("/locations", fix) })

	assert.Len(t, drainFixes(f.ownerSocket), senderCount)
}

func TestFixIsClearedAfterOneDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postFix(f.NewFix(52))
	f.AdvanceClock(24*time.Hour + time.Second)

	f.RunPeriodicJob(location.ClearOldFixesJob)

	assert.Equal(t, f.sender.ID, WaitForEvent[api.LocationRemoval](f.ownerSocket, "location:cleared").UserID)
	assert.Empty(t, f.listFixes())
}

func TestRecentFixIsNotCleared(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postFix(f.NewFix(52))
	f.AdvanceClock(23 * time.Hour)

	f.RunPeriodicJob(location.ClearOldFixesJob)

	assert.Len(t, f.listFixes(), 1)
}
