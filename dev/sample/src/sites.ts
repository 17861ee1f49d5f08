import { polygonArea, polygonCentroid } from "d3-polygon";

import { type CurveStyle, joinLegs, traceCurve, traceLegs } from "./curves";
import {
  type Circle,
  closeRing,
  findNearestPoint,
  getAngle,
  getDistance,
  getElement,
  getEnclosingCircle,
  getPairs,
  movePoint,
  type Point,
  projectPosition,
} from "./geometry";
import { createNoise } from "./random";
import { getEntry, type Layout, type PreserveSource } from "./sources";

/** A preserve's layout, placed in the region. */
export type Site = {
  source: PreserveSource;
  extent: Circle;
  boundary: Point[];
  parking: Point;
  roadWaypoints: Point[];
  creek: Point[];
  creekWidth: number;
  branches: Point[][];
  pond?: Circle;
  hill: Circle;
  meadows: Circle[];
  wetlands: Circle[];
  points: Record<string, Point>;
  trails: { name: string; line: Point[] }[];
  paths: Point[][];
};

const SQUARE_METERS_PER_ACRE = 4046.86;
const DISTORTION_UNITS = 9;
const DISTORTION_WAVELENGTH_UNITS = 95;
const HILL_RADIUS_UNITS = 48;

/** Places a preserve so that its creek flows toward the nearest of waterPoints. */
export function createSite(source: PreserveSource, waterPoints: Point[]): Site {
  const { layout, document } = source;
  const { transformPoint, metersPerUnit } = createTransform(source, waterPoints);
  const transformCircle = ({ center, radius }: Circle): Circle => ({
    center: transformPoint(center),
    radius: radius * metersPerUnit,
  });
  const createStyle = (spacing: number, amplitude: number, wavelength: number): CurveStyle => ({
    spacing: spacing * metersPerUnit,
    amplitude: amplitude * metersPerUnit,
    wavelength: wavelength * metersPerUnit,
  });
  const traceStream = (line: Point[]): Point[] =>
    traceCurve(line.map(transformPoint), createStyle(0.9, 3.6, 15));

  const points = Object.fromEntries(
    Object.entries(layout.points).map(([name, point]) => [name, transformPoint(point)]),
  );
  const traceRoute = createRouteTracer(points, createStyle(0.7, 2.3, 11));
  const boundary = closeRing(layout.boundary.map(transformPoint));
  return {
    source,
    extent: getEnclosingCircle(boundary),
    boundary,
    parking: getEntry(points, "P"),
    roadWaypoints: layout.road.map(transformPoint),
    creek: traceStream(layout.creek),
    creekWidth: layout.creekWidth * metersPerUnit,
    branches: layout.branches.map(traceStream),
    pond: layout.pond && transformCircle(layout.pond),
    hill: transformCircle({ center: layout.summit, radius: HILL_RADIUS_UNITS }),
    meadows: layout.meadows.map(transformCircle),
    wetlands: layout.wetlands.map(transformCircle),
    points,
    trails: document.trails.map(({ name, route }) => ({
      name,
      line: traceRoute(getEntry(layout.routes, route)),
    })),
    paths: findConnectedPaths(source).map(traceRoute),
  };
}

export function isNearSite(sites: Site[], point: Point, margin: number): boolean {
  return sites.some(({ extent }) => getDistance(extent.center, point) < extent.radius + margin);
}

function createTransform(
  { id, layout, document: { site } }: PreserveSource,
  waterPoints: Point[],
): { transformPoint: (point: Point) => Point; metersPerUnit: number } {
  const [getEastNoise, getNorthNoise] = [createNoise(`${id} east`), createNoise(`${id} north`)];
  const distortPoint = (point: Point): Point => [
    (site.isMirrored ? -1 : 1) *
      (point[0] + DISTORTION_UNITS * getEastNoise(point, DISTORTION_WAVELENGTH_UNITS)),
    point[1] + DISTORTION_UNITS * getNorthNoise(point, DISTORTION_WAVELENGTH_UNITS),
  ];
  const boundary = layout.boundary.map(distortPoint);
  const centroid = polygonCentroid(boundary);
  const metersPerUnit = Math.sqrt(
    (site.acres * SQUARE_METERS_PER_ACRE) / Math.abs(polygonArea(boundary)),
  );
  const center = projectPosition([site.center[1], site.center[0]]);
  const rotation =
    getAngle(center, findNearestPoint(waterPoints, center)) -
    getAngle(centroid, distortPoint(getElement(layout.creek, -1)));

  const transformPoint = (point: Point): Point => {
    const distorted = distortPoint(point);
    return movePoint(
      center,
      getAngle(centroid, distorted) + rotation,
      getDistance(centroid, distorted) * metersPerUnit,
    );
  };
  return { transformPoint, metersPerUnit };
}

/** Routes that pass between the same two points get the same vertices there, so they overlap exactly. */
function createRouteTracer(
  points: Record<string, Point>,
  style: CurveStyle,
): (route: string) => Point[] {
  const legsByPointNames = new Map<string, Point[]>();
  return (route) => {
    const names = route.split(" ");
    const newLegs = traceLegs(
      names.map((name) => getEntry(points, name)),
      style,
    );
    return joinLegs(
      getPairs(names).map(([from, to], index) => {
        const leg = legsByPointNames.get(`${from} ${to}`) ?? getElement(newLegs, index);
        legsByPointNames.set(`${from} ${to}`, leg).set(`${to} ${from}`, [...leg].reverse());
        return leg;
      }),
    );
  };
}

/** A preserve need not use every route of its layout, which can leave a path with no trail to join. */
function findConnectedPaths({ layout, document }: PreserveSource): Layout["paths"] {
  const usedNames = new Set(
    document.trails.flatMap(({ route }) => getEntry(layout.routes, route).split(" ")),
  );
  return layout.paths.filter((route) => route.split(" ").every((name) => usedNames.has(name)));
}
