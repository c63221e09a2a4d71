package socketio

import (
	"bufio"
	"net"
	"net/http"
)

// A fix fits in a buffer of this size, and bufio passes larger frames through. net/http's buffers have 4 KiB.
const socketBufferBytes = 512

// upgradeResponse gives the WebSocket small buffers and directs its frames through output.
type upgradeResponse struct {
	http.ResponseWriter
	output *corkedWriter
}

// Hijack implements http.Hijacker. It loses no input, because a client sends no frame before the upgrade's response.
func (r upgradeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, _, err := http.NewResponseController(r.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	r.output.destination = conn
	reader, writer := bufio.NewReaderSize(conn, socketBufferBytes), bufio.NewWriterSize(r.output, socketBufferBytes)
	return conn, bufio.NewReadWriter(reader, writer), nil
}
