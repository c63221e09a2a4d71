package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	"headland/internal/postgres"
	. "headland/internal/servertest"
)

// listTablesNamingUser returns the tables, including River's, in which a row holds the user's name or e-mail address.
func listTablesNamingUser(t *testing.T, user *Client) []string {
	tables, err := postgres.QueryValues[string](t.Context(), user.Server.Pool,
		`SELECT format('%I.%I', schemaname, relname) FROM pg_stat_user_tables`)
	require.NoError(t, err)
	require.Contains(t, tables, "public.river_job")
	var matchingTables []string
	for _, table := range tables {
		condition := " AS entry WHERE strpos(entry::text, $1) > 0 OR strpos(entry::text, $2) > 0"
		if user.Server.CountRows(table+condition, user.DisplayName, user.Email) > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestDeletionLeavesNameAndEmailInNoTable(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	member := farm.AddMember("Zebedee")
	startDriving(farm, member)
	farm.AddPlacemark(member)
	createTask(farm, member, farm.Owner)
	taskPath := createTask(farm, farm.Owner, member)
	member.Post(taskPath+"/events", JSON{"id": uuid.New(), "kind": "comment", "value": "On my way"}).RequireSuccess()
	farm.Owner.Patch(taskPath, JSON{"assigneeId": farm.Owner.ID, "updatedAt": member.Server.Now()}).RequireSuccess()
	member.Post("/me/passkey-challenges", nil).RequireSuccess()
	require.True(t, sendFarmMessage(member).OK)
	otherFarm := member.Server.CreateFarm("South Field")
	friendship := DecodeBody[api.Friendship](otherFarm.Owner.Post(otherFarm.Path+"/friendships", JSON{"friendCode": member.FriendCode}))
	member.Post("/friendships/"+friendship.ID.String()+"/accept", nil).RequireSuccess()
	require.Subset(t, listTablesNamingUser(t, member), []string{"public.users", "public.sign_in_codes", "public.notifications"})

	member.Delete("/me").RequireSuccess()

	assert.Empty(t, listTablesNamingUser(t, member))
}

func TestDeletionRemovesFix(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	startDriving(farm, tom)

	tom.Delete("/me").RequireSuccess()

	assert.Zero(t, tom.Server.CountRows("location_fixes"))
}

func TestDeletionRemovesMembership(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)

	tom.Delete("/me").RequireSuccess()

	assert.Len(t, DecodeItems[api.Member](farm.Owner.Get(farm.Path+"/members")), 1)
}

func TestDeletionRemovesFriendships(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")

	rob.Delete("/me").RequireSuccess()

	assert.Zero(t, rob.Server.CountRows("friendships"))
}

func TestDeletionPassesRecordsInFormerFarmToItsOwner(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	_, placemarkPath := farm.AddPlacemark(tom)
	farm.RemoveMember(tom)

	tom.Delete("/me").RequireSuccess()

	assert.Equal(t, farm.Owner.ID, DecodeBody[api.Placemark](farm.Owner.Get(placemarkPath)).CreatorID)
}

func TestDeletionTellsFormerFarmToFetchTransferredRecords(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	farm.AddPlacemark(tom)
	farm.RemoveMember(tom)
	socket := farm.Owner.ConnectSocket()
	socket.DrainEvents()

	tom.Delete("/me").RequireSuccess()

	assert.Subset(t, socket.DrainChangedCollections(), []api.Collection{api.CollectionPlacemarks, api.CollectionTasks})
}

func TestDeletionKeepsTrackAsEndedSession(t *testing.T) {
	t.Parallel()
	farm, tom := startFarmWithMember(t)
	sessionPath := startDriving(farm, tom)

	tom.Delete("/me").RequireSuccess()

	assert.Equal(t, api.TrackSessionStateEnded, getSessionState(farm.Owner, sessionPath))
}

func TestDeletionSignsOutEveryPhone(t *testing.T) {
	t.Parallel()
	_, tom := startFarmWithMember(t)
	secondPhone := tom.Server.SignIn(tom.Email)
	socket := secondPhone.ConnectSocket()

	tom.Delete("/me").RequireSuccess()

	const disconnectPacket = "41"
	assert.Contains(t, socket.WaitForClose(), disconnectPacket)
	secondPhone.Get("/me").RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestEmailOfDeletedAccountStartsNewAccount(t *testing.T) {
	t.Parallel()
	_, tom := startFarmWithMember(t)

	tom.Delete("/me").RequireSuccess()

	assert.NotEqual(t, tom.ID, tom.Server.SignIn(tom.Email).ID)
}

func TestOwnerWithOtherMembersCannotDeleteAccount(t *testing.T) {
	t.Parallel()
	farm, _ := startFarmWithMember(t)

	farm.Owner.Delete("/me").RequireError(t, http.StatusConflict, "farm_has_members")
}

func TestOnlyMemberDeletesFarmWithAccount(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	startDriving(farm, farm.Owner)
	farm.AddPlacemark(farm.Owner)
	createTask(farm, farm.Owner, rob)
	require.True(t, sendFarmMessage(farm.Owner).OK)

	farm.Owner.Delete("/me").RequireSuccess()

	for _, table := range []string{"farms", "friendships", "machines", "track_sessions", "placemarks", "tasks", "messages"} {
		assert.Zero(t, s.CountRows(table), table)
	}
}
