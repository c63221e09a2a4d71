package apitest

// access is the HTTP status that each kind of outsider gets, in the order of outsiders. Any 2xx counts as 200.
type access [7]int

// The columns are: no token, admin of another farm, pending friend, friend whom the record does not concern, friend
// whom it concerns, removed friend, removed member.
var (
	everyone       = access{200, 200, 200, 200, 200, 200, 200}
	ownDataOnly    = access{401, 200, 200, 200, 200, 200, 200}
	nobody         = access{401, 404, 404, 404, 404, 404, 404}
	involvedFriend = access{401, 404, 404, 404, 200, 404, 404}
	readOnlyFriend = access{401, 404, 404, 404, 403, 404, 404}
)

var expectedAccess = map[string]access{
	"getHealth":             everyone,
	"getAppleAssociation":   everyone,
	"listAndroidAssetLinks": everyone,
	"requestSignInCode":     everyone,
	"verifySignInCode":      everyone,
	"beginPasskeySignIn":    everyone,
	"finishPasskeySignIn":   everyone,

	"signOut":                  ownDataOnly,
	"getMe":                    ownDataOnly,
	"updateProfile":            ownDataOnly,
	"deleteAccount":            ownDataOnly,
	"beginPasskeyRegistration": ownDataOnly,
	"listPasskeys":             ownDataOnly,
	"listNotifications":        ownDataOnly,
	// The challenge belongs to another user.
	"finishPasskeyRegistration": {401, 400, 400, 400, 400, 400, 400},
	"deletePasskey":             nobody,

	"createFarm": {401, 409, 200, 200, 200, 200, 200},
	// The removed member has the code from before the removal.
	"joinFarm":          {401, 409, 200, 200, 200, 200, 404},
	"listMembers":       nobody,
	"changeMemberRole":  nobody,
	"removeMember":      nobody,
	"replaceInviteCode": nobody,
	"transferFarm":      nobody,
	"deleteFarm":        nobody,

	"setSharing":      {401, 200, 403, 403, 403, 403, 403},
	"updateLocation":  {401, 409, 403, 403, 403, 403, 403},
	"location:update": {401, 409, 403, 403, 403, 403, 403},
	"listLocations":   nobody,

	"createTask":      nobody,
	"listTasks":       ownDataOnly,
	"getTask":         involvedFriend,
	"updateTask":      readOnlyFriend,
	"createTaskEvent": involvedFriend,
	"listTaskEvents":  involvedFriend,

	"uploadPhoto": involvedFriend,
	"getPhoto":    involvedFriend,
	"deletePhoto": readOnlyFriend,

	"listMachines":       nobody,
	"createMachine":      nobody,
	"updateMachine":      nobody,
	"createTrackSession": nobody,
	"getTrackSession":    nobody,
	"getTrackLine":       nobody,
	"getTrackDistance":   nobody,
	"appendTrackPoints":  nobody,
	"stopTrackSession":   nobody,
	"listTrackSessions":  nobody,

	"createPlacemark": nobody,
	"listPlacemarks":  ownDataOnly,
	"getPlacemark":    involvedFriend,
	"updatePlacemark": readOnlyFriend,
	"deletePlacemark": readOnlyFriend,
	"sharePlacemark":  readOnlyFriend,

	"requestFriendship": nobody,
	"listFriendships":   ownDataOnly,
	"acceptFriendship":  nobody,
	"endFriendship":     involvedFriend,

	"listChatContacts":       ownDataOnly,
	"listConversations":      ownDataOnly,
	"openDirectConversation": {401, 404, 404, 200, 200, 404, 404},
	// A removed friend's conversation stays readable and is closed for new messages.
	"listMessages": {401, 404, 404, 404, 200, 200, 404},
	"join":         {401, 404, 404, 404, 200, 200, 404},
	"read":         {401, 404, 404, 404, 200, 200, 404},
	"sendMessage":  {401, 404, 404, 404, 200, 403, 404},
	"message:send": {401, 404, 404, 404, 200, 403, 404},
}
