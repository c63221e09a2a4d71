// Package server assembles the application, and starts and stops its parts in order.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"headland/internal/clock"
	"headland/internal/config"
	"headland/internal/feature"
	"headland/internal/httpapi"
	"headland/internal/jobs"
	"headland/internal/mail"
	"headland/internal/postgres"
	"headland/internal/push"
	"headland/internal/ratelimit"
	"headland/internal/realtime"
	"headland/internal/services"
	"headland/internal/socketapi"
)

const (
	readHeaderTimeout = 20 * time.Second
	// transferTimeout allows for a photo on a slow mobile connection.
	transferTimeout    = 5 * time.Minute
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 20 * time.Second
	jobShutdownTimeout = 5 * time.Second
	maxHeaderBytes     = 32 << 10
)

// Options are what an entry point supplies.
type Options struct {
	Config     config.Config
	Clock      clock.Clock
	MailSender mail.Sender
	// PushSender, if set, replaces the production sender.
	PushSender push.Sender
	// OriginPatterns lists the hosts, besides that of PUBLIC_URL, from which a browser may open a socket.
	OriginPatterns []string
}

// Server is one instance of the application.
type Server struct {
	feature.Dependencies
	// Handler serves every route. An entry point can wrap it before it calls Serve.
	Handler  http.Handler
	services services.Set
	gateway  *realtime.Gateway
}

// New connects to the database, applies the migrations and constructs the application. The caller must call Close.
func New(ctx context.Context, options Options) (*Server, error) {
	pool, err := postgres.OpenPool(ctx, options.Config.DatabaseURL, options.Config.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	server := &Server{Dependencies: feature.Dependencies{Pool: pool, Clock: options.Clock}}
	if err := server.assembleApplication(ctx, options); err != nil {
		server.Close()
		return nil, err
	}
	return server, nil
}

func (s *Server) assembleApplication(ctx context.Context, options Options) (err error) {
	if err := postgres.ApplyMigrations(ctx, s.Pool); err != nil {
		return err
	}
	if s.Jobs, err = jobs.NewQueue(s.Pool); err != nil {
		return err
	}
	if s.services, err = services.NewSet(options.Config, s.Dependencies, options.MailSender, options.PushSender); err != nil {
		return err
	}
	limiter := ratelimit.NewUserLimiter(s.Clock)
	s.gateway, err = realtime.NewGateway(realtime.Options{
		Auth:           s.services.Auth,
		Limiter:        limiter,
		Handlers:       socketapi.NewHandlers(s.services),
		OriginPatterns: append([]string{options.Config.PublicURL.Host}, options.OriginPatterns...),
	})
	if err != nil {
		return err
	}
	s.Handler, err = httpapi.NewRouter(httpapi.Options{
		Config:        options.Config,
		Dependencies:  s.Dependencies,
		Services:      s.services,
		Limiter:       limiter,
		SocketHandler: s.gateway,
	})
	return err
}

// Serve handles requests on listener until ctx is cancelled. It then finishes the requests in progress, closes the
// sockets and stops the background work.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	// Background work outlives ctx, because the requests that are being drained depend on it.
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	defer background.Wait()
	defer stopBackground()

	if err := s.Jobs.Start(backgroundCtx); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	background.Go(func() { <-s.Jobs.Stopped() })
	background.Go(func() { s.services.Location.RunWriter(backgroundCtx) })
	listening := make(chan struct{})
	background.Go(func() {
		s.gateway.RunListener(backgroundCtx, s.Pool.Config().ConnConfig, sync.OnceFunc(func() { close(listening) }))
	})
	select {
	case <-listening:
	case <-ctx.Done():
	}

	serveErr := serveHTTP(ctx, listener, s.Handler)
	s.gateway.Close()
	// Running jobs get this long to finish before stopBackground cancels them.
	jobsCtx, cancel := context.WithTimeout(backgroundCtx, jobShutdownTimeout)
	defer cancel()
	return errors.Join(serveErr, s.Jobs.Stop(jobsCtx))
}

// Close releases the database connections.
func (s *Server) Close() {
	s.Pool.Close()
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	// Close ends the requests that outlast shutdownTimeout.
	return errors.Join(httpServer.Shutdown(shutdownCtx), httpServer.Close())
}
