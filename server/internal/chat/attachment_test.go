package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"headland/internal/api"
	. "headland/internal/servertest"
)

func sendPhotoMessage(client *Client, conversationID uuid.UUID) api.Message {
	return DecodeBody[api.Message](client.Post("/messages", JSON{
		"id": uuid.New(), "conversationId": conversationID, "kind": "photo", "photoId": uuid.New(),
	}))
}

func uploadPhoto(client *Client, message api.Message) Response {
	return client.UploadPhoto(*message.PhotoID, api.PhotoOwnerTypeMessage, message.ID)
}

func TestUploadedPhotoCompletesItsMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.joinConversation(f.tom, f.farmChatID)
	message := sendPhotoMessage(f.anna, f.farmChatID)
	require.Nil(t, message.Photo)

	message.Photo = new(DecodeBody[api.Photo](uploadPhoto(f.anna, message)))

	assert.Equal(t, message, WaitForEvent[api.Message](socket, "message:changed"))
	assert.Equal(t, []api.Message{message}, DecodeItems[api.Message](f.tom.Get(getMessagesPath(f.farmChatID))))
}

func TestOnlySenderUploadsPhotoOfMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	uploadPhoto(f.anna, sendPhotoMessage(f.tom, f.farmChatID)).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestMessageRefusesPhotoThatItDidNotAnnounce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := sendPhotoMessage(f.anna, f.farmChatID)
	message.PhotoID = new(uuid.New())

	uploadPhoto(f.anna, message).RequireError(t, http.StatusBadRequest, "validation_failed")
}

func TestClosedConversationRefusesPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, friendshipID := f.farm.AddFriend("Rob Fischer")
	message := sendPhotoMessage(rob, openDirectChat(rob, f.anna))
	f.farm.EndFriendship(friendshipID)

	uploadPhoto(rob, message).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestPhotoIsReadableOnlyByParticipants(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	maria := f.farm.AddMember("Maria Silva")
	message := sendPhotoMessage(f.tom, openDirectChat(f.tom, maria))
	uploadPhoto(f.tom, message).RequireSuccess()
	photoPath := "/photos/" + message.PhotoID.String()

	maria.Get(photoPath).RequireSuccess()
	f.anna.Get(photoPath).RequireError(t, http.StatusNotFound, "not_found")
}

func TestPlacemarkMessageRevealsNothingWithoutAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rob, _ := f.farm.AddFriend("Rob Fischer")
	conversationID, placemarkID := openDirectChat(f.anna, rob), uuid.New()
	f.anna.Post(f.farm.Path+"/placemarks", JSON{
		"id": placemarkID, "type": "fuel", "name": "Diesel tank", "lat": 52.4187, "lng": 0.2615, "visibility": "farm",
	}).RequireSuccess()

	f.anna.Post("/messages", JSON{
		"id": uuid.New(), "conversationId": conversationID, "kind": "placemark", "placemarkId": placemarkID,
	}).RequireSuccess()

	assert.Equal(t, "Placemark", f.getOnlyNotification(rob).Body)
	for _, path := range []string{"/conversations", getMessagesPath(conversationID), "/placemarks/" + placemarkID.String()} {
		assert.NotRegexp(t, `Diesel|52\.4187`, string(rob.Get(path).Body))
	}
}
