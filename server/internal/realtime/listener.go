package realtime

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"headland/internal/event"
)

const (
	listenRetryDelay = 500 * time.Millisecond
	// After this long without a notification, a ping checks that the connection is still alive.
	listenIdleTimeout  = 15 * time.Second
	listenQueryTimeout = 5 * time.Second
)

// RunListener delivers published events to this instance's sockets until ctx is cancelled. It calls onListening each
// time LISTEN is established. PostgreSQL does not replay notifications, so all sockets are closed when it is lost.
func (g *Gateway) RunListener(ctx context.Context, config *pgx.ConnConfig, onListening func()) {
	for {
		err := g.listenForEvents(ctx, config, onListening)
		g.hub.suspendConnections()
		if ctx.Err() != nil {
			return
		}
		slog.WarnContext(ctx, "LISTEN connection failed", "error", err)
		time.Sleep(listenRetryDelay)
	}
}

func (g *Gateway) listenForEvents(ctx context.Context, config *pgx.ConnConfig, onListening func()) error {
	connectCtx, cancel := context.WithTimeout(ctx, listenQueryTimeout)
	defer cancel()
	conn, err := pgx.ConnectConfig(connectCtx, config)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(connectCtx, "LISTEN "+event.Channel); err != nil {
		return err
	}
	g.hub.resumeConnections()
	onListening()

	var decoder event.Decoder
	for {
		notification, err := receiveNotification(ctx, conn)
		if err != nil {
			return err
		}
		events, err := decoder.DecodeNotification(notification)
		if err != nil {
			return err
		}
		g.hub.dispatchEvents(events)
	}
}

func receiveNotification(ctx context.Context, conn *pgx.Conn) (string, error) {
	for {
		idleCtx, cancelIdle := context.WithTimeout(ctx, listenIdleTimeout)
		notification, err := conn.WaitForNotification(idleCtx)
		cancelIdle()
		if err == nil {
			return notification.Payload, nil
		}
		if !errors.Is(err, context.DeadlineExceeded) {
			return "", err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, listenQueryTimeout)
		err = conn.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return "", err
		}
	}
}
