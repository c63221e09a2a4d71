package placemark_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestCreatedPlacemarkIsListedForTeammates(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	tom := farm.AddMember("Tom Keller")

	placemark, _ := farm.AddPlacemark(tom)

	assert.Equal(t, []api.Placemark{placemark}, DecodeItems[api.Placemark](farm.Owner.Get("/placemarks")))
	assert.Equal(t, "Tom Keller", placemark.Creator.DisplayName)
	assert.Equal(t, "North Field", placemark.FarmName)
}

func TestTeammateReceivesOnlyTheNewPlacemark(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	socket := farm.AddMember("Tom Keller").ConnectSocket()
	socket.DrainEvents()

	placemark, _ := farm.AddPlacemark(farm.Owner)

	assert.Equal(t, placemark, WaitForEvent[api.Placemark](socket, "placemark:changed"))
	assert.Empty(t, socket.DrainEvents())
}

func TestRepeatedCreateHasNoSecondEffect(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	socket := farm.Owner.ConnectSocket()
	body := NewPlacemarkBody(nil)

	responses := RunConcurrently(4, func(int) Response { return farm.Owner.Post(farm.Path+"/placemarks", body) })

	for _, response := range responses {
		assert.Equal(t, body["id"], DecodeBody[api.Placemark](response).ID)
	}
	assert.Len(t, DrainPayloads[api.Placemark](socket, "placemark:changed"), 1)
}

func TestIDOfAnotherUsersPlacemarkIsRefused(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	placemark, _ := farm.AddPlacemark(farm.Owner)
	otherFarm := s.CreateFarm("South Field")

	response := otherFarm.Owner.Post(otherFarm.Path+"/placemarks", NewPlacemarkBody(JSON{"id": placemark.ID}))

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestRepeatedCreateDoesNotRestoreDeletedPlacemark(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	placemark, path := farm.AddPlacemark(farm.Owner)
	farm.Owner.Delete(path).RequireSuccess()

	response := farm.Owner.Post(farm.Path+"/placemarks", NewPlacemarkBody(JSON{"id": placemark.ID}))

	response.RequireError(t, http.StatusNotFound, "not_found")
	assert.Empty(t, DecodeItems[api.Placemark](farm.Owner.Get("/placemarks")))
}

func TestRepeatedCreateDuringDeletionDoesNotRestorePlacemark(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")

	for range 20 {
		placemark, path := farm.AddPlacemark(farm.Owner)
		RunConcurrently(8, func(index int) Response {
			if index == 0 {
				return farm.Owner.Delete(path)
			}
			return farm.Owner.Post(farm.Path+"/placemarks", NewPlacemarkBody(JSON{"id": placemark.ID}))
		})
	}

	assert.Zero(t, s.CountRows("placemarks"))
}

func TestInvalidFieldIsRefusedWithItsNameAndLimit(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	_, path := farm.AddPlacemark(farm.Owner)
	cases := []struct {
		field           string
		value           any
		expectedPattern string
	}{
		{"lat", 90.01, "^lat: .* 90$"},
		{"lat", -90.01, "^lat: .* -90$"},
		{"lng", 180.01, "^lng: .* 180$"},
		{"lng", -180.01, "^lng: .* -180$"},
		{"name", "  ", "^name: .* 1$"},
		{"name", strings.Repeat("ü", 121), "^name: .* 120$"},
		{"note", strings.Repeat("ü", 2001), "^note: .* 2000$"},
		{"type", "pond", "^type: .*gullyCover"},
	}
	for _, testCase := range cases {
		for _, response := range []Response{
			farm.Owner.Post(farm.Path+"/placemarks", NewPlacemarkBody(JSON{testCase.field: testCase.value})),
			farm.Owner.Patch(path, JSON{testCase.field: testCase.value, "updatedAt": s.Now()}),
		} {
			errorBody := response.RequireError(t, http.StatusBadRequest, "validation_failed")
			assert.Regexp(t, testCase.expectedPattern, errorBody.Message)
		}
	}
}

func TestDeletionReachesMembersAndFriends(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	placemark, path := farm.AddPlacemark(farm.Owner, rob)
	sockets := []*Socket{farm.AddMember("Tom Keller").ConnectSocket(), rob.ConnectSocket()}

	farm.Owner.Delete(path).RequireSuccess()

	for _, socket := range sockets {
		assert.Equal(t, placemark.ID, WaitForEvent[api.PlacemarkRemoval](socket, "placemark:removed").ID)
	}
}

func TestRemovedCreatorIsAFormerMember(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	tom := farm.AddMember("Tom Keller")
	_, path := farm.AddPlacemark(tom)

	farm.RemoveMember(tom)

	assert.Nil(t, DecodeBody[api.Placemark](farm.Owner.Get(path)).Creator)
}

func TestPlacemarkOfDeletedAccountPassesToOwner(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	tom := farm.AddMember("Tom Keller")
	_, path := farm.AddPlacemark(tom)

	tom.Delete("/me").RequireSuccess()

	assert.Equal(t, farm.Owner.ID, DecodeBody[api.Placemark](farm.Owner.Get(path)).CreatorID)
}
