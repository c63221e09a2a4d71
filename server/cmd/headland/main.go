// Command headland applies the database migrations and serves the Headland API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"headland/internal/config"
	"headland/internal/mail"
	"headland/internal/server"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "headland:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(cfg)
	if err != nil {
		return err
	}
	instance, err := server.New(ctx, server.Options{Config: cfg, Clock: time.Now, MailSender: mailSender})
	if err != nil {
		return err
	}
	defer instance.Close()
	// TCP keep-alive probes would wake each phone's radio. The heartbeat and the HTTP timeouts end dead connections.
	listenConfig := net.ListenConfig{KeepAlive: -1}
	listener, err := listenConfig.Listen(ctx, "tcp", cfg.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return instance.Serve(ctx, listener)
}
