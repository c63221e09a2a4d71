package track_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestSessionPermissions(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	friend, _ := d.farm.AddFriend("Rob Fischer")
	const ok, forbidden, notFound = http.StatusOK, http.StatusForbidden, http.StatusNotFound
	for role, test := range map[string]struct {
		client                                                       *Client
		expectedReadStatus, expectedAppendStatus, expectedStopStatus int
	}{
		"driver":                {d.driver, ok, ok, ok},
		"admin":                 {d.farm.Owner, ok, forbidden, ok},
		"member":                {d.farm.AddMember("Maria Silva"), ok, forbidden, forbidden},
		"friend":                {friend, notFound, notFound, notFound},
		"admin of another farm": {d.server.CreateFarm("South Field").Owner, notFound, notFound, notFound},
	} {
		t.Run(role, func(t *testing.T) {
			for _, path := range []string{d.path, d.path + "/line", d.farm.Path + "/track-sessions"} {
				assert.Equal(t, test.expectedReadStatus, test.client.Get(path).Status, path)
			}
			appendResponse := test.client.Post(d.path+"/points", JSON{"points": d.newStraightPoints(1)})
			assert.Equal(t, test.expectedAppendStatus, appendResponse.Status, "append")
			assert.Equal(t, test.expectedStopStatus, test.client.Post(d.path+"/stop", JSON{"endedAt": d.StartedAt}).Status, "stop")
		})
	}
}

func TestNonMemberCannotStartMachine(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	machine := farm.AddMachine("Tractor 1")
	friend, _ := farm.AddFriend("Rob Fischer")

	for _, client := range []*Client{friend, s.CreateFarm("South Field").Owner} {
		client.StartTrackSession(machine.ID).RequireError(t, http.StatusNotFound, "not_found")
	}
}

func TestFriendReceivesNoTrackEvent(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	friend, _ := d.farm.AddFriend("Rob Fischer")
	socket := friend.ConnectSocket()

	d.uploadPoints(d.newStraightPoints(3))

	assert.Empty(t, DrainPayloads[api.TrackChange](socket, "track:changed"))
}

func TestActiveLineIsWithheldWhileSharingIsOff(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.driver.SetSharing(false)
	socket := d.farm.Owner.ConnectSocket()
	socket.DrainEvents()

	d.uploadPoints(d.newStraightPoints(3))

	assert.Empty(t, d.getLine(0).Chunks)
	assert.Empty(t, WaitForEvent[api.TrackChange](socket, "track:changed").Line.Chunks)
}

func TestEndedSessionAcceptsPointsWhileSharingIsOff(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	points := d.newStraightPoints(3)
	d.stopSession(d.driver, points[2].RecordedAt)
	d.driver.SetSharing(false)

	session := d.uploadPoints(points)

	assert.InDelta(t, 20, session.DistanceM, 0.01)
	assert.Len(t, d.getLine(0).Chunks, 1)
}
