// Package location stores each member's latest fix and delivers it to the farm.
package location

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// ClearOldFixesJob names the periodic job that deletes fixes older than 24 hours.
const ClearOldFixesJob = "clear_old_fixes"

const (
	maxAccuracyM = 50
	fixLifetime  = 24 * time.Hour
)

var (
	errNoFarm     = apperror.NewForbidden("location sharing requires membership of a farm")
	errSharingOff = apperror.NewConflict("sharing_off", "location sharing is not turned on for this token")
)

// Service implements location sharing.
type Service struct {
	feature.Dependencies
	writer *batchWriter
}

// NewService returns the service and schedules its periodic job. Fixes are stored only while RunWriter runs.
func NewService(dependencies feature.Dependencies) *Service {
	service := &Service{Dependencies: dependencies, writer: newBatchWriter(dependencies.Pool)}
	service.Jobs.AddPeriodicJob(ClearOldFixesJob, 10*time.Minute, service.clearOldFixes)
	return service
}

// RunWriter stores submitted fixes until ctx is cancelled.
func (s *Service) RunWriter(ctx context.Context) {
	s.writer.writeBatches(ctx)
}

// SubmitFix queues a fix for the next batch. The socket connection connectionID, if any, does not receive it back.
func (s *Service) SubmitFix(caller feature.Caller, connectionID string, update api.LocationUpdate) (Submission, error) {
	if caller.FarmID == uuid.Nil {
		return Submission{}, errNoFarm
	}
	if update.AccuracyM > maxAccuracyM {
		return Submission{}, nil
	}
	fix := api.LocationFix{
		UserID:     caller.UserID,
		FarmID:     caller.FarmID,
		Lat:        update.Lat,
		Lng:        update.Lng,
		AccuracyM:  update.AccuracyM,
		SpeedMps:   update.SpeedMps,
		RecordedAt: s.Clock.CapTime(&update.RecordedAt),
	}
	return s.writer.enqueueFix(caller.TokenID, pendingFix{LocationFix: fix, connectionID: connectionID}), nil
}

// ListFixes returns the latest fix of each member of the farm who is sharing.
func (s *Service) ListFixes(ctx context.Context, caller feature.Caller, farmID uuid.UUID) ([]api.LocationFix, error) {
	if err := farm.RequireMember(ctx, s.Pool, farmID, caller.UserID); err != nil {
		return nil, err
	}
	return listFixes(ctx, s.Pool, farmID)
}

// SetSharing turns sharing on for the caller's token, or off for the user.
func (s *Service) SetSharing(ctx context.Context, caller feature.Caller, sharingOn bool) (api.Membership, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.Membership, error) {
		tokenID := uuid.NullUUID{UUID: caller.TokenID, Valid: sharingOn}
		if err := changeSharingToken(ctx, tx, caller.UserID, tokenID); err != nil {
			return api.Membership{}, err
		}
		return farm.GetMembership(ctx, tx, caller.UserID)
	})
}

// EndSharingOfToken turns the caller's sharing off if the caller's token turned it on.
func EndSharingOfToken(ctx context.Context, tx pgx.Tx, caller feature.Caller) error {
	sharingTokenID, err := lockSharingToken(ctx, tx, caller.UserID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	if sharingTokenID.UUID != caller.TokenID {
		return nil
	}
	return changeSharingToken(ctx, tx, caller.UserID, uuid.NullUUID{})
}

// changeSharingToken waits for a batch that holds the membership row, so a fix in flight is either deleted here or
// refused by its batch.
func changeSharingToken(ctx context.Context, tx pgx.Tx, userID uuid.UUID, tokenID uuid.NullUUID) error {
	farmID, err := updateSharingToken(ctx, tx, userID, tokenID)
	if postgres.ViolatesConstraint(err, "memberships_sharing_token_id_fkey") {
		return apperror.NewUnauthorized("token was revoked")
	}
	if err != nil {
		return postgres.ReplaceNoRows(err, errNoFarm)
	}
	if !tokenID.Valid {
		if err := deleteFix(ctx, tx, userID); err != nil {
			return err
		}
		if err := publishRemoval(ctx, tx, farmID, userID); err != nil {
			return err
		}
	}
	return event.PublishCollectionChange(ctx, tx, event.Audience{FarmID: farmID}, api.CollectionMembers)
}

func (s *Service) clearOldFixes(ctx context.Context) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		fixes, err := deleteFixesRecordedBefore(ctx, tx, s.Clock.Now().Add(-fixLifetime))
		if err != nil {
			return err
		}
		for _, fix := range fixes {
			if err := publishRemoval(ctx, tx, fix.FarmID, fix.UserID); err != nil {
				return err
			}
		}
		return nil
	})
}

func publishRemoval(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) error {
	return event.Publish(ctx, tx, event.Audience{FarmID: farmID}, "location:cleared", api.LocationRemoval{UserID: userID})
}

// EndSharing turns the sharing of a member off and deletes their fix.
func EndSharing(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	return changeSharingToken(ctx, tx, userID, uuid.NullUUID{})
}
