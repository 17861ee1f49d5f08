import { type CurveStyle, traceCurve } from "./curves";
import {
  densifyLine,
  findNearestPoint,
  getDistance,
  getElement,
  isInRegion,
  type Point,
} from "./geometry";
import type { Landscape } from "./landscape";
import { createRoadName } from "./names";
import { PointIndex } from "./pointIndex";
import { chainEdges, connectNeighbors, type Edge } from "./proximityGraph";
import { createRandom, pickElement, type Random } from "./random";
import { type Road, RoadNetwork } from "./roadNetwork";
import { scatterPoints } from "./scatter";
import { isNearSite, type Site } from "./sites";
import type { NumberedRoadSource } from "./sources";
import { findNearestTown, resolveWaypoint } from "./towns";

type Context = { network: RoadNetwork; landscape: Landscape; random: Random };

const JUNCTION_SPACING_METERS = 1300;
const SNAP_DISTANCE_METERS = 560;
const HUB_SPACING_METERS = { town: 4500, rural: 8500 };
const MAX_BRIDGE_METERS = 1300;
const DETAILED_STYLE: CurveStyle = { spacing: 25, amplitude: 45, wavelength: 600 };

/** Returns one connected network of every road below motorway class, and its junctions. */
export function createRoads(
  landscape: Landscape,
  highways: NumberedRoadSource[],
): { roads: Road[]; junctions: Point[] } {
  const context = { network: new RoadNetwork(), landscape, random: createRandom("roads") };
  for (const site of landscape.sites) addSiteRoads(context, site);
  context.network.excludeArea((point) => landscape.proximity.preserve.getValue(point) > 0.15);
  for (const highway of highways) addHighway(context, highway);
  addCountyRoads(context);
  addLocalRoads(context);

  const { roads, junctions } = context.network.getComponent(getElement(landscape.sites, 0).parking);
  const isolatedSite = landscape.sites.find(({ parking }) => !junctions.has(parking));
  if (isolatedSite) throw new Error(`no road reaches the parking lot of ${isolatedSite.source.id}`);
  return { roads, junctions: [...junctions] };
}

function addSiteRoads({ network }: Context, { roadWaypoints, parking, source }: Site): void {
  network.junctions.load(roadWaypoints);
  network.addRoad(
    roadWaypoints,
    { highway: "secondary", name: source.document.site.road, maxspeed: "35 mph" },
    { ...DETAILED_STYLE, amplitude: 12 },
  );
  network.addRoad(
    [findNearestPoint(roadWaypoints, parking), parking],
    { highway: "service", name: "Preserve Drive" },
    { spacing: 10, amplitude: 14, wavelength: 120 },
  );
}

function addHighway(context: Context, { name, ref, through }: NumberedRoadSource): void {
  const waypoints = through.map((waypoint) => resolveWaypoint(waypoint, context.landscape.towns));
  const junctions = generateJunctions(context.network, waypoints, 500);
  context.network.addRoad(
    junctions,
    { highway: "primary", name, ref, maxspeed: "50 mph" },
    { spacing: 130, amplitude: 30, wavelength: 1500 },
  );
}

/** County roads join neighboring towns, rural crossroads and the ends of each preserve's road. */
function addCountyRoads(context: Context): void {
  const { network, landscape, random } = context;
  const hubs = new PointIndex(
    landscape.sites.flatMap(({ roadWaypoints }) => [
      getElement(roadWaypoints, 0),
      getElement(roadWaypoints, -1),
    ]),
  );
  for (const { point } of landscape.towns) {
    if (isInRegion(point) && !hubs.findNearest(point, HUB_SPACING_METERS.town)) hubs.insert(point);
  }
  scatterPoints(random, hubs, 3000, (point) =>
    isBuildable(landscape, point) ? HUB_SPACING_METERS.rural : undefined,
  );

  const edges = connectNeighbors(hubs.all(), 78).filter((edge) => isPassable(context, edge, 0.5));
  for (const chain of chainEdges(edges)) {
    const destination = findNearestTown(landscape.towns, getElement(chain, -1)).name;
    const name = `${destination} ${pickElement(random, ["Road", "Road", "Pike"])}`;
    const tags: Road["tags"] =
      chain.length > 2
        ? {
            highway: "secondary",
            name,
            ref: `CR ${501 + Math.floor(random() * 198)}`,
            maxspeed: "45 mph",
          }
        : { highway: "tertiary", name, maxspeed: "40 mph" };
    const junctions = generateJunctions(network, chain, 650);
    network.addRoad(junctions, tags, getRoadStyle(landscape, junctions));
  }
}

/** Local roads fill the space between the others, most densely in towns. */
function addLocalRoads(context: Context): void {
  const { network, landscape, random } = context;
  scatterPoints(random, network.junctions, 90_000, (point) => {
    if (!isBuildable(landscape, point)) return undefined;
    if (isNearSite(landscape.sites, point, 1500)) return 750;
    return Math.max(1750 - 1900 * landscape.proximity.town.getValue(point), 480);
  });
  const edges = connectNeighbors(network.junctions.all(), 69).filter(
    (edge) =>
      !network.areAdjacent(...edge) &&
      getDistance(...edge) < 5000 &&
      isPassable(context, edge, 0.1),
  );
  for (const chain of chainEdges(edges)) {
    const isInTown = landscape.proximity.town.getValue(getElement(chain, 0)) > 0.5;
    const minorClass = isInTown ? "residential" : "unclassified";
    const tags = {
      highway: chain.length > 4 ? "tertiary" : minorClass,
      name: createRoadName(random),
    };
    network.addRoad(chain, tags, getRoadStyle(landscape, chain));
  }
}

/** Returns junctions along a curve through waypoints, reusing those of the roads that it meets. */
function generateJunctions(network: RoadNetwork, waypoints: Point[], amplitude: number): Point[] {
  return traceCurve(waypoints, {
    spacing: JUNCTION_SPACING_METERS,
    amplitude,
    wavelength: 7000,
  }).map((point) => network.addJunction(point, SNAP_DISTANCE_METERS));
}

function getRoadStyle({ sites }: Landscape, junctions: Point[]): CurveStyle {
  const isDetailed = junctions.some((point) => isNearSite(sites, point, 1200));
  return isDetailed ? DETAILED_STYLE : { spacing: 150, amplitude: 95, wavelength: 1100 };
}

function isWater({ isSea, proximity }: Landscape, point: Point): boolean {
  return isSea(point) || proximity.wideRiver.getValue(point) > 0.2;
}

function isBuildable(landscape: Landscape, point: Point): boolean {
  return !isWater(landscape, point) && landscape.proximity.preserve.getValue(point) === 0;
}

/** Returns whether a road may follow edge. It crosses narrow water with bridgeProbability. */
function isPassable(
  { landscape, random }: Context,
  edge: Edge,
  bridgeProbability: number,
): boolean {
  const spacing = 100;
  const points = densifyLine(edge, spacing);
  const bridgeLength = points.filter((point) => isWater(landscape, point)).length * spacing;
  return bridgeLength === 0 || (bridgeLength <= MAX_BRIDGE_METERS && random() < bridgeProbability);
}
