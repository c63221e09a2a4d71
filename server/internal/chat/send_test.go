package chat_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestAcknowledgementAndEventHoldTheStoredMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.joinConversation(f.tom, f.farmChatID)

	acknowledgement := f.anna.ConnectSocket().EmitEvent("message:send", newTextMessage(f.farmChatID, " Gate is open "))

	var message api.Message
	require.NoError(t, json.Unmarshal(acknowledgement.Result, &message))
	assert.Equal(t, "Gate is open", message.Text)
	assert.Equal(t, message, WaitForEvent[api.Message](socket, "message:new"))
	assert.Equal(t, []api.Message{message}, DecodeItems[api.Message](f.tom.Get(getMessagesPath(f.farmChatID))))
}

func TestRepeatedSendHasNoSecondEffect(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.joinConversation(f.tom, f.farmChatID)
	creation := newTextMessage(f.farmChatID, "Hello")

	messages := RunConcurrently(4, func(int) api.Message { return DecodeBody[api.Message](f.anna.Post("/messages", creation)) })

	assert.Equal(t, []int{1, 1, 1, 1}, getSeqs(messages))
	assert.Len(t, DrainPayloads[api.Message](socket, "message:new"), 1)
	assert.Len(t, f.tom.ListNotifications(), 1)
}

func TestRepeatedSendSucceedsAfterConversationClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, friendshipID := f.farm.AddFriend("Rob Fischer")
	creation := newTextMessage(openDirectChat(rob, f.anna), "Hello")
	message := DecodeBody[api.Message](rob.Post("/messages", creation))

	f.farm.EndFriendship(friendshipID)

	assert.Equal(t, message, DecodeBody[api.Message](rob.Post("/messages", creation)))
}

func TestMessageIDOfAnotherSenderIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	creation := newTextMessage(f.farmChatID, "Hello")
	f.anna.Post("/messages", creation).RequireSuccess()

	f.tom.Post("/messages", creation).RequireError(t, http.StatusNotFound, "not_found")
}

func TestConcurrentMessagesArriveInSeqOrderWithoutGaps(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.joinConversation(f.tom, f.farmChatID)
	senders := []*Client{f.anna, f.tom}

	RunConcurrently(8, func(index int) api.Message { return sendText(senders[index%2], f.farmChatID, "Hello") })

	assert.Equal(t, []int{1, 2, 3, 4, 5, 6, 7, 8}, getSeqs(DrainPayloads[api.Message](socket, "message:new")))
}

func TestMessageOf4000EmojiArrivesLive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.joinConversation(f.tom, f.farmChatID)
	text := strings.Repeat("🚜", 4000)

	f.anna.ConnectSocket().EmitEvent("message:send", newTextMessage(f.farmChatID, text))

	assert.Equal(t, text, WaitForEvent[api.Message](socket, "message:new").Text)
}

func TestInvalidContentIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.anna.ConnectSocket()

	for name, content := range map[string]JSON{
		"missing text":        {"kind": "text"},
		"blank text":          {"kind": "text", "text": " \n"},
		"4,001 characters":    {"kind": "text", "text": strings.Repeat("a", 4001)},
		"NUL":                 {"kind": "text", "text": "a\x00b"},
		"missing photoId":     {"kind": "photo"},
		"missing placemarkId": {"kind": "placemark"},
		"photoId on text":     {"kind": "text", "text": "Hello", "photoId": uuid.New()},
		"unknown kind":        {"kind": "video", "text": "Hello"},
	} {
		content["id"], content["conversationId"] = uuid.New(), f.farmChatID
		assert.Equal(t, "validation_failed", socket.EmitEvent("message:send", content).Code, name)
	}
}

func TestCreatedAtStaysBetweenPreviousMessageAndServerTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendAt := func(createdAt time.Time) time.Time {
		creation := newTextMessage(f.farmChatID, "Hello")
		creation["createdAt"] = createdAt
		return DecodeBody[api.Message](f.anna.Post("/messages", creation)).CreatedAt
	}
	oneHourAgo := f.Now().Add(-time.Hour)

	assert.Equal(t, oneHourAgo, sendAt(oneHourAgo))
	assert.Equal(t, oneHourAgo, sendAt(f.Now().Add(-2*time.Hour)))
	assert.Equal(t, f.Now(), sendAt(f.Now().Add(time.Hour)))
}
