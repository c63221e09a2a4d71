// Package edit resolves concurrent edits of a record: the latest updatedAt wins.
package edit

import (
	"time"

	"headland/internal/apperror"
)

// CheckConflict returns edit_conflict if editedAt is before storedUpdatedAt. Call it only for an edit that changes the
// record, so that an edit which is repeated after a lost reply succeeds.
func CheckConflict(editedAt, storedUpdatedAt time.Time) error {
	if editedAt.Before(storedUpdatedAt) {
		return apperror.NewConflict("edit_conflict", "updatedAt %s is older than the stored %s",
			editedAt.Format(time.RFC3339Nano), storedUpdatedAt.Format(time.RFC3339Nano))
	}
	return nil
}

// OverwritesChange reports whether the record has changed since baseUpdatedAt. It returns false for nil.
func OverwritesChange(baseUpdatedAt *time.Time, storedUpdatedAt time.Time) bool {
	return baseUpdatedAt != nil && storedUpdatedAt.After(*baseUpdatedAt)
}
