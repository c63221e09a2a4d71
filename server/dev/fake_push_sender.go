package dev

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// PushCall holds the arguments of one call to FakePushSender.Send.
type PushCall struct {
	UserID uuid.UUID
	Title  string
	Body   string
	Data   map[string]string
}

// FakePushSender is a push.Sender that records its calls. The zero value is ready to use.
type FakePushSender struct {
	// Err is returned by every call to Send.
	Err   error
	mutex sync.Mutex
	calls []PushCall
}

// Send implements push.Sender.
func (s *FakePushSender) Send(_ context.Context, userID uuid.UUID, title, body string, data map[string]string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.calls = append(s.calls, PushCall{UserID: userID, Title: title, Body: body, Data: data})
	return s.Err
}

// GetCalls returns the recorded calls in order.
func (s *FakePushSender) GetCalls() []PushCall {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.calls)
}
