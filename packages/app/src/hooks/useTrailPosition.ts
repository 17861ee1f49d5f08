import { OUTSIDE_PRESERVE_METERS } from "@sassafras/shared/trails/boundary";
import type { TrackedPosition, TrackingState } from "@sassafras/shared/trails/tracking";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";

import type { LocationState } from "../stores/locationStore";
import { useLocation } from "./useLocation";
import { useTracking } from "./useTracking";

export interface TrailPosition {
  location: LocationState;
  tracking: TrackingState;
  /** The position to draw. Undefined without access to location, or while it is inaccurate. */
  position: TrackedPosition | undefined;
  /** True when there is a position, and it is not labeled "Outside preserve". */
  isNearPreserve: boolean;
}

export function useTrailPosition(model: TrailModel): TrailPosition {
  const location = useLocation();
  const tracking = useTracking(model);
  const hasAccess = location.status !== "denied" && location.status !== "servicesDisabled";
  const position = hasAccess && !tracking.isInaccurate ? tracking.position : undefined;
  const isNearPreserve = (position?.metersOutside ?? Infinity) <= OUTSIDE_PRESERVE_METERS;
  return { location, tracking, position, isNearPreserve };
}
