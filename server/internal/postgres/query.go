package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// RunTransaction calls operation in a transaction, which it commits unless operation returns an error.
// pgx.BeginFunc is the equivalent for an operation without a result.
func RunTransaction[T any](ctx context.Context, pool *pgxpool.Pool, operation func(tx pgx.Tx) (T, error)) (T, error) {
	var result T
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// QueryRecord scans the first row into the fields of T, matched by name. It returns pgx.ErrNoRows for no row.
func QueryRecord[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	rows, _ := db.Query(ctx, sql, args...) // pgx reports a query error through rows.
	return pgx.CollectOneRow(rows, pgx.RowToStructByName[T])
}

// QueryRecords scans every row into the fields of T, matched by name. The result is never nil.
func QueryRecords[T any](ctx context.Context, db Querier, sql string, args ...any) ([]T, error) {
	rows, _ := db.Query(ctx, sql, args...)
	return pgx.CollectRows(rows, pgx.RowToStructByName[T])
}

// QueryValue scans the single column of the first row. It returns pgx.ErrNoRows for no row.
func QueryValue[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	rows, _ := db.Query(ctx, sql, args...)
	return pgx.CollectOneRow(rows, pgx.RowTo[T])
}

// QueryValues scans the single column of every row. The result is never nil.
func QueryValues[T any](ctx context.Context, db Querier, sql string, args ...any) ([]T, error) {
	rows, _ := db.Query(ctx, sql, args...)
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

// ReplaceNoRows returns replacement if err is pgx.ErrNoRows, and err otherwise.
func ReplaceNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}

// ViolatesConstraint reports whether err was raised by the named constraint or unique index.
func ViolatesConstraint(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}
