import path from "node:path";

import { polygonContains } from "d3-polygon";

import { getDistance, getElement, getPairs, type Point } from "./geometry";
import { createSite, type Site } from "./sites";
import { getEntry, readSources } from "./sources";

const { preserves } = readSources(path.join(__dirname, ".."));
// Water only determines a site's rotation.
const WATER_POINTS: Point[] = [[0, 0]];
const sites = preserves.map((preserve) => createSite(preserve, WATER_POINTS));

/** Returns the shortest distance along lines from start to each vertex that can be reached. */
function measureDistances(lines: Point[][], start: Point): Map<Point, number> {
  const edges = lines.flatMap((line) => [...getPairs(line), ...getPairs([...line].reverse())]);
  const distances = new Map([[start, 0]]);
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    for (const [from, to] of edges) {
      const distance = (distances.get(from) ?? Infinity) + getDistance(from, to);
      if (distance >= (distances.get(to) ?? Infinity)) continue;
      distances.set(to, distance);
      hasChanged = true;
    }
  }
  return distances;
}

function getLines({ trails, paths }: Site): Point[][] {
  return [...trails.map(({ line }) => line), ...paths];
}

test("the sample has 14 preserves", () => {
  expect(sites).toHaveLength(14);
});

test("a site is the same each time it is generated", () => {
  expect(createSite(getElement(preserves, 0), WATER_POINTS)).toEqual(sites[0]);
});

describe.each(sites.map((site) => [site.source.id, site] as const))("%s", (_, site) => {
  test("has 3 to 6 trails", () => {
    expect(site.trails.length).toBeGreaterThanOrEqual(3);
    expect(site.trails.length).toBeLessThanOrEqual(6);
  });

  test("connects every trail, path and point of interest to the parking lot", () => {
    const distances = measureDistances(getLines(site), site.parking);
    const pois = site.source.document.site.pois.map(({ at }) => getEntry(site.points, at));
    expect([...getLines(site).flat(), ...pois].filter((point) => !distances.has(point))).toEqual(
      [],
    );
  });

  test("keeps its trails inside its boundary", () => {
    const points = getLines(site).flat();
    expect(points.filter((point) => !polygonContains(site.boundary, point))).toEqual([]);
  });

  test("has two trails that share a segment", () => {
    const junctions = new Set(Object.values(site.points));
    const vertices = site.trails
      .flatMap(({ line }) => [...new Set(line)])
      .filter((point) => !junctions.has(point));
    expect(new Set(vertices).size).toBeLessThan(vertices.length);
  });
});

test("closing the Ledge Trail forces a detour from Heron Run's lookout to the parking lot", () => {
  const site = getEntry(
    Object.fromEntries(sites.map((each) => [each.source.id, each])),
    "heron-run",
  );
  const openSite = { ...site, trails: site.trails.filter(({ name }) => name !== "Ledge Trail") };
  const lookout = getEntry(site.points, "i");

  const directDistance = measureDistances(getLines(site), lookout).get(site.parking) ?? Infinity;
  const detourDistance = measureDistances(getLines(openSite), lookout).get(site.parking);

  expect(detourDistance).toBeGreaterThan(directDistance + 100);
});
