import type CheapRuler from "cheap-ruler";
import Flatbush from "flatbush";

import type { Position } from "../api";

export interface Line {
  coordinates: Position[];
}

/** The point of a line that is nearest to a queried position. */
export interface LineMatch<T> {
  line: T;
  point: Position;
  /** point lies between the vertices at edgeIndex and edgeIndex + 1. */
  edgeIndex: number;
  distanceMeters: number;
}

interface Edge<T> {
  line: T;
  edgeIndex: number;
  endpoints: Position[];
}

/** A static spatial index over the edges of polylines. */
export class LineIndex<T extends Line> {
  private readonly edges: Edge<T>[];
  private readonly tree: Flatbush | undefined;

  constructor(
    lines: readonly T[],
    private readonly ruler: CheapRuler,
  ) {
    this.edges = lines.flatMap((line) =>
      line.coordinates.slice(1).map((_, edgeIndex) => ({
        line,
        edgeIndex,
        endpoints: line.coordinates.slice(edgeIndex, edgeIndex + 2),
      })),
    );
    // Flatbush rejects a size of 0.
    if (this.edges.length === 0) return;

    this.tree = new Flatbush(this.edges.length);
    for (const { endpoints } of this.edges) {
      const xs = endpoints.map(([lng]) => lng * ruler.kx);
      const ys = endpoints.map(([, lat]) => lat * ruler.ky);
      this.tree.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
    }
    this.tree.finish();
  }

  /** One match for each line within radiusMeters of position, nearest first. */
  findWithin(position: Position, radiusMeters: number): LineMatch<T>[] {
    const [x, y] = this.projectToMeters(position);
    const edgeIds =
      this.tree?.search(x - radiusMeters, y - radiusMeters, x + radiusMeters, y + radiusMeters) ??
      [];
    const matchesByLine = new Map<T, LineMatch<T>>();
    for (const edgeId of edgeIds) {
      const match = this.matchEdge(edgeId, position);
      if (!match || match.distanceMeters > radiusMeters) continue;
      const previous = matchesByLine.get(match.line);
      if (!previous || match.distanceMeters < previous.distanceMeters) {
        matchesByLine.set(match.line, match);
      }
    }
    return [...matchesByLine.values()].sort((a, b) => a.distanceMeters - b.distanceMeters);
  }

  /** The nearest line within maxMeters of position that isAccepted allows. */
  findNearest(
    position: Position,
    maxMeters: number,
    isAccepted: (line: T) => boolean = () => true,
  ): LineMatch<T> | undefined {
    const [x, y] = this.projectToMeters(position);
    const [edgeId] =
      this.tree?.neighbors(x, y, 1, maxMeters, (id) => {
        const edge = this.edges[id];
        return edge !== undefined && isAccepted(edge.line);
      }) ?? [];
    const candidate = edgeId === undefined ? undefined : this.matchEdge(edgeId, position);
    if (!candidate) return undefined;

    // The tree orders edges by bounding box, so candidate gives only an upper bound.
    const radiusMeters = Math.min(maxMeters, candidate.distanceMeters + 1);
    return this.findWithin(position, radiusMeters).find((match) => isAccepted(match.line));
  }

  private projectToMeters([lng, lat]: Position): [number, number] {
    return [lng * this.ruler.kx, lat * this.ruler.ky];
  }

  private matchEdge(edgeId: number, position: Position): LineMatch<T> | undefined {
    const edge = this.edges[edgeId];
    if (!edge) return undefined;
    const { point } = this.ruler.pointOnLine(edge.endpoints, position);
    const distanceMeters = this.ruler.distance(position, point);
    return { line: edge.line, point, edgeIndex: edge.edgeIndex, distanceMeters };
  }
}
