// Package servertest runs the real server on a database of its own, for black-box tests through HTTP and the socket.
package servertest

import (
	"context"
	"log/slog"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"headland/dev"
	"headland/internal/config"
	"headland/internal/postgres"
	"headland/internal/server"
)

// Timeout limits every wait of a test. It is only reached when the test fails.
const Timeout = 30 * time.Second

const poolSize = 4

// Server is a running server whose clock moves only through AdvanceClock.
type Server struct {
	URL     string
	Config  config.Config
	Pool    *pgxpool.Pool
	Mailbox *dev.Mailbox
	// Stop shuts the server down. It runs at the end of the test at the latest.
	Stop func()

	t        testing.TB
	instance *server.Server
	nowMs    atomic.Int64
}

// StartServer starts a server. Each of overrides can change its options first.
func StartServer(t testing.TB, overrides ...func(*server.Options)) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s := &Server{URL: "http://" + listener.Addr().String(), Mailbox: &dev.Mailbox{}, t: t}
	s.nowMs.Store(time.Now().UnixMilli())
	options := server.Options{
		Config: config.Config{
			DatabasePoolSize:       poolSize,
			PublicURL:              url.URL{Scheme: "https", Host: "headland.test"},
			PhotoDirectory:         t.TempDir(),
			AuthRateLimitPerMinute: 100_000,
		},
		Clock:      s.Now,
		MailSender: s.Mailbox,
	}
	for _, override := range overrides {
		override(&options)
	}
	if options.Config.DatabaseURL == "" {
		options.Config.DatabaseURL = CreateDatabase(t)
	}
	s.instance, err = server.New(t.Context(), options)
	require.NoError(t, err)
	s.Config, s.Pool = options.Config, s.instance.Pool

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.instance.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		defer s.instance.Close()
		require.NoError(t, <-serveErrors)
	})
	t.Cleanup(s.Stop)
	return s
}

// Now returns the server's time.
func (s *Server) Now() time.Time {
	return time.UnixMilli(s.nowMs.Load()).UTC()
}

// AdvanceClock moves the server's time forward.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.nowMs.Add(duration.Milliseconds())
}

// RunPeriodicJob runs the named job and waits for it.
func (s *Server) RunPeriodicJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.instance.Jobs.RunPeriodicJob(s.t.Context(), name))
}

// CountRows returns the number of rows of fromClause, which is a table name with an optional WHERE clause.
func (s *Server) CountRows(fromClause string, args ...any) int {
	s.t.Helper()
	rowCount, err := postgres.QueryValue[int](s.t.Context(), s.Pool, "SELECT count(*) FROM "+fromClause, args...)
	require.NoError(s.t, err)
	return rowCount
}

// RunConcurrently calls operation in count goroutines that start together, and returns the results by index.
func RunConcurrently[T any](count int, operation func(index int) T) []T {
	results := make([]T, count)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() {
			<-start
			results[index] = operation(index)
		})
	}
	close(start)
	group.Wait()
	return results
}
