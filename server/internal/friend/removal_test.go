package friend_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// startFarmWithFriend returns a farm, its accepted friend and a function with which the owner removes that friend.
func startFarmWithFriend(t *testing.T) (farm *Farm, friend *Client, removeFriend func()) {
	t.Helper()
	farm = StartServer(t).CreateFarm("North Field")
	friend, friendshipID := farm.AddFriend("Rob Fischer")
	return farm, friend, func() { farm.EndFriendship(friendshipID) }
}

func TestRemovalRevokesSharedPlacemarks(t *testing.T) {
	t.Parallel()
	farm, rob, removeFriend := startFarmWithFriend(t)
	_, path := farm.AddPlacemark(farm.Owner, rob)

	removeFriend()

	rob.Get(path).RequireError(t, http.StatusNotFound, "not_found")
	assert.Empty(t, DecodeItems[api.Placemark](rob.Get("/placemarks")))
}

func TestRemovalKeepsTheSharesOfOtherFriends(t *testing.T) {
	t.Parallel()
	farm, rob, removeFriend := startFarmWithFriend(t)
	dana, _ := farm.AddFriend("Dana Cole")
	_, path := farm.AddPlacemark(farm.Owner, rob, dana)

	removeFriend()

	assert.Equal(t, []uuid.UUID{dana.ID}, DecodeBody[api.Placemark](farm.Owner.Get(path)).SharedFriendIds)
}

func TestRemovalRevokesPlacemarkPhotos(t *testing.T) {
	t.Parallel()
	farm, rob, removeFriend := startFarmWithFriend(t)
	placemark, _ := farm.AddPlacemark(farm.Owner, rob)
	photo := DecodeBody[api.Photo](farm.Owner.UploadPhoto(uuid.New(), api.PhotoOwnerTypePlacemark, placemark.ID))
	rob.Get("/photos/" + photo.ID.String()).RequireSuccess()

	removeFriend()

	rob.Get("/photos/"+photo.ID.String()).RequireError(t, http.StatusNotFound, "not_found")
}

func TestRemovalNamesEachAffectedCollectionToBothSides(t *testing.T) {
	t.Parallel()
	farm, rob, removeFriend := startFarmWithFriend(t)
	sockets := []*Socket{rob.ConnectSocket(), farm.Owner.ConnectSocket()}

	removeFriend()

	for _, socket := range sockets {
		assert.Subset(t, socket.DrainChangedCollections(), []api.Collection{
			api.CollectionFriendships, api.CollectionPlacemarks, api.CollectionTasks, api.CollectionConversations,
		})
	}
}

func TestRemovedFriendReceivesNoLaterEdit(t *testing.T) {
	t.Parallel()
	farm, rob, removeFriend := startFarmWithFriend(t)
	_, path := farm.AddPlacemark(farm.Owner, rob)
	socket := rob.ConnectSocket()
	removeFriend()
	socket.DrainEvents()

	farm.Owner.Patch(path, JSON{"name": "Gate", "updatedAt": rob.Server.Now()}).RequireSuccess()

	assert.Empty(t, socket.DrainEvents())
}

func TestAddingAFriendAgainRestoresNoShare(t *testing.T) {
	t.Parallel()
	farm, rob, removeFriend := startFarmWithFriend(t)
	farm.AddPlacemark(farm.Owner, rob)
	removeFriend()

	request := DecodeBody[api.Friendship](sendRequest(farm, rob.FriendCode))
	rob.Post("/friendships/"+request.ID.String()+"/accept", nil).RequireSuccess()

	assert.Empty(t, DecodeItems[api.Placemark](rob.Get("/placemarks")))
}

func TestWithdrawnRequestLeavesNoNotification(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, path := addPendingFriend(farm)
	require.Len(t, rob.ListNotifications(), 1)

	farm.Owner.Delete(path).RequireSuccess()

	assert.Empty(t, rob.ListNotifications())
}
