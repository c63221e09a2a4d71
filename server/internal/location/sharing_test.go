package location_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestSharingIsOffUntilTurnedOn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.farm.Owner.Post("/locations", f.NewFix(52)).RequireError(t, http.StatusConflict, "sharing_off")
}

func TestUserWithoutFarmCannotShare(t *testing.T) {
	t.Parallel()
	client := StartServer(t).CreateUser("Rob Fischer")

	client.Put("/me/sharing", JSON{"sharingOn": true}).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestFixDoesNotReachAnotherFarm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherFarmSocket := f.CreateFarm("South Field").Owner.ConnectSocket()

	f.postFix(f.NewFix(52))

	assert.Empty(t, drainFixes(otherFarmSocket))
}

func TestOpenSocketFollowsJoin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	newMember := f.CreateUser("Lena Novak")
	socket := newMember.ConnectSocket()
	newMember.Post("/farms/join", JSON{"inviteCode": f.farm.InviteCode}).RequireSuccess()

	f.postFix(f.NewFix(52))

	assert.Len(t, drainFixes(socket), 1)
}

func TestFixDoesNotReachSignedOutSocket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ownerSocket.DrainEvents()
	f.farm.Owner.Post("/auth/sign-out", nil).RequireSuccess()

	f.postFix(f.NewFix(52))

	assert.Equal(t, []string{"41"}, f.ownerSocket.WaitForClose())
}

func TestTurningSharingOffDeletesFix(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postFix(f.NewFix(52))

	f.sender.SetSharing(false)

	assert.Equal(t, f.sender.ID, WaitForEvent[api.LocationRemoval](f.ownerSocket, "location:cleared").UserID)
	assert.Zero(t, f.CountRows("location_fixes"))
}

func TestFixRacingWithSwitchNeverFollowsRemoval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for range 30 {
		f.sender.SetSharing(true)

		RunConcurrently(2, func(index int) Response {
			if index == 0 {
				return f.sender.Put("/me/sharing", JSON{"sharingOn": false})
			}
			return f.sender.Post("/locations", f.NewFix(52))
		})

		var lastLocationEvent string
		for _, received := range f.ownerSocket.DrainEvents() {
			if strings.HasPrefix(received.Name, "location:") {
				lastLocationEvent = received.Name
			}
		}
		require.Equal(t, "location:cleared", lastLocationEvent)
		require.Zero(t, f.CountRows("location_fixes"))
	}
}

func TestSharingMovesToTokenThatTurnedItOnLast(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.SignIn(f.sender.Email).SetSharing(true)

	f.sender.Post("/locations", f.NewFix(52)).RequireError(t, http.StatusConflict, "sharing_off")
}

func TestSignOutOfSharingTokenDeletesFix(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postFix(f.NewFix(52))

	f.sender.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Empty(t, f.listFixes())
}

func TestSignOutOfOtherTokenKeepsSharing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SignIn(f.sender.Email).Post("/auth/sign-out", nil).RequireSuccess()

	f.postFix(f.NewFix(52))

	assert.Len(t, f.listFixes(), 1)
}
