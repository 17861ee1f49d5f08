import { traceBanks, traceCurve, traceOutline } from "./curves";
import { findNearestPoint, getDistance, getElement, type Point } from "./geometry";
import { createStreamName } from "./names";
import type { OsmFeature, Tags } from "./osmFile";
import { PointIndex } from "./pointIndex";
import { createRandom } from "./random";
import { scatterPoints } from "./scatter";
import { isNearSite, type Site } from "./sites";
import type { RegionSource } from "./sources";
import { resolveWaypoint, type Town } from "./towns";

/** line runs from the source to the mouth. Without widths, the waterway has no banks. */
export type Waterway = {
  kind: "river" | "stream";
  name?: string;
  line: Point[];
  widths?: [source: number, mouth: number];
};

const STREAM_STYLE = { spacing: 90, amplitude: 330, wavelength: 1500 };
const SOURCE_SPACING_METERS = 4500;
const TRIBUTARY_LENGTH_METERS = { min: 1500, max: 7000 };
const GROWTH_PASS_COUNT = 8;

export function traceRivers(region: RegionSource, towns: Town[]): Waterway[] {
  return region.rivers.map(({ name, width, through }) => ({
    kind: "river",
    name,
    widths: [width / 8, width],
    line: traceCurve(
      through.map((waypoint) => resolveWaypoint(waypoint, towns)),
      { spacing: 120, amplitude: 750, wavelength: 3400 + width * 5 },
    ),
  }));
}

/** Returns a site's creek, its branches, and its continuation to the nearest of waterPoints. */
export function traceSiteStreams(site: Site, waterPoints: Point[]): Waterway[] {
  const name = site.source.document.site.creek;
  const outlet = getElement(site.creek, -1);
  const continuation = traceCurve([outlet, findNearestPoint(waterPoints, outlet)], {
    ...STREAM_STYLE,
    spacing: 40,
  });
  return [
    { kind: "stream", name, line: site.creek, widths: [site.creekWidth / 5, site.creekWidth] },
    { kind: "stream", name, line: continuation, widths: [site.creekWidth, site.creekWidth * 1.3] },
    ...site.branches.map((line): Waterway => ({ kind: "stream", line })),
  ];
}

/** Grows a drainage network: each pass joins sources to water that already exists. */
export function generateTributaries(
  waterPoints: Point[],
  sites: Site[],
  isSea: (point: Point) => boolean,
): Waterway[] {
  const random = createRandom("tributaries");
  const waterIndex = new PointIndex(waterPoints);
  const sources = new Set(
    scatterPoints(random, new PointIndex(), 6000, (point) =>
      isSea(point) ? undefined : SOURCE_SPACING_METERS,
    ),
  );
  const tributaries: Waterway[] = [];
  for (let pass = 0; pass < GROWTH_PASS_COUNT; pass++) {
    for (const source of sources) {
      const mouth = waterIndex.findNearest(source, TRIBUTARY_LENGTH_METERS.max);
      if (!mouth) continue;
      sources.delete(source);
      if (getDistance(source, mouth) < TRIBUTARY_LENGTH_METERS.min) continue;
      const line = traceCurve([source, mouth], STREAM_STYLE);
      if (line.some((point) => isNearSite(sites, point, 400))) continue;
      tributaries.push({ kind: "stream", name: createStreamName(random), line });
      waterIndex.load(line);
    }
  }
  return tributaries;
}

export function createWaterwayFeatures({ kind, name, line, widths }: Waterway): OsmFeature[] {
  const centerline: OsmFeature = {
    type: "line",
    tags: { waterway: kind, ...createNameTag(name) },
    points: line,
  };
  if (!widths) return [centerline];
  return [
    centerline,
    { type: "area", tags: { natural: "water", water: "river" }, rings: [traceBanks(line, widths)] },
  ];
}

export function createPondFeatures({ pond, source }: Site): OsmFeature[] {
  if (!pond) return [];
  const tags = { natural: "water", water: "pond", ...createNameTag(source.document.site.pond) };
  return [{ type: "area", tags, rings: [traceOutline(pond)] }];
}

function createNameTag(name: string | undefined): Tags {
  return name === undefined ? {} : { name };
}
