package task_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/server"
	. "headland/internal/servertest"
)

// team is the farm North Field with the admin Anna Berg and the members Tom Keller and Maria Silva.
type team struct {
	*Farm
	server           *Server
	anna, tom, maria *Client
}

func startTeam(t *testing.T, overrides ...func(*server.Options)) team {
	t.Helper()
	s := StartServer(t, overrides...)
	farm := s.CreateFarm("North Field")
	return team{
		Farm: farm, server: s, anna: farm.Owner, tom: farm.AddMember("Tom Keller"), maria: farm.AddMember("Maria Silva"),
	}
}

// postTask requests the task "Change tractor oil" for Tom. fields replace those defaults.
func (f team) postTask(creator *Client, fields JSON) Response {
	body := JSON{"id": uuid.New(), "title": "Change tractor oil", "assigneeId": f.tom.ID}
	maps.Copy(body, fields)
	return creator.Post(f.Path+"/tasks", body)
}

func (f team) createTask(creator *Client, fields JSON) api.Task {
	return DecodeBody[api.Task](f.postTask(creator, fields))
}

func createPlacemark(farm *Farm) uuid.UUID {
	placemark, _ := farm.AddPlacemark(farm.Owner)
	return placemark.ID
}

func getTaskPath(task api.Task) string {
	return "/tasks/" + task.ID.String()
}

func getTask(client *Client, task api.Task) api.Task {
	return DecodeBody[api.Task](client.Get(getTaskPath(task)))
}

// patchTask sends an edit that is made at the server's current time, unless fields has updatedAt.
func patchTask(client *Client, task api.Task, fields JSON) Response {
	body := JSON{"updatedAt": client.Server.Now()}
	maps.Copy(body, fields)
	return client.Patch(getTaskPath(task), body)
}

func postEvent(client *Client, task api.Task, body JSON) Response {
	return client.Post(getTaskPath(task)+"/events", body)
}

func postStatus(client *Client, task api.Task, status api.TaskStatus) Response {
	return postEvent(client, task, JSON{"id": uuid.New(), "kind": "statusChanged", "value": status})
}

func postComment(client *Client, task api.Task, text string) Response {
	return postEvent(client, task, JSON{"id": uuid.New(), "kind": "comment", "value": text})
}

func listEvents(client *Client, task api.Task) []api.TaskEvent {
	return DecodeItems[api.TaskEvent](client.Get(getTaskPath(task) + "/events"))
}

// listHistory returns each event as "kind:value".
func listHistory(client *Client, task api.Task) []string {
	var history []string
	for _, event := range listEvents(client, task) {
		history = append(history, string(event.Kind)+":"+event.Value)
	}
	return history
}

func getTitles(tasks []api.Task) []string {
	var titles []string
	for _, task := range tasks {
		titles = append(titles, task.Title)
	}
	return titles
}

func listTitles(client *Client, filter string) []string {
	return getTitles(DecodeItems[api.Task](client.Get("/tasks?filter=" + filter)))
}
