package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	. "headland/internal/servertest"
)

// statusByRole holds the HTTP status that each role gets.
type statusByRole struct{ owner, admin, member, friend, outsider int }

func TestAdministrationPermissions(t *testing.T) {
	t.Parallel()
	s := StartServer(t)
	outsider := s.CreateFarm("South Field").Owner

	for _, action := range []struct {
		name        string
		expected    statusByRole
		sendRequest func(actor *Client, farm *Farm) Response
	}{
		{"list members", statusByRole{200, 200, 200, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Get(farm.Path + "/members")
		}},
		{"promote a member", statusByRole{200, 200, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Patch(getMemberPath(farm, farm.AddMember("Target")), JSON{"role": "admin"})
		}},
		{"promote oneself", statusByRole{200, 200, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Patch(getMemberPath(farm, actor), JSON{"role": "admin"})
		}},
		{"demote an admin", statusByRole{200, 200, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Patch(getMemberPath(farm, addAdmin(farm, "Target")), JSON{"role": "member"})
		}},
		{"demote the owner", statusByRole{403, 403, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Patch(getMemberPath(farm, farm.Owner), JSON{"role": "member"})
		}},
		{"demote another farm's admin", statusByRole{404, 404, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Patch(getMemberPath(farm, outsider), JSON{"role": "member"})
		}},
		{"remove a member", statusByRole{204, 204, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Delete(getMemberPath(farm, farm.AddMember("Target")))
		}},
		{"remove the owner", statusByRole{403, 403, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Delete(getMemberPath(farm, farm.Owner))
		}},
		{"remove another farm's member", statusByRole{404, 404, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Delete(getMemberPath(farm, outsider))
		}},
		{"leave", statusByRole{403, 204, 204, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Delete(getMemberPath(farm, actor))
		}},
		{"replace the invite code", statusByRole{200, 200, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Post(farm.Path+"/invite-code", nil)
		}},
		{"transfer to a member", statusByRole{200, 403, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Put(farm.Path+"/owner", JSON{"userId": farm.AddMember("Target").ID})
		}},
		{"transfer to a non-member", statusByRole{404, 403, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Put(farm.Path+"/owner", JSON{"userId": outsider.ID})
		}},
		{"delete the farm", statusByRole{204, 403, 403, 404, 404}, func(actor *Client, farm *Farm) Response {
			return actor.Delete(farm.Path)
		}},
	} {
		t.Run(action.name, func(t *testing.T) {
			getStatus := func(getActor func(*Farm) *Client) int {
				farm := s.CreateFarm("North Field")
				return action.sendRequest(getActor(farm), farm).Status
			}

			assert.Equal(t, action.expected, statusByRole{
				owner:  getStatus(func(farm *Farm) *Client { return farm.Owner }),
				admin:  getStatus(func(farm *Farm) *Client { return addAdmin(farm, "Actor") }),
				member: getStatus(func(farm *Farm) *Client { return farm.AddMember("Actor") }),
				friend: getStatus(func(farm *Farm) *Client {
					friend, _ := farm.AddFriend("Actor")
					return friend
				}),
				outsider: getStatus(func(*Farm) *Client { return outsider }),
			})
		})
	}
}
