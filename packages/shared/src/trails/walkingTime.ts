const LEVEL_METERS_PER_SECOND = 4500 / 3600;
/** Naismith's rule: one more minute for every 10 m of climb. */
const SECONDS_PER_CLIMB_METER = 6;
/** The network has no elevations, so a return route assumes a climb of 1 m in 40. */
const ASSUMED_GRADE = 1 / 40;

/** climbMeters is undefined when the terrain is unknown. */
export function estimateWalkingSeconds(distanceMeters: number, climbMeters?: number): number {
  const climbSeconds = (climbMeters ?? distanceMeters * ASSUMED_GRADE) * SECONDS_PER_CLIMB_METER;
  return Math.round(distanceMeters / LEVEL_METERS_PER_SECOND + climbSeconds);
}
