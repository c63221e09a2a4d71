package machine_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func createFarmWithMachine(t *testing.T) (*Farm, api.Machine) {
	farm := StartServer(t).CreateFarm("North Field")
	return farm, farm.AddMachine("Tractor 1")
}

func newCreation(id uuid.UUID) JSON {
	return JSON{"id": id, "name": "Combine", "kind": "combine", "colour": "#F0C35A"}
}

// editMachine sends changes with the server's current time, unless they have an updatedAt.
func editMachine(client *Client, machine api.Machine, changes JSON) Response {
	if changes["updatedAt"] == nil {
		changes["updatedAt"] = client.Server.Now()
	}
	return client.Patch("/machines/"+machine.ID.String(), changes)
}

func listMachines(farm *Farm) []api.Machine {
	return DecodeItems[api.Machine](farm.Owner.Get(farm.Path + "/machines"))
}

func TestMachinePermissions(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)
	friend, _ := farm.AddFriend("Rob Fischer")
	for role, test := range map[string]struct {
		client                                  *Client
		expectedReadStatus, expectedWriteStatus int
	}{
		"admin":                 {farm.Owner, http.StatusOK, http.StatusOK},
		"member":                {farm.AddMember("Tom Keller"), http.StatusOK, http.StatusForbidden},
		"friend":                {friend, http.StatusNotFound, http.StatusNotFound},
		"admin of another farm": {friend.Server.CreateFarm("South Field").Owner, http.StatusNotFound, http.StatusNotFound},
	} {
		t.Run(role, func(t *testing.T) {
			path := farm.Path + "/machines"
			assert.Equal(t, test.expectedReadStatus, test.client.Get(path).Status, "list")
			assert.Equal(t, test.expectedWriteStatus, test.client.Post(path, newCreation(uuid.New())).Status, "create")
			assert.Equal(t, test.expectedWriteStatus, editMachine(test.client, machine, JSON{"name": role}).Status, "edit")
		})
	}
}

func TestRepeatedCreationReturnsStoredMachine(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)

	repeated := DecodeBody[api.Machine](farm.Owner.Post(farm.Path+"/machines", newCreation(machine.ID)))

	assert.Equal(t, machine, repeated)
	assert.Len(t, listMachines(farm), 1)
}

func TestIDOfAnotherFarmsMachineIsRefused(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)
	otherFarm := farm.Owner.Server.CreateFarm("South Field")

	response := otherFarm.Owner.Post(otherFarm.Path+"/machines", newCreation(machine.ID))

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestInvalidFieldIsRefused(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	for field, value := range map[string]string{"name": "  ", "kind": "plough", "colour": "red"} {
		creation := newCreation(uuid.New())
		creation[field] = value

		farm.Owner.Post(farm.Path+"/machines", creation).RequireError(t, http.StatusBadRequest, "validation_failed")
	}
}

func TestEditChangesOnlyItsFields(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)

	editMachine(farm.Owner, machine, JSON{"colour": "#62CF8F"}).RequireSuccess()

	machine.Colour = "#62CF8F"
	assert.Equal(t, []api.Machine{machine}, listMachines(farm))
}

func TestEditTellsMembersToFetchMachines(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)
	socket := farm.AddMember("Tom Keller").ConnectSocket()
	socket.DrainEvents()

	editMachine(farm.Owner, machine, JSON{"name": "Big Blue"}).RequireSuccess()

	assert.Contains(t, socket.DrainChangedCollections(), api.CollectionMachines)
}

func TestRenameTellsFriendsToFetchTasks(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)
	friend, _ := farm.AddFriend("Rob Fischer")
	socket := friend.ConnectSocket()
	socket.DrainEvents()

	editMachine(farm.Owner, machine, JSON{"name": "Big Blue"}).RequireSuccess()

	assert.Equal(t, []api.Collection{api.CollectionTasks}, socket.DrainChangedCollections())
}

func TestOlderEditIsRefused(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)

	response := editMachine(farm.Owner, machine, JSON{"name": "Big Blue", "updatedAt": machine.UpdatedAt.Add(-time.Second)})

	response.RequireError(t, http.StatusConflict, "edit_conflict")
}

func TestEditReportsOverwrittenChange(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)
	farm.Owner.Server.AdvanceClock(time.Minute)
	editMachine(farm.Owner, machine, JSON{"name": "Big Blue"}).RequireSuccess()

	response := editMachine(farm.Owner, machine, JSON{"name": "Old Blue", "baseUpdatedAt": machine.UpdatedAt})

	assert.Equal(t, new(true), DecodeBody[api.Machine](response).OverwroteChange)
}

func TestEditThatChangesNothingOverwritesNothing(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)

	response := editMachine(farm.Owner, machine, JSON{"name": machine.Name, "baseUpdatedAt": machine.UpdatedAt.Add(-time.Hour)})

	assert.Equal(t, new(false), DecodeBody[api.Machine](response).OverwroteChange)
}

func TestMachineInSessionCannotBeArchived(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)
	farm.Owner.StartTrackSession(machine.ID).RequireSuccess()

	response := editMachine(farm.Owner, machine, JSON{"archived": true})

	response.RequireError(t, http.StatusConflict, "machine_in_use")
}

func TestArchivedMachineCannotBeStarted(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)

	editMachine(farm.Owner, machine, JSON{"archived": true}).RequireSuccess()

	farm.Owner.StartTrackSession(machine.ID).RequireError(t, http.StatusConflict, "machine_archived")
}

func TestRestoredMachineCanBeStarted(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)
	editMachine(farm.Owner, machine, JSON{"archived": true}).RequireSuccess()

	editMachine(farm.Owner, machine, JSON{"archived": false}).RequireSuccess()

	farm.Owner.StartTrackSession(machine.ID).RequireSuccess()
}

func TestExactlyOneOfConcurrentArchiveAndStartSucceeds(t *testing.T) {
	t.Parallel()
	farm, machine := createFarmWithMachine(t)

	statuses := RunConcurrently(2, func(index int) int {
		if index == 0 {
			return editMachine(farm.Owner, machine, JSON{"archived": true}).Status
		}
		return farm.Owner.StartTrackSession(machine.ID).Status
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}
