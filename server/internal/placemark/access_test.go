package placemark_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// actionStatuses holds the HTTP status of each action.
type actionStatuses struct {
	Create, Read, ReadPhoto, Edit, AddPhoto, DeletePhoto, Share, ChangeVisibility, Delete int
}

func TestPermissionsByRole(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	creator, member, formerMember := farm.AddMember("Tom Keller"), farm.AddMember("Maria Silva"), farm.AddMember("Paul Hayes")
	farm.RemoveMember(formerMember)
	sharedFriend, _ := farm.AddFriend("Rob Fischer")
	otherFriend, _ := farm.AddFriend("Dana Cole")
	stranger := s.CreateFarm("South Field").Owner
	cases := map[string]struct {
		client   *Client
		expected actionStatuses
	}{
		"admin":                  {farm.Owner, actionStatuses{200, 200, 200, 200, 200, 204, 200, 200, 204}},
		"creator":                {creator, actionStatuses{200, 200, 200, 200, 200, 204, 200, 200, 204}},
		"member":                 {member, actionStatuses{200, 200, 200, 200, 200, 204, 403, 403, 403}},
		"friend with a share":    {sharedFriend, actionStatuses{404, 200, 200, 403, 403, 403, 403, 403, 403}},
		"friend without a share": {otherFriend, actionStatuses{404, 404, 404, 404, 404, 404, 404, 404, 404}},
		"former member":          {formerMember, actionStatuses{404, 404, 404, 404, 404, 404, 404, 404, 404}},
		"admin of another farm":  {stranger, actionStatuses{404, 404, 404, 404, 404, 404, 404, 404, 404}},
	}
	for role, testCase := range cases {
		client := testCase.client
		placemark, path := farm.AddPlacemark(creator, sharedFriend)
		photoPath := "/photos/" + addPhotos(creator, placemark.ID, 1).String()

		actual := actionStatuses{
			Create:           client.Post(farm.Path+"/placemarks", NewPlacemarkBody(nil)).Status,
			Read:             client.Get(path).Status,
			ReadPhoto:        client.Get(photoPath).Status,
			Edit:             client.Patch(path, JSON{"name": "Gate", "updatedAt": s.Now()}).Status,
			AddPhoto:         client.UploadPhoto(uuid.New(), api.PhotoOwnerTypePlacemark, placemark.ID).Status,
			DeletePhoto:      client.Delete(photoPath).Status,
			Share:            client.Put(path+"/shares/"+otherFriend.ID.String(), nil).Status,
			ChangeVisibility: client.Patch(path, JSON{"visibility": "farm", "updatedAt": s.Now()}).Status,
			Delete:           client.Delete(path).Status,
		}

		assert.Equal(t, testCase.expected, actual, role)
	}
}
