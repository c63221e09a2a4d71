package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"headland/internal/api"
	. "headland/internal/servertest"
)

// listPages follows nextCursor through the farm chat and returns the seq values of each page.
func (f fixture) listPages(query string) [][]int {
	var pages [][]int
	for cursor := new(""); cursor != nil; {
		path := getMessagesPath(f.farmChatID) + "?" + query
		if *cursor != "" {
			path += "&cursor=" + *cursor
		}
		page := DecodeBody[api.MessageList](f.tom.Get(path))
		pages, cursor = append(pages, getSeqs(page.Items)), page.NextCursor
	}
	return pages
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendTexts(f.anna, f.farmChatID, 5)

	assert.Equal(t, [][]int{{5, 4}, {3, 2}, {1}}, f.listPages("limit=2"))
}

func TestHistoryAfterSeqIsPagedOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendTexts(f.anna, f.farmChatID, 5)

	assert.Equal(t, [][]int{{2, 3}, {4, 5}}, f.listPages("limit=2&afterSeq=1"))
}

func TestHistoryBeforeSeqExcludesThatSeq(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sendTexts(f.anna, f.farmChatID, 5)

	assert.Equal(t, [][]int{{3, 2}, {1}}, f.listPages("limit=2&beforeSeq=4"))
}

func TestInvalidHistoryParametersAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, query := range []string{"cursor=abc", "limit=0", "afterSeq=-1", "beforeSeq=99999999999999999999"} {
		f.anna.Get(getMessagesPath(f.farmChatID)+"?"+query).RequireError(t, http.StatusBadRequest, "validation_failed")
	}
}
