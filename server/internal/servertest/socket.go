package servertest

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	"headland/internal/event"
)

const barrierEventName = "test:barrier"

// SocketEvent is an event that the server emitted.
type SocketEvent struct {
	Name    string
	Payload json.RawMessage
}

// Acknowledgement is the server's reply to an event.
type Acknowledgement struct {
	OK      bool
	Code    string
	Message string
	Result  json.RawMessage
}

// Socket is a minimal Socket.IO client. It is not safe for concurrent use.
type Socket struct {
	t         testing.TB
	client    *Client
	conn      *websocket.Conn
	nextAckID int
	// bufferedEvents were received but not yet returned to the test.
	bufferedEvents []SocketEvent
}

// DialSocket performs the handshake with the client's token and returns the server's reply to CONNECT.
func (c *Client) DialSocket() (*Socket, string, error) {
	t := c.Server.t
	t.Helper()
	conn, _, err := websocket.Dial(t.Context(), c.Server.URL+"/socket.io/?EIO=4&transport=websocket", nil)
	require.NoError(t, err)
	conn.SetReadLimit(-1)
	socket := &Socket{t: t, client: c, conn: conn}
	t.Cleanup(socket.Close)
	_, err = socket.readFrame()
	require.NoError(t, err)
	socket.writeFrame("40", JSON{"token": c.Token})
	reply, err := socket.readFrame()
	return socket, reply, err
}

// ConnectSocket returns a socket that the server has accepted.
func (c *Client) ConnectSocket() *Socket {
	c.Server.t.Helper()
	socket, reply, err := c.DialSocket()
	require.NoError(c.Server.t, err)
	require.Regexp(c.Server.t, `^40\{"sid":`, reply)
	return socket
}

// Close closes the WebSocket.
func (s *Socket) Close() {
	_ = s.conn.CloseNow()
}

// EmitEvent sends an event and waits for its acknowledgement.
func (s *Socket) EmitEvent(name string, payload any) Acknowledgement {
	s.t.Helper()
	ackPrefix := fmt.Sprintf("43%d", s.nextAckID)
	s.writeFrame(fmt.Sprintf("42%d", s.nextAckID), []any{name, payload})
	s.nextAckID++
	for {
		if body, isAck := strings.CutPrefix(s.receiveFrame(), ackPrefix); isAck {
			return decodeJSON[[]Acknowledgement](s.t, []byte(body))[0]
		}
	}
}

// WaitForEvent returns the payload of the next event with the given name.
func WaitForEvent[T any](s *Socket, name string) T {
	s.t.Helper()
	for {
		index := slices.IndexFunc(s.bufferedEvents, func(received SocketEvent) bool { return received.Name == name })
		if index >= 0 {
			payload := s.bufferedEvents[index].Payload
			s.bufferedEvents = slices.Delete(s.bufferedEvents, index, index+1)
			return decodeJSON[T](s.t, payload)
		}
		s.receiveFrame()
	}
}

// DrainEvents returns the remaining events of all transactions that have committed. It publishes a barrier event and
// reads up to it, so a test can assert that an event was not sent without waiting for a timeout.
func (s *Socket) DrainEvents() []SocketEvent {
	s.t.Helper()
	barrierName := barrierEventName + uuid.NewString()
	require.NoError(s.t, pgx.BeginFunc(s.t.Context(), s.client.Server.Pool, func(tx pgx.Tx) error {
		return event.Publish(s.t.Context(), tx, event.Audience{UserIDs: []uuid.UUID{s.client.ID}}, barrierName, true)
	}))
	WaitForEvent[bool](s, barrierName)
	events := slices.DeleteFunc(s.bufferedEvents, func(received SocketEvent) bool {
		return strings.HasPrefix(received.Name, barrierEventName)
	})
	s.bufferedEvents = nil
	return events
}

// DrainPayloads calls DrainEvents and returns the payloads of the events with the given name.
func DrainPayloads[T any](s *Socket, name string) []T {
	s.t.Helper()
	var payloads []T
	for _, received := range s.DrainEvents() {
		if received.Name == name {
			payloads = append(payloads, decodeJSON[T](s.t, received.Payload))
		}
	}
	return payloads
}

// DrainChangedCollections calls DrainEvents and returns the collections that collection:changed events named.
func (s *Socket) DrainChangedCollections() []api.Collection {
	s.t.Helper()
	var collections []api.Collection
	for _, change := range DrainPayloads[api.CollectionChange](s, "collection:changed") {
		collections = append(collections, change.Collection)
	}
	return collections
}

// WaitForClose returns the frames that arrive until the server closes the WebSocket.
func (s *Socket) WaitForClose() []string {
	s.t.Helper()
	var frames []string
	for {
		frame, err := s.readFrame()
		if err != nil {
			require.NotErrorIs(s.t, err, context.DeadlineExceeded)
			return frames
		}
		frames = append(frames, frame)
	}
}

// receiveFrame reads one frame, answers it if it is a ping and buffers it if it is an event.
func (s *Socket) receiveFrame() string {
	s.t.Helper()
	frame, err := s.readFrame()
	require.NoError(s.t, err)
	if frame == "2" {
		require.NoError(s.t, s.conn.Write(s.t.Context(), websocket.MessageText, []byte("3")))
	}
	if body, isEvent := strings.CutPrefix(frame, "42"); isEvent {
		arguments := decodeJSON[[]json.RawMessage](s.t, []byte(body))
		s.bufferedEvents = append(s.bufferedEvents, SocketEvent{Name: decodeJSON[string](s.t, arguments[0]), Payload: arguments[1]})
	}
	return frame
}

func (s *Socket) readFrame() (string, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), Timeout)
	defer cancel()
	_, frame, err := s.conn.Read(ctx)
	return string(frame), err
}

func (s *Socket) writeFrame(prefix string, payload any) {
	s.t.Helper()
	encodedPayload, err := json.Marshal(payload)
	require.NoError(s.t, err)
	require.NoError(s.t, s.conn.Write(s.t.Context(), websocket.MessageText, append([]byte(prefix), encodedPayload...)))
}
