package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestOwnMessagesAreNotUnread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	sendTexts(f.anna, f.farmChatID, 3)

	assert.Equal(t, 0, f.getConversation(f.anna, f.farmChatID).UnreadCount)
	assert.Equal(t, 3, f.getConversation(f.tom, f.farmChatID).UnreadCount)
}

func TestSendingLeavesEarlierMessagesUnread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendTexts(f.anna, f.farmChatID, 2)

	sendText(f.tom, f.farmChatID, "Written offline")

	assert.Equal(t, 2, f.getConversation(f.tom, f.farmChatID).UnreadCount)
}

func TestPartialReadCountsOnlyLaterMessagesOfOthers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, sender := range []*Client{f.anna, f.tom, f.anna, f.tom, f.anna} {
		sendText(sender, f.farmChatID, "Hello")
	}

	f.markRead(f.tom, 2)

	assert.Equal(t, 2, f.getConversation(f.tom, f.farmChatID).UnreadCount)
}

func TestReadMarkerNeverMovesBack(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendTexts(f.anna, f.farmChatID, 3)
	f.markRead(f.tom, 3)

	f.markRead(f.tom, 1)

	assert.Equal(t, 3, f.getConversation(f.tom, f.farmChatID).ReadSeq)
}

func TestReadMarkerDoesNotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendText(f.anna, f.farmChatID, "First")
	f.markRead(f.tom, 1_000_000_000_000)

	sendText(f.anna, f.farmChatID, "Second")

	assert.Equal(t, 1, f.getConversation(f.tom, f.farmChatID).UnreadCount)
}

func TestReadStateReachesOnlyTheReadersConnections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendTexts(f.anna, f.farmChatID, 3)
	secondPhoneSocket, annaSocket := f.SignIn(f.tom.Email).ConnectSocket(), f.joinConversation(f.anna, f.farmChatID)

	f.markRead(f.tom, 2)

	expectedState := api.ReadState{ConversationID: f.farmChatID, LastSeq: 3, ReadSeq: 2, UnreadCount: 1}
	assert.Equal(t, expectedState, WaitForEvent[api.ReadState](secondPhoneSocket, "conversation:read"))
	assert.Empty(t, DrainPayloads[api.ReadState](annaSocket, "conversation:read"))
}

func TestMessagesBeforeJoiningAreNotUnread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendTexts(f.anna, f.farmChatID, 2)
	maria := f.farm.AddMember("Maria Silva")

	sendText(f.anna, f.farmChatID, "Welcome")

	assert.Equal(t, 1, f.getConversation(maria, f.farmChatID).UnreadCount)
}
