package track

import (
	"context"
	"time"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/postgres"
)

const selectPoints = `
	SELECT seq, lat, lng, floor(extract(epoch FROM recorded_at) * 1000)::bigint AS recorded_at_ms FROM track_points`

// insertedPoints summarizes the new points of a batch. Both fields are nil if there were none.
type insertedPoints struct {
	FirstSeq    *int
	LastPointAt *time.Time
}

// insertPoints skips points with a stored seq and, unless latestAcceptedTime is nil, points recorded after it.
func insertPoints(
	ctx context.Context, db postgres.Querier, sessionID uuid.UUID, points []api.TrackPoint, latestAcceptedTime *time.Time,
) (insertedPoints, error) {
	seqs, times := make([]int, len(points)), make([]time.Time, len(points))
	latitudes, longitudes := make([]float64, len(points)), make([]float64, len(points))
	for index, point := range points {
		seqs[index], latitudes[index], longitudes[index], times[index] = point.Seq, point.Lat, point.Lng, point.RecordedAt
	}
	return postgres.QueryRecord[insertedPoints](ctx, db, `
		WITH inserted AS (
			INSERT INTO track_points (session_id, seq, lat, lng, recorded_at)
			SELECT $1, batch.*
			FROM unnest($2::integer[], $3::float8[], $4::float8[], $5::timestamptz[]) AS batch (seq, lat, lng, recorded_at)
			WHERE recorded_at <= coalesce($6::timestamptz, 'infinity')
			ON CONFLICT DO NOTHING
			RETURNING seq, recorded_at
		)
		SELECT min(seq) AS first_seq, max(recorded_at) AS last_point_at FROM inserted`,
		sessionID, seqs, latitudes, longitudes, times, latestAcceptedTime)
}

// deletePointsAfter returns the lowest deleted seq, or nil. It reads no point unless one was recorded after cutoff.
func deletePointsAfter(ctx context.Context, db postgres.Querier, sessionID uuid.UUID, cutoff time.Time) (*int, error) {
	return postgres.QueryValue[*int](ctx, db, `
		WITH deleted AS (
			DELETE FROM track_points
			WHERE session_id = $1 AND recorded_at > $2 AND (SELECT last_point_at > $2 FROM track_sessions WHERE id = $1)
			RETURNING seq
		)
		SELECT min(seq) FROM deleted`,
		sessionID, cutoff)
}

// getPrecedingSeq returns the highest stored seq below seq, or 0.
func getPrecedingSeq(ctx context.Context, db postgres.Querier, sessionID uuid.UUID, seq int) (int, error) {
	return postgres.QueryValue[int](ctx, db,
		`SELECT coalesce(max(seq), 0) FROM track_points WHERE session_id = $1 AND seq < $2`, sessionID, seq)
}

func listPointsFrom(ctx context.Context, db postgres.Querier, sessionID uuid.UUID, firstSeq int) ([]point, error) {
	return postgres.QueryRecords[point](ctx, db, selectPoints+` WHERE session_id = $1 AND seq >= $2 ORDER BY seq`,
		sessionID, firstSeq)
}

func listChunkPointsUntil(
	ctx context.Context, db postgres.Querier, sessionID uuid.UUID, index int, cutoff time.Time,
) ([]point, error) {
	return postgres.QueryRecords[point](ctx, db,
		selectPoints+` WHERE session_id = $1 AND seq >= $2 AND seq < $3 AND recorded_at <= $4 ORDER BY seq`,
		sessionID, index*chunkSize, (index+1)*chunkSize, cutoff)
}

// findChunkIndexAt returns the index that follows the last chunk that ends by cutoff, or 0.
func findChunkIndexAt(ctx context.Context, db postgres.Querier, sessionID uuid.UUID, cutoff time.Time) (int, error) {
	return postgres.QueryValue[int](ctx, db, `
		SELECT coalesce(max(index) + 1, 0) FROM track_chunks
		WHERE session_id = $1 AND (accumulator #>> '{candidate,recordedAtMs}')::bigint <= $2`,
		sessionID, cutoff.UnixMilli())
}

// getAccumulatorBefore returns the state of the distance function at the start of the chunk with the given index.
func getAccumulatorBefore(ctx context.Context, db postgres.Querier, sessionID uuid.UUID, index int) (accumulator, error) {
	state, err := postgres.QueryValue[accumulator](ctx, db, `
		SELECT accumulator FROM track_chunks
		WHERE session_id = $1 AND index < $2 AND accumulator IS NOT NULL
		ORDER BY index DESC
		LIMIT 1`,
		sessionID, index)
	return state, postgres.ReplaceNoRows(err, nil)
}

// replaceChunksFrom empties, rather than deletes, a stored chunk that chunks lacks, so that clients learn of it.
func replaceChunksFrom(
	ctx context.Context, db postgres.Querier, sessionID uuid.UUID, firstIndex int, chunks []chunk, revision int,
) error {
	_, err := db.Exec(ctx, `
		INSERT INTO track_chunks AS stored (session_id, index, revision, polyline, accumulator)
		SELECT $1, index, $4, coalesce(polyline, ''), accumulator
		FROM jsonb_to_recordset($3) AS rebuilt (index integer, polyline text, accumulator jsonb)
		FULL JOIN (SELECT index FROM track_chunks WHERE session_id = $1 AND index >= $2) AS existing USING (index)
		ON CONFLICT (session_id, index) DO UPDATE
		SET polyline = excluded.polyline, accumulator = excluded.accumulator,
			revision = CASE WHEN stored.polyline = excluded.polyline THEN stored.revision ELSE excluded.revision END`,
		sessionID, firstIndex, chunks, revision)
	return err
}

func listChunksChangedAfter(
	ctx context.Context, db postgres.Querier, sessionID uuid.UUID, revision int,
) ([]api.TrackChunk, error) {
	return postgres.QueryRecords[api.TrackChunk](ctx, db,
		`SELECT index, polyline FROM track_chunks WHERE session_id = $1 AND revision > $2 ORDER BY index`,
		sessionID, revision)
}
