package chat_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// fixture is the farm North Field with the admin Anna and the member Tom.
type fixture struct {
	*Server
	t          *testing.T
	farm       *Farm
	anna, tom  *Client
	farmChatID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	server := StartServer(t)
	farm := server.CreateFarm("North Field")
	return fixture{Server: server, t: t, farm: farm, anna: farm.Owner, tom: farm.AddMember("Tom Keller"), farmChatID: farm.ID}
}

func (f fixture) joinConversation(client *Client, conversationID uuid.UUID) *Socket {
	f.t.Helper()
	socket := client.ConnectSocket()
	require.True(f.t, socket.EmitEvent("join", JSON{"conversationIds": []uuid.UUID{conversationID}}).OK)
	return socket
}

func (f fixture) getConversation(client *Client, id uuid.UUID) api.Conversation {
	f.t.Helper()
	for _, conversation := range listConversations(client) {
		if conversation.ID == id {
			return conversation
		}
	}
	require.FailNow(f.t, "conversation is not listed", "id: %s", id)
	return api.Conversation{}
}

func (f fixture) markRead(client *Client, seq int) {
	f.t.Helper()
	require.True(f.t, client.ConnectSocket().EmitEvent("read", JSON{"conversationId": f.farmChatID, "seq": seq}).OK)
}

func listConversations(client *Client) []api.Conversation {
	return DecodeItems[api.Conversation](client.Get("/conversations"))
}

func openDirectChat(client, peer *Client) uuid.UUID {
	return DecodeBody[api.Conversation](client.Post("/conversations", JSON{"userId": peer.ID})).ID
}

func newTextMessage(conversationID uuid.UUID, text string) JSON {
	return JSON{"id": uuid.New(), "conversationId": conversationID, "kind": "text", "text": text}
}

func sendText(client *Client, conversationID uuid.UUID, text string) api.Message {
	return DecodeBody[api.Message](client.Post("/messages", newTextMessage(conversationID, text)))
}

func sendTexts(client *Client, conversationID uuid.UUID, messageCount int) {
	for range messageCount {
		sendText(client, conversationID, "Trailer is full")
	}
}

func getMessagesPath(conversationID uuid.UUID) string {
	return "/conversations/" + conversationID.String() + "/messages"
}

func getSeqs(messages []api.Message) []int {
	seqs := []int{}
	for _, message := range messages {
		seqs = append(seqs, message.Seq)
	}
	return seqs
}
