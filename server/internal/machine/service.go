// Package machine manages a farm's machines.
package machine

import (
	"headland/internal/feature"
)

// Service implements the operations of this package.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
