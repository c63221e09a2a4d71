package track

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
	"github.com/twpayne/go-polyline"
)

const (
	// chunkSize is the number of seq values per chunk. Stored chunks and the app depend on it.
	chunkSize = 250
	// simplificationToleranceM is half of a narrow working width, so that adjacent passes stay apart.
	simplificationToleranceM = 1.5
)

type chunk struct {
	Index       int         `json:"index"`
	Polyline    string      `json:"polyline"`
	Accumulator accumulator `json:"accumulator"`
}

// buildChunks adds points, which run in seq order from the start of a chunk to the end of the track, to state. Each
// chunk's line starts where the previous one ends.
func buildChunks(state *accumulator, points []point) []chunk {
	chunks := []chunk{}
	for len(points) > 0 {
		index := points[0].Seq / chunkSize
		pointCount := slices.IndexFunc(points, func(other point) bool { return other.Seq/chunkSize != index })
		isLast := pointCount < 0
		if isLast {
			pointCount = len(points)
		}
		vertices := collectVertices(state, points[:pointCount], isLast)
		chunks = append(chunks, chunk{Index: index, Polyline: encodeSimplifiedLine(vertices), Accumulator: *state})
		points = points[pointCount:]
	}
	return chunks
}

// collectVertices adds points to state and returns those to draw, which excludes outliers.
func collectVertices(state *accumulator, points []point, includesCandidate bool) []*point {
	var vertices []*point
	if state.Retained != nil {
		vertices = append(vertices, state.Retained)
	}
	for _, next := range points {
		if state.addPoint(&next) && !startsWithJump(state) {
			vertices = append(vertices, state.Retained)
		}
	}
	if includesCandidate && (state.Retained == nil || !isJump(state.Retained, state.Candidate)) {
		vertices = append(vertices, state.Candidate)
	}
	return vertices
}

// startsWithJump detects a wrong first position, which has no predecessor and so is never classified as an outlier.
func startsWithJump(state *accumulator) bool {
	return state.RetainedDistanceM == 0 && isJump(state.Retained, state.Candidate)
}

func encodeSimplifiedLine(vertices []*point) string {
	if len(vertices) == 0 {
		return ""
	}
	// Scaling the longitude gives both axes the same length per unit.
	longitudeScale := math.Cos(vertices[0].Lat * radiansPerDegree)
	line := make(orb.LineString, len(vertices))
	for index, vertex := range vertices {
		line[index] = orb.Point{vertex.Lng * longitudeScale, vertex.Lat}
	}
	const toleranceDegrees = simplificationToleranceM / (earthRadiusM * radiansPerDegree)
	var coordinates [][]float64
	for _, vertex := range simplify.DouglasPeucker(toleranceDegrees).LineString(line) {
		coordinates = append(coordinates, []float64{vertex.Y(), vertex.X() / longitudeScale})
	}
	return string(polyline.EncodeCoords(coordinates))
}
