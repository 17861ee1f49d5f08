// Package systemtest runs the built sassafras binary: its start and shutdown, the API benchmarks,
// and, with the build tag faults, the load and fault run.
package systemtest
