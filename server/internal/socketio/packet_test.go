package socketio

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const propertySeedCount = 2000

var validFrames = map[string]packet{
	`3`:               {packetType: packetPong, namespace: "/"},
	`41`:              {packetType: packetDisconnect, namespace: "/"},
	`40`:              {packetType: packetConnect, namespace: "/", auth: json.RawMessage(`{}`)},
	`40{"token":"a"}`: {packetType: packetConnect, namespace: "/", auth: json.RawMessage(`{"token":"a"}`)},
	`40/admin,`:       {packetType: packetConnect, namespace: "/admin", auth: json.RawMessage(`{}`)},
	`42["join"]`:      {packetType: packetEvent, namespace: "/", event: Event{Name: "join", Payload: json.RawMessage(`null`)}},
	`42["read",1,2]`:  {packetType: packetEvent, namespace: "/", event: Event{Name: "read", Payload: json.RawMessage(`1`)}},
	`420["read",{}]`: {
		packetType: packetEvent, namespace: "/", event: Event{Name: "read", Payload: json.RawMessage(`{}`), RequestsAck: true},
	},
}

var malformedFrames = []string{
	``, `4`, `9`, `2probe`, `40[]`, `40{`, `42`, `42[]`, `42{}`, `42[1]`, `42[null]`, `42["join"`, `42-1["join"]`,
	`4218446744073709551616["join"]`, `430[]`, `451-["join",{"_placeholder":true,"num":0}]`,
}

func TestParserAcceptsValidFrames(t *testing.T) {
	t.Parallel()
	for frame, expected := range validFrames {
		parsed, err := parsePacket([]byte(frame))

		require.NoError(t, err, frame)
		assert.Equal(t, expected, parsed, frame)
	}
}

func TestParserRefusesMalformedFrames(t *testing.T) {
	t.Parallel()
	for _, frame := range malformedFrames {
		_, err := parsePacket([]byte(frame))

		assert.Error(t, err, frame)
	}
}

func TestEveryEventSurvivesEncodingAndParsing(t *testing.T) {
	t.Parallel()
	events := rapid.Custom(func(t *rapid.T) Event {
		scalars := rapid.OneOf(rapid.String().AsAny(), rapid.Float64().AsAny(), rapid.Bool().AsAny())
		payloads := rapid.OneOf(scalars, rapid.SliceOf(scalars).AsAny(), rapid.MapOf(rapid.String(), scalars).AsAny())
		payload, err := json.Marshal(payloads.Draw(t, "payload"))
		require.NoError(t, err)
		name := rapid.StringN(1, -1, -1).Draw(t, "name")
		return Event{Name: name, Payload: payload, RequestsAck: true, ackID: rapid.Uint64().Draw(t, "ackID")}
	})

	for seed := range propertySeedCount {
		expected := events.Example(seed)
		arguments := EncodeEvent(expected.Name, expected.Payload)[len(packetEvent):]

		parsed, err := parsePacket(fmt.Appendf(nil, "42%d%s", expected.ackID, arguments))

		require.NoError(t, err, "seed %d", seed)
		require.Equal(t, expected, parsed.event, "seed %d", seed)
	}
}

// FuzzParsePacket checks that no frame panics and that every accepted event can be encoded and parsed again.
func FuzzParsePacket(f *testing.F) {
	for frame := range validFrames {
		f.Add([]byte(frame))
	}
	for _, frame := range malformedFrames {
		f.Add([]byte(frame))
	}
	f.Fuzz(func(t *testing.T, frame []byte) {
		parsed, err := parsePacket(frame)
		if err != nil || parsed.packetType != packetEvent {
			return
		}

		reparsed, err := parsePacket(EncodeEvent(parsed.event.Name, parsed.event.Payload))

		require.NoError(t, err)
		require.Equal(t, Event{Name: parsed.event.Name, Payload: parsed.event.Payload}, reparsed.event)
	})
}
