package mapfeatures_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sassafras/internal/mapfeatures"
)

func readWaterPolygons(t *testing.T, content string) ([]mapfeatures.Feature, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "sea.geojson")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o644))
	return mapfeatures.ReadWaterPolygons(path)
}

func TestEachFormOfGeoJSONGivesTheSameSea(t *testing.T) {
	const polygon = `{"type":"Polygon","coordinates":[[[-74,39],[-73,39],[-73,40],[-74,39]]]}`
	corner := mapfeatures.Project(orb.Point{-74, 39})
	expected := []mapfeatures.Feature{{Class: mapfeatures.ClassSea, Parts: orb.MultiLineString{
		{corner, mapfeatures.Project(orb.Point{-73, 39}), mapfeatures.Project(orb.Point{-73, 40}), corner},
	}}}
	for name, content := range map[string]string{
		"bare geometry":       polygon,
		"byte order mark":     "\uFEFF" + polygon,
		"feature collection":  `{"type":"FeatureCollection","features":[{"type":"Feature","geometry":null},{"type":"Feature","geometry":` + polygon + `}]}`,
		"geometry collection": `{"type":"GeometryCollection","geometries":[null,` + polygon + `]}`,
		"open ring with Z":    `{"type":"MultiPolygon","coordinates":[[[[-74,39,0],[-73,39,0],[-73,40,0]]]]}`,
	} {
		t.Run(name, func(t *testing.T) {
			features, err := readWaterPolygons(t, content)

			require.NoError(t, err)
			require.Equal(t, expected, features)
		})
	}
}

func TestBadWaterPolygonsAreRefusedWithFileAndCause(t *testing.T) {
	for content, expectedCause := range map[string]string{
		``:                  "empty",
		`{"type":"Polygon"`: "cut short",
		`{"type":"LineString","coordinates":[[-74,39],[-73,39]]}`: "no Polygon",
		`{"type":"Polygon","coordinates":[[[-8237642,4721671]]]}`: "WGS 84",
	} {
		_, err := readWaterPolygons(t, content)

		require.ErrorContains(t, err, "sea.geojson")
		require.ErrorContains(t, err, expectedCause)
	}
}
