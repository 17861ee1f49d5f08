import * as Location from "expo-location";

import type { Heading, LocationAdapter, LocationPermission } from "../types";

const UNKNOWN_TRUE_HEADING = -1;
/** On a scale of 0 to 3. On iOS, 2 means an uncertainty of at most 35 degrees. */
const MIN_RELIABLE_HEADING_ACCURACY = 2;

const WATCH_OPTIONS: Location.LocationOptions = {
  // The default accuracy is about 100 m, at which the trail map hides the position.
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Zero, so that a user who stands still keeps receiving fixes.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    status: response.status,
    isApproximate: response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse",
  };
}

function toHeading({ trueHeading, magHeading, accuracy }: Location.LocationHeadingObject): Heading {
  const degrees = trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading;
  return {
    // Android reports negative headings where the declination is westerly.
    degrees: (degrees + 360) % 360,
    isReliable: accuracy >= MIN_RELIABLE_HEADING_ACCURACY,
  };
}

export const location: LocationAdapter = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async watchPosition(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp }) => {
        // iOS marks an invalid coordinate with a negative accuracy.
        if (coords.accuracy !== null && coords.accuracy < 0) return;
        const { latitude: lat, longitude: lng, accuracy: accuracyMeters } = coords;
        onFix({ lat, lng, accuracyMeters, timestamp });
      },
      (reason) => onError(new Error(reason)),
    );
    return () => subscription.remove();
  },

  async watchHeading(onHeading) {
    const subscription = await Location.watchHeadingAsync((heading) =>
      onHeading(toHeading(heading)),
    );
    return () => subscription.remove();
  },
};
