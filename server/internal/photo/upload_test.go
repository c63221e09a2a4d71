package photo_test

import (
	"bufio"
	"bytes"
	"fmt"
	"image"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func TestUploadReturnsPhotoWithoutStoragePath(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := uuid.New()

	response := f.Owner.UploadPhoto(id, api.PhotoOwnerTypePlacemark, f.placemarkID)

	expected := api.Photo{
		ID: id, OwnerType: api.PhotoOwnerTypePlacemark, OwnerID: f.placemarkID, Width: 80, Height: 60, CreatedAt: f.server.Now(),
	}
	assert.Equal(t, expected, DecodeBody[api.Photo](response))
	assert.NotContains(t, DecodeBody[JSON](response), "storagePath")
}

func TestCleanJPEGIsServedUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	file := NewJPEG(t, 800, 600)

	photo := f.uploadFile(file)

	assert.Equal(t, file, f.Owner.Get(getPhotoPath(photo)).Body)
}

func TestRotatedUploadHasUprightDimensionsAndThumbnail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	photo := f.uploadFile(readSample(t, "orientation-6.jpg"))

	assert.Equal(t, image.Pt(800, 600), image.Pt(photo.Width, photo.Height))
	assert.Equal(t, image.Pt(640, 480), decodeImage(t, f.Owner.Get(getPhotoPath(photo)+"?size=thumbnail")).Bounds().Size())
}

func TestInvalidUploadIsRefusedAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	changesByExpectedMessage := map[string]func(*PhotoForm){
		"not a JPEG":             func(form *PhotoForm) { form.File = readSample(t, "alpha-channel.png") },
		"truncated":              func(form *PhotoForm) { form.File = readSample(t, "truncated.jpg") },
		"4097 × 8 px":            func(form *PhotoForm) { form.File = NewJPEG(t, 4097, 8) },
		"file is required":       func(form *PhotoForm) { form.File = nil },
		"id must be a UUID":      func(form *PhotoForm) { form.ID = "../photo" },
		"nil UUID":               func(form *PhotoForm) { form.ID = uuid.Nil.String() },
		"ownerType must be":      func(form *PhotoForm) { form.OwnerType = "machine" },
		"ownerId must be a UUID": func(form *PhotoForm) { form.OwnerID = "" },
	}
	for expectedMessage, changeForm := range changesByExpectedMessage {
		t.Run(expectedMessage, func(t *testing.T) {
			form := f.newForm(NewJPEG(t, 80, 60))
			changeForm(&form)

			errorBody := f.Owner.SendPhotoForm(form).RequireError(t, http.StatusBadRequest, "validation_failed")

			assert.Contains(t, errorBody.Message, expectedMessage)
			assert.Zero(t, f.countFiles())
		})
	}
}

func TestFileAtBothLimitsIsAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	file := make([]byte, 10_000_000)
	copy(file, NewJPEG(t, 4096, 8))

	assert.Equal(t, 4096, f.uploadFile(file).Width)
}

func TestOversizedFileIsRefusedAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Owner.SendPhotoForm(f.newForm(make([]byte, 10_000_001)))

	response.RequireError(t, http.StatusRequestEntityTooLarge, "payload_too_large")
	assert.Zero(t, f.countFiles())
}

func TestTextPartAboveBodyLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Owner.SendPhotoForm(PhotoForm{ID: strings.Repeat("0", 40<<20)})

	response.RequireError(t, http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestJSONBodyIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Owner.Post("/photos", JSON{}).RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestCompleteRequestWithUnfinishedFormIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body, contentType := f.newForm(readSample(t, "orientation-1.jpg")).EncodeBody(t)

	response := f.Owner.SendRequest(
		http.MethodPost, "/photos", http.Header{"Content-Type": {contentType}}, bytes.NewReader(body[:len(body)/2]))

	response.RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestUploadCutOffByConnectionIsRetryableAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body, contentType := f.newForm(readSample(t, "orientation-1.jpg")).EncodeBody(t)
	connection, err := net.Dial("tcp", strings.TrimPrefix(f.server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprintf(connection,
		"POST /photos HTTP/1.1\r\nHost: headland.test\r\nAuthorization: Bearer %s\r\n"+
			"Content-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		f.Owner.Token, contentType, len(body), body[:len(body)/2])
	require.NoError(t, err)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
	assert.Zero(t, f.countFiles())
}

func TestFailedDiskWriteIsRetryable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, os.Remove(f.server.Config.PhotoDirectory))

	response := f.Owner.SendPhotoForm(f.newForm(NewJPEG(t, 80, 60)))

	response.RequireError(t, http.StatusServiceUnavailable, "unavailable")
	assert.Zero(t, f.server.CountRows("photos"))
}

func TestConcurrentUploadsWithOneIDStoreOnePhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	form := f.newForm(NewJPEG(t, 80, 60))

	responses := RunConcurrently(5, func(int) Response { return f.Owner.SendPhotoForm(form) })

	for _, response := range responses {
		assert.Equal(t, form.ID, DecodeBody[api.Photo](response).ID.String())
	}
	assert.Equal(t, filesPerPhoto, f.countFiles())
}

func TestRepeatedUploadKeepsFirstFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photo := f.uploadFile(NewJPEG(t, 16, 16))

	repeated := DecodeBody[api.Photo](f.Owner.UploadPhoto(photo.ID, photo.OwnerType, photo.OwnerID))

	assert.Equal(t, photo, repeated)
	assert.Equal(t, image.Pt(16, 16), decodeImage(t, f.Owner.Get(getPhotoPath(photo))).Bounds().Size())
}

func TestIDOfAnotherUsersPhotoIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photo := f.uploadPhoto()

	response := f.AddMember("Tom Keller").UploadPhoto(photo.ID, photo.OwnerType, photo.OwnerID)

	response.RequireError(t, http.StatusNotFound, "not_found")
	assert.Equal(t, filesPerPhoto, f.countFiles())
}
