import type { Bounds, EdgeInsets, LatLng, MapHandle } from "@sassafras/map";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import { getRouteBounds } from "../domain/trailBounds";
import { spacing } from "../theme";
import type { WalkBack } from "./useWalkBack";

/** Close enough to tell junctions apart. */
const CLOSE_UP_ZOOM = 16;
const CONTROLS_HEIGHT = 68;

export type CameraTarget =
  | { kind: "bounds"; bounds: Bounds }
  | { kind: "point"; position: LatLng }
  /** The whole way back to parking. */
  | { kind: "route" }
  /** Follows the user's position. */
  | { kind: "user" }
  /** The user has taken over. */
  | { kind: "free" };

export interface TrailMapCamera {
  mapRef: RefObject<MapHandle | null>;
  target: CameraTarget;
  setTarget: (target: CameraTarget) => void;
}

/** Keeps fitted content clear of the edges, and of the controls above the sheet. */
function addFitMargins({ top, bottom }: EdgeInsets): EdgeInsets {
  return {
    top: top + spacing.md,
    right: spacing.xl,
    bottom: bottom + CONTROLS_HEIGHT,
    left: spacing.xl,
  };
}

/** Keeps the camera on its target as the user moves and as the header or sheet changes height. */
export function useTrailMapCamera(
  initialBounds: Bounds,
  padding: EdgeInsets,
  userPosition: LatLng | undefined,
  walkBack: WalkBack | undefined,
): TrailMapCamera {
  const mapRef = useRef<MapHandle>(null);
  const [target, setTarget] = useState<CameraTarget>({ kind: "bounds", bounds: initialBounds });
  const zoomedTarget = useRef<CameraTarget>(null);

  // A route is fitted again when its lot or the closures change, and not on each fix.
  const fitTarget = useEffectEvent(() => {
    const routeBounds =
      target.kind === "route" && walkBack
        ? getRouteBounds(walkBack.route, walkBack.from, walkBack.lot)
        : undefined;
    const bounds = target.kind === "bounds" ? target.bounds : routeBounds;
    if (bounds) mapRef.current?.fitBounds(bounds, addFitMargins(padding));
  });
  const routeTree = target.kind === "route" ? walkBack?.tree : undefined;
  useEffect(() => fitTarget(), [target, routeTree, padding.top, padding.bottom]);

  const pointPosition = target.kind === "point" ? target.position : undefined;
  const center = target.kind === "user" ? userPosition : pointPosition;
  useEffect(() => {
    if (!center) return;
    // Only the first move to a target sets the zoom, which the user can then change.
    mapRef.current?.centerOn(center, zoomedTarget.current === target ? undefined : CLOSE_UP_ZOOM);
    zoomedTarget.current = target;
  }, [target, center, padding.bottom]);

  return { mapRef, target, setTarget };
}
