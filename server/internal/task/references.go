package task

import (
	"context"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/optional"
	"headland/internal/postgres"
)

// reference is a field of a task that holds the id of another record of its farm.
type reference struct {
	fieldName  string
	recordType string
	// getID returns uuid.Nil for a field that is not set.
	getID func(task api.Task) uuid.UUID
	// query selects a row if the record $2 belongs to the farm $1.
	query string
}

var references = []reference{
	{
		fieldName:  "assigneeId",
		recordType: "member or accepted friend",
		getID:      func(task api.Task) uuid.UUID { return task.AssigneeID },
		query:      `SELECT FROM farm_participants WHERE farm_id = $1 AND user_id = $2`,
	},
	{
		fieldName:  "machineId",
		recordType: "machine",
		getID:      getMachineID,
		query:      `SELECT FROM machines WHERE farm_id = $1 AND id = $2`,
	},
	{
		fieldName:  "placemarkId",
		recordType: "placemark",
		getID:      getPlacemarkID,
		// A deleted placemark is accepted, because the request may have been queued offline before the deletion.
		query: `
			SELECT FROM placemarks WHERE farm_id = $1 AND id = $2
			UNION ALL
			SELECT FROM deleted_placemarks WHERE farm_id = $1 AND id = $2`,
	},
}

func getMachineID(task api.Task) uuid.UUID {
	return optional.GetValueOrDefault(task.MachineID, uuid.Nil)
}

func getPlacemarkID(task api.Task) uuid.UUID {
	return optional.GetValueOrDefault(task.PlacemarkID, uuid.Nil)
}

// validateReferences checks only the ids that differ from previous, so the task of a former member stays editable.
func validateReferences(ctx context.Context, db postgres.Querier, previous, task api.Task) error {
	for _, field := range references {
		id := field.getID(task)
		if id == uuid.Nil || id == field.getID(previous) {
			continue
		}
		isInFarm, err := postgres.QueryValue[bool](ctx, db, `SELECT EXISTS (`+field.query+`)`, task.FarmID, id)
		if err != nil {
			return err
		}
		if !isInFarm {
			return apperror.NewValidationFailed(
				"%s: %s is not a %s of farm %s", field.fieldName, id, field.recordType, task.FarmID)
		}
	}
	return nil
}
