package task_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/dev"
	"headland/internal/api"
	"headland/internal/server"
	. "headland/internal/servertest"
)

func listNotificationBodies(client *Client) []string {
	var bodies []string
	for _, notification := range client.ListNotifications() {
		bodies = append(bodies, notification.Body)
	}
	return bodies
}

func TestAssigneeIsNotifiedWithTitleAndTaskID(t *testing.T) {
	t.Parallel()
	f := startTeam(t)

	task := f.createTask(f.anna, nil)

	notifications := f.tom.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "Change tractor oil", notifications[0].Title)
	assert.Equal(t, task.ID.String(), notifications[0].Data["taskId"])
}

func TestChangesOfAssigneeNotifyOnlyCreator(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.maria, nil)

	postComment(f.tom, task, "On my way").RequireSuccess()
	postStatus(f.tom, task, api.TaskStatusDone).RequireSuccess()

	expectedBodies := []string{"Tom Keller: On my way", "Tom Keller marked this task done"}
	assert.ElementsMatch(t, expectedBodies, listNotificationBodies(f.maria))
	assert.Equal(t, []string{"Maria Silva assigned this task to you"}, listNotificationBodies(f.tom))
	assert.Empty(t, listNotificationBodies(f.anna))
}

func TestReassignmentNotifiesBothAssignees(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)

	patchTask(f.anna, task, JSON{"assigneeId": f.maria.ID, "notes": "10W-40"}).RequireSuccess()

	assert.Equal(t, []string{"Anna Berg assigned this task to you"}, listNotificationBodies(f.maria))
	assert.Contains(t, listNotificationBodies(f.tom), "Anna Berg assigned this task to someone else")
}

func TestReplacedAssigneeIsNotifiedWithPreviousTitle(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	f.server.AdvanceClock(time.Minute)

	patchTask(f.anna, task, JSON{"assigneeId": f.maria.ID, "title": "Redo the oil change"}).RequireSuccess()

	assert.Equal(t, task.Title, f.tom.ListNotifications()[0].Title)
}

func TestRemovedMemberIsNotNotified(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.tom, nil)
	f.RemoveMember(f.tom)

	postComment(f.anna, task, "Who takes this?").RequireSuccess()
	patchTask(f.anna, task, JSON{"assigneeId": f.maria.ID}).RequireSuccess()

	assert.Empty(t, listNotificationBodies(f.tom))
}

func TestFailedPushDoesNotBlockChanges(t *testing.T) {
	t.Parallel()
	sender := &dev.FakePushSender{Err: errors.New("push sender is unavailable")}
	f := startTeam(t, func(options *server.Options) { options.PushSender = sender })
	task := f.createTask(f.anna, nil)
	require.Eventually(t, func() bool { return len(sender.GetCalls()) > 0 }, Timeout, PollInterval)

	postStatus(f.tom, task, api.TaskStatusDone).RequireSuccess()

	assert.Equal(t, []string{"created:", "statusChanged:done"}, listHistory(f.anna, task))
}
