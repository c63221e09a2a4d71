package dev

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// EmptyTemplate is PostgreSQL's template for an empty database.
const EmptyTemplate = "template0"

const duplicateDatabaseCode = "42P04"

// GetMaintenanceURL returns the address at which databases are created: DATABASE_URL, or else the local PostgreSQL
// as psql reaches it, with the PG* environment variables and the operating system's user name.
func GetMaintenanceURL() string {
	if databaseURL := os.Getenv("DATABASE_URL"); databaseURL != "" {
		return databaseURL
	}
	return "postgres:///postgres"
}

// CreateDatabase creates the named database as a copy of template unless it exists, and returns its address.
func CreateDatabase(ctx context.Context, name, template string) (string, error) {
	err := executeMaintenance(ctx, fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8'",
		pgx.Identifier{name}.Sanitize(), pgx.Identifier{template}.Sanitize()))
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == duplicateDatabaseCode {
		err = nil
	}
	if err != nil {
		return "", err
	}
	databaseURL, err := url.Parse(GetMaintenanceURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

// DropDatabase drops the named database and closes its connections.
func DropDatabase(ctx context.Context, name string) error {
	return executeMaintenance(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
}

func executeMaintenance(ctx context.Context, statement string) error {
	conn, err := pgx.Connect(ctx, GetMaintenanceURL())
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("PostgreSQL is not reachable: install and start it, or set DATABASE_URL (%s)", cause)
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement)
	return err
}
