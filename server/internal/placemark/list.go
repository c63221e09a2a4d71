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
const pageSpan = 250

// visiblePlacemarks selects the id and seq of each placemark that the user $1, a member of the farm $2, may see.
const visiblePlacemarks = `(
	SELECT id, seq FROM placemarks WHERE farm_id = $2
	UNION ALL
	SELECT placemarks.id, seq
	FROM friendships
	JOIN placemark_shares ON friendship_id = friendships.id
	JOIN placemarks ON placemarks.id = placemark_id
	WHERE provider_user_id = $1
) AS visible`

// ListPlacemarks returns one page of the placemarks of the caller's farm and those shared with the caller.
func (s *Service) ListPlacemarks(ctx context.Context, caller feature.Caller, cursor *string) (api.PlacemarkList, error) {
	pageIndex, err := parsePageIndex(cursor)
	if err != nil {
		return api.PlacemarkList{}, err
	}
	startSeq, endSeq := pageIndex*pageSpan, (pageIndex+1)*pageSpan
	ids, err := postgres.QueryValues[uuid.UUID](ctx, s.Pool,
		`SELECT id FROM `+visiblePlacemarks+` WHERE seq >= $3 AND seq < $4`, caller.UserID, caller.FarmID, startSeq, endSeq)
	if err != nil {
		return api.PlacemarkList{}, err
	}
	placemarks, err := listByIDs(ctx, s.Pool, ids)
	if err != nil {
		return api.PlacemarkList{}, err
	}
	for index, placemark := range placemarks {
		if placemark.FarmID != caller.FarmID {
			placemarks[index] = redactForFriend(placemark, caller.UserID)
		}
	}
	nextCursor, err := postgres.QueryValue[*string](ctx, s.Pool,
		`SELECT (min(seq) / $4)::text FROM `+visiblePlacemarks+` WHERE seq >= $3`,
		caller.UserID, caller.FarmID, endSeq, pageSpan)
	return api.PlacemarkList{Items: placemarks, NextCursor: nextCursor}, err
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
