package friend_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func sendRequest(farm *Farm, friendCode string) Response {
	return farm.Owner.Post(farm.Path+"/friendships", JSON{"friendCode": friendCode})
}

// addPendingFriend returns the client of a new user who has the farm's request, and the path of the friendship.
func addPendingFriend(farm *Farm) (*Client, string) {
	provider := farm.Owner.Server.CreateUser("Rob Fischer")
	return provider, "/friendships/" + DecodeBody[api.Friendship](sendRequest(farm, provider.FriendCode)).ID.String()
}

func TestRequestIsPendingForBothSides(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")

	rob, _ := addPendingFriend(farm)

	for _, client := range []*Client{farm.Owner, rob} {
		friendships := DecodeItems[api.Friendship](client.Get("/friendships"))
		require.Len(t, friendships, 1)
		assert.Equal(t, api.FriendshipStatusPending, friendships[0].Status)
		assert.Equal(t, "North Field", friendships[0].FarmName)
		assert.Equal(t, "Rob Fischer", friendships[0].Provider.DisplayName)
	}
}

func TestFriendCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	rob := s.CreateUser("Rob Fischer")

	response := sendRequest(farm, strings.ToLower(rob.FriendCode[:4]+" - "+rob.FriendCode[4:]))

	assert.Equal(t, rob.ID, DecodeBody[api.Friendship](response).ProviderUserID)
}

func TestUnknownFriendCodeIsRefused(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")

	sendRequest(farm, "00000000").RequireError(t, http.StatusNotFound, "not_found")
}

func TestMemberCannotBeAFriendOfTheirFarm(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	tom := farm.AddMember("Tom Keller")

	sendRequest(farm, tom.FriendCode).RequireError(t, http.StatusConflict, "already_member")
}

func TestMemberOfAnotherFarmCanBeAFriend(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	neighbour := s.CreateFarm("South Field").Owner
	request := DecodeBody[api.Friendship](sendRequest(farm, neighbour.FriendCode))

	response := neighbour.Post("/friendships/"+request.ID.String()+"/accept", nil)

	assert.Equal(t, api.FriendshipStatusAccepted, DecodeBody[api.Friendship](response).Status)
}

func TestRepeatedRequestNotifiesOnce(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	rob := s.CreateUser("Rob Fischer")

	responses := RunConcurrently(3, func(int) Response { return sendRequest(farm, rob.FriendCode) })

	for _, response := range responses {
		response.RequireSuccess()
	}
	notifications := rob.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "North Field wants to add you as a service provider.", notifications[0].Body)
}

func TestRequestReachesTheProvidersOpenSocket(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	rob := s.CreateUser("Rob Fischer")
	socket := rob.ConnectSocket()

	sendRequest(farm, rob.FriendCode).RequireSuccess()

	assert.Contains(t, socket.DrainChangedCollections(), api.CollectionFriendships)
}

func TestRepeatedAcceptanceNotifiesAdminsOnce(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, path := addPendingFriend(farm)

	rob.Post(path+"/accept", nil).RequireSuccess()
	rob.Post(path+"/accept", nil).RequireSuccess()

	notifications := farm.Owner.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "Rob Fischer is now a friend of North Field.", notifications[0].Body)
}

func TestFriendsListRevealsNoCodeAddressOrOtherFriend(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	dana, _ := farm.AddFriend("Dana Cole")

	body := string(rob.Get("/friendships").Body)

	require.Contains(t, body, "North Field")
	for _, privateValue := range []string{farm.InviteCode, farm.Owner.Email, farm.Owner.FriendCode, dana.ID.String()} {
		assert.NotContains(t, body, privateValue)
	}
}

func TestPermissionsByRole(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	type actionStatuses struct{ Request, Accept, End int }
	provider := s.CreateUser("Rob Fischer")
	otherFriend, _ := farm.AddFriend("Dana Cole")
	cases := map[string]struct {
		client   *Client
		expected actionStatuses
	}{
		"admin":                 {farm.Owner, actionStatuses{200, 403, 204}},
		"member":                {farm.AddMember("Tom Keller"), actionStatuses{403, 403, 403}},
		"provider":              {provider, actionStatuses{404, 200, 204}},
		"other friend":          {otherFriend, actionStatuses{404, 404, 404}},
		"admin of another farm": {s.CreateFarm("South Field").Owner, actionStatuses{404, 404, 404}},
	}
	for role, testCase := range cases {
		path := "/friendships/" + DecodeBody[api.Friendship](sendRequest(farm, provider.FriendCode)).ID.String()

		actual := actionStatuses{
			Request: testCase.client.Post(farm.Path+"/friendships", JSON{"friendCode": provider.FriendCode}).Status,
			Accept:  testCase.client.Post(path+"/accept", nil).Status,
			End:     testCase.client.Delete(path).Status,
		}

		assert.Equal(t, testCase.expected, actual, role)
	}
}
