package task_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestHistoryCommentsAndPhotosFormOneTimeline(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	photoID := uuid.New()

	postComment(f.tom, task, " On my way ").RequireSuccess()
	f.tom.UploadPhoto(photoID, "task", task.ID).RequireSuccess()
	postStatus(f.tom, task, api.TaskStatusDone).RequireSuccess()

	expectedHistory := []string{"created:", "comment:On my way", "photo:" + photoID.String(), "statusChanged:done"}
	assert.Equal(t, expectedHistory, listHistory(f.anna, task))
	assert.Equal(t, 1, getTask(f.anna, task).CommentCount)
}

func TestRepeatedStatusChangeHasNoSecondEffect(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	markDone := JSON{"id": uuid.New(), "kind": "statusChanged", "value": "done"}
	postEvent(f.tom, task, markDone).RequireSuccess()
	postStatus(f.anna, task, api.TaskStatusOpen).RequireSuccess()

	postEvent(f.tom, task, markDone).RequireSuccess()

	assert.Equal(t, []string{"created:", "statusChanged:done", "statusChanged:open"}, listHistory(f.anna, task))
}

func TestIDOfAnotherUsersEventIsRefused(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	comment := DecodeBody[api.TaskEvent](postComment(f.anna, task, "Today, please"))

	response := postEvent(f.tom, task, JSON{"id": comment.ID, "kind": "statusChanged", "value": "done"})

	response.RequireError(t, http.StatusNotFound, "not_found")
	assert.Equal(t, api.TaskStatusOpen, getTask(f.anna, task).Status)
}

func TestUnknownStatusIsRefused(t *testing.T) {
	t.Parallel()
	f := startTeam(t)

	postStatus(f.anna, f.createTask(f.anna, nil), "paused").RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestCommentAndPhotoKeepUpdatedAt(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	f.server.AdvanceClock(time.Minute)

	postComment(f.tom, task, "On my way").RequireSuccess()
	f.tom.UploadPhoto(uuid.New(), "task", task.ID).RequireSuccess()

	assert.Equal(t, task.UpdatedAt, getTask(f.anna, task).UpdatedAt)
}

func TestLateStatusChangeDoesNotDecreaseUpdatedAt(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)

	postEvent(f.tom, task, JSON{
		"id": uuid.New(), "kind": "statusChanged", "value": "done", "at": task.UpdatedAt.Add(-time.Hour),
	}).RequireSuccess()

	assert.Equal(t, task.UpdatedAt, getTask(f.anna, task).UpdatedAt)
}

func TestParallelDoneAndCancelHaveOneWinner(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	actors := []*Client{f.tom, f.anna}
	statuses := []api.TaskStatus{api.TaskStatusDone, api.TaskStatusCancelled}

	for range 10 {
		task := f.createTask(f.anna, nil)

		httpStatuses := RunConcurrently(2, func(index int) int {
			return postStatus(actors[index], task, statuses[index]).Status
		})

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, httpStatuses)
		expectedHistory := []string{"created:", "statusChanged:" + string(getTask(f.anna, task).Status)}
		assert.Equal(t, expectedHistory, listHistory(f.anna, task))
	}
}

func TestLongTimelineContinuesOnNextPage(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	task := f.createTask(f.anna, nil)
	_, err := f.server.Pool.Exec(t.Context(), `
		INSERT INTO task_events (id, task_id, seq, actor_id, kind, value, at)
		SELECT gen_random_uuid(), $1, seq, $2, 'comment', 'Any news?', now() FROM generate_series(2, 201) AS seq`,
		task.ID, f.anna.ID)
	require.NoError(t, err)
	firstPage := DecodeBody[api.TaskEventList](f.anna.Get(getTaskPath(task) + "/events"))

	secondPage := DecodeBody[api.TaskEventList](f.anna.Get(getTaskPath(task) + "/events?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, 201, secondPage.Items[0].Seq)
}
