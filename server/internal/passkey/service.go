// Package passkey registers passkeys and signs users in with them.
package passkey

import (
	"headland/internal/config"
	"headland/internal/feature"
)

// Service implements the operations of this package.
type Service struct {
	feature.Dependencies
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, _ config.Config) (*Service, error) {
	return &Service{Dependencies: dependencies}, nil
}
