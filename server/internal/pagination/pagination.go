// Package pagination implements the opaque cursors of keyset-paged lists.
package pagination

import (
	"encoding/base64"
	"encoding/json"

	"headland/internal/apperror"
)

// DecodeCursor returns the sort key after which a page starts, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	var key *Key
	if cursor == nil || *cursor == "" {
		return key, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return nil, apperror.NewValidationFailed("cursor is not a nextCursor value of this list")
	}
	return key, nil
}

// SplitPage takes the result of a query with LIMIT pageSize+1 and returns the page and, if more rows follow, the
// cursor of the next page.
func SplitPage[Row, Key any](rows []Row, pageSize int, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[pageSize-1]))
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(encodedKey)), err
}
