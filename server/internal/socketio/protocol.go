package socketio

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/coder/websocket"
)

func (s *Server) serveConnection(socket *websocket.Conn, output *corkedWriter) {
	ctx, cancel := context.WithCancel(s.shutdownCtx)
	defer cancel()
	context.AfterFunc(ctx, func() { _ = socket.CloseNow() })
	defer func() {
		// net/http recovers only in its own goroutines.
		if value := recover(); value != nil {
			slog.ErrorContext(ctx, "socket handler panicked", "value", value, "stack", string(debug.Stack()))
		}
	}()

	conn := &Conn{
		id:             rand.Text(),
		socket:         socket,
		output:         output,
		writePool:      &s.writePool,
		cancel:         cancel,
		maxQueuedBytes: s.options.MaxQueuedBytes,
		isWriting:      true,
	}
	if err := s.runProtocol(ctx, conn); err != nil {
		slog.DebugContext(ctx, "socket closed", "connectionId", conn.id, "error", err)
	}
}

func (s *Server) runProtocol(ctx context.Context, conn *Conn) error {
	connectTimer := time.AfterFunc(s.options.ConnectTimeout, conn.Close)
	session, err := s.performHandshake(ctx, conn)
	connectTimer.Stop()
	if err != nil {
		return err
	}
	defer session.HandleDisconnect()
	if err := conn.writePacket(packetConnect, map[string]string{"sid": conn.id}); err != nil {
		return err
	}
	s.writePool.scheduleWrite(conn)
	return s.readPackets(ctx, conn, session)
}

// performHandshake sends the open packet and passes the client's CONNECT to the ConnectHandler.
func (s *Server) performHandshake(ctx context.Context, conn *Conn) (Session, error) {
	err := conn.writePacket(packetOpen, map[string]any{
		"sid":          conn.id,
		"upgrades":     []string{},
		"pingInterval": s.options.PingInterval.Milliseconds(),
		"pingTimeout":  s.options.PingTimeout.Milliseconds(),
		"maxPayload":   s.options.MaxPayloadBytes,
	})
	if err != nil {
		return nil, err
	}
	received, err := readPacket(conn.socket)
	if err != nil {
		return nil, err
	}
	if received.packetType != packetConnect {
		return nil, fmt.Errorf("first packet has type %q, expected CONNECT", received.packetType)
	}
	if received.namespace != defaultNamespace {
		return nil, refuseConnection(conn, received.namespace, &RefusalError{Code: "not_found", Message: "Invalid namespace"})
	}
	session, err := s.handleConnect(ctx, conn, received.auth)
	if refusal, ok := errors.AsType[*RefusalError](err); ok {
		return nil, refuseConnection(conn, defaultNamespace, refusal)
	}
	return session, err
}

// refuseConnection sends CONNECT_ERROR and always returns an error.
func refuseConnection(conn *Conn, namespace string, refusal *RefusalError) error {
	frame, err := encodeConnectError(namespace, refusal)
	if err != nil {
		return err
	}
	return errors.Join(refusal, conn.writeFrame(frame))
}

// readPackets runs the heartbeat and handles events in order until the connection ends.
func (s *Server) readPackets(ctx context.Context, conn *Conn, session Session) error {
	pongDeadline := s.options.PingInterval + s.options.PingTimeout
	pingTimer := time.AfterFunc(s.getPingDelay(), func() { conn.Send(Frame(packetPing)) })
	defer pingTimer.Stop()
	pongTimer := time.AfterFunc(pongDeadline, conn.Close)
	defer pongTimer.Stop()

	for {
		received, err := readPacket(conn.socket)
		if err != nil {
			return err
		}
		switch {
		case received.packetType == packetPong:
			pingTimer.Reset(s.getPingDelay())
			pongTimer.Reset(pongDeadline)
		case received.packetType == packetEvent && received.namespace == defaultNamespace:
			if err := dispatchEvent(ctx, conn, session, received.event); err != nil {
				return err
			}
		default:
			// CLOSE, DISCONNECT, a second CONNECT or an event in another namespace.
			return nil
		}
	}
}

// getPingDelay returns PingInterval, shortened to end on a time slot that other connections share. Waking the process
// costs more than a ping does, so it wakes once per slot.
func (s *Server) getPingDelay() time.Duration {
	const slotsPerInterval = 50
	interval := s.options.PingInterval
	return time.Until(time.Now().Add(interval).Truncate(interval / slotsPerInterval))
}

func dispatchEvent(ctx context.Context, conn *Conn, session Session, event Event) error {
	result := session.HandleEvent(ctx, event)
	if !event.RequestsAck {
		return nil
	}
	frame, err := encodeAck(event.ackID, result)
	if err != nil {
		return err
	}
	conn.Send(frame)
	return nil
}

// readPacket blocks until a frame arrives or the socket is closed.
func readPacket(socket *websocket.Conn) (packet, error) {
	messageType, frame, err := socket.Read(context.Background())
	if err != nil {
		return packet{}, err
	}
	if messageType != websocket.MessageText {
		return packet{}, errors.New("binary frames are not supported")
	}
	return parsePacket(frame)
}
