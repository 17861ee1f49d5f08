// Command benchmark-routing measures the routing engine on an OpenStreetMap extract: the time to
// build its graph, its agreement with reference answers, and its speed over HTTP on one core.
//
//	go run ./cmd/benchmark-routing -extract FILE.osm.pbf -pairs FILE.csv [-osrm http://HOST:PORT]
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"runtime"
	"time"

	"sassafras/internal/datadir"
	"sassafras/internal/osmdata"
	"sassafras/internal/routing"
)

const bytesPerMebibyte = 1 << 20

type options struct {
	extractPath string
	pairsPath   string
	osrmURL     string
	duration    time.Duration
	// serveMapPath and hasTrees configure the child process that the benchmark sends requests to.
	serveMapPath string
	hasTrees     bool
}

func main() {
	var o options
	flag.StringVar(&o.extractPath, "extract", "", "OpenStreetMap PBF `file`")
	flag.StringVar(&o.pairsPath, "pairs", "", "CSV `file` with from_lat, from_lng, to_lat, to_lng, and optionally distance_m, duration_s, step_count")
	flag.StringVar(&o.osrmURL, "osrm", "", "`URL` of a running osrm-routed to time on the same pairs")
	flag.DurationVar(&o.duration, "duration", 5*time.Second, "length of each throughput measurement")
	flag.StringVar(&o.serveMapPath, "serve-map", "", "internal: serve the map in this `directory`")
	flag.BoolVar(&o.hasTrees, "serve-trees", false, "internal: store a tree for each destination")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := runCommand(ctx, o)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "benchmark-routing:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, o options) error {
	if o.pairsPath == "" || o.extractPath == "" && o.serveMapPath == "" {
		return errors.New("-extract and -pairs are required")
	}
	pairs, err := readPairs(o.pairsPath)
	if err != nil {
		return err
	}
	if o.serveMapPath != "" {
		return serveMap(ctx, o, pairs)
	}

	mapPath, err := os.MkdirTemp("", "benchmark-routing-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(mapPath)

	if err := measureBuild(ctx, o.extractPath, mapPath); err != nil {
		return err
	}
	if err := measureParkingPoints(ctx, o, mapPath, pairs); err != nil {
		return err
	}
	if err := measureOtherDestinations(ctx, o, mapPath, pairs); err != nil {
		return err
	}
	if o.osrmURL == "" {
		return nil
	}
	fmt.Println("OSRM")
	return measureSpeed(ctx, formatURLs(pairs, o.osrmURL, formatOSRMPath), o.duration)
}

func measureBuild(ctx context.Context, extractPath, mapPath string) error {
	defer runtime.GOMAXPROCS(runtime.GOMAXPROCS(1))
	startedAt := time.Now()
	extract, err := osmdata.Read(ctx, extractPath)
	if err != nil {
		return err
	}
	readDuration := time.Since(startedAt)
	statistics, err := routing.BuildGraph(ctx, extract, datadir.RoadGraphPath(mapPath))
	if err != nil {
		return err
	}
	totalDuration := time.Since(startedAt)
	info, err := os.Stat(datadir.RoadGraphPath(mapPath))
	if err != nil {
		return err
	}
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	fmt.Println("Graph build, on one core")
	fmt.Printf("  %.2f s, of which %.2f s read the extract; peak %d MiB\n", totalDuration.Seconds(), readDuration.Seconds(), memory.Sys/bytesPerMebibyte)
	fmt.Printf("  %d segments, %d restrictions (%d more skipped), %.1f MiB file\n", statistics.SegmentCount,
		statistics.AppliedRestrictionCount, statistics.SkippedRestrictionCount, float64(info.Size())/bytesPerMebibyte)
	return nil
}

func measureParkingPoints(ctx context.Context, o options, mapPath string, pairs []pair) error {
	fmt.Println("Parking points (stored trees), server on one core")
	return withServer(ctx, mapPath, o.pairsPath, true, func(baseURL string) error {
		urls := formatURLs(pairs, baseURL, formatRoutePath)
		if err := measureAgreement(ctx, urls, pairs); err != nil {
			return err
		}
		return measureSpeed(ctx, urls, o.duration)
	})
}

func measureOtherDestinations(ctx context.Context, o options, mapPath string, pairs []pair) error {
	fmt.Println("Other destinations (the same pairs by direct search), server on one core")
	return withServer(ctx, mapPath, o.pairsPath, false, func(baseURL string) error {
		return measureSpeed(ctx, formatURLs(pairs, baseURL, formatRoutePath), o.duration)
	})
}
