import {
  densifyLine,
  isInRegion,
  type Point,
  type Position,
  projectPosition,
  resampleLine,
  smoothStep,
} from "./geometry";
import { Raster } from "./raster";
import { createSite, type Site } from "./sites";
import type { Sources } from "./sources";
import { loadTowns, type Town } from "./towns";
import { generateTributaries, traceRivers, traceSiteStreams, type Waterway } from "./waterways";

/** What roads, land cover and elevation are all derived from, so that they agree. */
export type Landscape = {
  towns: Town[];
  sites: Site[];
  waterways: Waterway[];
  isSea: (point: Point) => boolean;
  /** Each raster is 1 on its feature, and falls to 0 with distance. */
  proximity: Record<"coast" | "town" | "valley" | "wideRiver" | "preserve", Raster>;
};

const COAST_RADIUS_METERS = 5000;
const VALLEY_RADIUS_METERS = { river: 1100, stream: 520 };
const VALLEY_HEAD_LENGTH_METERS = 1300;
const WIDE_RIVER_METERS = 120;

export function createLandscape(sources: Sources, sea: Position[][][]): Landscape {
  const towns = loadTowns();
  const seaRings = sea.flat().map((ring) => ring.map(projectPosition));
  const seaMask = new Raster(100);
  seaMask.fillRings(seaRings);
  const isSea = (point: Point): boolean => seaMask.getValue(point) > 0.5;
  const coastPoints = seaRings.flatMap((ring) => densifyLine(ring, 500)).filter(isInRegion);

  const rivers = traceRivers(sources.region, towns);
  const mainWaterPoints = [...coastPoints, ...rivers.flatMap(({ line }) => line)];
  const sites = sources.preserves.map((preserve) => createSite(preserve, mainWaterPoints));
  const siteStreams = sites.flatMap((site) => traceSiteStreams(site, mainWaterPoints));
  const tributaries = generateTributaries(
    [...mainWaterPoints, ...siteStreams.flatMap(({ line }) => line)],
    sites,
    isSea,
  );
  const waterways = [...rivers, ...siteStreams, ...tributaries];

  const coast = new Raster(400);
  for (const point of coastPoints) coast.addCone(point, COAST_RADIUS_METERS);
  return {
    towns,
    sites,
    waterways,
    isSea,
    proximity: {
      coast,
      town: rasterizeTowns(towns),
      valley: rasterizeValleys(waterways, sites),
      wideRiver: rasterizeWideRivers(rivers),
      preserve: rasterizePreserves(sites),
    },
  };
}

/** The value is 0.5 at the edge of a town's built-up area. */
function rasterizeTowns(towns: Town[]): Raster {
  const raster = new Raster(200);
  for (const { point, population } of towns) {
    raster.addCone(point, 2 * Math.min(14 * Math.sqrt(population), 11_000));
  }
  return raster;
}

/** A valley deepens with distance from its stream's source, so that the stream runs downhill. */
function rasterizeValleys(waterways: Waterway[], sites: Site[]): Raster {
  const raster = new Raster(70);
  const mouths = new Set(waterways.map(({ line }) => line.at(-1)));
  for (const { kind, line } of waterways) {
    const spacing = 60;
    const isContinuation = mouths.has(line[0]);
    let distanceFromSource = isContinuation ? VALLEY_HEAD_LENGTH_METERS : 0;
    for (const point of resampleLine(line, spacing)) {
      const depth = 0.3 + 0.7 * smoothStep(0, VALLEY_HEAD_LENGTH_METERS, distanceFromSource);
      raster.addCone(point, VALLEY_RADIUS_METERS[kind] * depth, depth);
      distanceFromSource += spacing;
    }
  }
  for (const { pond } of sites) {
    if (pond) raster.addCone(pond.center, pond.radius + 320, 1 + pond.radius / 320);
  }
  return raster;
}

function rasterizeWideRivers(rivers: Waterway[]): Raster {
  const raster = new Raster(100);
  for (const { line, widths } of rivers) {
    const width = widths?.[1] ?? 0;
    if (width < WIDE_RIVER_METERS) continue;
    for (const point of line) raster.addCone(point, width / 2 + 200);
  }
  return raster;
}

function rasterizePreserves(sites: Site[]): Raster {
  const raster = new Raster(100);
  for (const { boundary } of sites) {
    raster.fillRings([boundary]);
    for (const point of densifyLine(boundary, 50)) raster.addCone(point, 300);
  }
  return raster;
}
