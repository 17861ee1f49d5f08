package feed

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"hash/crc32"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"github.com/paulmach/orb/maptile"

	"sassafras/internal/content"
	"sassafras/internal/contract"
)

// zipEpochDate is 1980-01-01 as an MS-DOS date. A fixed date keeps an archive's hash stable.
const zipEpochDate = 1<<5 | 1

type tileWriter = func(maptile.Tile, []byte) error

// addTiles adds nothing to a preserve that is outside the imported map.
func (b *builder) addTiles(ctx context.Context, target *pack, boundary orb.MultiPolygon, step string) error {
	basemap := b.publisher.Basemap
	inputs := fmt.Sprintf("tiles %s %s", basemap.ID(), wkb.MustMarshal(boundary))
	parts, err := b.getOrBuildAsset(inputs, step, func() ([]contract.PackPart, error) {
		return b.buildTileArchive(func(write tileWriter) error { return basemap.RenderPreserveTiles(ctx, boundary, write) })
	})
	if err != nil || len(parts) == 0 {
		return err
	}
	template := "/tiles/preserves/" + parts[0].Hash + "/{z}/{x}/{y}.png"
	target.bundle.Preserve.TileURLTemplate = &template
	target.assets = append(target.assets, parts[0])
	return b.store.unpackTiles(parts[0])
}

// buildOverview returns nil when the map has no tiles around preserves.
func (b *builder) buildOverview(ctx context.Context, preserves []content.Preserve) (*contract.PackPart, error) {
	var boundaries orb.MultiPolygon
	for _, preserve := range preserves {
		boundaries = append(boundaries, preserve.Boundary...)
	}
	basemap, bound := b.publisher.Basemap, boundaries.Bound()
	parts, err := b.getOrBuildAsset(fmt.Sprintf("overview %s %v", basemap.ID(), bound), "Packing the region's overview map", func() ([]contract.PackPart, error) {
		return b.buildTileArchive(func(write tileWriter) error { return basemap.ReadOverviewTiles(ctx, bound, write) })
	})
	if err != nil {
		return nil, fmt.Errorf("region overview: %w", err)
	}
	if len(parts) == 0 {
		return nil, nil
	}
	return &parts[0], nil
}

// buildTileArchive stores the tiles that produce writes as one part, or none when there are no tiles.
func (b *builder) buildTileArchive(produce func(tileWriter) error) ([]contract.PackPart, error) {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	tileCount := 0
	err := produce(func(tile maptile.Tile, image []byte) error {
		if buffer.Len() > MaxPackBytes {
			return fmt.Errorf("%w in map tiles alone; split the preserve in two", ErrPackTooLarge)
		}
		// PNG is compressed already. A raw entry has its size in its local header, which a
		// streaming reader needs to find the end of a stored entry.
		entry, err := archive.CreateRaw(&zip.FileHeader{
			Name:               fmt.Sprintf("%d/%d/%d.png", tile.Z, tile.X, tile.Y),
			Method:             zip.Store,
			ModifiedDate:       zipEpochDate, //nolint:staticcheck // CreateRaw ignores Modified.
			CRC32:              crc32.ChecksumIEEE(image),
			CompressedSize64:   uint64(len(image)),
			UncompressedSize64: uint64(len(image)),
		})
		if err != nil {
			return err
		}
		tileCount++
		_, err = entry.Write(image)
		return err
	})
	if err != nil || tileCount == 0 {
		return nil, err
	}
	if err := archive.Close(); err != nil {
		return nil, fmt.Errorf("finish tile archive: %w", err)
	}
	part, err := b.store.putPart(contract.PackPartKindTiles, buffer.Bytes())
	return []contract.PackPart{part}, err
}
