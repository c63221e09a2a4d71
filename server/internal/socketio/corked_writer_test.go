package socketio

import (
	"io"
	"testing"

	"github.com/stretchr/testify/require"
)

type writeRecorder []string

func (r *writeRecorder) Write(data []byte) (int, error) {
	*r = append(*r, string(data))
	return len(data), nil
}

func TestCorkedWritesAreSentWithFirstUncorkedWrite(t *testing.T) {
	t.Parallel()
	var writes writeRecorder
	writer := &corkedWriter{destination: &writes}

	for index, frame := range []string{"a", "b", "c", "d"} {
		writer.setCorked(index < 2)
		_, err := io.WriteString(writer, frame)
		require.NoError(t, err)
	}

	require.Equal(t, writeRecorder{"abc", "d"}, writes)
}
