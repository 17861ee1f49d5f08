import type CheapRuler from "cheap-ruler";
import simplify from "simplify-js";

import type { Position } from "../api";

/** Limits the spike that an offset makes outside a hairpin. */
const MAX_MITER_RATIO = 2;

interface Vector {
  x: number;
  y: number;
}

function getRightNormal(from: Vector, to: Vector): Vector {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  return { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
}

/** The displacement of vertex for a unit offset to the right. */
function getMiter(previous: Vector | undefined, vertex: Vector, next: Vector | undefined): Vector {
  const before = previous ? getRightNormal(previous, vertex) : undefined;
  const after = next ? getRightNormal(vertex, next) : undefined;
  if (!before || !after) return before ?? after ?? { x: 0, y: 0 };

  const sum = { x: before.x + after.x, y: before.y + after.y };
  const sumLength = Math.hypot(sum.x, sum.y) || 1;
  const scale = Math.min(2 / sumLength, MAX_MITER_RATIO) / sumLength;
  return { x: sum.x * scale, y: sum.y * scale };
}

/**
 * laneCount parallel lines, spacingMeters apart and centered on coordinates, from left to right.
 * Bends smaller than a lane are simplified away first, since their offsets would form loops.
 */
export function createLanes(
  ruler: CheapRuler,
  coordinates: readonly Position[],
  laneCount: number,
  spacingMeters: number,
): Position[][] {
  const vertices = simplify(
    coordinates.map(([lng, lat]) => ({ x: lng * ruler.kx, y: lat * ruler.ky })),
    spacingMeters / 5,
    true,
  );
  return Array.from({ length: laneCount }, (_, laneIndex) => {
    const offsetMeters = (laneIndex - (laneCount - 1) / 2) * spacingMeters;
    return vertices.map((vertex, index): Position => {
      const miter = getMiter(vertices[index - 1], vertex, vertices[index + 1]);
      return [
        (vertex.x + miter.x * offsetMeters) / ruler.kx,
        (vertex.y + miter.y * offsetMeters) / ruler.ky,
      ];
    });
  });
}
