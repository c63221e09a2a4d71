package track

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/postgres"
)

const inactivityTimeout = 2 * time.Hour

// StopSession ends a session for its driver or an admin. It returns an ended session unchanged.
func (s *Service) StopSession(
	ctx context.Context, caller feature.Caller, id uuid.UUID, endedAt time.Time,
) (api.TrackSession, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.TrackSession, error) {
		relation, err := farm.LockMember(ctx, tx, caller.FarmID, caller.UserID)
		if err != nil {
			return api.TrackSession{}, err
		}
		session, err := lockSession(ctx, tx, caller.FarmID, id)
		isDriver := session.DriverID == caller.UserID
		switch {
		case err != nil:
			return api.TrackSession{}, err
		case !isDriver && relation != farm.RelationAdmin:
			return api.TrackSession{}, apperror.NewForbidden("only the driver or an admin can stop track session %s", id)
		case session.EndedAt != nil:
			return session, nil
		case isDriver:
			return endSession(ctx, tx, session, endedAt, api.TrackEndReasonDriver)
		default:
			return endSession(ctx, tx, session, endedAt, api.TrackEndReasonAdmin)
		}
	})
}

// EndDriverSession ends the user's active session, if there is one, because the user signs out or loses the farm.
// It keeps every stored point, also if the phone's clock is ahead of now.
func EndDriverSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	session, err := lockActiveSessionOfDriver(ctx, tx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	endedAt, err := getMaxPointTime(ctx, tx, session.ID, now)
	if err != nil {
		return err
	}
	_, err = endSession(ctx, tx, session, endedAt, api.TrackEndReasonAccessEnded)
	return err
}

// endSession also discards stored points after endedAt, so that the result is the same whether a batch arrives before
// or after the stop.
func endSession(
	ctx context.Context, tx pgx.Tx, session api.TrackSession, endedAt time.Time, reason api.TrackEndReason,
) (api.TrackSession, error) {
	if endedAt.Before(session.StartedAt) {
		endedAt = session.StartedAt
	}
	firstDeletedSeq, err := deletePointsAfter(ctx, tx, session.ID, endedAt)
	if err != nil {
		return api.TrackSession{}, err
	}
	if firstDeletedSeq != nil {
		if session.DistanceM, err = rebuildChunks(ctx, tx, session, *firstDeletedSeq); err != nil {
			return api.TrackSession{}, err
		}
	}
	if session, err = updateSessionEnd(ctx, tx, session.ID, session.DistanceM, endedAt, reason); err != nil {
		return api.TrackSession{}, err
	}
	return session, publishChange(ctx, tx, session)
}

func (s *Service) closeInactiveSessions(ctx context.Context) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		sessions, err := endSessionsInactiveSince(ctx, tx, s.Clock.Now().Add(-inactivityTimeout))
		if err != nil {
			return err
		}
		for _, session := range sessions {
			if err := publishChange(ctx, tx, session); err != nil {
				return err
			}
		}
		return nil
	})
}
