import { encode } from "@googlemaps/polyline-codec";
import type { ErrorBody, Maneuver, Route, RouteStep } from "@sassafras/shared/api";
import { getDistanceMeters, type LatLng } from "@sassafras/shared/geo/distance";
import type { RequestListener, ServerResponse } from "node:http";

const METERS_PER_SECOND = 15;
const REGION_RADIUS_METERS = 300_000;

function createStep(maneuver: Maneuver, text: string, start: LatLng, end: LatLng): RouteStep {
  return { maneuver, text, distanceMeters: getDistanceMeters(start, end), ...start };
}

/** A route with one turn: north or south to the destination's latitude, then east or west. */
export function buildFakeRoute(from: LatLng, to: LatLng): Route {
  const corner = { lat: to.lat, lng: from.lng };
  const isNorthbound = to.lat >= from.lat;
  const side = isNorthbound === to.lng >= from.lng ? "right" : "left";
  const steps = [
    createStep("depart", `Head ${isNorthbound ? "north" : "south"} on Main Street`, from, corner),
    createStep(side, `Turn ${side} onto Preserve Road`, corner, to),
    createStep("arrive", "Arrive at your destination", to, to),
  ];
  const distanceMeters = steps.reduce((total, step) => total + step.distanceMeters, 0);
  return {
    distanceMeters,
    seconds: distanceMeters / METERS_PER_SECOND,
    steps,
    geometry: encode([from, corner, to]),
  };
}

function parseLatLng(text: string | null): LatLng | null {
  const match = /^(-?[\d.]+),(-?[\d.]+)$/.exec(text ?? "");
  const position = { lat: Number(match?.[1]), lng: Number(match?.[2]) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}

function sendReply(response: ServerResponse, status: number, body: Route | ErrorBody): void {
  response
    .writeHead(status, { "content-type": "application/json", "cache-control": "no-store" })
    .end(JSON.stringify(body));
}

/** The fake API's GET /route. */
export const handleRouteRequest: RequestListener = (request, response) => {
  const query = new URLSearchParams(request.url?.split("?")[1]);
  const from = parseLatLng(query.get("from"));
  const to = parseLatLng(query.get("to"));
  if (!from || !to) {
    sendReply(response, 400, { code: "invalid_request", message: "The request is not valid." });
  } else if (getDistanceMeters(from, to) > REGION_RADIUS_METERS) {
    const message = "You're outside the area that our directions cover.";
    sendReply(response, 422, { code: "outside_region", message });
  } else {
    sendReply(response, 200, buildFakeRoute(from, to));
  }
};

/** A GET /route that always fails with the given status and code. */
export function createRouteFailure(status: number, code: ErrorBody["code"]): RequestListener {
  return (_request, response) => sendReply(response, status, { code, message: code });
}
