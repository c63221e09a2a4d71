package photo

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"strings"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/apperror"
)

const (
	maxFileBytes  = 10_000_000
	maxFieldBytes = 100
	maxPartCount  = 16
)

// receiveForm streams the part "file" to uploadPath and returns a photo with the values of the other parts.
func receiveForm(ctx context.Context, form *multipart.Reader, uploadPath string) (api.Photo, error) {
	fields, err := readParts(form, uploadPath)
	_, isStorageError := errors.AsType[*fs.PathError](err)
	sizeError, exceedsBodyLimit := errors.AsType[*http.MaxBytesError](err)
	switch {
	case ctx.Err() != nil:
		// net/http cancels ctx when a read from the connection fails. A client retries a 5xx, but not a 4xx.
		return api.Photo{}, apperror.NewUnavailable("request body was not received completely")
	case err == nil:
		return parseFields(fields)
	case isRefusal(err):
		return api.Photo{}, err
	case exceedsBodyLimit:
		return api.Photo{}, apperror.NewPayloadTooLarge("request body exceeds %d bytes", sizeError.Limit)
	case isStorageError:
		return api.Photo{}, reportStorageFailure(ctx, err)
	default:
		return api.Photo{}, apperror.NewValidationFailed("request body is not a complete multipart form")
	}
}

// readParts returns the text of each part by name. The part "file" has an empty text.
func readParts(form *multipart.Reader, uploadPath string) (map[string]string, error) {
	fields := map[string]string{}
	for range maxPartCount + 1 {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return fields, nil
		}
		if err != nil {
			return nil, err
		}
		var text []byte
		if part.FormName() == "file" {
			err = receiveFile(part, uploadPath)
			// The rest of a refused file is read, up to the router's body limit, so that the client gets the response.
			_, _ = io.Copy(io.Discard, part)
		} else {
			text, err = io.ReadAll(io.LimitReader(part, maxFieldBytes))
		}
		if err != nil {
			return nil, err
		}
		fields[part.FormName()] = strings.TrimSpace(string(text))
	}
	return nil, apperror.NewValidationFailed("form has more than %d parts", maxPartCount)
}

func receiveFile(part io.Reader, uploadPath string) error {
	file, err := os.Create(uploadPath)
	if err != nil {
		return err
	}
	byteCount, err := io.Copy(file, io.LimitReader(part, maxFileBytes+1))
	if byteCount > maxFileBytes {
		err = apperror.NewPayloadTooLarge("file exceeds %d bytes", maxFileBytes)
	}
	return errors.Join(err, file.Close())
}

func parseFields(fields map[string]string) (photo api.Photo, err error) {
	if photo.ID, err = uuid.Parse(fields["id"]); err != nil || photo.ID == uuid.Nil {
		return photo, apperror.NewValidationFailed("id must be a UUID other than the nil UUID")
	}
	if photo.OwnerType = api.PhotoOwnerType(fields["ownerType"]); !photo.OwnerType.Valid() {
		return photo, apperror.NewValidationFailed("ownerType must be task, placemark or message")
	}
	if photo.OwnerID, err = uuid.Parse(fields["ownerId"]); err != nil || photo.OwnerID == uuid.Nil {
		return photo, apperror.NewValidationFailed("ownerId must be a UUID other than the nil UUID")
	}
	if _, hasFile := fields["file"]; !hasFile {
		return photo, apperror.NewValidationFailed("file is required")
	}
	return photo, nil
}
