// Package realtime connects sockets to the application: it authenticates connections, keeps them in rooms, routes
// their events to handlers and delivers the events that transactions publish.
package realtime

import (
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"headland/internal/event"
	"headland/internal/socketio"
)

var errNotListening = errors.New("the LISTEN connection is down")

// rooms maps the id of a user or farm to its connections.
type rooms map[uuid.UUID][]*connection

func (r rooms) addConnection(id uuid.UUID, conn *connection) {
	if id != uuid.Nil {
		r[id] = append(r[id], conn)
	}
}

func (r rooms) removeConnection(id uuid.UUID, conn *connection) {
	r[id] = slices.DeleteFunc(r[id], func(candidate *connection) bool { return candidate == conn })
	if len(r[id]) == 0 {
		delete(r, id)
	}
}

// hub holds this instance's connections. Its mutex also guards the mutable fields of each connection.
type hub struct {
	mutex       sync.Mutex
	isListening bool
	userRooms   rooms
	farmRooms   rooms
	// pendingChanges collects, for each connection whose token is being looked up, the access changes that arrive
	// meanwhile. The lookup's result may predate them.
	pendingChanges map[*connection][]event.AccessChange
}

func newHub() *hub {
	return &hub{userRooms: rooms{}, farmRooms: rooms{}, pendingChanges: map[*connection][]event.AccessChange{}}
}

// beginRegistration must precede the token lookup. It fails while events could be missed.
func (h *hub) beginRegistration(conn *connection) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return errNotListening
	}
	h.pendingChanges[conn] = nil
	return nil
}

// completeRegistration adds an authenticated connection to its rooms.
func (h *hub) completeRegistration(conn *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.userRooms.addConnection(conn.caller.UserID, conn)
	h.farmRooms.addConnection(conn.caller.FarmID, conn)
	for _, change := range h.pendingChanges[conn] {
		if change.UserID == conn.caller.UserID {
			h.applyAccessChange(conn, change)
		}
	}
	delete(h.pendingChanges, conn)
}

func (h *hub) removeConnection(conn *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.pendingChanges, conn)
	h.userRooms.removeConnection(conn.caller.UserID, conn)
	h.farmRooms.removeConnection(conn.caller.FarmID, conn)
}

func (h *hub) resumeConnections() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
}

// suspendConnections closes every connection and refuses new ones. Clients resynchronize when they reconnect.
func (h *hub) suspendConnections() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for conn := range h.pendingChanges {
		conn.socket.Close()
	}
	for _, connections := range h.userRooms {
		for _, conn := range connections {
			conn.socket.Close()
		}
	}
}

func (h *hub) dispatchEvents(events []event.Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, received := range events {
		if received.AccessChange != nil {
			h.dispatchAccessChange(*received.AccessChange)
		} else {
			h.broadcastEvent(received)
		}
	}
}

func (h *hub) broadcastEvent(received event.Event) {
	frame := socketio.EncodeEvent(received.Name, received.Payload)
	for _, conn := range h.farmRooms[received.FarmID] {
		conn.deliverFrame(received.Audience, frame)
	}
	for index, userID := range received.UserIDs {
		if slices.Contains(received.UserIDs[:index], userID) {
			continue
		}
		for _, conn := range h.userRooms[userID] {
			if isInFarmRoom := received.FarmID != uuid.Nil && conn.caller.FarmID == received.FarmID; !isInFarmRoom {
				conn.deliverFrame(received.Audience, frame)
			}
		}
	}
}

func (h *hub) dispatchAccessChange(change event.AccessChange) {
	for conn, changes := range h.pendingChanges {
		h.pendingChanges[conn] = append(changes, change)
	}
	for _, conn := range h.userRooms[change.UserID] {
		h.applyAccessChange(conn, change)
	}
}

func (h *hub) applyAccessChange(conn *connection, change event.AccessChange) {
	switch change.RevokedTokenID {
	case uuid.Nil:
		h.farmRooms.removeConnection(conn.caller.FarmID, conn)
		conn.caller.FarmID = change.FarmID
		h.farmRooms.addConnection(change.FarmID, conn)
	case conn.caller.TokenID:
		conn.isRevoked = true
		conn.socket.Disconnect()
	}
}
