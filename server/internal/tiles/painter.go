package tiles

import (
	"image/color"
	"slices"

	"github.com/paulmach/orb/maptile"
)

// tilePainter turns a tile's scene into a PNG file. It reuses its buffers, so each goroutine has one.
type tilePainter struct {
	elevation ElevationSource
	canvas    *canvas
	encoder   *pngEncoder
	// solidTilesByColor caches open sea and empty land, which are most tiles of some regions.
	solidTilesByColor map[color.RGBA][]byte
}

func newTilePainter(elevation ElevationSource) (*tilePainter, error) {
	encoder, err := newPNGEncoder()
	if err != nil {
		return nil, err
	}
	return &tilePainter{elevation, newCanvas(), encoder, map[color.RGBA][]byte{}}, nil
}

func (p *tilePainter) paintTile(tile maptile.Tile, s scene) ([]byte, error) {
	bound := getPixelBound(tile, tile.Z)
	background, shapes, hasTerrain := landColor, s.shapes, p.elevation != nil
	for index, shape := range slices.Backward(s.shapes) {
		// An area that covers the tile hides everything before it.
		if shape.coversTile(bound) {
			background, shapes, hasTerrain = shape.paint.color, s.shapes[index+1:], hasTerrain && shape.paint.isBelowTerrain
			break
		}
	}
	isSolid := len(shapes) == 0 && len(s.labels) == 0 && !hasTerrain
	if file := p.solidTilesByColor[background]; isSolid && file != nil {
		return file, nil
	}

	p.canvas.reset(bound.Min, background)
	for ; len(shapes) > 0 && shapes[0].paint.isBelowTerrain; shapes = shapes[1:] {
		p.canvas.drawShape(shapes[0])
	}
	if hasTerrain {
		if err := drawTerrain(p.canvas.getTileImage(), p.elevation, tile); err != nil {
			return nil, err
		}
	}
	for _, shape := range shapes {
		p.canvas.drawShape(shape)
	}
	for _, label := range s.labels {
		p.canvas.drawLabel(label)
	}

	file, err := p.encoder.encode(p.canvas.getTileImage())
	if isSolid {
		p.solidTilesByColor[background] = file
	}
	return file, err
}
