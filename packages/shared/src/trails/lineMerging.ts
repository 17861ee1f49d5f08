import type { Position } from "../api";
import { getCoordinatesFrom, getOppositeNode, groupSegmentsByNode, type Segment } from "./network";

/** A run of segments that carry the same trails, in one direction. */
export interface Chain {
  trailIds: string[];
  coordinates: Position[];
}

/** Follows unvisited segments from startNode until none is left. The result omits startNode. */
function followSegments(
  startNode: number,
  segmentsByNode: Map<number, Segment[]>,
  unvisited: Set<Segment>,
): Position[] {
  const coordinates: Position[] = [];
  for (let node = startNode; ;) {
    const segment = segmentsByNode.get(node)?.find((candidate) => unvisited.has(candidate));
    if (!segment) return coordinates;
    unvisited.delete(segment);
    coordinates.push(...getCoordinatesFrom(segment, node).slice(1));
    node = getOppositeNode(segment, node);
  }
}

function mergeGroup(segments: Segment[]): Chain[] {
  const segmentsByNode = groupSegmentsByNode(segments);
  const unvisited = new Set(segments);
  return segments.flatMap((segment) => {
    if (!unvisited.delete(segment)) return [];
    const tail = followSegments(segment.toNode, segmentsByNode, unvisited);
    const head = followSegments(segment.fromNode, segmentsByNode, unvisited).reverse();
    return { trailIds: segment.trailIds, coordinates: [...head, ...segment.coordinates, ...tail] };
  });
}

/** Joins adjacent segments that carry the same trails, whichever way each was drawn. */
export function mergeIntoChains(segments: readonly Segment[]): Chain[] {
  const groups = new Map<string, Segment[]>();
  for (const segment of segments) {
    const key = JSON.stringify(segment.trailIds);
    const group = groups.get(key) ?? [];
    group.push(segment);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap(mergeGroup);
}

/**
 * One polyline for each connected component of segments, made by a depth-first traversal that
 * retraces its branches. Retracing is invisible in a solid, opaque line, and replaces hundreds of
 * native overlays with a few.
 */
export function traceComponents(segments: readonly Segment[]): Position[][] {
  const segmentsByNode = groupSegmentsByNode(segments);
  const unvisited = new Set(segments);

  return segments.flatMap((first) => {
    if (!unvisited.has(first)) return [];
    const coordinates = first.coordinates.slice(0, 1);
    const stack: Segment[] = [];
    let node = first.fromNode;
    let lengthBeforeRetracing = 0;
    for (;;) {
      const next = segmentsByNode.get(node)?.find((candidate) => unvisited.has(candidate));
      const segment = next ?? stack.pop();
      if (!segment) return [coordinates.slice(0, lengthBeforeRetracing)];
      coordinates.push(...getCoordinatesFrom(segment, node).slice(1));
      node = getOppositeNode(segment, node);
      if (next) {
        unvisited.delete(next);
        stack.push(next);
        lengthBeforeRetracing = coordinates.length;
      }
    }
  });
}
