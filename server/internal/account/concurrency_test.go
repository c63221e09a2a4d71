package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	. "headland/internal/servertest"
)

// roundCount is how often each test repeats its race, so that it meets several interleavings.
const roundCount = 8

// sendConcurrently sends the requests together, asserts that none fails with a 5xx, and returns their statuses.
func sendConcurrently(t *testing.T, requests ...func() Response) []int {
	t.Helper()
	statuses := RunConcurrently(len(requests), func(index int) int { return requests[index]().Status })
	for index, status := range statuses {
		assert.Less(t, status, http.StatusInternalServerError, "status of request %d", index)
	}
	return statuses
}

func assertInvariants(t *testing.T, s *Server) {
	t.Helper()
	for _, violation := range []string{
		"farms WHERE NOT EXISTS (SELECT FROM memberships WHERE farm_id = farms.id AND user_id = owner_id AND role = 'admin')",
		"memberships JOIN users ON users.id = user_id WHERE email IS NULL",
		"friendships JOIN users ON users.id = provider_user_id WHERE email IS NULL",
		"tokens JOIN users ON users.id = user_id WHERE email IS NULL",
		"tasks JOIN users ON users.id = creator_id WHERE email IS NULL",
		"notifications JOIN users ON users.id IN (actor_id, user_id) WHERE email IS NULL",
		"users WHERE email IS NULL AND display_name <> ''",
	} {
		assert.Zero(t, s.CountRows(violation), violation)
	}
}

func TestOnlyOneOfTwoAdminsRemovesTheOther(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	for range roundCount {
		tom, maria := addAdmin(farm, "Tom Keller"), addAdmin(farm, "Maria Silva")

		statuses := sendConcurrently(t,
			func() Response { return tom.Delete(getMemberPath(farm, maria)) },
			func() Response { return maria.Delete(getMemberPath(farm, tom)) },
		)

		assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusNotFound}, statuses)
	}
}

func TestOnlyOneOfTwoTransfersSucceeds(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	for range roundCount {
		farm := s.CreateFarm("North Field")
		tom, maria := farm.AddMember("Tom Keller"), farm.AddMember("Maria Silva")

		statuses := sendConcurrently(t,
			func() Response { return farm.Owner.Put(farm.Path+"/owner", JSON{"userId": tom.ID}) },
			func() Response { return farm.Owner.Put(farm.Path+"/owner", JSON{"userId": maria.ID}) },
		)

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusForbidden}, statuses)
	}
}

func TestTransferRacingWithRemovalAndDeletionsLeavesOneOwner(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	for range roundCount {
		farm := s.CreateFarm("North Field")
		tom, maria := farm.AddMember("Tom Keller"), addAdmin(farm, "Maria Silva")

		sendConcurrently(t,
			func() Response { return farm.Owner.Put(farm.Path+"/owner", JSON{"userId": tom.ID}) },
			func() Response { return farm.Owner.Delete("/me") },
			func() Response { return tom.Delete("/me") },
			func() Response { return tom.Delete(getMemberPath(farm, tom)) },
			func() Response { return maria.Delete(getMemberPath(farm, tom)) },
			func() Response { return maria.Patch(getMemberPath(farm, tom), JSON{"role": "member"}) },
		)
	}
	assert.Equal(t, roundCount, s.CountRows("farms"))
	assertInvariants(t, s)
}

func TestJoinAndFarmDeletionDoNotBothSucceed(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	for range roundCount {
		farm, tom := s.CreateFarm("North Field"), s.CreateUser("Tom Keller")

		statuses := sendConcurrently(t,
			func() Response { return farm.Owner.Delete("/me") },
			func() Response { return tom.Post("/farms/join", JSON{"inviteCode": farm.InviteCode}) },
		)

		assert.Contains(t, [][]int{{http.StatusNoContent, http.StatusNotFound}, {http.StatusConflict, http.StatusOK}}, statuses)
	}
}

func TestDeletionRacingWithMembersRequestsLeavesNothing(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	for range roundCount {
		tom := farm.AddMember("Tom Keller")
		drivingPhone := s.SignIn(tom.Email)
		startDriving(farm, drivingPhone)

		sendConcurrently(t,
			func() Response { return tom.Delete("/me") },
			func() Response { return tom.Delete("/me") },
			func() Response { return tom.Get("/me") },
			func() Response { return tom.Patch("/me", JSON{"displayName": "Thomas Keller"}) },
			func() Response { return postTask(farm, tom, farm.Owner) },
			func() Response { return postTask(farm, farm.Owner, tom) },
			func() Response { return drivingPhone.Post("/locations", s.NewFix(53)) },
			func() Response { return drivingPhone.Post("/auth/sign-out", nil) },
		)
	}
	assertInvariants(t, s)
}

func TestDeletionRacingWithNewRelationsLeavesNothing(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm, otherFarm := s.CreateFarm("North Field"), s.CreateFarm("South Field")
	for range roundCount {
		tom := s.CreateUser("Tom Keller")

		sendConcurrently(t,
			func() Response { return tom.Delete("/me") },
			func() Response { return tom.Post("/farms", JSON{"name": "West Field"}) },
			func() Response { return tom.Post("/farms/join", JSON{"inviteCode": farm.InviteCode}) },
			func() Response {
				return otherFarm.Owner.Post(otherFarm.Path+"/friendships", JSON{"friendCode": tom.FriendCode})
			},
		)
	}
	assertInvariants(t, s)
}

func TestOwnersWhoAreFriendsOfEachOthersFarmsCanDeleteTogether(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	for range roundCount {
		north, south := s.CreateFarm("North Field"), s.CreateFarm("South Field")
		north.Owner.Post(north.Path+"/friendships", JSON{"friendCode": south.Owner.FriendCode}).RequireSuccess()
		south.Owner.Post(south.Path+"/friendships", JSON{"friendCode": north.Owner.FriendCode}).RequireSuccess()

		statuses := sendConcurrently(t,
			func() Response { return north.Owner.Delete("/me") },
			func() Response { return south.Owner.Delete("/me") },
		)

		assert.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, statuses)
	}
}
