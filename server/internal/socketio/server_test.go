package socketio_test

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/socketio"
)

const (
	testTimeout = 30 * time.Second
	socketQuery = "/?EIO=4&transport=websocket"
)

// echoSession acknowledges each event with its payload.
type echoSession struct {
	conn         *socketio.Conn
	disconnected chan struct{}
}

func (s echoSession) HandleEvent(_ context.Context, event socketio.Event) any {
	if event.Name == "panic" {
		panic("requested by the test")
	}
	return event.Payload
}

func (s echoSession) HandleDisconnect() { close(s.disconnected) }

type fixture struct {
	t        *testing.T
	ctx      context.Context
	url      string
	server   *socketio.Server
	sessions chan echoSession
}

func newFixture(t *testing.T, overrides ...func(*socketio.Options)) fixture {
	t.Helper()
	options := socketio.Options{
		PingInterval: time.Hour, PingTimeout: time.Hour, ConnectTimeout: time.Hour,
		MaxPayloadBytes: 1000, MaxQueuedBytes: 1 << 20, OriginPatterns: []string{"headland.test"},
	}
	for _, override := range overrides {
		override(&options)
	}
	ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
	t.Cleanup(cancel)
	f := fixture{t: t, ctx: ctx, sessions: make(chan echoSession, 2)}
	f.server = socketio.NewServer(options, f.handleConnect)
	httpServer := httptest.NewServer(f.server)
	t.Cleanup(f.server.Close)
	t.Cleanup(httpServer.Close)
	f.url = httpServer.URL
	return f
}

func (f fixture) handleConnect(_ context.Context, conn *socketio.Conn, auth json.RawMessage) (socketio.Session, error) {
	switch string(auth) {
	case `{"token":"invalid"}`:
		return nil, &socketio.RefusalError{Code: "unauthorized", Message: "invalid token"}
	case `{"token":"unverifiable"}`:
		return nil, errors.New("database is down")
	case `{"token":"early event"}`:
		conn.Send(socketio.EncodeEvent("early", json.RawMessage("1")))
	}
	session := echoSession{conn: conn, disconnected: make(chan struct{})}
	f.sessions <- session
	return session, nil
}

func (f fixture) openSocket() *websocket.Conn {
	socket, _, err := websocket.Dial(f.ctx, f.url+socketQuery, nil)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { _ = socket.CloseNow() })
	require.Regexp(f.t, `^0\{.*"upgrades":\[\]\}$`, f.readFrame(socket))
	return socket
}

func (f fixture) connectSocket() *websocket.Conn {
	socket := f.openSocket()
	f.writeFrame(socket, "40")
	require.Regexp(f.t, `^40\{"sid":"\w+"\}$`, f.readFrame(socket))
	return socket
}

func (f fixture) writeFrame(socket *websocket.Conn, frame string) {
	require.NoError(f.t, socket.Write(f.ctx, websocket.MessageText, []byte(frame)))
}

func (f fixture) readFrame(socket *websocket.Conn) string {
	_, frame, err := socket.Read(f.ctx)
	require.NoError(f.t, err)
	return string(frame)
}

func (f fixture) requireClosed(socket *websocket.Conn) {
	_, frame, err := socket.Read(f.ctx)
	require.Error(f.t, err, "received frame %s", frame)
	require.NoError(f.t, f.ctx.Err())
}

func TestAcknowledgementIDZeroIsAnswered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectSocket()

	f.writeFrame(socket, `42["echo","without id"]`)
	f.writeFrame(socket, `420["echo",7]`)

	assert.Equal(t, "430[7]", f.readFrame(socket))
}

func TestEventSentDuringHandshakeFollowsConnectReply(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openSocket()

	f.writeFrame(socket, `40{"token":"early event"}`)

	assert.Regexp(t, `^40`, f.readFrame(socket))
	assert.Equal(t, `42["early",1]`, f.readFrame(socket))
}

func TestRefusalIsSentAsConnectError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openSocket()

	f.writeFrame(socket, `40{"token":"invalid"}`)

	assert.Equal(t, `44{"data":{"code":"unauthorized"},"message":"invalid token"}`, f.readFrame(socket))
}

func TestOtherNamespaceIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openSocket()

	f.writeFrame(socket, "40/admin,")

	assert.Regexp(t, `^44/admin,\{`, f.readFrame(socket))
}

func TestFailedHandshakeClosesWithoutConnectError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, firstFrame := range []string{`40{"token":"unverifiable"}`, `42["echo"]`} {
		socket := f.openSocket()

		f.writeFrame(socket, firstFrame)

		f.requireClosed(socket)
	}
}

func TestFaultyEventClosesConnection(t *testing.T) {
	t.Parallel()
	for _, frame := range []string{`42{}`, `42["panic"]`, `42["echo","` + strings.Repeat("a", 1000) + `"]`} {
		f := newFixture(t)
		socket := f.connectSocket()

		f.writeFrame(socket, frame)

		f.requireClosed(socket)
	}
}

func TestMissingConnectPacketTimesOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *socketio.Options) { options.ConnectTimeout = 500 * time.Millisecond })

	f.requireClosed(f.openSocket())
}

func TestPongIsFollowedByNextPing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *socketio.Options) { options.PingInterval = time.Millisecond })
	socket := f.connectSocket()
	require.Equal(t, "2", f.readFrame(socket))

	f.writeFrame(socket, "3")

	assert.Equal(t, "2", f.readFrame(socket))
}

func TestMissingPongClosesConnection(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *socketio.Options) {
		options.PingInterval, options.PingTimeout = time.Millisecond, 500*time.Millisecond
	})
	socket := f.connectSocket()
	require.Equal(t, "2", f.readFrame(socket))

	f.requireClosed(socket)
}

func TestClientThatNeverReadsIsDisconnected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.connectSocket()
	session := <-f.sessions
	frame := socketio.EncodeEvent("large", json.RawMessage(`"`+strings.Repeat("a", 100_000)+`"`))

	for {
		select {
		case <-session.disconnected:
			return
		default:
			require.NoError(t, f.ctx.Err())
			session.conn.Send(frame)
		}
	}
}

func TestBlockedWriteDoesNotDelayOtherConnections(t *testing.T) {
	t.Parallel()
	const largerThanSocketBuffers = 32 << 20
	f := newFixture(t, func(options *socketio.Options) { options.MaxQueuedBytes = largerThanSocketBuffers })
	f.connectSocket()
	readingSocket := f.connectSocket()

	(<-f.sessions).conn.Send(make(socketio.Frame, largerThanSocketBuffers))
	(<-f.sessions).conn.Send(socketio.EncodeEvent("small", json.RawMessage("1")))

	assert.Equal(t, `42["small",1]`, f.readFrame(readingSocket))
}

func TestShutdownClosesWithoutDisconnectPacket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectSocket()

	f.server.Close()

	f.requireClosed(socket)
}

func TestUpgradeStatusDependsOnOriginAndTransport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, testCase := range []struct {
		query, origin  string
		expectedStatus int
	}{
		{socketQuery, "https://headland.test", http.StatusSwitchingProtocols},
		{socketQuery, "https://other.test", http.StatusForbidden},
		{"/?EIO=4&transport=polling", "https://headland.test", http.StatusBadRequest},
	} {
		options := &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {testCase.origin}}}

		_, response, _ := websocket.Dial(f.ctx, f.url+testCase.query, options)

		assert.Equal(t, testCase.expectedStatus, response.StatusCode, testCase)
	}
}
