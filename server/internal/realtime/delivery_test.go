package realtime_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/event"
	. "headland/internal/servertest"
)

func publishText(t *testing.T, s *Server, audience event.Audience, text string) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), s.Pool, func(tx pgx.Tx) error {
		return event.Publish(t.Context(), tx, audience, "text", text)
	}))
}

func TestEventLargerThanOneNotificationArrivesWhole(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	socket := farm.Owner.ConnectSocket()
	text := strings.Repeat("🚜", 10_000) + "\n"

	publishText(t, s, event.Audience{FarmID: farm.ID}, text)

	assert.Equal(t, text, WaitForEvent[string](socket, "text"))
}

func TestOverlappingAudienceReceivesEventOnce(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	socket := farm.Owner.ConnectSocket()

	publishText(t, s, event.Audience{FarmID: farm.ID, UserIDs: []uuid.UUID{farm.Owner.ID}}, "farm and user")
	publishText(t, s, event.Audience{UserIDs: []uuid.UUID{farm.Owner.ID, farm.Owner.ID}}, "user twice")

	assert.Equal(t, []string{"farm and user", "user twice"}, DrainPayloads[string](socket, "text"))
}

func TestEventOfRolledBackTransactionIsNotDelivered(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	farm := s.CreateFarm("North Field")
	socket := farm.Owner.ConnectSocket()

	require.Error(t, pgx.BeginFunc(t.Context(), s.Pool, func(tx pgx.Tx) error {
		require.NoError(t, event.Publish(t.Context(), tx, event.Audience{FarmID: farm.ID}, "text", "rolled back"))
		return errors.New("rollback")
	}))

	assert.Empty(t, DrainPayloads[string](socket, "text"))
}

func TestUnknownEventIsRefused(t *testing.T) {
	t.Parallel()
	socket := StartServer(t).CreateUser("Anna Berg").ConnectSocket()

	assert.Equal(t, "validation_failed", socket.EmitEvent("unknown", nil).Code)
}

func terminateListener(t *testing.T, s *Server) {
	t.Helper()
	_, err := s.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = $1`,
		"LISTEN "+event.Channel)
	require.NoError(t, err)
}

func TestLostListenConnectionMakesClientsReconnect(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	socket := s.CreateUser("Anna Berg").ConnectSocket()

	terminateListener(t, s)

	assert.NotContains(t, socket.WaitForClose(), "41")
}

func TestSocketsAreAcceptedAgainAfterListenConnectionIsRestored(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	client := s.CreateUser("Anna Berg")
	socket := client.ConnectSocket()

	terminateListener(t, s)
	socket.WaitForClose()

	assert.Eventually(t, func() bool {
		_, reply, _ := client.DialSocket()
		return strings.HasPrefix(reply, "40")
	}, Timeout, 50*time.Millisecond)
}
