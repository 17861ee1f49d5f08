import { OUTSIDE_PRESERVE_METERS } from "./boundary";
import { type Fix, MAX_FIX_AGE_MS } from "./fixFilter";

const MAX_EVIDENCE_ACCURACY_METERS = 35;
const OFF_TRAIL_METERS = 40;
export const ON_TRAIL_METERS = 25;
const MIN_AGREEING_FIXES = 4;
const MIN_AGREEMENT_MS = 6000;
const PARKING_RADIUS_METERS = 75;
const BOUNDARY_MARGIN_METERS = 150;

export interface OffTrailObservation {
  fix: Fix;
  /** To the nearest trail or path, open or closed. */
  metersToTrail: number;
  metersToParking: number;
  metersOutside: number;
}

export interface OffTrailState {
  isOffTrail: boolean;
  hasBeenOnTrail: boolean;
  /** The run of fixes that contradict isOffTrail. */
  dissent: { count: number; firstTimestamp: number; lastTimestamp: number } | undefined;
}

export const INITIAL_OFF_TRAIL_STATE: OffTrailState = {
  isOffTrail: false,
  hasBeenOnTrail: false,
  dissent: undefined,
};

/** A neighbor at home or a driver on the way is not off the trail; a visitor who strayed out is. */
function isMonitored(state: OffTrailState, { metersOutside }: OffTrailObservation): boolean {
  return metersOutside <= (state.hasBeenOnTrail ? OUTSIDE_PRESERVE_METERS : BOUNDARY_MARGIN_METERS);
}

function classifyObservation(observation: OffTrailObservation): "on" | "off" | "inconclusive" {
  const { fix, metersToTrail, metersToParking } = observation;
  if (fix.accuracyMeters > MAX_EVIDENCE_ACCURACY_METERS) return "inconclusive";
  if (metersToTrail <= ON_TRAIL_METERS || metersToParking <= PARKING_RADIUS_METERS) return "on";
  const thresholdMeters = Math.max(OFF_TRAIL_METERS, 2 * fix.accuracyMeters);
  return metersToTrail > thresholdMeters ? "off" : "inconclusive";
}

/** The state changes, in either direction, only after several accurate fixes agree. */
export function updateOffTrailState(
  state: OffTrailState,
  observation: OffTrailObservation,
): OffTrailState {
  const evidence = classifyObservation(observation);
  const hasBeenOnTrail = state.hasBeenOnTrail || evidence === "on";
  if (evidence !== "on" && !isMonitored(state, observation)) return INITIAL_OFF_TRAIL_STATE;
  if (evidence === "inconclusive") return state;

  const isOffTrail = evidence === "off";
  const agreedState = { isOffTrail, hasBeenOnTrail, dissent: undefined };
  if (isOffTrail === state.isOffTrail) return agreedState;

  const { timestamp } = observation.fix;
  const dissent =
    state.dissent && timestamp - state.dissent.lastTimestamp <= MAX_FIX_AGE_MS
      ? { ...state.dissent, count: state.dissent.count + 1, lastTimestamp: timestamp }
      : { count: 1, firstTimestamp: timestamp, lastTimestamp: timestamp };
  const isConfirmed =
    dissent.count >= MIN_AGREEING_FIXES && timestamp - dissent.firstTimestamp >= MIN_AGREEMENT_MS;
  return isConfirmed ? agreedState : { ...state, hasBeenOnTrail, dissent };
}
