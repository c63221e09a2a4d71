package placemark

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// pageSpan is the size of the range of seq values that one page covers.
const pageSpan = 500

// sharedPlacemarks selects the id and seq of each placemark that is shared with the user $1.
const sharedPlacemarks = `(
	SELECT placemarks.id, seq
	FROM friendships
	JOIN placemark_shares ON friendship_id = friendships.id
	JOIN placemarks ON placemarks.id = placemark_id
	WHERE provider_user_id = $1
) AS shared`

// ListPlacemarks returns one page of the placemarks of the caller's farm and those shared with the caller.
func (s *Service) ListPlacemarks(ctx context.Context, caller feature.Caller, cursor *string) (api.PlacemarkList, error) {
	minPageIndex, err := parsePageIndex(cursor)
	if err != nil {
		return api.PlacemarkList{}, err
	}
	// A range in which the caller sees nothing is skipped, so no page is empty while others follow.
	pageIndex, err := findPageIndex(ctx, s.Pool, caller, minPageIndex)
	if err != nil || pageIndex == nil {
		return api.PlacemarkList{Items: []api.Placemark{}}, err
	}
	placemarks, err := listPage(ctx, s.Pool, caller, *pageIndex)
	if err != nil {
		return api.PlacemarkList{}, err
	}
	nextPageIndex, err := findPageIndex(ctx, s.Pool, caller, *pageIndex+1)
	if err != nil || nextPageIndex == nil {
		return api.PlacemarkList{Items: placemarks}, err
	}
	return api.PlacemarkList{Items: placemarks, NextCursor: new(strconv.FormatInt(*nextPageIndex, 10))}, nil
}

// findPageIndex returns the first page from minPageIndex on in which the caller sees a placemark, or nil.
func findPageIndex(ctx context.Context, db postgres.Querier, caller feature.Caller, minPageIndex int64) (*int64, error) {
	return postgres.QueryValue[*int64](ctx, db, `
		SELECT least(
			(SELECT min(seq) FROM placemarks WHERE farm_id = $2 AND seq >= $3),
			(SELECT min(seq) FROM `+sharedPlacemarks+` WHERE seq >= $3)
		) / $4`,
		caller.UserID, caller.FarmID, minPageIndex*pageSpan, pageSpan)
}

func listPage(ctx context.Context, db postgres.Querier, caller feature.Caller, pageIndex int64) ([]api.Placemark, error) {
	ids, err := postgres.QueryValues[uuid.UUID](ctx, db, `
		SELECT id FROM placemarks WHERE farm_id = $2 AND seq >= $3 AND seq < $4
		UNION ALL
		SELECT id FROM `+sharedPlacemarks+` WHERE seq >= $3 AND seq < $4`,
		caller.UserID, caller.FarmID, pageIndex*pageSpan, (pageIndex+1)*pageSpan)
	if err != nil {
		return nil, err
	}
	placemarks, err := listByIDs(ctx, db, ids)
	for index, placemark := range placemarks {
		if placemark.FarmID != caller.FarmID {
			placemarks[index] = redactForFriend(placemark, caller.UserID)
		}
	}
	return placemarks, err
}

// parsePageIndex decodes a cursor. Unlike a keyset cursor, it does not depend on the content of the previous page.
func parsePageIndex(cursor *string) (int64, error) {
	if cursor == nil || *cursor == "" {
		return 0, nil
	}
	pageIndex, err := strconv.ParseInt(*cursor, 10, 32)
	if err != nil || pageIndex < 0 {
		return 0, apperror.NewValidationFailed("cursor is not a nextCursor value of this list")
	}
	return pageIndex, nil
}
