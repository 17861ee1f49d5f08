import { getDistanceMeters, type LatLng } from "@sassafras/shared/geo/distance";
import { formatMiles } from "@sassafras/shared/units/format";

import { useLocationStore } from "../stores/locationStore";

/** "8.4 mi" from origin, or else from the last fix. Null when neither is known. */
export function useDistance(destination: LatLng, origin?: LatLng): string | null {
  return useLocationStore(({ fix }) => {
    const start = origin ?? fix;
    return start ? formatMiles(getDistanceMeters(start, destination)) : null;
  });
}
