package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func (f fixture) requireNoAccess(client *Client, conversationID uuid.UUID) {
	f.t.Helper()
	require.NotContains(f.t, string(client.Get("/conversations").Body), `"id":"`+conversationID.String())
	client.Get(getMessagesPath(conversationID)).RequireError(f.t, http.StatusNotFound, "not_found")
	socket := client.ConnectSocket()
	for name, payload := range map[string]JSON{
		"join":         {"conversationIds": []uuid.UUID{conversationID}},
		"message:send": newTextMessage(conversationID, "Hello"),
		"read":         {"conversationId": conversationID, "seq": 1},
	} {
		require.Equal(f.t, "not_found", socket.EmitEvent(name, payload).Code, "event: %s", name)
	}
}

func TestStrangerCannotOpenDirectConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stranger := f.CreateFarm("South Field").Owner

	stranger.Post("/conversations", JSON{"userId": f.anna.ID}).RequireError(t, http.StatusNotFound, "not_found")
}

func TestPendingFriendCannotOpenDirectConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob := f.CreateUser("Rob Fischer")
	f.anna.Post(f.farm.Path+"/friendships", JSON{"friendCode": rob.FriendCode}).RequireSuccess()

	rob.Post("/conversations", JSON{"userId": f.anna.ID}).RequireError(t, http.StatusNotFound, "not_found")
}

func TestTwoFriendsCannotOpenDirectConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")
	dana, _ := f.farm.AddFriend("Dana Cole")

	rob.Post("/conversations", JSON{"userId": dana.ID}).RequireError(t, http.StatusNotFound, "not_found")
}

func TestFriendHasNoAccessToFarmChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")

	f.requireNoAccess(rob, f.farmChatID)
}

func TestAdminHasNoAccessToDirectConversationOfOthers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.requireNoAccess(f.anna, openDirectChat(f.tom, f.farm.AddMember("Maria Silva")))
}

func TestJoinWithOneRefusedConversationJoinsNone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.tom.ConnectSocket()

	acknowledgement := socket.EmitEvent("join", JSON{"conversationIds": []uuid.UUID{f.farmChatID, uuid.New()}})
	sendText(f.anna, f.farmChatID, "Hello")

	assert.Equal(t, "not_found", acknowledgement.Code)
	assert.Empty(t, DrainPayloads[api.Message](socket, "message:new"))
}

func TestRemovedMemberLeavesAllChatsOfTheFarm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	directChatID := openDirectChat(f.anna, f.tom)

	f.farm.RemoveMember(f.tom)

	f.requireNoAccess(f.tom, f.farmChatID)
	f.requireNoAccess(f.tom, directChatID)
}

func TestRemovedMembersOpenSocketReceivesNoMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.joinConversation(f.tom, f.farmChatID)
	f.farm.RemoveMember(f.tom)

	sendText(f.anna, f.farmChatID, "Hello")

	assert.Empty(t, DrainPayloads[api.Message](socket, "message:new"))
}

func TestConversationWithRemovedMemberIsClosedAndOmitsTheName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	directChatID := openDirectChat(f.anna, f.tom)

	f.farm.RemoveMember(f.tom)

	assert.True(t, f.getConversation(f.anna, directChatID).IsClosed)
	assert.NotContains(t, string(f.anna.Get("/conversations").Body), "Tom Keller")
}

func TestMessagesOfDeletedAccountRemain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := sendText(f.tom, f.farmChatID, "Gate is open")

	f.tom.Delete("/me").RequireSuccess()

	assert.Equal(t, []api.Message{message}, DecodeItems[api.Message](f.anna.Get(getMessagesPath(f.farmChatID))))
}

func TestRemovedFriendsConversationStaysReadable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, friendshipID := f.farm.AddFriend("Rob Fischer")
	message := sendText(rob, openDirectChat(rob, f.anna), "Belts on Thursday")

	f.farm.EndFriendship(friendshipID)

	for _, client := range []*Client{rob, f.anna} {
		assert.True(t, f.getConversation(client, message.ConversationID).IsClosed)
		assert.Equal(t, []api.Message{message}, DecodeItems[api.Message](client.Get(getMessagesPath(message.ConversationID))))
	}
}

func TestRemovingFriendClosesConversationOnOpenSockets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, friendshipID := f.farm.AddFriend("Rob Fischer")
	conversationID := openDirectChat(rob, f.anna)
	sockets := []*Socket{f.joinConversation(rob, conversationID), f.joinConversation(f.anna, conversationID)}

	f.farm.EndFriendship(friendshipID)

	for _, socket := range sockets {
		assert.Equal(t, "forbidden", socket.EmitEvent("message:send", newTextMessage(conversationID, "Hello")).Code)
	}
}

func TestFriendWhoBecameMemberLosesConversationOnRemoval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")
	conversationID := openDirectChat(rob, f.anna)
	rob.Post("/farms/join", JSON{"inviteCode": f.farm.InviteCode}).RequireSuccess()
	sendText(f.anna, conversationID, "Welcome to the team")

	f.farm.RemoveMember(rob)

	f.requireNoAccess(rob, conversationID)
}
