import { decode } from "@googlemaps/polyline-codec";

import { getRoute, type Route } from "../api";
import type { LatLng } from "../geo/distance";

/** Five decimals are about a meter. The server needs no more of a visitor's position. */
const ORIGIN_DECIMALS = 5;

export interface DrivingRoute extends Omit<Route, "geometry"> {
  origin: LatLng;
  line: LatLng[];
}

/** Rejects with what the generated client throws. */
export async function fetchDrivingRoute(
  origin: LatLng,
  destination: LatLng,
  signal: AbortSignal,
): Promise<DrivingRoute> {
  const from = `${origin.lat.toFixed(ORIGIN_DECIMALS)},${origin.lng.toFixed(ORIGIN_DECIMALS)}`;
  // The destination is sent exactly, so that the server recognizes it as a parking point.
  const to = `${destination.lat},${destination.lng}`;
  const { data } = await getRoute({ query: { from, to }, signal });
  const { geometry, ...route } = data;
  return { ...route, origin, line: decode(geometry).map(([lat, lng]) => ({ lat, lng })) };
}
