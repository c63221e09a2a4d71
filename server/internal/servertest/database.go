package servertest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"headland/dev"
	"headland/internal/postgres"
	"headland/migrations"
)

// CreateDatabase returns the address of a new, migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := prepareTemplate()
	require.NoError(t, err)
	name := "headland_test_" + strings.ToLower(rand.Text())
	databaseURL, err := dev.CreateDatabase(t.Context(), name, template)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, dev.DropDatabase(context.Background(), name)) })
	return databaseURL
}

// prepareTemplate returns the name of a database that has the current migrations. Test processes share it.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	migrationsHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "headland_template_" + migrationsHash
	lockConn, err := pgx.Connect(ctx, dev.GetMaintenanceURL())
	if err != nil {
		return "", err
	}
	defer lockConn.Close(ctx)
	if _, err := lockConn.Exec(ctx, `SELECT pg_advisory_lock(hashtext($1))`, name); err != nil {
		return "", err
	}
	exists, err := postgres.QueryValue[bool](ctx, lockConn, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name)
	if err != nil || exists {
		return name, err
	}
	// The rename publishes the template only when it is complete and has no connections.
	if err := createMigratedDatabase(ctx, name+"_incomplete"); err != nil {
		return "", err
	}
	_, err = lockConn.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s_incomplete RENAME TO %s", name, name))
	return name, err
})

func createMigratedDatabase(ctx context.Context, name string) error {
	databaseURL, err := dev.CreateDatabase(ctx, name, dev.EmptyTemplate)
	if err != nil {
		return err
	}
	pool, err := postgres.OpenPool(ctx, databaseURL, poolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	return postgres.ApplyMigrations(ctx, pool)
}

func hashMigrations() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}
