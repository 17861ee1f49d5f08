// Package tiles renders map features and terrain as 512 px PNG tiles of the standard Web Mercator grid.
package tiles

import (
	"context"
	"fmt"
	"runtime"

	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/errgroup"

	"sassafras/internal/mapfeatures"
)

// queueLength is how many tiles may wait to be painted or written. It keeps all cores busy while
// the next zoom's scene is built, or while one slow tile holds back the writing of later ones.
const queueLength = 256

// WriteFunc receives a tile's PNG file, which it may keep but must not modify.
type WriteFunc = func(tile maptile.Tile, file []byte) error

// job is one tile to paint. The painter sends the PNG file on result.
type job struct {
	tile   maptile.Tile
	scene  scene
	result chan []byte
}

// Render draws features, and elevation unless it is nil, on tiles, using all cores. It calls write
// from one goroutine. The bytes and their order depend only on the arguments.
func Render(ctx context.Context, features []mapfeatures.Feature, elevation ElevationSource, tiles []maptile.Tile, write WriteFunc) error {
	group, ctx := errgroup.WithContext(ctx)
	paintQueue, writeQueue := make(chan *job, queueLength), make(chan *job, queueLength)
	group.Go(func() error {
		defer close(paintQueue)
		defer close(writeQueue)
		return enqueueJobs(ctx, features, elevation, tiles, paintQueue, writeQueue)
	})
	for range runtime.GOMAXPROCS(0) {
		group.Go(func() error { return paintJobs(ctx, elevation, paintQueue) })
	}
	group.Go(func() error { return writeJobs(ctx, writeQueue, write) })
	return group.Wait()
}

func enqueueJobs(ctx context.Context, features []mapfeatures.Feature, elevation ElevationSource, tiles []maptile.Tile, queues ...chan<- *job) error {
	enqueue := func(tile maptile.Tile, tileScene scene) bool {
		next := &job{tile: tile, scene: tileScene, result: make(chan []byte, 1)}
		for _, queue := range queues {
			select {
			case queue <- next:
			case <-ctx.Done():
				return false
			}
		}
		return true
	}
	for _, coverage := range groupByZoom(tiles) {
		zoomScene, err := buildScene(features, elevation, coverage)
		if err != nil {
			return err
		}
		if !partitionScene(zoomScene, maptile.Tile{}, coverage, enqueue) {
			return ctx.Err()
		}
	}
	return nil
}

func paintJobs(ctx context.Context, elevation ElevationSource, queue <-chan *job) error {
	painter, err := newTilePainter(elevation)
	if err != nil {
		return err
	}
	for next := range queue {
		if err := ctx.Err(); err != nil {
			return err
		}
		file, err := painter.paintTile(next.tile, next.scene)
		if err != nil {
			return fmt.Errorf("render tile %d/%d/%d: %w", next.tile.Z, next.tile.X, next.tile.Y, err)
		}
		next.result <- file
	}
	return nil
}

func writeJobs(ctx context.Context, queue <-chan *job, write WriteFunc) error {
	for next := range queue {
		select {
		case file := <-next.result:
			if err := write(next.tile, file); err != nil {
				return err
			}
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	return nil
}
