import { decode } from "@googlemaps/polyline-codec";
import CheapRuler from "cheap-ruler";

import type { Position, PreserveBundle } from "../api";
import { LineIndex } from "./lineIndex";

const POLYLINE_PRECISION = 6;

export interface Segment {
  fromNode: number;
  toNode: number;
  /** Empty for an unblazed path. */
  trailIds: string[];
  coordinates: Position[];
  lengthMeters: number;
}

export interface TrailNetwork {
  /** Measures in meters at the preserve's latitude. */
  ruler: CheapRuler;
  segments: Segment[];
  segmentsByNode: Map<number, Segment[]>;
  index: LineIndex<Segment>;
}

export function groupSegmentsByNode(segments: readonly Segment[]): Map<number, Segment[]> {
  const segmentsByNode = new Map<number, Segment[]>();
  for (const segment of segments) {
    for (const node of [segment.fromNode, segment.toNode]) {
      segmentsByNode.set(node, [...(segmentsByNode.get(node) ?? []), segment]);
    }
  }
  return segmentsByNode;
}

export function buildTrailNetwork(bundle: PreserveBundle): TrailNetwork {
  const ruler = new CheapRuler(bundle.preserve.lat, "meters");
  const segments = bundle.network
    .map(({ fromNode, toNode, trailIds, geometry }): Segment => {
      const coordinates = decode(geometry, POLYLINE_PRECISION).map(([lat, lng]): Position => [
        lng,
        lat,
      ]);
      const lengthMeters = ruler.lineDistance(coordinates);
      return { fromNode, toNode, trailIds, coordinates, lengthMeters };
    })
    .filter((segment) => segment.coordinates.length >= 2);
  return {
    ruler,
    segments,
    segmentsByNode: groupSegmentsByNode(segments),
    index: new LineIndex(segments, ruler),
  };
}

export function getOppositeNode(segment: Segment, node: number): number {
  return segment.fromNode === node ? segment.toNode : segment.fromNode;
}

/** The segment's coordinates, ordered to start at node. */
export function getCoordinatesFrom(segment: Segment, node: number): Position[] {
  return segment.fromNode === node ? segment.coordinates : [...segment.coordinates].reverse();
}

/** A shared segment stays open while any of its trails is open. */
export function isSegmentClosed(segment: Segment, closedTrailIds: readonly string[]): boolean {
  return segment.trailIds.length > 0 && segment.trailIds.every((id) => closedTrailIds.includes(id));
}

/** The ids of the trails within radiusMeters of position, nearest first. */
export function findTrailIdsNear(
  network: TrailNetwork,
  position: Position,
  radiusMeters: number,
): string[] {
  const matches = network.index.findWithin(position, radiusMeters);
  return [...new Set(matches.flatMap((match) => match.line.trailIds))];
}
