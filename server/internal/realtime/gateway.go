package realtime

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"headland/internal/auth"
	"headland/internal/ratelimit"
	"headland/internal/socketio"
	"headland/internal/validation"
)

// Options configure a Gateway.
type Options struct {
	Auth    *auth.Service
	Limiter *ratelimit.UserLimiter
	// Handlers maps each event name in the ClientEvents schema to its handler.
	Handlers map[string]Handler
	// OriginPatterns is passed to socketio.Options.
	OriginPatterns []string
}

type route struct {
	schema  *openapi3.Schema
	handler Handler
}

// Gateway is the application's Socket.IO endpoint. It accepts connections only while RunListener is listening.
type Gateway struct {
	*socketio.Server
	options Options
	routes  map[string]route
	hub     *hub
}

// NewGateway returns a Gateway without connections.
func NewGateway(options Options) (*Gateway, error) {
	document, err := validation.LoadDocument()
	if err != nil {
		return nil, err
	}
	gateway := &Gateway{options: options, routes: map[string]route{}, hub: newHub()}
	for name, handler := range options.Handlers {
		schema, ok := document.Components.Schemas["ClientEvents"].Value.Properties[name]
		if !ok {
			return nil, fmt.Errorf("event %q is not a property of the ClientEvents schema", name)
		}
		gateway.routes[name] = route{schema: schema.Value, handler: handler}
	}
	gateway.Server = socketio.NewServer(socketio.Options{
		PingInterval:    25 * time.Second,
		PingTimeout:     20 * time.Second,
		ConnectTimeout:  20 * time.Second,
		MaxPayloadBytes: validation.MaxJSONBytes,
		MaxQueuedBytes:  1 << 20,
		OriginPatterns:  options.OriginPatterns,
	}, gateway.acceptConnection)
	return gateway, nil
}

func (g *Gateway) acceptConnection(
	ctx context.Context, socket *socketio.Conn, encodedAuth json.RawMessage,
) (socketio.Session, error) {
	refusal := &socketio.RefusalError{Code: auth.ErrInvalidToken.Code, Message: auth.ErrInvalidToken.Message}
	var credentials struct {
		Token string `json:"token"`
	}
	if json.Unmarshal(encodedAuth, &credentials) != nil {
		return nil, refusal
	}
	conn := &connection{gateway: g, socket: socket, joinedRoomIDs: map[uuid.UUID]bool{}}
	if err := g.hub.beginRegistration(conn); err != nil {
		return nil, err
	}
	caller, err := g.options.Auth.AuthenticateToken(ctx, credentials.Token)
	if err != nil {
		g.hub.removeConnection(conn)
		if errors.Is(err, auth.ErrInvalidToken) {
			return nil, refusal
		}
		return nil, err
	}
	conn.caller = caller
	g.hub.completeRegistration(conn)
	return conn, nil
}
