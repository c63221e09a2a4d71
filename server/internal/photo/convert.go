package photo

import (
	"bytes"
	"image"
	"image/jpeg"

	"golang.org/x/image/draw"

	"headland/internal/apperror"
)

const (
	maxEdgePixels = 4096
	// maxScanCount bounds decoding time, because each scan visits every pixel. A progressive JPEG has about ten.
	maxScanCount        = 64
	thumbnailEdgePixels = 640
	jpegQuality         = 80
)

// convertedPhoto holds the two upright JPEGs, without metadata, that are stored for a photo.
type convertedPhoto struct {
	size      image.Point
	full      []byte
	thumbnail []byte
}

// convertJPEG returns validation_failed unless data is a complete JPEG within the limits.
func convertJPEG(data []byte) (convertedPhoto, error) {
	segments, err := splitSegments(data)
	if err != nil {
		return convertedPhoto{}, err
	}
	if countScans(segments) > maxScanCount {
		return convertedPhoto{}, apperror.NewValidationFailed("file has more than %d JPEG scans", maxScanCount)
	}
	full := stripMetadata(segments)
	pixels, err := decodeJPEG(full)
	if err != nil {
		return convertedPhoto{}, err
	}
	if orientation := readOrientation(segments); orientation != uprightOrientation {
		pixels = applyOrientation(pixels, orientation)
		if full, err = encodeJPEG(pixels); err != nil {
			return convertedPhoto{}, err
		}
	}
	thumbnail, err := encodeJPEG(scaleToThumbnail(pixels))
	return convertedPhoto{size: pixels.Bounds().Size(), full: full, thumbnail: thumbnail}, err
}

// decodeJPEG checks the dimensions in the header before it allocates any pixels.
func decodeJPEG(data []byte) (image.Image, error) {
	header, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return nil, apperror.NewValidationFailed("file has no valid JPEG header: %v", err)
	}
	if min(header.Width, header.Height) < 1 || max(header.Width, header.Height) > maxEdgePixels {
		return nil, apperror.NewValidationFailed(
			"file is %d × %d px; each side must be between 1 and %d px", header.Width, header.Height, maxEdgePixels)
	}
	pixels, err := jpeg.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, apperror.NewValidationFailed("file is a truncated or corrupt JPEG: %v", err)
	}
	return pixels, nil
}

func encodeJPEG(pixels image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	err := jpeg.Encode(&buffer, pixels, &jpeg.Options{Quality: jpegQuality})
	return buffer.Bytes(), err
}

func scaleToThumbnail(source image.Image) image.Image {
	size := source.Bounds().Size()
	longEdge := max(size.X, size.Y)
	if longEdge <= thumbnailEdgePixels {
		return source
	}
	size = size.Mul(thumbnailEdgePixels).Div(longEdge)
	thumbnail := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.BiLinear.Scale(thumbnail, thumbnail.Bounds(), source, source.Bounds(), draw.Src, nil)
	return thumbnail
}
