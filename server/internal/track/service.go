// Package track records machine sessions and their tracks.
package track

import (
	"context"
	"time"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/pagination"
)

// CloseInactiveSessionsJob names the periodic job that ends sessions without a point for two hours.
const CloseInactiveSessionsJob = "close_inactive_track_sessions"

const pageSize = 200

// Service implements the operations on machine sessions.
type Service struct {
	feature.Dependencies
}

type sortKey struct {
	StartedAt time.Time
	ID        uuid.UUID
}

// NewService returns the service and schedules its periodic job.
func NewService(dependencies feature.Dependencies) *Service {
	service := &Service{Dependencies: dependencies}
	service.Jobs.AddPeriodicJob(CloseInactiveSessionsJob, time.Minute, service.closeInactiveSessions)
	return service
}

// GetSession returns a session of the caller's farm.
func (s *Service) GetSession(ctx context.Context, caller feature.Caller, id uuid.UUID) (api.TrackSession, error) {
	return getSession(ctx, s.Pool, caller.FarmID, id)
}

// GetLine returns the chunks of a session's line that changed after sinceRevision.
func (s *Service) GetLine(
	ctx context.Context, caller feature.Caller, id uuid.UUID, sinceRevision int,
) (api.TrackLineUpdate, error) {
	session, err := s.GetSession(ctx, caller, id)
	if err != nil {
		return api.TrackLineUpdate{}, err
	}
	return getLineUpdate(ctx, s.Pool, session, sinceRevision)
}

// GetDistanceAt returns the distance in metres that a session had covered at cutoff.
func (s *Service) GetDistanceAt(ctx context.Context, caller feature.Caller, id uuid.UUID, cutoff time.Time) (float64, error) {
	if _, err := s.GetSession(ctx, caller, id); err != nil {
		return 0, err
	}
	index, err := findChunkIndexAt(ctx, s.Pool, id, cutoff)
	if err != nil {
		return 0, err
	}
	state, err := getAccumulatorBefore(ctx, s.Pool, id, index)
	if err != nil {
		return 0, err
	}
	points, err := listChunkPointsUntil(ctx, s.Pool, id, index, cutoff)
	if err != nil {
		return 0, err
	}
	for _, next := range points {
		state.addPoint(&next)
	}
	return state.getTotalDistanceM(), nil
}

// ListSessions returns one page of the farm's sessions that overlap the interval, earliest first.
func (s *Service) ListSessions(
	ctx context.Context, caller feature.Caller, farmID uuid.UUID, params api.ListTrackSessionsParams,
) (api.TrackSessionList, error) {
	if err := farm.RequireMember(ctx, s.Pool, farmID, caller.UserID); err != nil {
		return api.TrackSessionList{}, err
	}
	if params.From != nil && params.To != nil && params.To.Before(*params.From) {
		return api.TrackSessionList{}, apperror.NewValidationFailed("to: must not be before from")
	}
	after, err := pagination.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return api.TrackSessionList{}, err
	}
	sessions, err := listSessions(ctx, s.Pool, farmID, params.From, params.To, after)
	if err != nil {
		return api.TrackSessionList{}, err
	}
	items, nextCursor, err := pagination.SplitPage(sessions, pageSize, func(session api.TrackSession) sortKey {
		return sortKey{StartedAt: session.StartedAt, ID: session.ID}
	})
	return api.TrackSessionList{Items: items, NextCursor: nextCursor}, err
}
