// Package placemark manages placemarks.
package placemark

import (
	"headland/internal/feature"
	"headland/internal/photo"
)

// Service implements the operations of this package.
type Service struct {
	feature.Dependencies
	photo.Owner
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
