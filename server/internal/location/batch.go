package location

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/event"
)

const (
	// A transaction that notifies holds a cluster-wide lock through its commit. The time between batches bounds how
	// often fixes take that lock, and spreads the cost of a statement over many fixes.
	batchInterval = 60 * time.Millisecond
	batchTimeout  = 5 * time.Second
)

type pendingFix struct {
	api.LocationFix
	// connectionID names the socket that sent the fix, if any.
	connectionID string
}

// encodeEventLine returns the event that is published if the fix is stored.
func (f pendingFix) encodeEventLine() (string, error) {
	audience := event.Audience{FarmID: f.FarmID, ExcludedConnectionID: f.connectionID}
	changeEvent, err := event.New(audience, "location:changed", f.LocationFix)
	if err != nil {
		return "", err
	}
	return changeEvent.EncodeLine()
}

// batch holds the newest fix of each token. The result fields are valid once done is closed.
type batch struct {
	fixesByToken    map[uuid.UUID]pendingFix
	done            chan struct{}
	refusedTokenIDs []uuid.UUID
	err             error
}

// Submission is a fix that is queued for a batch. The zero value stands for a dropped fix.
type Submission struct {
	batch   *batch
	tokenID uuid.UUID
}

// WaitForResult blocks until the batch is committed. It returns sharing_off if the fix was refused.
func (s Submission) WaitForResult(ctx context.Context) error {
	if s.batch == nil {
		return nil
	}
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-s.batch.done:
	}
	if s.batch.err != nil {
		return apperror.NewUnavailable("the database did not store the fix")
	}
	if slices.Contains(s.batch.refusedTokenIDs, s.tokenID) {
		return errSharingOff
	}
	return nil
}

type batchWriter struct {
	pool      *pgxpool.Pool
	mutex     sync.Mutex
	openBatch *batch
	// batchOpened holds one signal while openBatch is waiting to be written.
	batchOpened chan struct{}
}

func newBatchWriter(pool *pgxpool.Pool) *batchWriter {
	return &batchWriter{pool: pool, batchOpened: make(chan struct{}, 1)}
}

func (w *batchWriter) enqueueFix(tokenID uuid.UUID, fix pendingFix) Submission {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if w.openBatch == nil {
		w.openBatch = &batch{fixesByToken: map[uuid.UUID]pendingFix{}, done: make(chan struct{})}
		w.batchOpened <- struct{}{}
	}
	if !fix.RecordedAt.Before(w.openBatch.fixesByToken[tokenID].RecordedAt) {
		w.openBatch.fixesByToken[tokenID] = fix
	}
	return Submission{batch: w.openBatch, tokenID: tokenID}
}

func (w *batchWriter) writeBatches(ctx context.Context) {
	for {
		select {
		case <-w.batchOpened:
			nextBatchTime := time.Now().Add(batchInterval)
			w.writeOpenBatch(ctx)
			time.Sleep(time.Until(nextBatchTime))
		case <-ctx.Done():
			if len(w.batchOpened) == 0 {
				return
			}
		}
	}
}

// writeOpenBatch also completes during shutdown, so that fixes that were already received are stored.
func (w *batchWriter) writeOpenBatch(ctx context.Context) {
	w.mutex.Lock()
	current := w.openBatch
	w.openBatch = nil
	w.mutex.Unlock()

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), batchTimeout)
	defer cancel()
	current.refusedTokenIDs, current.err = upsertFixes(ctx, w.pool, current.fixesByToken)
	if current.err != nil {
		slog.ErrorContext(ctx, "fix batch was not stored", "fixCount", len(current.fixesByToken), "error", current.err)
	}
	close(current.done)
}
