package chat

import (
	"context"
	"math"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/pagination"
)

const defaultPageSize = 50

// seqRange selects the messages between two exclusive bounds. It is also the content of a cursor.
type seqRange struct {
	AfterSeq    int  `json:"after"`
	BeforeSeq   int  `json:"before"`
	IsAscending bool `json:"ascending"`
}

func parseSeqRange(params api.ListMessagesParams) (seqRange, error) {
	cursorRange, err := pagination.DecodeCursor[seqRange](params.Cursor)
	if cursorRange != nil {
		return *cursorRange, nil
	}
	bounds := seqRange{BeforeSeq: math.MaxInt}
	if params.BeforeSeq != nil {
		bounds.BeforeSeq = *params.BeforeSeq
	}
	if params.AfterSeq != nil {
		bounds.AfterSeq, bounds.IsAscending = *params.AfterSeq, true
	}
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
	if _, err := requireReader(ctx, s.Pool, conversationID, caller.UserID); err != nil {
		return api.MessageList{}, err
	}
	bounds, err := parseSeqRange(params)
	if err != nil {
		return api.MessageList{}, err
	}
	pageSize, direction := defaultPageSize, "DESC"
	if params.Limit != nil {
		pageSize = *params.Limit
	}
	if bounds.IsAscending {
		direction = "ASC"
	}
	messages, err := queryMessages(ctx, s.Pool,
		`WHERE conversation_id = $1 AND seq > $2 AND seq < $3 ORDER BY seq `+direction+` LIMIT $4`,
		conversationID, bounds.AfterSeq, bounds.BeforeSeq, pageSize+1)
	if err != nil {
		return api.MessageList{}, err
	}
	items, nextCursor, err := pagination.SplitPage(messages, pageSize, bounds.getRemainder)
	return api.MessageList{Items: items, NextCursor: nextCursor}, err
}
