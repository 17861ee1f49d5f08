package basemap

import (
	"context"
	"fmt"
	"io"

	"github.com/paulmach/orb"

	"sassafras/internal/datadir"
	"sassafras/internal/mapfeatures"
	"sassafras/internal/osmdata"
	"sassafras/internal/routing"
	"sassafras/internal/terrain"
)

// maxRegionTileCount is about ten times what Pennsylvania and New Jersey need together.
const maxRegionTileCount = 250_000

// ImportOptions are the inputs of an import. Only ExtractPath is required.
type ImportOptions struct {
	// ExtractPath is an OpenStreetMap PBF file.
	ExtractPath string
	// ElevationDirectory contains SRTM .hgt files.
	ElevationDirectory string
	// WaterPolygonsPath is a GeoJSON file of the sea.
	WaterPolygonsPath string
	// Progress receives a line for each step.
	Progress io.Writer
}

// ImportReport describes a completed import.
type ImportReport struct {
	Bound              orb.Bound
	FeatureCount       int
	RelationCount      int
	TileCount          int
	ElevationFileCount int
	Roads              routing.Statistics
	// HasChangedTiles is false if the previous map had the same ID, so that no pack is affected.
	HasChangedTiles bool
}

// sources are the checked inputs of an import.
type sources struct {
	extract *osmdata.Extract
	// elevation is nil without an elevation directory.
	elevation *terrain.Source
	sea       []mapfeatures.Feature
}

// Import builds a map and makes it the current one of directory. If it fails or is interrupted,
// the previous map stays current.
func Import(ctx context.Context, directory datadir.Directory, options ImportOptions) (ImportReport, error) {
	return importMap(ctx, directory, options, func() (*osmdata.Extract, error) { return osmdata.Read(ctx, options.ExtractPath) })
}

// ImportExtract is Import for an extract that is already in memory. It ignores options.ExtractPath.
func ImportExtract(ctx context.Context, directory datadir.Directory, extract *osmdata.Extract, options ImportOptions) (ImportReport, error) {
	return importMap(ctx, directory, options, func() (*osmdata.Extract, error) { return extract, nil })
}

func importMap(ctx context.Context, directory datadir.Directory, options ImportOptions, readExtract func() (*osmdata.Extract, error)) (ImportReport, error) {
	if options.Progress == nil {
		options.Progress = io.Discard
	}
	pending, err := beginVersion(directory.Maps())
	if err != nil {
		return ImportReport{}, err
	}
	defer pending.release()

	inputs, err := readSources(options, readExtract)
	if err != nil {
		return ImportReport{}, err
	}
	newManifest, report, err := buildMap(ctx, inputs, pending.path, options.Progress)
	if err != nil {
		return ImportReport{}, err
	}
	// An absent or unreadable previous map counts as a change.
	previousMap, err := Open(directory)
	report.HasChangedTiles = err != nil || previousMap.ID() != newManifest.getID()
	return report, pending.commit()
}

// readSources checks the small inputs first, so that a mistake in them is reported at once.
func readSources(options ImportOptions, readExtract func() (*osmdata.Extract, error)) (inputs sources, err error) {
	if options.ElevationDirectory != "" {
		if inputs.elevation, err = terrain.OpenSource(options.ElevationDirectory); err != nil {
			return sources{}, err
		}
	}
	if options.WaterPolygonsPath != "" {
		if inputs.sea, err = mapfeatures.ReadWaterPolygons(options.WaterPolygonsPath); err != nil {
			return sources{}, err
		}
	}
	fmt.Fprintln(options.Progress, "Reading the extract")
	if inputs.extract, err = readExtract(); err != nil {
		return sources{}, err
	}
	return inputs, checkRegionSize(inputs.extract.Bound)
}

func checkRegionSize(bound orb.Bound) error {
	tileCount := 0
	for zoom := minRegionZoom; zoom <= maxRegionZoom; zoom++ {
		tileCount += getRegionRange(bound, zoom).GetCount()
	}
	if tileCount > maxRegionTileCount {
		return fmt.Errorf("the extract spans latitude %.2f to %.2f and longitude %.2f to %.2f, which needs %d tiles; "+
			"the limit is %d, so cut it to the region with `osmium extract --set-bounds --bbox`",
			bound.Min.Lat(), bound.Max.Lat(), bound.Min.Lon(), bound.Max.Lon(), tileCount, maxRegionTileCount)
	}
	return nil
}
