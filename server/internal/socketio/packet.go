package socketio

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"

	"github.com/goccy/go-json"
)

// packetType is the prefix of a frame: the Engine.IO type, followed for a message (4) by the Socket.IO type.
type packetType string

const (
	packetOpen         packetType = "0"
	packetClose        packetType = "1"
	packetPing         packetType = "2"
	packetPong         packetType = "3"
	packetConnect      packetType = "40"
	packetDisconnect   packetType = "41"
	packetEvent        packetType = "42"
	packetAck          packetType = "43"
	packetConnectError packetType = "44"
)

const defaultNamespace = "/"

// packet is a frame that a client sent.
type packet struct {
	packetType packetType
	namespace  string
	// auth is the payload of a CONNECT packet.
	auth  json.RawMessage
	event Event
}

// Event is an event that a client emitted.
type Event struct {
	Name string
	// Payload is the first argument, or JSON null if there is none.
	Payload json.RawMessage
	// RequestsAck reports whether the client waits for an acknowledgement.
	RequestsAck bool
	ackID       uint64
}

// Frame is an encoded packet. It is immutable, so one Frame can be sent to many connections.
type Frame []byte

func parsePacket(frame []byte) (packet, error) {
	prefixLength := min(len(frame), len(packetEvent))
	parsed := packet{packetType: packetType(frame[:prefixLength]), namespace: defaultNamespace}
	body := frame[prefixLength:]
	if bytes.HasPrefix(body, []byte("/")) {
		namespace, remainder, _ := bytes.Cut(body, []byte(","))
		parsed.namespace, body = string(namespace), remainder
	}

	var err error
	switch parsed.packetType {
	case packetClose, packetPong, packetDisconnect:
	case packetConnect:
		parsed.auth, err = parseAuth(body)
	case packetEvent:
		parsed.event, err = parseEvent(body)
	default:
		err = fmt.Errorf("packet type %q is not supported", parsed.packetType)
	}
	return parsed, err
}

func parseAuth(body []byte) (json.RawMessage, error) {
	if len(body) == 0 {
		return json.RawMessage("{}"), nil
	}
	if body[0] != '{' || !json.Valid(body) {
		return nil, errors.New("CONNECT payload is not a JSON object")
	}
	return body, nil
}

func parseEvent(body []byte) (Event, error) {
	event := Event{Payload: json.RawMessage("null")}
	encodedArguments := bytes.TrimLeft(body, "0123456789")
	if digits := body[:len(body)-len(encodedArguments)]; len(digits) > 0 {
		ackID, err := strconv.ParseUint(string(digits), 10, 64)
		if err != nil {
			return Event{}, errors.New("EVENT acknowledgement id exceeds 64 bits")
		}
		event.RequestsAck, event.ackID = true, ackID
	}
	// Decoding into an array discards further arguments.
	var arguments [2]json.RawMessage
	if err := json.Unmarshal(encodedArguments, &arguments); err != nil {
		return Event{}, fmt.Errorf("EVENT payload is not a JSON array: %w", err)
	}
	if json.Unmarshal(arguments[0], &event.Name) != nil || event.Name == "" {
		return Event{}, errors.New("EVENT payload does not start with an event name")
	}
	if arguments[1] != nil {
		event.Payload = arguments[1]
	}
	return event, nil
}

// EncodeEvent returns the frame of an event. payload must be valid JSON.
func EncodeEvent(name string, payload json.RawMessage) Frame {
	encodedName, _ := json.Marshal(name) // Encoding a string cannot fail.
	return fmt.Appendf(nil, "%s[%s,%s]", packetEvent, encodedName, []byte(payload))
}

func encodeAck(ackID uint64, result any) (Frame, error) {
	return encodePacket(string(packetAck)+strconv.FormatUint(ackID, 10), []any{result})
}

func encodeConnectError(namespace string, refusal *RefusalError) (Frame, error) {
	prefix := string(packetConnectError)
	if namespace != defaultNamespace {
		prefix += namespace + ","
	}
	return encodePacket(prefix, map[string]any{"message": refusal.Message, "data": map[string]string{"code": refusal.Code}})
}

func encodePacket(prefix string, payload any) (Frame, error) {
	encodedPayload, err := json.Marshal(payload)
	return append(Frame(prefix), encodedPayload...), err
}
