package socketio

import (
	"sync"
	"time"
)

// While connections are waiting, one more worker starts after each workerStartDelay. So each blocked write delays the
// others by at most this long, and a large backlog spreads over all cores.
const workerStartDelay = 4 * time.Millisecond

// writePool writes the queued frames of one connection after another, which costs less than a goroutine for each.
// The zero value is ready to use.
type writePool struct {
	mutex   sync.Mutex
	waiting []*Conn
	// workerTimer is set for as long as a connection is waiting.
	workerTimer *time.Timer
}

func (p *writePool) scheduleWrite(conn *Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.waiting = append(p.waiting, conn)
	if p.workerTimer == nil {
		p.workerTimer = time.AfterFunc(0, p.runWorker)
	}
}

func (p *writePool) runWorker() {
	p.scheduleNextWorker()
	for conn := p.takeConnection(); conn != nil; conn = p.takeConnection() {
		conn.writeQueue()
	}
}

func (p *writePool) scheduleNextWorker() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.workerTimer != nil {
		p.workerTimer.Reset(workerStartDelay)
	}
}

// takeConnection returns the connection that has waited longest, or nil.
func (p *writePool) takeConnection() *Conn {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.waiting) == 0 {
		return nil
	}
	conn := p.waiting[0]
	p.waiting = p.waiting[1:]
	if len(p.waiting) == 0 {
		p.workerTimer.Stop()
		p.waiting, p.workerTimer = nil, nil
	}
	return conn
}
