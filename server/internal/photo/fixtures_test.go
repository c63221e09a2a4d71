package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// filesPerPhoto counts the full image and the thumbnail.
const filesPerPhoto = 2

// fixture is a farm with one placemark.
type fixture struct {
	*Farm
	t           *testing.T
	server      *Server
	placemarkID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := StartServer(t)
	farm := server.CreateFarm("North Field")
	placemark, _ := farm.AddPlacemark(farm.Owner)
	return fixture{Farm: farm, t: t, server: server, placemarkID: placemark.ID}
}

func (f fixture) newForm(file []byte) PhotoForm {
	return PhotoForm{ID: uuid.NewString(), OwnerType: "placemark", OwnerID: f.placemarkID.String(), File: file}
}

func (f fixture) uploadFile(file []byte) api.Photo {
	f.t.Helper()
	return DecodeBody[api.Photo](f.Owner.SendPhotoForm(f.newForm(file)))
}

func (f fixture) uploadPhoto() api.Photo {
	f.t.Helper()
	return f.uploadFile(NewJPEG(f.t, 80, 60))
}

// uploadTaskPhoto adds a photo to a task that only the farm's owner can see.
func (f fixture) uploadTaskPhoto() api.Photo {
	f.t.Helper()
	taskID := uuid.New()
	f.Owner.Post(f.Path+"/tasks", JSON{"id": taskID, "title": "Change tractor oil", "assigneeId": f.Owner.ID}).RequireSuccess()
	return DecodeBody[api.Photo](f.Owner.UploadPhoto(uuid.New(), api.PhotoOwnerTypeTask, taskID))
}

func (f fixture) countFiles() int {
	f.t.Helper()
	entries, err := os.ReadDir(f.server.Config.PhotoDirectory)
	require.NoError(f.t, err)
	return len(entries)
}

func getPhotoPath(photo api.Photo) string {
	return "/photos/" + photo.ID.String()
}

func readSample(t *testing.T, fileName string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return data
}

func decodeImage(t *testing.T, response Response) image.Image {
	t.Helper()
	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	pixels, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return pixels
}
