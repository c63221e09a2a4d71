package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "headland/internal/servertest"
)

// outsider is a kind of user who is not a member of the farm.
type outsider struct {
	name string
	// createUser can make the user the scenario's involved user.
	createUser func(s *scenario) *Client
	// revokeAccess, if set, runs once the records that concern the user exist.
	revokeAccess func(s scenario)
}

func involveFriend(s *scenario) *Client {
	s.involved, s.friendshipID = s.AddFriend("Rob Fischer")
	return s.involved
}

var outsiders = [len(access{})]outsider{
	{name: "no token", createUser: func(s *scenario) *Client { return s.server.NewAnonymousClient() }},
	{name: "admin of another farm", createUser: func(s *scenario) *Client { return s.server.CreateFarm("South Field").Owner }},
	{name: "pending friend", createUser: func(s *scenario) *Client {
		provider := s.createUser()
		s.requestFriendship(provider)
		return provider
	}},
	{name: "uninvolved friend", createUser: func(s *scenario) *Client {
		friend, _ := s.AddFriend("Rob Fischer")
		return friend
	}},
	{name: "involved friend", createUser: involveFriend},
	{
		name:         "removed friend",
		createUser:   involveFriend,
		revokeAccess: func(s scenario) { s.EndFriendship(s.friendshipID) },
	},
	{
		name: "removed member",
		createUser: func(s *scenario) *Client {
			s.involved = s.AddMember("Paul Hayes")
			return s.involved
		},
		revokeAccess: func(s scenario) { s.RemoveMember(s.involved) },
	},
}

// listMemberSecrets returns the texts that reveal the invite code, an e-mail address, a position or a track.
func (s scenario) listMemberSecrets() []string {
	return []string{s.InviteCode, s.GetInviteCode(), s.Owner.Email, fmt.Sprint(trackedLatitude), "polyline", "distanceM"}
}

func assertOmitsAll(t *testing.T, content []byte, secrets []string, description string) {
	t.Helper()
	for _, secret := range secrets {
		assert.NotContains(t, string(content), secret, description)
	}
}

func TestEveryOperationGivesEachOutsiderTheExpectedStatus(t *testing.T) {
	t.Parallel()
	for column, kind := range outsiders {
		t.Run(kind.name, func(t *testing.T) {
			t.Parallel()
			farmScenario := newScenario(t, StartServer(t))
			for _, op := range listOperations(t) {
				require.Contains(t, expectedAccess, op.name)
				s := farmScenario
				user := kind.createUser(&s)
				prepared := s.prepareCall(op)
				if kind.revokeAccess != nil {
					kind.revokeAccess(s)
				}
				prepared.caller = user

				response := op.performCall(t, prepared)

				if response.Status == http.StatusNoContent {
					response.Status = http.StatusOK
				}
				assert.Equal(t, expectedAccess[op.name][column], response.Status, "%s: %s", op.name, response.Body)
			}
		})
	}
}

func TestNoResponseGivesMemberDataToFriend(t *testing.T) {
	t.Parallel()
	farmScenario := newScenario(t, StartServer(t))
	farmScenario.Owner.Post("/locations", farmScenario.prepareFix().body).RequireSuccess()
	farmScenario.createSessionWithPoints(10)

	for _, op := range listOperations(t) {
		// joinFarm makes the friend a member.
		if op.name == "joinFarm" {
			continue
		}
		s := farmScenario
		friend := involveFriend(&s)
		prepared := s.prepareCall(op)
		prepared.caller = friend

		assertOmitsAll(t, op.performCall(t, prepared).Body, s.listMemberSecrets(), op.name)
	}
}

func TestOutsiderNeverReceivesMemberData(t *testing.T) {
	t.Parallel()
	for column, kind := range outsiders[1:] {
		t.Run(kind.name, func(t *testing.T) {
			t.Parallel()
			memberScenario := newScenario(t, StartServer(t))
			s := memberScenario
			user := kind.createUser(&s)
			socket := user.ConnectSocket()
			socket.EmitEvent("join", JSON{"conversationIds": []any{s.getConversationID()}})
			recordIDs := []string{s.createTask().String(), s.createPlacemark().String()}
			if kind.revokeAccess != nil {
				kind.revokeAccess(s)
			}
			socket.DrainEvents()

			for _, op := range listOperations(t) {
				response := op.performCall(t, memberScenario.prepareCall(op))
				require.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", op.name, response.Body)
			}

			s.server.WaitForPushes()
			secrets := append(s.listMemberSecrets(), messageText)
			if involvedFriend[column+1] != http.StatusOK {
				secrets = append(secrets, recordIDs...)
			}
			for _, received := range socket.DrainEvents() {
				assertOmitsAll(t, received.Payload, secrets, received.Name)
			}
			for _, op := range listOperations(t) {
				if op.method == http.MethodGet && expectedAccess[op.name] == ownDataOnly {
					assertOmitsAll(t, user.Get(op.path).Body, secrets, op.name)
				}
			}
		})
	}
}
