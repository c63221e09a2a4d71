package track_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func requireOneSuccess(t *testing.T, responses []Response, expectedConflictCode string) {
	t.Helper()
	refusals := slices.DeleteFunc(slices.Clone(responses), func(response Response) bool { return response.Status == http.StatusOK })
	assert.Len(t, refusals, len(responses)-1)
	for _, refusal := range refusals {
		refusal.RequireError(t, http.StatusConflict, expectedConflictCode)
	}
}

func TestExactlyOneOfTwentyConcurrentDriversGetsMachine(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	machine := farm.AddMachine("Tractor 1")
	drivers := RunConcurrently(20, func(int) *Client { return farm.AddMember("Driver") })

	responses := RunConcurrently(len(drivers), func(index int) Response { return drivers[index].StartTrackSession(machine.ID) })

	requireOneSuccess(t, responses, "machine_in_use")
}

func TestDriverGetsExactlyOneOfConcurrentlyStartedMachines(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	machines := RunConcurrently(8, func(int) api.Machine { return farm.AddMachine("Tractor") })

	responses := RunConcurrently(len(machines), func(index int) Response { return farm.Owner.StartTrackSession(machines[index].ID) })

	requireOneSuccess(t, responses, "driver_in_session")
}

func TestRepeatedStartReturnsStoredSession(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	response := d.driver.Post("/track-sessions", JSON{"id": d.ID, "machineId": d.MachineID, "startedAt": d.StartedAt.Add(time.Hour)})

	assert.Equal(t, d.TrackSession, DecodeBody[api.TrackSession](response))
}

func TestIDOfAnotherDriversSessionIsRefused(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	response := d.farm.Owner.Post("/track-sessions", JSON{"id": d.ID, "machineId": d.MachineID, "startedAt": d.StartedAt})

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestEndedSessionConflictsWithNothing(t *testing.T) {
	t.Parallel()
	d := startDrive(t)
	endedAt := d.StartedAt.Add(time.Minute)

	response := d.driver.Post("/track-sessions",
		JSON{"id": uuid.New(), "machineId": d.MachineID, "startedAt": d.StartedAt, "endedAt": endedAt})

	requireEnded(t, DecodeBody[api.TrackSession](response), endedAt, api.TrackEndReasonDriver)
}

func TestEndBeforeStartIsRefused(t *testing.T) {
	t.Parallel()
	d := startDrive(t)

	response := d.driver.Post("/track-sessions",
		JSON{"id": uuid.New(), "machineId": d.MachineID, "startedAt": d.StartedAt, "endedAt": d.StartedAt.Add(-time.Second)})

	response.RequireError(t, http.StatusBadRequest, "validation_failed")
}
