import type { Trail } from "../api";
import type { TrailNetwork } from "./network";
import { toPosition } from "./position";
import { splitIntoSections, type TrackPoint } from "./track";

const SAMPLE_SPACING_METERS = 10;
const MATCH_RADIUS_METERS = 25;
/** Shorter runs come from crossing a trail, or from position error beside it. */
const MIN_RUN_SAMPLES = 4;
const MIN_WALKED_METERS = 100;

/** For each evenly spaced sample of section, the trails of the nearest segment. */
function matchSamples(network: TrailNetwork, section: TrackPoint[]): string[][] {
  const { ruler, index } = network;
  const samples: string[][] = [];
  let offsetMeters = 0;
  for (let pointIndex = 1; pointIndex < section.length; pointIndex++) {
    const edge = section.slice(pointIndex - 1, pointIndex + 1).map(toPosition);
    const edgeMeters = ruler.lineDistance(edge);
    for (; offsetMeters < edgeMeters; offsetMeters += SAMPLE_SPACING_METERS) {
      const match = index.findNearest(ruler.along(edge, offsetMeters), MATCH_RADIUS_METERS);
      samples.push(match?.line.trailIds ?? []);
    }
    offsetMeters -= edgeMeters;
  }
  return samples;
}

/** Half of a short trail is enough. */
function getMinWalkedMeters(trail: Trail): number {
  return Math.min(MIN_WALKED_METERS, (trail.lengthKm * 1000) / 2);
}

function countSamplesInRuns(samples: readonly string[][], trailId: string): number {
  let sampleCount = 0;
  let runLength = 0;
  for (const trailIds of samples) {
    runLength = trailIds.includes(trailId) ? runLength + 1 : 0;
    if (runLength === MIN_RUN_SAMPLES) sampleCount += MIN_RUN_SAMPLES;
    else if (runLength > MIN_RUN_SAMPLES) sampleCount += 1;
  }
  return sampleCount;
}

/**
 * The ids of the trails that points follow, in the order of trails. A greedy set cover leaves out
 * a trail that was walked only where it runs together with another.
 */
export function findTrailsWalked(
  network: TrailNetwork,
  trails: readonly Trail[],
  points: readonly TrackPoint[],
): string[] {
  let samples = splitIntoSections(points).flatMap((section) => matchSamples(network, section));
  const walkedIds = new Set<string>();
  for (;;) {
    const [longest] = trails
      .map((trail) => ({
        trail,
        meters: countSamplesInRuns(samples, trail.id) * SAMPLE_SPACING_METERS,
      }))
      .filter(({ trail, meters }) => meters > getMinWalkedMeters(trail))
      .sort((a, b) => b.meters - a.meters);
    if (!longest) return trails.map((trail) => trail.id).filter((id) => walkedIds.has(id));

    walkedIds.add(longest.trail.id);
    samples = samples.map((trailIds) => (trailIds.includes(longest.trail.id) ? [] : trailIds));
  }
}
