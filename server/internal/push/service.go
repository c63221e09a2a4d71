// Package push notifies users. A notification is queued in the transaction of its cause and sent by a job.
package push

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"headland/internal/feature"
)

// ExpireNotificationsJob names the periodic job that deletes notifications after the retention period.
const ExpireNotificationsJob = "expire_notifications"

const (
	retentionPeriod = 7 * 24 * time.Hour
	maxBodyLength   = 240
)

// Notification is a text for one or more users.
type Notification struct {
	// RecipientIDs may contain duplicates and ActorID, which are skipped.
	RecipientIDs []uuid.UUID
	// ActorID is the user who caused the notification, or uuid.Nil. Title and Body may name no other user.
	ActorID uuid.UUID
	// FarmID is the farm whose data the text reveals, or uuid.Nil.
	FarmID uuid.UUID
	Title  string
	Body   string
	// Data tells the app what a tap opens: taskId, conversationId or friendshipId.
	Data map[string]string
}

// FormatActorName returns displayName, or a substitute for a user who has not given a name.
func FormatActorName(displayName string) string {
	return cmp.Or(displayName, "Someone")
}

// Service queues, sends and lists notifications.
type Service struct {
	feature.Dependencies
	sender Sender
}

// NewService returns the service and registers its jobs. A nil sender selects the production sender.
func NewService(dependencies feature.Dependencies, sender Sender) *Service {
	if sender == nil {
		sender = inboxSender{pool: dependencies.Pool}
	}
	service := &Service{Dependencies: dependencies, sender: sender}
	river.AddWorker(service.Jobs.Workers, river.WorkFunc(service.sendNotifications))
	service.Jobs.AddPeriodicJob(ExpireNotificationsJob, time.Hour, service.expireNotifications)
	return service
}

// EnqueueNotification sends notification after tx commits. A failed send never affects tx.
func (s *Service) EnqueueNotification(ctx context.Context, tx pgx.Tx, notification Notification) error {
	notification.Body = truncateText(notification.Body, maxBodyLength)
	notificationIDs, err := insertNotifications(ctx, tx, notification, s.Clock.Now())
	if err != nil || len(notificationIDs) == 0 {
		return err
	}
	_, err = s.Jobs.InsertTx(ctx, tx, sendArgs{NotificationIDs: notificationIDs}, nil)
	return err
}

func (s *Service) expireNotifications(ctx context.Context) error {
	return deleteNotificationsCreatedBefore(ctx, s.Pool, s.Clock.Now().Add(-retentionPeriod))
}

func truncateText(text string, maxLength int) string {
	if codePoints := []rune(text); len(codePoints) > maxLength {
		return string(codePoints[:maxLength-1]) + "…"
	}
	return text
}
