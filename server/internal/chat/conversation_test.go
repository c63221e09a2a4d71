package chat_test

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

func TestNewFarmHasFarmChatWithItsMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	conversations := listConversations(f.tom)

	require.Len(t, conversations, 1)
	assert.Equal(t, api.ConversationKindFarmGroup, conversations[0].Kind)
	assert.ElementsMatch(t, []uuid.UUID{f.anna.ID, f.tom.ID}, conversations[0].ParticipantIds)
}

func TestUserWithoutFarmHasEmptyList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.JSONEq(t, `{"items": []}`, string(f.CreateUser("Rob Fischer").Get("/conversations").Body))
}

func TestListHasFarmChatFirstThenLatestMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tomChatID, mariaChatID := openDirectChat(f.anna, f.tom), openDirectChat(f.anna, f.farm.AddMember("Maria Silva"))
	sendText(f.anna, tomChatID, "Earlier")
	f.AdvanceClock(time.Minute)
	latestMessage := sendText(f.anna, mariaChatID, "Later")

	conversations := listConversations(f.anna)

	require.Len(t, conversations, 3)
	assert.Equal(t, f.farmChatID, conversations[0].ID)
	assert.Equal(t, &latestMessage, conversations[1].LastMessage)
}

func TestUnchangedListIsNotModified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendText(f.anna, openDirectChat(f.anna, f.tom), "Hello")
	etag := f.tom.Get("/conversations").Header.Get("ETag")

	response := f.tom.SendRequest(http.MethodGet, "/conversations", http.Header{"If-None-Match": {etag}}, nil)

	assert.Equal(t, http.StatusNotModified, response.Status)
}

func TestConcurrentRequestsOpenOneDirectConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	users := []*Client{f.anna, f.tom}

	ids := RunConcurrently(8, func(index int) uuid.UUID { return openDirectChat(users[index%2], users[1-index%2]) })

	assert.Subset(t, ids[:1], ids)
}

func TestNewDirectConversationIsAnnouncedToThePeer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.tom.ConnectSocket()

	openDirectChat(f.anna, f.tom)

	assert.Contains(t, socket.DrainChangedCollections(), api.CollectionConversations)
}

func TestDirectConversationWithOneselfIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.anna.Post("/conversations", JSON{"userId": f.anna.ID}).RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestFriendsConversationCarriesTheFarmsName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")
	rob.Post("/farms", JSON{"name": "Fischer Farm"}).RequireSuccess()

	conversation := f.getConversation(rob, openDirectChat(rob, f.tom))

	assert.Equal(t, "North Field", conversation.FarmName)
}

func listContactNames(client *Client) []string {
	var names []string
	for _, contact := range DecodeItems[api.ChatContact](client.Get("/chat-contacts")) {
		names = append(names, contact.Person.DisplayName)
	}
	return names
}

func TestContactsOfMemberAreOtherMembersAndFriends(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.farm.AddFriend("Rob Fischer")

	assert.ElementsMatch(t, []string{"Anna Berg", "Rob Fischer"}, listContactNames(f.tom))
}

func TestContactsOfFriendAreOnlyMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")
	f.farm.AddFriend("Dana Cole")

	assert.ElementsMatch(t, []string{"Anna Berg", "Tom Keller"}, listContactNames(rob))
}
