package main

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"math"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"sassafras/internal/contract"
)

const (
	connectionCount   = 4
	distanceTolerance = 0.10
	timeTolerance     = 0.25
)

var client = &http.Client{
	Timeout:   30 * time.Second,
	Transport: &http.Transport{MaxIdleConnsPerHost: connectionCount, DisableCompression: true},
}

// fetchRoute returns the body of the reply, and whether its status was 200.
func fetchRoute(ctx context.Context, url string) ([]byte, bool, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return nil, false, err
	}
	response, err := client.Do(request)
	if err != nil {
		return nil, false, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return body, response.StatusCode == http.StatusOK, err
}

// measureAgreement compares the route for each pair with the pair's reference answer.
func measureAgreement(ctx context.Context, urls []string, pairs []pair) error {
	var distanceMatchCount, timeMatchCount int
	var stepCounts, referenceStepCounts []float64
	for index, p := range pairs {
		body, isRouted, err := fetchRoute(ctx, urls[index])
		if err != nil {
			return err
		}
		if !isRouted {
			fmt.Printf("  line %d: %s\n", index+2, body)
			continue
		}
		var route contract.Route
		if err := json.Unmarshal(body, &route); err != nil {
			return err
		}
		if math.Abs(route.DistanceMeters-p.meters) <= distanceTolerance*p.meters {
			distanceMatchCount++
		}
		if math.Abs(route.Seconds-p.seconds) <= timeTolerance*p.seconds {
			timeMatchCount++
		}
		stepCounts, referenceStepCounts = append(stepCounts, float64(len(route.Steps))), append(referenceStepCounts, p.stepCount)
	}
	fmt.Printf("  %d of %d pairs routed\n", len(stepCounts), len(pairs))
	if len(stepCounts) > 0 && slices.Max(referenceStepCounts) > 0 {
		fmt.Printf("  %d within %.0f%% on distance, %d within %.0f%% on time; median steps %.0f, reference %.0f\n",
			distanceMatchCount, 100*distanceTolerance, timeMatchCount, 100*timeTolerance,
			getPercentile(stepCounts, 50), getPercentile(referenceStepCounts, 50))
	}
	return nil
}

// measureSpeed times each URL once by itself, then counts routes over several connections.
func measureSpeed(ctx context.Context, urls []string, duration time.Duration) error {
	var latencies []time.Duration
	var routedURLs []string
	for _, url := range urls {
		startedAt := time.Now()
		_, isRouted, err := fetchRoute(ctx, url)
		if err != nil {
			return err
		}
		if isRouted {
			latencies, routedURLs = append(latencies, time.Since(startedAt)), append(routedURLs, url)
		}
	}
	if len(routedURLs) == 0 {
		return fmt.Errorf("no pair has a route; the first request was %s", urls[0])
	}
	throughput, err := measureThroughput(ctx, routedURLs, duration)
	if err != nil {
		return err
	}
	fmt.Printf("  %.0f requests/s over %d connections; over one, median %v, 95th percentile %v\n", throughput, connectionCount,
		getPercentile(latencies, 50).Round(time.Microsecond), getPercentile(latencies, 95).Round(time.Microsecond))
	return nil
}

func measureThroughput(ctx context.Context, urls []string, duration time.Duration) (float64, error) {
	var requestCount atomic.Int64
	var connections errgroup.Group
	startedAt := time.Now()
	for range connectionCount {
		connections.Go(func() error {
			for time.Since(startedAt) < duration {
				body, isRouted, err := fetchRoute(ctx, urls[requestCount.Add(1)%int64(len(urls))])
				if err != nil {
					return err
				}
				if !isRouted {
					return fmt.Errorf("request refused under load: %s", body)
				}
			}
			return nil
		})
	}
	err := connections.Wait()
	return float64(requestCount.Load()) / time.Since(startedAt).Seconds(), err
}

func getPercentile[Value cmp.Ordered](values []Value, percent int) Value {
	return slices.Sorted(slices.Values(values))[len(values)*percent/100]
}
