package task_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestFiltersSelectByAssigneeCreatorAndStatus(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	f.createTask(f.anna, JSON{"title": "By Anna"})
	f.createTask(f.maria, JSON{"title": "For Anna", "assigneeId": f.anna.ID})
	f.createTask(f.maria, JSON{"title": "Between members"})
	finishedTask := f.createTask(f.anna, JSON{"title": "Finished", "assigneeId": f.anna.ID})
	postStatus(f.anna, finishedTask, api.TaskStatusDone).RequireSuccess()

	assert.Equal(t, []string{"For Anna"}, listTitles(f.anna, "mine"))
	assert.Equal(t, []string{"By Anna"}, listTitles(f.anna, "assignedByMe"))
	assert.ElementsMatch(t, []string{"By Anna", "For Anna", "Between members"}, listTitles(f.anna, "all"))
	assert.Equal(t, []string{"Finished"}, listTitles(f.anna, "done"))
}

func TestDoneListsMostRecentlyFinishedFirst(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	cancelledTask := f.createTask(f.anna, JSON{"title": "Cancelled"})
	f.server.AdvanceClock(time.Minute)
	postStatus(f.tom, f.createTask(f.anna, JSON{"title": "Done"}), api.TaskStatusDone).RequireSuccess()
	f.server.AdvanceClock(time.Minute)

	postStatus(f.anna, cancelledTask, api.TaskStatusCancelled).RequireSuccess()

	assert.Equal(t, []string{"Cancelled", "Done"}, listTitles(f.tom, "done"))
}

func TestPagesHoldEachTaskOnceDespiteEqualTimes(t *testing.T) {
	t.Parallel()
	f := startTeam(t)
	expectedTitles := []string{"A", "B", "C", "D", "E"}
	for _, title := range expectedTitles {
		f.createTask(f.anna, JSON{"title": title, "assigneeId": f.anna.ID})
	}

	var titles []string
	for cursor := new(""); cursor != nil; {
		page := DecodeBody[api.TaskList](f.anna.Get("/tasks?limit=2&cursor=" + *cursor))
		titles, cursor = append(titles, getTitles(page.Items)...), page.NextCursor
	}

	assert.ElementsMatch(t, expectedTitles, titles)
}

func TestMalformedListParametersAreRefused(t *testing.T) {
	t.Parallel()
	client := StartServer(t).CreateUser("Rob Fischer")

	for _, query := range []string{"filter=everything", "limit=0", "limit=501", "cursor=abc"} {
		client.Get("/tasks?"+query).RequireError(t, http.StatusBadRequest, "validation_failed")
	}
}
