// Package metrics exposes Prometheus metrics on a listener of their own.
package metrics

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const scrapeTimeout = 5 * time.Second

// Sources are read on each scrape.
type Sources struct {
	CountOutboxEmails    func(context.Context) (int64, error)
	CountLiveConnections func() int
}

// Metrics holds the metrics of one replica.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// New registers the request, outbox, connection, process and Go runtime metrics.
func New(sources Sources) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)

	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "sassafras_outbox_emails", Help: "Event emails that are not yet sent. NaN without PostgreSQL.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
		defer cancel()
		count, err := sources.CountOutboxEmails(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(count)
	})
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "sassafras_live_connections", Help: "Open WebSocket connections.",
	}, func() float64 { return float64(sources.CountLiveConnections()) })

	return &Metrics{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "sassafras_http_request_duration_seconds",
			Help:    "Time to handle a request, by route pattern.",
			Buckets: []float64{0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10},
		}, []string{"method", "route", "status"}),
	}
}

// ObserveRequest records one request. route is a pattern, never a path.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// Handler serves GET /metrics.
func (m *Metrics) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// Serve listens on address until ctx ends.
func (m *Metrics) Serve(ctx context.Context, address string) error {
	server := &http.Server{Addr: address, Handler: m.Handler(), ReadHeaderTimeout: scrapeTimeout}
	stop := context.AfterFunc(ctx, func() { server.Close() })
	defer stop()
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	return nil
}
