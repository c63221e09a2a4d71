package photo

import (
	"bytes"
	"encoding/binary"

	"headland/internal/apperror"
)

// JPEG markers, from ITU-T T.81 table B.1. Each follows a markerPrefix byte.
const (
	markerPrefix       = 0xFF
	markerFirstRestart = 0xD0
	markerLastRestart  = 0xD7
	markerStartOfImage = 0xD8
	markerEndOfImage   = 0xD9
	markerStartOfScan  = 0xDA
	markerFirstApp     = 0xE0
	markerLastApp      = 0xEF
	markerComment      = 0xFE
)

// maxSegmentCount is far above what an encoder writes. It bounds the memory that splitSegments allocates.
const maxSegmentCount = 10_000

// colorSegmentNames identify the application segments that a decoder needs to reproduce colors.
var colorSegmentNames = []string{"JFIF\x00", "ICC_PROFILE\x00", "Adobe"}

// segment is a marker with everything up to the next one, which for a scan includes the compressed pixels.
type segment struct {
	marker byte
	// payload is the part of encoded that the segment's length field covers.
	payload []byte
	encoded []byte
}

// splitSegments returns the segments from the start of the image to its end. Anything after the end is dropped.
func splitSegments(data []byte) ([]segment, error) {
	if !bytes.HasPrefix(data, []byte{markerPrefix, markerStartOfImage}) {
		return nil, apperror.NewValidationFailed("file is not a JPEG")
	}
	segments := []segment{{marker: markerStartOfImage, encoded: data[:2]}}
	for remainder := data[findMarker(data, 2):]; len(remainder) >= 2 && len(segments) < maxSegmentCount; {
		if remainder[1] == markerEndOfImage {
			return append(segments, segment{marker: markerEndOfImage, encoded: remainder[:2]}), nil
		}
		if len(remainder) < 4 {
			break
		}
		payloadEnd := 2 + int(binary.BigEndian.Uint16(remainder[2:]))
		if payloadEnd < 4 || payloadEnd > len(remainder) {
			break
		}
		segmentEnd := findMarker(remainder, payloadEnd)
		segments = append(segments, segment{marker: remainder[1], payload: remainder[4:payloadEnd], encoded: remainder[:segmentEnd]})
		remainder = remainder[segmentEnd:]
	}
	return nil, apperror.NewValidationFailed("file is a truncated or corrupt JPEG")
}

// findMarker returns the index of the first marker from startIndex that begins a segment, or len(data).
func findMarker(data []byte, startIndex int) int {
	for index := startIndex; index+1 < len(data); index++ {
		marker := data[index+1]
		isPartOfScan := marker == 0 || (marker >= markerFirstRestart && marker <= markerLastRestart)
		if data[index] == markerPrefix && marker != markerPrefix && !isPartOfScan {
			return index
		}
	}
	return len(data)
}

func (s segment) isMetadata() bool {
	if s.marker < markerFirstApp || s.marker > markerLastApp {
		return s.marker == markerComment
	}
	for _, name := range colorSegmentNames {
		if bytes.HasPrefix(s.payload, []byte(name)) {
			return false
		}
	}
	return true
}

// stripMetadata returns the JPEG without EXIF, XMP, IPTC and comments. The pixels are not compressed again.
func stripMetadata(segments []segment) []byte {
	var data []byte
	for _, segment := range segments {
		if !segment.isMetadata() {
			data = append(data, segment.encoded...)
		}
	}
	return data
}

func countScans(segments []segment) int {
	scanCount := 0
	for _, segment := range segments {
		if segment.marker == markerStartOfScan {
			scanCount++
		}
	}
	return scanCount
}
