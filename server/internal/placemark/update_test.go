package placemark_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	_, path := farm.AddPlacemark(farm.Owner)

	edited := DecodeBody[api.Placemark](farm.Owner.Patch(path, JSON{"note": "Loose lid", "updatedAt": s.Now()}))

	assert.Equal(t, "Loose lid", edited.Note)
	assert.Equal(t, "Pond drain", edited.Name)
}

func TestEditOlderThanTheStoredOneConflicts(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	_, path := farm.AddPlacemark(farm.Owner)

	response := farm.Owner.Patch(path, JSON{"name": "Old name", "updatedAt": s.Now().Add(-time.Second)})

	response.RequireError(t, http.StatusConflict, "edit_conflict")
}

func TestRepeatedEditSucceedsAfterLaterEditOfAnotherField(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	_, path := farm.AddPlacemark(farm.Owner)
	rename := JSON{"name": "Gate", "updatedAt": s.Now()}
	farm.Owner.Patch(path, rename).RequireSuccess()
	s.AdvanceClock(time.Minute)
	farm.Owner.Patch(path, JSON{"note": "Loose lid", "updatedAt": s.Now()}).RequireSuccess()

	farm.Owner.Patch(path, rename).RequireSuccess()
}

func TestEditReportsWhetherItOverwroteAChange(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	original, path := farm.AddPlacemark(farm.Owner)
	editOriginal := func(name string) api.Placemark {
		s.AdvanceClock(time.Minute)
		body := JSON{"name": name, "updatedAt": s.Now(), "baseUpdatedAt": original.UpdatedAt}
		return DecodeBody[api.Placemark](farm.Owner.Patch(path, body))
	}

	assert.False(t, *editOriginal("First edit").OverwroteChange)
	assert.True(t, *editOriginal("Second edit").OverwroteChange)
}

func TestLatestOfParallelEditsWins(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	original, path := farm.AddPlacemark(farm.Owner)
	s.AdvanceClock(time.Minute)

	RunConcurrently(6, func(index int) Response {
		editedAt := original.UpdatedAt.Add(time.Duration(index) * time.Second)
		return farm.Owner.Patch(path, JSON{"name": fmt.Sprint("Edit ", index), "updatedAt": editedAt})
	})

	assert.Equal(t, "Edit 5", DecodeBody[api.Placemark](farm.Owner.Get(path)).Name)
}

func TestEditTimeIsCappedAtServerTime(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	_, path := farm.AddPlacemark(farm.Owner)

	response := farm.Owner.Patch(path, JSON{"name": "Gate", "updatedAt": s.Now().Add(time.Hour)})

	assert.Equal(t, s.Now(), DecodeBody[api.Placemark](response).UpdatedAt)
}

func TestEditWithoutChangesWritesNothing(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	original, path := farm.AddPlacemark(farm.Owner)
	s.AdvanceClock(time.Minute)

	farm.Owner.Patch(path, JSON{"name": original.Name, "visibility": "farm", "updatedAt": s.Now()}).RequireSuccess()

	assert.Equal(t, original, DecodeBody[api.Placemark](farm.Owner.Get(path)))
}

func TestQueuedEditFollowsItsOwnOfflineCreate(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	body := NewPlacemarkBody(JSON{"updatedAt": s.Now().Add(-time.Hour)})
	placemark := DecodeBody[api.Placemark](farm.Owner.Post(farm.Path+"/placemarks", body))

	response := farm.Owner.Patch("/placemarks/"+placemark.ID.String(),
		JSON{"name": "Gate", "updatedAt": s.Now().Add(-time.Minute)})

	assert.Equal(t, "Gate", DecodeBody[api.Placemark](response).Name)
}
