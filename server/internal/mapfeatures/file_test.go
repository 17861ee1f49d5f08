package mapfeatures_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sassafras/internal/mapfeatures"
)

var storedFeatures = []mapfeatures.Feature{
	{Class: mapfeatures.ClassWood, Name: "Forêt", Parts: orb.MultiLineString{projectNodes(outerRing...), projectNodes(innerRing...)}},
	{Class: mapfeatures.ClassMotorway, RouteNumber: "I 95", Parts: orb.MultiLineString{{{0, 0}, {mapfeatures.WorldSize, mapfeatures.WorldSize}}}},
	{Class: mapfeatures.ClassCity, Name: "Reading", Population: 95112, Parts: orb.MultiLineString{projectNodes(55)}},
}

func includeAll(mapfeatures.Class, orb.Bound) bool { return true }

func writeStoredFeatures(t *testing.T) (path string, content []byte) {
	t.Helper()
	path = filepath.Join(t.TempDir(), "features.bin")
	_, err := mapfeatures.WriteFile(t.Context(), path, slices.Values(storedFeatures))
	require.NoError(t, err)
	content, err = os.ReadFile(path)
	require.NoError(t, err)
	return path, content
}

func TestFeaturesAreReadBackUnchanged(t *testing.T) {
	path, _ := writeStoredFeatures(t)

	features, err := mapfeatures.ReadFile(path, includeAll)

	require.NoError(t, err)
	require.Equal(t, storedFeatures, features)
}

func TestTheFilterSelectsByBound(t *testing.T) {
	path, _ := writeStoredFeatures(t)

	features, err := mapfeatures.ReadFile(path, func(_ mapfeatures.Class, bound orb.Bound) bool { return bound == projectNodes(55).Bound() })

	require.NoError(t, err)
	require.Equal(t, storedFeatures[2:], features)
}

func TestAFileTruncatedAtAnyLengthIsRefused(t *testing.T) {
	path, content := writeStoredFeatures(t)
	for length := range content {
		require.NoError(t, os.WriteFile(path, content[:length], 0o644))

		_, err := mapfeatures.ReadFile(path, includeAll)

		require.ErrorIs(t, err, mapfeatures.ErrUnreadableFile, "length %d", length)
	}
}

func TestAFileOfAnotherFormatVersionIsRefused(t *testing.T) {
	path, content := writeStoredFeatures(t)
	content[len("sassafras-features")]++
	require.NoError(t, os.WriteFile(path, content, 0o644))

	_, err := mapfeatures.ReadFile(path, includeAll)

	require.ErrorIs(t, err, mapfeatures.ErrUnreadableFile)
}

func TestUnprojectInvertsProject(t *testing.T) {
	position := mapfeatures.Unproject(mapfeatures.Project(orb.Point{-75.5691, 39.8172}))

	require.InDeltaSlice(t, []float64{-75.5691, 39.8172}, position[:], 1e-6)
}
