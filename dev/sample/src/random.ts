import alea from "alea";
import { createNoise2D } from "simplex-noise";

import { getElement, type Point } from "./geometry";

/** Returns a number from 0 up to but excluding 1. */
export type Random = () => number;
/** Returns a smooth value, mostly within -0.6 to 0.6. Each octave has finer detail than the last. */
export type Noise = (point: Point, wavelength: number, octaveCount?: number) => number;

export const OCTAVE_RATIO = 2.6;
const OCTAVE_GAIN = 0.5;

export function createRandom(seed: string): Random {
  return alea(seed);
}

export function createNoise(seed: string): Noise {
  const sampleSimplex = createNoise2D(createRandom(seed));
  return ([x, y], wavelength, octaveCount = 1) => {
    let sum = 0;
    let amplitude = 0.7;
    let frequency = 1 / wavelength;
    for (let octave = 0; octave < octaveCount; octave++) {
      sum += amplitude * sampleSimplex(x * frequency, y * frequency);
      amplitude *= OCTAVE_GAIN;
      frequency *= OCTAVE_RATIO;
    }
    return sum;
  };
}

export function pickElement<T>(random: Random, array: readonly T[]): T {
  return getElement(array, Math.floor(random() * array.length));
}
