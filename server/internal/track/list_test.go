package track_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

const day = 24 * time.Hour

func getListPath(farm *Farm, from, to time.Time) string {
	query := url.Values{"from": {from.Format(time.RFC3339Nano)}, "to": {to.Format(time.RFC3339Nano)}}
	return farm.Path + "/track-sessions?" + query.Encode()
}

func countSessionsOfDay(farm *Farm, dayStart time.Time) int {
	return len(DecodeItems[api.TrackSession](farm.Owner.Get(getListPath(farm, dayStart, dayStart.Add(day)))))
}

func TestSessionOverMidnightIsListedOnExactlyBothDays(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	midnight := d.StartedAt.Add(time.Hour).In(time.FixedZone("", 2*60*60))
	d.stopSession(d.driver, midnight.Add(time.Hour))

	for dayOffset, expectedCount := range map[int]int{-2: 0, -1: 1, 0: 1, 1: 0} {
		assert.Equal(t, expectedCount, countSessionsOfDay(d.farm, midnight.AddDate(0, 0, dayOffset)), "day %d", dayOffset)
	}
}

func TestActiveSessionIsListedOnLaterDay(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	assert.Equal(t, 1, countSessionsOfDay(d.farm, d.StartedAt.Add(day)))
}

func TestArchivedMachineKeepsItsTracks(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	d.stopSession(d.driver, d.StartedAt)

	d.farm.Owner.Patch("/machines/"+d.MachineID.String(), JSON{"archived": true, "updatedAt": d.StartedAt}).RequireSuccess()

	assert.Equal(t, 1, countSessionsOfDay(d.farm, d.StartedAt))
}

func TestPagesHoldEverySessionOnce(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	_, err := d.server.Pool.Exec(t.Context(), `
		INSERT INTO track_sessions (id, farm_id, machine_id, driver_id, started_at, ended_at, end_reason, last_received_at)
		SELECT gen_random_uuid(), farm_id, machine_id, driver_id, started_at, started_at, 'driver', started_at
		FROM track_sessions, generate_series(1, 249)`)
	require.NoError(t, err)
	path := d.farm.Path + "/track-sessions"

	firstPage := DecodeBody[api.TrackSessionList](d.driver.Get(path))
	lastPage := DecodeBody[api.TrackSessionList](d.driver.Get(path + "?cursor=" + *firstPage.NextCursor))

	ids := map[uuid.UUID]bool{}
	for _, session := range append(firstPage.Items, lastPage.Items...) {
		require.NotContains(t, ids, session.ID)
		ids[session.ID] = true
	}
	assert.Len(t, ids, 250)
	assert.Nil(t, lastPage.NextCursor)
}

func TestInvalidIntervalIsRefused(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	now := time.Now()

	for _, path := range []string{getListPath(farm, now, now.Add(-day)), farm.Path + "/track-sessions?from=today"} {
		farm.Owner.Get(path).RequireError(t, http.StatusBadRequest, "validation_failed")
	}
}
