package terrain_test

import (
	"encoding/binary"
	"math"
	"math/bits"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sassafras/internal/terrain"
)

const (
	threeArcSecondSize, oneArcSecondSize = 1201, 3601
	void                                 = -32768
)

var region = orb.Bound{Min: orb.Point{-75.9, 39.1}, Max: orb.Point{-74.1, 40.9}}

func encodeGrid(size int, getSample func(column, row int) int) []byte {
	content := make([]byte, 0, 2*size*size)
	for index := range size * size {
		content = binary.BigEndian.AppendUint16(content, uint16(getSample(index%size, index/size)))
	}
	return content
}

// getSlopeSample rises 1 m with each sample eastward and 2 m with each sample southward.
func getSlopeSample(column, row int) int { return column + 2*row }

func importFiles(t *testing.T, contentsByName map[string][]byte) (*terrain.Model, error) {
	t.Helper()
	inputDirectory, outputDirectory := t.TempDir(), t.TempDir()
	for name, content := range contentsByName {
		require.NoError(t, os.WriteFile(filepath.Join(inputDirectory, name), content, 0o644))
	}
	source, err := terrain.OpenSource(inputDirectory)
	if err != nil {
		return nil, err
	}
	if _, err := source.Import(t.Context(), region, outputDirectory); err != nil {
		return nil, err
	}
	return terrain.Open(outputDirectory)
}

func getElevation(t *testing.T, contentsByName map[string][]byte, position orb.Point) float64 {
	t.Helper()
	model, err := importFiles(t, contentsByName)
	require.NoError(t, err)
	meters, err := model.GetElevation(position)
	require.NoError(t, err)
	return meters
}

func TestRowsRunFromNorthToSouth(t *testing.T) {
	files := map[string][]byte{"N39W076.hgt": encodeGrid(threeArcSecondSize, getSlopeSample)}

	require.InDelta(t, 300.12+2*120, getElevation(t, files, orb.Point{-75.7499, 39.9}), 1e-6)
}

func TestElevationMayBeNegative(t *testing.T) {
	files := map[string][]byte{"N39W076.hgt": encodeGrid(threeArcSecondSize, func(int, int) int { return -4 })}

	require.InDelta(t, -4, getElevation(t, files, orb.Point{-75.5, 39.5}), 1e-6)
}

func TestDownloadedFileNamesAreAccepted(t *testing.T) {
	files := map[string][]byte{"n39w076.SRTMGL3.HGT": encodeGrid(threeArcSecondSize, getSlopeSample), "._N39W076.hgt": nil, "readme.txt": nil}

	require.InDelta(t, 1800, getElevation(t, files, orb.Point{-75.5, 39.5}), 1e-6)
}

func TestAVoidIsFilledFromItsSurroundings(t *testing.T) {
	files := map[string][]byte{"N39W076.hgt": encodeGrid(threeArcSecondSize, func(column, row int) int {
		if column > 594 && column < 606 && row > 594 && row < 606 {
			return void
		}
		return getSlopeSample(column, row)
	})}

	require.InDelta(t, 1800, getElevation(t, files, orb.Point{-75.5, 39.5}), 3)
}

func TestElevationIsNaNWhereThereIsNoFile(t *testing.T) {
	files := map[string][]byte{"N39W076.hgt": encodeGrid(threeArcSecondSize, getSlopeSample)}

	require.True(t, math.IsNaN(getElevation(t, files, orb.Point{-75.5, 40.5})))
}

func TestTheSurfaceIsContinuousBetweenFilesOfDifferentResolutions(t *testing.T) {
	model, err := importFiles(t, map[string][]byte{
		"N39W076.hgt": encodeGrid(threeArcSecondSize, func(column, _ int) int { return 3 * column }),
		"N39W075.hgt": encodeGrid(oneArcSecondSize, func(column, _ int) int { return 3600 + column }),
	})
	require.NoError(t, err)

	elevations, err := model.SampleGrid([]float64{-75.001, -75.0001, -75, -74.9999, -74.999}, []float64{39.5})

	require.NoError(t, err)
	require.InDeltaSlice(t, []float64{3596.4, 3599.64, 3600, 3600.36, 3603.6}, elevations, 1e-6)
}

func TestBadElevationFilesAreRefusedWithTheirCause(t *testing.T) {
	valid := encodeGrid(threeArcSecondSize, getSlopeSample)
	byteSwapped := encodeGrid(threeArcSecondSize, func(column, _ int) int { return int(bits.ReverseBytes16(uint16(column))) })
	for expectedCause, files := range map[string]map[string][]byte{
		"N39W076.hgt: size is 1000 bytes":   {"N39W076.hgt": valid[:1000]},
		"hills.hgt: the name must be":       {"hills.hgt": valid},
		"unzip downloaded archives":         {"N39W076.hgt.zip": valid},
		"covers the same area":              {"N39W076.hgt": valid, "N39W076.SRTMGL3.hgt": valid},
		"overlaps the extract":              {"N10E010.hgt": valid},
		"expected big-endian":               {"N39W076.hgt": byteSwapped},
		"N39W076.hgt: every sample is void": {"N39W076.hgt": encodeGrid(threeArcSecondSize, func(int, int) int { return void })},
	} {
		_, err := importFiles(t, files)

		require.ErrorContains(t, err, expectedCause)
	}
}
