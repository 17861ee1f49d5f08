// Command benchmark-tiles measures tile rendering on one core, from reading the features to the
// encoded PNG files, labels included.
//
//	go run ./cmd/benchmark-tiles -extract FILE.osm.pbf [-elevation-directory DIRECTORY] \
//		[-boundary FILE.geojson] [-city LAT,LNG] [-cpu-profile FILE]
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"runtime"
	"runtime/pprof"
	"slices"
	"time"

	"github.com/paulmach/orb/maptile"

	"sassafras/internal/basemap"
	"sassafras/internal/datadir"
)

type options struct {
	importOptions                   basemap.ImportOptions
	boundaryPath, city, profilePath string
	runCount                        int
}

func main() {
	var settings options
	flag.StringVar(&settings.importOptions.ExtractPath, "extract", "", "OpenStreetMap PBF `file` (required)")
	flag.StringVar(&settings.importOptions.ElevationDirectory, "elevation-directory", "", "`directory` of SRTM .hgt files")
	flag.StringVar(&settings.boundaryPath, "boundary", "", "GeoJSON `file` of a preserve, to measure its pack")
	flag.StringVar(&settings.city, "city", "", "`LAT,LNG` of a city center, to measure the 9 tiles around it at zoom 12 and 13")
	flag.StringVar(&settings.profilePath, "cpu-profile", "", "write a CPU profile of the rendering to `file`")
	flag.IntVar(&settings.runCount, "runs", 3, "runs of each case, of which the median is reported")
	flag.Parse()
	if settings.importOptions.ExtractPath == "" || settings.runCount < 1 {
		flag.Usage()
		os.Exit(2)
	}
	if err := runBenchmark(context.Background(), settings); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runBenchmark(ctx context.Context, settings options) error {
	directory, err := os.MkdirTemp("", "benchmark-tiles-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	startedAt := time.Now()
	report, err := basemap.Import(ctx, datadir.Directory(directory), settings.importOptions)
	if err != nil {
		return err
	}
	fmt.Printf("Import: %.1f s on %d cores, %d features, %d tiles\n",
		time.Since(startedAt).Seconds(), runtime.GOMAXPROCS(0), report.FeatureCount, report.TileCount)
	importedMap, err := basemap.Open(datadir.Directory(directory))
	if err != nil {
		return err
	}
	cases, err := buildCases(ctx, importedMap, report.Bound, settings)
	if err != nil {
		return err
	}

	if settings.profilePath != "" {
		file, err := os.Create(settings.profilePath)
		if err != nil {
			return err
		}
		defer file.Close()
		if err := pprof.StartCPUProfile(file); err != nil {
			return err
		}
		defer pprof.StopCPUProfile()
	}
	runtime.GOMAXPROCS(1)
	for _, benchmark := range cases {
		if err := measureCase(benchmark, settings.runCount); err != nil {
			return err
		}
	}
	return nil
}

func measureCase(benchmark benchmarkCase, runCount int) error {
	var durations []time.Duration
	var tileCount, byteCount int
	for range runCount {
		tileCount, byteCount = 0, 0
		startedAt := time.Now()
		err := benchmark.render(func(_ maptile.Tile, file []byte) error {
			tileCount++
			byteCount += len(file)
			return nil
		})
		if err != nil {
			return err
		}
		durations = append(durations, time.Since(startedAt))
	}
	slices.Sort(durations)
	fmt.Printf("%-42s %6d tiles %7.2f MB %6.0f tiles/s on one core\n",
		benchmark.name, tileCount, float64(byteCount)/1e6, float64(tileCount)/durations[runCount/2].Seconds())
	return nil
}
