package push

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
)

// maxSendAttempts spans about 80 minutes with River's backoff.
const maxSendAttempts = 8

// sendArgs holds only ids, because River keeps the arguments of finished jobs and a text can name a deleted user.
type sendArgs struct {
	NotificationIDs []uuid.UUID `json:"notificationIds"`
}

func (sendArgs) Kind() string { return "send_notifications" }

func (sendArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: maxSendAttempts} }

// sendNotifications tries every recipient. A retry of the job skips those for whom the send has succeeded.
func (s *Service) sendNotifications(ctx context.Context, job *river.Job[sendArgs]) error {
	notifications, err := listUnsentNotifications(ctx, s.Pool, job.Args.NotificationIDs)
	if err != nil {
		return err
	}
	var sendErrors []error
	for _, notification := range notifications {
		if err := s.sendNotification(ctx, notification); err != nil {
			slog.WarnContext(ctx, "push failed", "notificationId", notification.ID, "attempt", job.Attempt, "error", err)
			sendErrors = append(sendErrors, err)
		}
	}
	return errors.Join(sendErrors...)
}

func (s *Service) sendNotification(ctx context.Context, notification unsentNotification) error {
	err := s.sender.Send(ctx, notification.UserID, notification.Title, notification.Body, notification.Data)
	if err != nil {
		return err
	}
	return markNotificationSent(ctx, s.Pool, notification.ID)
}
