// Package friend manages the friendships between farms and service providers.
package friend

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
