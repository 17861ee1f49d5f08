import {
  type Circle,
  closeRing,
  getAngle,
  getDistance,
  getElement,
  getPairs,
  getTangentAngle,
  interpolatePoint,
  movePoint,
  type Point,
  smoothStep,
} from "./geometry";
import { createNoise } from "./random";

/** All in meters: the vertex spacing, and the size and length of the bends. */
export type CurveStyle = { spacing: number; amplitude: number; wavelength: number };

const getBendNoise = createNoise("curves");

/**
 * Returns one winding line for each consecutive pair of waypoints, without corners between them.
 * Each line starts and ends with the waypoint objects themselves, which identifies junctions.
 */
export function traceLegs(waypoints: Point[], style: CurveStyle): Point[][] {
  return getPairs(waypoints).map(([from, to], index) => {
    const length = getDistance(from, to);
    const firstControl = movePoint(from, getTangentAngle(waypoints, index), length / 3);
    const secondControl = movePoint(to, getTangentAngle(waypoints, index + 1), -length / 3);
    const normalAngle = getAngle(from, to) + Math.PI / 2;
    const stepCount = Math.max(Math.round(length / style.spacing), 2);

    const leg = [from];
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      const point = evaluateBezier([from, firstControl, secondControl, to], fraction);
      const taper = smoothStep(0, style.wavelength / 2, Math.min(fraction, 1 - fraction) * length);
      const offset = style.amplitude * taper * getBendNoise(point, style.wavelength, 2);
      leg.push(movePoint(point, normalAngle, offset));
    }
    return [...leg, to];
  });
}

export function joinLegs(legs: Point[][]): Point[] {
  return legs.flatMap((leg, index) => (index === 0 ? leg : leg.slice(1)));
}

export function traceCurve(waypoints: Point[], style: CurveStyle): Point[] {
  return joinLegs(traceLegs(waypoints, style));
}

/** Returns an irregular closed ring that approximates circle. */
export function traceOutline({ center, radius }: Circle): Point[] {
  const vertexCount = 64;
  const axisAngle = Math.PI * getBendNoise(center, 1000);
  return closeRing(
    Array.from({ length: vertexCount }, (_, index) => {
      const angle = (2 * Math.PI * index) / vertexCount;
      const noise = getBendNoise(movePoint(center, angle, radius), radius * 2.6, 2);
      const elongation = 0.92 + 0.2 * Math.cos(2 * (angle - axisAngle));
      return movePoint(center, angle, radius * elongation * (1 + 0.36 * noise));
    }),
  );
}

/** Returns the banks of a stream that widens from sourceWidth to mouthWidth, as a closed ring. */
export function traceBanks(line: Point[], [sourceWidth, mouthWidth]: [number, number]): Point[] {
  const traceBank = (side: number): Point[] =>
    line.map((point, index) => {
      const meanWidth = sourceWidth + (mouthWidth - sourceWidth) * (index / line.length) ** 1.5;
      const width = meanWidth * (1 + 0.3 * getBendNoise(point, mouthWidth * 8));
      return movePoint(point, getTangentAngle(line, index) + (side * Math.PI) / 2, width / 2);
    });
  return closeRing([...traceBank(1), ...traceBank(-1).reverse()]);
}

function evaluateBezier(controls: Point[], fraction: number): Point {
  if (controls.length === 1) return getElement(controls, 0);
  const reduced = getPairs(controls).map(([from, to]) => interpolatePoint(from, to, fraction));
  return evaluateBezier(reduced, fraction);
}
