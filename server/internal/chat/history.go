package chat

import (
	"context"
	"math"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/optional"
	"headland/internal/pagination"
	"headland/internal/postgres"
)

const defaultPageSize = 50

// seqRange selects the messages between two exclusive bounds. It is also the content of a cursor.
type seqRange struct {
	AfterSeq    int  `json:"after"`
	BeforeSeq   int  `json:"before"`
	IsAscending bool `json:"ascending"`
}

// parseSeqRange returns the requested range, limited to the messages 1 to lastSeq.
func parseSeqRange(params api.ListMessagesParams, lastSeq int) (seqRange, error) {
	bounds := seqRange{BeforeSeq: optional.GetValueOrDefault(params.BeforeSeq, math.MaxInt)}
	if params.AfterSeq != nil {
		bounds.AfterSeq, bounds.IsAscending = *params.AfterSeq, true
	}
	cursorBounds, err := pagination.DecodeCursor[seqRange](params.Cursor)
	if cursorBounds != nil {
		bounds = *cursorBounds
	}
	bounds.AfterSeq, bounds.BeforeSeq = max(bounds.AfterSeq, 0), min(bounds.BeforeSeq, lastSeq+1)
	return bounds, err
}

// getRemainder returns the part of the range that follows the page which ends with lastMessage.
func (r seqRange) getRemainder(lastMessage api.Message) seqRange {
	if r.IsAscending {
		r.AfterSeq = lastMessage.Seq
	} else {
		r.BeforeSeq = lastMessage.Seq
	}
	return r
}

// ListMessages returns one page of a conversation.
func (s *Service) ListMessages(
	ctx context.Context, caller feature.Caller, conversationID uuid.UUID, params api.ListMessagesParams,
) (api.MessageList, error) {
	header, err := getConversationHeader(ctx, s.Pool, conversationID, caller.UserID)
	if err != nil {
		return api.MessageList{}, err
	}
	bounds, err := parseSeqRange(params, header.LastSeq)
	if err != nil {
		return api.MessageList{}, err
	}
	pageSize := optional.GetValueOrDefault(params.Limit, defaultPageSize)
	messages, err := listMessagesInRange(ctx, s.Pool, conversationID, bounds, pageSize+1)
	if err != nil {
		return api.MessageList{}, err
	}
	items, nextCursor, err := pagination.SplitPage(messages, pageSize, bounds.getRemainder)
	return api.MessageList{Items: items, NextCursor: nextCursor}, err
}

// listMessagesInRange narrows the range to limit messages, which is exact because seq has no gaps. Unlike LIMIT, that
// bounds the work under any query plan.
func listMessagesInRange(
	ctx context.Context, db postgres.Querier, conversationID uuid.UUID, bounds seqRange, limit int,
) ([]api.Message, error) {
	const clauses = `WHERE conversation_id = $1 AND seq > $2 AND seq < $3 ORDER BY seq`
	afterSeq, beforeSeq := bounds.AfterSeq, bounds.BeforeSeq
	if bounds.IsAscending {
		return queryMessages(ctx, db, clauses, conversationID, afterSeq, min(beforeSeq, afterSeq+limit+1))
	}
	return queryMessages(ctx, db, clauses+` DESC`, conversationID, max(afterSeq, beforeSeq-limit-1), beforeSeq)
}
