import type CheapRuler from "cheap-ruler";

import type { Position } from "../../api";
import { toLatLng } from "../../geo/bounds";
import type { Fix } from "../fixFilter";

const WALKING_METERS_PER_SECOND = 1.3;

export interface WalkSimulation {
  /** The standard deviation of the position error on each axis, and the reported accuracy. */
  noiseMeters: number;
  /** The correlation of the errors of successive fixes, in [0, 1). */
  correlation: number;
  startTime: number;
  /** Uniform in [0, 1). */
  getRandom: () => number;
}

/** The Box-Muller transform. */
function sampleNormal(getRandom: () => number): number {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

/** One fix a second along path, at walking speed, with first-order autoregressive error. */
export function simulateWalk(ruler: CheapRuler, path: Position[], options: WalkSimulation): Fix[] {
  const { noiseMeters, correlation, startTime, getRandom } = options;
  const advanceError = (errorMeters: number): number =>
    correlation * errorMeters +
    Math.sqrt(1 - correlation ** 2) * noiseMeters * sampleNormal(getRandom);

  let [eastError, northError] = [0, 0];
  const fixCount = Math.ceil(ruler.lineDistance(path) / WALKING_METERS_PER_SECOND) + 1;
  return Array.from({ length: fixCount }, (_, seconds) => {
    [eastError, northError] = [advanceError(eastError), advanceError(northError)];
    const position = ruler.along(path, seconds * WALKING_METERS_PER_SECOND);
    return {
      ...toLatLng(ruler.offset(position, eastError, northError)),
      accuracyMeters: noiseMeters,
      timestamp: startTime + seconds * 1000,
    };
  });
}
