// Package jobs runs event emails and periodic work on asynq.
//
// Redis holds nothing that cannot be rebuilt: an email job carries only the id of an outbox row,
// and that row, not asynq, decides when to retry.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"sassafras/internal/config"
	"sassafras/internal/events"
	"sassafras/internal/poll"
)

const (
	workerCount       = 4
	taskCheckInterval = 250 * time.Millisecond
	shutdownTimeout   = 8 * time.Second
)

// errMalformedURL replaces the parser's error, which would repeat the password.
var errMalformedURL = errors.New("REDIS_URL is malformed, expected redis[s]://[:PASSWORD@]HOST[:PORT][/DATABASE]")

// EmailSender sends one event email.
type EmailSender interface {
	SendEventEmail(email events.Email) error
}

// PeriodicJob is work that every replica schedules, so Run must be idempotent.
type PeriodicJob struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// Options are the dependencies of a Runner.
type Options struct {
	Settings     config.Redis
	Events       *events.Store
	EmailSender  EmailSender
	PeriodicJobs []PeriodicJob
}

// Runner queues and executes jobs. It starts without Redis and resumes when Redis returns.
type Runner struct {
	options Options
	redis   *redis.Client
	client  *asynq.Client
}

// NewRunner validates options.Settings without connecting.
func NewRunner(options Options) (*Runner, error) {
	redisOptions, err := redis.ParseURL(options.Settings.URL)
	if err != nil {
		return nil, errMalformedURL
	}
	redisOptions.ContextTimeoutEnabled = true
	client := redis.NewClient(redisOptions)
	return &Runner{options: options, redis: client, client: asynq.NewClientFromRedisClient(client)}, nil
}

// CheckHealth returns an error when Redis is unreachable.
func (r *Runner) CheckHealth(ctx context.Context) error {
	return r.redis.Ping(ctx).Err()
}

// Run works until ctx ends, lets running jobs finish, and closes the connections to Redis.
func (r *Runner) Run(ctx context.Context) error {
	defer r.redis.Close()

	handlers := asynq.NewServeMux()
	handlers.HandleFunc(emailTaskType, r.deliverEmail)
	for _, job := range r.options.PeriodicJobs {
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
	}
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.options.Settings.Namespace: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Warn("job failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()

	var schedulers sync.WaitGroup
	for _, job := range r.options.PeriodicJobs {
		schedulers.Go(func() {
			poll.Run(ctx, "schedule "+job.Name, job.Interval, func(ctx context.Context) error {
				return r.enqueuePeriodicJob(ctx, job)
			})
		})
	}
	poll.Run(ctx, "queue emails", dispatchInterval, r.enqueueDueEmails)
	schedulers.Wait()
	return nil
}

// enqueuePeriodicJob skips job while another replica's copy is still queued or running.
func (r *Runner) enqueuePeriodicJob(ctx context.Context, job PeriodicJob) error {
	// A failed job keeps its uniqueness lock, which must expire before the next run.
	err := r.enqueueTask(ctx, asynq.NewTask(job.Name, nil, asynq.Unique(job.Interval/2), asynq.Timeout(job.Interval)))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

func (r *Runner) enqueueTask(ctx context.Context, task *asynq.Task) error {
	_, err := r.client.EnqueueContext(ctx, task, asynq.Queue(r.options.Settings.Namespace), asynq.MaxRetry(0))
	return err
}
