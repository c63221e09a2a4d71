package placemark_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func addPhotos(client *Client, placemarkID uuid.UUID, count int) (lastPhotoID uuid.UUID) {
	for range count {
		lastPhotoID = uuid.New()
		client.UploadPhoto(lastPhotoID, api.PhotoOwnerTypePlacemark, placemarkID).RequireSuccess()
	}
	return lastPhotoID
}

func TestSeventhPhotoIsRefused(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	placemark, _ := farm.AddPlacemark(farm.Owner)
	addPhotos(farm.Owner, placemark.ID, 6)

	response := farm.Owner.UploadPhoto(uuid.New(), api.PhotoOwnerTypePlacemark, placemark.ID)

	assert.Contains(t, response.RequireError(t, http.StatusConflict, "photo_limit").Message, "maximum of 6 photos")
}

func TestPhotoLimitHoldsInParallelUploads(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	placemark, path := farm.AddPlacemark(farm.Owner)

	statuses := RunConcurrently(8, func(int) int {
		return farm.Owner.UploadPhoto(uuid.New(), api.PhotoOwnerTypePlacemark, placemark.ID).Status
	})

	assert.ElementsMatch(t, []int{200, 200, 200, 200, 200, 200, 409, 409}, statuses)
	assert.Len(t, DecodeBody[api.Placemark](farm.Owner.Get(path)).Photos, 6)
}

func TestRepeatedUploadOfTheSixthPhotoSucceeds(t *testing.T) {
	t.Parallel()
	farm := StartServer(t).CreateFarm("North Field")
	placemark, _ := farm.AddPlacemark(farm.Owner)
	photoID := addPhotos(farm.Owner, placemark.ID, 6)

	response := farm.Owner.UploadPhoto(photoID, api.PhotoOwnerTypePlacemark, placemark.ID)

	assert.Equal(t, photoID, DecodeBody[api.Photo](response).ID)
}

func TestPhotoDoesNotChangeUpdatedAt(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	placemark, path := farm.AddPlacemark(farm.Owner)
	s.AdvanceClock(time.Minute)

	addPhotos(farm.Owner, placemark.ID, 1)

	assert.Equal(t, placemark.UpdatedAt, DecodeBody[api.Placemark](farm.Owner.Get(path)).UpdatedAt)
}

func TestDeletingAPlacemarkDeletesItsPhotos(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	placemark, path := farm.AddPlacemark(farm.Owner)
	addPhotos(farm.Owner, placemark.ID, 2)

	farm.Owner.Delete(path).RequireSuccess()

	assert.Zero(t, s.CountRows("photos"))
}
