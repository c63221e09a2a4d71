package track

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/postgres"
)

// AppendPoints stores a batch of the caller's session. The result depends only on the set of stored points, so batches
// can be repeated and arrive in any order.
func (s *Service) AppendPoints(
	ctx context.Context, caller feature.Caller, id uuid.UUID, points []api.TrackPoint,
) (api.TrackSession, error) {
	return postgres.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) (api.TrackSession, error) {
		session, err := lockOwnSession(ctx, tx, caller, id)
		if err != nil {
			return api.TrackSession{}, err
		}
		latestAcceptedTime := session.EndedAt
		if session.EndReason != nil && *session.EndReason == api.TrackEndReasonInactivity {
			latestAcceptedTime = nil
		}
		inserted, err := insertPoints(ctx, tx, id, points, latestAcceptedTime)
		if err != nil || inserted.FirstSeq == nil {
			return session, err
		}
		distanceM, err := rebuildChunks(ctx, tx, session, *inserted.FirstSeq)
		if err != nil {
			return api.TrackSession{}, err
		}
		if session, err = updateSessionProgress(ctx, tx, id, distanceM, *inserted.LastPointAt, s.Clock.Now()); err != nil {
			return api.TrackSession{}, err
		}
		return session, publishChange(ctx, tx, session)
	})
}

func lockOwnSession(ctx context.Context, tx pgx.Tx, caller feature.Caller, id uuid.UUID) (api.TrackSession, error) {
	if _, err := farm.LockMember(ctx, tx, caller.FarmID, caller.UserID); err != nil {
		return api.TrackSession{}, err
	}
	session, err := lockSession(ctx, tx, caller.FarmID, id)
	if err == nil && session.DriverID != caller.UserID {
		return api.TrackSession{}, apperror.NewForbidden("only the driver can add points to track session %s", id)
	}
	return session, err
}
