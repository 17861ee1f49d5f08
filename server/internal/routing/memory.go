package routing

import (
	"os"
	"runtime"
	"runtime/debug"
)

// The garbage that may build up between collections is the larger of these two.
const (
	minGarbageBytes   = 32 << 20
	minGarbagePercent = 15
)

// defaultGCPercent is the runtime's own setting, which suits a small heap.
const defaultGCPercent = 100

// tuneGarbageCollector releases what a load has replaced, and keeps the heap from doubling between
// collections. A graph has no pointers, so more frequent collections stay cheap. An explicit GOGC
// takes precedence.
func tuneGarbageCollector() {
	debug.FreeOSMemory()
	if os.Getenv("GOGC") != "" {
		return
	}
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	percent := int(100 * minGarbageBytes / memory.HeapAlloc)
	debug.SetGCPercent(min(max(percent, minGarbagePercent), defaultGCPercent))
}
