import type { PointOfInterest, PreserveBundle } from "../api";
import { type BoundaryIndex, buildBoundaryIndex } from "./boundary";
import { type Chain, mergeIntoChains } from "./lineMerging";
import { buildTrailNetwork, type TrailNetwork } from "./network";
import { getParkingLots } from "./parking";

/** A bundle with the spatial indexes that guidance queries. */
export interface TrailModel {
  bundle: PreserveBundle;
  network: TrailNetwork;
  /** The blazed segments, merged for drawing. */
  chains: Chain[];
  boundary: BoundaryIndex;
  lots: PointOfInterest[];
}

const modelsByBundle = new WeakMap<PreserveBundle, TrailModel>();

export function buildTrailModel(bundle: PreserveBundle): TrailModel {
  const network = buildTrailNetwork(bundle);
  return {
    bundle,
    network,
    chains: mergeIntoChains(network.segments.filter((segment) => segment.trailIds.length > 0)),
    boundary: buildBoundaryIndex(bundle.preserve),
    lots: getParkingLots(bundle),
  };
}

/** Builds the model once for each bundle object. */
export function getTrailModel(bundle: PreserveBundle): TrailModel {
  const model = modelsByBundle.get(bundle) ?? buildTrailModel(bundle);
  modelsByBundle.set(bundle, model);
  return model;
}
