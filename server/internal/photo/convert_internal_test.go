package photo

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// Indexes of cornerColors. An upright sample has them at its top left, top right, bottom left and bottom right.
const (
	red = iota
	green
	blue
	yellow
)

var cornerColors = color.Palette{
	red:    color.RGBA{R: 255, A: 255},
	green:  color.RGBA{G: 160, A: 255},
	blue:   color.RGBA{B: 255, A: 255},
	yellow: color.RGBA{R: 255, G: 255, A: 255},
}

func readTestFile(t *testing.T, fileName string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return data
}

func requireConversion(t *testing.T, data []byte) convertedPhoto {
	t.Helper()
	converted, err := convertJPEG(data)
	require.NoError(t, err)
	return converted
}

func readCornerColors(t *testing.T, data []byte) []int {
	t.Helper()
	pixels, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	inner := pixels.Bounds().Inset(10)
	var colorIndexes []int
	for _, y := range []int{inner.Min.Y, inner.Max.Y} {
		for _, x := range []int{inner.Min.X, inner.Max.X} {
			colorIndexes = append(colorIndexes, cornerColors.Index(pixels.At(x, y)))
		}
	}
	return colorIndexes
}

func encodeSegment(marker byte, payload []byte) []byte {
	return append(binary.BigEndian.AppendUint16([]byte{markerPrefix, marker}, uint16(len(payload)+2)), payload...)
}

// insertOrientation adds a little-endian EXIF segment to a JPEG.
func insertOrientation(data []byte, orientation byte) []byte {
	exif := append([]byte("Exif\x00\x00II*\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00"), orientation, 0, 0, 0)
	return slices.Concat(data[:2], encodeSegment(markerFirstApp+1, exif), data[2:])
}

func newSmallJPEG(t *testing.T) []byte {
	t.Helper()
	data, err := encodeJPEG(image.NewGray(image.Rect(0, 0, 16, 8)))
	require.NoError(t, err)
	return data
}

func TestSamplesBecomeUprightWithoutEXIF(t *testing.T) {
	t.Parallel()
	fileNames := []string{
		"orientation-1.jpg", "orientation-3.jpg", "orientation-6.jpg", "orientation-8.jpg", "gps-tags.jpg", "progressive.jpg",
	}
	for _, fileName := range fileNames {
		t.Run(fileName, func(t *testing.T) {
			converted := requireConversion(t, readTestFile(t, fileName))

			assert.Equal(t, image.Pt(800, 600), converted.size)
			assert.Equal(t, []int{red, green, blue, yellow}, readCornerColors(t, converted.full))
			assert.NotContains(t, string(converted.full), "Exif")
		})
	}
}

func TestMirroredOrientationsAreApplied(t *testing.T) {
	t.Parallel()
	// The source is red and green above blue and yellow.
	source := &image.Paletted{Pix: []uint8{red, green, blue, yellow}, Stride: 2, Rect: image.Rect(0, 0, 2, 2), Palette: cornerColors}
	expectedTopRows := map[uint16][]int{2: {green, red}, 4: {blue, yellow}, 5: {red, blue}, 7: {yellow, green}}
	for orientation, expectedTopRow := range expectedTopRows {
		t.Run(strconv.Itoa(int(orientation)), func(t *testing.T) {
			upright := applyOrientation(source, orientation)

			assert.Equal(t, expectedTopRow, []int{cornerColors.Index(upright.At(0, 0)), cornerColors.Index(upright.At(1, 0))})
		})
	}
}

func TestLittleEndianOrientationIsRead(t *testing.T) {
	t.Parallel()
	assert.Equal(t, image.Pt(8, 16), requireConversion(t, insertOrientation(newSmallJPEG(t), 6)).size)
}

func TestOrientationOutOfRangeIsIgnored(t *testing.T) {
	t.Parallel()
	clean := newSmallJPEG(t)
	assert.Equal(t, clean, requireConversion(t, insertOrientation(clean, 9)).full)
}

func TestMetadataBeforeAndAfterPixelsIsRemovedLosslessly(t *testing.T) {
	t.Parallel()
	clean := newSmallJPEG(t)
	endIndex := len(clean) - 2
	xmp := encodeSegment(markerFirstApp+1, []byte("<exif:GPSLatitude>52,15N"))
	comment := encodeSegment(markerComment, []byte("Anna's phone"))
	tagged := slices.Concat(clean[:2], xmp, clean[2:endIndex], comment, clean[endIndex:], []byte("vendor trailer"))

	assert.Equal(t, clean, requireConversion(t, tagged).full)
}

func TestExcessiveScanCountIsRefused(t *testing.T) {
	t.Parallel()
	clean := newSmallJPEG(t)
	scanIndex, endIndex := bytes.Index(clean, []byte{markerPrefix, markerStartOfScan}), len(clean)-2

	_, err := convertJPEG(slices.Concat(clean[:endIndex], bytes.Repeat(clean[scanIndex:endIndex], maxScanCount), clean[endIndex:]))

	assert.ErrorContains(t, err, "more than 64 JPEG scans")
}

func TestCorruptedJPEGIsConvertedOrRefused(t *testing.T) {
	t.Parallel()
	original := insertOrientation(newSmallJPEG(t), 6)
	rapid.Check(t, func(t *rapid.T) {
		data := slices.Clone(original)
		for index, value := range rapid.MapOfN(rapid.IntRange(0, len(data)-1), rapid.Byte(), 1, 4).Draw(t, "changes") {
			data[index] = value
		}

		_, err := convertJPEG(data)

		require.True(t, err == nil || isRefusal(err), "error: %v", err)
	})
}

func TestFullDiskIsNamedInError(t *testing.T) {
	t.Parallel()
	err := reportStorageFailure(t.Context(), &fs.PathError{Op: "write", Path: "A.upload", Err: syscall.ENOSPC})
	assert.EqualError(t, err, "unavailable: photo storage is full")
}
