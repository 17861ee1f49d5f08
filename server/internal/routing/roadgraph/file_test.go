package roadgraph_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/routing/graphbuild"
	"sassafras/internal/routing/roadgraph"
	"sassafras/internal/routing/routingtest"
)

const versionOffset = 8

func writeGraph(t *testing.T) (*roadgraph.Graph, string) {
	t.Helper()
	m := routingtest.Map{Drawing: "a-b-c", Ways: map[string]string{"ab": "name=Main Street", "bc": "oneway=yes"}}
	result, err := graphbuild.Build(t.Context(), m.BuildExtract())
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "roads.bin")
	require.NoError(t, result.Graph.WriteFile(path))
	return result.Graph, path
}

func readContent(t *testing.T) []byte {
	t.Helper()
	_, path := writeGraph(t)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func decodeContent(t *testing.T, content []byte) error {
	t.Helper()
	path := filepath.Join(t.TempDir(), "roads.bin")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	_, err := roadgraph.ReadFile(path)
	return err
}

func TestAGraphSurvivesWritingAndReading(t *testing.T) {
	expected, path := writeGraph(t)

	actual, err := roadgraph.ReadFile(path)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestAnotherFormatVersionIsRefusedWithTheRemedy(t *testing.T) {
	content := readContent(t)
	content[versionOffset]++

	err := decodeContent(t, content)

	require.ErrorIs(t, err, roadgraph.ErrFormatVersion)
	require.ErrorContains(t, err, "sassafras map import")
}

func TestAFileTruncatedAtAnyByteIsRefused(t *testing.T) {
	content := readContent(t)
	for length := range content {
		require.ErrorIs(t, decodeContent(t, content[:length]), roadgraph.ErrCorrupt, "length %d", length)
	}
}

func TestAFileWithAnyChangedByteIsRefused(t *testing.T) {
	content := readContent(t)
	for offset := range content {
		content[offset] ^= 0x80
		require.Error(t, decodeContent(t, content), "offset %d", offset)
		content[offset] ^= 0x80
	}
}
