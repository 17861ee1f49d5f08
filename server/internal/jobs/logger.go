package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// asynqLogger writes asynq's messages at the debug level. They repeat every few seconds during an
// outage, which the runner itself logs once.
type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...), "source", "asynq") }

func (l asynqLogger) Info(arguments ...any) { l.Debug(arguments...) }

func (l asynqLogger) Warn(arguments ...any) { l.Debug(arguments...) }

func (l asynqLogger) Error(arguments ...any) { l.Debug(arguments...) }

// Fatal exits, as asynq's Logger interface requires.
func (asynqLogger) Fatal(arguments ...any) {
	slog.Error(fmt.Sprint(arguments...), "source", "asynq")
	os.Exit(1)
}
