package jobs

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
)

const (
	emailTaskType    = "send-email"
	emailTaskTimeout = 30 * time.Second
	dispatchInterval = 500 * time.Millisecond
	// dispatchBatchSize paces a burst at 100 emails a second on each replica, so that sending never
	// competes with the registrations that caused it.
	dispatchBatchSize = 50
)

func (r *Runner) enqueueDueEmails(ctx context.Context) error {
	// Leasing while Redis is down would delay those emails until their leases expire.
	if err := r.CheckHealth(ctx); err != nil {
		return fmt.Errorf("reach Redis: %w", err)
	}
	ids, err := r.options.Events.LeaseDueEmails(ctx, dispatchBatchSize)
	if err != nil {
		return err
	}
	for _, id := range ids {
		task := asynq.NewTask(emailTaskType, strconv.AppendInt(nil, id, 10), asynq.Timeout(emailTaskTimeout))
		if err := r.enqueueTask(ctx, task); err != nil {
			return fmt.Errorf("queue email %d: %w", id, err)
		}
	}
	return nil
}

func (r *Runner) deliverEmail(ctx context.Context, task *asynq.Task) error {
	id, err := strconv.ParseInt(string(task.Payload()), 10, 64)
	if err != nil {
		return fmt.Errorf("parse email id: %w", err)
	}
	return r.options.Events.DeliverEmail(ctx, id, r.options.EmailSender.SendEventEmail)
}
