package tiles

import (
	"image/color"
	"slices"

	"github.com/paulmach/orb/maptile"

	"sassafras/internal/mapfeatures"
)

// StyleVersion must increase with every change to the rendered pixels. It is part of the cache key
// of preserve tiles.
const StyleVersion = 3

// maxStyledZoom is the zoom above which the style no longer changes.
const maxStyledZoom = 17

// layer draws the features of some classes in one way: as strokes if it has widths, else as fills.
type layer struct {
	// colorsByClass lists the classes that the layer draws.
	colorsByClass map[mapfeatures.Class]color.RGBA
	minZoom       maptile.Zoom
	// widths are in pixels, one for each zoom from minZoom; the last also serves higher zooms.
	// The layer is omitted where its width is 0.
	widths []float64
	// dashes are the lengths in pixels of a dash and a gap.
	dashes []float64
	// isBelowTerrain is true for the first layers, which hillshade and contours are drawn over.
	isBelowTerrain bool
}

// road is a line with a casing. Its widths are those of the fill, as in layer.
type road struct {
	class                  mapfeatures.Class
	fillColor, casingColor color.RGBA
	minZoom                maptile.Zoom
	widths                 []float64
}

// casingWidth is how much wider than its fill a road's casing is, in pixels.
const casingWidth = 2.8

// layers are in drawing order. Within a layer, small areas are drawn over large ones.
var layers = slices.Concat(
	[]layer{
		{isBelowTerrain: true, colorsByClass: map[mapfeatures.Class]color.RGBA{
			mapfeatures.ClassResidential: residentialColor,
			mapfeatures.ClassPark:        parkColor,
		}},
		{isBelowTerrain: true, colorsByClass: map[mapfeatures.Class]color.RGBA{
			mapfeatures.ClassMeadow:  meadowColor,
			mapfeatures.ClassWood:    woodColor,
			mapfeatures.ClassWetland: wetlandColor,
			mapfeatures.ClassSand:    sandColor,
		}},
		newFillLayer(mapfeatures.ClassParking, parkingColor, 14),
		newLineLayer(mapfeatures.ClassDitch, waterColor, 14, 1.2, 1.5, 2, 2.4),
		newLineLayer(mapfeatures.ClassStream, waterColor, 11, 0.9, 1.3, 1.7, 0),
		newLineLayer(mapfeatures.ClassStream, streamColor, 14, 2, 2.6, 3.4, 4.5),
		newLineLayer(mapfeatures.ClassRiver, waterColor, 6, 1, 1.5, 2, 2.3, 2.6, 2.9, 3.6, 5, 7, 10, 14, 20),
		newLineLayer(mapfeatures.ClassCoastline, waterColor, 5, 1.2, 1.2, 1.5, 2, 2, 2.5, 3),
		newFillLayer(mapfeatures.ClassWater, waterColor, 0),
		// The outline closes the antialiased seams between the polygons of a sea that is split on a grid.
		newLineLayer(mapfeatures.ClassSea, waterColor, 0, 1.5),
		newFillLayer(mapfeatures.ClassSea, waterColor, 0),
		newLineLayer(mapfeatures.ClassRunway, buildingColor, 11, 2, 4, 7, 13, 24, 44, 60),
		newFillLayer(mapfeatures.ClassBuilding, buildingColor, 14),
		newLineLayer(mapfeatures.ClassStateBorder, borderColor, 5, 1.2, 1.4, 1.6, 1.8, 2).withDashes(10, 6),
		newLineLayer(mapfeatures.ClassPath, pathColor, 14, 1.4, 1.8, 2.1, 2.4).withDashes(7, 5),
		newLineLayer(mapfeatures.ClassTrack, pathColor, 14, 1.6, 2.1, 2.6, 3.2).withDashes(13, 5),

		// Roads too narrow for a casing are single lines.
		newLineLayer(mapfeatures.ClassServiceRoad, white, 14, 2, 0),
		newLineLayer(mapfeatures.ClassStreet, distantRoadColor, 13, 1.5, 0),
		newLineLayer(mapfeatures.ClassTertiaryRoad, distantRoadColor, 10, 0.9, 1.4, 1.9, 0),
		newLineLayer(mapfeatures.ClassSecondaryRoad, distantRoadColor, 9, 1, 1.4, 1.8, 0),
		newLineLayer(mapfeatures.ClassPrimaryRoad, distantRoadColor, 7, 1, 1.4, 1.9, 0),
		newLineLayer(mapfeatures.ClassRailway, railwayColor, 12, 1, 1.3, 1.7, 2, 2.4),
		newLineLayer(mapfeatures.ClassRailway, railwayColor, 15, 7, 8, 9).withDashes(1.6, 22),
		newLineLayer(mapfeatures.ClassTrunkRoad, highwayCasingColor, 7, 1, 1.4, 0),
		newLineLayer(mapfeatures.ClassMotorway, highwayCasingColor, 5, 0.9, 1.4, 2, 0),
	},
	newRoadLayers([]road{
		{mapfeatures.ClassServiceRoad, white, roadCasingColor, 15, []float64{3, 5, 8}},
		{mapfeatures.ClassStreet, white, roadCasingColor, 14, []float64{4, 6.5, 10.5, 17}},
		{mapfeatures.ClassRamp, highwayColor, highwayCasingColor, 11, []float64{1.2, 2, 3, 4.5, 7, 10.5, 16}},
		{mapfeatures.ClassTertiaryRoad, mainRoadColor, roadCasingColor, 13, []float64{4, 6.5, 9.5, 14, 21}},
		{mapfeatures.ClassSecondaryRoad, mainRoadColor, roadCasingColor, 12, []float64{3.2, 5, 7.5, 11, 16, 24}},
		{mapfeatures.ClassPrimaryRoad, mainRoadColor, roadCasingColor, 10, []float64{2, 3, 4.4, 6.2, 9, 12.5, 18, 26}},
		{mapfeatures.ClassTrunkRoad, highwayColor, highwayCasingColor, 9, []float64{1.8, 2.8, 3.8, 5, 6.6, 9, 12.5, 18, 26}},
		{mapfeatures.ClassMotorway, highwayColor, highwayCasingColor, 8, []float64{1.8, 2.8, 3.6, 4.6, 5.8, 7.4, 10, 14, 20, 28}},
	}),
)

func newFillLayer(class mapfeatures.Class, fillColor color.RGBA, minZoom maptile.Zoom) layer {
	return layer{colorsByClass: map[mapfeatures.Class]color.RGBA{class: fillColor}, minZoom: minZoom}
}

func newLineLayer(class mapfeatures.Class, lineColor color.RGBA, minZoom maptile.Zoom, widths ...float64) layer {
	return layer{colorsByClass: map[mapfeatures.Class]color.RGBA{class: lineColor}, minZoom: minZoom, widths: widths}
}

// newRoadLayers puts all casings below all fills, so that roads merge at junctions.
func newRoadLayers(roads []road) []layer {
	var casings, fills []layer
	for _, road := range roads {
		casingWidths := make([]float64, len(road.widths))
		for index, width := range road.widths {
			casingWidths[index] = width + casingWidth
		}
		casings = append(casings, newLineLayer(road.class, road.casingColor, road.minZoom, casingWidths...))
		fills = append(fills, newLineLayer(road.class, road.fillColor, road.minZoom, road.widths...))
	}
	return append(casings, fills...)
}

func (l layer) withDashes(dashLength, gapLength float64) layer {
	l.dashes = []float64{dashLength, gapLength}
	return l
}

// paint is how one layer draws one class at one zoom. It is a fill if width is 0.
type paint struct {
	layerIndex     int
	color          color.RGBA
	width          float64
	dashes         []float64
	isBelowTerrain bool
}

// getLandCoverOpacity fades land cover at overview zooms, where its patches would hide the roads.
func getLandCoverOpacity(zoom maptile.Zoom) float64 {
	switch {
	case zoom <= 7:
		return 0.3
	case zoom <= 9:
		return 0.5
	case zoom == 10:
		return 0.75
	default:
		return 1
	}
}

// getPaintsByClass returns, for each class, the paints that draw it at zoom.
func getPaintsByClass(zoom maptile.Zoom) [mapfeatures.ClassCount][]*paint {
	var paintsByClass [mapfeatures.ClassCount][]*paint
	for layerIndex, layer := range layers {
		if zoom < layer.minZoom {
			continue
		}
		width := 0.0
		if len(layer.widths) > 0 {
			width = layer.widths[min(int(zoom-layer.minZoom), len(layer.widths)-1)]
			if width == 0 {
				continue
			}
		}
		for class, classColor := range layer.colorsByClass {
			if layer.isBelowTerrain {
				classColor = blendColors(landColor, classColor, getLandCoverOpacity(zoom))
			}
			paintsByClass[class] = append(paintsByClass[class], &paint{layerIndex, classColor, width, layer.dashes, layer.isBelowTerrain})
		}
	}
	return paintsByClass
}
