package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestMemberRemovedWhileDrivingReceivesNoFurtherFarmData(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	startDriving(farm, tom)
	taskPath := createTask(farm, tom, tom)
	socket := tom.ConnectSocket()
	conversation := DecodeItems[api.Conversation](tom.Get("/conversations"))[0]
	require.True(t, socket.EmitEvent("join", JSON{"conversationIds": []any{conversation.ID}}).OK)
	socket.DrainEvents()

	farm.RemoveMember(tom)
	startDriving(farm, farm.Owner)
	farm.AddPlacemark(farm.Owner)
	farm.Owner.Patch(taskPath, JSON{"title": "Check the tyres", "updatedAt": tom.Server.Now()}).RequireSuccess()
	require.True(t, sendFarmMessage(farm.Owner).OK)

	assert.Empty(t, tom.ListNotifications())
	for _, received := range socket.DrainEvents() {
		assert.Equal(t, "collection:changed", received.Name, "payload: %s", received.Payload)
	}
}

func TestRemovedMemberCannotSendFixOnOpenSocket(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	startDriving(farm, tom)
	socket := tom.ConnectSocket()

	farm.RemoveMember(tom)

	assert.False(t, socket.EmitEvent("location:update", tom.Server.NewFix(53)).OK)
	assert.Zero(t, tom.Server.CountRows("location_fixes"))
}

func TestRemovalClearsMarkerForTeam(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	startDriving(farm, tom)
	socket := farm.Owner.ConnectSocket()

	farm.RemoveMember(tom)

	assert.Equal(t, tom.ID, WaitForEvent[api.LocationRemoval](socket, "location:cleared").UserID)
}

func TestRemovalTellsMemberToFetchProfile(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	socket := tom.ConnectSocket()
	socket.DrainEvents()

	farm.RemoveMember(tom)

	assert.Contains(t, socket.DrainChangedCollections(), api.CollectionMe)
	assert.Nil(t, getMe(tom).Farm)
}

func TestTaskOfRemovedMemberStaysWithoutAssigneeName(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	taskPath := createTask(farm, farm.Owner, tom)

	farm.RemoveMember(tom)

	task := DecodeBody[api.Task](farm.Owner.Get(taskPath))
	assert.Equal(t, tom.ID, task.AssigneeID)
	assert.Nil(t, task.Assignee)
}

func TestRemovedMemberListsNothingOfFarm(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	createTask(farm, farm.Owner, tom)
	farm.AddPlacemark(tom)
	require.NotEmpty(t, tom.ListNotifications())

	farm.RemoveMember(tom)

	for _, path := range []string{"/tasks?filter=mine", "/placemarks", "/conversations", "/notifications"} {
		assert.Empty(t, DecodeItems[JSON](tom.Get(path)), path)
	}
}

func TestRemovedMemberCannotReturnWithOldCode(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)

	farm.RemoveMember(tom)

	tom.Post("/farms/join", JSON{"inviteCode": farm.InviteCode}).RequireError(t, http.StatusNotFound, "not_found")
}

func TestMemberWhoLeftCanReturnWithSameCode(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)

	tom.Delete(getMemberPath(farm, tom)).RequireSuccess()

	tom.Post("/farms/join", JSON{"inviteCode": farm.InviteCode}).RequireSuccess()
}

func TestPreviousOwnerCanLeaveAfterTransfer(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)

	farm.Owner.Put(farm.Path+"/owner", JSON{"userId": tom.ID}).RequireSuccess()

	farm.Owner.Delete(getMemberPath(farm, farm.Owner)).RequireSuccess()
}

func TestFarmWithOtherMembersCannotBeDeleted(t *testing.T) {
	t.Parallel()
	farm, _ := startFarmWithMember(t)

	farm.Owner.Delete(farm.Path).RequireError(t, http.StatusConflict, "farm_has_members")
}

func TestFarmDeletionTellsFriendsToFetchFriendships(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	socket := rob.ConnectSocket()

	farm.Owner.Delete(farm.Path).RequireSuccess()

	assert.Contains(t, socket.DrainChangedCollections(), api.CollectionFriendships)
	assert.Empty(t, DecodeItems[JSON](rob.Get("/friendships")))
}
