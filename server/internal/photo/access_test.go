package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	. "headland/internal/servertest"
)

func TestPhotoIsReadableByThoseWhoSeeItsOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	placemarkPhoto, taskPhoto := getPhotoPath(f.uploadPhoto()), getPhotoPath(f.uploadTaskPhoto())
	member := f.AddMember("Tom Keller")
	friend, _ := f.AddFriend("Rob Fischer")
	testCases := []struct {
		name           string
		client         *Client
		path           string
		expectedStatus int
	}{
		{"member, placemark", member, placemarkPhoto, http.StatusOK},
		{"friend, placemark not shared", friend, placemarkPhoto, http.StatusNotFound},
		{"admin of another farm", f.server.CreateFarm("South Field").Owner, placemarkPhoto, http.StatusNotFound},
		{"no token", f.server.NewAnonymousClient(), placemarkPhoto, http.StatusUnauthorized},
		{"assignee, task", f.Owner, taskPhoto, http.StatusOK},
		{"uninvolved member, task", member, taskPhoto, http.StatusNotFound},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedStatus, testCase.client.Get(testCase.path).Status)
			assert.Equal(t, testCase.expectedStatus, testCase.client.Get(testCase.path+"?size=thumbnail").Status)
		})
	}
}

func TestHiddenPhotoIsIndistinguishableFromMissingOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := getPhotoPath(f.uploadPhoto())
	outsider := f.server.CreateUser("Dana Cole")
	responseWhileStored := outsider.Get(path)

	f.Owner.Delete(path).RequireSuccess()

	assert.Equal(t, outsider.Get(path).Body, responseWhileStored.Body)
}

func TestUploadToHiddenOwnerIsRefusedAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.server.CreateUser("Dana Cole").SendPhotoForm(f.newForm(NewJPEG(t, 80, 60)))

	response.RequireError(t, http.StatusNotFound, "not_found")
	assert.Zero(t, f.countFiles())
}

func TestDeletingPlacemarkPhotoRemovesItsFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := getPhotoPath(f.uploadPhoto())

	f.Owner.Delete(path).RequireSuccess()

	assert.Zero(t, f.countFiles())
}

func TestTaskPhotoCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Owner.Delete(getPhotoPath(f.uploadTaskPhoto())).RequireError(t, http.StatusForbidden, "forbidden")
}
