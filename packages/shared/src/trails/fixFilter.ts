import { getDistanceMeters } from "../geo/distance";

/** A fix with a larger accuracy radius draws no dot. */
export const MAX_ACCURACY_METERS = 100;
/** An older fix is cached when it arrives, and shows its age once it is on screen. */
export const MAX_FIX_AGE_MS = 30_000;

const MAX_SPEED_METERS_PER_SECOND = 12;
const MAX_CONSECUTIVE_OUTLIERS = 2;
const CLOCK_OFFSET_TOLERANCE_MS = 2000;

export interface Fix {
  lat: number;
  lng: number;
  accuracyMeters: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface FixFilterState {
  lastAccepted: Fix | undefined;
  lastTimestamp: number;
  /** The time from the previous fix's timestamp to its receipt. */
  lastDelayMs: number;
  outlierCount: number;
}

export type FixVerdict = "accepted" | "invalid" | "cached" | "inaccurate" | "outlier";

export const INITIAL_FIX_FILTER_STATE: FixFilterState = {
  lastAccepted: undefined,
  lastTimestamp: 0,
  lastDelayMs: 0,
  outlierCount: 0,
};

function hasValidCoordinates({ lat, lng }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !(lat === 0 && lng === 0);
}

function isCached(state: FixFilterState, fix: Fix, delayMs: number): boolean {
  if (fix.timestamp <= state.lastTimestamp) return true;
  // Successive fixes with the same delay are live: the device clock differs from satellite time.
  const isClockOffset = Math.abs(delayMs - state.lastDelayMs) <= CLOCK_OFFSET_TOLERANCE_MS;
  return delayMs > MAX_FIX_AGE_MS && !isClockOffset;
}

function isOutlier({ lastAccepted, outlierCount }: FixFilterState, fix: Fix): boolean {
  // A run of outliers means that lastAccepted was the wrong fix, or that the user is driving.
  if (!lastAccepted || outlierCount >= MAX_CONSECUTIVE_OUTLIERS) return false;
  const elapsedSeconds = (fix.timestamp - lastAccepted.timestamp) / 1000;
  const maxMeters =
    MAX_SPEED_METERS_PER_SECOND * elapsedSeconds + lastAccepted.accuracyMeters + fix.accuracyMeters;
  return getDistanceMeters(lastAccepted, fix) > maxMeters;
}

/** Classifies fix, which arrived at receivedAt on the device clock. */
export function filterFix(
  state: FixFilterState,
  fix: Fix,
  receivedAt: number,
): { verdict: FixVerdict; state: FixFilterState } {
  if (!hasValidCoordinates(fix)) return { verdict: "invalid", state };

  const delayMs = receivedAt - fix.timestamp;
  const next = { ...state, lastTimestamp: fix.timestamp, lastDelayMs: delayMs };
  if (isCached(state, fix, delayMs)) return { verdict: "cached", state: next };
  if (fix.accuracyMeters > MAX_ACCURACY_METERS) return { verdict: "inaccurate", state: next };
  if (isOutlier(state, fix)) {
    return { verdict: "outlier", state: { ...next, outlierCount: state.outlierCount + 1 } };
  }
  return { verdict: "accepted", state: { ...next, lastAccepted: fix, outlierCount: 0 } };
}
