import { traceCurve } from "./curves";
import {
  createRectangle,
  densifyLine,
  getElement,
  getTangentAngle,
  movePoint,
  type Point,
  resampleLine,
} from "./geometry";
import type { Landscape } from "./landscape";
import { createStreetName } from "./names";
import type { OsmFeature } from "./osmFile";
import { PointIndex } from "./pointIndex";
import { createNoise, createRandom, pickElement, type Random } from "./random";
import { Raster } from "./raster";
import type { Road } from "./roadNetwork";
import { isNearSite } from "./sites";

/** obstacles holds points of the roads, streams and houses that new ones must stay clear of. */
type Context = { landscape: Landscape; random: Random; obstacles: PointIndex };

const DETAIL_MARGIN_METERS = 1100;
const LOT_WIDTH_METERS = 48;

const getSettlementNoise = createNoise("settlement");

/** Returns streets and houses around each preserve, where the map is shown in most detail. */
export function createHousing(
  landscape: Landscape,
  roads: Road[],
): { features: OsmFeature[]; proximity: Raster } {
  const isNearby = (point: Point): boolean =>
    isNearSite(landscape.sites, point, DETAIL_MARGIN_METERS + 600);
  const nearbyRoads = roads.map(({ points }) => points).filter((line) => line.some(isNearby));
  const nearbyStreams = landscape.waterways
    .map(({ line }) => line)
    .filter((line) => line.some(isNearby));
  const obstacles = new PointIndex(
    [...nearbyRoads, ...nearbyStreams].flatMap((line) => densifyLine(line, 12)).filter(isNearby),
  );
  const context = { landscape, random: createRandom("housing"), obstacles };

  const streets = nearbyRoads.flatMap((road) => generateSideStreets(context, road, 620));
  const courts = streets.flatMap((street) => generateSideStreets(context, street, 300));
  const houses = [
    ...[...streets, ...courts].flatMap((street) => generateHouses(context, street, () => 0.9)),
    ...nearbyRoads.flatMap((road) =>
      generateHouses(context, road, (point) => (isSettled(point) ? 0.6 : 0.04)),
    ),
  ];

  const proximity = new Raster(50);
  for (const house of houses) proximity.addCone(getElement(house, 0), 120);
  return {
    proximity,
    features: [
      ...[...streets, ...courts].map((points): OsmFeature => ({
        type: "line",
        tags: { highway: "residential", name: createStreetName(context.random) },
        points,
      })),
      ...houses.map((ring): OsmFeature => ({
        type: "area",
        tags: { building: "house" },
        rings: [ring],
      })),
    ],
  };
}

function isSettled(point: Point): boolean {
  return getSettlementNoise(point, 1500) > 0.12;
}

function isVacant({ landscape, obstacles }: Context, point: Point, clearance: number): boolean {
  return (
    isNearSite(landscape.sites, point, DETAIL_MARGIN_METERS) &&
    landscape.proximity.preserve.getValue(point) < 0.6 &&
    landscape.proximity.valley.getValue(point) < 0.85 &&
    landscape.proximity.coast.getValue(point) < 0.7 &&
    !landscape.isSea(point) &&
    !obstacles.findNearest(point, clearance)
  );
}

/** Returns dead-end streets that leave road, each ending before it reaches an obstacle. */
function generateSideStreets(context: Context, road: Point[], maxLength: number): Point[][] {
  const { random, obstacles } = context;
  return road.flatMap((start, index) => {
    if (!isSettled(start) || random() > 0.25) return [];
    const angle = getTangentAngle(road, index) + pickElement(random, [-1, 1]) * (Math.PI / 2);
    const bend = movePoint(start, angle, maxLength * 0.4);
    const end = movePoint(bend, angle + (random() - 0.5) * 2.2, maxLength * (0.3 + 0.3 * random()));
    const line = traceCurve([start, bend, end], { spacing: 15, amplitude: 16, wavelength: 300 });
    const firstCheckedIndex = 7;
    const blockedIndex = line.findIndex(
      (point, i) => i >= firstCheckedIndex && !isVacant(context, point, 85),
    );
    const street = blockedIndex === -1 ? line : line.slice(0, blockedIndex);
    if (street.length < firstCheckedIndex + 4) return [];
    obstacles.load(street);
    return [street];
  });
}

/** Returns the outlines of houses on both sides of road. */
function generateHouses(
  context: Context,
  road: Point[],
  getProbability: (point: Point) => number,
): Point[][] {
  const { random, obstacles } = context;
  const frontages = resampleLine(road, LOT_WIDTH_METERS);
  return frontages.flatMap((frontage, index) =>
    [-1, 1].flatMap((side) => {
      const angle = getTangentAngle(frontages, index);
      const center = movePoint(frontage, angle + (side * Math.PI) / 2, 26 + 12 * random());
      if (random() > getProbability(frontage) || !isVacant(context, center, 23)) return [];
      obstacles.insert(center);
      return [
        createRectangle(
          center,
          angle + (random() - 0.5) * 0.3,
          14 + 8 * random(),
          9 + 4 * random(),
        ),
      ];
    }),
  );
}
