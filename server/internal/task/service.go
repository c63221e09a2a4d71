// Package task manages tasks and their history.
package task

import (
	"context"

	"github.com/google/uuid"

	"headland/internal/api"
	"headland/internal/feature"
	"headland/internal/optional"
	"headland/internal/pagination"
	"headland/internal/push"
)

const defaultTaskPageSize = 50

// Service implements the operations on tasks.
type Service struct {
	feature.Dependencies
	push *push.Service
}

// NewService returns the service.
func NewService(dependencies feature.Dependencies, pushService *push.Service) *Service {
	return &Service{Dependencies: dependencies, push: pushService}
}

// GetTask returns a task that the caller can see.
func (s *Service) GetTask(ctx context.Context, caller feature.Caller, id uuid.UUID) (api.Task, error) {
	return getVisibleTask(ctx, s.Pool, caller, id)
}

// ListTasks returns one page of the tasks that the caller can see and that match params.Filter, newest first.
func (s *Service) ListTasks(
	ctx context.Context, caller feature.Caller, params api.ListTasksParams,
) (api.TaskList, error) {
	after, err := pagination.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return api.TaskList{}, err
	}
	filter := optional.GetValueOrDefault(params.Filter, api.TaskFilterAll)
	pageSize := optional.GetValueOrDefault(params.Limit, defaultTaskPageSize)
	tasks, err := listTasks(ctx, s.Pool, caller.UserID, filter, after, pageSize+1)
	if err != nil {
		return api.TaskList{}, err
	}
	items, nextCursor, err := pagination.SplitPage(tasks, pageSize, getSortKey)
	return api.TaskList{Items: items, NextCursor: nextCursor}, err
}
