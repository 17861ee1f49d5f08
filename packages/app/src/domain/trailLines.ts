import type { MapLine } from "@sassafras/map";
import type { Position } from "@sassafras/shared/api";
import { getPolygons, toLatLng } from "@sassafras/shared/geo/bounds";
import type { LatLng } from "@sassafras/shared/geo/distance";
import { createLanes } from "@sassafras/shared/trails/lanes";
import { traceComponents } from "@sassafras/shared/trails/lineMerging";
import type { ReturnRoute } from "@sassafras/shared/trails/returnRoute";
import { splitIntoSections, type TrackPoint } from "@sassafras/shared/trails/track";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";

import { fadeColor, trailMapColors } from "../theme/trailMapColors";

export type Stroke = Pick<MapLine, "color" | "width" | "dashPattern">;

/** Widths are in points. */
const TRAIL_WIDTH = 4;
const SELECTED_TRAIL_WIDTH = 6;
const CASING_MARGIN = 2.5;
const EDGE_MARGIN = 4;
/** Leaves a white stripe between lanes, which separates them without color. */
const LANE_SPACING = 5;
/** At smaller scales the trails are drawn narrower, or those of a large park would merge. */
const SMALL_SCALE_METERS_PER_POINT = 12;
const SMALL_SCALE_WIDTH_RATIO = 0.65;

export const PATH_STROKE: Stroke = { color: trailMapColors.path, width: 1.25 };
export const BOUNDARY_STROKE: Stroke = {
  color: trailMapColors.boundary,
  width: 1.5,
  dashPattern: [6, 4],
};
export const CLOSED_STROKE: Stroke = {
  color: trailMapColors.closed,
  width: TRAIL_WIDTH,
  dashPattern: [6, 5],
};
/** Narrow and dotted, so that the color of the trail under it stays visible. */
export const TRACK_STROKE: Stroke = {
  color: trailMapColors.track,
  width: 2.5,
  dashPattern: [3, 4],
};
const ROUTE_CASING_STROKE: Stroke = { color: trailMapColors.casing, width: 10 };
const ROUTE_STROKE: Stroke = { color: trailMapColors.route, width: 6 };
const STRAIGHT_LINE_STROKE: Stroke = { color: trailMapColors.route, width: 3, dashPattern: [4, 6] };

export interface TrailEmphasis {
  closedTrailIds: readonly string[];
  selectedTrailId: string | undefined;
  /** Fades the trails that are not selected. */
  isFaded: boolean;
}

function createLines(name: string, lines: readonly Position[][], stroke: Stroke): MapLine[] {
  return lines.map((line, index) => ({
    id: `${name}-${index}`,
    coordinates: line.map(toLatLng),
    ...stroke,
  }));
}

/** The boundary and the unblazed paths. */
export function createGroundLines({ bundle, network }: TrailModel): MapLine[] {
  const paths = network.segments.filter((segment) => segment.trailIds.length === 0);
  return [
    ...createLines("boundary", getPolygons(bundle.preserve.boundary).flat(), BOUNDARY_STROKE),
    ...createLines("path", traceComponents(paths), PATH_STROKE),
  ];
}

function getTrailStroke(model: TrailModel, trailId: string, emphasis: TrailEmphasis): Stroke {
  const isSelected = trailId === emphasis.selectedTrailId;
  const width = isSelected ? SELECTED_TRAIL_WIDTH : TRAIL_WIDTH;
  if (emphasis.closedTrailIds.includes(trailId)) return { ...CLOSED_STROKE, width };

  const trail = model.bundle.trails.find(({ id }) => id === trailId);
  const color = trail?.colorHex ?? trailMapColors.path;
  return { color: emphasis.isFaded && !isSelected ? fadeColor(color) : color, width };
}

/**
 * Each trail as a colored line over a white casing over a dark edge. Trails that share a chain are
 * drawn in parallel lanes, whose spacing depends on metersPerPoint.
 */
export function createTrailLines(
  model: TrailModel,
  emphasis: TrailEmphasis,
  metersPerPoint: number,
): MapLine[] {
  const widthRatio = metersPerPoint > SMALL_SCALE_METERS_PER_POINT ? SMALL_SCALE_WIDTH_RATIO : 1;
  const spacingMeters = LANE_SPACING * widthRatio * metersPerPoint;
  const strokes = model.chains.flatMap(({ trailIds, coordinates }, chainIndex) => {
    const lanes =
      trailIds.length === 1
        ? [coordinates]
        : createLanes(model.network.ruler, coordinates, trailIds.length, spacingMeters);
    return trailIds.map((trailId, laneIndex) => ({
      id: `${trailId}-${chainIndex}`,
      coordinates: (lanes[laneIndex] ?? []).map(toLatLng),
      ...getTrailStroke(model, trailId, emphasis),
    }));
  });
  // The selected trail is the widest, and draws over the others where they cross.
  strokes.sort((a, b) => a.width - b.width);

  const createOutlines = (name: string, color: string, margin: number): MapLine[] =>
    strokes.map(({ id, coordinates, width }) => ({
      id: `${name}-${id}`,
      coordinates,
      color,
      width: width + margin,
    }));
  const edgeColor = emphasis.isFaded ? fadeColor(trailMapColors.edge) : trailMapColors.edge;
  return [
    ...createOutlines("edge", edgeColor, EDGE_MARGIN),
    ...createOutlines("casing", trailMapColors.casing, CASING_MARGIN),
    ...strokes.map((stroke) => ({ ...stroke, id: `trail-${stroke.id}` })),
  ].map((line) => ({ ...line, width: line.width * widthRatio }));
}

/** Parts that follow no trail are dashed. */
export function createRouteLines(route: ReturnRoute, from: LatLng, to: LatLng): MapLine[] {
  if (route.kind === "arrived") return [];
  const coordinates =
    route.kind === "trail" ? route.legs.flatMap((leg) => leg.coordinates.map(toLatLng)) : [];
  const [first, last] = [coordinates[0], coordinates[coordinates.length - 1]];
  if (!first || !last) {
    return [{ id: "route-direct", coordinates: [from, to], ...STRAIGHT_LINE_STROKE }];
  }
  return [
    { id: "route-casing", coordinates, ...ROUTE_CASING_STROKE },
    { id: "route", coordinates, ...ROUTE_STROKE },
    { id: "route-start", coordinates: [from, first], ...STRAIGHT_LINE_STROKE },
    { id: "route-end", coordinates: [last, to], ...STRAIGHT_LINE_STROKE },
  ];
}

/** One line for each section, so that gaps stay gaps. */
export function createTrackLines(points: readonly TrackPoint[], stroke = TRACK_STROKE): MapLine[] {
  return splitIntoSections(points)
    .filter((section) => section.length >= 2)
    .map((coordinates, index) => ({ id: `track-${index}`, coordinates, ...stroke }));
}
