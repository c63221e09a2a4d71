package socketio

import (
	"io"
	"sync"
)

// corkedWriter joins several frames into one system call and TCP segment. The WebSocket library flushes each by itself.
type corkedWriter struct {
	destination io.Writer

	// The library also writes control frames, from the goroutine that reads.
	mutex    sync.Mutex
	isCorked bool
	pending  []byte
}

// setCorked(true) holds writes back. They are sent with the first write after setCorked(false).
func (w *corkedWriter) setCorked(isCorked bool) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.isCorked = isCorked
}

// Write implements io.Writer.
func (w *corkedWriter) Write(data []byte) (int, error) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if w.isCorked {
		w.pending = append(w.pending, data...)
		return len(data), nil
	}
	if w.pending == nil {
		return w.destination.Write(data)
	}
	_, err := w.destination.Write(append(w.pending, data...))
	w.pending = nil
	return len(data), err
}
