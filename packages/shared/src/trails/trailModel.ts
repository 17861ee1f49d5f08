import type { PointOfInterest, PreserveBundle } from "../api";
import { type BoundaryIndex, buildBoundaryIndex } from "./boundary";
import { buildTrailNetwork, type TrailNetwork } from "./network";
import { getParkingLots } from "./parking";

/** A bundle with the spatial indexes that guidance queries. */
export interface TrailModel {
  bundle: PreserveBundle;
  network: TrailNetwork;
  boundary: BoundaryIndex;
  lots: PointOfInterest[];
}

export function buildTrailModel(bundle: PreserveBundle): TrailModel {
  return {
    bundle,
    network: buildTrailNetwork(bundle),
    boundary: buildBoundaryIndex(bundle.preserve),
    lots: getParkingLots(bundle),
  };
}
