// Command devserver runs the server for development and tests: it creates its database, keeps sign-in codes in memory
// instead of mailing them, and allows requests from the browser preview. It prints its URL when it is ready.
package main

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"headland/dev"
	"headland/internal/config"
	"headland/internal/server"
)

var (
	address          = flag.String("address", "127.0.0.1:8080", "listen address")
	isTemporary      = flag.Bool("temporary", false, "use a new database and photo directory, and delete both on exit")
	photoDirectory   = flag.String("photos", ".cache/photos", "photo directory")
	previewHost      = flag.String("preview-host", "", "host and port of a preview that Metro serves; it is the passkey origin")
	previewDirectory = flag.String("preview", "", "directory of an exported browser preview to serve")
)

func main() {
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	cfg := config.Config{
		DatabaseURL:      os.Getenv("DATABASE_URL"),
		DatabasePoolSize: 6,
		PhotoDirectory:   *photoDirectory,
		// Every simulated phone has the same IP address.
		AuthRateLimitPerMinute: 100_000,
	}
	switch {
	case *isTemporary:
		name := "headland_temporary_" + strings.ToLower(rand.Text())
		cfg.PhotoDirectory = filepath.Join(os.TempDir(), name)
		if cfg.DatabaseURL, err = dev.CreateDatabase(ctx, name, dev.EmptyTemplate); err != nil {
			return err
		}
		defer func() {
			err = errors.Join(err, dev.DropDatabase(context.WithoutCancel(ctx), name), os.RemoveAll(cfg.PhotoDirectory))
		}()
	case cfg.DatabaseURL == "":
		if cfg.DatabaseURL, err = dev.CreateDatabase(ctx, "headland_development", dev.EmptyTemplate); err != nil {
			return err
		}
	}
	return serveApplication(ctx, cfg)
}

func serveApplication(ctx context.Context, cfg config.Config) error {
	listener, err := net.Listen("tcp", *address)
	if err != nil {
		return err
	}
	serverHost := fmt.Sprintf("localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	cfg.PublicURL = url.URL{Scheme: "http", Host: cmp.Or(*previewHost, serverHost)}
	mailbox := &dev.Mailbox{}
	instance, err := server.New(ctx, server.Options{
		Config:         cfg,
		Clock:          time.Now,
		MailSender:     mailbox,
		OriginPatterns: []string{"localhost:*", "127.0.0.1:*"},
	})
	if err != nil {
		return err
	}
	defer instance.Close()
	instance.Handler = addDevelopmentRoutes(instance, mailbox, *previewDirectory)
	fmt.Println("http://" + serverHost)
	return instance.Serve(ctx, listener)
}
