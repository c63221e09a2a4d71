// Package jobs runs queued and periodic work on River.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

const (
	maxConcurrentJobs = 4
	// A job that was running when its instance crashed runs again after this long. River's default is an hour.
	rescueDelay = 2 * river.JobTimeoutDefault
)

// Queue is the River client with its workers. Services register their work before Start.
type Queue struct {
	*river.Client[pgx.Tx]
	Workers      *river.Workers
	periodicJobs map[string]func(context.Context) error
}

type periodicArgs struct {
	Name string `json:"name"`
}

func (periodicArgs) Kind() string { return "periodic" }

// NewQueue returns a Queue that has not been started.
func NewQueue(pool *pgxpool.Pool) (*Queue, error) {
	queue := &Queue{Workers: river.NewWorkers(), periodicJobs: map[string]func(context.Context) error{}}
	river.AddWorker(queue.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[periodicArgs]) error {
		return queue.RunPeriodicJob(ctx, job.Args.Name)
	}))
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Logger:               slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentJobs}},
		Workers:              queue.Workers,
		RescueStuckJobsAfter: rescueDelay,
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	queue.Client = client
	return queue, nil
}

// AddPeriodicJob schedules run at startup and then every interval, on one instance of the cluster.
func (q *Queue) AddPeriodicJob(name string, interval time.Duration, run func(context.Context) error) {
	q.periodicJobs[name] = run
	q.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) {
			// The next scheduled run replaces a retry.
			return periodicArgs{Name: name}, &river.InsertOpts{MaxAttempts: 1}
		},
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// RunPeriodicJob runs the named job once in the calling goroutine.
func (q *Queue) RunPeriodicJob(ctx context.Context, name string) error {
	run, ok := q.periodicJobs[name]
	if !ok {
		return fmt.Errorf("periodic job %q is not registered", name)
	}
	return run(ctx)
}
