package task

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/push"
	"headland/internal/user"
)

var statusTexts = map[api.TaskStatus]string{
	api.TaskStatusOpen:       "reopened this task",
	api.TaskStatusInProgress: "started this task",
	api.TaskStatusDone:       "marked this task done",
	api.TaskStatusCancelled:  "cancelled this task",
}

func (s *Service) enqueueNotifications(ctx context.Context, tx pgx.Tx, change taskChange) error {
	actor, err := user.GetByID(ctx, tx, change.lastEvent.ActorID)
	if err != nil {
		return err
	}
	for _, recipientID := range listRecipientIDs(change) {
		title := change.task.Title
		// A replaced assignee who has lost access must not learn a title that the same edit has set.
		if !slices.Contains(change.viewerIDs, recipientID) {
			title = change.previous.Title
		}
		err := s.push.EnqueueNotification(ctx, tx, push.Notification{
			RecipientIDs: []uuid.UUID{recipientID},
			ActorID:      actor.ID,
			FarmID:       change.task.FarmID,
			Title:        title,
			Body:         describeChange(change, push.FormatActorName(actor.DisplayName), recipientID),
			Data:         map[string]string{"taskId": change.task.ID.String()},
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// listRecipientIDs returns the assignee and the creator, if they can still see the task, and a replaced assignee.
func listRecipientIDs(change taskChange) []uuid.UUID {
	recipientIDs := slices.DeleteFunc(slices.Clone(change.viewerIDs), func(viewerID uuid.UUID) bool {
		return viewerID != change.task.AssigneeID && viewerID != change.task.CreatorID
	})
	if change.hasReplacedAssignee() && !slices.Contains(recipientIDs, change.previous.AssigneeID) {
		recipientIDs = append(recipientIDs, change.previous.AssigneeID)
	}
	return recipientIDs
}

func describeChange(change taskChange, actorName string, recipientID uuid.UUID) string {
	switch change.lastEvent.Kind {
	case api.TaskEventKindCreated, api.TaskEventKindReassigned:
		if recipientID == change.task.AssigneeID {
			return actorName + " assigned this task to you"
		}
		return actorName + " assigned this task to someone else"
	case api.TaskEventKindStatusChanged:
		return actorName + " " + statusTexts[change.task.Status]
	case api.TaskEventKindComment:
		return actorName + ": " + change.lastEvent.Value
	case api.TaskEventKindPhoto:
		return actorName + " added a photo"
	default:
		return actorName + " edited this task"
	}
}
