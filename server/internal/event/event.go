// Package event carries events from a transaction to every server instance through PostgreSQL LISTEN/NOTIFY.
// An event exists only if its transaction commits, and all instances receive events in commit order.
package event

import (
	"context"
	"fmt"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
)

// Audience selects the socket connections that receive an event: those of the farm's members and those of the users.
type Audience struct {
	FarmID  uuid.UUID   `json:"farm,omitzero"`
	UserIDs []uuid.UUID `json:"users,omitempty"`
	// RoomID, if set, restricts the audience to the connections that have joined that room.
	RoomID uuid.UUID `json:"room,omitzero"`
	// ExcludedConnectionID, if set, names a connection that does not receive the event.
	ExcludedConnectionID string `json:"except,omitempty"`
}

// AccessChange alters what a user's open connections receive.
type AccessChange struct {
	UserID uuid.UUID `json:"user"`
	// RevokedTokenID, if set, disconnects the connections of that token. Otherwise all connections move to FarmID.
	RevokedTokenID uuid.UUID `json:"revokedToken,omitzero"`
	FarmID         uuid.UUID `json:"farm,omitzero"`
}

// Event is either a socket event for an audience or, if AccessChange is set, an instruction to the instances.
type Event struct {
	Audience
	Name         string          `json:"name,omitempty"`
	Payload      json.RawMessage `json:"payload,omitempty"`
	AccessChange *AccessChange   `json:"access,omitempty"`
}

// New returns the socket event with the given name and JSON-encoded payload.
func New(audience Audience, name string, payload any) (Event, error) {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return Event{}, fmt.Errorf("encode %s payload: %w", name, err)
	}
	return Event{Audience: audience, Name: name, Payload: encodedPayload}, nil
}

// Publish sends a socket event to audience when tx commits. The payload can have any size.
func Publish(ctx context.Context, tx pgx.Tx, audience Audience, name string, payload any) error {
	event, err := New(audience, name, payload)
	if err != nil {
		return err
	}
	return notifyInstances(ctx, tx, event)
}

// PublishCollectionChange tells audience to fetch each of the collections again.
func PublishCollectionChange(ctx context.Context, tx pgx.Tx, audience Audience, collections ...api.Collection) error {
	for _, collection := range collections {
		if err := Publish(ctx, tx, audience, "collection:changed", api.CollectionChange{Collection: collection}); err != nil {
			return err
		}
	}
	return nil
}

// PublishFarmChange moves the user's connections to the room of farmID, or out of any farm's room for uuid.Nil.
func PublishFarmChange(ctx context.Context, tx pgx.Tx, userID, farmID uuid.UUID) error {
	return notifyInstances(ctx, tx, Event{AccessChange: &AccessChange{UserID: userID, FarmID: farmID}})
}

// PublishTokenRevocation disconnects the connections that authenticated with tokenID.
func PublishTokenRevocation(ctx context.Context, tx pgx.Tx, userID, tokenID uuid.UUID) error {
	return notifyInstances(ctx, tx, Event{AccessChange: &AccessChange{UserID: userID, RevokedTokenID: tokenID}})
}
