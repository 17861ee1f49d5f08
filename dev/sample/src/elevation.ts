import { getDistance, type Point, projectPosition, smoothStep } from "./geometry";
import type { Landscape } from "./landscape";
import { createNoise } from "./random";
import type { Site } from "./sites";

export type ElevationFile = { name: string; content: Buffer };

// SRTM at 3 arc-seconds: big-endian 16-bit meters, in rows from north to south.
const SAMPLES_PER_SIDE = 1201;
const TILE_CORNERS = [
  { south: 39, west: -76 },
  { south: 39, west: -75 },
  { south: 40, west: -76 },
  { south: 40, west: -75 },
];
// A little more than the width of a tile at zoom 12, plus the radius of a preserve.
const TERRAIN_RANGE_METERS = 9500;
const WILMINGTON = projectPosition([-75.55, 39.74]);
const TRENTON = projectPosition([-74.76, 40.22]);

const getHillNoise = createNoise("hills");

/** Returns the meters north and west of the fall line, where the coastal plain meets the hills. */
export function getFallLineDistance([x, y]: Point): number {
  const [east, north] = [TRENTON[0] - WILMINGTON[0], TRENTON[1] - WILMINGTON[1]];
  return (
    (east * (y - WILMINGTON[1]) - north * (x - WILMINGTON[0])) / getDistance(WILMINGTON, TRENTON)
  );
}

/** Returns the height in meters, including the hills of sites. */
export function getElevation({ proximity, isSea }: Landscape, sites: Site[], point: Point): number {
  if (isSea(point)) return 0;
  const inlandDistance = getFallLineDistance(point);
  const coastFactor = 1 - 0.8 * proximity.coast.getValue(point);
  const valleyFloor = (9 + 110 * smoothStep(-10_000, 70_000, inlandDistance)) * coastFactor;
  const relief = (13 + 42 * smoothStep(-5000, 25_000, inlandDistance)) * coastFactor;

  let upland = relief * (1 + 0.6 * getHillNoise(point, 1900, 3));
  for (const { hill, source } of sites) {
    upland +=
      source.document.site.hillHeight * smoothStep(hill.radius, 0, getDistance(hill.center, point));
  }
  return valleyFloor + upland * smoothStep(1.04, -0.1, proximity.valley.getValue(point));
}

/** Terrain is drawn only on preserve tiles, so samples far from every preserve are left at 0. */
export function createElevationFiles(landscape: Landscape): ElevationFile[] {
  return TILE_CORNERS.map(({ south, west }) => {
    const content = Buffer.alloc(SAMPLES_PER_SIDE * SAMPLES_PER_SIDE * 2);
    for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
      const latitude = south + 1 - row / (SAMPLES_PER_SIDE - 1);
      const [, y] = projectPosition([west, latitude]);
      const centers = landscape.sites
        .map(({ extent }) => extent.center)
        .filter((center) => Math.abs(center[1] - y) < TERRAIN_RANGE_METERS);
      const hillSites = landscape.sites.filter(
        ({ hill }) => Math.abs(hill.center[1] - y) < hill.radius,
      );
      for (let column = 0; column < SAMPLES_PER_SIDE; column++) {
        const point = projectPosition([west + column / (SAMPLES_PER_SIDE - 1), latitude]);
        if (!centers.some((center) => Math.abs(center[0] - point[0]) < TERRAIN_RANGE_METERS))
          continue;
        const meters = Math.round(getElevation(landscape, hillSites, point));
        content.writeInt16BE(meters, (row * SAMPLES_PER_SIDE + column) * 2);
      }
    }
    return { name: `N${south}W0${-west}.hgt`, content };
  });
}
