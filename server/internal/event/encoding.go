package event

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/goccy/go-json"
	"github.com/jackc/pgx/v5"
)

// Channel is the NOTIFY channel. Its notifications form a stream of newline-terminated JSON events, so one
// notification can hold several events and one event can span several notifications of a transaction. Each
// notification starts with a tag and a space, because PostgreSQL merges identical notifications of a transaction.
const Channel = "headland_events"

// A NOTIFY payload, including the tag, must be shorter than 8,000 bytes.
const maxChunkBytes = 7900

// EncodeLine returns the event as one line of the stream.
func (e Event) EncodeLine() (string, error) {
	line, err := json.Marshal(e)
	if err != nil {
		return "", fmt.Errorf("encode event %q: %w", e.Name, err)
	}
	return string(line) + "\n", nil
}

func notifyInstances(ctx context.Context, tx pgx.Tx, event Event) error {
	line, err := event.EncodeLine()
	if err != nil {
		return err
	}
	var notifications []string
	for line != "" {
		chunkLength := min(len(line), maxChunkBytes)
		for chunkLength < len(line) && !utf8.RuneStart(line[chunkLength]) {
			chunkLength--
		}
		notifications = append(notifications, rand.Text()+" "+line[:chunkLength])
		line = line[chunkLength:]
	}
	_, err = tx.Exec(ctx, `SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload`, Channel, notifications)
	return err
}

// Decoder reassembles events from the notifications of one LISTEN connection. The zero value is ready to use.
type Decoder struct {
	buffer []byte
}

// DecodeNotification returns the events that the notification completes.
func (d *Decoder) DecodeNotification(notification string) ([]Event, error) {
	_, chunk, _ := strings.Cut(notification, " ")
	d.buffer = append(d.buffer, chunk...)
	var events []Event
	for {
		line, remainder, isComplete := bytes.Cut(d.buffer, []byte("\n"))
		if !isComplete {
			return events, nil
		}
		d.buffer = remainder
		var event Event
		if err := json.Unmarshal(line, &event); err != nil {
			return nil, fmt.Errorf("decode event: %w", err)
		}
		events = append(events, event)
	}
}
