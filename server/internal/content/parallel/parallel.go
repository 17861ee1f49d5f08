// Package parallel runs independent tasks on all cores.
package parallel

import (
	"errors"
	"runtime"
	"sync"
)

// Run calls task with each index below count, at most one call per core at a time.
func Run(count int, task func(index int)) {
	var group sync.WaitGroup
	semaphore := make(chan struct{}, runtime.GOMAXPROCS(0))
	for index := range count {
		semaphore <- struct{}{}
		group.Go(func() {
			defer func() { <-semaphore }()
			task(index)
		})
	}
	group.Wait()
}

// Map returns the result of convert for each of inputs, in order. Every input is converted even
// when one fails, and the error joins all failures.
func Map[Input, Output any](inputs []Input, convert func(Input) (Output, error)) ([]Output, error) {
	outputs, failures := make([]Output, len(inputs)), make([]error, len(inputs))
	Run(len(inputs), func(index int) { outputs[index], failures[index] = convert(inputs[index]) })
	return outputs, errors.Join(failures...)
}
