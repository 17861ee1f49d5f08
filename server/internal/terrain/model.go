package terrain

import (
	"math"
	"sync"

	"github.com/paulmach/orb"
)

// Model is the elevation of a region. It reads each file on first use, and is safe for concurrent use.
type Model struct {
	// intervalCount is the sample intervals per degree of the finest file. All files are sampled
	// on this one lattice, so that the surface is continuous from one file to the next.
	intervalCount int
	loadersByCell map[cell]func() (heightGrid, error)
}

// Open returns the model of a directory that Source.Import has written.
func Open(directory string) (*Model, error) {
	source, err := OpenSource(directory)
	if err != nil {
		return nil, err
	}
	model := &Model{loadersByCell: map[cell]func() (heightGrid, error){}}
	for fileCell, path := range source.pathsByCell {
		intervalCount, err := getIntervalCount(path)
		if err != nil {
			return nil, err
		}
		model.intervalCount = max(model.intervalCount, intervalCount)
		model.loadersByCell[fileCell] = sync.OnceValues(func() (heightGrid, error) { return readHeightGrid(path) })
	}
	return model, nil
}

// GetElevation returns the elevation at position in meters, or NaN where there is no data.
func (m *Model) GetElevation(position orb.Point) (float64, error) {
	elevations, err := m.SampleGrid([]float64{position.Lon()}, []float64{position.Lat()})
	if err != nil {
		return 0, err
	}
	return elevations[0], nil
}

// SampleGrid returns the elevation in meters at each of lngs, for each of lats in turn. The result
// is NaN where there is no data, and within two samples of there. lngs must ascend, lats descend.
//
// The surface is a bicubic B-spline. Unlike a spline through the samples, it has a smooth slope,
// so that hillshade shows neither the lattice nor the whole-meter steps of the data.
func (m *Model) SampleGrid(lngs, lats []float64) ([]float64, error) {
	columns := getSplineWeights(lngs, float64(m.intervalCount))
	rows := getSplineWeights(lats, -float64(m.intervalCount))
	firstColumn, firstRow := columns[0].firstIndex, rows[0].firstIndex
	columnCount := columns[len(columns)-1].firstIndex + splineSize - firstColumn
	rowCount := rows[len(rows)-1].firstIndex + splineSize - firstRow

	latticeRow := make([]float64, columnCount)
	interpolatedRows := make([]float64, rowCount*len(lngs))
	for row := range rowCount {
		if err := m.readLatticeRow(latticeRow, firstColumn, firstRow+row); err != nil {
			return nil, err
		}
		for x, column := range columns {
			interpolatedRows[row*len(lngs)+x] = column.apply(latticeRow[column.firstIndex-firstColumn:], 1)
		}
	}

	elevations := make([]float64, 0, len(lngs)*len(lats))
	for _, row := range rows {
		for x := range lngs {
			elevations = append(elevations, row.apply(interpolatedRows[(row.firstIndex-firstRow)*len(lngs)+x:], len(lngs)))
		}
	}
	return elevations, nil
}

// readLatticeRow fills samples from firstColumn eastward. Columns count east from longitude 0,
// and rows south from the equator.
func (m *Model) readLatticeRow(samples []float64, firstColumn, row int) error {
	degreesSouth, rowInCell := m.splitLatticeIndex(row)
	for len(samples) > 0 {
		degreesEast, columnInCell := m.splitLatticeIndex(firstColumn)
		count := min(len(samples), m.intervalCount-columnInCell)
		if err := m.readCellRow(samples[:count], cell{lng: degreesEast, lat: -degreesSouth - 1}, columnInCell, rowInCell); err != nil {
			return err
		}
		samples, firstColumn = samples[count:], firstColumn+count
	}
	return nil
}

func (m *Model) readCellRow(samples []float64, fileCell cell, firstColumn, row int) error {
	loadGrid, hasFile := m.loadersByCell[fileCell]
	if !hasFile {
		for index := range samples {
			samples[index] = math.NaN()
		}
		return nil
	}
	grid, err := loadGrid()
	if err != nil {
		return err
	}
	scale := float64(grid.size-1) / float64(m.intervalCount)
	for index := range samples {
		samples[index] = grid.interpolate(float64(firstColumn+index)*scale, float64(row)*scale)
	}
	return nil
}

func (m *Model) splitLatticeIndex(index int) (degrees, indexInCell int) {
	degrees = int(math.Floor(float64(index) / float64(m.intervalCount)))
	return degrees, index - degrees*m.intervalCount
}
