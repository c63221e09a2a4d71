package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestProfileUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	anna := StartServer(t).CreateUser("Anna Berg")

	updated := DecodeBody[api.User](anna.Patch("/me", JSON{"colour": "#0b7a85"}))

	assert.Equal(t, "#0b7a85", updated.Colour)
	assert.Equal(t, "Anna Berg", updated.DisplayName)
}

func TestRenameOfFriendReachesFarm(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	socket := farm.Owner.ConnectSocket()
	socket.DrainEvents()

	rob.Patch("/me", JSON{"displayName": "Robert Fischer"}).RequireSuccess()

	assert.Subset(t, socket.DrainChangedCollections(),
		[]api.Collection{api.CollectionFriendships, api.CollectionTasks, api.CollectionConversations})
}

func TestSignOutOfDrivingPhoneEndsMachineSession(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	sessionPath := startDriving(farm, tom)

	tom.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, api.TrackSessionStateEnded, getSessionState(farm.Owner, sessionPath))
}

func TestSignOutOfAnotherPhoneKeepsMachineSession(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	sessionPath := startDriving(farm, tom)

	tom.Server.SignIn(tom.Email).Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, api.TrackSessionStateActive, getSessionState(farm.Owner, sessionPath))
}
