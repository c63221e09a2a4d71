// Package auth signs users in with e-mailed codes and authenticates their bearer tokens.
package auth

import (
	"context"
	"crypto/sha256"
	"time"

	"headland/internal/feature"
	"headland/internal/mail"
)

// ExpireCredentialsJob names the periodic job that deletes expired codes and tokens.
const ExpireCredentialsJob = "expire_credentials"

// Service implements sign-in and authentication.
type Service struct {
	feature.Dependencies
	mailSender mail.Sender
}

// NewService returns the service and schedules its periodic job.
func NewService(dependencies feature.Dependencies, mailSender mail.Sender) *Service {
	service := &Service{Dependencies: dependencies, mailSender: mailSender}
	service.Jobs.AddPeriodicJob(ExpireCredentialsJob, 10*time.Minute, service.expireCredentials)
	return service
}

func (s *Service) expireCredentials(ctx context.Context) error {
	now := s.Clock.Now()
	if err := deleteCodesCreatedBefore(ctx, s.Pool, now.Add(-codeRequestWindow)); err != nil {
		return err
	}
	return deleteTokensUnusedSince(ctx, s.Pool, now.Add(-tokenIdleTimeout))
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
