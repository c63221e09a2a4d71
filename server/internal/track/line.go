package track

import (
	"context"

	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/event"
	"headland/internal/postgres"
)

// rebuildChunks recomputes the chunks that a change to the points from firstChangedSeq onwards affects, marks them with
// the session's next revision and returns the new distance. For an append, it reads the batch and one chunk's points.
func rebuildChunks(ctx context.Context, tx pgx.Tx, session api.TrackSession, firstChangedSeq int) (float64, error) {
	// The preceding point may have ended the line provisionally, so its chunk is affected too.
	precedingSeq, err := getPrecedingSeq(ctx, tx, session.ID, firstChangedSeq)
	if err != nil {
		return 0, err
	}
	firstIndex := precedingSeq / chunkSize
	state, err := getAccumulatorBefore(ctx, tx, session.ID, firstIndex)
	if err != nil {
		return 0, err
	}
	points, err := listPointsFrom(ctx, tx, session.ID, firstIndex*chunkSize)
	if err != nil {
		return 0, err
	}
	chunks := buildChunks(&state, points)
	return state.getTotalDistanceM(), replaceChunksFrom(ctx, tx, session.ID, firstIndex, chunks, session.Revision+1)
}

// getLineUpdate withholds the line of an active session whose driver is not sharing, because its end is a position.
func getLineUpdate(
	ctx context.Context, db postgres.Querier, session api.TrackSession, sinceRevision int,
) (api.TrackLineUpdate, error) {
	if session.EndedAt == nil {
		if isVisible, err := isSharingOn(ctx, db, session.DriverID); err != nil || !isVisible {
			return api.TrackLineUpdate{SinceRevision: sinceRevision, Revision: sinceRevision, Chunks: []api.TrackChunk{}}, err
		}
	}
	chunks, err := listChunksChangedAfter(ctx, db, session.ID, sinceRevision)
	return api.TrackLineUpdate{SinceRevision: sinceRevision, Revision: session.Revision, Chunks: chunks}, err
}

// publishChange sends the session and the chunks of its latest revision to the farm's members.
func publishChange(ctx context.Context, tx pgx.Tx, session api.TrackSession) error {
	line, err := getLineUpdate(ctx, tx, session, max(0, session.Revision-1))
	if err != nil {
		return err
	}
	change := api.TrackChange{Session: session, Line: line}
	return event.Publish(ctx, tx, event.Audience{FarmID: session.FarmID}, "track:changed", change)
}
