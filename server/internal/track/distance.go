package track

import "math"

const (
	earthRadiusM     = 6_371_008.8
	radiansPerDegree = math.Pi / 180
	maxSpeedMps      = 25
)

type point struct {
	Seq          int     `json:"seq"`
	Lat          float64 `json:"lat"`
	Lng          float64 `json:"lng"`
	RecordedAtMs int64   `json:"recordedAtMs"`
}

// accumulator is the streaming state of the distance function, which sums the segments between points in seq order,
// without outliers and jumps. The app implements the same function; testdata/distance-vectors.json checks both.
type accumulator struct {
	// Retained is the newest point that is known not to be an outlier.
	Retained *point `json:"retained"`
	// Candidate is the newest point. Its successor decides whether it is an outlier.
	Candidate *point `json:"candidate"`
	// RetainedDistanceM is the distance up to Retained.
	RetainedDistanceM float64 `json:"retainedDistanceM"`
}

// addPoint reports whether next caused the previous candidate to be retained.
func (a *accumulator) addPoint(next *point) bool {
	candidate := a.Candidate
	if candidate != nil && candidate.RecordedAtMs == next.RecordedAtMs {
		return false
	}
	a.Candidate = next
	if candidate == nil || (a.Retained != nil && isOutlier(a.Retained, candidate, next)) {
		return false
	}
	a.RetainedDistanceM += getCountedLengthM(a.Retained, candidate)
	a.Retained = candidate
	return true
}

// getTotalDistanceM includes the provisional segment to the candidate.
func (a *accumulator) getTotalDistanceM() float64 {
	return a.RetainedDistanceM + getCountedLengthM(a.Retained, a.Candidate)
}

func getCountedLengthM(from, to *point) float64 {
	if from == nil || isJump(from, to) {
		return 0
	}
	return getDistanceM(from, to)
}

func isOutlier(previous, current, next *point) bool {
	if !isJump(previous, current) && !isJump(current, next) {
		return false
	}
	return getDistanceM(previous, next) < min(getDistanceM(previous, current), getDistanceM(current, next))
}

func isJump(from, to *point) bool {
	return getDistanceM(from, to) > maxSpeedMps*float64(to.RecordedAtMs-from.RecordedAtMs)/1000
}

// getDistanceM returns the haversine distance.
func getDistanceM(from, to *point) float64 {
	latitudeSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	longitudeSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	longitudeScale := math.Cos(from.Lat*radiansPerDegree) * math.Cos(to.Lat*radiansPerDegree)
	haversine := latitudeSine*latitudeSine + longitudeScale*longitudeSine*longitudeSine
	return 2 * earthRadiusM * math.Asin(min(1, math.Sqrt(haversine)))
}
