package photo

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

const (
	orientationTag     = 0x0112
	uprightOrientation = 1
	// Orientations from firstTransposedOrientation to lastOrientation exchange width and height.
	firstTransposedOrientation = 5
	lastOrientation            = 8
)

type tiffHeader struct {
	ByteOrder       [2]byte
	Version         uint16
	DirectoryOffset uint32
}

type tiffEntry struct {
	Tag        uint16
	Type       uint16
	ValueCount uint32
	Values     [2]uint16
}

// readOrientation returns the EXIF orientation, or uprightOrientation if the tag is missing or malformed.
func readOrientation(segments []segment) uint16 {
	for _, segment := range segments {
		tiff, isEXIF := bytes.CutPrefix(segment.payload, []byte("Exif\x00\x00"))
		if !isEXIF {
			continue
		}
		for _, entry := range readFirstDirectory(tiff) {
			if value := entry.Values[0]; entry.Tag == orientationTag && value >= 1 && value <= lastOrientation {
				return value
			}
		}
		break
	}
	return uprightOrientation
}

// readFirstDirectory returns the entries that describe the main image, or nil if tiff is malformed.
func readFirstDirectory(tiff []byte) []tiffEntry {
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	var header tiffHeader
	if _, err := binary.Decode(tiff, byteOrder, &header); err != nil {
		return nil
	}
	directory := io.NewSectionReader(bytes.NewReader(tiff), int64(header.DirectoryOffset), int64(len(tiff)))
	var entryCount uint16
	if binary.Read(directory, byteOrder, &entryCount) != nil {
		return nil
	}
	entries := make([]tiffEntry, entryCount)
	if binary.Read(directory, byteOrder, entries) != nil {
		return nil
	}
	return entries
}

// applyOrientation returns source turned upright. orientation must be between 2 and 8.
func applyOrientation(source image.Image, orientation uint16) image.Image {
	size := source.Bounds().Size()
	width, height := float64(size.X), float64(size.Y)
	transforms := map[uint16]f64.Aff3{
		2: {-1, 0, width, 0, 1, 0},       // mirror horizontally
		3: {-1, 0, width, 0, -1, height}, // rotate by 180°
		4: {1, 0, 0, 0, -1, height},      // mirror vertically
		5: {0, 1, 0, 1, 0, 0},            // mirror along the main diagonal
		6: {0, -1, height, 1, 0, 0},      // rotate clockwise
		7: {0, -1, height, -1, 0, width}, // mirror along the other diagonal
		8: {0, 1, 0, -1, 0, width},       // rotate counterclockwise
	}
	if orientation >= firstTransposedOrientation {
		size = image.Pt(size.Y, size.X)
	}
	upright := image.NewRGBA(image.Rectangle{Max: size})
	draw.NearestNeighbor.Transform(upright, transforms[orientation], source, source.Bounds(), draw.Src, nil)
	return upright
}
