import { contours } from "d3-contour";

import { getFallLineDistance } from "./elevation";
import {
  type Circle,
  closeRing,
  getDistance,
  type Point,
  projectPosition,
  REGION_HEIGHT,
  REGION_WIDTH,
  smoothStep,
} from "./geometry";
import type { Landscape } from "./landscape";
import type { OsmFeature, Tags } from "./osmFile";
import { createNoise } from "./random";
import type { Raster } from "./raster";
import { isNearSite, type Site } from "./sites";

const COVER_TAGS = {
  residential: { landuse: "residential" },
  wetland: { natural: "wetland" },
  wood: { natural: "wood" },
  meadow: { landuse: "meadow" },
} satisfies Record<string, Tags>;
type Cover = keyof typeof COVER_TAGS;
const COVERS = Object.keys(COVER_TAGS) as Cover[];

/** A square that is sampled on one grid. Blocks near a preserve are smaller, and so more detailed. */
type Block = { origin: Point; size: number };
type CoverInputs = {
  landscape: Landscape;
  housing: Raster;
  surroundings: Circle[];
  meadows: Circle[];
  wetlands: Circle[];
  octaveCount: number;
};

const BLOCK_SIZE_METERS = { min: 2000, max: 16_000 };
const CELLS_PER_SIDE = 72;
const EDGE_FADE_METERS = 14_000;
const PINE_BARRENS: Circle = { center: projectPosition([-74.58, 39.72]), radius: 55_000 };

const getWoodNoise = createNoise("woods");
const getEdgeNoise = createNoise("edges");

/** Returns woods, meadows, wetlands and built-up areas. housing is the proximity to rural houses. */
export function createLandCover(landscape: Landscape, housing: Raster): OsmFeature[] {
  const blocks: Block[] = [];
  for (let x = 0; x < REGION_WIDTH; x += BLOCK_SIZE_METERS.max) {
    for (let y = 0; y < REGION_HEIGHT; y += BLOCK_SIZE_METERS.max) {
      blocks.push(
        ...subdivideBlock({ origin: [x, y], size: BLOCK_SIZE_METERS.max }, landscape.sites),
      );
    }
  }
  return blocks.flatMap((block) => traceBlock(block, landscape, housing));
}

function findSitesNearBlock({ origin, size }: Block, sites: Site[], margin: number): Site[] {
  return sites.filter((site) => {
    const [x, y] = site.extent.center;
    const nearestPoint: Point = [
      Math.min(Math.max(x, origin[0]), origin[0] + size),
      Math.min(Math.max(y, origin[1]), origin[1] + size),
    ];
    return isNearSite([site], nearestPoint, margin);
  });
}

function subdivideBlock(block: Block, sites: Site[]): Block[] {
  if (block.size <= BLOCK_SIZE_METERS.min || findSitesNearBlock(block, sites, 600).length === 0)
    return [block];
  const [x, y] = block.origin;
  const size = block.size / 2;
  const origins: Point[] = [
    [x, y],
    [x + size, y],
    [x, y + size],
    [x + size, y + size],
  ];
  return origins.flatMap((origin) => subdivideBlock({ origin, size }, sites));
}

function traceBlock(block: Block, landscape: Landscape, housing: Raster): OsmFeature[] {
  const cellSize = block.size / CELLS_PER_SIDE;
  // Both edges are sampled, so adjacent blocks overlap and no seam shows between them.
  const sampleCount = CELLS_PER_SIDE + 1;
  const getPoint = (column: number, row: number): Point => [
    block.origin[0] + column * cellSize,
    block.origin[1] + row * cellSize,
  ];
  const sites = findSitesNearBlock(block, landscape.sites, 1500);
  const inputs: CoverInputs = {
    landscape,
    housing,
    surroundings: sites.map((site) => site.extent),
    meadows: sites.flatMap((site) => site.meadows),
    wetlands: sites.flatMap((site) => site.wetlands),
    octaveCount: cellSize > 100 ? 4 : 5,
  };
  const samples = Array.from({ length: sampleCount ** 2 }, (_, index) =>
    getCoverScores(getPoint(index % sampleCount, Math.floor(index / sampleCount)), inputs),
  );

  const generator = contours().size([sampleCount, sampleCount]);
  return COVERS.flatMap((cover) =>
    generator
      .contour(
        samples.map((scores) => scores[cover]),
        0,
      )
      .coordinates.map((rings): OsmFeature => ({
        type: "area",
        tags: COVER_TAGS[cover],
        rings: rings.map((ring) =>
          closeRing(
            ring.slice(1).map(([column = 0, row = 0]) => getPoint(column - 0.5, row - 0.5)),
          ),
        ),
      })),
  );
}

/** A cover is present where its score is positive. At most one score is positive. */
function getCoverScores(
  point: Point,
  { landscape, housing, surroundings, meadows, wetlands, octaveCount }: CoverInputs,
): Record<Cover, number> {
  const { proximity } = landscape;
  const edgeNoise = getEdgeNoise(point, 2300, octaveCount - 1);
  const preserve = proximity.preserve.getValue(point);
  const town = proximity.town.getValue(point);
  const outlineNoise = meadows.length > 0 ? 0.22 * getEdgeNoise(point, 260, 2) : 0;

  const residential = Math.max(
    town - 0.5 + 0.3 * edgeNoise - preserve,
    housing.getValue(point) - 0.45,
  );
  const isCoastalPlain = getFallLineDistance(point) < -8000;
  const tidalMarsh = isCoastalPlain
    ? proximity.coast.getValue(point) - 0.68 + 0.4 * edgeNoise - preserve
    : -1;
  const wetland = Math.max(tidalMarsh, getCircleScore(wetlands, point) + outlineNoise);
  const clearing = getCircleScore(meadows, point) + outlineNoise;
  const wood =
    getWoodNoise(point, 5200, octaveCount) +
    getWoodBias(point) +
    0.2 * proximity.valley.getValue(point) -
    0.6 * town +
    0.4 * smoothStep(-3, 1, getCircleScore(surroundings, point)) +
    1.6 * smoothStep(0.7, 1, preserve);
  const pasture = Math.min(edgeNoise - 0.15, wood + 0.35, -wood);

  return {
    residential,
    wetland: Math.min(wetland, -residential),
    wood: Math.min(wood, -residential, -wetland, -clearing),
    meadow: Math.min(Math.max(clearing, pasture), -residential, -wetland),
  };
}

/** Raises the share of woods in the Pine Barrens and on ridges, and fades it at the region's edge. */
function getWoodBias(point: Point): number {
  const inlandDistance = getFallLineDistance(point);
  const pineBarrens = smoothStep(
    PINE_BARRENS.radius,
    15_000,
    getDistance(PINE_BARRENS.center, point),
  );
  const patchiness = getWoodNoise(point, 30_000);
  // The ridges run parallel to the fall line.
  const ridges =
    smoothStep(45_000, 95_000, inlandDistance) *
    (0.6 + Math.cos(inlandDistance / 3200 + 2 * patchiness));
  const edgeFade = smoothStep(
    EDGE_FADE_METERS,
    0,
    Math.min(point[0], point[1], REGION_HEIGHT - point[1]),
  );
  return (
    -0.28 + 0.3 * patchiness + 0.95 * pineBarrens + 0.5 * ridges * (1 - edgeFade) - 0.6 * edgeFade
  );
}

/** Returns the depth of point inside the nearest circle, in units of 300 m. It is negative outside. */
function getCircleScore(circles: Circle[], point: Point): number {
  return circles.reduce(
    (score, { center, radius }) => Math.max(score, (radius - getDistance(center, point)) / 300),
    -Infinity,
  );
}
