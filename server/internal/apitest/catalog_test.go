package apitest

import (
	"time"

	"github.com/google/uuid"

	. "headland/internal/servertest"
)

func prepareNothing(scenario) call { return call{} }

func newIDParameters(id uuid.UUID) JSON { return JSON{"id": id} }

// catalog returns a valid call of each operation.
var catalog = map[string]func(s scenario) call{
	"getHealth":             prepareNothing,
	"getAppleAssociation":   prepareNothing,
	"listAndroidAssetLinks": prepareNothing,

	"requestSignInCode": func(scenario) call { return call{body: JSON{"email": uuid.NewString() + "@example.test"}} },
	"verifySignInCode": func(s scenario) call {
		email := uuid.NewString() + "@example.test"
		return call{body: JSON{"email": email, "code": s.server.RequestCode(email)}}
	},
	"signOut":       func(s scenario) call { return call{caller: s.createUser()} },
	"getMe":         prepareNothing,
	"updateProfile": func(scenario) call { return call{body: JSON{"displayName": "Anna Keller"}} },
	"deleteAccount": func(s scenario) call { return call{caller: s.AddMember("Lena Novak")} },

	"beginPasskeySignIn": prepareNothing,
	"finishPasskeySignIn": func(s scenario) call {
		device := s.createUser().NewPasskeyDevice()
		device.RegisterPasskey().RequireSuccess()
		return call{body: JSON{"credential": device.CreateAssertion()}}
	},
	"beginPasskeyRegistration": prepareNothing,
	"finishPasskeyRegistration": func(s scenario) call {
		user := s.createUser()
		return call{caller: user, body: JSON{"name": "iPhone", "credential": user.NewPasskeyDevice().CreateAttestation()}}
	},
	"listPasskeys": prepareNothing,
	"deletePasskey": func(s scenario) call {
		return call{parameters: newIDParameters(decodeID(s.Owner.NewPasskeyDevice().RegisterPasskey()))}
	},

	"createFarm": func(s scenario) call { return call{caller: s.createUser(), body: JSON{"name": "South Field"}} },
	"joinFarm": func(s scenario) call {
		return call{caller: s.createUser(), body: JSON{"inviteCode": s.GetInviteCode()}}
	},
	"listMembers": prepareNothing,
	"changeMemberRole": func(s scenario) call {
		return call{parameters: JSON{"userId": s.involved.ID}, body: JSON{"role": "admin"}}
	},
	"removeMember":      func(s scenario) call { return call{parameters: JSON{"userId": s.AddMember("Lena Novak").ID}} },
	"replaceInviteCode": prepareNothing,
	"transferFarm": func(s scenario) call {
		// The call returns the farm to its first owner, so that the scenario stays usable.
		interimOwner := s.AddMember("Lena Novak")
		s.Owner.Put(s.Path+"/owner", JSON{"userId": interimOwner.ID})
		return call{caller: interimOwner, body: JSON{"userId": s.Owner.ID}}
	},
	"deleteFarm": func(s scenario) call {
		farm := s.server.CreateFarm("South Field")
		return call{caller: farm.Owner, parameters: JSON{"farmId": farm.ID}}
	},

	"setSharing":      func(scenario) call { return call{body: JSON{"sharingOn": true}} },
	"updateLocation":  scenario.prepareFix,
	"location:update": scenario.prepareFix,
	"listLocations": func(s scenario) call {
		s.Owner.Post("/locations", s.prepareFix().body).RequireSuccess()
		return call{}
	},

	"createTask": func(s scenario) call { return call{body: s.newTask()} },
	"listTasks":  func(scenario) call { return call{parameters: JSON{"filter": "all", "limit": 25}} },
	"getTask":    func(s scenario) call { return call{parameters: newIDParameters(s.createTask())} },
	"updateTask": func(s scenario) call {
		return call{parameters: newIDParameters(s.createTask()), body: JSON{"title": "Order diesel", "updatedAt": s.server.Now()}}
	},
	"createTaskEvent": func(s scenario) call {
		return call{parameters: newIDParameters(s.createTask()), body: JSON{"id": uuid.New(), "kind": "statusChanged", "value": "done"}}
	},
	"listTaskEvents":    func(s scenario) call { return call{parameters: newIDParameters(s.createTask())} },
	"listNotifications": prepareNothing,

	"uploadPhoto": func(s scenario) call {
		taskID := s.createTask().String()
		return call{photoForm: &PhotoForm{ID: uuid.NewString(), OwnerType: "task", OwnerID: taskID, File: NewJPEG(s.t, 800, 600)}}
	},
	"getPhoto":    func(s scenario) call { return call{parameters: newIDParameters(s.createPhoto())} },
	"deletePhoto": func(s scenario) call { return call{parameters: newIDParameters(s.createPhoto())} },

	"listMachines":  prepareNothing,
	"createMachine": func(scenario) call { return call{body: newMachine()} },
	"updateMachine": func(s scenario) call {
		return call{parameters: newIDParameters(s.createMachine()), body: JSON{"archived": true, "updatedAt": s.server.Now()}}
	},
	"createTrackSession": func(s scenario) call { return call{body: s.newEndedSession()} },
	"getTrackSession":    func(s scenario) call { return call{parameters: newIDParameters(s.createSession())} },
	"getTrackLine":       func(s scenario) call { return call{parameters: newIDParameters(s.createSessionWithPoints(300))} },
	"appendTrackPoints": func(s scenario) call {
		return call{caller: s.getDriver(), parameters: newIDParameters(s.createSession()), body: s.newPoints(0, 10)}
	},
	"stopTrackSession": func(s scenario) call {
		session := cloneWithProperty(s.newEndedSession(), "startedAt", s.server.Now())
		delete(session, "endedAt")
		driver := s.AddMember("Lena Novak")
		driver.SetSharing(true)
		return call{parameters: newIDParameters(decodeID(driver.Post("/track-sessions", session))), body: JSON{"endedAt": s.server.Now()}}
	},
	"getTrackDistance": func(s scenario) call {
		return call{parameters: JSON{"id": s.createSessionWithPoints(300), "at": s.server.Now().Format(time.RFC3339)}}
	},
	"listTrackSessions": func(s scenario) call {
		now := s.server.Now()
		return call{parameters: JSON{"from": now.Add(-12 * time.Hour).Format(time.RFC3339), "to": now.Format(time.RFC3339)}}
	},

	"createPlacemark": func(s scenario) call { return call{body: s.newPlacemark()} },
	"listPlacemarks":  prepareNothing,
	"getPlacemark":    func(s scenario) call { return call{parameters: newIDParameters(s.createPlacemark())} },
	"updatePlacemark": func(s scenario) call {
		return call{parameters: newIDParameters(s.createPlacemark()), body: JSON{"name": "Low cable", "updatedAt": s.server.Now()}}
	},
	"deletePlacemark": func(s scenario) call { return call{parameters: newIDParameters(s.createPlacemark())} },
	"sharePlacemark": func(s scenario) call {
		friend, _ := s.AddFriend("Dana Cole")
		return call{parameters: JSON{"id": s.createPlacemark(), "userId": friend.ID}}
	},

	"requestFriendship": func(s scenario) call { return call{body: JSON{"friendCode": s.createUser().FriendCode}} },
	"listFriendships":   prepareNothing,
	"acceptFriendship": func(s scenario) call {
		provider := s.createUser()
		return call{caller: provider, parameters: newIDParameters(s.requestFriendship(provider))}
	},
	"endFriendship": func(s scenario) call {
		if !s.isFriendInvolved() {
			_, s.friendshipID = s.AddFriend("Dana Cole")
		}
		return call{parameters: newIDParameters(s.friendshipID)}
	},

	"listChatContacts":       prepareNothing,
	"listConversations":      prepareNothing,
	"openDirectConversation": func(s scenario) call { return call{caller: s.involved, body: JSON{"userId": s.Owner.ID}} },
	"listMessages":           func(s scenario) call { return call{parameters: newIDParameters(s.getConversationID())} },
	"sendMessage":            func(s scenario) call { return call{body: s.newMessage()} },
	"message:send":           func(s scenario) call { return call{body: s.newMessage()} },
	"join":                   func(s scenario) call { return call{body: JSON{"conversationIds": []any{s.getConversationID()}}} },
	"read": func(s scenario) call {
		message := DecodeBody[JSON](s.involved.Post("/messages", s.newMessage()))
		return call{body: JSON{"conversationId": message["conversationId"], "seq": message["seq"]}}
	},
}
