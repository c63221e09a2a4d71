package farm_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
	"headland/internal/user"
)

func TestCreatorBecomesOwnerAndAdmin(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")

	me := DecodeBody[api.Me](farm.Owner.Get("/me"))

	assert.Equal(t, farm.Owner.ID, me.Farm.OwnerID)
	assert.Equal(t, api.RoleAdmin, me.Membership.Role)
}

func TestSecondFarmIsRefused(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")

	response := farm.Owner.Post("/farms", JSON{"name": "South Field"})

	response.RequireError(t, http.StatusConflict, "already_in_farm")
	assert.Equal(t, 1, s.CountRows("farms"))
}

func TestInviteCodeIgnoresLetterCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	typedCode := strings.ToLower(" " + farm.InviteCode[:4] + " - " + farm.InviteCode[4:])

	joinedFarm := DecodeBody[api.Farm](s.CreateUser("Tom Keller").Post("/farms/join", JSON{"inviteCode": typedCode}))

	assert.Equal(t, farm.ID, joinedFarm.ID)
}

func TestUnknownInviteCodeIsNotFound(t *testing.T) {
	t.Parallel()
	client := StartServer(t).CreateUser("Tom Keller")

	client.Post("/farms/join", JSON{"inviteCode": "00000000"}).RequireError(t, http.StatusNotFound, "not_found")
}

func TestJoinTellsMembersToFetchMemberList(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	socket := farm.Owner.ConnectSocket()

	farm.AddMember("Tom Keller")

	assert.Contains(t, socket.DrainChangedCollections(), api.CollectionMembers)
}

func TestParallelJoinsGetLeastUsedColours(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")

	RunConcurrently(len(user.Colours)-1, func(int) *Client { return farm.AddMember("Worker") })

	var colours []string
	for _, member := range DecodeItems[api.Member](farm.Owner.Get(farm.Path + "/members")) {
		colours = append(colours, member.Colour)
	}
	assert.ElementsMatch(t, user.Colours, colours)
}

func TestColourInLowerCaseCountsAsUsed(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	farm.Owner.Patch("/me", JSON{"colour": strings.ToLower(user.Colours[0])}).RequireSuccess()

	tom := farm.AddMember("Tom Keller")

	assert.Equal(t, user.Colours[1], DecodeBody[api.Me](tom.Get("/me")).User.Colour)
}
