package servertest

import (
	"github.com/google/uuid"

	"headland/internal/api"
)

// AddMachine returns a new tractor of the farm.
func (f *Farm) AddMachine(name string) api.Machine {
	f.Owner.Server.t.Helper()
	body := JSON{"id": uuid.New(), "name": name, "kind": "tractor", "colour": "#8DBBFA"}
	return DecodeBody[api.Machine](f.Owner.Post(f.Path+"/machines", body))
}

// StartTrackSession requests a session on the machine that starts at the server's current time.
func (c *Client) StartTrackSession(machineID uuid.UUID) Response {
	return c.Post("/track-sessions", JSON{"id": uuid.New(), "machineId": machineID, "startedAt": c.Server.Now()})
}
