package push_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	"headland/internal/push"
	. "headland/internal/servertest"
)

func listTitles(client *Client, query string) []string {
	var titles []string
	for _, notification := range DecodeItems[api.Notification](client.Get("/notifications" + query)) {
		titles = append(titles, notification.Title)
	}
	return titles
}

func TestNotificationReachesOnlyRecipientsSocket(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	recipientSocket, otherSocket := f.tom.ConnectSocket(), f.Owner.ConnectSocket()

	f.sendNotification("New task")

	assert.Equal(t, f.tom.ListNotifications(), DrainPayloads[api.Notification](recipientSocket, "notification:new"))
	assert.Empty(t, DrainPayloads[api.Notification](otherSocket, "notification:new"))
}

func TestListingIsNewestFirstAndRemovesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.sendNotification("first")
	f.sendNotification("second")
	f.tom.ListNotifications()

	assert.Equal(t, []string{"second", "first"}, listTitles(f.tom, ""))
}

func TestInboxKeepsOrderWhenJobOfEarlierNotificationIsDelayed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.runTransaction(func(tx pgx.Tx) error {
		require.NoError(t, f.service.EnqueueNotification(t.Context(), tx, f.newNotification("started")))
		_, err := tx.Exec(t.Context(),
			`UPDATE river_job SET scheduled_at = now() + interval '1 hour' WHERE kind = 'send_notifications'`)
		return err
	})
	f.server.AdvanceClock(time.Millisecond)

	f.enqueueNotification(f.newNotification("done"))

	require.Eventually(t, func() bool { return f.server.CountRows("notifications WHERE is_sent") > 0 }, Timeout, PollInterval)
	assert.Equal(t, []string{"done", "started"}, listTitles(f.tom, ""))
}

func TestAfterSeqOmitsReceivedNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.sendNotification("received")
	query := fmt.Sprintf("?afterSeq=%d", f.tom.ListNotifications()[0].Seq)

	f.sendNotification("new")

	assert.Equal(t, []string{"new"}, listTitles(f.tom, query))
}

func TestSinceOmitsEarlierNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.sendNotification("before sign-in")
	f.server.AdvanceClock(time.Minute)

	f.sendNotification("after sign-in")

	assert.Equal(t, []string{"after sign-in"}, listTitles(f.tom, "?since="+f.server.Now().Format(time.RFC3339Nano)))
}

func TestLongInboxIsPaged(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	_, err := f.server.Pool.Exec(t.Context(), `
		INSERT INTO notifications (user_id, title, body, data, is_sent, seq, created_at)
		SELECT $1, seq, '', '{}', true, seq, $2 FROM generate_series(1, 102) AS seq`,
		f.tom.ID, f.server.Now())
	require.NoError(t, err)

	firstPage := DecodeBody[api.NotificationList](f.tom.Get("/notifications"))

	require.Len(t, firstPage.Items, 100)
	assert.Equal(t, []string{"2", "1"}, listTitles(f.tom, "?cursor="+*firstPage.NextCursor))
}

func TestMalformedQueryIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	for _, query := range []string{"cursor=x", "afterSeq=-1", "afterSeq=99999999999999999999", "since=yesterday"} {
		t.Run(query, func(t *testing.T) {
			f.tom.Get("/notifications?"+query).RequireError(t, http.StatusBadRequest, "validation_failed")
		})
	}
}

// sendExpiringNotifications sends two notifications and advances the clock until only the first is over 7 days old.
func (f fixture) sendExpiringNotifications() {
	f.sendNotification("expired")
	f.server.AdvanceClock(time.Second)
	f.sendNotification("retained")
	f.server.AdvanceClock(7 * 24 * time.Hour)
}

func TestListingOmitsNotificationsOlderThanSevenDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.sendExpiringNotifications()

	assert.Equal(t, []string{"retained"}, listTitles(f.tom, ""))
}

func TestExpiryJobDeletesOnlyOldNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.sendExpiringNotifications()

	f.server.RunPeriodicJob(push.ExpireNotificationsJob)

	assert.Equal(t, 1, f.server.CountRows("notifications"))
}

func TestDeleteUserNotificationsRemovesReceivedAndCausedOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.enqueueNotification(push.Notification{RecipientIDs: []uuid.UUID{f.Owner.ID, f.tom.ID}, Title: "without actor"})
	f.sendNotification("caused by Anna")

	f.runTransaction(func(tx pgx.Tx) error { return push.DeleteUserNotifications(t.Context(), tx, f.Owner.ID) })

	assert.Empty(t, listTitles(f.Owner, ""))
	assert.Equal(t, []string{"without actor"}, listTitles(f.tom, ""))
}

func TestDeleteFarmNotificationsKeepsUnrelatedOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.enqueueNotification(push.Notification{RecipientIDs: []uuid.UUID{f.tom.ID}, Title: "unrelated"})
	f.sendNotification("about the farm")

	f.runTransaction(func(tx pgx.Tx) error { return push.DeleteFarmNotifications(t.Context(), tx, f.ID, f.tom.ID) })

	assert.Equal(t, []string{"unrelated"}, listTitles(f.tom, ""))
}
