package servertest

import (
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	"headland/internal/postgres"
)

// Farm is a farm with the client of its owner.
type Farm struct {
	api.Farm
	Owner *Client
	// Path is the prefix of the farm's routes.
	Path string
}

// RequestCode requests a sign-in code for email and returns it.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	s.NewAnonymousClient().Post("/auth/code/request", JSON{"email": email}).RequireSuccess()
	return s.Mailbox.GetLatestMail(strings.TrimSpace(email)).Code
}

// VerifyCode submits a sign-in code.
func (s *Server) VerifyCode(email, code string) Response {
	return s.NewAnonymousClient().Post("/auth/code/verify", JSON{"email": email, "code": code})
}

// SignIn returns a client with a new token for email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	session := DecodeBody[api.Session](s.VerifyCode(email, s.RequestCode(email)))
	return &Client{User: session.User, Token: session.Token, Server: s}
}

// CreateUser returns the client of a new user without a farm.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	client := s.SignIn(uuid.NewString() + "@example.test")
	client.User = DecodeBody[api.User](client.Patch("/me", JSON{"displayName": displayName}))
	return client
}

// CreateFarm returns a new farm whose only member is its owner, Anna Berg.
func (s *Server) CreateFarm(name string) *Farm {
	s.t.Helper()
	owner := s.CreateUser("Anna Berg")
	farm := DecodeBody[api.Farm](owner.Post("/farms", JSON{"name": name}))
	return &Farm{Farm: farm, Owner: owner, Path: "/farms/" + farm.ID.String()}
}

// AddMember returns the client of a new user who has joined the farm.
func (f *Farm) AddMember(displayName string) *Client {
	f.Owner.Server.t.Helper()
	member := f.Owner.Server.CreateUser(displayName)
	member.Post("/farms/join", JSON{"inviteCode": f.GetInviteCode()}).RequireSuccess()
	return member
}

// RemoveMember removes member as the farm's owner.
func (f *Farm) RemoveMember(member *Client) {
	f.Owner.Server.t.Helper()
	f.Owner.Delete(f.Path + "/members/" + member.ID.String()).RequireSuccess()
}

// GetInviteCode returns the farm's current invite code.
func (f *Farm) GetInviteCode() string {
	return DecodeBody[api.Me](f.Owner.Get("/me")).Farm.InviteCode
}

// AddFriend returns the client of a new user who is an accepted friend of the farm, and the friendship's id. It writes
// to the database, so that the set-up causes no notification.
func (f *Farm) AddFriend(displayName string) (*Client, uuid.UUID) {
	s := f.Owner.Server
	s.t.Helper()
	friend := s.CreateUser(displayName)
	friendshipID, err := postgres.QueryValue[uuid.UUID](s.t.Context(), s.Pool, `
		INSERT INTO friendships (farm_id, provider_user_id, status, created_at) VALUES ($1, $2, 'accepted', $3)
		RETURNING id`,
		f.ID, friend.ID, s.Now())
	require.NoError(s.t, err)
	return friend, friendshipID
}

// EndFriendship ends the friendship as the farm's owner.
func (f *Farm) EndFriendship(friendshipID uuid.UUID) {
	f.Owner.Server.t.Helper()
	f.Owner.Delete("/friendships/" + friendshipID.String()).RequireSuccess()
}

// SetSharing turns the client's location sharing on or off.
func (c *Client) SetSharing(sharingOn bool) {
	c.Server.t.Helper()
	c.Put("/me/sharing", JSON{"sharingOn": sharingOn}).RequireSuccess()
}

// NewFix returns an accurate fix at latitude, recorded at the server's current time.
func (s *Server) NewFix(latitude float64) api.LocationUpdate {
	return api.LocationUpdate{Lat: latitude, Lng: 10, AccuracyM: 5, RecordedAt: s.Now()}
}
