package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func (f fixture) getOnlyNotification(client *Client) api.Notification {
	f.t.Helper()
	notifications := client.ListNotifications()
	require.Len(f.t, notifications, 1)
	return notifications[0]
}

func TestFarmChatMessageNotifiesOnlyTheOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")

	sendText(f.anna, f.farmChatID, "Gate is open")

	notification := f.getOnlyNotification(f.tom)
	assert.Equal(t, "North Field", notification.Title)
	assert.Equal(t, "Anna Berg: Gate is open", notification.Body)
	assert.Empty(t, f.anna.ListNotifications())
	assert.Empty(t, rob.ListNotifications())
}

func TestNotificationIdentifiesItsMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	message := sendText(f.anna, openDirectChat(f.anna, f.tom), "Hello")

	expectedData := map[string]string{"conversationId": message.ConversationID.String(), "messageSeq": "1"}
	assert.Subset(t, f.getOnlyNotification(f.tom).Data, expectedData)
}

func TestFriendsNotificationNamesTheFarm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")

	sendText(f.anna, openDirectChat(f.anna, rob), "Hello")

	assert.Equal(t, "Anna Berg · North Field", f.getOnlyNotification(rob).Title)
}

func TestNotificationOfSenderWithoutNameHasTitle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sender := f.SignIn("new@example.test")
	sender.Post("/farms/join", JSON{"inviteCode": f.farm.InviteCode}).RequireSuccess()

	sendText(sender, openDirectChat(sender, f.tom), "Hello")

	assert.Equal(t, "Someone", f.getOnlyNotification(f.tom).Title)
}
