import { z } from "zod";

import { GAP_MS, getTrackMeters, splitIntoSections, type TrackPoint } from "./track";
import type { TrailModel } from "./trailModel";
import { findTrailsWalked } from "./trailsWalked";

/** A walk that is finished this long after its last fix ends at that fix. */
const MAX_TRAILING_IDLE_MS = 30 * 60_000;
/** A walk with no fix for this long was forgotten, and does not resume. */
const EXPIRY_MS = 6 * 60 * 60_000;

export const startedWalkSchema = z.object({
  id: z.string(),
  preserveId: z.string(),
  startedAt: z.iso.datetime(),
});

export const walkSchema = startedWalkSchema.extend({
  endedAt: z.iso.datetime(),
  distanceMeters: z.number(),
  durationSeconds: z.number(),
  trailIds: z.array(z.string()),
  /** True when the track has a gap, or stops before the walk ended. */
  isPartial: z.boolean(),
});

export type StartedWalk = z.infer<typeof startedWalkSchema>;
export type Walk = z.infer<typeof walkSchema>;

export interface WalkProgress extends StartedWalk {
  points: TrackPoint[];
  /** On the device clock: the receipt of the last fix, or the start. */
  lastActivityAt: number;
}

export function isWalkExpired(walk: WalkProgress, now: Date): boolean {
  return now.getTime() - walk.lastActivityAt > EXPIRY_MS;
}

/** model is undefined when the preserve is no longer published. */
export function summarizeWalk(walk: WalkProgress, model: TrailModel | undefined, now: Date): Walk {
  const { id, preserveId, startedAt, points, lastActivityAt } = walk;
  const idleMs = now.getTime() - lastActivityAt;
  const endTime = idleMs > MAX_TRAILING_IDLE_MS ? lastActivityAt : now.getTime();
  return {
    id,
    preserveId,
    startedAt,
    endedAt: new Date(endTime).toISOString(),
    distanceMeters: Math.round(getTrackMeters(points)),
    durationSeconds: Math.max(0, Math.round((endTime - Date.parse(startedAt)) / 1000)),
    trailIds: model ? findTrailsWalked(model.network, model.bundle.trails, points) : [],
    isPartial: splitIntoSections(points).length > 1 || idleMs > GAP_MS,
  };
}
