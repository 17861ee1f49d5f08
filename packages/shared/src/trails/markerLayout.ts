import type CheapRuler from "cheap-ruler";

import type { PointOfInterest, Position } from "../api";
import type { Chain } from "./lineMerging";
import { toPosition } from "./position";

const BLAZE_SPACING_POINTS = 170;
const MARKER_SIZE_POINTS = 30;
/** Blazes of the same trails keep this distance, also across chains and switchbacks. */
const REPEAT_CLEARANCE_POINTS = 100;

export type PlacedMarker = { id: string; position: Position } & (
  { kind: "blaze"; trailIds: string[] } | { kind: "poi"; poi: PointOfInterest }
);

type BlazeMarker = Extract<PlacedMarker, { kind: "blaze" }>;

/** A row of blazes needs a longer chain, or it would hide the lanes that it labels. */
function getMinChainPoints(trailIds: readonly string[]): number {
  return MARKER_SIZE_POINTS * (trailIds.length === 1 ? 1 : 2 * trailIds.length);
}

function createBlazeMarkers(
  ruler: CheapRuler,
  chains: readonly Chain[],
  metersPerPoint: number,
  spacingPoints: number,
): BlazeMarker[] {
  return chains
    .map((chain, chainIndex) => ({
      ...chain,
      chainIndex,
      lengthMeters: ruler.lineDistance(chain.coordinates),
    }))
    .filter(
      ({ trailIds, lengthMeters }) => lengthMeters / metersPerPoint >= getMinChainPoints(trailIds),
    )
    .sort((a, b) => a.trailIds.length - b.trailIds.length || b.lengthMeters - a.lengthMeters)
    .flatMap(({ trailIds, coordinates, chainIndex, lengthMeters }) => {
      const count = Math.ceil(lengthMeters / (spacingPoints * metersPerPoint));
      return Array.from({ length: count }, (_, index): BlazeMarker => {
        const offsetMeters = ((index + 0.5) / count) * lengthMeters;
        return {
          kind: "blaze",
          id: `blaze-${chainIndex}-${Math.round(offsetMeters)}`,
          position: ruler.along(coordinates, offsetMeters),
          trailIds,
        };
      });
    });
}

function getWidthPoints(marker: PlacedMarker): number {
  return MARKER_SIZE_POINTS * (marker.kind === "blaze" ? marker.trailIds.length : 1);
}

function hasSameTrails(a: PlacedMarker, b: PlacedMarker): boolean {
  return a.kind === "blaze" && b.kind === "blaze" && a.trailIds.join() === b.trailIds.join();
}

/**
 * The blazes and points of interest that fit without overlap at one scale. In order of priority:
 * pinnedPoiId, one blaze for each trail, parking, other points of interest, repeated blazes.
 */
export function layOutMarkers(
  ruler: CheapRuler,
  chains: readonly Chain[],
  pois: readonly PointOfInterest[],
  pinnedPoiId: string | undefined,
  metersPerPoint: number,
): PlacedMarker[] {
  const placed: PlacedMarker[] = [];
  const collidesWith = (a: PlacedMarker, b: PlacedMarker): boolean => {
    const dx = (Math.abs(a.position[0] - b.position[0]) * ruler.kx) / metersPerPoint;
    const dy = (Math.abs(a.position[1] - b.position[1]) * ruler.ky) / metersPerPoint;
    if (dx < (getWidthPoints(a) + getWidthPoints(b)) / 2 && dy < MARKER_SIZE_POINTS) return true;
    return Math.hypot(dx, dy) < REPEAT_CLEARANCE_POINTS && hasSameTrails(a, b);
  };
  const placeIfClear = (marker: PlacedMarker): boolean => {
    const isClear = !placed.some((other) => collidesWith(marker, other));
    if (isClear) placed.push(marker);
    return isClear;
  };
  const createPoiMarkers = (isIncluded: (poi: PointOfInterest) => boolean): PlacedMarker[] =>
    pois
      .filter(isIncluded)
      .map((poi) => ({ kind: "poi", id: `poi-${poi.id}`, position: toPosition(poi), poi }));

  const blazes = createBlazeMarkers(ruler, chains, metersPerPoint, BLAZE_SPACING_POINTS);
  const fallbackBlazes = createBlazeMarkers(ruler, chains, metersPerPoint, MARKER_SIZE_POINTS);
  placed.push(...createPoiMarkers((poi) => poi.id === pinnedPoiId));
  const labeledIds = new Set<string>();
  for (const blaze of [...blazes, ...fallbackBlazes]) {
    if (blaze.trailIds.every((id) => labeledIds.has(id))) continue;
    if (placeIfClear(blaze)) blaze.trailIds.forEach((id) => labeledIds.add(id));
  }
  // A marker that is already placed collides with itself, so it is not placed twice.
  createPoiMarkers((poi) => poi.kind === "parking").forEach(placeIfClear);
  createPoiMarkers((poi) => poi.kind !== "parking").forEach(placeIfClear);
  blazes.forEach(placeIfClear);
  return placed;
}
