package mapfeatures

import (
	"errors"
	"fmt"
	"os"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/project"

	"sassafras/internal/content/geofile"
)

// ReadWaterPolygons returns a ClassSea feature for each polygon of the geometry file at path.
func ReadWaterPolygons(path string) ([]Feature, error) {
	if info, err := os.Stat(path); err == nil && info.Size() > geofile.MaxFileBytes {
		return nil, fmt.Errorf("read water polygons %s: size is %d bytes, the limit is %d; clip the file to the region",
			path, info.Size(), geofile.MaxFileBytes)
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read water polygons: %w", err)
	}
	features, err := parseWaterPolygons(content)
	if err != nil {
		return nil, fmt.Errorf("read water polygons %s: %w", path, err)
	}
	return features, nil
}

func parseWaterPolygons(content []byte) ([]Feature, error) {
	file, err := geofile.Parse(content)
	if err != nil {
		return nil, err
	}
	var features []Feature
	for _, source := range file.Features {
		for _, polygon := range source.Polygons {
			feature := Feature{Class: ClassSea}
			for _, ring := range polygon {
				feature.Parts = append(feature.Parts, project.LineString(orb.LineString(ring), Project))
			}
			features = append(features, feature)
		}
	}
	if len(features) == 0 {
		return nil, errors.New("no Polygon or MultiPolygon geometry found")
	}
	return features, nil
}
