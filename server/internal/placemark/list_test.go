package placemark_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// insertPlacemarks bypasses the API, whose rate limit is lower than count.
func insertPlacemarks(t *testing.T, farm *Farm, count int) {
	t.Helper()
	_, err := farm.Owner.Server.Pool.Exec(t.Context(), `
		INSERT INTO placemarks (id, farm_id, creator_id, type, name, note, lat, lng, visibility, seq, created_at, updated_at)
		SELECT gen_random_uuid(), $1, $2, 'hazard', 'Hazard', '', 52, 0, 'farm', seq, now(), now()
		FROM generate_series(0, $3 - 1) AS seq`,
		farm.ID, farm.Owner.ID, count)
	require.NoError(t, err)
}

func listPages(client *Client) []api.PlacemarkList {
	var pages []api.PlacemarkList
	for path := "/placemarks"; ; {
		page := DecodeBody[api.PlacemarkList](client.Get(path))
		pages = append(pages, page)
		if page.NextCursor == nil {
			return pages
		}
		path = "/placemarks?cursor=" + *page.NextCursor
	}
}

func TestPagesHoldEveryPlacemarkOnce(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	insertPlacemarks(t, farm, 1200)

	listedIDs := map[uuid.UUID]bool{}
	for _, page := range listPages(farm.Owner) {
		for _, placemark := range page.Items {
			require.False(t, listedIDs[placemark.ID])
			listedIDs[placemark.ID] = true
		}
	}

	assert.Len(t, listedIDs, 1200)
}

func TestDeletionLeavesOtherPagesUnchanged(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	insertPlacemarks(t, farm, 1200)
	originalPages := listPages(farm.Owner)
	require.Len(t, originalPages, 3)

	farm.Owner.Delete("/placemarks/" + originalPages[0].Items[0].ID.String()).RequireSuccess()

	assert.Equal(t, originalPages[1:], listPages(farm.Owner)[1:])
}

func TestFriendsListHasNoEmptyPages(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	rob, _ := farm.AddFriend("Rob Fischer")
	insertPlacemarks(t, farm, 1200)

	shared, _ := farm.AddPlacemark(farm.Owner, rob)

	assert.Equal(t, []api.PlacemarkList{{Items: []api.Placemark{shared}}}, listPages(rob))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	user := StartServer(t).CreateUser("Anna Berg")

	for _, cursor := range []string{"next", "-1", "99999999999999999999"} {
		user.Get("/placemarks?cursor="+cursor).RequireError(t, http.StatusBadRequest, "validation_failed")
	}
}
