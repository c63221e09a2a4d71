package servertest

import (
	"time"

	"github.com/stretchr/testify/require"

	"headland/internal/api"
)

// PollInterval is how often a test checks for the result of a job.
const PollInterval = 10 * time.Millisecond

// WaitForPushes waits until the push sender has accepted every queued notification.
func (s *Server) WaitForPushes() {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.CountRows("notifications WHERE NOT is_sent") == 0 }, Timeout, PollInterval)
}

// ListNotifications waits for queued pushes and returns the first page of the client's notifications, newest first.
func (c *Client) ListNotifications() []api.Notification {
	c.Server.t.Helper()
	c.Server.WaitForPushes()
	return DecodeItems[api.Notification](c.Get("/notifications"))
}
