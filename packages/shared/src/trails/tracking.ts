import { getMetersOutside } from "./boundary";
import { filterFix, type Fix, type FixFilterState, INITIAL_FIX_FILTER_STATE } from "./fixFilter";
import { INITIAL_OFF_TRAIL_STATE, type OffTrailState, updateOffTrailState } from "./offTrail";
import { findNearestLot } from "./parking";
import { toPosition } from "./position";
import type { TrailModel } from "./trailModel";

/** Trails farther than this from the position are not searched. */
export const TRAIL_SEARCH_METERS = 5000;

export interface TrackedPosition {
  fix: Fix;
  /** Milliseconds since the Unix epoch, on the device clock. */
  receivedAt: number;
  /** 0 inside the boundary, and Infinity far from it. */
  metersOutside: number;
}

export interface TrackingState {
  filter: FixFilterState;
  offTrail: OffTrailState;
  /** The last accepted fix. */
  position: TrackedPosition | undefined;
  /** True while fixes are too inaccurate to show, which hides position. */
  isInaccurate: boolean;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  filter: INITIAL_FIX_FILTER_STATE,
  offTrail: INITIAL_OFF_TRAIL_STATE,
  position: undefined,
  isInaccurate: false,
};

/** Applies one raw fix. position keeps its identity when the fix is ignored. */
export function updateTracking(
  state: TrackingState,
  model: TrailModel,
  fix: Fix,
  receivedAt: number,
): TrackingState {
  const { verdict, state: filter } = filterFix(state.filter, fix, receivedAt);
  if (verdict === "inaccurate") return { ...state, filter, isInaccurate: true };
  if (verdict !== "accepted") return { ...state, filter };

  const point = toPosition(fix);
  const metersOutside = getMetersOutside(model.boundary, point);
  const position = { fix, receivedAt, metersOutside };
  if (model.network.segments.length === 0)
    return { ...state, filter, position, isInaccurate: false };

  const offTrail = updateOffTrailState(state.offTrail, {
    fix,
    metersOutside,
    metersToTrail:
      model.network.index.findNearest(point, TRAIL_SEARCH_METERS)?.distanceMeters ?? Infinity,
    metersToParking: findNearestLot(model.lots, fix)?.distanceMeters ?? Infinity,
  });
  return { filter, offTrail, position, isInaccurate: false };
}
