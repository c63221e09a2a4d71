// Package clock lets tests control the time that services read.
package clock

import "time"

// Clock is a source of the current time, such as time.Now.
type Clock func() time.Time

// Now returns the current time in UTC. It has millisecond precision, so it survives a round trip through a client.
func (c Clock) Now() time.Time {
	return normalizeTime(c())
}

// CapTime returns clientTime, or the current time if clientTime is nil or in the future.
func (c Clock) CapTime(clientTime *time.Time) time.Time {
	now := c.Now()
	if clientTime == nil || clientTime.After(now) {
		return now
	}
	return normalizeTime(*clientTime)
}

func normalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Millisecond)
}
