package push_test

import (
	"context"
	"errors"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/dev"
	"headland/internal/feature"
	"headland/internal/jobs"
	"headland/internal/push"
	"headland/internal/server"
	. "headland/internal/servertest"
)

// fixture is a farm whose owner notifies the member Tom.
type fixture struct {
	*Farm
	tom    *Client
	t      *testing.T
	server *Server
	// service only enqueues. The server's own service runs the jobs.
	service *push.Service
}

// newFixture starts a server with sender, or with the production sender for nil.
func newFixture(t *testing.T, sender push.Sender) fixture {
	t.Helper()
	testServer := StartServer(t, func(options *server.Options) { options.PushSender = sender })
	queue, err := jobs.NewQueue(testServer.Pool)
	require.NoError(t, err)
	service := push.NewService(feature.Dependencies{Pool: testServer.Pool, Clock: testServer.Now, Jobs: queue}, sender)
	farm := testServer.CreateFarm("North Field")
	return fixture{Farm: farm, tom: farm.AddMember("Tom Keller"), t: t, server: testServer, service: service}
}

func (f fixture) newNotification(title string) push.Notification {
	return push.Notification{RecipientIDs: []uuid.UUID{f.tom.ID}, ActorID: f.Owner.ID, FarmID: f.ID, Title: title}
}

func (f fixture) runTransaction(operation func(tx pgx.Tx) error) {
	f.t.Helper()
	require.NoError(f.t, pgx.BeginFunc(f.t.Context(), f.server.Pool, operation))
}

func (f fixture) enqueueNotification(notification push.Notification) {
	f.t.Helper()
	f.runTransaction(func(tx pgx.Tx) error { return f.service.EnqueueNotification(f.t.Context(), tx, notification) })
}

// sendNotification returns once the sender has accepted a notification for Tom.
func (f fixture) sendNotification(title string) {
	f.t.Helper()
	f.enqueueNotification(f.newNotification(title))
	f.server.WaitForPushes()
}

// initiallyFailingSender fails its first call and records the later ones.
type initiallyFailingSender struct {
	dev.FakePushSender
	firstCall sync.Once
}

func (s *initiallyFailingSender) Send(
	ctx context.Context, userID uuid.UUID, title, body string, data map[string]string,
) (err error) {
	s.firstCall.Do(func() { err = errors.New("push service is down") })
	if err != nil {
		return err
	}
	return s.FakePushSender.Send(ctx, userID, title, body, data)
}

func TestSenderReceivesUserTitleBodyAndData(t *testing.T) {
	t.Parallel()
	sender := &dev.FakePushSender{}
	f := newFixture(t, sender)
	notification := f.newNotification("New task")
	notification.Body, notification.Data = "Change tractor oil", map[string]string{"taskId": "1"}

	f.enqueueNotification(notification)
	f.server.WaitForPushes()

	calls := sender.GetCalls()
	require.Len(t, calls, 1)
	assert.Equal(t, dev.PushCall{UserID: f.tom.ID, Title: "New task", Body: notification.Body, Data: notification.Data}, calls[0])
}

func TestActorAndDuplicateRecipientsAreSkipped(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	notification := f.newNotification("New task")
	notification.RecipientIDs = []uuid.UUID{f.tom.ID, f.Owner.ID, f.tom.ID}

	f.enqueueNotification(notification)

	assert.Len(t, f.tom.ListNotifications(), 1)
	assert.Empty(t, f.Owner.ListNotifications())
}

func TestLongBodyIsTruncatedAtCodePoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	notification := f.newNotification("Anna Berg")
	notification.Body = strings.Repeat("🚜", 4000)

	f.enqueueNotification(notification)

	assert.Equal(t, strings.Repeat("🚜", 239)+"…", f.tom.ListNotifications()[0].Body)
}

func TestRolledBackTransactionQueuesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	tx, err := f.server.Pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, f.service.EnqueueNotification(t.Context(), tx, f.newNotification("New task")))

	require.NoError(t, tx.Rollback(t.Context()))

	assert.Zero(t, f.server.CountRows("river_job WHERE kind = 'send_notifications'"))
}

func TestJobArgumentsHoldNoText(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.sendNotification("Anna Berg")

	assert.Equal(t, 1, f.server.CountRows("river_job WHERE kind = 'send_notifications' AND args::text NOT LIKE '%Anna%'"))
}

func TestRetryReachesOnlyRecipientWhoseSendFailed(t *testing.T) {
	t.Parallel()
	sender := &initiallyFailingSender{}
	f := newFixture(t, sender)
	recipientIDs := []uuid.UUID{f.tom.ID, f.Owner.ID}

	f.enqueueNotification(push.Notification{RecipientIDs: recipientIDs, Title: "Session closed"})
	f.server.WaitForPushes()

	calls := sender.GetCalls()
	require.Len(t, calls, 2)
	assert.ElementsMatch(t, recipientIDs, []uuid.UUID{calls[0].UserID, calls[1].UserID})
}
