package roadgraph

import (
	"iter"
	"slices"

	"sassafras/internal/osmdata"
)

// The spatial index is a grid of cells 0.005 degrees square, about 550 m from north to south.
const (
	cellSize    = 50_000
	columnCount = 360 * osmdata.UnitsPerDegree / cellSize
	rowCount    = 180 * osmdata.UnitsPerDegree / cellSize
)

type cell struct {
	column, row int
}

func getCell(point osmdata.Coordinate) cell {
	return cell{
		column: (int(point.Lng) + columnCount/2*cellSize) / cellSize,
		row:    (int(point.Lat) + rowCount/2*cellSize) / cellSize,
	}
}

// getKey returns the high half of the cell's entries. The low half of an entry is a SegmentID.
func (c cell) getKey() uint64 {
	return uint64(c.row*columnCount+c.column) << 32
}

// IndexSegment adds segment to the spatial index. Call SortIndex after the last segment.
func (g *Graph) IndexSegment(segment SegmentID) {
	firstEntry := len(g.CellEntries)
	points := g.GetPoints(segment)
	for index := 1; index < len(points); index++ {
		// A long diagonal is indexed in pieces, because its bounding box covers too many cells.
		start, end := getCell(points[index-1]), getCell(points[index])
		pieceCount := max(end.column-start.column, start.column-end.column, 1)
		for piece := 1; piece <= pieceCount; piece++ {
			end = getCell(Interpolate(points[index-1], points[index], float64(piece)/float64(pieceCount)))
			g.indexRectangle(segment, start, end)
			start = end
		}
	}
	entries := g.CellEntries[firstEntry:]
	slices.Sort(entries)
	g.CellEntries = g.CellEntries[:firstEntry+len(slices.Compact(entries))]
}

// SortIndex prepares the spatial index for queries.
func (g *Graph) SortIndex() {
	slices.Sort(g.CellEntries)
}

func (g *Graph) indexRectangle(segment SegmentID, a, b cell) {
	for row := min(a.row, b.row); row <= max(a.row, b.row); row++ {
		for column := min(a.column, b.column); column <= max(a.column, b.column); column++ {
			g.CellEntries = append(g.CellEntries, cell{column, row}.getKey()|uint64(segment))
		}
	}
}

// iterateSegmentsNear yields every indexed segment that comes within meters of plane's origin, and
// some that do not. A segment may be yielded more than once.
func (g *Graph) iterateSegmentsNear(plane Plane, meters float64) iter.Seq[SegmentID] {
	getRange := func(center int32, metersPerUnit float64, cellCount int) (first, last int) {
		offset, radius := float64(center)/cellSize+float64(cellCount/2), meters/metersPerUnit/cellSize
		return int(max(offset-radius, 0)), int(min(offset+radius, float64(cellCount-1)))
	}
	firstColumn, lastColumn := getRange(plane.origin.Lng, plane.metersPerLngUnit, columnCount)
	firstRow, lastRow := getRange(plane.origin.Lat, metersPerUnit, rowCount)

	return func(yield func(SegmentID) bool) {
		for row := firstRow; row <= lastRow; row++ {
			index, _ := slices.BinarySearch(g.CellEntries, cell{firstColumn, row}.getKey())
			endKey := cell{lastColumn + 1, row}.getKey()
			for ; index < len(g.CellEntries) && g.CellEntries[index] < endKey; index++ {
				if !yield(SegmentID(g.CellEntries[index])) {
					return
				}
			}
		}
	}
}
