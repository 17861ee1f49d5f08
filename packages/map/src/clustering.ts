import Supercluster from "supercluster";

import type { Bounds, LatLng } from "./types";

const CLUSTER_RADIUS_POINTS = 48;
const MAX_CLUSTER_ZOOM = 12;
const WORLD_BOUNDS: Bounds = { south: -85, west: -180, north: 85, east: 180 };

export type MapCluster<Item> =
  | { kind: "item"; item: Item }
  | {
      kind: "cluster";
      /** Stable for one index. */
      id: string;
      position: LatLng;
      itemCount: number;
      /** The lowest zoom at which the cluster splits. */
      expansionZoom: number;
    };

export interface ClusterIndex<Item> {
  getClusters: (zoom: number, bounds?: Bounds) => MapCluster<Item>[];
}

/** Groups the items whose pins would overlap. Create it once for each list of items. */
export function createClusterIndex<Item extends LatLng>(
  items: readonly Item[],
): ClusterIndex<Item> {
  const index = new Supercluster<{ item: Item }, Record<string, never>>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: 256,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    items.map((item) => ({
      type: "Feature",
      properties: { item },
      geometry: { type: "Point", coordinates: [item.lng, item.lat] },
    })),
  );

  return {
    getClusters(zoom, { west, south, east, north } = WORLD_BOUNDS) {
      // Rounded, because a native camera that was sent to zoom 9 can come to rest at 8.999.
      const features = index.getClusters([west, south, east, north], Math.round(zoom));
      return features.map(({ properties, geometry }): MapCluster<Item> => {
        if (!("cluster_id" in properties)) return { kind: "item", item: properties.item };
        const [lng, lat] = geometry.coordinates as [number, number];
        return {
          kind: "cluster",
          id: `cluster-${properties.cluster_id}`,
          position: { lat, lng },
          itemCount: properties.point_count,
          expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
        };
      });
    },
  };
}
