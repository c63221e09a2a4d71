// Package socketio implements the server side of Socket.IO v5 on Engine.IO v4, restricted to the WebSocket transport,
// the default namespace and text packets.
package socketio

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/goccy/go-json"
)

// Session handles the events of one accepted connection. Its methods are never called concurrently.
type Session interface {
	// HandleEvent returns the acknowledgement, which is sent if the event requests one.
	HandleEvent(ctx context.Context, event Event) any
	// HandleDisconnect is called once, after the connection has closed.
	HandleDisconnect()
}

// ConnectHandler accepts or refuses a connection from the auth object of its handshake. After a *RefusalError the
// client stops reconnecting; after any other error it retries.
type ConnectHandler func(ctx context.Context, conn *Conn, auth json.RawMessage) (Session, error)

// RefusalError is sent to the client as CONNECT_ERROR.
type RefusalError struct {
	Code    string
	Message string
}

func (e *RefusalError) Error() string {
	return e.Code + ": " + e.Message
}

// Options configure a Server.
type Options struct {
	PingInterval time.Duration
	PingTimeout  time.Duration
	// ConnectTimeout limits the time from the upgrade until the ConnectHandler has accepted the connection.
	ConnectTimeout  time.Duration
	MaxPayloadBytes int64
	// MaxQueuedBytes limits the unsent output of a connection. A client that exceeds it is disconnected.
	MaxQueuedBytes int
	// OriginPatterns lists the hosts that an Origin header may name besides the request's own host.
	OriginPatterns []string
}

// Server is the http.Handler of the Socket.IO endpoint.
type Server struct {
	options       Options
	handleConnect ConnectHandler
	// shutdownCtx is cancelled by Close.
	shutdownCtx   context.Context
	startShutdown context.CancelFunc
	connections   sync.WaitGroup
	writePool     writePool
}

// NewServer returns a Server that passes each handshake to handleConnect.
func NewServer(options Options, handleConnect ConnectHandler) *Server {
	ctx, cancel := context.WithCancel(context.Background())
	return &Server{options: options, handleConnect: handleConnect, shutdownCtx: ctx, startShutdown: cancel}
}

// ServeHTTP upgrades the request and returns, which releases the request's goroutine and buffers.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if query := request.URL.Query(); query.Get("EIO") != "4" || query.Get("transport") != "websocket" {
		http.Error(writer, "query must contain EIO=4 and transport=websocket", http.StatusBadRequest)
		return
	}
	// Counted before the upgrade, after which http.Server.Shutdown no longer waits for this handler.
	s.connections.Add(1)
	defer s.connections.Done()
	acceptOptions := &websocket.AcceptOptions{OriginPatterns: s.options.OriginPatterns}
	output := &corkedWriter{}
	socket, err := websocket.Accept(upgradeResponse{ResponseWriter: writer, output: output}, request, acceptOptions)
	if err != nil {
		return // Accept has written the response.
	}
	socket.SetReadLimit(s.options.MaxPayloadBytes)
	s.connections.Go(func() { s.serveConnection(socket, output) })
}

// Close closes every WebSocket without a DISCONNECT packet, so that clients reconnect, and waits for their sessions.
// Call it after the HTTP server has stopped accepting requests.
func (s *Server) Close() {
	s.startShutdown()
	s.connections.Wait()
}
