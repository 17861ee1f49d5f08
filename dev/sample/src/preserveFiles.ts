import type { Feature, FeatureCollection } from "geojson";
import { stringify } from "yaml";

import { type Point, unprojectPoint } from "./geometry";
import type { Site } from "./sites";
import { getEntry } from "./sources";

/** Returns the generated files of a preserve's content directory, by file name. */
export function createPreserveFiles(site: Site): Record<string, string> {
  const { site: siteSource, trails, ...description } = site.source.document;
  const document = {
    ...description,
    parking: toCoordinates(site.parking),
    boundaryFile: "boundary.geojson",
    trailsFile: "trails.geojson",
    trails: trails.map(({ route: _route, ...trail }) => trail),
    pois: siteSource.pois.map(({ at, ...poi }) => ({
      ...poi,
      ...toCoordinates(getEntry(site.points, at)),
    })),
  };
  return {
    "preserve.yaml": stringify(document),
    [document.boundaryFile]: stringifyFeatures([
      {
        type: "Feature",
        properties: {},
        geometry: { type: "Polygon", coordinates: [site.boundary.map(unprojectPoint)] },
      },
    ]),
    [document.trailsFile]: stringifyFeatures([
      ...site.trails.map(({ name, line }) => createLineFeature(name, line)),
      ...site.paths.map((line) => createLineFeature("Unblazed path", line)),
    ]),
  };
}

function toCoordinates(point: Point): { lat: number; lng: number } {
  const [lng, lat] = unprojectPoint(point);
  return { lat, lng };
}

function createLineFeature(name: string, line: Point[]): Feature {
  return {
    type: "Feature",
    properties: { name },
    geometry: { type: "LineString", coordinates: line.map(unprojectPoint) },
  };
}

function stringifyFeatures(features: Feature[]): string {
  return JSON.stringify({ type: "FeatureCollection", features } satisfies FeatureCollection);
}
