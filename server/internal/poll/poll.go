// Package poll runs background work at a fixed interval.
package poll

import (
	"context"
	"log/slog"
	"time"
)

// Run calls action now and after each interval until ctx ends. It logs when action starts and stops
// failing, so that an outage takes two log lines.
func Run(ctx context.Context, name string, interval time.Duration, action func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	isFailing := false
	for {
		err := action(ctx)
		if ctx.Err() != nil {
			return
		}
		if err != nil && !isFailing {
			slog.Warn("background task is failing", "task", name, "error", err)
		}
		if err == nil && isFailing {
			slog.Info("background task recovered", "task", name)
		}
		isFailing = err != nil

		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
