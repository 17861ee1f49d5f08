import type { Bounds } from "@sassafras/map";
import { getBoundaryBounds, getBounds, padBounds, toLatLng } from "@sassafras/shared/geo/bounds";
import type { LatLng } from "@sassafras/shared/geo/distance";
import type { ReturnRoute } from "@sassafras/shared/trails/returnRoute";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";

/** Also keeps the camera from zooming in too far on a very short line. */
const MARGIN_METERS = 40;

export function getPaddedBounds(positions: readonly LatLng[]): Bounds {
  return padBounds(getBounds(positions), MARGIN_METERS);
}

/** The blazed trails and the lots, or the boundary of a preserve without trails. */
export function getOverviewBounds({ bundle, network, lots }: TrailModel): Bounds {
  const positions = network.segments
    .filter((segment) => segment.trailIds.length > 0)
    .flatMap((segment) => segment.coordinates.map(toLatLng));
  if (positions.length === 0) return getBoundaryBounds(bundle.preserve.boundary);
  return getPaddedBounds([...positions, ...lots]);
}

/** The overview's bounds when trailId names no trail. */
export function getTrailBounds(model: TrailModel, trailId: string | undefined): Bounds {
  const positions = model.network.segments
    .filter((segment) => trailId !== undefined && segment.trailIds.includes(trailId))
    .flatMap((segment) => segment.coordinates.map(toLatLng));
  return positions.length > 0 ? getPaddedBounds(positions) : getOverviewBounds(model);
}

export function getRouteBounds(route: ReturnRoute, from: LatLng, to: LatLng): Bounds {
  const legs = route.kind === "trail" ? route.legs : [];
  return getPaddedBounds([from, to, ...legs.flatMap((leg) => leg.coordinates.map(toLatLng))]);
}
