// Package metrics defines the server's Prometheus metrics. Labels hold route patterns and codes, never ids.
package metrics

import (
	"database/sql"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors of one server.
type Metrics struct {
	// Handler serves all metrics in the Prometheus text format.
	Handler         http.Handler
	RequestDuration *prometheus.HistogramVec
	JobAttempts     *prometheus.CounterVec
	OldestJobAge    prometheus.Gauge
}

// New registers the server's metrics, and those of the Go runtime, the process and pool.
func New(pool *sql.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "trimline"),
	)
	factory := promauto.With(registry)
	return &Metrics{
		Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
		RequestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "trimline_http_request_duration_seconds",
			Help: "Time until a handler returned, without the body of a stream or download.",
		}, []string{"method", "route", "status"}),
		JobAttempts: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "trimline_job_attempts_total",
			Help: "Finished job attempts, by result: completed, retried or abandoned.",
		}, []string{"kind", "result"}),
		OldestJobAge: factory.NewGauge(prometheus.GaugeOpts{
			Name: "trimline_oldest_due_job_age_seconds",
			Help: "Time since the oldest unfinished job became due. It grows while Redis or SMTP is down.",
		}),
	}
}
