import { getPairs, type Point, REGION_HEIGHT, REGION_WIDTH } from "./geometry";

/** A grid of values over the region. Every value starts at 0, which is also the value outside it. */
export class Raster {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly values: Float32Array;

  constructor(private readonly cellSize: number) {
    this.columnCount = Math.ceil(REGION_WIDTH / cellSize) + 1;
    this.rowCount = Math.ceil(REGION_HEIGHT / cellSize) + 1;
    this.values = new Float32Array(this.columnCount * this.rowCount);
  }

  /** Returns the bilinear interpolation at a point. */
  getValue([x, y]: Point): number {
    const column = Math.floor(x / this.cellSize);
    const row = Math.floor(y / this.cellSize);
    if (column < 0 || row < 0 || column >= this.columnCount - 1 || row >= this.rowCount - 1)
      return 0;
    const east = x / this.cellSize - column;
    const north = y / this.cellSize - row;
    const index = row * this.columnCount + column;
    return (
      this.interpolateRow(index, east) * (1 - north) +
      this.interpolateRow(index + this.columnCount, east) * north
    );
  }

  /** Raises the cells within radius to at least a cone that is peak high at center. */
  addCone([x, y]: Point, radius: number, peak = 1): void {
    const [firstColumn, lastColumn] = this.getCellRange(x - radius, x + radius, this.columnCount);
    const [firstRow, lastRow] = this.getCellRange(y - radius, y + radius, this.rowCount);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const distance = Math.sqrt(
          (column * this.cellSize - x) ** 2 + (row * this.cellSize - y) ** 2,
        );
        const value = peak * (1 - distance / radius);
        const index = row * this.columnCount + column;
        if (value > (this.values[index] ?? 0)) this.values[index] = value;
      }
    }
  }

  /** Sets the cells inside closed rings to 1, by the even-odd rule. */
  fillRings(rings: Point[][]): void {
    const crossingsByRow = new Map<number, number[]>();
    for (const [[x1, y1], [x2, y2]] of rings.flatMap(getPairs)) {
      const top = Math.max(y1, y2);
      const [firstRow, lastRow] = this.getCellRange(Math.min(y1, y2), top, this.rowCount);
      for (let row = firstRow; row <= lastRow && row * this.cellSize < top; row++) {
        const crossings = crossingsByRow.get(row) ?? [];
        crossings.push(x1 + ((row * this.cellSize - y1) / (y2 - y1)) * (x2 - x1));
        crossingsByRow.set(row, crossings);
      }
    }
    for (const [row, crossings] of crossingsByRow) {
      const spans = getPairs(crossings.sort((a, b) => a - b)).filter((_, index) => index % 2 === 0);
      for (const [west, east] of spans) {
        const [first, last] = this.getCellRange(west, east, this.columnCount);
        const offset = row * this.columnCount;
        if (first <= last) this.values.fill(1, offset + first, offset + last + 1);
      }
    }
  }

  private interpolateRow(index: number, fraction: number): number {
    return (this.values[index] ?? 0) * (1 - fraction) + (this.values[index + 1] ?? 0) * fraction;
  }

  private getCellRange(min: number, max: number, cellCount: number): [number, number] {
    return [
      Math.max(Math.ceil(min / this.cellSize), 0),
      Math.min(Math.floor(max / this.cellSize), cellCount - 1),
    ];
  }
}
