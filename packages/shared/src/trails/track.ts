import { getDistanceMeters } from "../geo/distance";
import type { Fix } from "./fixFilter";

const MAX_RECORDED_ACCURACY_METERS = 50;
const MIN_STEP_METERS = 6;
/** The Kalman filter's process noise: how fast the true position drifts from the estimate. */
const DRIFT_METERS_PER_SECOND = 1.4;
/** Smoothing sparser fixes would cut the corners of switchbacks. */
const MAX_SMOOTHED_INTERVAL_SECONDS = 10;

/** Without a fix for longer than this, the track may be missing a part of the walk. */
export const GAP_MS = 60_000;
const UNCONDITIONAL_GAP_MS = 300_000;
const SIGNAL_LOSS_GAP_METERS = 100;
const INTERRUPTION_GAP_METERS = 30;

export interface TrackPoint {
  lat: number;
  lng: number;
  timestamp: number;
  /** True for the first point, and for the first point after each gap. */
  startsSection: boolean;
}

export interface TrackRecorderState {
  /** The smoothed position. Its accuracyMeters is the filter's standard deviation. */
  estimate: Fix | undefined;
  lastPoint: TrackPoint | undefined;
  /** True when the sensors have been off since estimate. */
  wasInterrupted: boolean;
}

export const INITIAL_TRACK_RECORDER_STATE: TrackRecorderState = {
  estimate: undefined,
  lastPoint: undefined,
  wasInterrupted: false,
};

/** The state from which recording continues after the app restarts. */
export function restoreTrackRecorder(points: readonly TrackPoint[]): TrackRecorderState {
  const lastPoint = points[points.length - 1];
  const estimate = lastPoint && { ...lastPoint, accuracyMeters: MAX_RECORDED_ACCURACY_METERS };
  return { estimate, lastPoint, wasInterrupted: true };
}

function isGap(estimate: Fix, fix: Fix, wasInterrupted: boolean): boolean {
  const elapsedMs = fix.timestamp - estimate.timestamp;
  const movedMeters = getDistanceMeters(estimate, fix);
  if (wasInterrupted) return elapsedMs > GAP_MS || movedMeters > INTERRUPTION_GAP_METERS;
  if (elapsedMs > UNCONDITIONAL_GAP_MS) return true;
  return elapsedMs > GAP_MS && movedMeters > SIGNAL_LOSS_GAP_METERS;
}

/** One step of a constant-position Kalman filter. Unsmoothed noise would add to the distance. */
function smoothFix(estimate: Fix, fix: Fix): Fix {
  const elapsedSeconds = (fix.timestamp - estimate.timestamp) / 1000;
  if (elapsedSeconds > MAX_SMOOTHED_INTERVAL_SECONDS) return fix;

  const driftMeters = DRIFT_METERS_PER_SECOND * elapsedSeconds;
  const variance = estimate.accuracyMeters ** 2 + driftMeters ** 2;
  const gain = variance / (variance + Math.max(1, fix.accuracyMeters) ** 2);
  return {
    lat: estimate.lat + gain * (fix.lat - estimate.lat),
    lng: estimate.lng + gain * (fix.lng - estimate.lng),
    accuracyMeters: Math.sqrt((1 - gain) * variance),
    timestamp: fix.timestamp,
  };
}

/** Applies an accepted fix. point is set when the track gains one. */
export function recordFix(
  state: TrackRecorderState,
  fix: Fix,
): { state: TrackRecorderState; point?: TrackPoint } {
  if (fix.accuracyMeters > MAX_RECORDED_ACCURACY_METERS) return { state };

  const { estimate: previous, lastPoint, wasInterrupted } = state;
  const startsSection = !previous || !lastPoint || isGap(previous, fix, wasInterrupted);
  const estimate = startsSection ? fix : smoothFix(previous, fix);
  const minStepMeters = Math.max(MIN_STEP_METERS, fix.accuracyMeters);
  if (!startsSection && getDistanceMeters(lastPoint, estimate) < minStepMeters) {
    return { state: { estimate, lastPoint, wasInterrupted: false } };
  }

  const point = { lat: estimate.lat, lng: estimate.lng, timestamp: fix.timestamp, startsSection };
  return { state: { estimate, lastPoint: point, wasInterrupted: false }, point };
}

/** The continuous runs of points between gaps. */
export function splitIntoSections(points: readonly TrackPoint[]): TrackPoint[][] {
  const sections: TrackPoint[][] = [];
  for (const point of points) {
    const section = sections[sections.length - 1];
    if (section && !point.startsSection) section.push(point);
    else sections.push([point]);
  }
  return sections;
}

/** Gaps add no distance. */
export function getTrackMeters(points: readonly TrackPoint[]): number {
  return points.reduce((totalMeters, point, index) => {
    const previous = points[index - 1];
    return (
      totalMeters + (previous && !point.startsSection ? getDistanceMeters(previous, point) : 0)
    );
  }, 0);
}
