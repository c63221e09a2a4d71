// Package photo stores photos on disk.
package photo

import (
	"headland/internal/feature"
)

// Service implements the operations of this package.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, _ string, _ Owners) (*Service, error) {
	return &Service{Dependencies: dependencies}, nil
}
