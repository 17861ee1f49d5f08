import { Delaunay } from "d3-delaunay";

import { getAngle, getDistance, getElement, type Point } from "./geometry";

export type Edge = [Point, Point];

const MAX_TURN_RADIANS = Math.PI / 3;

/**
 * Returns edges between neighboring points that do not cross: those of the Delaunay triangulation
 * whose opposite angles are all below maxOppositeDegrees. 90 gives the Gabriel graph; less is sparser.
 */
export function connectNeighbors(points: Point[], maxOppositeDegrees: number): Edge[] {
  const { triangles, halfedges } = Delaunay.from(points);
  const getCorner = (halfedge: number, offset: number): Point =>
    getElement(points, triangles[halfedge - (halfedge % 3) + ((halfedge + offset) % 3)] ?? 0);
  const isOppositeAngleSmall = (halfedge: number): boolean => {
    const apex = getCorner(halfedge, 2);
    const angle = getAngle(apex, getCorner(halfedge, 0)) - getAngle(apex, getCorner(halfedge, 1));
    return Math.cos(angle) > Math.cos((maxOppositeDegrees * Math.PI) / 180);
  };

  const edges: Edge[] = [];
  halfedges.forEach((twin, halfedge) => {
    if (twin > halfedge && isOppositeAngleSmall(halfedge) && isOppositeAngleSmall(twin)) {
      edges.push([getCorner(halfedge, 0), getCorner(halfedge, 1)]);
    }
  });
  return edges;
}

/** Joins edges into lines that take the straightest continuation at each point. */
export function chainEdges(edges: Edge[]): Point[][] {
  const unvisited = new Map<Point, Set<Point>>();
  for (const [from, to] of edges) {
    unvisited.set(from, (unvisited.get(from) ?? new Set<Point>()).add(to));
    unvisited.set(to, (unvisited.get(to) ?? new Set<Point>()).add(from));
  }
  const visitEdge = (from: Point, to: Point): boolean =>
    Boolean(unvisited.get(from)?.delete(to) && unvisited.get(to)?.delete(from));

  const extendChain = (chain: Point[]): Point[] => {
    const end = getElement(chain, -1);
    const heading = getAngle(getElement(chain, -2), end);
    const getAlignment = (point: Point): number => Math.cos(getAngle(end, point) - heading);
    const [next] = [...(unvisited.get(end) ?? [])]
      .filter((point) => getAlignment(point) > Math.cos(MAX_TURN_RADIANS) && !chain.includes(point))
      .sort((a, b) => getAlignment(b) - getAlignment(a));
    return next && visitEdge(end, next) ? extendChain([...chain, next]) : chain;
  };

  return [...edges]
    .sort((a, b) => getDistance(...b) - getDistance(...a))
    .flatMap(([from, to]) =>
      visitEdge(from, to) ? [extendChain(extendChain([from, to]).reverse())] : [],
    );
}
