import { encode } from "@googlemaps/polyline-codec";
import CheapRuler from "cheap-ruler";

import type { Notice, PointOfInterest, Position, PreserveBundle, Trail } from "../../api";
import { toLatLng } from "../../geo/bounds";
import type { Fix } from "../fixFilter";

/** Meters east and north of the main lot. */
export type Offset = [east: number, north: number];

export const PRESERVE_ID = "test-woods";
export const START_TIME = Date.parse("2027-05-01T14:00:00Z");

const ORIGIN: Position = [-75.4, 40.1];
export const testRuler = new CheapRuler(ORIGIN[1], "meters");

export function createPosition(east: number, north: number): Position {
  return testRuler.offset(ORIGIN, east, north);
}

export function createFix(east: number, north: number, seconds = 0, accuracyMeters = 5): Fix {
  const timestamp = START_TIME + seconds * 1000;
  return { ...toLatLng(createPosition(east, north)), accuracyMeters, timestamp };
}

export function createNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: "notice",
    preserveId: PRESERVE_ID,
    trailId: "ridge",
    kind: "closure",
    reason: "Storm damage",
    startsAt: null,
    endsAt: null,
    ...overrides,
  };
}

function createLine(offsets: Offset[]): Position[] {
  return offsets.map((offset) => createPosition(...offset));
}

function createTrail(id: string, name: string, colorHex: string, offsets: Offset[]): Trail {
  const coordinates = createLine(offsets);
  const profile = coordinates.map((position, index) => ({
    ...toLatLng(position),
    distanceMeters: testRuler.lineDistance(coordinates.slice(0, index + 1)),
    elevationMeters: 100 + 20 * index,
  }));
  return {
    id,
    preserveId: PRESERVE_ID,
    name,
    colorHex,
    blaze: name.charAt(0),
    lengthKm: testRuler.lineDistance(coordinates) / 1000,
    difficulty: "easy",
    surface: "Dirt",
    accessibility: id === "creek" ? "Firm enough for strollers." : "",
    geometry: { type: "LineString", coordinates },
    elevation: { climbMeters: 20 * (offsets.length - 1), profile },
  };
}

function createPoi(kind: PointOfInterest["kind"], name: string, offset: Offset): PointOfInterest {
  const id = name.toLowerCase().replace(" ", "-");
  return { id, preserveId: PRESERVE_ID, kind, name, ...toLatLng(createPosition(...offset)) };
}

function createSegment(
  [fromNode, toNode]: [number, number],
  trailIds: string[],
  offsets: Offset[],
): PreserveBundle["network"][number] {
  const geometry = encode(createLine(offsets).map(toLatLng), 6);
  return { fromNode, toNode, trailIds, geometry };
}

/**
 * ```
 *             (200,1000)                 7 (800,1000)
 *            /   path   \                | meadow
 *   (0,800) 2            4 (400,800)     6 (800,800)
 *     creek |            | ridge         North Lot is at (440,800).
 *   (0,400) 1---ridge----3 (400,400)
 *           | creek and ridge, split at node 5 (0,200)
 *    (0,20) 0            Main Lot is at (0,0).
 * ```
 */
// prettier-ignore
export function createTestBundle(): PreserveBundle {
  const { lat, lng } = toLatLng(ORIGIN);
  const boundary = createLine([[-300, -100], [1000, -100], [1000, 1100], [-300, 1100], [-300, -100]]);
  return {
    preserve: {
      id: PRESERVE_ID,
      name: "Test Woods",
      summary: "A preserve for tests.",
      lat,
      lng,
      parkingLat: lat,
      parkingLng: lng,
      state: "PA",
      county: "Montgomery",
      zip: "19403",
      acres: 385,
      hours: "Sunrise to sunset",
      openingHours: [],
      activities: ["hike"],
      highlights: [],
      photoUrls: [],
      photos: [],
      boundary: { type: "Polygon", coordinates: [boundary] },
      tileUrlTemplate: null,
      contentVersion: 1,
      updatedAt: "2027-01-01T00:00:00Z",
    },
    trails: [
      createTrail("creek", "Creek Trail", "#2563eb", [[0, 20], [0, 400], [0, 800]]),
      createTrail("ridge", "Ridge Trail", "#dc2626", [[0, 20], [0, 400], [400, 400], [400, 800]]),
      createTrail("meadow", "Meadow Walk", "#eab308", [[800, 800], [800, 1000]]),
    ],
    pois: [
      createPoi("parking", "Main Lot", [0, 0]),
      createPoi("parking", "North Lot", [440, 800]),
      createPoi("viewpoint", "Hawk Overlook", [420, 380]),
    ],
    legend: [],
    species: [],
    network: [
      createSegment([0, 5], ["creek", "ridge"], [[0, 20], [0, 200]]),
      createSegment([1, 5], ["creek", "ridge"], [[0, 400], [0, 200]]),
      createSegment([1, 2], ["creek"], [[0, 400], [0, 800]]),
      createSegment([1, 3], ["ridge"], [[0, 400], [400, 400]]),
      createSegment([4, 3], ["ridge"], [[400, 800], [400, 400]]),
      createSegment([2, 4], [], [[0, 800], [200, 1000], [400, 800]]),
      createSegment([6, 7], ["meadow"], [[800, 800], [800, 1000]]),
    ],
  };
}
