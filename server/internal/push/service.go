// Package push notifies users.
package push

import (
	"headland/internal/feature"
)

// Service implements the operations of this package.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, _ Sender) *Service {
	return &Service{Dependencies: dependencies}
}
