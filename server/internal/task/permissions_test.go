package task_test

import (
	"encoding/json"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// permissionRow is an entry of task_permissions.json, which the app's tests also read.
type permissionRow struct {
	Role   string
	Status api.TaskStatus
	// ActionsByOutcome has the key "allowed" and one key per error code.
	ActionsByOutcome map[string][]string
}

type action func(client *Client, task api.Task) Response

var actions = map[string]action{
	"read":     func(c *Client, task api.Task) Response { return c.Get(getTaskPath(task) + "/events") },
	"comment":  func(c *Client, task api.Task) Response { return postComment(c, task, "On my way") },
	"addPhoto": func(c *Client, task api.Task) Response { return c.UploadPhoto(uuid.New(), "task", task.ID) },
	"edit":     func(c *Client, task api.Task) Response { return patchTask(c, task, JSON{"title": "Edited"}) },
	"start":    func(c *Client, task api.Task) Response { return postStatus(c, task, api.TaskStatusInProgress) },
	"markDone": func(c *Client, task api.Task) Response { return postStatus(c, task, api.TaskStatusDone) },
	"cancel":   func(c *Client, task api.Task) Response { return postStatus(c, task, api.TaskStatusCancelled) },
	"reopen":   func(c *Client, task api.Task) Response { return postStatus(c, task, api.TaskStatusOpen) },
}

var httpStatusesByCode = map[string]int{
	"forbidden": http.StatusForbidden, "not_found": http.StatusNotFound, "invalid_transition": http.StatusConflict,
}

func readPermissionRows(t *testing.T) map[string][]permissionRow {
	t.Helper()
	data, err := os.ReadFile("../../../testdata/task_permissions.json")
	require.NoError(t, err)
	var rows []permissionRow
	require.NoError(t, json.Unmarshal(data, &rows))
	rowsByRole := map[string][]permissionRow{}
	for _, row := range rows {
		rowsByRole[row.Role] = append(rowsByRole[row.Role], row)
	}
	return rowsByRole
}

// setUpRow returns a user in row.Role and taskCount tasks in row.Status, which Maria has created.
func setUpRow(f team, row permissionRow, taskCount int) (*Client, []api.Task) {
	user, assignee := createRoleUser(f, row.Role)
	tasks := make([]api.Task, taskCount)
	for index := range tasks {
		tasks[index] = f.createTask(f.maria, JSON{"assigneeId": assignee.ID})
		if row.Status != api.TaskStatusOpen {
			tasks[index] = *DecodeBody[api.TaskEvent](postStatus(f.maria, tasks[index], row.Status)).Task
		}
	}
	if row.Role == "formerAssignee" {
		f.RemoveMember(user)
	}
	return user, tasks
}

func createRoleUser(f team, role string) (user, assignee *Client) {
	switch role {
	case "friendAssignee":
		friend, _ := f.AddFriend("Rob Fischer")
		return friend, friend
	case "otherFriend":
		friend, _ := f.AddFriend("Dana Cole")
		return friend, f.tom
	case "formerAssignee":
		member := f.AddMember("Paul Hayes")
		return member, member
	case "otherMember":
		return f.AddMember("Lena Novak"), f.tom
	case "outsider":
		return f.server.CreateFarm("South Field").Owner, f.tom
	default:
		return map[string]*Client{"admin": f.anna, "creator": f.maria, "assignee": f.tom}[role], f.tom
	}
}

// runForEachRow runs the rows of one role in sequence on one server.
func runForEachRow(t *testing.T, testRow func(t *testing.T, f team, row permissionRow)) {
	for role, rows := range readPermissionRows(t) {
		t.Run(role, func(t *testing.T) {
			t.Parallel()
			f := startTeam(t)
			for _, row := range rows {
				testRow(t, f, row)
			}
		})
	}
}

func TestEveryRoleStatusAndActionMatchesPermissionTable(t *testing.T) {
	t.Parallel()
	runForEachRow(t, func(t *testing.T, f team, row permissionRow) {
		user, unusedTasks := setUpRow(f, row, len(actions))
		for outcome, actionNames := range row.ActionsByOutcome {
			for _, actionName := range actionNames {
				task := unusedTasks[0]
				unusedTasks = unusedTasks[1:]
				t.Logf("status %s, action %s: expected %s", row.Status, actionName, outcome)

				response := actions[actionName](user, task)

				if outcome == "allowed" {
					response.RequireSuccess()
					continue
				}
				response.RequireError(t, httpStatusesByCode[outcome], outcome)
				require.Equal(t, task.Version, getTask(f.anna, task).Version)
			}
		}
		assert.Empty(t, unusedTasks, "the row for status %s must list every action", row.Status)
	})
}

func TestTaskReachesExactlyTheRolesThatMayReadIt(t *testing.T) {
	t.Parallel()
	runForEachRow(t, func(t *testing.T, f team, row permissionRow) {
		user, tasks := setUpRow(f, row, 1)
		socket := user.ConnectSocket()
		isSameTask := func(task api.Task) bool { return task.ID == tasks[0].ID }

		postComment(f.maria, tasks[0], "Any news?").RequireSuccess()

		listedTasks := append(
			DecodeItems[api.Task](user.Get("/tasks?filter=all")), DecodeItems[api.Task](user.Get("/tasks?filter=done"))...)
		mayRead := slices.Contains(row.ActionsByOutcome["allowed"], "read")
		assert.Equal(t,
			map[string]bool{"get": mayRead, "list": mayRead, "socket": mayRead},
			map[string]bool{
				"get":    user.Get(getTaskPath(tasks[0])).Status == http.StatusOK,
				"list":   slices.ContainsFunc(listedTasks, isSameTask),
				"socket": slices.ContainsFunc(DrainPayloads[api.Task](socket, "task:changed"), isSameTask),
			},
			"status %s", row.Status)
	})
}
