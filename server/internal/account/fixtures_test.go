package account_test

import (
	"github.com/google/uuid"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func getMemberPath(farm *Farm, member *Client) string {
	return farm.Path + "/members/" + member.ID.String()
}

func getMe(client *Client) api.Me {
	return DecodeBody[api.Me](client.Get("/me"))
}

func addAdmin(farm *Farm, displayName string) *Client {
	admin := farm.AddMember(displayName)
	farm.Owner.Patch(getMemberPath(farm, admin), JSON{"role": "admin"}).RequireSuccess()
	return admin
}

// startDriving turns the driver's sharing on, stores a fix and starts a session. It returns the session's path.
func startDriving(farm *Farm, driver *Client) string {
	machine := JSON{"id": uuid.New(), "name": "Tractor " + uuid.NewString()[:8], "kind": "tractor", "colour": "#F0C35A"}
	farm.Owner.Post(farm.Path+"/machines", machine).RequireSuccess()
	driver.SetSharing(true)
	driver.Post("/locations", driver.Server.NewFix(52)).RequireSuccess()
	id := uuid.NewString()
	driver.Post("/track-sessions", JSON{"id": id, "machineId": machine["id"], "startedAt": driver.Server.Now()}).RequireSuccess()
	return "/track-sessions/" + id
}

func getSessionState(client *Client, sessionPath string) api.TrackSessionState {
	return DecodeBody[api.TrackSession](client.Get(sessionPath)).State
}

func postTask(farm *Farm, creator, assignee *Client) Response {
	return creator.Post(farm.Path+"/tasks", JSON{"id": uuid.New(), "title": "Change tractor oil", "assigneeId": assignee.ID})
}

// createTask returns the path of a new task.
func createTask(farm *Farm, creator, assignee *Client) string {
	return "/tasks/" + DecodeBody[api.Task](postTask(farm, creator, assignee)).ID.String()
}

// createPlacemark returns the path of a new placemark.
func createPlacemark(farm *Farm, creator *Client) string {
	id := uuid.NewString()
	placemark := JSON{"id": id, "type": "hazard", "name": "Power line", "lat": 52, "lng": 10, "visibility": "farm"}
	creator.Post(farm.Path+"/placemarks", placemark).RequireSuccess()
	return "/placemarks/" + id
}

// sendFarmMessage sends a message to the sender's only conversation, which is the farm's.
func sendFarmMessage(sender *Client) Acknowledgement {
	conversation := DecodeItems[api.Conversation](sender.Get("/conversations"))[0]
	message := JSON{"id": uuid.New(), "conversationId": conversation.ID, "kind": "text", "text": "Trailer is full"}
	return sender.ConnectSocket().EmitEvent("message:send", message)
}
