import type { Bounds, EdgeInsets, LatLng, MapHandle } from "@sassafras/map";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import { getRouteBounds } from "../domain/trailBounds";
import type { WalkBack } from "./useWalkBack";

/** Close enough to tell junctions apart. */
const CLOSE_UP_ZOOM = 16;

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

/** Keeps the camera on its target as the user moves and as the sheet changes height. */
export function useTrailMapCamera(
  initialBounds: Bounds,
  padding: EdgeInsets,
  userPosition: LatLng | undefined,
  walkBack: WalkBack | undefined,
): TrailMapCamera {
  const mapRef = useRef<MapHandle>(null);
  const [target, setTarget] = useState<CameraTarget>({ kind: "bounds", bounds: initialBounds });
  const zoomedTarget = useRef<CameraTarget>(null);

  const pointPosition = target.kind === "point" ? target.position : undefined;
  const center = target.kind === "user" ? userPosition : pointPosition;
  useEffect(() => {
    if (target.kind === "bounds") mapRef.current?.fitBounds(target.bounds, padding);
    if (!center) return;
    // Only the first move to a target sets the zoom, which the user can then change.
    mapRef.current?.centerOn(center, zoomedTarget.current === target ? undefined : CLOSE_UP_ZOOM);
    zoomedTarget.current = target;
  }, [target, center, padding]);

  // The route is fitted when its destination or its closures change, and not on each fix.
  const fitRoute = useEffectEvent(() => {
    if (!walkBack) return;
    mapRef.current?.fitBounds(getRouteBounds(walkBack.route, walkBack.from, walkBack.lot), padding);
  });
  const tree = walkBack?.tree;
  useEffect(() => {
    if (target.kind === "route") fitRoute();
  }, [target, tree, padding]);

  return { mapRef, target, setTarget };
}
