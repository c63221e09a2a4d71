package account_test

import (
	"testing"

	"github.com/google/uuid"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// startFarmWithMember starts a server with a farm that has one member besides its owner.
func startFarmWithMember(t *testing.T) (*Farm, *Client) {
	farm := StartServer(t).CreateFarm("North Field")
	return farm, farm.AddMember("Tom Keller")
}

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
	driver.SetSharing(true)
	driver.Post("/locations", driver.Server.NewFix(52)).RequireSuccess()
	session := DecodeBody[api.TrackSession](driver.StartTrackSession(farm.AddMachine("Tractor 1").ID))
	return "/track-sessions/" + session.ID.String()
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

// sendFarmMessage sends a message to the sender's only conversation, which is the farm's.
func sendFarmMessage(sender *Client) Acknowledgement {
	conversation := DecodeItems[api.Conversation](sender.Get("/conversations"))[0]
	message := JSON{"id": uuid.New(), "conversationId": conversation.ID, "kind": "text", "text": "Trailer is full"}
	return sender.ConnectSocket().EmitEvent("message:send", message)
}
