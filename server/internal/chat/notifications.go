package chat

import (
	"strconv"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/push"
)

// A placemark's name is omitted because the recipient may have no access to it.
var attachmentLabels = map[api.MessageKind]string{api.MessageKindPhoto: "Photo", api.MessageKindPlacemark: "Placemark"}

// buildNotification describes message to the other participants. friendID is the friend among them, or uuid.Nil.
func buildNotification(conversation api.Conversation, message api.Message, friendID uuid.UUID) push.Notification {
	var senderName string
	for _, participant := range conversation.Participants {
		if participant.UserID == message.SenderID {
			senderName = push.FormatActorName(participant.DisplayName)
		}
	}
	title, body := senderName, describeContent(message)
	if conversation.Kind == api.ConversationKindFarmGroup {
		title, body = conversation.FarmName, senderName+": "+body
	} else if friendID != uuid.Nil && friendID != message.SenderID {
		title = senderName + " · " + conversation.FarmName
	}
	return push.Notification{
		RecipientIDs: conversation.ParticipantIds,
		ActorID:      message.SenderID,
		FarmID:       conversation.FarmID,
		Title:        title,
		Body:         body,
		Data:         map[string]string{"conversationId": conversation.ID.String(), "messageSeq": strconv.Itoa(message.Seq)},
	}
}

func describeContent(message api.Message) string {
	label := attachmentLabels[message.Kind]
	if label != "" && message.Text != "" {
		return label + " · " + message.Text
	}
	return label + message.Text
}
