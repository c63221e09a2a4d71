package photo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"headland/internal/api"
	"headland/internal/postgres"
)

const photoColumns = `id, owner_type, owner_id, width, height, created_at`

type photoRecord struct {
	api.Photo
	UploaderID  uuid.UUID
	StoragePath string
}

// ListByOwners returns the photos of each of ownerIDs in upload order. No owner has a nil slice.
func ListByOwners(
	ctx context.Context, db postgres.Querier, ownerType api.PhotoOwnerType, ownerIDs []uuid.UUID,
) (map[uuid.UUID][]api.Photo, error) {
	photos, err := postgres.QueryRecords[api.Photo](ctx, db,
		`SELECT `+photoColumns+` FROM photos WHERE owner_type = $1 AND owner_id = ANY($2) ORDER BY seq`,
		ownerType, ownerIDs)
	photosByOwnerID := make(map[uuid.UUID][]api.Photo, len(ownerIDs))
	for _, ownerID := range ownerIDs {
		photosByOwnerID[ownerID] = []api.Photo{}
	}
	for _, photo := range photos {
		photosByOwnerID[photo.OwnerID] = append(photosByOwnerID[photo.OwnerID], photo)
	}
	return photosByOwnerID, err
}

// DeleteByOwner deletes the rows of a record's photos. RemoveOrphanedFilesJob removes their files.
func DeleteByOwner(ctx context.Context, tx pgx.Tx, ownerType api.PhotoOwnerType, ownerID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM photos WHERE owner_type = $1 AND owner_id = $2`, ownerType, ownerID)
	return err
}

func getRecord(ctx context.Context, db postgres.Querier, id uuid.UUID) (photoRecord, error) {
	record, err := postgres.QueryRecord[photoRecord](ctx, db,
		`SELECT `+photoColumns+`, uploader_id, storage_path FROM photos WHERE id = $1`, id)
	return record, postgres.ReplaceNoRows(err, newNotFound(id))
}

// insertRecord returns false if a row with the id of record exists.
func insertRecord(ctx context.Context, tx pgx.Tx, farmID uuid.UUID, record photoRecord) (bool, error) {
	result, err := tx.Exec(ctx, `
		INSERT INTO photos (`+photoColumns+`, uploader_id, storage_path, farm_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (id) DO NOTHING`,
		record.ID, record.OwnerType, record.OwnerID, record.Width, record.Height, record.CreatedAt,
		record.UploaderID, record.StoragePath, farmID)
	return result.RowsAffected() == 1, err
}

func deleteRecord(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	_, err := postgres.QueryValue[uuid.UUID](ctx, tx, `DELETE FROM photos WHERE id = $1 RETURNING id`, id)
	return postgres.ReplaceNoRows(err, newNotFound(id))
}

func insertOrphan(ctx context.Context, db postgres.Querier, storagePath string, removeAfter time.Time) error {
	_, err := db.Exec(ctx, `INSERT INTO orphaned_photo_files VALUES ($1, $2)`, storagePath, removeAfter)
	return err
}

func listRemovableOrphans(ctx context.Context, db postgres.Querier, now time.Time, limit int) ([]string, error) {
	return postgres.QueryValues[string](ctx, db,
		`SELECT storage_path FROM orphaned_photo_files WHERE remove_after < $1 LIMIT $2`, now, limit)
}

func deleteOrphans(ctx context.Context, db postgres.Querier, storagePaths ...string) error {
	_, err := db.Exec(ctx, `DELETE FROM orphaned_photo_files WHERE storage_path = ANY($1)`, storagePaths)
	return err
}
