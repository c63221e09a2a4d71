package apitest

import (
	"maps"
	"math"
	"testing"
	"time"

	"github.com/google/uuid"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// trackedLatitude is the latitude of every fix and of no placemark, so it identifies a leaked position.
const trackedLatitude = 47.654321

const messageText = "Tank is nearly full"

// scenario creates the records that calls refer to.
type scenario struct {
	*Farm
	t      testing.TB
	server *Server
	// involved is the user whom new records concern: the assignee, the chat partner and, for a friend, the one with
	// whom placemarks are shared. For a member, friendshipID is uuid.Nil.
	involved     *Client
	friendshipID uuid.UUID
}

func newScenario(t testing.TB, server *Server) scenario {
	farm := server.CreateFarm("North Field")
	return scenario{Farm: farm, t: t, server: server, involved: farm.AddMember("Tom Keller")}
}

// cloneWithProperty returns a copy of object in which name has value.
func cloneWithProperty(object JSON, name string, value any) JSON {
	result := JSON{}
	maps.Copy(result, object)
	result[name] = value
	return result
}

func decodeID(response Response) uuid.UUID {
	return DecodeBody[struct{ ID uuid.UUID }](response).ID
}

func (s scenario) isFriendInvolved() bool {
	return s.friendshipID != uuid.Nil
}

func (s scenario) createUser() *Client {
	return s.server.CreateUser("Dana Cole")
}

func (s scenario) newTask() JSON {
	return JSON{"id": uuid.New(), "title": "Change tractor oil", "assigneeId": s.involved.ID}
}

func (s scenario) createTask() uuid.UUID {
	return decodeID(s.Owner.Post(s.Path+"/tasks", s.newTask()))
}

func (s scenario) newPlacemark() JSON {
	placemark := JSON{"id": uuid.New(), "type": "hazard", "name": "Power line", "lat": 52, "lng": 10, "visibility": "farm"}
	if s.isFriendInvolved() {
		placemark["visibility"], placemark["sharedFriendIds"] = "farmAndFriends", []uuid.UUID{s.involved.ID}
	}
	return placemark
}

func (s scenario) createPlacemark() uuid.UUID {
	return decodeID(s.Owner.Post(s.Path+"/placemarks", s.newPlacemark()))
}

func (s scenario) createPhoto() uuid.UUID {
	return decodeID(s.Owner.UploadPhoto(uuid.New(), api.PhotoOwnerTypePlacemark, s.createPlacemark()))
}

func newMachine() JSON {
	return JSON{"id": uuid.New(), "name": "Tractor 1", "kind": "tractor", "colour": "#8DBBFA"}
}

func (s scenario) createMachine() uuid.UUID {
	return decodeID(s.Owner.Post(s.Path+"/machines", newMachine()))
}

func (s scenario) getDriver() *Client {
	if s.isFriendInvolved() {
		return s.Owner
	}
	return s.involved
}

// newEndedSession returns a session of the last 12 hours.
func (s scenario) newEndedSession() JSON {
	now := s.server.Now()
	return JSON{"id": uuid.New(), "machineId": s.createMachine(), "startedAt": now.Add(-12 * time.Hour), "endedAt": now}
}

func (s scenario) createSession() uuid.UUID {
	return decodeID(s.getDriver().Post("/track-sessions", s.newEndedSession()))
}

// newPoints returns part of a track with one point a second, in passes of about 400 m.
func (s scenario) newPoints(firstSeq, pointCount int) JSON {
	var points []JSON
	for seq := firstSeq; seq < firstSeq+pointCount; seq++ {
		points = append(points, JSON{
			"seq":        seq,
			"lat":        trackedLatitude + 0.0018*math.Sin(float64(seq)/30),
			"lng":        10 + float64(seq)*1e-6,
			"recordedAt": s.server.Now().Add(time.Duration(seq)*time.Second - 11*time.Hour),
		})
	}
	return JSON{"points": points}
}

func (s scenario) createSessionWithPoints(pointCount int) uuid.UUID {
	const batchSize = 1000
	sessionID := s.createSession()
	for seq := 0; seq < pointCount; seq += batchSize {
		points := s.newPoints(seq, min(batchSize, pointCount-seq))
		s.getDriver().Post("/track-sessions/"+sessionID.String()+"/points", points).RequireSuccess()
	}
	return sessionID
}

func (s scenario) openConversation() uuid.UUID {
	return decodeID(s.Owner.Post("/conversations", JSON{"userId": s.involved.ID}))
}

func (s scenario) newMessage() JSON {
	return JSON{"id": uuid.New(), "conversationId": s.getConversationID(), "kind": "text", "text": messageText}
}

// getConversationID returns the direct conversation with an involved friend, and otherwise the farm chat.
func (s scenario) getConversationID() uuid.UUID {
	if s.isFriendInvolved() {
		return s.openConversation()
	}
	return DecodeItems[api.Conversation](s.Owner.Get("/conversations"))[0].ID
}

func (s scenario) requestFriendship(provider *Client) uuid.UUID {
	return decodeID(s.Owner.Post(s.Path+"/friendships", JSON{"friendCode": provider.FriendCode}))
}

func (s scenario) prepareFix() call {
	s.Owner.SetSharing(true)
	return call{body: JSON{"lat": trackedLatitude, "lng": 10, "accuracyM": 5, "recordedAt": s.server.Now()}}
}
