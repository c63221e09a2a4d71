package placemark

import (
	"context"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/edit"
	"headland/internal/feature"
	"headland/internal/optional"
	"headland/internal/postgres"
)

// UpdatePlacemark applies an edit, unless the stored placemark was edited later.
func (s *Service) UpdatePlacemark(
	ctx context.Context, caller feature.Caller, id uuid.UUID, update api.PlacemarkUpdate,
) (api.Placemark, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Placemark, error) {
		stored, relation, err := lockEditablePlacemark(ctx, tx, id, caller.UserID)
		if err != nil {
			return api.Placemark{}, err
		}
		edited, err := applyUpdate(ctx, tx, stored, update)
		if err != nil {
			return api.Placemark{}, err
		}
		if edited.Visibility != stored.Visibility || !slices.Equal(edited.SharedFriendIds, stored.SharedFriendIds) {
			if err := authorizeManagement(stored, caller.UserID, relation); err != nil {
				return api.Placemark{}, err
			}
		}
		if reflect.DeepEqual(edited, stored) {
			stored.OverwroteChange = new(false)
			return stored, nil
		}
		edited.UpdatedAt = s.Clock.CapTime(&update.UpdatedAt)
		if err := edit.CheckConflict(edited.UpdatedAt, stored.UpdatedAt); err != nil {
			return api.Placemark{}, err
		}
		saved, err := storeEdit(ctx, tx, stored, edited)
		saved.OverwroteChange = new(edit.OverwritesChange(update.BaseUpdatedAt, stored.UpdatedAt))
		return saved, err
	})
}

// applyUpdate returns placemark with the fields that are present in update, except UpdatedAt.
func applyUpdate(
	ctx context.Context, db postgres.Querier, placemark api.Placemark, update api.PlacemarkUpdate,
) (api.Placemark, error) {
	placemark.Type = optional.GetValueOrDefault(update.Type, placemark.Type)
	placemark.Name = optional.GetValueOrDefault(update.Name, placemark.Name)
	placemark.Note = optional.GetValueOrDefault(update.Note, placemark.Note)
	placemark.Lat = optional.GetValueOrDefault(update.Lat, placemark.Lat)
	placemark.Lng = optional.GetValueOrDefault(update.Lng, placemark.Lng)
	placemark.Visibility = optional.GetValueOrDefault(update.Visibility, placemark.Visibility)
	var err error
	if placemark.Visibility == api.PlacemarkVisibilityFarm {
		placemark.SharedFriendIds = []uuid.UUID{}
	} else if update.SharedFriendIds != nil {
		placemark.SharedFriendIds, err = filterAcceptedFriends(ctx, db, placemark.FarmID, *update.SharedFriendIds)
	}
	return placemark, err
}

func storeEdit(ctx context.Context, tx pgx.Tx, stored, edited api.Placemark) (api.Placemark, error) {
	if err := updatePlacemark(ctx, tx, edited); err != nil {
		return api.Placemark{}, err
	}
	if err := publishRevokedShares(ctx, tx, stored, edited); err != nil {
		return api.Placemark{}, err
	}
	return publishPlacemark(ctx, tx, stored.ID)
}
