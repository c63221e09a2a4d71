package push

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"headland/internal/api"
	"headland/internal/event"
	"headland/internal/feature"
	"headland/internal/pagination"
)

const pageSize = 100

// inboxSender is the production Sender. It stores a notification in the user's inbox, from which a phone without a
// socket fetches it, and sends it to the user's open sockets.
type inboxSender struct {
	pool *pgxpool.Pool
}

// Send delivers all of the user's queued rows and ignores the text arguments. So jobs that run concurrently cannot
// reorder notifications, and a notification that was deleted in the meantime is not restored.
func (s inboxSender) Send(ctx context.Context, userID uuid.UUID, _, _ string, _ map[string]string) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		notifications, err := appendQueuedNotifications(ctx, tx, userID)
		if err != nil {
			return err
		}
		audience := event.Audience{UserIDs: []uuid.UUID{userID}}
		for _, notification := range notifications {
			if err := event.Publish(ctx, tx, audience, "notification:new", notification); err != nil {
				return err
			}
		}
		return nil
	})
}

// ListNotifications returns one page of the caller's inbox, newest first.
func (s *Service) ListNotifications(
	ctx context.Context, caller feature.Caller, params api.ListNotificationsParams,
) (api.NotificationList, error) {
	beforeSeq, err := pagination.DecodeCursor[int64](params.Cursor)
	if err != nil {
		return api.NotificationList{}, err
	}
	filter := inboxFilter{afterSeq: params.AfterSeq, beforeSeq: beforeSeq, since: s.Clock.Now().Add(-retentionPeriod)}
	if params.Since != nil && params.Since.After(filter.since) {
		filter.since = *params.Since
	}
	notifications, err := listInbox(ctx, s.Pool, caller.UserID, filter, pageSize+1)
	if err != nil {
		return api.NotificationList{}, err
	}
	page, nextCursor, err := pagination.SplitPage(notifications, pageSize, func(row api.Notification) int64 { return row.Seq })
	return api.NotificationList{Items: page, NextCursor: nextCursor}, err
}
