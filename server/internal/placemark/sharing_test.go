package placemark_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestFriendListsOnlySharedPlacemarks(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	farm.AddPlacemark(farm.Owner)
	shared, _ := farm.AddPlacemark(farm.Owner, rob)

	assert.Equal(t, []api.Placemark{shared}, DecodeItems[api.Placemark](rob.Get("/placemarks")))
}

func TestFriendNeverReceivesTheIDsOfOtherFriends(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	dana, _ := farm.AddFriend("Dana Cole")
	socket := rob.ConnectSocket()

	_, path := farm.AddPlacemark(farm.Owner, rob, dana)

	for _, received := range []api.Placemark{
		WaitForEvent[api.Placemark](socket, "placemark:changed"),
		DecodeBody[api.Placemark](rob.Get(path)),
		DecodeItems[api.Placemark](rob.Get("/placemarks"))[0],
	} {
		assert.Equal(t, []uuid.UUID{rob.ID}, received.SharedFriendIds)
	}
}

func TestOnlyAcceptedFriendsGetAShare(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	pendingFriend, stranger := s.CreateUser("Dana Cole"), s.CreateUser("Sam Stone")
	farm.Owner.Post(farm.Path+"/friendships", JSON{"friendCode": pendingFriend.FriendCode}).RequireSuccess()

	placemark, _ := farm.AddPlacemark(farm.Owner, rob, pendingFriend, stranger)

	assert.Equal(t, []uuid.UUID{rob.ID}, placemark.SharedFriendIds)
}

func TestFarmVisibilityIgnoresFriendIDs(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")

	body := NewPlacemarkBody(JSON{"visibility": "farm", "sharedFriendIds": []uuid.UUID{rob.ID}})
	farm.Owner.Post(farm.Path+"/placemarks", body).RequireSuccess()

	assert.Empty(t, DecodeItems[api.Placemark](rob.Get("/placemarks")))
}

func TestChangingToFarmVisibilityRevokesShares(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	placemark, path := farm.AddPlacemark(farm.Owner, rob)
	socket := rob.ConnectSocket()

	farm.Owner.Patch(path, JSON{"visibility": "farm", "updatedAt": s.Now()}).RequireSuccess()

	assert.Equal(t, placemark.ID, WaitForEvent[api.PlacemarkRemoval](socket, "placemark:removed").ID)
	rob.Get(path).RequireError(t, http.StatusNotFound, "not_found")
}

func TestSharingWithOneFriendKeepsOtherShares(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	dana, _ := farm.AddFriend("Dana Cole")
	_, path := farm.AddPlacemark(farm.Owner, rob)

	shared := DecodeBody[api.Placemark](farm.Owner.Put(path+"/shares/"+dana.ID.String(), nil))

	assert.ElementsMatch(t, []uuid.UUID{rob.ID, dana.ID}, shared.SharedFriendIds)
}

func TestSharingWithAStrangerIsRefused(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	_, path := farm.AddPlacemark(farm.Owner)

	response := farm.Owner.Put(path+"/shares/"+s.CreateUser("Sam Stone").ID.String(), nil)

	response.RequireError(t, http.StatusNotFound, "not_found")
}
