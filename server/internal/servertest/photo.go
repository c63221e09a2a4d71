package servertest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
)

// PhotoForm holds the parts of a request to POST /photos. A nil File is omitted.
type PhotoForm struct {
	ID        string
	OwnerType string
	OwnerID   string
	File      []byte
}

// NewJPEG returns a black JPEG of the given size.
func NewJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return buffer.Bytes()
}

// EncodeBody returns the form as a request body with its content type.
func (f PhotoForm) EncodeBody(t testing.TB) (body []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	require.NoError(t, writer.WriteField("id", f.ID))
	require.NoError(t, writer.WriteField("ownerType", f.OwnerType))
	require.NoError(t, writer.WriteField("ownerId", f.OwnerID))
	if f.File != nil {
		part, err := writer.CreateFormFile("file", "photo.jpg")
		require.NoError(t, err)
		_, err = part.Write(f.File)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return buffer.Bytes(), writer.FormDataContentType()
}

// SendPhotoForm posts form to /photos.
func (c *Client) SendPhotoForm(form PhotoForm) Response {
	body, contentType := form.EncodeBody(c.Server.t)
	return c.SendRequest(http.MethodPost, "/photos", http.Header{"Content-Type": {contentType}}, bytes.NewReader(body))
}

// UploadPhoto uploads a JPEG of 80 × 60 px.
func (c *Client) UploadPhoto(photoID uuid.UUID, ownerType api.PhotoOwnerType, ownerID uuid.UUID) Response {
	return c.SendPhotoForm(PhotoForm{
		ID: photoID.String(), OwnerType: string(ownerType), OwnerID: ownerID.String(), File: NewJPEG(c.Server.t, 80, 60),
	})
}
