package passkey_test

import (
	"testing"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// startServerWithPasskey starts a server on which a new user has one passkey.
func startServerWithPasskey(t *testing.T) (*Server, *PasskeyDevice) {
	s := StartServer(t)
	phone := s.CreateUser("Anna Berg").NewPasskeyDevice()
	phone.RegisterPasskey().RequireSuccess()
	return s, phone
}

func signIn(phone *PasskeyDevice) Response {
	return submitAssertion(phone.User.Server, phone.CreateAssertion())
}

func listPasskeys(user *Client) []api.Passkey {
	return DecodeItems[api.Passkey](user.Get("/me/passkeys"))
}

func submitAssertion(s *Server, credential JSON) Response {
	return s.NewAnonymousClient().Post("/auth/passkey/verify", JSON{"credential": credential})
}
