// Package track records machine sessions and their tracks.
package track

import (
	"headland/internal/feature"
	"headland/internal/push"
)

// Service implements the operations of this package.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, _ *push.Service) *Service {
	return &Service{Dependencies: dependencies}
}
