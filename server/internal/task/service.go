// Package task manages tasks and their history.
package task

import (
	"headland/internal/feature"
	"headland/internal/photo"
	"headland/internal/push"
)

// Service implements the operations of this package.
type Service struct {
	feature.Dependencies
	photo.Owner
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, _ *push.Service) *Service {
	return &Service{Dependencies: dependencies}
}
