package socketio

import (
	"bufio"
	"net"
	"net/http"
)

// A fix fits in a buffer of this size, and bufio passes larger frames through.
const socketBufferBytes = 512

// smallBufferHijacker replaces the two 4 KiB buffers that net/http would hand to each WebSocket for its lifetime.
type smallBufferHijacker struct {
	http.ResponseWriter
}

// Hijack implements http.Hijacker. It loses no input, because a client sends no frame before the upgrade's response.
func (h smallBufferHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, _, err := http.NewResponseController(h.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	reader, writer := bufio.NewReaderSize(conn, socketBufferBytes), bufio.NewWriterSize(conn, socketBufferBytes)
	return conn, bufio.NewReadWriter(reader, writer), nil
}
