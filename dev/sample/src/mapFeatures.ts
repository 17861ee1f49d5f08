import { createRectangle, findNearestPoint, getAngle, isInRegion, movePoint } from "./geometry";
import { createHousing } from "./housing";
import { createLandCover } from "./landCover";
import type { Landscape } from "./landscape";
import { createMotorways } from "./motorways";
import type { OsmFeature } from "./osmFile";
import { createRoads } from "./roads";
import type { Site } from "./sites";
import type { RegionSource } from "./sources";
import { createPlaceFeature } from "./towns";
import { createPondFeatures, createWaterwayFeatures } from "./waterways";

/** Returns everything in the sample's OpenStreetMap file. Trails are content, and are not in it. */
export function createMapFeatures(landscape: Landscape, region: RegionSource): OsmFeature[] {
  const { roads, junctions } = createRoads(landscape, region.highways);
  const housing = createHousing(landscape, roads);
  return [
    ...landscape.towns.filter(({ point }) => isInRegion(point)).map(createPlaceFeature),
    ...roads.map((road): OsmFeature => ({ type: "line", ...road })),
    ...createMotorways(region.motorways, landscape.towns, junctions),
    ...housing.features,
    ...landscape.waterways.flatMap(createWaterwayFeatures),
    ...landscape.sites.flatMap((site) => [...createPondFeatures(site), ...createTrailhead(site)]),
    ...createLandCover(landscape, housing.proximity),
  ];
}

function createTrailhead({ parking, roadWaypoints }: Site): OsmFeature[] {
  const angle = getAngle(parking, findNearestPoint(roadWaypoints, parking));
  const barn = movePoint(parking, angle + 1.2, 42);
  return [
    {
      type: "area",
      tags: { amenity: "parking" },
      rings: [createRectangle(parking, angle, 22, 36)],
    },
    { type: "area", tags: { building: "barn" }, rings: [createRectangle(barn, angle, 18, 11)] },
  ];
}
