package servertest

import (
	"maps"

	"github.com/google/uuid"

	"headland/internal/api"
)

// NewPlacemarkBody returns a valid body that creates the gully cover "Pond drain", with overrides applied.
func NewPlacemarkBody(overrides JSON) JSON {
	body := JSON{"id": uuid.New(), "type": "gullyCover", "name": "Pond drain", "lat": 52.4, "lng": 0.26, "visibility": "farm"}
	maps.Copy(body, overrides)
	return body
}

// AddPlacemark creates a placemark that is shared with friends, and returns it with the path of its routes.
func (f *Farm) AddPlacemark(creator *Client, friends ...*Client) (api.Placemark, string) {
	creator.Server.t.Helper()
	body := NewPlacemarkBody(nil)
	if len(friends) > 0 {
		friendIDs := make([]uuid.UUID, len(friends))
		for index, friend := range friends {
			friendIDs[index] = friend.ID
		}
		body["visibility"], body["sharedFriendIds"] = "farmAndFriends", friendIDs
	}
	placemark := DecodeBody[api.Placemark](creator.Post(f.Path+"/placemarks", body))
	return placemark, "/placemarks/" + placemark.ID.String()
}
