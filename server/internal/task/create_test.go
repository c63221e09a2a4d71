package task_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestNewTaskIsOpenWithCreatedEvent(t *testing.T) {
	t.Parallel()
	f := startTeam(t)

	task := f.createTask(f.maria, nil)

	assert.Equal(t, api.TaskStatusOpen, task.Status)
	assert.Equal(t, []string{"created:"}, listHistory(f.maria, task))
}

func TestParallelRepeatsOfCreateHaveOneEffect(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	id := uuid.New()

	tasks := RunConcurrently(6, func(int) api.Task { return f.createTask(f.anna, JSON{"id": id}) })

	assert.Len(t, listEvents(f.anna, tasks[0]), 1)
	assert.Len(t, f.tom.ListNotifications(), 1)
}

func TestRepeatedCreateSucceedsAfterAssigneeHasLeft(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	f.RemoveMember(f.tom)

	assert.Equal(t, task.ID, f.createTask(f.anna, JSON{"id": task.ID}).ID)
}

func TestIDOfAnotherUsersTaskIsRefused(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)

	f.postTask(f.maria, JSON{"id": task.ID}).RequireError(t, http.StatusNotFound, "not_found")
}

func TestFriendCannotCreateTask(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	rob, _ := f.AddFriend("Rob Fischer")

	f.postTask(rob, nil).RequireError(t, http.StatusNotFound, "not_found")
}

func TestInvalidFieldIsNamedInError(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	otherFarm := f.server.CreateFarm("South Field")
	task := f.createTask(f.anna, nil)

	for fieldName, values := range map[string][]any{
		"title":       {"  ", strings.Repeat("x", 121)},
		"notes":       {strings.Repeat("🌾", 2001)},
		"dueAt":       {"tomorrow"},
		"assigneeId":  {otherFarm.Owner.ID, uuid.New()},
		"placemarkId": {createPlacemark(otherFarm), uuid.New()},
		"machineId":   {otherFarm.AddMachine("Tractor 2").ID, uuid.New()},
	} {
		for _, value := range values {
			fields := JSON{fieldName: value}
			for _, response := range []Response{f.postTask(f.anna, fields), patchTask(f.anna, task, fields)} {
				assert.Contains(t, response.RequireError(t, http.StatusBadRequest, "validation_failed").Message, fieldName)
			}
		}
	}
}

func TestCreationTimeInFutureIsCapped(t *testing.T) {
	t.Parallel()
	f := startTeam(t)

	task := f.createTask(f.anna, JSON{"updatedAt": f.server.Now().Add(time.Hour)})

	assert.Equal(t, f.server.Now(), task.UpdatedAt)
}

func TestTaskWith2000EmojiArrivesOnSocket(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	socket := f.tom.ConnectSocket()
	notes := strings.Repeat("🌾", 2000)

	f.createTask(f.anna, JSON{"notes": notes})

	assert.Equal(t, notes, WaitForEvent[api.Task](socket, "task:changed").Notes)
}

func TestFriendReceivesFarmAndMachineNames(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	rob, _ := f.AddFriend("Rob Fischer")

	task := getTask(rob, f.createTask(f.anna, JSON{"assigneeId": rob.ID, "machineId": f.AddMachine("Tractor 2").ID}))

	assert.Equal(t, "North Field", task.FarmName)
	assert.Equal(t, new("Tractor 2"), task.MachineName)
}

func TestTaskOpensAfterItsPlacemarkIsDeleted(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	placemarkID := createPlacemark(f.Farm)
	task := f.createTask(f.anna, JSON{"placemarkId": placemarkID})

	f.anna.Delete("/placemarks/" + placemarkID.String()).RequireSuccess()

	assert.Equal(t, task, getTask(f.tom, task))
}

func TestCreateAndEditAcceptDeletedPlacemark(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	placemarkID := createPlacemark(f.Farm)
	f.anna.Delete("/placemarks/" + placemarkID.String()).RequireSuccess()
	link := JSON{"placemarkId": placemarkID}

	f.postTask(f.anna, link).RequireSuccess()
	patchTask(f.anna, f.createTask(f.anna, nil), link).RequireSuccess()
}
