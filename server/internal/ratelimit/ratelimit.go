// Package ratelimit limits each user's operations, over HTTP and the socket together.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"headland/internal/apperror"
	"headland/internal/clock"
)

const (
	operationsPerSecond = 20
	// BurstSize allows a phone to send a full outbox at once.
	BurstSize     = 300
	evictInterval = time.Minute
)

// UserLimiter holds one token bucket per recently active user.
type UserLimiter struct {
	clock     clock.Clock
	mutex     sync.Mutex
	buckets   map[uuid.UUID]*rate.Limiter
	evictedAt time.Time
}

// NewUserLimiter returns a limiter in which every user has a full burst.
func NewUserLimiter(clock clock.Clock) *UserLimiter {
	return &UserLimiter{clock: clock, buckets: map[uuid.UUID]*rate.Limiter{}}
}

// CountOperation records one operation of the user, or returns rate_limited.
func (l *UserLimiter) CountOperation(userID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock()
	if now.Sub(l.evictedAt) > evictInterval {
		// A full bucket is equivalent to no bucket.
		maps.DeleteFunc(l.buckets, func(_ uuid.UUID, bucket *rate.Limiter) bool { return bucket.TokensAt(now) >= BurstSize })
		l.evictedAt = now
	}
	bucket, ok := l.buckets[userID]
	if !ok {
		bucket = rate.NewLimiter(operationsPerSecond, BurstSize)
		l.buckets[userID] = bucket
	}
	if !bucket.AllowN(now, 1) {
		return apperror.NewRateLimited(time.Second, "limit of %d operations a second exceeded", operationsPerSecond)
	}
	return nil
}
