package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"sassafras/internal/api"
	"sassafras/internal/auth"
	"sassafras/internal/config"
	"sassafras/internal/database"
	"sassafras/internal/events"
	"sassafras/internal/feed"
	"sassafras/internal/jobs"
	"sassafras/internal/live"
	"sassafras/internal/mail"
	"sassafras/internal/metrics"
	"sassafras/internal/reload"
	"sassafras/internal/routing"
	"sassafras/internal/weather"
)

const (
	reminderInterval = 5 * time.Minute
	cleanupInterval  = time.Hour
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the HTTP API, the WebSocket and the background jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Parse[config.Serve]()
			if err != nil {
				return err
			}
			slog.SetDefault(slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel})))
			return runServer(command.Context(), settings)
		},
	}
}

func runServer(ctx context.Context, settings config.Serve) error {
	db, err := database.Open(settings.Database)
	if err != nil {
		return err
	}
	defer database.Close(db)
	services, runner, err := createServices(settings, db)
	if err != nil {
		return err
	}
	server, err := api.NewServer(services)
	if err != nil {
		return err
	}
	reloader := &reload.Reloader{
		Directory: services.Directory, Router: services.Router, Weather: services.Weather, ReadPreserves: feed.ReadPreserves,
	}
	if err := reloader.LoadEssentials(ctx); err != nil {
		slog.Error("starting without part of the data directory", "error", err)
	}
	listener, err := net.Listen("tcp", settings.HTTP.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx, listener) })
	group.Go(func() error { return runner.Run(ctx) })
	group.Go(func() error { reloader.Run(ctx); return nil })
	group.Go(func() error { services.Live.WatchEvents(ctx, services.EventList); return nil })
	group.Go(func() error { services.Live.WatchReleases(ctx, services.Directory.Releases()); return nil })
	if services.Metrics != nil {
		group.Go(func() error { return services.Metrics.Serve(ctx, settings.MetricsAddress) })
	}
	defer slog.Info("stopped")
	return group.Wait()
}

func createServices(settings config.Serve, db *gorm.DB) (api.Options, *jobs.Runner, error) {
	sender, err := mail.NewSender(settings.Mail)
	if err != nil {
		return api.Options{}, nil, err
	}
	store := events.NewStore(db, time.Now)
	authService, err := auth.NewService(auth.Options{
		DB: db, Settings: settings.Auth, CodeSender: sender, UserReleaser: store, Now: time.Now,
	})
	if err != nil {
		return api.Options{}, nil, err
	}
	weatherService, err := weather.NewService(weather.Options{
		BaseURL: settings.NWSBaseURL, Contact: sender.FromAddress(), Directory: settings.Data.Directory,
	})
	if err != nil {
		return api.Options{}, nil, err
	}
	runner, err := jobs.NewRunner(jobs.Options{
		Settings:    settings.Redis,
		Events:      store,
		EmailSender: sender,
		PeriodicJobs: []jobs.PeriodicJob{
			{Name: "prefetch-weather", Interval: weather.PrefetchInterval, Run: weatherService.Prefetch},
			{Name: "insert-reminders", Interval: reminderInterval, Run: store.InsertReminders},
			{Name: "erase-expired-data", Interval: cleanupInterval, Run: func(ctx context.Context) error {
				return errors.Join(store.EraseExpiredData(ctx), authService.DeleteExpiredRows(ctx))
			}},
		},
	})
	if err != nil {
		return api.Options{}, nil, err
	}

	services := api.Options{
		Settings:      settings.HTTP,
		Directory:     settings.Data.Directory,
		Auth:          authService,
		Events:        store,
		EventList:     events.NewListCache(store),
		Router:        routing.NewService(),
		Weather:       weatherService,
		Live:          live.NewHub(),
		CheckPostgres: func(ctx context.Context) error { return database.CheckHealth(ctx, db) },
		CheckRedis:    runner.CheckHealth,
	}
	if settings.MetricsAddress != "" {
		services.Metrics = metrics.New(metrics.Sources{
			CountOutboxEmails: store.CountOutboxEmails, CountLiveConnections: services.Live.CountSubscribers,
		})
	}
	return services, runner, nil
}
