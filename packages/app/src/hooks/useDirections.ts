import { toApiError, type ApiError } from "@sassafras/shared/api";
import { fetchDrivingRoute, type DrivingRoute } from "@sassafras/shared/directions/route";
import { getDistanceMeters, type LatLng } from "@sassafras/shared/geo/distance";
import { useCallback, useEffect, useState } from "react";

import { useLocationStore, type LocationStatus } from "../stores/locationStore";
import { useIsOnline } from "../stores/networkStore";
import { useLocation } from "./useLocation";

/** The distance from a route's origin at which the user is offered a new route. */
const MOVED_METERS = 500;

export type DirectionsProblem =
  | "offline"
  | "weakSignal"
  | "locationDenied"
  | "locationOff"
  | "noPosition"
  | "outsideRegion"
  | "noRoute"
  | "noMap"
  | "serverError";

export interface Directions {
  /** The last route received. It outlives a lost connection and a failed update. */
  route: DrivingRoute | null;
  /** Why the first route, or an update that the user asked for, has not come. */
  problem: DirectionsProblem | null;
  isLoading: boolean;
  hasMoved: boolean;
  isLocationApproximate: boolean;
  requestRoute: () => void;
}

const LOCATION_PROBLEMS: Partial<Record<LocationStatus, DirectionsProblem>> = {
  denied: "locationDenied",
  servicesDisabled: "locationOff",
  slow: "noPosition",
  unavailable: "noPosition",
};

function classifyError(error: ApiError): DirectionsProblem {
  if (error.kind === "timeout" || error.kind === "unreachable") return "weakSignal";
  if (error.kind !== "server") return "serverError";
  if (error.code === "outside_region") return "outsideRegion";
  if (error.code === "no_route") return "noRoute";
  return error.code === "map_not_imported" ? "noMap" : "serverError";
}

/** Requests one route from the current position, as soon as there is a position and a connection. */
export function useDirections(destination: LatLng): Directions {
  const isOnline = useIsOnline();
  const { status, fix, isApproximate } = useLocation();
  const [requestId, setRequestId] = useState(0);
  const [reply, setReply] = useState<{ requestId: number; route: DrivingRoute } | null>(null);
  const [requestProblem, setRequestProblem] = useState<DirectionsProblem | null>(null);

  const isPending = reply?.requestId !== requestId;
  const shouldRequest = isPending && isOnline && status === "located";

  useEffect(() => {
    const origin = useLocationStore.getState().fix;
    if (!shouldRequest || !origin) return;
    const controller = new AbortController();
    fetchDrivingRoute(origin, destination, controller.signal).then(
      (route) => setReply({ requestId, route }),
      (error: unknown) => {
        if (!controller.signal.aborted) setRequestProblem(classifyError(toApiError(error)));
      },
    );
    return () => {
      controller.abort();
      setRequestProblem(null);
    };
  }, [shouldRequest, requestId, destination]);

  const route = reply?.route ?? null;
  const problem = isOnline ? (LOCATION_PROBLEMS[status] ?? requestProblem) : "offline";
  return {
    route,
    problem: isPending ? problem : null,
    isLoading: isPending && problem === null,
    hasMoved: route !== null && fix !== null && getDistanceMeters(route.origin, fix) > MOVED_METERS,
    isLocationApproximate: isApproximate,
    requestRoute: useCallback(() => setRequestId((id) => id + 1), []),
  };
}
