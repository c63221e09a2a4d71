package task_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestEditKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, JSON{"notes": "10W-40", "dueAt": f.server.Now(), "machineId": f.AddMachine("Tractor 2").ID})

	patchTask(f.anna, task, JSON{"title": "Change filter"}).RequireSuccess()

	expected := task
	expected.Title, expected.Version = "Change filter", 2
	assert.Equal(t, expected, getTask(f.anna, task))
}

func TestNullClearsOptionalFields(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna,
		JSON{"dueAt": f.server.Now(), "machineId": f.AddMachine("Tractor 2").ID, "placemarkId": createPlacemark(f.Farm)})

	edited := DecodeBody[api.Task](patchTask(f.anna, task, JSON{"dueAt": nil, "machineId": nil, "placemarkId": nil}))

	assert.Nil(t, edited.DueAt)
	assert.Nil(t, edited.MachineID)
	assert.Nil(t, edited.PlacemarkID)
}

func TestHistoryRecordsEditedFieldsAndReassignment(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)

	patchTask(f.anna, task, JSON{"notes": "10W-40", "dueAt": f.server.Now(), "assigneeId": f.maria.ID}).RequireSuccess()

	expectedHistory := []string{"created:", "edited:notes,dueAt", "reassigned:" + f.maria.ID.String()}
	assert.Equal(t, expectedHistory, listHistory(f.anna, task))
	assert.Equal(t, "Maria Silva", listEvents(f.anna, task)[2].Assignee.DisplayName)
}

func TestEditThatChangesNothingWritesNothing(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, JSON{"dueAt": "2027-08-10T14:00:00.123456789Z"})
	f.server.AdvanceClock(time.Minute)

	patchTask(f.anna, task, JSON{"title": task.Title, "dueAt": "2027-08-10T16:00:00.123456789+02:00"}).RequireSuccess()

	assert.Equal(t, task, getTask(f.anna, task))
}

func TestEditOlderThanStoredTaskConflicts(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)

	response := patchTask(f.anna, task, JSON{"title": "Older", "updatedAt": task.UpdatedAt.Add(-time.Second)})

	response.RequireError(t, http.StatusConflict, "edit_conflict")
	assert.Equal(t, task, getTask(f.anna, task))
}

func TestReplyTellsWhetherEditOverwroteChange(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.maria, nil)
	f.server.AdvanceClock(time.Minute)

	first := DecodeBody[api.Task](patchTask(f.anna, task, JSON{"title": "First", "baseUpdatedAt": task.UpdatedAt}))
	second := DecodeBody[api.Task](patchTask(f.maria, task, JSON{"title": "Second", "baseUpdatedAt": task.UpdatedAt}))

	assert.False(t, *first.OverwroteChange)
	assert.True(t, *second.OverwroteChange)
}

func TestEditTimeInFutureIsCapped(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	edit := JSON{"title": "Edited", "updatedAt": f.server.Now().Add(time.Hour)}

	edited := DecodeBody[api.Task](patchTask(f.anna, f.createTask(f.anna, nil), edit))

	assert.Equal(t, f.server.Now(), edited.UpdatedAt)
}

func TestQueuedEditDoesNotLoseToEarlierCommandsOfSameUser(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	offlineSince := f.server.Now().Add(-time.Hour)
	task := f.createTask(f.anna, JSON{"updatedAt": offlineSince})
	postEvent(f.anna, task, JSON{
		"id": uuid.New(), "kind": "statusChanged", "value": "inProgress", "at": offlineSince.Add(time.Minute),
	}).RequireSuccess()

	patchTask(f.anna, task, JSON{"title": "Edited", "updatedAt": offlineSince.Add(2 * time.Minute)}).RequireSuccess()
}

func TestLatestOfParallelEditsWins(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.maria, nil)
	f.server.AdvanceClock(time.Hour)
	editors := []*Client{f.anna, f.maria}

	RunConcurrently(8, func(index int) Response {
		editTime := task.UpdatedAt.Add(time.Duration(index) * time.Minute)
		return patchTask(editors[index%2], task, JSON{"title": strconv.Itoa(index), "updatedAt": editTime})
	})

	assert.Equal(t, "7", getTask(f.anna, task).Title)
}

func TestReassignmentRevokesAccessOfPreviousAssignee(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	socket := f.tom.ConnectSocket()

	patchTask(f.anna, task, JSON{"assigneeId": f.maria.ID}).RequireSuccess()

	assert.Contains(t, socket.DrainChangedCollections(), api.CollectionTasks)
	f.tom.Get(getTaskPath(task)).RequireError(t, http.StatusNotFound, "not_found")
}
