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

const modelsByBundle = new WeakMap<PreserveBundle, TrailModel>();

/** Builds the model once for each bundle object. */
export function getTrailModel(bundle: PreserveBundle): TrailModel {
  const model = modelsByBundle.get(bundle) ?? {
    bundle,
    network: buildTrailNetwork(bundle),
    boundary: buildBoundaryIndex(bundle.preserve),
    lots: getParkingLots(bundle),
  };
  modelsByBundle.set(bundle, model);
  return model;
}
