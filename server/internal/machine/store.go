package machine

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/apperror"
	"headland/internal/postgres"
)

const machineColumns = `id, farm_id, name, kind, colour, archived, updated_at`

// LockByID returns the farm's machine, or not_found. The lock serializes archiving with the start of a session.
func LockByID(ctx context.Context, tx pgx.Tx, farmID, id uuid.UUID) (api.Machine, error) {
	machine, err := postgres.QueryRecord[api.Machine](ctx, tx,
		`SELECT `+machineColumns+` FROM machines WHERE id = $1 AND farm_id = $2 FOR NO KEY UPDATE`, id, farmID)
	return machine, postgres.ReplaceNoRows(err, apperror.NewNotFound("machine", id))
}

func listMachines(ctx context.Context, db postgres.Querier, farmID uuid.UUID) ([]api.Machine, error) {
	return postgres.QueryRecords[api.Machine](ctx, db,
		`SELECT `+machineColumns+` FROM machines WHERE farm_id = $1 ORDER BY name, id`, farmID)
}

func insertMachine(
	ctx context.Context, db postgres.Querier, farmID uuid.UUID, creation api.MachineCreation, updatedAt time.Time,
) (isInserted bool, err error) {
	result, err := db.Exec(ctx, `
		INSERT INTO machines (id, farm_id, name, kind, colour, updated_at) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (id) DO NOTHING`,
		creation.ID, farmID, creation.Name, creation.Kind, creation.Colour, updatedAt)
	return result.RowsAffected() == 1, err
}

func updateMachine(ctx context.Context, db postgres.Querier, machine api.Machine) error {
	_, err := db.Exec(ctx,
		`UPDATE machines SET name = $2, kind = $3, colour = $4, archived = $5, updated_at = $6 WHERE id = $1`,
		machine.ID, machine.Name, machine.Kind, machine.Colour, machine.Archived, machine.UpdatedAt)
	return err
}

func hasActiveSession(ctx context.Context, db postgres.Querier, id uuid.UUID) (bool, error) {
	return postgres.QueryValue[bool](ctx, db,
		`SELECT EXISTS (SELECT FROM track_sessions WHERE machine_id = $1 AND ended_at IS NULL)`, id)
}

func listParticipantIDs(ctx context.Context, db postgres.Querier, farmID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryValues[uuid.UUID](ctx, db, `SELECT user_id FROM farm_participants WHERE farm_id = $1`, farmID)
}
