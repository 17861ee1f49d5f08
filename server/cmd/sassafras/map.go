package main

import (
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/spf13/cobra"

	"sassafras/internal/basemap"
	"sassafras/internal/config"
	"sassafras/internal/datadir"
)

func newMapCommand() *cobra.Command {
	command := &cobra.Command{Use: "map", Short: "Manage the region's map"}
	command.AddCommand(newMapImportCommand())
	return command
}

func newMapImportCommand() *cobra.Command {
	var options basemap.ImportOptions
	command := &cobra.Command{
		Use:   "import FILE.osm.pbf",
		Short: "Build the road graph, map features and region tiles from an OpenStreetMap extract",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			data, err := config.Parse[config.Data]()
			if err != nil {
				return err
			}
			options.ExtractPath, options.Progress = arguments[0], command.OutOrStdout()
			startedAt := time.Now()
			report, err := basemap.Import(command.Context(), data.Directory, options)
			if err != nil {
				return fmt.Errorf("map not imported: %w", err)
			}
			printImportReport(command.OutOrStdout(), report, time.Since(startedAt))
			printOmittedInputs(command.OutOrStdout(), options)
			printNextStep(command.OutOrStdout(), report, data.Directory)
			return nil
		},
	}
	command.Flags().StringVar(&options.ElevationDirectory, "elevation-directory", "",
		"`DIRECTORY` of SRTM .hgt files, for hillshade, contours and trail elevations")
	command.Flags().StringVar(&options.WaterPolygonsPath, "water-polygons", "", "GeoJSON `FILE` of the sea, in WGS 84")
	return command
}

func printImportReport(output io.Writer, report basemap.ImportReport, duration time.Duration) {
	fmt.Fprintf(output, "Imported the map in %.1f s\n", duration.Seconds())
	fmt.Fprintf(output, "  Region:             latitude %.2f to %.2f, longitude %.2f to %.2f\n",
		report.Bound.Min.Lat(), report.Bound.Max.Lat(), report.Bound.Min.Lon(), report.Bound.Max.Lon())
	fmt.Fprintf(output, "  Map features:       %d\n", report.FeatureCount)
	fmt.Fprintf(output, "  Region tiles:       %d\n", report.TileCount)
	fmt.Fprintf(output, "  Elevation files:    %d\n", report.ElevationFileCount)
	fmt.Fprintf(output, "  Road segments:      %d\n", report.Roads.SegmentCount)
	fmt.Fprintf(output, "  Turn restrictions:  %d applied, %d skipped\n", report.Roads.AppliedRestrictionCount, report.Roads.SkippedRestrictionCount)
	if report.Roads.SegmentCount == 0 {
		fmt.Fprintln(output, "warning: the extract has no roads that a car may use, so every request for directions will fail.")
	}
	if report.RelationCount == 0 {
		fmt.Fprintln(output, "warning: the extract has no turn restrictions or multipolygons, which come last in a file; check that it was downloaded in full.")
	}
}

// printOmittedInputs is a reminder: an import takes nothing over from the previous map.
func printOmittedInputs(output io.Writer, options basemap.ImportOptions) {
	if options.ElevationDirectory == "" {
		fmt.Fprintln(output, "Without --elevation-directory, trail maps have no hillshade or contours.")
	}
	if options.WaterPolygonsPath == "" {
		fmt.Fprintln(output, "Without --water-polygons, only the shoreline of the sea is drawn.")
	}
}

func printNextStep(output io.Writer, report basemap.ImportReport, directory datadir.Directory) {
	_, err := directory.Releases().ReadCurrentID()
	switch {
	case errors.Is(err, datadir.ErrNoCurrentVersion):
		fmt.Fprintln(output, "Next, run `sassafras content publish` to build the preserves' trail maps.")
	case report.HasChangedTiles:
		fmt.Fprintln(output, "Run `sassafras content publish` again: until then, trail maps and offline packs keep their previous tiles.")
	default:
		fmt.Fprintln(output, "The tiles are unchanged: packs that were published from the previous map are up to date.")
	}
}
