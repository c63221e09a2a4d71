package farm_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestRoleChangeReachesMember(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	tom := farm.AddMember("Tom Keller")
	socket := tom.ConnectSocket()
	socket.DrainEvents()

	farm.Owner.Patch(farm.Path+"/members/"+tom.ID.String(), JSON{"role": "admin"}).RequireSuccess()

	assert.Subset(t, socket.DrainChangedCollections(), []api.Collection{api.CollectionMe, api.CollectionTasks})
	assert.Equal(t, api.RoleAdmin, DecodeBody[api.Me](tom.Get("/me")).Membership.Role)
}

func TestTransferLeavesBothOwnersAdmins(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	tom := farm.AddMember("Tom Keller")

	transferredFarm := DecodeBody[api.Farm](farm.Owner.Put(farm.Path+"/owner", JSON{"userId": tom.ID}))

	assert.Equal(t, tom.ID, transferredFarm.OwnerID)
	assert.Equal(t, 2, s.CountRows("memberships WHERE role = 'admin'"))
}

func TestOnlyNewestInviteCodeIsAccepted(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm, tom := s.CreateFarm("North Field"), s.CreateUser("Tom Keller")

	newCode := DecodeBody[api.Farm](farm.Owner.Post(farm.Path+"/invite-code", nil)).InviteCode

	tom.Post("/farms/join", JSON{"inviteCode": farm.InviteCode}).RequireError(t, http.StatusNotFound, "not_found")
	tom.Post("/farms/join", JSON{"inviteCode": newCode}).RequireSuccess()
}
