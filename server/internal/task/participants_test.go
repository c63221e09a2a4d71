package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	. "headland/internal/servertest"
)

func TestRemovedMemberIsNotNamedInTaskOrHistory(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	postComment(f.tom, task, "On my way").RequireSuccess()

	f.RemoveMember(f.tom)

	assert.Nil(t, getTask(f.anna, task).Assignee)
	assert.Nil(t, listEvents(f.anna, task)[1].Actor)
}

func TestTaskOfRemovedMemberStaysEditable(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	f.RemoveMember(f.tom)

	patchTask(f.anna, task, JSON{"title": "Edited", "assigneeId": f.tom.ID}).RequireSuccess()
}

func TestRemovedCreatorLosesTask(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.maria, nil)

	f.RemoveMember(f.maria)

	assert.Empty(t, listTitles(f.maria, "assignedByMe"))
	f.maria.Get(getTaskPath(task)).RequireError(t, http.StatusNotFound, "not_found")
}

func TestRemovedFriendLosesTask(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	rob, friendshipID := f.AddFriend("Rob Fischer")
	task := f.createTask(f.anna, JSON{"assigneeId": rob.ID})

	f.EndFriendship(friendshipID)

	assert.Empty(t, listTitles(rob, "mine"))
	rob.Get(getTaskPath(task)).RequireError(t, http.StatusNotFound, "not_found")
}

func TestTasksOfDeletedAccountPassToOwner(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.maria, nil)

	f.maria.Delete("/me").RequireSuccess()

	assert.Equal(t, f.anna.ID, getTask(f.tom, task).CreatorID)
}
