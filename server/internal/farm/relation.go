package farm

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/apperror"
	"headland/internal/postgres"
)

// Relation is what a user is to a farm.
type Relation string

// A pending friend, a removed friend and a former member have RelationNone.
const (
	RelationNone   Relation = ""
	RelationFriend Relation = "friend"
	RelationMember Relation = "member"
	RelationAdmin  Relation = "admin"
)

// IsMember reports whether the user belongs to the farm, in either role.
func (r Relation) IsMember() bool {
	return r == RelationMember || r == RelationAdmin
}

// GetRelation returns the user's relation to the farm, for a read.
func GetRelation(ctx context.Context, db postgres.Querier, farmID, userID uuid.UUID) (Relation, error) {
	relation, err := postgres.QueryValue[Relation](ctx, db,
		`SELECT relation FROM farm_participants WHERE farm_id = $1 AND user_id = $2`, farmID, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return RelationNone, nil
	}
	return relation, err
}

// LockRelation returns the user's relation to the farm, for a write. It takes the farm's participant lock in shared
// mode, so that the authorization and any audience computed in tx still hold at commit. Call it before locking rows.
func LockRelation(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) (Relation, error) {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock_shared(uuid_hash_extended($1, 0))`, farmID); err != nil {
		return RelationNone, err
	}
	return GetRelation(ctx, tx, farmID, userID)
}

// LockParticipants takes the farm's participant lock in exclusive mode. A transaction that changes the farm's members,
// roles or friends calls it before any other lock, including LockRelation.
func LockParticipants(ctx context.Context, tx pgx.Tx, farmID uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))`, farmID)
	return err
}

// RequireMember authorizes a read. It returns not_found unless the user belongs to the farm.
func RequireMember(ctx context.Context, db postgres.Querier, farmID, userID uuid.UUID) error {
	relation, err := GetRelation(ctx, db, farmID, userID)
	if err == nil && !relation.IsMember() {
		return apperror.NewNotFound("farm", farmID)
	}
	return err
}

// LockMember authorizes a write. It is LockRelation, and returns not_found unless the user belongs to the farm.
func LockMember(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) (Relation, error) {
	relation, err := LockRelation(ctx, tx, farmID, userID)
	if err == nil && !relation.IsMember() {
		return relation, apperror.NewNotFound("farm", farmID)
	}
	return relation, err
}

// LockAdmin is LockMember, and returns forbidden unless the user is an admin.
func LockAdmin(ctx context.Context, tx pgx.Tx, farmID, userID uuid.UUID) error {
	relation, err := LockMember(ctx, tx, farmID, userID)
	if err == nil && relation != RelationAdmin {
		return apperror.NewForbidden("the admin role in farm %s is required", farmID)
	}
	return err
}
